import { i18n } from '@/locales/i18n';
import { addToGroup } from '@/utils/group-by';

import type { ForeignFile } from './foreign-file';
import { asColor } from './profiles';
import { checkNesting } from '../../file/nesting';
import type { SourceField } from '../../source-data';
import { asId, asText, isRow, joinList, type Row } from '../../values';

/** A custom field's value as text: Yes or No, a list joined, any other object as JSON. */
export function fieldText(value: unknown): string | null {
  if (typeof value === 'boolean') return i18n.t(value ? 'common.yes' : 'common.no');
  if (Array.isArray(value)) return joinList(value.map(fieldText));
  return isRow(value) ? JSON.stringify(value) : asText(value);
}

/** The value of a colour field as `#rrggbb`, the form that a profile shows as a colour. */
export function colorText(text: string, alpha: 'first' | 'last' = 'last'): string {
  return /^#[0-9a-f]{6}$/i.test(text) ? text : (asColor(text, { short: true, alpha }) ?? text);
}

/** A value that an app stored as a string of JSON. Undefined when the string is not JSON. */
export function embeddedJson(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  let parsed: unknown;
  try {
    parsed = JSON.parse(value);
  } catch {
    return undefined;
  }
  checkNesting(parsed);
  return parsed;
}

export type StoredValue = readonly [fieldId: unknown, value: unknown];

type Options = {
  idKey?: string;
  toText?: (value: unknown, definition: Row) => string | null;
};

/**
 * Gives the function that turns one member's values into custom fields, in the order of
 * `definitions`. Several values of one field are joined; one with no definition is reported.
 */
export function fieldReader(
  definitions: readonly Row[],
  { data, findings }: ForeignFile,
  { idKey = 'id', toText = fieldText }: Options = {},
): (values: readonly StoredValue[]) => SourceField[] {
  const known = new Map<string | null, { definition: Row; place: number }>();
  definitions.forEach((definition, place) => {
    const id = asId(definition[idKey]);
    if (id !== null && !known.has(id)) known.set(id, { definition, place });
    data.fieldNames.add(asText(definition.name) ?? '');
  });

  return (values) => {
    const texts = new Map<{ definition: Row; place: number }, (string | null)[]>();
    for (const [id, value] of values) {
      const field = known.get(asId(id));
      if (field) addToGroup(texts, field, toText(value, field.definition));
      else if (fieldText(value)) findings.skipped(null, 'importing.skipped.deletedField');
    }
    return [...texts]
      .sort(([a], [b]) => a.place - b.place)
      .map(([{ definition }, parts]) => ({
        key: asText(definition.name) ?? '',
        value: joinList(parts),
      }));
  };
}
