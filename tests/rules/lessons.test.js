import fc from 'fast-check';
import {LANGUAGE_CODES} from '../../src/config/languages';
import {LISTINGS, listingOf} from '../../src/data/catalogue';
import RULE_INDEX from '../../src/data/ruleIndex.json';
import {anotherLike} from '../../src/lessons/anotherLike';
import {
  describeIsolation,
  readAloud,
} from '../../src/lessons/describeIsolation';
import {
  everyPick,
  isolate,
  isItemLit,
  pickGap,
  pickRule,
  pickWord,
} from '../../src/lessons/isolation';
import {createTranslator} from '../../src/strings/translator';
import {quotesWord} from '../../src/utils/quotesWord';
import {anyPhraseId, anyStack, sceneOf} from '../support/library';
import {holds} from '../support/seeded';

const EIGHT = ['en', 'de', 'fr', 'pt', 'es', 'it', 'tr', 'ja'];

const pickOf = (scene, lang, text) =>
  pickWord(
    lang,
    scene.phrase.renderings[lang].tokens.findIndex(
      token => token.text === text,
    ),
  );

const tap = (phraseId, langs, lang, text, uiLang = 'en') => {
  const scene = sceneOf(phraseId, langs, uiLang);
  return describeIsolation(
    scene,
    isolate(scene, pickOf(scene, lang, text)),
    createTranslator(uiLang),
  );
};

const textsOf = scene => scene.lessons.map(lesson => lesson.text);

describe('a tapped word', () => {
  test('that is part of its concept gives its own meaning, and the whole', () => {
    expect(tap('forgot-password', ['en', 'fr'], 'fr', 'de')).toMatchObject({
      title: 'de = of',
      remarks: [
        'It is part of “mot de passe”, which here does the job of “password”.',
      ],
    });
  });

  test('that is linked by its job gives its own meaning, and the job', () => {
    expect(tap('hungry', ['en', 'de'], 'de', 'habe')).toMatchObject({
      title: 'habe = have',
      remarks: ['Here “have” does the job of “am”.'],
    });
  });

  test('that is a helper does not claim the meaning of its verb', () => {
    const {parts, lessons} = tap('lost-passport', ['en', 'it'], 'it', 'Ho');
    expect(parts.map(part => part.meaning)).toEqual(['I', 'have']);
    expect(lessons[0].text).toBe(
      'In Italian, “ho” is “have”, the helper of “perso”, and needs no separate word for “I”.',
    );
  });

  test('shows each piece with its meaning, and explains a grammar label', () => {
    const {parts, remarks} = tap(
      'lost-passport',
      ['en', 'tr'],
      'tr',
      'Pasaportumu',
    );
    expect(parts).toMatchObject([
      {text: 'Pasaport', meaning: 'passport', conceptId: 'passport'},
      {text: 'um', meaning: 'my', conceptId: 'I2'},
      {text: 'u', meaning: 'OBJ'},
    ]);
    expect(remarks).toEqual(['OBJ marks the object.']);
  });

  test('that is a false friend says so, with the explanation', () => {
    expect(tap('butter-in-fridge', ['en', 'it'], 'it', 'burro')).toMatchObject({
      title: 'burro = butter',
      isTrap: true,
      explanation: expect.stringContaining('donkey'),
    });
  });

  test('of a negated verb does not quote the negative as the verb', () => {
    expect(tap('dont-worry', ['en', 'tr'], 'tr', 'Merak').remarks[0]).toContain(
      '“merak et-”',
    );
  });

  test('in a turned-round sentence says that first', () => {
    const {lessons} = tap('like-shoes', ['de', 'es', 'en'], 'es', 'gustan');
    expect(lessons[0].text).toContain('turned round');
  });

  test('is not glossed with itself, and gets no filler', () => {
    expect(readAloud(tap('lost-passport', ['en', 'fr'], 'en', 'my'))).toBe(
      'my',
    );
    expect(readAloud(tap('table-for-two', ['en'], 'en', 'table'))).toBe(
      'table',
    );
    expect(tap('hungry', ['de', 'tr'], 'de', 'habe', 'de').title).toBe('habe');
  });
});

test.each([
  ['«Mot de passe» has three parts.', 'de', true],
  ['«Passe» is a noun.', 'pas', false],
  ['The ending «-um» says "I".', 'yemiyorum', true],
  ['The ending «-um» says "I".', 'umarım', false],
  ['«は» marks the topic.', 'は', true],
  ['«おはよう» is casual.', 'は', false],
  ["«J'ai» is short.", 'ai', true],
  ['"burro" is not quoted from the row.', 'burro', false],
])('%s quotes "%s": %s', (explanation, word, expected) => {
  expect(quotesWord(explanation, word)).toBe(expected);
});

