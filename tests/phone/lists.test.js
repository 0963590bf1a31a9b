import flows from '../flows/lists';
import {phoneFlow} from './phoneFlow';

flows(phoneFlow);
