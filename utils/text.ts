import { i18n } from '@/locales/i18n';

/** Length as the limits count it: an emoji is not two. */
export function textLength(text: string): number {
  return Array.from(text).length;
}

// What belongs to the character before it: accents, joiners, skin tones and emoji tags.
const CONTINUES = /[\p{M}\u200d\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]/u;
const FLAG_HALF = /[\u{1f1e6}-\u{1f1ff}]/u;

/** Splits text into the characters that a reader sees. Hermes has no `Intl.Segmenter`. */
export function splitCharacters(text: string): string[] {
  const characters: string[] = [];
  for (const point of text) {
    const last = characters.at(-1);
    const completesFlag = last?.length === 2 && FLAG_HALF.test(last) && FLAG_HALF.test(point);
    if (last && (CONTINUES.test(point) || last.endsWith('\u200d') || completesFlag)) {
      characters[characters.length - 1] = last + point;
    } else {
      characters.push(point);
    }
  }
  return characters;
}

/** Cuts to at most `max` code points, never inside a character. */
export function cutText(text: string, max: number): string {
  if (text.length <= max) return text;
  let kept = '';
  let length = 0;
  for (const character of splitCharacters(text.slice(0, 2 * max + 2))) {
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
