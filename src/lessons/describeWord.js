import {quotesWord} from '../utils/quotesWord.js';
import {sameWords} from '../utils/sameWords.js';
import {
  meaningIn,
  nameOf,
  partsOf,
  rowIn,
  shownGloss,
  wordsOf,
} from './naming.js';

/** How a word relates to a concept that it does not simply mean. */
const linkSentence = (scene, row, token, conceptId, t) => {
  const name = nameOf(scene, conceptId);
  if (row.heads?.[conceptId] !== undefined) {
    const whole = wordsOf(row, conceptId);
    return row.lang === t.lang || sameWords(whole, name)
      ? t('word.partOfItself', {whole: t.quoted(whole)})
      : t('word.partOf', {whole: t.quoted(whole), concept: t.quoted(name)});
  }
  const labels = token.grammar?.map(label => t(`grammar.${label}`)) ?? [];
  const meaning = meaningIn(token, conceptId)
    .split('-')
    .filter(term => !labels.includes(term))
    .join('-');
  const standsIn =
    token.standsInFor?.includes(conceptId) &&
    (token.meanings || shownGloss(token)) &&
    !sameWords(meaning, name);
  return standsIn
    ? t('word.standsIn', {meaning: t.quoted(meaning), concept: t.quoted(name)})
    : undefined;
};

/** What the grammar labels in these words' glosses stand for. */
export const grammarHelp = (tokens, t) =>
  [...new Set(tokens.flatMap(token => token.grammar ?? []))].map(label =>
    t(`grammar.${label}.help`, {label: t(`grammar.${label}`)}),
  );

/**
 * The lessons on the threads of these concepts: the `lessons` of row `lang`,
 * and those `elsewhere`. In each, those about the concepts themselves lead.
 */
export const lessonsTouching = (scene, conceptIds, lang) => {
  const ownSpots = ({spots}) =>
    spots.filter(spot => spot.conceptIds.some(id => conceptIds.includes(id)));
  // A turned-round sentence changes what each of its words does.
  const isOn = cause =>
    conceptIds.includes(cause.conceptId) ||
    (cause.pattern === 'turned-round' &&
      cause.lang === lang &&
      conceptIds.length > 0);
  const isAbout = ({causes}) => causes.some(isOn);
  const isHere = ({causes}) =>
    causes.some(
      cause => cause.lang === lang && (ownSpots(cause).length || isOn(cause)),
    );
  const touching = scene.lessons
    .filter(lesson => ownSpots(lesson).length || isAbout(lesson))
    .sort((a, b) => isAbout(b) - isAbout(a));
  return {
    lessons: touching.filter(isHere),
    elsewhere: touching.filter(lesson => !isHere(lesson)),
  };
};

/** All that a tapped word can teach. Where there is nothing to add, it is absent. */
export const describeWord = (scene, {lang, tokenIndex}, t) => {
  const row = rowIn(scene, lang);
  const token = row.tokens[tokenIndex];
  const {explanation} = scene.phrase.notes[lang];
  const isTrap = scene.phrase.traps?.some(
    trap => trap.lang === lang && trap.tokenIndex === tokenIndex,
  );
  // The pieces under a cut word say its meaning better than a gloss can.
  const gloss = token.pieces ? undefined : shownGloss(token);
  return {
    title: gloss ? `${token.text} = ${gloss}` : token.text,
    romanization: token.romanization,
    isTrap,
    parts: partsOf(token),
    remarks: [
      ...token.conceptIds.map(id => linkSentence(scene, row, token, id, t)),
      ...(gloss || token.meanings ? grammarHelp([token], t) : []),
    ].filter(Boolean),
    explanation:
      isTrap || quotesWord(explanation, token.text) ? explanation : undefined,
    ...lessonsTouching(scene, token.conceptIds, lang),
  };
};
