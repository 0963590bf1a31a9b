import {loadModule} from 'hunspell-asm';

const WORD = /\p{Script=Latin}+(?:['-]\p{Script=Latin}+)*/gu;
const QUOTATION = /«[^»]*»|„[^“]*“|“[^”]*”/g;

/** A function that lists the words of a text that a language's dictionary lacks. */
export const loadSpeller = async lang => {
  const hunspell = await loadModule();
  const {aff, dic} = (await import(`dictionary-${lang}`)).default;
  const speller = hunspell.create(
    hunspell.mountBuffer(aff, `${lang}.aff`),
    hunspell.mountBuffer(dic, `${lang}.dic`),
  );
  const verdicts = new Map();
  const isKnown = word =>
    verdicts.get(word) ?? verdicts.set(word, speller.spell(word)).get(word);
  return text => (text.match(WORD) ?? []).filter(word => !isKnown(word));
};

// Quotations hold other languages and parts of words, and a lone letter such
// as ğ is being named.
export const proseOf = explanation =>
  explanation
    .replace(QUOTATION, ' ')
    .replace(WORD, word => (word.length > 1 ? word : ''));

/** All that a translation says in its own language, with glosses cut into words. */
export const wordingOf = ({labels, keywords, rows}, ownRow) =>
  [
    ...labels,
    ...keywords,
    ...rows.flatMap(({explanation, glosses}, index) => [
      explanation,
      ...glosses
        .flatMap(({gloss, meanings = []}) =>
          index === ownRow ? meanings : [gloss, ...meanings],
        )
        .map(gloss => gloss.replaceAll('-', ' ')),
    ]),
  ]
    .map(proseOf)
    .join('\n');
