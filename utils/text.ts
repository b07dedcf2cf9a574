import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { i18n } from '@/locales/i18n';

/** Length as the limits count it: an emoji is not two. */
export function textLength(text: string): number {
  return Array.from(text).length;
}

/** The first character as a reader sees it: a flag or a family emoji is one. */
export function firstCharacter(text: string): string {
  const [first = ''] = splitGraphemes(text);
  return first;
}

/** What fits in a small circle. Other apps also allow words as an emoji, such as `:name:`. */
export function firstEmoji(text: string | null | undefined): string | null {
  return text && /^(?:[^\0-\x7f]|.\ufe0f)/.test(text) ? firstCharacter(text) : null;
}

/** A name with its emoji before it, if it has one. */
export function withEmoji({ name, emoji }: { name: string; emoji?: string | null }): string {
  const sign = firstEmoji(emoji);
  return sign && !name.includes(sign) ? `${sign} ${name}` : name;
}

/** Cuts to at most `max` code points, never inside a character. */
export function cutText(text: string, max: number): string {
  if (text.length <= max) return text;
  let kept = '';
  let length = 0;
  for (const character of splitGraphemes(text.slice(0, 2 * max + 2))) {
    length += textLength(character);
    if (length > max) break;
    kept += character;
  }
  return kept;
}

/** Trimmed, or null when nothing was written. */
export function textOrNull(text: string | null | undefined): string | null {
  return text?.trim() || null;
}

/** A name in the form in which two count as the same: case and outer spaces apart. */
export function nameKey(name: string): string {
  return name.trim().normalize().toLowerCase();
}

export function isSameName(one: string, other: string): boolean {
  return nameKey(one) === nameKey(other);
}

// Letters that Unicode does not decompose: strokes, ligatures and small capitals.
const UNUSUAL = 'øłđħıᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘǫʀꜱᴛᴜᴠᴡʏᴢ’';
const USUAL = "oldhiabcdefghijklmnopqrstuvwyz'";
const PLAIN_LETTERS = new Map<string, string>([
  ...Array.from(UNUSUAL, (letter, index): [string, string] => [letter, USUAL.charAt(index)]),
  ['ß', 'ss'],
  ['æ', 'ae'],
  ['œ', 'oe'],
  ['ς', 'σ'],
]);
const NOT_ASCII = /[^\0-\x7f]/;

/** The form in which search compares text: no case, accents or decorative letters. */
export function foldText(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[^\0-\x7f]/g, (letter) => PLAIN_LETTERS.get(letter) ?? letter);
}

/** A test of whether any of the given texts holds what was typed. A blank search finds all. */
export function searchMatcher(search: string): (...texts: (string | null)[]) => boolean {
  const wanted = foldText(search.trim());
  return (...texts) => !wanted || texts.some((text) => text && foldText(text).includes(wanted));
}

let collator: { language: string; compare: Intl.Collator['compare'] } | undefined;

/** Alphabetical order in the app's present language, for sorting a long list. */
export function textOrder(): Intl.Collator['compare'] {
  if (collator?.language !== i18n.language) {
    const { compare } = new Intl.Collator(i18n.language, { numeric: true });
    collator = { language: i18n.language, compare };
  }
  return collator.compare;
}

export function compareText(a: string, b: string): number {
  return textOrder()(a, b);
}
