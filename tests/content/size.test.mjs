import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {sum} from '../../src/utils/numbers.js';

const LIMIT = 12e6;
const HERMES_FOLDERS = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

const filesIn = (folder, ending) =>
  readdirSync(folder, {recursive: true})
    .filter(file => file.endsWith(ending))
    .map(file => path.join(folder, file));

test('content as Hermes bytecode, with the fonts, is at most 12 MB', context => {
  const folder = mkdtempSync(path.join(tmpdir(), 'sentence-map-'));
  context.after(() => rmSync(folder, {recursive: true}));
  const [source, bytecode] = ['content.js', 'content.hbc'].map(name =>
    path.join(folder, name),
  );
  // The bundler wraps each file in a function in the same way.
  const modules = filesIn('src/data', '.json').map(
    file =>
      `define(function (module) { module.exports = ${readFileSync(file, 'utf8')}; });`,
  );
  writeFileSync(source, modules.join('\n'));
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMES_FOLDERS[process.platform]}/hermesc`,
    ['-O', '-w', '-emit-binary', '-out', bytecode, source],
  );

  const [content, fonts] = [[bytecode], filesIn('assets/fonts', '.ttf')].map(
    files => sum(files.map(file => statSync(file).size)),
  );
  context.diagnostic(`content ${content} bytes, fonts ${fonts} bytes`);
  assert.ok(content + fonts <= LIMIT, `${content + fonts} bytes`);
});
