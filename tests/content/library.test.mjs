import assert from 'node:assert/strict';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {compileSources} from '../../scripts/content/compileSources.mjs';
import {findInconsistencies} from '../../scripts/content/findInconsistencies.mjs';
import {findSpots} from '../../src/alignment/index.js';
import {LANGUAGE_CODES} from '../../src/config/languages.js';
import {foldText} from '../../src/utils/foldText.js';

const {themes, phrases} = compileSources('.');
const free = phrases.filter(phrase => phrase.freeTier);

test('there are 500 phrases in 16 themes, each with eight renderings and notes', () => {
  assert.deepEqual(
    themes.map(theme => theme.phrases.length),
    [...Array(4).fill(32), ...Array(12).fill(31)],
  );
  assert.equal(
    phrases.flatMap(phrase => Object.keys(phrase.renderings)).length,
    4000,
  );
  assert.equal(
    phrases.flatMap(phrase => Object.keys(phrase.notes)).length,
    4000,
  );
});

test('no released phrase id is gone, since favourites store them', () => {
  const released = readFileSync(
    'tests/support/releasedPhraseIds.txt',
    'utf8',
  ).match(/\S+/g);
  const ids = new Set(phrases.map(phrase => phrase.id));
  assert.deepEqual(
    released.filter(id => !ids.has(id)),
    [],
  );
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

test('free phrases are explained and labelled in every interface language', () => {
  const languagesOf = values => Object.keys(values).sort();
  const all = [...LANGUAGE_CODES].sort();
  for (const {id, notes, concepts} of free) {
    for (const note of Object.values(notes)) {
      assert.deepEqual(languagesOf(note.explanations), all, id);
    }
    for (const {label, labels} of concepts) {
      assert.deepEqual(languagesOf({en: label, ...labels}), all, id);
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

test('content and fonts together are at most 4 MB', () => {
  const bytes = ['src/data', 'assets/fonts']
    .flatMap(folder =>
      readdirSync(folder, {recursive: true}).map(file =>
        path.join(folder, file),
      ),
    )
    .reduce((total, file) => total + statSync(file).size, 0);
  assert.ok(bytes <= 4e6, `${bytes} bytes`);
});
