import {findCauses, findSpots, rowsOf} from '../../src/alignment/index.js';
import {LANGUAGE_CODES} from '../../src/config/languages.js';
import {ruleEntry, ruleKey} from '../../src/lessons/anotherLike.js';
import {turnedRows} from '../../src/lessons/findLessons.js';
import {sum} from '../../src/utils/numbers.js';

const byLanguage = valueOf =>
  Object.fromEntries(LANGUAGE_CODES.map(lang => [lang, valueOf(lang)]));

/** For Untangle: how often each two languages cross over the whole library. */
export const countCrossings = phrases =>
  byLanguage(upper =>
    byLanguage(lower =>
      sum(
        phrases.map(
          phrase => findSpots(rowsOf(phrase, [upper, lower])).crossings.length,
        ),
      ),
    ),
  );

const rulesAgainst = (phrase, lang, other) => {
  const langs = [...new Set([lang, other])];
  return [
    ...findCauses(phrase, langs).filter(
      ({pattern}) => pattern !== 'turned-round',
    ),
    ...turnedRows({phrase, rows: rowsOf(phrase, langs)}),
  ]
    .filter(cause => cause.pattern && cause.lang === lang)
    .map(ruleKey);
};

/** For "Another like this": the phrases in which each language shows each rule. */
export const indexRules = phrases => {
  const index = {};
  phrases.forEach((phrase, position) => {
    for (const lang of LANGUAGE_CODES) {
      const shown = byLanguage(other => rulesAgainst(phrase, lang, other));
      for (const key of new Set(Object.values(shown).flat())) {
        const against = LANGUAGE_CODES.filter(other =>
          shown[other].includes(key),
        );
        (index[key] ??= []).push(ruleEntry(position, against));
      }
    }
  });
  return index;
};
