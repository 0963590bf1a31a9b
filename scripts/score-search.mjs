// Scores a file of queries: npm run search:score -- [file] [--base <lang>]
// Without --base, each query runs with its own language as the base.
import {readFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {LANGUAGE_CODES} from '../src/config/languages.js';
import {search} from '../tests/support/nodeSearch.mjs';
import {scoreQueries} from '../tests/support/scoreQueries.js';

const {values, positionals} = parseArgs({
  options: {base: {type: 'string'}},
  allowPositionals: true,
});

const {meant, nonsense} = scoreQueries(
  JSON.parse(
    readFileSync(positionals[0] ?? 'tests/support/searchQueries.json', 'utf8'),
  ),
  ({query, lang}) => search(query, values.base ?? lang),
);

const tally = outcomes => {
  const passed = outcomes.filter(outcome => outcome.passes).length;
  const percent = ((100 * passed) / (outcomes.length || 1)).toFixed(1);
  return `${passed} of ${outcomes.length} (${percent}%)`;
};

for (const {passes, lang, query, kind, found} of [...meant, ...nonsense]) {
  if (!passes) {
    console.log(`Missed ${lang} "${query}" (${kind}): ${found.join(', ')}`);
  }
}
for (const lang of LANGUAGE_CODES) {
  console.log(`${lang}: ${tally(meant.filter(each => each.lang === lang))}`);
}
console.log(`A right phrase in the first five: ${tally(meant)}`);
console.log(`Nonsense with no results: ${tally(nonsense)}`);
