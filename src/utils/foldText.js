const PLAIN_LETTERS = {ı: 'i', ß: 'ss', œ: 'oe', æ: 'ae'};
const KATAKANA_TO_HIRAGANA = 0x60;
const APOSTROPHES = /['’‘ʼ`´＇]/g;
const BEYOND_ASCII = /[^ -~]/;

const foldLetters = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    // Latin accents and invisible characters go. Kana voicing marks stay.
    .replace(/[\u0300-\u036f]|[\u00ad\u200b-\u200f\ufeff]/g, '')
    .normalize('NFC')
    .replace(/[ıßœæ]/g, letter => PLAIN_LETTERS[letter])
    .replace(/[ァ-ヶ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA),
    );

/** Reduces text to what a search compares: no case, accents or punctuation. */
export const foldText = (text, apostrophe = '') => {
  const bare = text.replace(APOSTROPHES, apostrophe);
  return (BEYOND_ASCII.test(bare) ? foldLetters(bare) : bare.toLowerCase())
    .replace(/[^a-z0-9\u0370-\u1fffぁ-ゖー々\u3400-\ud7a3]+/g, ' ')
    .trim();
};

export const withoutSpaces = text => text.replace(/ /g, '');
