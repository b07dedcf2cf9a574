import { addToGroup } from './group-by';
import { foldText } from './text';

// Scripts that put no spaces between words are matched a character at a time.
const UNSPACED = '\\u0e00-\\u0eff\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
const WORD = new RegExp(`[${UNSPACED}]|(?:(?![${UNSPACED}])\\p{L}\\p{M}*)+|\\p{N}+`, 'gu');
const FIRST_LETTERS = /(?:^|\s)[^\p{L}\s]*(\p{L}\p{M}*)/gu;
const MOST_INITIALS = 2;
/** Articles and pronouns in a name give nobody away, and hiding them would garble every sentence. */
const SMALL_WORDS = new Set(
  `the of and an a or in el la los las de del y der die das von und le les du des et da do dos e o
   he him his she her they them it its any ella elle er sie ihm ihr es il iel ele ela dele dela`.split(
    /\s+/,
  ),
);

// NFKC turns decorative letters into plain ones.
const wordsOf = (text: string): string[] => text.normalize('NFKC').match(WORD) ?? [];

/** A name without the pronouns or system tag that other apps' users put after it. */
export function withoutTags(name: string): string {
  return name.replace(/(\p{L}[^([|]*)[([|].*/su, '$1');
}

/** "Remy Ito" gives "R.I.", and a name without letters "#". */
function initialsOf(name: string): string {
  const letters = [...withoutTags(name).normalize('NFKC').matchAll(FIRST_LETTERS)].slice(
    0,
    MOST_INITIALS,
  );
  return letters.map(([, letter = '']) => `${letter.toUpperCase()}.`).join('') || '#';
}

/** Initials that tell everyone apart: of those who share theirs, all but the first get a number. */
export function distinctInitials(names: string[]): string[] {
  const counts = new Map<string, number>();
  return names.map(initialsOf).map((initials) => {
    const count = (counts.get(initials) ?? 0) + 1;
    counts.set(initials, count);
    return count > 1 ? `${initials}${count}` : initials;
  });
}

type Phrase = { words: string[]; standIn: string };

/** Each whole name and each word of one, under its first word, the longest first. */
function indexNames(people: { name: string; initials: string }[]): Map<string, Phrase[]> {
  const standIns = new Map<string, string>();
  function note(words: string[], initials: string): void {
    const key = words.map(foldText).join(' ');
    // A name that several share must not be put down to one of them.
    const isShared = (standIns.get(key) ?? initials) !== initials;
    standIns.set(key, isShared ? initialsOf(words.join(' ')) : initials);
  }
  for (const { name, initials } of people) {
    const words = wordsOf(withoutTags(name));
    if (words.some((word) => /\p{L}/u.test(word))) note(words, initials);
    for (const part of name.normalize('NFKC').match(/[\p{L}\p{M}]{2,}/gu) ?? []) {
      if (!SMALL_WORDS.has(foldText(part))) note(wordsOf(part), initials);
    }
  }
  const byFirstWord = new Map<string, Phrase[]>();
  for (const [key, standIn] of standIns) {
    const words = key.split(' ');
    addToGroup(byFirstWord, words[0]!, { words, standIn });
  }
  byFirstWord.forEach((phrases) => phrases.sort((a, b) => b.words.length - a.words.length));
  return byFirstWord;
}

/**
 * Gives a function that puts initials wherever a text has one of these names or a word of one, in
 * any case and with or without accents. A name that is also an ordinary word is hidden there too.
 */
export function createNameHider(
  people: { name: string; initials: string }[],
): (text: string) => string {
  const byFirstWord = indexNames(people);
  return (written) => {
    const text = written.normalize('NFKC');
    const found = [...text.matchAll(WORD)];
    const words = found.map(([word]) => foldText(word));
    let hidden = '';
    let done = 0;
    for (let at = 0; at < words.length; at++) {
      const word = words[at]!;
      const whole = byFirstWord
        .get(word)
        ?.find((phrase) => phrase.words.every((one, offset) => words[at + offset] === one));
      // "Ashs Tasche", and "Ashs" typed without its apostrophe.
      const stem = word.endsWith('s') && !SMALL_WORDS.has(word) ? word.slice(0, -1) : '';
      const owner = stem.length > 1 && byFirstWord.get(stem)?.find((one) => one.words.length === 1);
      const phrase = whole ?? owner;
      if (!phrase) continue;
      hidden += text.slice(done, found[at]!.index) + phrase.standIn + (whole ? '' : 's');
      at += phrase.words.length - 1;
      done = found[at]!.index + found[at]![0].length;
      // One full stop serves both the initial and the sentence.
      if (hidden.endsWith('.') && text[done] === '.') done++;
    }
    return hidden + text.slice(done);
  };
}
