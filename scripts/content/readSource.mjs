import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parseDocument} from 'yaml';
import {refuse} from './ContentError.mjs';

/** Editors and keyboards differ in ways that must not reach the phrases. */
const tidy = text =>
  text
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, '')
    .replace(/[’‘]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();

const tidyAll = value => {
  if (typeof value === 'string') {
    return tidy(value);
  }
  return value instanceof Map
    ? new Map([...value].map(([key, each]) => [tidyAll(key), tidyAll(each)]))
    : value;
};

const CAUSES = {
  DUPLICATE_KEY: 'this id or field is repeated',
  BLOCK_AS_IMPLICIT_KEY:
    'not valid YAML; a value that holds ": " must be quoted whole',
};

const entryAtLine = (text, line) =>
  text
    .split('\n', line)
    .findLast(each => /^[^\s#]/.test(each))
    ?.split(':')[0] ?? 'top';

/** A YAML file as a Map of named entries, with every value left as text. */
export const readSource = (root, file) => {
  const location = path.join(root, file);
  if (!existsSync(location)) {
    refuse('the file is missing');
  }
  const text = readFileSync(location, 'utf8')
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00a0', ' ');
  if (/[\ufffd\0]/.test(text)) {
    refuse('the file is not UTF-8; save it as UTF-8');
  }
  const document = parseDocument(text, {schema: 'failsafe'});
  const [error] = document.errors;
  if (error) {
    const cause =
      CAUSES[error.code] ??
      `not valid YAML (${error.message.split(' at line')[0]})`;
    const {line} = error.linePos[0];
    refuse(`${entryAtLine(text, line)}: line ${line}: ${cause}`);
  }
  const entries = tidyAll(document.toJS({mapAsMap: true}));
  if (!(entries instanceof Map)) {
    refuse('the file holds no named entries');
  }
  return entries;
};

/** An entry's fields as an object, refusing any that is unknown or not text. */
export const textFields = (entry, known) => {
  if (!(entry instanceof Map)) {
    refuse('expected indented "field: text" lines');
  }
  for (const [name, value] of entry) {
    if (!known.includes(name)) {
      refuse(`unknown field "${name}"`);
    }
    if (typeof value !== 'string') {
      refuse(`${name}: expected one line of text`);
    }
  }
  return Object.fromEntries(entry);
};

/** All the interface strings of one language. */
export const readStrings = (root, lang) => {
  const folder = path.join(root, 'src/strings', lang);
  return Object.assign(
    {},
    ...readdirSync(folder).map(file =>
      JSON.parse(readFileSync(path.join(folder, file), 'utf8')),
    ),
  );
};
