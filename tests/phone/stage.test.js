import flows from '../flows/stage';
import {phoneFlow} from './phoneFlow';

flows(phoneFlow);
