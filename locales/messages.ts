import type { Language } from '@/types/settings';

export type MessageTree = { [key: string]: string | MessageTree };

/** One topic's strings in every language. The compiler refuses a key that a language lacks. */
export function defineMessages<English extends MessageTree>(
  messages: { en: English } & Record<Language, NoInfer<English>>,
): Record<Language, English> {
  return messages;
}
