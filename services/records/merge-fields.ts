import type { Field, FieldKind } from './fields';

const RULES: Partial<Record<FieldKind, (kept: never, other: never) => unknown>> = {
  text: (kept: string, other: string) => [...new Set([kept, other])].filter(Boolean).join('\n\n'),
  json: (kept: unknown[], other: unknown[]) => [...new Set([...kept, ...other])],
  flag: (kept: boolean, other: boolean) => kept || other,
  time: Math.min,
};

/**
 * Two records as one, so that no field is lost for want of a rule: texts and lists are joined, a
 * flag is set if either has it, the earlier time stands, and what `kept` lacks is the other's.
 */
export function mergeFields<T extends object>(fields: Field[], kept: T, other: T): T {
  const merged = { ...kept };
  for (const { name, kind } of fields) {
    const key = name as keyof T;
    const [mine, theirs] = [kept[key], other[key]];
    const rule = mine === null || theirs === null ? undefined : RULES[kind];
    merged[key] = (rule?.(mine as never, theirs as never) ?? mine ?? theirs) as T[keyof T];
  }
  return merged;
}
