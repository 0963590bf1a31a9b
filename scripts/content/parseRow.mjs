import {refuse} from './ContentError.mjs';

const OPENING = '[¿¡]*';
const TEXT = String.raw`[^\s[\]¿¡.,?!:;…。、？！^-][^\s[\]¿¡,?!:;…。、？！^]*`;
const CLOSING = '(?:-t-|-|(?: ?[.,?!:;…。、？！])*)';
const WORD = new RegExp(
  String.raw`(${OPENING})(\^?)(${TEXT})\[([^[\]]*)\](${CLOSING})( ?)`,
  'y',
);
const TAG = /^([^=|]*)(?:=([^=|]+))?(?:\|([^=|]+))?$/;
const SENTENCE_END = /[.?!…]/;
const NO_CONCEPT = '0';

export const conceptLabel = id => id.replace(/\d+$/, '').replaceAll('_', ' ');

const parsePieces = (marked, ids) => {
  const texts = marked.split('·');
  if (texts.length === 1) {
    return ids.includes(NO_CONCEPT)
      ? refuse(`"${marked}" has a 0 but is not cut into pieces with ·`)
      : undefined;
  }
  if (texts.length !== ids.length || texts.includes('')) {
    refuse(`"${marked}" has ${texts.length} pieces but ${ids.length} tags`);
  }
  return texts.map((text, index) => ({
    text,
    conceptId: ids[index] === NO_CONCEPT ? undefined : ids[index],
  }));
};

const parseWord = (source, tag) => {
  const [, list, gloss, romanization] =
    tag.match(TAG) ??
    refuse(`[${tag}] should read [concepts=gloss|romanization]`);
  const marked = source.replaceAll('_', ' ');
  const starred = list.trim() ? list.split('+').map(id => id.trim()) : [];
  const ids = starred.map(id => id.replace(/\*$/, ''));
  const conceptIds = [...new Set(ids.filter(id => id !== NO_CONCEPT))];
  if (!conceptIds.length && !gloss) {
    refuse(`"${marked}" has no concept, so it needs a gloss: [=gloss]`);
  }
  return {
    text: marked.replaceAll('·', ''),
    conceptIds,
    gloss: gloss?.trim() ?? conceptIds.map(conceptLabel).join('-'),
    romanization: romanization?.trim(),
    pieces: parsePieces(marked, ids),
    headOf: ids.filter((_, index) => starred[index].endsWith('*')),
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
