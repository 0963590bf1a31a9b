import lemmatize from 'wink-lemmatizer';
import {GLOSS_LABELS} from '../../src/config/glossLabels.js';
import {refuse} from './ContentError.mjs';
import {labelAsGloss} from './parseConcepts.mjs';

export const conceptName = id => id.replace(/\d+$/, '').replaceAll('_', '-');

const formsOf = word => [
  word,
  word.replace(/'s$/, ''),
  // The lemmatizer takes "scared" for "scar".
  word.replace(/(ed|ing)$/, 'e'),
  lemmatize.verb(word),
  lemmatize.noun(word),
  lemmatize.adjective(word),
];

const wordsOf = gloss => gloss.toLowerCase().split(/[- ]/);

/** Whether an English gloss names the concept itself, in any inflection. */
export const namesConcept = (gloss, {id, label}) => {
  const forms = wordsOf(gloss).flatMap(formsOf);
  return [labelAsGloss(label), conceptName(id)].some(name =>
    wordsOf(name).every(word => formsOf(word).some(f => forms.includes(f))),
  );
};

const checkGrammarLabels = (text, gloss) => {
  const label = gloss
    .match(/[A-Z]{3,}/g)
    ?.find(each => !GLOSS_LABELS.includes(each) && !text.includes(each));
  if (label) {
    refuse(`the gloss label ${label} is not one of ${GLOSS_LABELS.join(', ')}`);
  }
};

/**
 * A word or part that has no meaning written down is shown with its concept's
 * label. This refuses the cases where that would be false.
 */
export const checkMeanings = (word, concepts, isHead) => {
  const {text, gloss, parts} = word;
  for (const {conceptId, meaning, text: piece} of parts) {
    const concept = concepts.find(({id}) => id === conceptId);
    const asPart = `give its own meaning, as in ${conceptId ?? 0}:meaning`;
    const isLone = parts.length === 1;
    if (meaning && isLone) {
      refuse(`"${text}" has one part, so write its meaning as =gloss`);
    } else if (meaning) {
      checkGrammarLabels(text, meaning);
    } else if (!concept) {
      refuse(`"${piece}" in "${text}" has no concept; ${asPart}`);
    } else if (!isHead(conceptId) && !(isLone && gloss)) {
      refuse(
        `"${text}" is only part of "${conceptId}"; ${isLone ? 'give it a gloss' : asPart}`,
      );
    } else if (!isLone && gloss && !namesConcept(gloss, concept)) {
      refuse(`"${text}" (${gloss}) does not say "${conceptId}"; ${asPart}`);
    }
  }
  checkGrammarLabels(text, gloss ?? '');
};

/** What each part means, given how to word a label and a written meaning. */
export const partMeanings = ({parts}, labelOf, translate) =>
  parts.map(({conceptId, meaning}) =>
    meaning ? translate(meaning) : labelAsGloss(labelOf(conceptId)),
  );

/** A word with no gloss written down reads as its parts do. */
export const glossOf = (word, labelOf, translate) =>
  word.gloss
    ? translate(word.gloss)
    : partMeanings(word, labelOf, translate).join('-');
