import { asText } from '../../values';

const MENTION = /@\[((?:(?!@\[).){0,200}?)\]\(member:[^()\s]{0,100}\)/g;

/** Text as written, with each `@[Name](member:id)` as `@Name`. */
export function plainText(value: unknown): string | null {
  return asText(value)?.replace(MENTION, '@$1') ?? null;
}
