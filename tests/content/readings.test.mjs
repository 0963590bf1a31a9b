import assert from 'node:assert/strict';
import {test} from 'node:test';
import {promisify} from 'node:util';
import kuromoji from 'kuromoji';
import {isKatakana, toHiragana, toRomaji} from 'wanakana';
import {compileSources} from '../../scripts/content/compileSources.mjs';
import {parseRow} from '../../scripts/content/parseRow.mjs';
import {assertExcused} from './exceptions.mjs';

const PUNCTUATION = /^[。、？！…]+$/;
const MACRON = '\u0304';

// wanakana spells these as they are typed, not as Hepburn writes them.
const HEPBURN = {
  を: 'o',
  ふぁ: 'fa',
  ふぃ: 'fi',
  ふぇ: 'fe',
  ふぉ: 'fo',
  てぃ: 'ti',
  でぃ: 'di',
};

const builder = kuromoji.builder({dicPath: 'node_modules/kuromoji/dict'});
const tokenizer = await promisify(builder.build).call(builder);

const soundOf = ({surface_form: text, pronunciation = text, pos}) => {
  // The う of "let's" is a morpheme of its own, but only lengthens the o.
  if (text === 'う' && pos === '助動詞') {
    return 'ー';
  }
  // Hepburn writes a long i as ii, except in loanwords.
  return isKatakana(text)
    ? pronunciation
    : pronunciation.replace(/(?<=[イキギシジチニヒビピミリ])ー/g, 'イ');
};

const romanize = kana =>
  toRomaji(toHiragana(kana, {convertLongVowelMark: false}), {
    customRomajiMapping: {...HEPBURN, ー: MACRON},
  }).normalize('NFC');

const joined = (items, field, separator = '') =>
  items.map(item => item[field]).join(separator);

/** The shortest runs of tokens and of morphemes that cover the same text. */
const pairUp = (tokens, morphemes) => {
  const [tokensLeft, morphemesLeft] = [[...tokens], [...morphemes]];
  const pairs = [];
  while (tokensLeft.length) {
    const ours = [tokensLeft.shift()];
    const theirs = [];
    const lead = () =>
      joined(ours, 'text').length - joined(theirs, 'surface_form').length;
    while (lead()) {
      if (lead() > 0) {
        theirs.push(morphemesLeft.shift());
      } else {
        ours.push(tokensLeft.shift());
      }
    }
    pairs.push([ours, theirs]);
  }
  return pairs;
};

// The whole sentence is analyzed, because a kanji's reading depends on it.
const doubtsIn = ({fullText, tokens}, place) => {
  const morphemes = tokenizer
    .tokenize(fullText)
    .filter(morpheme => !PUNCTUATION.test(morpheme.surface_form));
  return pairUp(tokens, morphemes).flatMap(([ours, theirs]) => {
    const written = joined(ours, 'romanization', ' ');
    const expected = romanize(theirs.map(soundOf).join(''));
    return written.replace(/[ -]/g, '') === expected
      ? []
      : {
          key: `${joined(ours, 'text')}/${written}`,
          detail: `kuromoji reads "${expected}" (${place})`,
        };
  });
};

const doubtedKeys = source => {
  const {words, fullText} = parseRow('ja', source);
  return doubtsIn({fullText, tokens: words}, 'planted').map(({key}) => key);
};

test('every Japanese word is romanized as it is read', () => {
  const doubts = compileSources('.', []).phrases.flatMap(({id, renderings}) =>
    doubtsIn(renderings.ja, id),
  );
  assertExcused('readings', doubts);
});

test('a planted wrong reading is caught', () => {
  const row =
    '今日[today|kyō]は[=TOPIC|wa]ビール[beer|bīru]を[=OBJ|o]飲もう[drink|nomō]。';
  assert.deepEqual(doubtedKeys(row), []);

  for (const [text, right, wrong] of [
    ['今日', 'kyō', 'konnichi'],
    ['今日', 'kyō', 'kyo'],
    ['今日', 'kyō', 'kyou'],
    ['は', 'wa', 'ha'],
    ['ビール', 'bīru', 'biru'],
    ['ビール', 'bīru', 'bīrū'],
    ['飲もう', 'nomō', 'nomo'],
  ]) {
    const planted = row.replace(`|${right}]`, `|${wrong}]`);
    assert.deepEqual(doubtedKeys(planted), [`${text}/${wrong}`]);
  }
});
