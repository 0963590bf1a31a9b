import {foldText} from '../../../utils/foldText.js';

const NEGATED =
  /\b(do|does|did|is|are|was|were|has|have|could|would|should)n ?t\b/g;

/** Folded words, with elisions cut ("l eau") and negations in full ("do not"). */
export const splitWords = text =>
  foldText(text, ' ')
    .replace(NEGATED, '$1 not')
    .replace(/\bcan(not| ?t)\b/g, 'can not')
    .replace(/\bwon t\b/g, 'will not')
    .split(' ')
    .filter(Boolean);
