/**
 * A record's version is a token for each of its facts: a hash of which fact it is, then a hash of
 * its value. So a link knows what its file said without holding any of the words. Tokens are
 * stored: a change to how they are made would list declined differences again.
 */
import type { Fact } from './facts';

const NAME_LENGTH = 3;
const TOKEN_LENGTH = 8;
const FACTOR = 0x9e3779b1;

const { imul } = Math;
const encoder = new TextEncoder();
const words = new Int32Array(4096);
const bytes = new Uint8Array(words.buffer);

/** Four bytes at a step, since a phone interprets this loop for all the text of a file. */
function hashText(text: string, seed: number): number {
  let hash = seed ^ text.length;
  for (let rest = text; ;) {
    const { read, written } = encoder.encodeInto(rest, bytes);
    for (let at = written; at & 3; at++) bytes[at] = 0;
    for (let at = 0, count = (written + 3) >> 2; at < count; at++) {
      hash = imul(hash ^ (hash >>> 15) ^ words[at]!, FACTOR);
    }
    if (read >= rest.length) return hash;
    rest = rest.slice(read);
  }
}

export function hashNumber(value: number, seed: number): number {
  return imul(imul(seed ^ (seed >>> 15) ^ value, FACTOR) ^ (value / 2 ** 32), FACTOR);
}

export function hashOf(value: Fact['value'], seed = 1): number {
  if (typeof value === 'string') return hashText(value, seed);
  return value === true ? seed : hashNumber(value, seed);
}

/** Six bits to a character, from "0" on, highest first since those are the best mixed. */
export function toToken(name: number, value: number): string {
  return String.fromCharCode(
    48 + (name >>> 26),
    48 + ((name >>> 20) & 63),
    48 + ((name >>> 14) & 63),
    48 + (value >>> 26),
    48 + ((value >>> 20) & 63),
    48 + ((value >>> 14) & 63),
    48 + ((value >>> 8) & 63),
    48 + (((value >>> 2) ^ value) & 63),
  );
}

export function tokenOf(aspect: string, { item, value }: Pick<Fact, 'item' | 'value'>): string {
  return toToken(item ? hashOf(item, hashOf(aspect)) : hashOf(aspect), hashOf(value));
}

/** What an earlier file said of a record. */
export class Remembered {
  private readonly tokens = new Set<string>();
  private readonly names = new Set<string>();

  constructor(version: string | null) {
    for (let at = 0; version && at < version.length; at += TOKEN_LENGTH) {
      this.tokens.add(version.slice(at, at + TOKEN_LENGTH));
      this.names.add(version.slice(at, at + NAME_LENGTH));
    }
  }

  said(token: string): boolean {
    return this.tokens.has(token);
  }

  /** Whether it gave this fact any value. */
  spokeOf(token: string): boolean {
    return this.names.has(token.slice(0, NAME_LENGTH));
  }
}
