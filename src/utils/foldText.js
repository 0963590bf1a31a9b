const PLAIN_LETTERS = {ı: 'i', ß: 'ss', œ: 'oe', æ: 'ae'};
const KATAKANA_TO_HIRAGANA = 0x60;

/** Reduces text to what a search compares: no case, accents or punctuation. */
export const foldText = text =>
  text
    .replace(/['’‘ʼ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    // Latin accents and invisible characters go. Kana voicing marks stay.
    .replace(/[\u0300-\u036f]|[\u00ad\u200b-\u200f\ufeff]/g, '')
    .normalize('NFC')
    .replace(/[ıßœæ]/g, letter => PLAIN_LETTERS[letter])
    .replace(/[ァ-ヶ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA),
    )
    .replace(/[^a-z0-9\u0370-\u1fffぁ-ゖー々\u3400-\ud7a3]+/g, ' ')
    .trim();

/** Also hides what romanizers disagree on: spaces and long vowels. */
export const foldRomanization = text =>
  foldText(text)
    .replace(/ /g, '')
    .replace(/o[ou]{1,3}/g, 'o')
    .replace(/([aeiu])\1{1,2}/g, '$1')
    .replace(/m(?=[bp])/g, 'n');
