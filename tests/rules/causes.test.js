import fc from 'fast-check';
import {findCauses, findSpots, rowsOf} from '../../src/alignment';
import {ORDER_PATTERNS} from '../../src/alignment/patterns';
import {headIndex} from '../../src/alignment/spots';
import {LISTINGS} from '../../src/data/catalogue';
import {anyPhraseId, anyStack, loadPhrase, PAIRS} from '../support/library';
import {holds} from '../support/seeded';

const named = (phraseId, langs, kind) =>
  findCauses(loadPhrase(phraseId), langs)
    .filter(cause => cause.kind === kind)
    .map(({lang, pattern}) => `${lang} ${pattern}`);

test('every spot is in exactly one cause, of its own kind and rows', () =>
  holds(
    fc.property(anyPhraseId, anyStack, (id, langs) => {
      const phrase = loadPhrase(id);
      const causes = findCauses(phrase, langs);
      const sorted = spots => spots.map(spot => JSON.stringify(spot)).sort();
      expect(sorted(causes.flatMap(cause => cause.spots))).toEqual(
        sorted(Object.values(findSpots(rowsOf(phrase, langs))).flat()),
      );
      for (const {kind, lang, spots} of causes) {
        for (const spot of spots) {
          expect(spot.kind).toBe(kind);
          expect([spot.lang, spot.upperLang, spot.lowerLang]).toContain(lang);
        }
      }
    }),
    1500,
  ));

test('turning two rows over changes no named rule', () =>
  holds(
    fc.property(
      anyPhraseId,
      fc.constantFrom(...PAIRS),
      (id, [upper, lower]) => {
        const rules = langs =>
          named(id, langs, 'crossing')
            .filter(rule => !rule.endsWith('null'))
            .sort();
        expect(rules([upper, lower])).toEqual(rules([lower, upper]));
      },
    ),
    1500,
  ));

describe('over all phrases and all 56 pairs', () => {
  const causes = LISTINGS.flatMap(({id}) => {
    const phrase = loadPhrase(id);
    return PAIRS.flatMap(langs =>
      findCauses(phrase, langs).map(cause => ({...cause, phrase})),
    );
  });

  test.each([
    ['crossing', 0.9],
    ['merge', 0.9],
    ['gap', 0.85],
  ])('a %s has a named pattern at least %d of the time', (kind, share) => {
    const spotsOf = some => some.flatMap(cause => cause.spots).length;
    const ofKind = causes.filter(cause => cause.kind === kind);
    expect(
      spotsOf(ofKind.filter(cause => cause.pattern)) / spotsOf(ofKind),
    ).toBeGreaterThanOrEqual(share);
  });

  // Where each rule puts its concept, against those that it is the reason for.
  const EARLY = [
    'pronoun-before-verb',
    'question-word-first',
    'relative-first',
    'clause-first',
    'aside',
    'not-before',
    'time-early',
  ];
  const EITHER = ['turned-round', 'object-by-verb', 'ending'];
  const LANGUAGES_OF = {
    'tr ja':
      'verb-last verb-after predicate-last link-last clause-first helper-after head-last',
    'es fr it pt': 'pronoun-before-verb adjective-after',
    'es it pt': 'subject-after not-before',
    de: 'second-verb-last clause-verb-last verb-second',
    ja: 'amount-after request-last copula-last',
    tr: 'question-particle',
    en: 'stranded',
  };

  test.each(ORDER_PATTERNS)(
    '"%s" is the real order of each row that it is said of',
    pattern => {
      const own = causes.filter(cause => cause.pattern === pattern);
      const [allowed] =
        Object.entries(LANGUAGES_OF).find(([, patterns]) =>
          patterns.split(' ').includes(pattern),
        ) ?? [];
      const isFalse = ({phrase, lang, conceptId, spots}) => {
        const row = phrase.renderings[lang];
        const at = id => headIndex(row, id);
        const others = spots
          .filter(spot => spot.conceptIds.includes(conceptId))
          .flatMap(spot => spot.conceptIds);
        const isInPlace = other =>
          EITHER.includes(pattern) ||
          (EARLY.includes(pattern)
            ? at(conceptId) <= at(other)
            : at(conceptId) >= at(other));
        return (
          at(conceptId) < 0 ||
          !others.every(isInPlace) ||
          (allowed && !allowed.includes(lang))
        );
      };
      expect(own.length).toBeGreaterThan(0);
      expect(
        own.filter(isFalse).map(({phrase, lang}) => `${phrase.id} ${lang}`),
      ).toEqual([]);
    },
  );
});

test.each([
  ['no-meat', ['en', 'tr'], 'crossing', ['tr verb-last']],
  ['no-meat', ['en', 'es'], 'crossing', ['es not-before']],
  ['lost-passport', ['en', 'de'], 'crossing', ['de second-verb-last']],
  ['lost-passport', ['en', 'it'], 'merge', ['it helper-person']],
  ['my-wife', ['en', 'ja'], 'crossing', ['ja copula-last']],
  ['miss-you', ['en', 'fr'], 'crossing', ['fr turned-round']],
  ['where-station', ['en', 'tr'], 'gap', ['tr no-be', 'tr no-article']],
  [
    'half-past-three',
    ['en', 'es'],
    'crossing',
    expect.arrayContaining(['es null']),
  ],
])('%s in %j: each %s has the cause %j', (phraseId, langs, kind, expected) => {
  expect(named(phraseId, langs, kind)).toEqual(expected);
});
