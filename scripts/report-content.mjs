// Lists words that are tagged or romanized differently in different phrases.
// Language codes as arguments narrow the list.
import {compileSources} from './content/compileSources.mjs';
import {findInconsistencies} from './content/findInconsistencies.mjs';

const EXAMPLES = 3;
const langs = process.argv.slice(2);

const describeUse = ([value, phraseIds]) =>
  `${value} ×${phraseIds.length} (${phraseIds.slice(0, EXAMPLES).join(', ')})`;

for (const {lang, word, trait, uses} of findInconsistencies(
  compileSources('.', []).phrases,
)) {
  if (!langs.length || langs.includes(lang)) {
    console.log(
      `${lang} "${word}" is ${trait} ${uses.map(describeUse).join('; ')}`,
    );
  }
}
