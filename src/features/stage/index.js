export {default as StageScreen} from './StageScreen';
