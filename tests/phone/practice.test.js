import flows from '../flows/practice';
import {phoneFlow} from './phoneFlow';

flows(phoneFlow);
