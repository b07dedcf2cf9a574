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

const textsIn = (language) => flatten(messagesIn(language));
const keysWith = (language, pattern) =>
  textsIn(language)
    .filter(([, text]) => pattern.test(text))
    .map(([key]) => key);

describe('without Intl.PluralRules, as on Hermes', () => {
  const native = Intl.PluralRules;
  let hermes;
  beforeAll(() => {
    delete Intl.PluralRules;
    jest.isolateModules(() => (hermes = require('./i18n')));
  });
  afterAll(() => void (Intl.PluralRules = native));

  test.each([
    ['en', ['0 messages', '1 message', '2 messages', '1,000,000 messages']],
    ['es', ['0 mensajes', '1 mensaje', '2 mensajes', '1.000.000 mensajes']],
    ['de', ['0 Nachrichten', '1 Nachricht', '2 Nachrichten', '1.000.000 Nachrichten']],
    ['fr', ['0 message', '1 message', '2 messages', '1\u202f000\u202f000 messages']],
    ['pt-BR', ['0 mensagem', '1 mensagem', '2 mensagens', '1.000.000 mensagens']],
  ])('%s counts 0, 1, 2 and a million', (language, expected) => {
    hermes.applyWording({ ...DEFAULT_SETTINGS, language });
    expect(Intl.PluralRules).not.toBe(native);
    expect([0, 1, 2, 1e6].map((count) => hermes.i18n.t('chat.messageCount', { count }))).toEqual(
      expected,
    );
  });
});

test.each([
  ['en', /["'«»„]/],
  ['es', /["'“”„]/],
  ['de', /["'«»”]/],
  ['fr', /["'“”„]/],
  ['pt-BR', /["'«»„]/],
])('%s uses only its own quotation marks', (language, foreign) => {
  expect(keysWith(language, foreign)).toEqual([]);
});

test('French has a no-break space before : ; ? ! and inside « »', () => {
  // A mark inside a word is part of a command, such as pk;export.
  expect(keysWith('fr', /[^\u00a0][:;?!»](?!\w)|«[^\u00a0]/)).toEqual([]);
});

test.each([
  ['en', 'an?'],
  ['es', 'el|l[ao]s?|un[ao]?s?|del|al|est[aeo]s?|otr[ao]s?|nuev[ao]s?|primer[ao]?|tod[ao]s'],
  ['de', 'd(e[mnrs]|as)|[dk]?ein\\w*|(dies|jed|neu|erst)e\\w?|mit|von|zu|bei|aus'],
  ['fr', 'l[ae]|une?|d[eu]|au|cet?|cette|t[ao]n?|nouve\\w+|premi\\S+|tou\\w+'],
  ['pt-BR', '[dn]?[ao]s?|u[mn]a?s?|seus?|suas?|est[ae]s?|outr[ao]s?|nov[ao]s?|primeir[ao]'],
])('%s puts nothing before the word for members that must agree with it', (language, words) => {
  expect(keysWith(language, new RegExp(`(^|\\s)(${words}) {{members?}}`, 'i'))).toEqual([]);
});
