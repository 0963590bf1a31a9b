export {findSpots} from './spots.js';
export {isLit, isolateGap, isolateSpot, isolateWord} from './isolation.js';
export {cardWidth, layOutStage, pictureWidth} from './layOutStage.js';
export {marksFor, spotCentre} from './marks.js';
