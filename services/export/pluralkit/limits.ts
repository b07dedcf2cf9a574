import { cutText } from '@/utils/text';

/** From PluralKit.Core/Utils/Limits.cs. One value past a limit fails the whole import. */
export const LIMITS = {
  name: 100,
  pronouns: 100,
  description: 1000,
  proxyTag: 100,
  proxyTags: 100,
  membersInSwitch: 150,
  switches: 100_000,
};

/**
 * Cut to fit PluralKit, which counts UTF-16 units. Undefined for blank text, since a key that is
 * there, even as null, overwrites what PluralKit has.
 */
export function fitted(text: string | null | undefined, limit: number): string | undefined {
  if (!text?.trim()) return undefined;
  if (text.length <= limit) return text;
  let kept = text;
  for (let characters = limit - 1; kept.length >= limit;) {
    kept = cutText(text, characters);
    characters -= Math.ceil((kept.length - limit + 1) / 2);
  }
  // A spoiler that lost its closing bars would be in plain sight.
  const opensSpoiler = kept.split('||').length % 2 === 0;
  return `${opensSpoiler ? kept.slice(0, kept.lastIndexOf('||')) : kept}…`;
}
