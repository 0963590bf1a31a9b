import {GLOSS_LABELS} from '../config/glossLabels.js';

// Says in words what the threads show. A scene is `{phrase, rows, spots}`, and
// `t` is the interface's translator.

const MOST_LANGUAGES_NAMED = 3;

const conceptOf = ({phrase}, conceptId) =>
  phrase.concepts.find(concept => concept.id === conceptId);

const rowIn = ({rows}, lang) => rows.find(row => row.lang === lang);

const saysOneThing = ({conceptIds, gloss}) =>
  conceptIds.length === 1 &&
  !gloss.split('-').some(part => GLOSS_LABELS.includes(part));

/** The base row's word, if that one word says this concept and nothing else. */
const baseWord = ({rows: [base]}, conceptId) => {
  const words = base.tokens.filter(each => each.conceptIds.includes(conceptId));
  return words.length === 1 && saysOneThing(words[0])
    ? (words[0].lowered ?? words[0].text)
    : undefined;
};

const labelOf = (scene, conceptId, t) => {
  const {label, labels} = conceptOf(scene, conceptId);
  return t.lang === 'en' ? label : labels?.[t.lang];
};

/** A concept's name, in the interface language wherever that is to be had. */
const conceptName = (scene, conceptId, t) => {
  const word = baseWord(scene, conceptId);
  const label = labelOf(scene, conceptId, t);
  return (
    (scene.rows[0].lang === t.lang ? (word ?? label) : (label ?? word)) ??
    conceptOf(scene, conceptId).label
  );
};

const quoted = (text, t) => t('quoted', {text});

const quotedName = (scene, conceptId, t) =>
  quoted(conceptName(scene, conceptId, t), t);

// A long list of names would overflow the caption; the chips' codes are short.
const languageList = (langs, t) =>
  t.list(
    langs.map(lang =>
      langs.length > MOST_LANGUAGES_NAMED
        ? lang.toUpperCase()
        : t(`language.${lang}`),
    ),
  );

const gapCause = (scene, lang, conceptId) => rowIn(scene, lang).gaps[conceptId];

const gapSentence = (scene, langs, conceptId, t) =>
  t(`cause.gap.${gapCause(scene, langs[0], conceptId)}`, {
    languages: languageList(langs, t),
    concept: quotedName(scene, conceptId, t),
  });

const CAUSES = {
  crossing: (scene, {conceptIds, upperLang, lowerLang}, t) =>
    t('cause.crossing', {
      first: quotedName(scene, conceptIds[0], t),
      second: quotedName(scene, conceptIds[1], t),
      upper: t(`language.${upperLang}`),
      lower: t(`language.${lowerLang}`),
    }),
  merge: (scene, {conceptIds, lang, tokenIndex}, t) =>
    t('cause.merge', {
      language: t(`language.${lang}`),
      word: quoted(rowIn(scene, lang).tokens[tokenIndex].text, t),
      concepts: t.list(conceptIds.map(id => quotedName(scene, id, t))),
    }),
  gap: (scene, {conceptIds, lang}, t) =>
    gapSentence(scene, [lang], conceptIds[0], t),
};

/** The one-line cause of a crossing, a merge or a gap. */
export const spotCause = (scene, spot, t) => CAUSES[spot.kind](scene, spot, t);

const mergeSentences = (scene, conceptIds, t) => {
  const merges = scene.spots.merges.filter(merge =>
    merge.conceptIds.some(id => conceptIds.includes(id)),
  );
  const langs = [...new Set(merges.map(merge => merge.lang))];
  const joinsVerb = merge =>
    merge.conceptIds.some(id => conceptOf(scene, id).isVerb) &&
    conceptIds.length === 1 &&
    !conceptOf(scene, conceptIds[0]).isVerb;
  const key = merges.every(joinsVerb) ? 'mergedIntoVerb' : 'merged';
  return langs.length
    ? [t(`caption.${key}`, {languages: languageList(langs, t)})]
    : [];
};

const gapSentences = (scene, conceptId, t) => {
  const langsByCause = new Map();
  for (const {lang, conceptIds} of scene.spots.gaps) {
    if (conceptIds[0] === conceptId) {
      const cause = gapCause(scene, lang, conceptId);
      langsByCause.set(cause, [...(langsByCause.get(cause) ?? []), lang]);
    }
  }
  return [...langsByCause.values()].map(langs =>
    gapSentence(scene, langs, conceptId, t),
  );
};

const fateOf = (scene, conceptIds, t) => {
  const sentences = [
    ...mergeSentences(scene, conceptIds, t),
    ...conceptIds.flatMap(conceptId => gapSentences(scene, conceptId, t)),
  ];
  const crosses = scene.spots.crossings.some(crossing =>
    crossing.conceptIds.includes(conceptIds[0]),
  );
  return (
    sentences.join(t('sentence.separator')) ||
    t(crosses ? 'caption.moves' : 'caption.steady')
  );
};

const wordCaption = (scene, {lang, tokenIndex}, t) => {
  const {text, conceptIds, gloss} = rowIn(scene, lang).tokens[tokenIndex];
  if (!conceptIds.length) {
    const sentences = GLOSS_LABELS.includes(gloss)
      ? [t(`gloss.${gloss}`), t('caption.noThread')]
      : [t('caption.unlinked')];
    return {
      title: `${text} = ${gloss}`,
      body: sentences.join(t('sentence.separator')),
    };
  }
  // A base word would only explain itself, so it takes the label.
  const meaningOf = id =>
    lang === scene.rows[0].lang
      ? (labelOf(scene, id, t) ?? conceptOf(scene, id).label)
      : conceptName(scene, id, t);
  const meaning = conceptIds.map(meaningOf).join(' + ');
  const explainsItself = meaning.toLowerCase() === text.toLowerCase();
  return {
    title: explainsItself ? quoted(text, t) : `${text} = ${meaning}`,
    body: fateOf(scene, conceptIds, t),
  };
};

/** The caption of an isolation, as a `title` and a `body`. */
export const captionFor = (scene, isolation, t) => {
  const {word, spot, spots, spotIndex, conceptIds} = isolation;
  if (word) {
    return wordCaption(scene, word, t);
  }
  if (spot) {
    const place = {index: spotIndex + 1, total: spots.length};
    return {
      title: t(`step.${spot.kind}`, place),
      body: spotCause(scene, spot, t),
    };
  }
  return {
    title: quotedName(scene, conceptIds[0], t),
    body: fateOf(scene, conceptIds, t),
  };
};

/** What a screen reader says for a word: itself, and its neighbours' words. */
export const spokenWord = (rows, rowIndex, token, t) => {
  const linked = [rows[rowIndex - 1], rows[rowIndex + 1]]
    .flatMap(row => row?.tokens ?? [])
    .filter(other => other.conceptIds.some(id => token.conceptIds.includes(id)))
    .map(other => other.text);
  return linked.length
    ? t('stage.linksTo', {word: token.text, links: linked.join(', ')})
    : `${token.text}, ${token.gloss}`;
};
