import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {
  compileSources,
  TRANSLATED,
} from '../../scripts/content/compileSources.mjs';
import {findInconsistencies} from '../../scripts/content/findInconsistencies.mjs';
import {findSpots} from '../../src/alignment/index.js';
import {LANGUAGE_CODES} from '../../src/config/languages.js';
import {foldText} from '../../src/utils/foldText.js';
import {quotesWord} from '../../src/utils/quotesWord.js';

const {themes, phrases, translations, problems} = compileSources('.');
const free = phrases.filter(phrase => phrase.freeTier);

test('there are 16 themes of 34 phrases', () => {
  assert.deepEqual(problems, []);
  assert.deepEqual(
    themes.map(theme => theme.phrases.length),
    Array(16).fill(34),
  );
});

test('the ids are exactly the released ones, since favourites store them', () => {
  const released = readFileSync(
    'tests/support/releasedPhraseIds.txt',
    'utf8',
  ).match(/\S+/g);
  const ids = new Set(phrases.map(phrase => phrase.id));
  assert.deepEqual([...ids].sort(), released.sort());
});

test('each theme’s first three are free, and show a crossing, a merge and a gap', () => {
  for (const theme of themes) {
    const own = free.filter(phrase => phrase.themeId === theme.id);
    assert.deepEqual(own, theme.phrases.slice(0, 3));
    const spots = own.map(({renderings}) =>
      findSpots(LANGUAGE_CODES.map(lang => ({lang, ...renderings[lang]}))),
    );
    for (const kind of ['crossings', 'merges', 'gaps']) {
      assert.ok(
        spots.some(each => each[kind].length),
        `${theme.id} shows no ${kind}`,
      );
    }
  }
});

test('no phrase falls back to English, or repeats it, in any interface language', () => {
  for (const lang of TRANSLATED) {
    const inEnglish = phrases.filter(({id, notes}) =>
      LANGUAGE_CODES.some((rowLang, at) => {
        const explanation = translations[lang].get(id)?.rows[at].explanation;
        return !explanation || explanation === notes[rowLang].explanations.en;
      }),
    );
    assert.deepEqual(
      inEnglish.map(({id}) => `${lang} ${id}`),
      [],
    );
  }
});

test('every false friend names its trap, and each explanation of it quotes the word', () => {
  for (const {id, traps, renderings} of themes.find(
    theme => theme.id === 'false-friends',
  ).phrases) {
    assert.ok(traps?.length, id);
    for (const {lang, tokenIndex} of traps) {
      const silent = TRANSLATED.filter(uiLang => {
        const {explanation} =
          translations[uiLang].get(id).rows[LANGUAGE_CODES.indexOf(lang)];
        return !quotesWord(
          explanation,
          renderings[lang].tokens[tokenIndex].text,
        );
      });
      assert.deepEqual(silent, [], `${id} ${lang}`);
    }
  }
});

test('no sentence is repeated in any language', () => {
  const sentences = phrases.flatMap(({renderings}) =>
    LANGUAGE_CODES.map(
      lang => `${lang} ${foldText(renderings[lang].fullText)}`,
    ),
  );
  assert.deepEqual(
    sentences.filter((each, index) => sentences.indexOf(each) < index),
    [],
  );
});

test('the report finds a word whose concept was swapped', () => {
  const original = phrases.find(phrase => phrase.id === 'no-meat');
  const swapped = {...structuredClone(original), id: 'swapped'};
  swapped.renderings.de.tokens[3].conceptIds = ['eat'];
  assert.deepEqual(findInconsistencies([original, swapped]), [
    {
      lang: 'de',
      word: 'Fleisch',
      trait: 'tagged',
      uses: [
        ['meat', ['no-meat']],
        ['eat', ['swapped']],
      ],
    },
  ]);
});
