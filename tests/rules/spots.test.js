import fc from 'fast-check';
import {findSpots, rowsOf} from '../../src/alignment';
import {arbitraryRows, CONCEPTS} from '../support/arbitraryRows';
import {loadPhrase} from '../support/library';
import {holds} from '../support/seeded';

const row = (lang, words, heads) => ({
  lang,
  heads,
  tokens: words.map(ids => ({text: ids, conceptIds: [...ids]})),
});

const counts = rows =>
  Object.values(findSpots(rows)).map(spots => spots.length);

const position = ({tokens, heads}, id) =>
  heads[id] ?? tokens.findIndex(token => token.conceptIds.includes(id));

describe('spots', () => {
  test('"I don\'t eat meat" has 3 crossings, 2 merges and 1 gap', () => {
    expect(counts(rowsOf(loadPhrase('no-meat'), ['en', 'tr', 'ja']))).toEqual([
      3, 2, 1,
    ]);
  });

  test('two concepts in one word do not cross', () => {
    expect(counts([row('en', ['a', 'b']), row('tr', ['ba'])])).toEqual([
      0, 1, 0,
    ]);
  });

  test('the head gives the position, or else the first word', () => {
    const english = row('en', ['n', 'e']);
    expect(counts([english, row('fr', ['n', 'e', 'n'])])[0]).toBe(0);
    expect(counts([english, row('fr', ['n', 'e', 'n'], {n: 2})])[0]).toBe(1);
  });

  test('concepts do not cross over a row that lacks one', () => {
    expect(
      counts([row('en', ['a', 'b']), row('ja', ['a']), row('de', ['b', 'a'])]),
    ).toEqual([0, 0, 1]);
  });

  test('a concept that no visible row has counts as nothing', () => {
    expect(
      findSpots(rowsOf(loadPhrase('where-station'), ['tr', 'ja'])).gaps,
    ).toEqual([{kind: 'gap', lang: 'tr', conceptIds: ['be']}]);
    expect(counts([])).toEqual([0, 0, 0]);
  });

  test('crossings are exactly the pairs that consecutive rows order differently', () =>
    holds(
      fc.property(arbitraryRows, rows => {
        const expected = [];
        rows.slice(1).forEach((lower, above) => {
          for (const x of CONCEPTS) {
            for (const y of CONCEPTS) {
              const [ax, ay, bx, by] = [rows[above], lower].flatMap(each => [
                position(each, x),
                position(each, y),
              ]);
              if (Math.min(ax, ay, bx, by) >= 0 && ax < ay && bx > by) {
                expected.push(`${lower.lang} ${x},${y}`);
              }
            }
          }
        });
        const found = findSpots(rows).crossings.map(
          spot => `${spot.lowerLang} ${spot.conceptIds}`,
        );
        expect(found.sort()).toEqual(expected.sort());
      }),
    ));

  test('merges are the tokens with several concepts, and gaps the concepts a row lacks', () =>
    holds(
      fc.property(arbitraryRows, rows => {
        const {merges, gaps} = findSpots(rows);
        const visible = CONCEPTS.filter(id =>
          rows.some(each => position(each, id) >= 0),
        );
        for (const each of rows) {
          const own = spots => spots.filter(spot => spot.lang === each.lang);
          expect(own(merges).map(spot => each.tokens[spot.tokenIndex])).toEqual(
            each.tokens.filter(token => token.conceptIds.length > 1),
          );
          expect(
            own(gaps)
              .flatMap(spot => spot.conceptIds)
              .sort(),
          ).toEqual(visible.filter(id => position(each, id) < 0));
        }
      }),
    ));
});
