import {
  findSpots,
  isolateGap,
  isolateSpot,
  isolateWord,
} from '../../src/alignment';
import {captionFor, spokenWord} from '../../src/alignment/wording';
import {LANGUAGE_CODES} from '../../src/config/languages';
import {LISTINGS, loadPhrase, rowsOf} from '../../src/data/catalogue';
import {createTranslator} from '../../src/strings/translator';

const t = createTranslator('en');

const sceneOf = (phraseId, langs) => {
  const phrase = loadPhrase(phraseId);
  const rows = rowsOf(phrase, langs);
  return {phrase, rows, spots: findSpots(rows)};
};

describe('"I don\'t eat meat"', () => {
  const scene = sceneOf('no-meat', ['en', 'es', 'tr', 'ja']);
  const {rows, spots} = scene;

  test.each([
    [
      isolateWord(rows[0], 0),
      '“I”',
      'Packed into the verb in Spanish and Turkish. In Japanese, “I” is left to context.',
    ],
    [
      isolateWord(rows[2], 0),
      'Et = meat',
      'Every row says it, but not in the same place.',
    ],
    [
      isolateWord(rows[3], 1),
      'は = TOPIC',
      'Marks what the sentence is about. It has no thread.',
    ],
    [
      isolateSpot(spots.crossings, 0),
      'Crossing 1 of 4',
      "“I” comes before “don't” in English, but after it in Spanish.",
    ],
    [
      isolateSpot(spots.merges, 0),
      'Merge 1 of 3',
      'In Spanish, “como” packs “eat” and “I” into one word.',
    ],
  ])('caption %#', (isolation, title, body) => {
    expect(captionFor(scene, isolation, t)).toEqual({title, body});
  });

  test('a word says what it links to', () => {
    expect(spokenWord(rows, 1, rows[1].tokens[2], t)).toBe(
      'carne, linked to meat, Et',
    );
  });
});

test('every caption of every phrase is whole, under any base and interface language', () => {
  const broken = LISTINGS.flatMap(({id}, turn) => {
    const first = turn % LANGUAGE_CODES.length;
    const scene = sceneOf(id, [
      ...LANGUAGE_CODES.slice(first),
      ...LANGUAGE_CODES.slice(0, first),
    ]);
    const translate = createTranslator(
      LANGUAGE_CODES[Math.floor(turn / 8) % 8],
    );
    return [
      ...scene.rows.flatMap(row =>
        row.tokens.map((_, index) => isolateWord(row, index)),
      ),
      ...scene.spots.gaps.map(gap => isolateGap(gap.lang, gap.conceptIds[0])),
      ...Object.values(scene.spots).flatMap(spots =>
        spots.map((_, index) => isolateSpot(spots, index)),
      ),
    ]
      .map(isolation => captionFor(scene, isolation, translate))
      .filter(
        ({title, body}) =>
          !title || !body || /undefined|[{}]/.test(title + body),
      );
  });
  expect(broken).toEqual([]);
});

test('a question particle does not lend its name to the person it carries', () => {
  const scene = sceneOf('bring-check', ['tr', 'ja']);
  const {title} = captionFor(
    scene,
    isolateGap('ja', 'you'),
    createTranslator('tr'),
  );
  expect(title).toContain('siz');
  expect(title).not.toContain('misiniz');
});
