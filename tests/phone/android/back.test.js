import flows from '../../flows/back';
import {phoneFlow} from '../phoneFlow';

flows(phoneFlow);
