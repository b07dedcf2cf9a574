import { readColor } from './color';
import type { SimplyPluralDump } from './dump';
import type { SourceField } from '../../source-data';
import {
  asId,
  asNumeral,
  asRow,
  asText,
  cutStamp,
  type DatePrecision,
  fieldText,
  isRow,
  type Row,
  sortedBy,
} from '../toolkit';

const COLOR_TYPE = 1;
/** Every date type holds a whole date and time, whatever part of it the app showed. */
const DATE_TYPES = new Map<unknown, DatePrecision>([
  [2, 'date'],
  [3, 'month'],
  [4, 'year'],
  [5, 'monthYear'],
  [6, 'timestamp'],
  [7, 'monthDay'],
]);

type Definition = { name: string; type: unknown; place: number };

function valueText(value: string, type: unknown): string {
  if (type === COLOR_TYPE) return readColor(value) ?? value;
  const precision = DATE_TYPES.get(type);
  if (!precision) return value;
  // The stock "Birthday" field was a month and year, and some picked a day in it.
  const hasDay = precision === 'monthYear' && value.slice(8, 10) !== '01';
  return cutStamp(value, hasDay ? 'date' : precision);
}

/** `order` is a rank that only sorts right by code unit. */
function byRank(a: Row, b: Row): number {
  const [first, second] = [asText(a.order) ?? '\uffff', asText(b.order) ?? '\uffff'];
  return first < second ? -1 : Number(first > second);
}

/**
 * Definitions by each key that a value can stand under. Since 2024 they are rows, whose `oid` is
 * their earlier key; before, they stood on the user, where a stale copy can remain.
 */
function readDefinitions(dump: SimplyPluralDump): {
  byId: Map<string, Definition>;
  oldKeys: Set<string>;
} {
  const byId = new Map<string, Definition>();
  const oldKeys = new Set<string>();
  const rows = dump.collection('customFields', null).sort(byRank);
  const onUser = Object.entries(asRow(dump.user.fields)).flatMap(([key, field]) =>
    isRow(field) ? [{ ...field, _id: key } as Row] : [],
  );
  [...rows, ...sortedBy(onUser, (field) => field.order)].forEach((row, place) => {
    const definition = { name: asText(row.name) ?? '', type: asNumeral(row.type), place };
    const [id, oldKey] = [asId(row._id), asId(row.oid)];
    if (id && !byId.has(id)) {
      byId.set(id, definition);
      dump.data.fieldNames.add(definition.name);
    }
    if (oldKey && !byId.has(oldKey)) {
      byId.set(oldKey, definition);
      oldKeys.add(oldKey);
    }
  });
  return { byId, oldKeys };
}

/** Gives the function that turns a member's `info` into custom fields. */
export function createFieldReader(dump: SimplyPluralDump): (info: unknown) => SourceField[] {
  const { byId, oldKeys } = readDefinitions(dump);
  return (info) => {
    const filled = Object.entries(asRow(info)).flatMap(([key, stored]) => {
      const value = dump.text(fieldText(stored));
      return value?.trim() ? [{ key, value }] : [];
    });
    // In the oldest shape, each key is itself the field's name.
    if (byId.size === 0) return filled;

    const values = new Map<Definition, string>();
    for (const { key, value } of filled) {
      const definition = byId.get(key);
      if (!definition) dump.findings.skipped(null, 'importing.skipped.deletedField');
      else if (!oldKeys.has(key) || !values.has(definition)) values.set(definition, value);
    }
    return [...values]
      .sort(([a], [b]) => a.place - b.place)
      .map(([{ name, type }, value]) => ({ key: name, value: valueText(value, type) }));
  };
}
