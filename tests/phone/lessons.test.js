import flows from '../flows/lessons';
import {phoneFlow} from './phoneFlow';

flows(phoneFlow);