describe('the lessons of a scene', () => {
  test('make a few rules of many crossings', () => {
    const {spots, lessons} = sceneOf('three-years', EIGHT);
    const rules = lessons.filter(lesson => lesson.kind === 'crossing');
    expect(spots.crossings.length).toBeGreaterThan(18);
    expect(rules.length).toBeLessThanOrEqual(5);
    expect(rules[0].text).toBe('In Turkish and Japanese, the verb comes last.');
  });

  test('name every row that follows a rule, also one that crosses nothing here', () => {
    expect(textsOf(sceneOf('no-meat', ['en', 'tr', 'ja']))[0]).toBe(
      'In Turkish and Japanese, the verb comes last.',
    );
  });

  test('never put a word before a group that holds it', () => {
    const plain = [
      ['every-ten-minutes', 'tr'],
      ['feel-better', 'pt'],
    ].flatMap(([id, lang]) =>
      EIGHT.filter(other => other !== lang)
        .flatMap(other => textsOf(sceneOf(id, [lang, other])))
        .filter(text => text.includes(' comes before “')),
    );
    const overlaps = text => {
      const [first, second, third, fourth] = text
        .match(/(?<=“)[^”]+/g)
        .map(run => run.split(' '));
      return (
        first.some(word => second.includes(word)) ||
        third.some(word => fourth.includes(word))
      );
    };
    expect(plain.length).toBeGreaterThan(0);
    expect(plain.filter(overlaps)).toEqual([]);
  });

  test('call a possessive ending by its own meaning', () => {
    expect(textsOf(sceneOf('have-reservation', ['en', 'tr']))).toContain(
      'In Turkish, an ending says “my” here.',
    );
  });

  test('say once what several languages do alike', () => {
    expect(textsOf(sceneOf('no-meat', ['en', 'es', 'it']))).toContain(
      "In Spanish and Italian, the verb's form is enough, with no separate word for “I”.",
    );
  });

  test('name a turned-round sentence that crosses nothing, but not among its like', () => {
    const turned = langs =>
      textsOf(sceneOf('like-shoes', langs)).filter(text =>
        text.includes('turned round'),
      );
    expect(sceneOf('like-shoes', ['en', 'es']).spots.crossings).toEqual([]);
    expect(turned(['en', 'es'])).toEqual([
      'In Spanish, the sentence is turned round: the subject is the word for “shoes”, not “I”.',
    ]);
    expect(turned(['it', 'es'])).toEqual([]);
  });

  test.each([
    [
      'wear-sunscreen',
      ['en', 'fr'],
      'In French, “pas” comes after the verb here.',
    ],
    [
      'to-airport',
      ['en', 'de'],
      'In German, a preposition and an article join into one word.',
    ],
    [
      'miss-you',
      ['en', 'it'],
      "In Italian, the verb's form is enough, with no separate word for the subject.",
    ],
    [
      'birthday-in-may',
      ['en', 'de'],
      expect.stringMatching(/“habe” comes before “[^”]*Geburtstag”/),
    ],
  ])(
    'of %s in %j claim nothing that only a label would suggest',
    (id, langs, text) => {
      expect(textsOf(sceneOf(id, langs))).toContainEqual(text);
    },
  );

  test('begin with a false friend, also one in a row that is not on show', () => {
    expect(textsOf(sceneOf('butter-in-fridge', ['en', 'ja']))[0]).toBe(
      'In Italian, this phrase has a false friend: “burro”.',
    );
  });
});

test.each(LANGUAGE_CODES)(
  'in %s, all that can be picked in every phrase has whole text',
  uiLang => {
    const t = createTranslator(uiLang);
    const broken = LISTINGS.flatMap(({id}, turn) => {
      const first = turn % EIGHT.length;
      const scene = sceneOf(
        id,
        [...EIGHT.slice(first), ...EIGHT.slice(0, first)],
        uiLang,
      );
      return everyPick(scene)
        .map(pick =>
          readAloud(describeIsolation(scene, isolate(scene, pick), t)),
        )
        .filter(text => !text || /undefined|[{}]|“”|«»/.test(text));
    });
    expect(broken).toEqual([]);
  },
);

test('"Another like this" leads to a phrase that may be opened and shows the rule', () => {
  let found = 0;
  holds(
    fc.property(anyPhraseId, anyStack, fc.boolean(), (id, langs, isPro) => {
      const from = listingOf(id).position;
      const mayOpen = position => isPro || LISTINGS[position].freeTier;
      for (const lesson of sceneOf(id, langs).lessons) {
        const another = anotherLike(RULE_INDEX, lesson, langs, from, mayOpen);
        if (another) {
          const {position, lang, pattern} = another;
          const there = sceneOf(LISTINGS[position].id, langs);
          found++;
          expect(position !== from && mayOpen(position)).toBe(true);
          expect(
            isolate(there, pickRule(lang, pattern)).lesson.causes,
          ).toContainEqual(expect.objectContaining({lang, pattern}));
        }
      }
    }),
    600,
  );
  expect(found).toBeGreaterThan(1000);
});

describe('isolation', () => {
  const scene = sceneOf('no-meat', ['en', 'fr', 'tr', 'ja']);
  const litBy = pick =>
    scene.rows
      .slice(0, 3)
      .flatMap(({lang, tokens}) =>
        tokens.filter((token, tokenIndex) =>
          isItemLit(isolate(scene, pick), lang, {token, tokenIndex}),
        ),
      )
      .map(token => token.text)
      .join(' ');

  test.each([
    [
      'does not spread through a merged word',
      pickWord('en', 0),
      'I Je yemiyorum',
    ],
    [
      'lights every word of a concept',
      pickGap('ja', 'not'),
      "don't ne pas yemiyorum",
    ],
    [
      'lights every concept of a word',
      pickWord('tr', 1),
      "I don't eat Je ne mange pas yemiyorum",
    ],
    ['of a word with no concept lights only itself', pickWord('fr', 4), 'de'],
  ])('%s', (_name, pick, words) => {
    expect(litBy(pick)).toBe(words);
  });
});
