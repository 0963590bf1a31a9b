export {default as StageScreen} from './StageScreen';
export {default as StagePoster} from './StagePoster';
