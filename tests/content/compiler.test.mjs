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
import {compileSources} from '../../scripts/content/compileSources.mjs';

const NO_MEAT = readFileSync('content/phrases/food.yaml', 'utf8').match(
  /^no-meat:\n( {2}.*\n)+/m,
)[0];

/** A project with two themes, whose food phrases are `source`. */
const projectWith = (
  context,
  source,
  travel = NO_MEAT.replace('no-meat', 'other'),
) => {
  const root = mkdtempSync(path.join(tmpdir(), 'sentence-map-'));
  context.after(() => rmSync(root, {recursive: true}));
  mkdirSync(path.join(root, 'content/phrases'), {recursive: true});
  mkdirSync(path.join(root, 'content/translations'));
  cpSync('src/data/strings', path.join(root, 'src/data/strings'), {
    recursive: true,
  });
  const themes = readFileSync('content/themes.yaml', 'utf8').split(
    /^work:/m,
  )[0];
  writeFileSync(path.join(root, 'content/themes.yaml'), themes);
  writeFileSync(path.join(root, 'content/phrases/food.yaml'), source);
  writeFileSync(path.join(root, 'content/phrases/travel.yaml'), travel);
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
  ['not*', 'not', 'fr: "not" is on several words, so star exactly one'],
  ['eat+not+0+I', 'eat+not+I', 'tr: "ye·mi·yor·um" has 4 pieces but 3 tags'],
  ['viande[meat]', 'viande', 'fr: cannot read "viande."'],
  ['register', 'tone', 'unknown field "tone"'],
  [/$/, NO_MEAT, 'line 20: this id or field is repeated'],
  ['English needs', 'English: needs', 'line 5: not valid YAML'],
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
  const edit = (from, to) =>
    writeFileSync(
      path.join(root, 'content/phrases/food.yaml'),
      NO_MEAT.replace(from, to),
    );
  const output = () =>
    readFileSync(path.join(root, 'src/data/phrases/food.json'), 'utf8');
  assert.equal(compile(root).status, 0);
  const good = output();

  edit('[meat]', '[flesh]');
  assert.equal(compile(root).status, 1);
  edit('viande', 'bœuf');
  const stale = compile(root, '--check');
  assert.equal(stale.status, 1);
  assert.match(stale.stderr, /food\.json is stale/);
  assert.equal(output(), good);
});
