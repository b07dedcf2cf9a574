// Hermes has no Intl.PluralRules, without which 0 would be plural in French and Portuguese.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { DEFAULT_SETTINGS, type Language, type WordingSettings } from '@/types/settings';

import type { MessageTree } from './messages';
import * as topics from './topics';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Topic in keyof typeof topics]: (typeof topics)[Topic]['en'] } };
  }
}

/** Spanish, French and Portuguese have a `many` form for millions; ours reads like `other`. */
function withManyForms(tree: MessageTree): MessageTree {
  const result: MessageTree = {};
  for (const [key, value] of Object.entries(tree)) {
    result[key] = typeof value === 'string' ? value : withManyForms(value);
    if (key.endsWith('_other')) result[key.replace(/_other$/, '_many')] = value;
  }
  return result;
}

export function messagesIn(language: Language): MessageTree {
  return Object.fromEntries(Object.entries(topics).map(([name, topic]) => [name, topic[language]]));
}

// Every string can use {{member}}, {{members}}, {{Member}} and {{Members}}.
const memberWords = { member: '', members: '', Member: '', Members: '' };

/** The one translator, shared by screens, services and the data command. */
export const i18n = createInstance();
void i18n.init({
  lng: DEFAULT_SETTINGS.language,
  fallbackLng: false,
  initAsync: false,
  resources: {},
  // Nothing here builds HTML, and escaping would mangle names.
  interpolation: { escapeValue: false, defaultVariables: memberWords },
});

/** Switches the language and the word for members. */
export function applyWording(settings: WordingSettings): void {
  const { language, memberWord } = settings;
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', withManyForms(messagesIn(language)));
  }
  const { singular, plural } =
    memberWord === 'custom'
      ? { singular: settings.customWordSingular, plural: settings.customWordPlural }
      : topics.common[language].memberWords[memberWord];
  const capitalize = (word: string): string =>
    word.replace(/^./u, (first) => first.toLocaleUpperCase(language));

  Object.assign(memberWords, {
    member: singular,
    members: plural,
    Member: capitalize(singular),
    Members: capitalize(plural),
  });
  // Also when only the word changed: the event redraws every translated screen.
  void i18n.changeLanguage(language);
}

applyWording(DEFAULT_SETTINGS);
