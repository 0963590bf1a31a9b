const SHORTEST_ROOT = 4;
// The letters that endings are made of in English, German and Romance words.
const ENDING = /^[aeioudglmnrstz]*$/;

// What may follow a whole word, however short that word is.
const SUFFIXES = {
  en: /^(e?s|.?ed|.?ing)$/,
  de: /^(e[nrs]?|s)$/,
  es: /^e?s$/,
  fr: /^(e?s|e|x)$/,
  pt: /^e?s$/,
  tr: /^(l[ae]r)?([iu]?m|[iu]?n[iu]z|s[iu])?([yn]?[aeiu]|[dt][ae]n?|y?l[ae])?$/,
};

export const sharedLength = (word, term) => {
  let length = 0;
  while (length < word.length && word[length] === term[length]) {
    length++;
  }
  return length;
};

/** Whether two folded words look like forms of one word of the language. */
export const areForms = (word, term, lang) => {
  const shared = sharedLength(word, term);
  const ending = word.slice(shared);
  const holdsTerm = shared === term.length;
  if (holdsTerm && SUFFIXES[lang]?.test(ending)) {
    return true;
  }
  const hasLongRoot = shared > SHORTEST_ROOT;
  // Turkish and Japanese pile up endings, and German whole words.
  if (lang === 'tr' || lang === 'ja' || (lang === 'de' && holdsTerm)) {
    return hasLongRoot;
  }
  const longestEnding = Math.max(word.length, term.length) - shared;
  return (
    shared >= SHORTEST_ROOT &&
    longestEnding <= (hasLongRoot ? 4 : 2) &&
    ENDING.test(ending)
  );
};
