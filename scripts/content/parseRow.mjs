import {refuse} from './ContentError.mjs';

const OPENING = '[¿¡]*';
const TEXT = String.raw`[^\s[\]¿¡.,?!:;…。、？！^-][^\s[\]¿¡,?!:;…。、？！^]*`;
const CLOSING = '(?:-t-|-|(?: ?[.,?!:;…。、？！])*)';
const WORD = new RegExp(
  String.raw`(${OPENING})(\^?)(${TEXT})\[([^[\]]*)\](${CLOSING})( ?)`,
  'y',
);
const TAG = /^([^=|]*)(?:=([^=|]+))?(?:\|([^=|]+))?$/;
const PART = /^([^*:]+)(\*)?(?::([^*:]+))?$/;
const SENTENCE_END = /[.?!…]/;
const NO_CONCEPT = '0';

const parsePart = marked => {
  const [, id, star, meaning] =
    marked.trim().match(PART) ??
    refuse(`"${marked}" should read concept*:meaning`);
  return {
    conceptId: id === NO_CONCEPT ? undefined : id,
    meaning: meaning?.trim(),
    isStarred: Boolean(star),
  };
};

/** A cut word's parts get their text. A fused word's share the whole word. */
const withPieces = (marked, parts) => {
  const texts = marked.split('·');
  if (texts.length === 1) {
    return parts.every(part => part.conceptId)
      ? parts
      : refuse(`"${marked}" has a 0 but is not cut into pieces with ·`);
  }
  if (texts.length !== parts.length || texts.includes('')) {
    refuse(`"${marked}" has ${texts.length} pieces but ${parts.length} tags`);
  }
  return parts.map((part, index) => ({...part, text: texts[index]}));
};

const parseWord = (source, tag) => {
  const [, list, gloss, romanization] =
    tag.match(TAG) ??
    refuse(`[${tag}] should read [concepts=gloss|romanization]`);
  const marked = source.replaceAll('_', ' ');
  const parts = list.trim() ? list.split('+').map(parsePart) : [];
  const conceptIds = [
    ...new Set(parts.map(part => part.conceptId).filter(Boolean)),
  ];
  if (!conceptIds.length && !gloss) {
    refuse(`"${marked}" has no concept, so it needs a gloss: [=gloss]`);
  }
  return {
    text: marked.replaceAll('·', ''),
    conceptIds,
    gloss: gloss?.trim(),
    romanization: romanization?.trim(),
    parts: withPieces(marked, parts),
  };
};

const typesetClosing = (lang, closing) => {
  const marks = closing.replaceAll(' ', '');
  return lang === 'fr' ? marks.replace(/[?!:;]+/, '\u00a0$&') : marks;
};

const withoutOpeningCapital = (lang, text) =>
  lang === 'en' && /^I('|$)/.test(text)
    ? text
    : text[0].toLocaleLowerCase(lang) + text.slice(1);

const parseWords = (lang, source) => {
  const words = [];
  let spaced = true;
  for (let at = 0; at < source.length; at = WORD.lastIndex) {
    WORD.lastIndex = at;
    const [, opening, ownCapital, text, tag, closing, space] =
      WORD.exec(source) ??
      refuse(`cannot read "${source.slice(at)}"; a word is text[concepts]`);
    const word = parseWord(text, tag);
    const opensSentence =
      !words.length || SENTENCE_END.test(words.at(-1).after ?? '');
    const lowered = withoutOpeningCapital(lang, word.text);
    words.push({
      ...word,
      before: opening || undefined,
      after: typesetClosing(lang, closing) || undefined,
      glued: (lang !== 'ja' && !spaced) || undefined,
      lowered:
        opensSentence && !ownCapital && lowered !== word.text
          ? lowered
          : undefined,
    });
    spaced = Boolean(space);
  }
  return words;
};

/** Reads one row of the phrase notation into words and declared gaps. */
export const parseRow = (lang, source) => {
  const [sentence, ...gapLists] = source.split('//');
  const words = parseWords(lang, sentence.trim());
  const fullText = words
    .map(({before = '', text, after = '', glued}, index) => {
      const space = index === 0 || glued || lang === 'ja' ? '' : ' ';
      return space + before + text + after;
    })
    .join('');
  const gaps = gapLists
    .flatMap(list => list.match(/\S+/g) ?? [])
    .map(gap => gap.split(':'));
  return {words, fullText, gaps};
};
