import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {create} from 'fontkit';
import subsetFont from 'subset-font';
import {scriptRuns} from '../../src/utils/scriptRuns.js';
import {sum} from '../../src/utils/numbers.js';
import {refuse} from './ContentError.mjs';

const open = file => {
  const location = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/${file}`,
  );
  const bytes = readFileSync(location);
  return {bytes, face: create(bytes)};
};

const bold = open('nunito/700Bold/Nunito_700Bold.ttf');
const regular = open('nunito/600SemiBold/Nunito_600SemiBold.ttf');
const japanese = open('noto-sans-jp/500Medium/NotoSansJP_500Medium.ttf');

const charactersBetween = (first, last) =>
  String.fromCodePoint(
    ...Array.from({length: last - first + 1}, (_, step) => first + step),
  );

// Whole alphabets too, for what users type and what a store puts in a price.
const LATIN =
  charactersBetween(0x20, 0x17f) + charactersBetween(0x20a0, 0x20bf);
const KANA = charactersBetween(0x3041, 0x30fc);

const faceFor = (run, latin) => (run.isJapanese ? japanese : latin).face;

const measureWith = latin => {
  const known = new Map();
  const measure = text =>
    sum(
      scriptRuns(text).map(run => {
        const face = faceFor(run, latin);
        return face.layout(run.text).advanceWidth / face.unitsPerEm;
      }),
    );
  return text => {
    if (!known.has(text)) {
      known.set(text, Math.round(measure(text) * 100) / 100);
    }
    return known.get(text);
  };
};

/** Widths in em, of a Stage word and of the small text under it. */
export const wordWidth = measureWith(bold);
export const smallWidth = measureWith(regular);

export const checkGlyphs = text => {
  for (const run of scriptRuns(text)) {
    for (const character of run.text) {
      const code = character.codePointAt(0);
      if (!faceFor(run, regular).hasGlyphForCodePoint(code)) {
        const hex = code.toString(16).toUpperCase().padStart(4, '0');
        refuse(`the bundled fonts lack "${character}" (U+${hex})`);
      }
    }
  }
};

const charactersOf = (text, isJapanese) =>
  scriptRuns(text)
    .filter(run => run.isJapanese === isJapanese)
    .map(run => run.text)
    .join('');

const subset = (font, characters, options) =>
  subsetFont(font.bytes, [...new Set(characters)].join(''), {
    targetFormat: 'truetype',
    // The licence asks that its notice travels with the font.
    preserveNameIds: [13, 14],
    ...options,
  });

const subsetJapanese = text =>
  subset(japanese, KANA + charactersOf(text, true), {noLayoutClosure: true});

/**
 * The bundled font files, cut down to the text in use. The text that only a
 * Japanese interface shows gets a file of its own, which others never load.
 */
export const subsetFonts = async (commonText, japaneseOnlyText) => {
  const latin = LATIN + charactersOf(commonText + japaneseOnlyText, false);
  return {
    'Nunito-Bold.ttf': await subset(bold, latin),
    'Nunito-SemiBold.ttf': await subset(regular, latin),
    'NotoSansJP-Medium.ttf': await subsetJapanese(commonText),
    'NotoSansJP-Full.ttf': await subsetJapanese(commonText + japaneseOnlyText),
  };
};
