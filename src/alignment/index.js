export {findCauses, rowsOf} from './causes.js';
export {cardWidth, layOutStage, pictureWidth} from './layOutStage.js';
export {marksFor, marksCentre} from './marks.js';
export {findSpots} from './spots.js';
