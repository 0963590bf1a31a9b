// Outside Jest, whose sandbox makes these thousands of searches take minutes.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LANGUAGE_CODES} from '../../src/config/languages.js';
import {library, search} from '../support/nodeSearch.mjs';

const SENTENCE_TYPINGS = {
  'as written': text => text,
  'in capitals, decomposed': (text, lang) =>
    text.toLocaleUpperCase(lang).normalize('NFD'),
  'with curly apostrophes and loose spaces': text =>
    ` ${text.replace(/'/g, '’ ').replace(/ /g, '\u00a0 ')}\n`,
  'without accents, punctuation or spaces': text =>
    text.normalize('NFD').replace(/[\u0300-\u036f]|[\p{P}\s]/gu, ''),
};

const ROMAJI_TYPINGS = {
  'with macrons': text => text,
  'without macrons or spaces': text =>
    text.normalize('NFD').replace(/[^a-z]/g, ''),
  'as on a keyboard': text =>
    text
      .replace(/ō/g, 'ou')
      .normalize('NFD')
      .replace(/(.)\u0304/g, '$1$1')
      .replace(/(?<= )wa(?= |$)/g, 'ha')
      .replace(/(?<= )e(?= |$)/g, 'he')
      .replace(/(?<= )o(?= |$)/g, 'wo')
      .replace(/shi/g, 'si')
      .replace(/tsu/g, 'tu'),
};

// Two phrases may share a sentence, so the first place is not certain.
const lostQueries = queriesOf =>
  library.listings.flatMap(listing =>
    queriesOf(listing).filter(
      query =>
        !search(query, 'en')
          .slice(0, 3)
          .some(result => result.phraseId === listing.id),
    ),
  );

for (const [name, type] of Object.entries(SENTENCE_TYPINGS)) {
  test(`every sentence typed ${name} finds its phrase`, () => {
    const typed = ({id}) =>
      LANGUAGE_CODES.map(lang => type(library.sentenceOf(id, lang), lang));
    assert.deepEqual(lostQueries(typed), []);
  });
}

for (const [name, type] of Object.entries(ROMAJI_TYPINGS)) {
  test(`every romanization typed ${name} finds its phrase`, () => {
    const typed = ({position}) => [type(library.romanizations[position])];
    assert.deepEqual(lostQueries(typed), []);
  });
}
