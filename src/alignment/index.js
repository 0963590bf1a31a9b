export {findSpots, headIndex} from './spots.js';
export {isLit, isolateGap, isolateSpot, isolateWord} from './isolation.js';
export {cardWidth, layOutStage, pictureWidth} from './layOutStage.js';
export {marksFor} from './marks.js';
