/**
 * Spoilers are taken out before the text is parsed or cut, so that no syntax around them and no
 * fold can bring one into view.
 */
const SPOILER = /\|\|([^]+?)\|\|/g;

/** Stands where a hidden spoiler was, and holds its number. Control characters end a link. */
export const SPOILER_MARK = /\x02(\d+)\x03/;

/** Puts a mark in place of each spoiler, or its text if it has been revealed. */
export function markSpoilers(text: string, revealed: readonly number[] = []): string {
  let count = 0;
  return text.replace(/[\x01-\x03]/g, '').replace(SPOILER, (_, hidden: string) => {
    const number = count++;
    return revealed.includes(number) ? hidden : `\x02${number}\x03`;
  });
}

/** The text as it was written, with `standIn` in place of each spoiler. */
export function replaceSpoilers(text: string, standIn: string): string {
  return text.replace(SPOILER, () => standIn);
}
