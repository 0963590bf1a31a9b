import {LANGUAGE_CODES} from '../../src/config/languages';
import {createTranslator, stringsOf} from '../../src/strings/translator';

const placeholders = (strings, keep) =>
  Object.fromEntries(
    Object.entries(strings)
      .filter(([key]) => keep(key))
      .map(([key, text]) => [key, (text.match(/\{\w+\}/g) ?? []).sort()]),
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
