import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {compileSources} from '../../scripts/content/compileSources.mjs';
import {
  loadSpeller,
  proseOf,
  wordingOf,
} from '../../scripts/content/spelling.mjs';
import {LANGUAGE_CODES} from '../../src/config/languages.js';
import {assertExcused} from './exceptions.mjs';

const LATIN_SCRIPT = LANGUAGE_CODES.filter(lang => lang !== 'ja');

const spellers = {};
for (const lang of LATIN_SCRIPT) {
  spellers[lang] = await loadSpeller(lang);
}

const unknownWords = (lang, text) => spellers[lang](text);

const doubtsIn = (lang, text, place) =>
  unknownWords(lang, text).map(word => ({
    key: `${lang}/${word}`,
    detail: `not in the dictionary (${place})`,
  }));

const {phrases, translations} = compileSources('.');

test('every word of the Latin-script rows is spelled right', () => {
  const doubts = phrases.flatMap(({id, renderings}) =>
    LATIN_SCRIPT.flatMap(lang => doubtsIn(lang, renderings[lang].fullText, id)),
  );
  assertExcused('rows', doubts);
});

test('the prose of the English explanations is spelled right', () => {
  const doubts = phrases.flatMap(({id, notes}) =>
    Object.entries(notes).flatMap(([lang, {explanations}]) =>
      doubtsIn('en', proseOf(explanations.en), `${id}, ${lang}.note`),
    ),
  );
  assertExcused('explanations', doubts);
});

for (const lang of LATIN_SCRIPT.filter(each => each !== 'en')) {
  test(`the words that ${lang}'s dictionary lacks in its translations are those of words.txt`, () => {
    const accepted = readFileSync(
      `content/translations/${lang}/words.txt`,
      'utf8',
    ).match(/\S+/g);
    const unknown = [...translations[lang].values()].flatMap(translation =>
      unknownWords(lang, wordingOf(translation, LANGUAGE_CODES.indexOf(lang))),
    );
    assert.deepEqual([...new Set(unknown)].sort(), accepted.sort());
  });
}

test('a planted typo is caught in each language', () => {
  const planted = {
    en: ['Could I have the reciept?', 'reciept'],
    tr: ['Bir kahve istiyorüm.', 'istiyorüm'],
    es: ['¿Dónde está la estacion?', 'estacion'],
    de: ['Ich esse kein fleisch.', 'fleisch'],
    fr: ["Où est l'aeroport ?", "l'aeroport"],
    it: ['Vorrei un cafè.', 'cafè'],
    pt: ['Eu nao como carne.', 'nao'],
  };
  for (const lang of LATIN_SCRIPT) {
    const [sentence, typo] = planted[lang];
    assert.deepEqual(unknownWords(lang, sentence), [typo]);
  }
});

test('a planted typo is caught in prose, and quotations are passed over', () => {
  const prose = proseOf('«Yemiyorum» is a singel word, like “mangio”.');
  assert.deepEqual(unknownWords('en', prose), ['singel']);
});

test('an unexcused word fails, and so does an unused exception', () => {
  const doubts = doubtsIn('en', 'reciept', 'planted');
  assert.throws(() => assertExcused('rows', doubts), /en\/reciept: not in/);
  assert.throws(() => assertExcused('rows', []), /no longer needed/);
});
