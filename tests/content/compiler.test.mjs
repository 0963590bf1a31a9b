import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {
  compileSources,
  TRANSLATED,
} from '../../scripts/content/compileSources.mjs';
import {LANGUAGE_CODES} from '../../src/config/languages.js';

const noMeatIn = file =>
  readFileSync(`content/${file}`, 'utf8').match(/^no-meat:\n( {2}.*\n)+/m)[0];

const NO_MEAT = noMeatIn('phrases/food.yaml');

// Its written glosses, each with the one row that has it, if there is only one.
const GLOSSES = [
  ['do-not'],
  ['eat-not-ing-I', 'tr'],
  ['ongoing'],
  ['I-eat'],
  ['no', 'de'],
  ['not', 'fr'],
  ['of', 'fr'],
];

const write = (root, file, text) => {
  mkdirSync(path.dirname(path.join(root, 'content', file)), {recursive: true});
  writeFileSync(path.join(root, 'content', file), text);
};

const edit = (root, file, from, to) =>
  write(
    root,
    file,
    readFileSync(path.join(root, 'content', file), 'utf8').replace(from, to),
  );

/** A project with two themes, whose food phrases are `source`. */
const projectWith = (
  context,
  source,
  travel = NO_MEAT.replace('no-meat', 'other'),
) => {
  const root = mkdtempSync(path.join(tmpdir(), 'sentence-map-'));
  context.after(() => rmSync(root, {recursive: true}));
  cpSync('src/strings', path.join(root, 'src/strings'), {recursive: true});
  write(
    root,
    'themes.yaml',
    readFileSync('content/themes.yaml', 'utf8').split(/^work:/m)[0],
  );
  write(root, 'phrases/food.yaml', source);
  write(root, 'phrases/travel.yaml', travel);
  for (const lang of TRANSLATED) {
    const folder = `translations/${lang}`;
    const entry = noMeatIn(`${folder}/food.yaml`).replace(
      / {2}glosses: .*\n/,
      '',
    );
    const glossary = GLOSSES.filter(([, rowLang]) => rowLang !== lang).map(
      ([gloss]) => `${gloss}: x\n`,
    );
    write(root, `${folder}/food.yaml`, entry);
    write(root, `${folder}/travel.yaml`, entry.replace('no-meat', 'other'));
    write(root, `${folder}/glossary.yaml`, glossary.join(''));
  }
  return root;
};

const compile = (root, ...flags) =>
  spawnSync(
    process.execPath,
    [path.resolve('scripts/compile-content.mjs'), ...flags],
    {cwd: root, encoding: 'utf8'},
  );

test('the notation compiles to tokens, pieces, heads, gaps and a literal reading', context => {
  const [{renderings, notes, concepts}] = compileSources(
    projectWith(context, NO_MEAT),
  ).phrases;
  assert.deepEqual(
    concepts.map(concept => concept.id),
    ['I', 'not', 'eat', 'meat'],
  );
  assert.equal(renderings.fr.fullText, 'Je ne mange pas de viande.');
  assert.deepEqual(renderings.fr.heads, {not: 3});
  assert.deepEqual(renderings.ja.gaps, {I: 'context'});
  assert.deepEqual(
    renderings.tr.tokens[1].pieces.map(piece => [piece.text, piece.conceptId]),
    [
      ['ye', 'eat'],
      ['mi', 'not'],
      ['yor', undefined],
      ['um', 'I'],
    ],
  );
  assert.equal(notes.tr.literal, 'meat eat-not-ing-I');
});

