import { foldText } from './text';

/** A long text is folded this much at a time, to find the part that is worth a closer look. */
const PIECE_LENGTH = 400;

/** What was typed as folded words, the longest first. A record must hold them all. */
export function searchWords(typed: string): string[] {
  const words = new Set(foldText(typed).split(/\s+/).filter(Boolean));
  return [...words].sort((a, b) => b.length - a.length);
}

/** Where a folded word stands in text as it was written. Folding changes lengths, as with ß. */
export function findWord(text: string, word: string): { start: number; end: number } | null {
  for (let from = 0; from < text.length; from += PIECE_LENGTH) {
    const piece = text.slice(from, from + 2 * PIECE_LENGTH);
    if (!foldText(piece).includes(word)) continue;

    let folded = '';
    let place = from;
    const places: number[] = [];
    for (const character of piece) {
      folded += foldText(character);
      while (places.length < folded.length) places.push(place);
      place += character.length;
    }
    const at = folded.indexOf(word);
    if (at < 0) continue;
    const last = places[at + word.length - 1]!;
    return { start: places[at]!, end: places.find((next) => next > last) ?? place };
  }
  return null;
}
