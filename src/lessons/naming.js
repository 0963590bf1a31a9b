import {headIndex} from '../alignment/spots.js';
import {bareLabel} from '../utils/bareLabel.js';

// How the lessons call things. A scene is `{phrase, langs, rows}`, with its
// phrase already in the interface language.

export const rowIn = ({rows}, lang) => rows.find(row => row.lang === lang);

/** A label in full, which no other concept of the phrase shares. */
export const labelOf = ({phrase}, conceptId) =>
  phrase.concepts.find(concept => concept.id === conceptId).label;

export const nameOf = (scene, conceptId) =>
  bareLabel(labelOf(scene, conceptId));

/** A word as it is written inside a sentence. */
export const wordText = token => token.lowered ?? token.text;

export const headWord = (row, conceptId) =>
  row.tokens[headIndex(row, conceptId)];

/** A word's parts, each `{conceptId, meaning}`, with its `text` if it is cut. */
export const partsOf = ({pieces, conceptIds, meanings}) =>
  (meanings ?? []).map((meaning, index) => ({
    ...(pieces?.[index] ?? {conceptId: conceptIds[index]}),
    meaning,
  }));

/** What a word means by itself of one of its concepts. */
export const meaningIn = (token, conceptId) =>
  partsOf(token).find(part => part.conceptId === conceptId)?.meaning ??
  token.gloss;

/** The gloss to show, unless it would only repeat the word. */
export const shownGloss = token => (token.glossWidth ? token.gloss : undefined);

/** Some of a row's words as they stand in it: "mot de passe", "habe … verloren". */
export const runOf = ({lang, tokens}, isWanted, textOf = wordText) => {
  const own = tokens.filter(isWanted);
  const jointBefore = (token, previous) => {
    if (tokens.indexOf(token) > tokens.indexOf(previous) + 1) {
      return ' … ';
    }
    return token.glued || lang === 'ja' ? (previous.after ?? '') : ' ';
  };
  return own
    .map(
      (token, at) =>
        (at ? jointBefore(token, own[at - 1]) : '') + textOf(token),
    )
    .join('');
};

/** A concept's words, less a negative ending that would reverse what they say. */
export const wordsOf = (row, conceptId) =>
  runOf(
    row,
    token => token.conceptIds.includes(conceptId),
    token =>
      token.merge === 'negative-ending' && token.hostId === conceptId
        ? `${token.pieces[0].text}-`
        : wordText(token),
  );

/** A concept's head, with those of its words that stand right beside it. */
export const wordsAtHead = (row, conceptId) => {
  const head = headIndex(row, conceptId);
  const isJoined = at =>
    row.tokens
      .slice(Math.min(at, head), Math.max(at, head) + 1)
      .every(token => token.conceptIds.includes(conceptId));
  return row.tokens.filter((_, at) => isJoined(at));
};

/** The words in the rows above and below that a word's threads lead to. */
export const linkedWords = (rows, rowIndex, {conceptIds}) =>
  [rows[rowIndex - 1], rows[rowIndex + 1]]
    .flatMap(row => row?.tokens ?? [])
    .filter(other => other.conceptIds.some(id => conceptIds.includes(id)))
    .map(other => other.text);
