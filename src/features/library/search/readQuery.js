import {foldText, withoutSpaces} from '../../../utils/foldText.js';
import {sum} from '../../../utils/numbers.js';
import {CLOSENESS, findExactly, findMistyped, findWord} from './findTerms.js';
import {isJapanese, soundOf} from './japaneseSound.js';
import {splitJapanese, withoutFormula} from './splitJapanese.js';
import {splitWords} from './splitWords.js';
import {isStopWord} from './stopWords.js';

// What a Japanese keyboard shows until the syllable's vowel is typed.
const HALF_TYPED_KANA = /([ぁ-ゖー\u3400-\u9fff])[b-df-hj-np-tv-z]{1,3}$/;
// A language that knows this much less of the query than another is not meant.
const FIT_MARGIN = 0.7;

const readIn = (index, typedWords, unspaced) => {
  const {lang, terms} = index;
  const texts =
    lang === 'ja'
      ? typedWords
          .flatMap(word =>
            isJapanese(word)
              ? splitJapanese(word, terms)
              : withoutFormula(word, terms),
          )
          .map(soundOf)
      : typedWords;
  const words = texts.map(text => {
    const isStop = isStopWord(text, lang);
    const isSmall = isStop || /^[a-z]$/.test(text);
    return {
      text,
      isStop,
      isSmall,
      found: (isStop ? findExactly : findWord)(index, text),
    };
  });
  return {index, words, unspaced: lang === 'ja' ? soundOf(unspaced) : unspaced};
};

const closenessOf = ({isStop, found}) =>
  isStop ? CLOSENESS.same : Math.max(0, ...found.map(([, each]) => each));

// Latin text has the same words in every reading, and Japanese has one reading.
const allowForTypos = readings =>
  readings[0].words.forEach((_word, at) => {
    const isKnown = ({words}) => closenessOf(words[at]) >= CLOSENESS.start;
    if (!readings.some(isKnown)) {
      for (const {index, words} of readings) {
        words[at].found.push(...findMistyped(index, words[at].text));
      }
    }
  });

// "The" is French for tea only if French explains the query best.
const markLeadWords = readings => {
  const fits = readings.map(({words}) => sum(words.map(closenessOf)));
  readings.forEach(({words}, own) => {
    const rivals = readings.filter(
      (_reading, other) => fits[other] >= fits[own],
    );
    const isLikely = fits[own] > Math.max(...fits) - FIT_MARGIN;
    // With only small words to go by, as in "how are u", each of them counts.
    const isAllSmall = words.every(word => word.isSmall);
    words.forEach((word, at) => {
      const isStop = rivals.some(rival => rival.words[at].isStop);
      word.isLead = words.length === 1 || (isLikely && (isAllSmall || !isStop));
    });
  });
};

/**
 * The query as each language would read it: its `words`, each with the terms
 * `found` for it and whether it `isLead`, enough to make a phrase a result.
 */
export const readQuery = (indexes, typed) => {
  const typedWords = splitWords(typed).map((word, at, all) =>
    at === all.length - 1 ? word.replace(HALF_TYPED_KANA, '$1') : word,
  );
  const unspaced = withoutSpaces(foldText(typed)).replace(
    HALF_TYPED_KANA,
    '$1',
  );
  const readings = indexes
    .filter(({lang}) => unspaced && (lang === 'ja' || !isJapanese(unspaced)))
    .map(index => readIn(index, typedWords, unspaced));
  if (readings.length) {
    allowForTypos(readings);
    markLeadWords(readings);
  }
  return readings;
};
