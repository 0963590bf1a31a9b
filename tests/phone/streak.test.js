import flows from '../flows/streak';
import {phoneFlow} from './phoneFlow';

flows(phoneFlow);