for (const [from, to, message] of [
  ['Fleisch[meat]', 'Fleisch[flesh]', 'de: unknown concept "flesh"'],
  [
    ' // I:context',
    '',
    'ja: the concept "I" is neither placed nor declared a gap',
  ],
  [
    'I:context',
    'I:context meat:none',
    'ja: the concept "meat" is both placed and declared a gap',
  ],
  ['I:context', 'I:shy', 'ja: the gap "I" needs a cause'],
  [/ {2}it: .*\n/, '', 'it: the language is missing'],
  [/ {2}pt\.note: .*\n/, '', 'pt: the explanation is missing'],
  ['meat|niku', 'meat', 'ja: "肉" has no romanization'],
  [
    'Fleisch[',
    'Rindfleischetikettierungsüberwachung[',
    'de: the row does not fit 360 pt at 14 pt',
  ],
  ['Fleisch[', 'Fleisch☃[', 'de: the bundled fonts lack "☃" (U+2603)'],
  ['«kein»', '«ein»', 'de: «ein» is not in the row'],
  ['not*]', 'not=not]', 'fr: "not" is on several words, so star exactly one'],
  [
    'eat+not+0:ongoing+I',
    'eat+not+I',
    'tr: "ye·mi·yor·um" has 4 pieces but 3 tags',
  ],
  ['viande[meat]', 'viande', 'fr: cannot read "viande."'],
  ['meat:o', 'meat', '"meat" has no role'],
  ['meat:o', 'meat:thing', 'the role "thing" is unknown'],
  ['meat:o', 'meat:adj', '"meat" needs its owner'],
  ['meat:o', 'meat:o>fish', '"meat" has the unknown owner "fish"'],
  ['eat:v', 'eat:v>eat', 'the owners of "eat" run in a circle'],
  ['eat | meat', 'eat | Eat', 'two labels are "Eat"'],
  ['eat | meat', 'eat', 'expected one label for each of'],
  ['0:ongoing', '0', 'tr: "yor" in "yemiyorum" has no concept'],
  ['ne[not=not]', 'ne[not]', 'fr: "ne" is only part of "not"'],
  [
    'com·o[eat+I=I-eat]',
    'com·o[eat+I=I-have]',
    'es: "como" (I-have) does not say "eat"',
  ],
  [/$/, '  de.except: verb-last\n', 'de: the row shows no "verb-last"'],
  [/$/, '  traps: de:Fleisch\n', 'de: the explanation must quote the trap'],
  ['register', 'tone', 'unknown field "tone"'],
  [
    /$/,
    NO_MEAT,
    `line ${NO_MEAT.split('\n').length}: this id or field is repeated`,
  ],
  ['English needs', 'English: needs', 'line 7: not valid YAML'],
]) {
  test(`refuses with: ${message}`, context => {
    const {problems} = compileSources(
      projectWith(context, NO_MEAT.replace(from, to)),
    );
    assert.equal(problems.length, 1);
    assert.ok(
      problems[0].startsWith(`content/phrases/food.yaml: no-meat: ${message}`),
      problems[0],
    );
  });
}

for (const [file, from, to, message] of [
  [
    'phrases/food.yaml',
    'adds no meaning',
    'adds nothing',
    'food.yaml: no-meat: the English has changed',
  ],
  [
    'translations/de/food.yaml',
    'no-meat:',
    'other-id:',
    'food.yaml: no-meat: the translation is missing',
  ],
  [
    'translations/de/food.yaml',
    / {2}ja: .*\n/,
    '',
    'food.yaml: no-meat: ja: the explanation is missing',
  ],
  [
    'translations/de/food.yaml',
    /$/,
    '  glosses: in = im\n',
    'food.yaml: no-meat: no word has the gloss "in"',
  ],
  [
    'translations/de/glossary.yaml',
    'of: x\n',
    '',
    'food.yaml: no-meat: fr: the glossary lacks "of"',
  ],
  [
    'translations/de/glossary.yaml',
    'of: x',
    'of: ☃',
    'food.yaml: no-meat: fr: the bundled fonts lack',
  ],
  [
    'translations/de/glossary.yaml',
    'of: x',
    `of: ${'x'.repeat(60)}`,
    'food.yaml: no-meat: fr: the row does not fit',
  ],
  [
    'translations/de/glossary.yaml',
    /$/,
    'spare: x\n',
    'glossary.yaml: spare: no word has this gloss',
  ],
]) {
  test(`refuses a translation with: ${message}`, context => {
    const root = projectWith(context, NO_MEAT);
    assert.deepEqual(compileSources(root).problems, []);
    edit(root, file, from, to);
    const {problems} = compileSources(root, ['de']);
    assert.ok(
      problems.some(problem =>
        problem.startsWith(`content/translations/de/${message}`),
      ),
      problems.join('\n'),
    );
  });
}

