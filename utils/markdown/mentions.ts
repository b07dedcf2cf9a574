import { MAX_LENGTH } from '@/constants/limits';

const IN_A_WORD = /[\p{L}\p{N}]/u;

/** Splits text at each `@Name` that `isName` knows. Of "@Ash Lee" and "@Ash", the longer wins. */
export function splitMentions(
  text: string,
  isName: (name: string) => boolean,
): { text: string; name?: string }[] {
  const pieces: { text: string; name?: string }[] = [];
  let done = 0;
  for (let at = text.indexOf('@'); at >= 0; at = text.indexOf('@', Math.max(at + 1, done))) {
    // An email address is no mention.
    if (IN_A_WORD.test(text[at - 1] ?? '')) continue;
    for (let end = Math.min(text.length, at + 1 + MAX_LENGTH.name); end > at + 1; end--) {
      const name = text.slice(at + 1, end);
      if (IN_A_WORD.test(text[end] ?? '') || !isName(name)) continue;
      pieces.push({ text: text.slice(done, at) }, { text: `@${name}`, name });
      done = end;
      break;
    }
  }
  return [...pieces, { text: text.slice(done) }].filter((piece) => piece.text !== '');
}
