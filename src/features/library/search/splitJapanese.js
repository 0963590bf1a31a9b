import {hasKanji, soundOf} from './japaneseSound.js';
import {isStopWord} from './stopWords.js';

const LONGEST_WORD = 10;
const CANNOT_START_A_WORD = /[ぁぃぅぇぉゃゅょっんー]/;
const UNKNOWN_PIECE = /^([々\u3400-\u9fff]+|[a-z0-9]+|.)/;

const FORMULA =
  /^(..+?)(?:w?o|[wh]a|ga)?(?:kudasai|onegaishimasu|(?:doko|arimasu|desu)(?:desu)?(?:ka)?)$/;

const longestWordAt = (text, start, isWord) => {
  const last = Math.min(text.length, start + LONGEST_WORD);
  for (let end = last; end > start; end--) {
    const piece = text.slice(start, end);
    const next = text.charAt(end);
    // One kanji of a compound says little of it: 火山 is not about fire.
    const cutsCompound =
      piece.length === 1 && hasKanji(piece) && hasKanji(next);
    if (!cutsCompound && !CANNOT_START_A_WORD.test(next) && isWord(piece)) {
      return piece;
    }
  }
  return undefined;
};

/** Cuts unspaced Japanese into the longest words that the index knows. */
export const splitJapanese = (text, terms) => {
  const isWord = piece => {
    const sound = soundOf(piece);
    return terms.has(sound) || isStopWord(sound, 'ja');
  };
  const pieces = [];
  let hasStrayKana = false;
  for (let start = 0; start < text.length;) {
    const word = longestWordAt(text, start, isWord);
    const piece = word ?? text.slice(start).match(UNKNOWN_PIECE)[0];
    hasStrayKana ||= !word && !hasKanji(piece);
    pieces.push(piece);
    start += piece.length;
  }
  if (!hasStrayKana) {
    return pieces;
  }
  // The cuts are in doubt, and any two kana spell some word by chance.
  const sure = pieces.filter(piece => hasKanji(piece) || piece.length > 2);
  return sure.length ? sure : [text];
};

/** Unspaced romaji without the formula that ends it: "mizu" of "mizukudasai". */
export const withoutFormula = (word, terms) => {
  const head = word.match(FORMULA)?.[1];
  return head && !terms.has(soundOf(word)) && terms.has(soundOf(head))
    ? head
    : word;
};
