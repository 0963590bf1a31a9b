import flows from '../flows/settings';
import {phoneFlow} from './phoneFlow';

flows(phoneFlow);
