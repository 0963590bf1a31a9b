import flows from '../flows/doubleTaps';
import {phoneFlow} from './phoneFlow';

flows(phoneFlow);
