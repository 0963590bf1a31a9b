export {findSpots, headIndex} from './spots.js';
export {isLit, isolateGap, isolateSpot, isolateWord} from './isolation.js';
export {layOutStage, pictureWidth} from './layOutStage.js';
