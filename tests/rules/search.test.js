import fc from 'fast-check';
import {LANGUAGE_CODES} from '../../src/config/languages';
import {LISTINGS, listingOf} from '../../src/data/catalogue';
import {packRecord, unpackRecord} from '../../src/data/searchRecord';
import {sentenceOf} from '../../src/data/sentenceOf';
import {buildIndexes, searchPhrases} from '../../src/features/library/search';
import {foldText} from '../../src/utils/foldText';
import {loadPhrase} from '../support/library';
import {scoreQueries} from '../support/scoreQueries';
// Model-written. The ranking was tuned on them, so they only guard against loss.
import QUERIES from '../support/searchQueries.json';

const INDEXES = [...buildIndexes(LANGUAGE_CODES, LISTINGS, sentenceOf)].filter(
  Boolean,
);

const search = (query, base = 'en') => searchPhrases(INDEXES, query, base);
const idsFor = (query, base) => search(query, base).map(each => each.phraseId);
const firstFive = (query, base) => idsFor(query, base).slice(0, 5);

const romanizationOf = phraseId =>
  loadPhrase(phraseId)
    .renderings.ja.tokens.map(token => token.romanization)
    .join(' ');

describe.each(LANGUAGE_CODES)('under the base %s', base => {
  test.each([
    ['a synonym', 'the bill', 'bring-check'],
    ['a synonym', 'where is the toilet', 'find-restroom'],
    ['a synonym', 'luggage', 'leave-luggage'],
    ['a word form', 'tickets', 'want-ticket'],
    ['a word form', 'hesap', 'bring-check'],
    ['a typo', 'pasport', 'lost-passport'],
    ['swapped letters', 'tikcet', 'want-ticket'],
    ['a contraction', 'do not understand', 'dont-understand'],
    ['a contraction', 'dont understand', 'dont-understand'],
    ['an elision', 'eau chaude', 'water-is-hot'],
    ['kana for kanji', 'みず', 'water-no-ice'],
    ['kana for kanji', 'わかりません', 'dont-understand'],
    ['kana for kanji', 'えきはどこですか', 'where-station'],
    ['romaji as typed', 'mizu wo', 'water-no-ice'],
    ['romaji as typed', 'hitotu', 'coffee-please'],
    ['romaji as typed', 'ushinaimashita', 'he-fainted'],
    ['several Japanese words', '駅 どこ', 'where-station'],
    ['several Japanese words', 'eki doko', 'where-station'],
    ['unspaced Japanese', 'トイレどこ', 'find-restroom'],
    ['words in any order', 'passport lost', 'lost-passport'],
  ])('%s: "%s" finds %s', (_kind, query, phraseId) => {
    expect(firstFive(query, base)).toContain(phraseId);
  });

  test('the known queries find their phrases, and nonsense finds none', () => {
    const {meant, nonsense} = scoreQueries(QUERIES, ({query}) =>
      search(query, base),
    );
    const passed = meant.filter(outcome => outcome.passes);
    expect(passed.length / meant.length).toBeGreaterThanOrEqual(0.95);
    expect(nonsense.filter(outcome => !outcome.passes)).toEqual([]);
  });
});

test('a half-typed syllable changes nothing', () => {
  expect(search('あ')).not.toEqual([]);
  expect(search('あｒ')).toEqual(search('あ'));
});

test("a theme's name lists its phrases", () => {
  const {phraseIds} = listingOf('good-morning').theme;
  expect(idsFor('greetings').slice(0, phraseIds.length).sort()).toEqual(
    [...phraseIds].sort(),
  );
});

test.each([
  ['eki', 'ja', /駅/],
  ['ame', 'ja', /雨/],
  ['bill', 'en', /the check/],
  ['tea', 'en', /\btea\b/],
])('the whole word "%s" comes before fragments', (query, lang, sentence) => {
  expect(sentenceOf(idsFor(query)[0], lang)).toMatch(sentence);
});

test('the middle of a word is no match', () => {
  expect(idsFor('bill', 'es')).not.toContain('twisted-ankle');
});

test('a sentence stays in the results at each of its keystrokes', () => {
  const typed = 'where is the station';
  const starts = Array.from(typed, (_letter, at) => typed.slice(0, at + 1));
  expect(
    starts.filter(start => !idsFor(start).includes('where-station')),
  ).toEqual([]);
});

test('voicing marks are not accents', () => {
  expect(foldText('ﾊﾟﾝ')).toBe(foldText('パン'));
  expect(idsFor('パン')).toContain('more-bread');
  expect(idsFor('ハン')).not.toContain('more-bread');
});

test('a result says what matched', () => {
  const resultFor = (query, base, id) =>
    search(query, base).find(result => result.phraseId === id);
  expect(resultFor('cafe', 'fr', 'coffee-please')).toEqual({
    phraseId: 'coffee-please',
    matchedLang: 'fr',
  });
  expect(resultFor('kohi', 'fr', 'coffee-please')).toEqual({
    phraseId: 'coffee-please',
    matchedLang: 'ja',
    romanization: romanizationOf('coffee-please'),
  });
  expect(resultFor('the bill', 'de', 'bring-check')).toEqual({
    phraseId: 'bring-check',
    matchedLang: 'en',
    keyword: 'bill',
  });
  expect(resultFor('zutsuu', 'en', 'headache').keyword).toBe('ずつう (zutsuu)');
});

test('a word of the base language comes before its twin in another', () => {
  expect(search('pain', 'fr')[0].phraseId).toBe('more-bread');
  expect(search('pain', 'en')[0].matchedLang).toBe('en');
});

test('any text gives each phrase at most once, with any languages indexed', () => {
  const unit = fc.constantFrom(..."aeknst' -.(\\あんっーパｒ水火々🙂İ");
  fc.assert(
    fc.property(fc.string({unit}), fc.subarray(INDEXES), (query, indexes) => {
      const ids = searchPhrases(indexes, query, 'en').map(
        each => each.phraseId,
      );
      expect(new Set(ids).size).toBe(ids.length);
    }),
    {seed: 1, numRuns: 1000},
  );
});

test('a record keeps its accents, in ASCII', () => {
  const wording = {labels: [], keywords: ['şikâyet', '10%'], glosses: ['œuf']};
  expect(packRecord(wording)).toMatch(/^[ -~]+$/);
  expect(unpackRecord(packRecord(wording))).toEqual(wording);
});
