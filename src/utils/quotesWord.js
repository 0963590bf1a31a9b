const comparable = text => text.replace(/[İIı]/g, 'i').toLowerCase();

const wordsOf = text =>
  ` ${comparable(text)
    .replace(/[\s,.?!¿¡'-]+/g, ' ')
    .trim()} `;

const isJapanese = text => /[\u3040-\u9fff]/.test(text);

/** Whether an explanation has this word of its row between «guillemets». */
export const quotesWord = (explanation, word) =>
  (explanation.match(/«[^»]+»/g) ?? [])
    .map(quote => quote.slice(1, -1))
    .some(quote => {
      // A hyphen at its edge marks a piece, which belongs to a longer word.
      if (/^-|-$/.test(quote)) {
        const piece = comparable(quote.replace(/^-|-$/g, ''));
        return (piece.length > 2 || isJapanese(piece)) &&
          comparable(word).includes(piece)
          ? true
          : quote.startsWith('-') &&
              !quote.endsWith('-') &&
              comparable(word).endsWith(piece);
      }
      // Japanese has no spaces, so a lone kana could be any word's syllable.
      return isJapanese(word) && word.length > 1
        ? quote.includes(word)
        : wordsOf(quote).includes(wordsOf(word));
    });
