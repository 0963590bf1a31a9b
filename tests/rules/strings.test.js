import {readdirSync, readFileSync} from 'node:fs';
import {LANGUAGE_CODES} from '../../src/config/languages';
import {createTranslator, stringsOf} from '../../src/strings/translator';

const placeholders = (strings, keep) =>
  Object.fromEntries(
    Object.entries(strings)
      .filter(([key]) => keep(key))
      .map(([key, text]) => [key, [...new Set(text.match(/\{\w+\}/g))].sort()]),
  );

test.each(LANGUAGE_CODES)(
  '%s has every string, with the same placeholders',
  lang => {
    const isNeeded = key => lang !== 'ja' || !key.endsWith('.one');
    expect(placeholders(stringsOf(lang), () => true)).toEqual(
      placeholders(stringsOf('en'), isNeeded),
    );
  },
);

test('every key that the code names exists, and so does each family of keys', () => {
  const code = readdirSync('src', {recursive: true})
    .filter(file => file.endsWith('.js'))
    .map(file => readFileSync(`src/${file}`, 'utf8'))
    .join('\n');
  const keys = Object.keys(stringsOf('en'));
  const families = [...new Set(keys.map(key => key.split('.')[0]))].join('|');
  const named = [
    ...code.matchAll(/\bt\(\s*['`]([^'`]+)['`]/g),
    ...code.matchAll(
      new RegExp(`['\`]((?:${families})\\.[\\w$][^'\`]*)['\`]`, 'g'),
    ),
  ].map(([, key]) => key);
  const exists = key => {
    const pattern = new RegExp(`^${key.replace(/\$\{.*/, '.+')}(\\.other)?$`);
    return keys.some(each => pattern.test(each));
  };
  expect(named.length).toBeGreaterThan(150);
  expect(named.filter(key => !exists(key))).toEqual([]);
});

test.each([
  ['en', 0, 'other'],
  ['en', 1, 'one'],
  ['de', 2, 'other'],
  ['fr', 0, 'one'],
  ['es', 1000000, 'other'],
  ['ja', 1, 'other'],
])('%s counts %d with the "%s" form', (lang, count, form) => {
  expect(createTranslator(lang)('count.gaps', {count})).toBe(
    stringsOf(lang)[`count.gaps.${form}`].replace('{count}', count),
  );
});

test('lists join as each language does', () => {
  expect(createTranslator('en').list(['a', 'b', 'c'])).toBe('a, b and c');
  expect(createTranslator('es').list(['turco', 'inglés'])).toBe(
    'turco e inglés',
  );
  expect(createTranslator('es').list(['inglés', 'turco'])).toBe(
    'inglés y turco',
  );
});

test('a missing string falls back to English', () => {
  jest.resetModules();
  jest.doMock('../../src/strings/de/screens.json', () => ({}));
  jest.doMock('../../src/strings/de/stage.json', () => ({}));
  const t = require('../../src/strings/translator').createTranslator('de');
  expect([t('tab.library'), t('count.gaps', {count: 1})]).toEqual([
    'Library',
    '1 gap',
  ]);
});
