import { DEFAULT_SETTINGS, LANGUAGES } from '@/types/settings';

import { applyWording, i18n, messagesIn } from './i18n';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

// The word for members is always at hand, so each language uses it where its grammar allows.
const placeholders = (text) =>
  [...new Set(text.match(/{{[^}]*}}/g))].filter((name) => !/^{{members?}}$/i.test(name)).sort();

const english = flatten(messagesIn('en'));

afterEach(() => applyWording(DEFAULT_SETTINGS));

test.each(LANGUAGES)('%s has every key, with the same placeholders', (language) => {
  const describe = (messages) =>
    Object.fromEntries(
      messages.map(([key, text]) => [key, text.trim() ? placeholders(text) : 'empty']),
    );
  const described = describe(flatten(messagesIn(language)));
  expect(described).toEqual(describe(english));
  expect(Object.values(described)).not.toContain('empty');
});

test('every plural has both forms', () => {
  const stems = (suffix) =>
    english.filter(([key]) => key.endsWith(suffix)).map(([key]) => key.slice(0, -suffix.length));
  expect(stems('_one').sort()).toEqual(stems('_other').sort());
});

test('the chosen word for members follows the language, and a custom one stays as typed', () => {
  const words = () => i18n.t('sample', { defaultValue: '{{Members}}, {{member}}' });
  applyWording({ ...DEFAULT_SETTINGS, language: 'de', memberWord: 'parts' });
  expect(words()).toBe('Anteile, Anteil');
  applyWording({
    ...DEFAULT_SETTINGS,
    memberWord: 'custom',
    customWordSingular: '<star>',
    customWordPlural: 'étoiles',
  });
  expect(words()).toBe('Étoiles, <star>');
});
