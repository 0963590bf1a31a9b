import flows from '../flows/layers';
import {phoneFlow} from './phoneFlow';

flows(phoneFlow);
