import { MAX_NESTING } from '@/constants/file-limits';

import { unreadable } from './unreadable';

/** Refuses a list or object at this level, the outermost being 1, if that is past the limit. */
export function checkLevel(level: number): void {
  if (level > MAX_NESTING.json) throw unreadable('tooDeep', { levels: MAX_NESTING.json });
}

/** Refuses a value so deeply nested that a reader which walks it could overflow the stack. */
export function checkNesting(value: unknown, level = 1): void {
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return;
  checkLevel(level);
  const items: unknown[] = Array.isArray(value) ? value : Object.values(value);
  for (let index = 0; index < items.length; index++) {
    const item = items[index];
    if (typeof item === 'object' && item !== null) checkNesting(item, level + 1);
  }
}
