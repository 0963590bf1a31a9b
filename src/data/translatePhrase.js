import {FALLBACK_LANGUAGE, LANGUAGE_CODES} from '../config/languages.js';

// A translation is one flat list, which is a third the size of nested objects
// as bytecode: the labels, then for each row its explanation and, word by word,
// the gloss, its width in hundredths of an em and the meanings of any parts.

export const packTranslation = ({labels, rows}) => [
  ...labels,
  ...rows.flatMap(({explanation, glosses}) => [
    explanation,
    ...glosses.flatMap(({gloss, glossWidth = 0, meanings = []}) => [
      gloss,
      Math.round(glossWidth * 100),
      ...meanings,
    ]),
  ]),
];

const inEnglish = phrase => ({
  ...phrase,
  notes: Object.fromEntries(
    LANGUAGE_CODES.map(lang => {
      const {literal, explanations} = phrase.notes[lang];
      return [lang, {literal, explanation: explanations[FALLBACK_LANGUAGE]}];
    }),
  ),
});

/** A compiled phrase in the language of `packed`, or without one in English. */
export const translatePhrase = (phrase, packed) => {
  if (!packed) {
    return inEnglish(phrase);
  }
  let read = 0;
  const next = () => packed[read++];
  const concepts = phrase.concepts.map(concept => ({
    ...concept,
    label: next(),
  }));
  const translated = {...phrase, concepts, renderings: {}, notes: {}};
  for (const lang of LANGUAGE_CODES) {
    const explanation = next();
    const tokens = phrase.renderings[lang].tokens.map(token => ({
      ...token,
      gloss: next(),
      glossWidth: next() / 100,
      meanings: token.meanings?.map(next),
    }));
    const literal = tokens.map(token => token.gloss).join(' ');
    translated.renderings[lang] = {...phrase.renderings[lang], tokens};
    translated.notes[lang] = {literal, explanation};
  }
  return translated;
};
