import {isKana, toRomaji} from 'wanakana';

const KANA = /[ぁ-ゖ]/;
const KANJI = /[々\u3400-\u9fff]/;

// wanakana spells these as they are typed, not as they sound.
const LOAN_SOUNDS = {
  customRomajiMapping: {
    ふぁ: 'fa',
    ふぃ: 'fi',
    ふぇ: 'fe',
    ふぉ: 'fo',
    てぃ: 'ti',
    でぃ: 'di',
    うぃ: 'wi',
    うぇ: 'we',
    うぉ: 'wo',
  },
};

// Hepburn's spellings and a keyboard's, each with the one that stands for both.
const RESPELLINGS = {
  shi: 'si',
  sh: 'sy',
  cchi: 'tti',
  cch: 'tty',
  chi: 'ti',
  ch: 'ty',
  tsu: 'tu',
  fu: 'hu',
  ji: 'zi',
  di: 'zi',
  du: 'zu',
  jy: 'zy',
  j: 'zy',
  wo: 'o',
  mb: 'nb',
  mp: 'np',
};
const RESPELLED = new RegExp(Object.keys(RESPELLINGS).join('|'), 'g');

export const hasKanji = text => KANJI.test(text);

export const isJapanese = text => KANA.test(text) || hasKanji(text);

/**
 * One spelling for folded kana and for every way to romanize them, without
 * long vowels. Text with kanji stays as it is written.
 */
export const soundOf = text =>
  hasKanji(text)
    ? text
    : (KANA.test(text) ? toRomaji(text.replace(/ー/g, ''), LOAN_SOUNDS) : text)
        .replace(/'/g, '')
        .replace(RESPELLED, spelling => RESPELLINGS[spelling])
        .replace(/o[ou]{1,4}/g, 'o')
        .replace(/([aeiun])\1{1,3}/g, '$1');

/** A folded romanization with は and へ as they are typed, not as they sound. */
export const withTypedParticles = romanization =>
  romanization
    .replace(/\b(de|konnichi|konban)?wa\b/g, '$1ha')
    .replace(/\be\b/g, 'he');

/** Kana with their romaji, for a reader who knows none. Other text is kept. */
export const withRomaji = text =>
  isKana(text) ? `${text} (${toRomaji(text, LOAN_SOUNDS)})` : text;
