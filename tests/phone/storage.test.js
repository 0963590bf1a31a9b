import flows from '../flows/storage';
import {phoneFlow} from './phoneFlow';

flows(phoneFlow);
