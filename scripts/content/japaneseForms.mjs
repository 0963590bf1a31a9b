import {createRequire} from 'node:module';
import path from 'node:path';
import {promisify} from 'node:util';
import kuromoji from 'kuromoji';
import {toHiragana} from 'wanakana';

const KANJI = /[\u3400-\u9fff]/;
const HONORIFIC = /^[おご](?=[\u3400-\u9fff])/;
const CONTENT_WORDS = ['名詞', '動詞', '形容詞', '副詞'];
const DEPENDENT = ['非自立', '接尾', '数', '代名詞'];

const dicPath = path.join(
  path.dirname(createRequire(import.meta.url).resolve('kuromoji/package.json')),
  'dict',
);

const isContentWord = morpheme =>
  CONTENT_WORDS.includes(morpheme.pos) &&
  !DEPENDENT.includes(morpheme.pos_detail_1) &&
  morpheme.word_type === 'KNOWN';

/** Gives the other ways in which a Japanese text may be looked for. */
export const loadJapaneseForms = async () => {
  const builder = kuromoji.builder({dicPath});
  const tokenizer = await promisify(builder.build).call(builder);
  const readingOf = text =>
    toHiragana(
      tokenizer
        .tokenize(text)
        .map(morpheme => morpheme.reading ?? morpheme.surface_form)
        .join(''),
      {passRomaji: true, convertLongVowelMark: false},
    );
  return {
    withReading: text => (KANJI.test(text) ? [text, readingOf(text)] : [text]),
    // Kana alone cannot be cut into words reliably.
    dictionaryForms: text =>
      KANJI.test(text) || /[ァ-ヶ]/.test(text)
        ? tokenizer
            .tokenize(text)
            .filter(isContentWord)
            .map(morpheme => morpheme.basic_form.replace(HONORIFIC, ''))
        : [],
  };
};
