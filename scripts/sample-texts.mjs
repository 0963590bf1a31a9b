// Prints a seeded sample of what the app says, for someone to judge.
//   --seed 1 --count 400         words, circles and lessons, in mixed stacks
//   --seed 1 --count 100 --lang tr   that many explanations, and twice as many
//                                    glosses and labels, in one interface language
import {parseArgs} from 'node:util';
import fc from 'fast-check';
import {LANGUAGE_CODES} from '../src/config/languages.js';
import {packTranslation, translatePhrase} from '../src/data/translatePhrase.js';
import {buildScene} from '../src/lessons/buildScene.js';
import {
  describeIsolation,
  readAloud,
} from '../src/lessons/describeIsolation.js';
import {everyPick, isolate} from '../src/lessons/isolation.js';
import {buildTranslator} from '../src/strings/buildTranslator.js';
import {compileSources} from './content/compileSources.mjs';
import {readStrings} from './content/readSource.mjs';

const {values} = parseArgs({
  options: {
    seed: {type: 'string', default: '1'},
    count: {type: 'string', default: '400'},
    lang: {type: 'string'},
  },
});
const {phrases, translations, problems} = compileSources('.');
if (problems.length) {
  throw new Error(problems.join('\n'));
}
const strings = Object.fromEntries(
  LANGUAGE_CODES.map(lang => [lang, readStrings('.', lang)]),
);

const translated = (phrase, uiLang) => {
  const translation = translations[uiLang]?.get(phrase.id);
  return translatePhrase(phrase, translation && packTranslation(translation));
};

const draw = (count, salt) =>
  fc.sample(
    fc.record({
      phrase: fc.constantFrom(...phrases),
      langs: fc.shuffledSubarray(LANGUAGE_CODES, {minLength: 2}),
      uiLang: fc.constantFrom(
        ...(values.lang ? [values.lang] : LANGUAGE_CODES),
      ),
      choice: fc.nat(),
    }),
    {seed: Number(values.seed) * 10 + salt, numRuns: count, unbiased: true},
  );

const oneOf = (items, choice) => items[choice % items.length];

const heading = ({phrase, uiLang}) =>
  `${phrase.id} "${phrase.renderings.en.fullText}", read in ${uiLang}`;

const stageText = drawn => {
  const {phrase, langs, uiLang, choice} = drawn;
  const t = buildTranslator(uiLang, lang => strings[lang]);
  const scene = buildScene(translated(phrase, uiLang), langs, t);
  const isolation = isolate(scene, oneOf(everyPick(scene), choice));
  const {word, gap} = isolation;
  const tapped =
    (word && `a word in ${word.lang}`) ??
    (gap && `a circle in ${gap.lang}`) ??
    'a lesson';
  return [
    heading(drawn),
    ...scene.rows.map(row => `  ${row.lang}: ${row.fullText}`),
    `Tapping ${tapped}:`,
    readAloud(describeIsolation(scene, isolation, t)),
  ].join('\n');
};

const explanation = drawn => {
  const {renderings, notes} = translated(drawn.phrase, drawn.uiLang);
  const [lang] = drawn.langs;
  return `${heading(drawn)}\n  ${lang}: ${renderings[lang].fullText}\nExplanation: ${notes[lang].explanation}`;
};

const glossOrLabel = drawn => {
  const {phrase, langs, uiLang, choice} = drawn;
  const {concepts, renderings} = translated(phrase, uiLang);
  const lang = langs.find(each => each !== uiLang);
  const {tokens, fullText} = renderings[lang];
  const texts = [
    ...concepts.map(
      ({label}, at) => `Label: ${phrase.concepts[at].label} = ${label}`,
    ),
    ...tokens.map(
      ({text, gloss, meanings}) =>
        `  ${lang}: ${fullText}\nGloss: ${text} = ${gloss}${meanings ? ` (${meanings.join(' + ')})` : ''}`,
    ),
  ];
  return `${heading(drawn)}\n${oneOf(texts, choice)}`;
};

const count = Number(values.count);
const texts = values.lang
  ? [
      ...draw(count, 1).map(explanation),
      ...draw(2 * count, 2).map(glossOrLabel),
    ]
  : draw(count, 0).map(stageText);
console.log(texts.map((text, index) => `#${index + 1} ${text}`).join('\n\n'));
