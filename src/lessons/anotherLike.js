import {LANGUAGE_CODES} from '../config/languages.js';

// The rule index lists, for each "<lang> <pattern>", the phrases that show it.
// An entry is the phrase's position, above one bit for each language that it
// shows against.

const BITS = LANGUAGE_CODES.length;

const maskOf = langs =>
  langs.reduce((mask, lang) => mask + 2 ** LANGUAGE_CODES.indexOf(lang), 0);

export const ruleKey = ({lang, pattern}) => `${lang} ${pattern}`;

export const ruleEntry = (position, againstLangs) =>
  position * 2 ** BITS + maskOf(againstLangs);

/** A crossing is drawn between neighbours; the rest show against any row. */
const rowsAgainst = (langs, {kind, pattern, lang}) =>
  kind === 'crossing' && pattern !== 'turned-round'
    ? langs.filter((_, at) => Math.abs(at - langs.indexOf(lang)) === 1)
    : langs;

/**
 * The next phrase after position `from` that `mayOpen` allows, in which these
 * rows show one of the lesson's rules. It wraps round the library.
 */
export const anotherLike = (ruleIndex, {causes}, langs, from, mayOpen) =>
  causes
    .filter(cause => cause.pattern)
    .map(cause => {
      const mask = maskOf(rowsAgainst(langs, cause));
      const positions = (ruleIndex[ruleKey(cause)] ?? [])
        // eslint-disable-next-line no-bitwise
        .filter(entry => entry & mask)
        .map(entry => Math.floor(entry / 2 ** BITS))
        .filter(position => position !== from && mayOpen(position));
      const position = positions.find(each => each > from) ?? positions[0];
      return {position, lang: cause.lang, pattern: cause.pattern};
    })
    .find(({position}) => position !== undefined);
