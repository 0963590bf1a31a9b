// The words that find a phrase in one language, besides those of its sentence,
// as one string: "label,label|keyword,keyword|gloss".

// Hermes doubles the size of a string for one accent, so these are escaped.
const ACCENTS = /[%\u0080-\u2fff]/g;

export const packRecord = ({labels, keywords, glosses}) =>
  [labels, keywords, glosses]
    .map(list => list.map(each => each.replace(/[,|]/g, ' ')).join(','))
    .join('|')
    .replace(ACCENTS, encodeURIComponent);

export const unpackRecord = record => {
  const [labels, keywords, glosses] = decodeURIComponent(record)
    .split('|')
    .map(list => (list ? list.split(',') : []));
  return {labels, keywords, glosses};
};
