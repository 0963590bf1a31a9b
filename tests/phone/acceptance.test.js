import flows from '../flows/acceptance';
import {phoneFlow} from './phoneFlow';

flows(phoneFlow);
