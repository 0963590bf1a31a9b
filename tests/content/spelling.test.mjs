import assert from 'node:assert/strict';
import {test} from 'node:test';
import {loadModule} from 'hunspell-asm';
import {compileSources} from '../../scripts/content/compileSources.mjs';
import {LANGUAGE_CODES} from '../../src/config/languages.js';
import {assertExcused} from './exceptions.mjs';

const LATIN_SCRIPT = LANGUAGE_CODES.filter(lang => lang !== 'ja');
const WORD = /\p{L}+(?:['-]\p{L}+)*/gu;
const QUOTATION = /«[^»]*»|"[^"]*"/g;

const hunspell = await loadModule();
const spellers = {};
for (const lang of LATIN_SCRIPT) {
  const {aff, dic} = (await import(`dictionary-${lang}`)).default;
  spellers[lang] = hunspell.create(
    hunspell.mountBuffer(aff, `${lang}.aff`),
    hunspell.mountBuffer(dic, `${lang}.dic`),
  );
}

const unknownWords = (lang, text) =>
  (text.match(WORD) ?? []).filter(word => !spellers[lang].spell(word));

// Quotations hold other languages and parts of words, and a lone letter such
// as ğ is being named.
const proseOf = explanation =>
  explanation
    .replace(QUOTATION, ' ')
    .replace(WORD, word => (word.length > 1 ? word : ''));

const doubtsIn = (lang, text, place) =>
  unknownWords(lang, text).map(word => ({
    key: `${lang}/${word}`,
    detail: `not in the dictionary (${place})`,
  }));

const {phrases} = compileSources('.');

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
  const prose = proseOf('«Yemiyorum» is a singel word, like "mangio".');
  assert.deepEqual(unknownWords('en', prose), ['singel']);
});

test('an unexcused word fails, and so does an unused exception', () => {
  const doubts = doubtsIn('en', 'reciept', 'planted');
  assert.throws(() => assertExcused('rows', doubts), /en\/reciept: not in/);
  assert.throws(() => assertExcused('rows', []), /no longer needed/);
});
