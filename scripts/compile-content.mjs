// Compiles content/ into the bundled phrases and fonts of the current folder.
// With --check it writes nothing, and fails if the bundled files are stale.
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {buildOutput} from './content/buildOutput.mjs';
import {compileSources} from './content/compileSources.mjs';

const {values} = parseArgs({options: {check: {type: 'boolean'}}});
const compiled = compileSources('.');
const output = compiled.problems.length ? [] : await buildOutput('.', compiled);
const changed = [...output].filter(
  ([file, bytes]) => !existsSync(file) || !bytes.equals(readFileSync(file)),
);

if (compiled.problems.length) {
  console.error(compiled.problems.join('\n'));
  console.error('Nothing was written.');
  process.exitCode = 1;
} else if (values.check && changed.length) {
  console.error(changed.map(([file]) => `${file} is stale`).join('\n'));
  console.error('Run "npm run content" and commit the result.');
  process.exitCode = 1;
} else {
  for (const [file, bytes] of changed) {
    mkdirSync(path.dirname(file), {recursive: true});
    writeFileSync(file, bytes);
  }
  console.log(
    `${compiled.phrases.length} phrases; ${changed.length} files written.`,
  );
}
