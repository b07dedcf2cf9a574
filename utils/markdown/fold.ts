type FoldSize = { characters: number; lines: number };

/** How much of a long text shows at first. */
export const FOLDED: FoldSize = { characters: 1200, lines: 24 };

/** The start of a text that is longer than `size`, cut between lines or words where it can be. */
export function foldedStart(text: string, size: FoldSize): string {
  const start = text.slice(0, size.characters).split('\n', size.lines).join('\n');
  if (start.length === text.length || text[start.length] === '\n') return start;
  const gap = ['\n', ' ']
    .map((space) => start.lastIndexOf(space))
    .find((at) => at > start.length / 2);
  // Never half of a spoiler's mark or of an emoji.
  return start.slice(0, gap).replace(/\x02\d*$|[\ud800-\udbff]$/, '');
}
