import { MAX_NESTING } from '@/constants/file-limits';

import { unreadable } from './unreadable';
import { isRow } from '../values';

/** Refuses a list or object at this level, the outermost being 1, if that is past the limit. */
export function checkLevel(level: number): void {
  if (level > MAX_NESTING.json) throw unreadable('tooDeep', { levels: MAX_NESTING.json });
}

/** Whether these objects, parsed from `text`, surely hold at most plain lists. It spares walking them. */
export function areShallow(items: unknown[], text: string): boolean {
  for (let at = text.indexOf('['); at >= 0; at = text.indexOf('[', at + 1)) {
    if (text[at - 1] !== ':') return false;
  }
  let objects = 0;
  for (let at = text.indexOf('{'); at >= 0; at = text.indexOf('{', at + 1)) objects++;
  return objects <= items.length && items.every(isRow);
}

/** Refuses a value so deeply nested that a reader which walks it could overflow the stack. */
export function checkNesting(value: unknown, level = 1): void {
  if (Array.isArray(value)) {
    checkLevel(level);
    for (let index = 0, { length } = value; index < length; index++) {
      if (typeof value[index] === 'object') checkNesting(value[index], level + 1);
    }
  } else if (typeof value === 'object' && value !== null && !ArrayBuffer.isView(value)) {
    checkLevel(level);
    // A list of each object's values would take twice as long as this.
    for (const key in value) {
      const item = value[key as keyof object];
      if (typeof item === 'object') checkNesting(item, level + 1);
    }
  }
}
