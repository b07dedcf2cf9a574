/**
 * Reads JSON a window of text at a time, so that a document need not fit in memory and the screen
 * gets its turns. It only finds where to cut: the engine's JSON.parse does the parsing. Streaming
 * parsers from libraries step through each byte in JavaScript, far too slowly without a JIT.
 */
import { MAX_NESTING } from '@/constants/file-limits';
import type { Pace } from '@/utils/pace';

import { areShallow, checkLevel, checkNesting } from './nesting';
import { checkSize, unreadable } from './unreadable';

/** How much of a long list is parsed at once. Longer strings would cost the collector far more. */
const WINDOW = 2 ** 15;
const WIDEST_WINDOW = 2 ** 18;
/** A byte order mark counts as a space. */
const NOT_SPACE = /[^ \t\r\n\ufeff]/g;
const AFTER_LITERAL = /[\s,\]}]/g;
const QUOTE_OR_BRACKET = /["[\]{}]/g;
/** An object's opening brace and first key. */
const OBJECT_OPENING = /^\{\s*"[^"]*"/;

function find(pattern: RegExp, text: string, from: number): number {
  pattern.lastIndex = from;
  return pattern.test(text) ? pattern.lastIndex - 1 : -1;
}

/** Just past the string that opens at `start`, or -1 if the text ends first. */
function endOfString(text: string, start: number): number {
  for (let at = text.indexOf('"', start + 1); at >= 0; at = text.indexOf('"', at + 1)) {
    let backslashes = 0;
    while (text[at - 1 - backslashes] === '\\') backslashes++;
    if (backslashes % 2 === 0) return at + 1;
  }
  return -1;
}

/** Just past the list or object that opens at `start`, or -1 if it runs past the window. */
function endOfBrackets(text: string, start: number, level: number): number {
  let open = 0;
  for (let at = start; at >= 0 && at < start + WINDOW;) {
    const mark = text[at];
    if (mark === '[' || mark === '{') checkLevel(level + ++open);
    else if (mark !== '"' && --open === 0) return at + 1;
    const next = mark === '"' ? endOfString(text, at) : at + 1;
    at = next < 0 ? -1 : find(QUOTE_OR_BRACKET, text, next);
  }
  return -1;
}

export class JsonReader {
  private text = '';
  private at = 0;
  /** How many characters lie before `text`. */
  private dropped = 0;
  /** How many lists and objects are open. */
  private level = 0;

  constructor(
    private readonly pieces: AsyncIterator<string>,
    private readonly pace: Pace,
  ) {}

  /** How many characters have been read. */
  get position(): number {
    return this.dropped + this.at;
  }

  /** The next character that is not a space, left unread. Empty at the end of the text. */
  async peek(): Promise<string> {
    for (;;) {
      const found = find(NOT_SPACE, this.text, this.at);
      this.at = found < 0 ? this.text.length : found;
      if (found >= 0 || !(await this.readMore())) return this.text.charAt(this.at);
    }
  }

  /** The next value, whole. `onGrowth` is called as a large one grows, and can throw to stop it. */
  async value(onGrowth?: () => void): Promise<unknown> {
    const first = await this.peek();
    if (first !== '[' && first !== '{') return this.simpleValue(first);
    const end = endOfBrackets(this.text, this.at, this.level);
    if (end >= 0) return this.parseUpTo(end);

    const items: unknown[] = [];
    if (first === '[') {
      for await (const batch of this.batches(onGrowth)) for (const item of batch) items.push(item);
      return items;
    }
    for await (const key of this.keys(onGrowth)) items.push([key, await this.value(onGrowth)]);
    return Object.fromEntries(items as [string, unknown][]);
  }

  /** The keys of the object that comes next. Read each one's value before asking for another. */
  async *keys(onGrowth?: () => void): AsyncGenerator<string> {
    for (let goesOn = await this.open('{', '}'); goesOn; goesOn = await this.next('}')) {
      onGrowth?.();
      const key = await this.simpleValue(await this.peek());
      if (typeof key !== 'string') throw unreadable('brokenJson');
      await this.expect(':');
      yield key;
    }
  }

  /** The items of the list that comes next, some at a time. */
  async *batches(onGrowth?: () => void): AsyncGenerator<unknown[]> {
    let guessFrom = 0;
    for (let goesOn = await this.open('[', ']'); goesOn; goesOn = await this.next(']')) {
      onGrowth?.();
      await this.peek();
      if (this.position >= guessFrom) {
        const guessed = await this.guessBatch();
        if (guessed) {
          yield guessed;
          continue;
        }
        guessFrom = this.position + WINDOW / 2;
      }
      yield [await this.value(onGrowth)];
    }
  }

  /**
   * Most lists are of objects that open alike, so this cuts before the last such opening in the
   * window. What lies before it parses as a list only if the cut really fell between two items.
   */
  private async guessBatch(size = WINDOW): Promise<unknown[] | null> {
    if (this.text.length - this.at < size / 2) await this.readMore(size);
    const window = this.text.slice(this.at, this.at + size);
    const opening = OBJECT_OPENING.exec(window)?.[0];
    const comma = window.lastIndexOf(',', opening ? window.lastIndexOf(opening) : Infinity);
    if (comma <= 0) return size < WIDEST_WINDOW ? this.guessBatch(WIDEST_WINDOW) : null;
    const listed = window.slice(0, comma);
    let items: unknown[];
    try {
      items = JSON.parse(`[${listed}]`) as unknown[];
    } catch {
      return null;
    }
    const isNearLimit = this.level + 2 > MAX_NESTING.json;
    if (isNearLimit || !areShallow(items, listed)) checkNesting(items, this.level);
    this.at += comma;
    return items;
  }

  /** A string, a number, true, false or null. */
  private async simpleValue(first: string): Promise<unknown> {
    for (;;) {
      const end =
        first === '"' ? endOfString(this.text, this.at) : find(AFTER_LITERAL, this.text, this.at);
      if (end >= 0) return this.parseUpTo(end);
      if (!(await this.readMore())) throw unreadable('cutShort');
    }
  }

  private parseUpTo(end: number): unknown {
    const text = this.text.slice(this.at, end);
    this.at = end;
    try {
      return JSON.parse(text);
    } catch {
      throw unreadable('brokenJson');
    }
  }

  /** Steps into a list or object, and says whether it has an item. */
  private async open(opening: string, closing: string): Promise<boolean> {
    await this.expect(opening);
    checkLevel(++this.level);
    return (await this.peek()) === closing ? this.next(closing) : true;
  }

  /** Steps over the comma after an item, or out of its list or object. True for a comma. */
  private async next(closing: string): Promise<boolean> {
    await this.pace.breathe();
    const isComma = (await this.peek()) === ',';
    await this.expect(isComma ? ',' : closing);
    if (!isComma) this.level--;
    return isComma;
  }

  private async expect(mark: string): Promise<void> {
    const found = await this.peek();
    if (found !== mark) throw unreadable(found ? 'brokenJson' : 'cutShort');
    this.at++;
  }

  /** At least doubles what is unread, so that searching one long string anew costs little. */
  private async readMore(size = WINDOW): Promise<boolean> {
    const unread = this.text.length - this.at;
    checkSize(unread, 'json');
    // Unlike joining a list, adding does not copy a file that comes as one piece.
    let text = this.text.slice(this.at);
    while (text.length - unread < Math.max(size, unread)) {
      const piece = await this.pieces.next();
      if (piece.done) break;
      text += piece.value;
    }
    this.dropped += this.at;
    this.text = text;
    this.at = 0;
    return this.text.length > unread;
  }
}
