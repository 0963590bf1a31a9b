import flows from '../flows/pro';
import {phoneFlow} from './phoneFlow';

flows(phoneFlow);
