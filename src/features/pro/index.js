export {default as ProScreen} from './ProScreen';
