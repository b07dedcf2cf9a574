import { spoilerStandIn } from '@/utils/markdown/plain-text';
import { replaceSpoilers } from '@/utils/markdown/spoilers';
import { findWord } from '@/utils/search-words';
import { cutText } from '@/utils/text';

const LEAD_IN = 30;
const EXCERPT_LENGTH = 200;

function around(text: string, at: number): string {
  if (at <= LEAD_IN) return cutText(text, EXCERPT_LENGTH);
  // Begins at a word, or where there are no spaces, at the place itself.
  const space = text.slice(at - LEAD_IN, at).search(/\s/);
  const start = space < 0 ? at : at - LEAD_IN + space + 1;
  return `…${cutText(text.slice(start), EXCERPT_LENGTH)}`;
}

/** The passage that holds one of the words, or the spoiler that hides it. Null if there is none. */
export function findExcerpt(texts: string[], words: string[]): string | null {
  const standIn = spoilerStandIn();
  for (const word of words) {
    for (const text of texts) {
      if (!findWord(text, word)) continue;
      const visible = replaceSpoilers(text, standIn);
      return around(visible, findWord(visible, word)?.start ?? visible.indexOf(standIn));
    }
  }
  return null;
}
