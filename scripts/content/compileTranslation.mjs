import {createHash} from 'node:crypto';
import {GLOSS_LABELS} from '../../src/config/glossLabels.js';
import {LANGUAGE_CODES} from '../../src/config/languages.js';
import {checkExplanation, withQuotes} from './checkExplanation.mjs';
import {parseKeywords} from './compilePhrase.mjs';
import {attempt, refuse} from './ContentError.mjs';
import {glossRow} from './glossRow.mjs';
import {parseLabels} from './parseConcepts.mjs';
import {textFields} from './readSource.mjs';

const FIELDS = ['from', 'labels', 'keywords', 'glosses', ...LANGUAGE_CODES];
const GRAMMAR = new RegExp(`(?<=^|-)(${GLOSS_LABELS.join('|')})(?=-|$)`, 'g');

/** A fingerprint of all that a phrase's translations were written from. */
const stampOf = ({concepts, rows}) =>
  createHash('sha256')
    .update(
      JSON.stringify([
        concepts.map(concept => concept.label),
        Object.values(rows).map(row => [
          row.rendering.fullText,
          row.explanation,
        ]),
      ]),
    )
    .digest('hex')
    .slice(0, 6);

const parseOverrides = list =>
  new Map(
    list?.split(/ *\| */).map(pair => {
      const [, gloss, translation] =
        pair.match(/^(.+?) *= *(.+)$/) ??
        refuse(`"${pair}" should read gloss = translation`);
      return [gloss, translation];
    }),
  );

/**
 * One phrase in another interface language. `language` holds that language's
 * `glossary`, its interface `strings`, and the set of glossary entries `used`.
 */
export const compileTranslation = (
  phrase,
  entry,
  language,
  place,
  problems,
) => {
  const fields = textFields(entry, FIELDS);
  if (fields.from !== stampOf(phrase)) {
    refuse(
      `the English has changed; bring the entry up to date, then write "from: ${stampOf(phrase)}"`,
    );
  }
  const conceptIds = phrase.concepts.map(concept => concept.id);
  const labels = parseLabels(conceptIds, fields.labels);
  const labelOf = conceptId => labels[conceptIds.indexOf(conceptId)];
  const overrides = parseOverrides(fields.glosses);
  const unusedOverrides = new Set(overrides.keys());

  const overrideOf = (...keys) => {
    const key = keys.find(each => overrides.has(each));
    unusedOverrides.delete(key);
    return overrides.get(key);
  };

  const inGlossary = gloss => {
    language.used.add(gloss);
    return GLOSS_LABELS.includes(gloss)
      ? gloss
      : language.glossary.get(gloss) || refuse(`the glossary lacks "${gloss}"`);
  };

  const withGrammar = text =>
    text.replace(GRAMMAR, label => language.strings[`grammar.${label}`]);

  // `fr/odeur = gloss`, or `es/tampoco = gloss : meaning + meaning`.
  const wordingOf = (lang, {text, parts}) => {
    const [gloss, list] = overrideOf(`${lang}/${text}`)?.split(' : ') ?? [];
    const meanings = list?.split(/ *\+ */).map(withGrammar);
    if (meanings && (parts.length < 2 || meanings.length !== parts.length)) {
      refuse(
        `"${text}" has ${parts.length} parts, but ${meanings.length} meanings`,
      );
    }
    // The reader needs no gloss of their own language.
    return {
      gloss: lang === language.code ? text : gloss && withGrammar(gloss),
      meanings,
    };
  };

  const rows = LANGUAGE_CODES.map(lang =>
    attempt(problems, `${place}: ${lang}`, () => {
      const row = phrase.rows[lang];
      const translate = gloss =>
        withGrammar(overrideOf(`${lang}:${gloss}`, gloss) ?? inGlossary(gloss));
      const glosses = glossRow(lang, row, labelOf, translate, word =>
        wordingOf(lang, word),
      );
      checkExplanation(fields[lang], row.rendering.fullText, 'translation');
      return {explanation: withQuotes(fields[lang], language.code), glosses};
    }),
  );
  if (!rows.every(Boolean)) {
    return undefined;
  }
  if (unusedOverrides.size) {
    refuse(`no word has the gloss "${[...unusedOverrides][0]}"`);
  }
  return {labels, rows, keywords: parseKeywords(fields.keywords)};
};