test('a phrase overrides the glossary, for all rows or for one', context => {
  const root = projectWith(context, NO_MEAT);
  edit(
    root,
    'translations/de/food.yaml',
    /$/,
    '  glosses: of = von | it:I-eat = esse\n',
  );
  const {rows} = compileSources(root).translations.de.get('no-meat');
  const glossOf = (lang, at) =>
    rows[LANGUAGE_CODES.indexOf(lang)].glosses[at].gloss;
  assert.deepEqual(
    [glossOf('fr', 4), glossOf('it', 1), glossOf('es', 1)],
    ['von', 'esse', 'x'],
  );
});

test('a phrase can word one word outright, with its parts', context => {
  const root = projectWith(context, NO_MEAT);
  edit(
    root,
    'translations/de/food.yaml',
    /$/,
    '  glosses: "it/carne = Steak | es/como = esse : ess + e"\n',
  );
  const {rows} = compileSources(root).translations.de.get('no-meat');
  const wordOf = (lang, at) => rows[LANGUAGE_CODES.indexOf(lang)].glosses[at];
  assert.deepEqual(
    [wordOf('it', 2).gloss, wordOf('es', 1).gloss, wordOf('es', 1).meanings],
    ['Steak', 'esse', ['ess', 'e']],
  );
});

test('an except line withdraws a pattern', context => {
  const claims = source =>
    compileSources(
      projectWith(context, source),
      [],
    ).phrases[0].renderings.tr.order.map(claim => claim.pattern);
  assert.ok(claims(NO_MEAT).includes('verb-last'));
  assert.ok(
    !claims(`${NO_MEAT}  tr.except: verb-last\n`).includes('verb-last'),
  );
});

test('refuses an id that another theme has', context => {
  assert.deepEqual(
    compileSources(projectWith(context, NO_MEAT, NO_MEAT)).problems,
    [
      'content/phrases/travel.yaml: no-meat: the id is repeated; the theme food has it',
    ],
  );
});

for (const [habit, retype] of Object.entries({
  'Windows line ends and a byte order mark': text =>
    `\ufeff${text.replaceAll('\n', '\r\n')}`,
  'decomposed accents': text => text.normalize('NFD'),
  'curly apostrophes': text => text.replaceAll("'", '’'),
  'doubled and non-breaking spaces': text =>
    text.replaceAll('] ', ']\u00a0 ').replaceAll(': ', ':\u00a0'),
  'old Mac line ends and a capitalised register': text =>
    text.replaceAll('\n', '\r').replace('polite', 'Polite'),
})) {
  test(`a source with ${habit} compiles the same`, context => {
    assert.deepEqual(
      compileSources(projectWith(context, retype(NO_MEAT))),
      compileSources(projectWith(context, NO_MEAT)),
    );
  });
}

test('a bad source leaves the last good output, and --check fails on a stale one', context => {
  const root = projectWith(context, NO_MEAT);
  const output = () =>
    readFileSync(path.join(root, 'src/data/phrases/food.json'), 'utf8');
  assert.equal(compile(root).status, 0);
  const good = output();

  edit(root, 'phrases/food.yaml', '[meat]', '[flesh]');
  assert.equal(compile(root).status, 1);
  write(root, 'phrases/food.yaml', NO_MEAT.replace('polite', 'casual'));
  const stale = compile(root, '--check');
  assert.equal(stale.status, 1);
  assert.match(stale.stderr, /food\.json is stale/);
  assert.equal(output(), good);
});
