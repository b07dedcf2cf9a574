import type { Instant } from '@/types/model';

import { isSame, mergeList, mergeText, type Versions } from './merge-changes';

type FormValues = Record<string, unknown>;

/** How a form's field is kept, and what happens when the record changed in it meanwhile. */
export type DraftField = {
  /** Names the field in the notice. */
  label: string;
  /**
   * - `text`, `line`: typed text of several lines or of one. Both sides' words stay.
   * - `list`: merged by item. An item that changed meanwhile is not removed.
   * - `choice`: a picked value. One that was stored meanwhile is the later choice, and wins.
   * - `suggested`: what a new record starts with, such as its author and date. It stays with
   *   the rest of the draft, changed or not, and is no draft by itself.
   */
  kind: 'text' | 'line' | 'list' | 'choice' | 'suggested';
  /** For a list of objects, the property that tells them apart. */
  itemKey?: string;
};

/** A field that is left out is never kept. */
export type DraftFields<Values> = { [Name in keyof Values]?: DraftField };

/** Who was fronting at the first change, and when. The first release did not record it. */
export type DraftOrigin = { fronterId: string | null; at: Instant };

type Changes = Record<string, { from?: unknown; to: unknown }>;
export type FormDraft = { changes: Changes; origin?: DraftOrigin };

export type RestoredDraft<Values> = {
  values: Values;
  origin?: DraftOrigin;
  /** The labels of the fields that differ from the record. */
  changed: string[];
  /** Of those, the ones that also hold what was stored meanwhile. */
  merged: string[];
};

const SEPARATORS = { text: '\n', line: ', ' };

function listFields<Values>(fields: DraftFields<Values>): [string, DraftField][] {
  return Object.entries<DraftField | undefined>(fields).filter(
    (entry): entry is [string, DraftField] => entry[1] !== undefined,
  );
}

function isBlankRow(row: FormValues): boolean {
  return Object.values(row).every((cell) => typeof cell !== 'string' || !cell.trim());
}

/** Leaves out what is no change to a person: outer spaces, blank rows, the order of ticks. */
function essence(value: unknown, { itemKey }: DraftField): unknown {
  if (typeof value === 'string') return value.trim();
  if (!Array.isArray(value)) return value;
  return itemKey ? value.filter((row) => !isBlankRow(row)) : [...value].sort();
}

function differs(one: unknown, other: unknown, field: DraftField): boolean {
  return !isSame(essence(one, field), essence(other, field));
}

/** What the person changed, or undefined if that is nothing. */
export function findChanges<Values extends FormValues>(
  values: Values,
  stored: Values,
  fields: DraftFields<Values>,
): Changes | undefined {
  const kept = listFields(fields).filter(
    ([name, field]) => field.kind === 'suggested' || differs(values[name], stored[name], field),
  );
  if (kept.every(([, { kind }]) => kind === 'suggested')) return undefined;
  const changes = kept.map(([name]) => [name, { from: stored[name], to: values[name] }]);
  // A copy, since the form goes on changing its lists in place.
  return JSON.parse(JSON.stringify(Object.fromEntries(changes))) as Changes;
}

/** The first release kept bare values. Not knowing what they replaced, they remove nothing. */
function inPresentForm(draft: FormDraft | FormValues): FormDraft {
  if ('changes' in draft) return draft as FormDraft;
  return { changes: Object.fromEntries(Object.entries(draft).map(([name, to]) => [name, { to }])) };
}

function mergeField({ from, to, now }: Versions<unknown>, { kind, itemKey }: DraftField): unknown {
  switch (kind) {
    case 'text':
    case 'line':
      return mergeText({ from: from ?? '', to, now } as Versions<string>, SEPARATORS[kind]);
    case 'list':
      return mergeList({ from: from ?? [], to, now } as Versions<unknown[]>, itemKey);
    case 'choice':
      return from === undefined || isSame(from, now) ? to : now;
    case 'suggested':
      return to;
  }
}

/**
 * Lays a draft over the record as it is now. Gives undefined if nothing of it is left.
 * The `chosen` fields were picked on the way to the form, and keep their stored value.
 */
export function restoreDraft<Values extends FormValues>(
  draft: FormDraft | FormValues,
  stored: Values,
  fields: DraftFields<Values>,
  chosen: (keyof Values)[] = [],
): RestoredDraft<Values> | undefined {
  const { changes, origin } = inPresentForm(draft);
  const values: FormValues = { ...stored };
  const changed: string[] = [];
  const merged: string[] = [];
  for (const [name, field] of listFields(fields)) {
    const change = changes[name];
    if (!change || chosen.includes(name)) continue;
    values[name] = mergeField({ from: change.from, to: change.to, now: stored[name] }, field);
    if (!differs(values[name], stored[name], field)) continue;
    changed.push(field.label);
    if (differs(values[name], change.to, field)) merged.push(field.label);
  }
  if (!findChanges(values as Values, stored, fields)) return undefined;
  return { values: values as Values, origin, changed, merged };
}
