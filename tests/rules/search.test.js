import {LANGUAGE_CODES} from '../../src/config/languages';
import {LISTINGS} from '../../src/data/catalogue';
import {loadPhrase} from '../support/library';
import {searchPhrases} from '../../src/features/library/searchPhrases';
import {foldText} from '../../src/utils/foldText';

const TYPINGS = {
  'as written': text => text,
  'in capitals': (text, lang) => text.toLocaleUpperCase(lang),
  decomposed: text => text.normalize('NFD'),
  'with curly apostrophes and loose spaces': text =>
    ` ${text.replace(/'/g, '’').replace(/ /g, '\u00a0 ')}\n`,
  'without punctuation': text => text.replace(/[.,?!¿¡。、？！]/g, ''),
};

test.each(Object.entries(TYPINGS))(
  'sentences typed %s find their phrase',
  (_name, type) => {
    const lost = LISTINGS.filter(({id}, turn) => {
      const lang = LANGUAGE_CODES[turn % LANGUAGE_CODES.length];
      const query = type(loadPhrase(id).renderings[lang].fullText, lang);
      return !searchPhrases(query, 'en').some(result => result.phraseId === id);
    });
    expect(lost.map(listing => listing.id)).toEqual([]);
  },
);

test('voicing marks are not accents', () => {
  expect(foldText('パン')).not.toBe(foldText('ハン'));
  expect(foldText('ﾊﾟﾝ')).toBe(foldText('パン'));
});

test('a match in the base language comes first and is named', () => {
  expect(searchPhrases('cafe', 'fr')[0]).toEqual({
    phraseId: 'coffee-please',
    matchedLang: 'fr',
  });
  expect(searchPhrases('kohi', 'fr')[0].matchedLang).toBe('ja');
});

test.each([
  ['where is station', 'where-station'],
  ['passport lost', 'lost-passport'],
  ['hi', 'greet-mother'],
  ['tea', 'prefer-tea'],
])('"%s" finds %s first', (query, phraseId) => {
  expect(searchPhrases(query, 'en')[0].phraseId).toBe(phraseId);
});
