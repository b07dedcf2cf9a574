import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { CodeGenerator } from 'expo/config-plugins';

export function readNative(name: string): string {
  return readFileSync(join(__dirname, 'native', name), 'utf8');
}

/**
 * Puts code above a line of a generated file, once however often prebuild runs. It throws if the
 * line is gone, so a new Expo template cannot drop a protection unnoticed.
 */
export function insertAbove(source: string, anchor: RegExp, tag: string, code: string): string {
  return CodeGenerator.mergeContents({
    src: source,
    newSrc: code,
    tag,
    anchor,
    offset: 0,
    comment: '//',
  }).contents;
}

/** Replaces a piece of a generated file unless that is done. Like `insertAbove`, it can throw. */
export function replaceOnce(source: string, old: string | RegExp, code: string): string {
  const changed = source.includes(code) ? source : source.replace(old, code);
  if (!changed.includes(code)) throw new Error(`The generated file no longer holds ${old}`);
  return changed;
}
