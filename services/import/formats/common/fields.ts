import { addToGroup } from '@/utils/group-by';

import type { Findings } from '../../findings';
import type { SourceField } from '../../source-data';
import { asId, asText, fieldText, joinList, type Row } from '../../values';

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
  findings: Findings,
  { idKey = 'id', toText = fieldText }: Options = {},
): (values: readonly StoredValue[]) => SourceField[] {
  const known = new Map<string | null, { definition: Row; place: number }>();
  definitions.forEach((definition, place) => {
    const id = asId(definition[idKey]);
    if (id !== null && !known.has(id)) known.set(id, { definition, place });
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
