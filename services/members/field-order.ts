/** The system's fields are not stored: they, and their order, are read from the members' own. */
import type { CustomField } from '@/types/model';

export type FieldInUse = {
  key: string;
  /** How many profiles have it. */
  count: number;
};

/**
 * Every field once. The fullest profile sets the order, and each further field goes between its
 * neighbours. Where no profile has two fields together, their stored `order` decides.
 */
export function fieldsInUse(profiles: CustomField[][]): FieldInUse[] {
  const uses = new Map<string, { count: number; orderSum: number }>();
  for (const fields of profiles) {
    for (const [key, order] of new Map(
      fields.map(({ key, order }) => [key, order] as const).reverse(),
    )) {
      const { count = 0, orderSum = 0 } = uses.get(key) ?? {};
      uses.set(key, { count: count + 1, orderSum: orderSum + order });
    }
  }
  const usualPlace = (key: string): number => uses.get(key)!.orderSum / uses.get(key)!.count;

  const ordered: string[] = [];
  const placed = new Set<string>();
  for (const fields of [...profiles].sort((a, b) => b.length - a.length)) {
    fields.forEach(({ key }, index) => {
      if (placed.has(key)) return;
      const next = fields.slice(index + 1).find((field) => placed.has(field.key))?.key;
      let at = index === 0 ? 0 : ordered.indexOf(fields[index - 1]!.key) + 1;
      const comesFirst = (other: string): boolean =>
        other !== next && usualPlace(other) <= usualPlace(key);
      while (at < ordered.length && comesFirst(ordered[at]!)) at++;
      ordered.splice(at, 0, key);
      placed.add(key);
    });
  }
  return ordered.map((key) => ({ key, count: uses.get(key)!.count }));
}

export type FieldRow = Omit<CustomField, 'order'>;

/** The editor's rows: a member's fields in their own order, with the system's others among them. */
export function withOfferedFields(own: FieldRow[], systemKeys: string[]): FieldRow[] {
  const places = new Map(systemKeys.map((key, place) => [key, place]));
  const ownKeys = new Set(own.map(({ key }) => key));
  const offered = systemKeys.filter((key) => !ownKeys.has(key)).reverse();
  const rows: FieldRow[] = [];
  const offerBefore = (place: number): void => {
    while (offered.length > 0 && places.get(offered.at(-1)!)! < place) {
      rows.push({ key: offered.pop()!, value: '' });
    }
  };
  for (const { key, value } of own) {
    offerBefore(places.get(key) ?? Infinity);
    rows.push({ key, value });
  }
  offerBefore(Infinity);
  return rows;
}

/**
 * The rows that a member keeps: those with a value, and a new field that has only a name so far.
 * `order` counts the empty rows too, so that it still says where a field stands among all.
 */
export function toOwnFields(
  rows: FieldRow[],
  own: FieldRow[],
  systemKeys: string[],
): CustomField[] {
  const known = new Set(systemKeys);
  const wasEmpty = new Set(own.filter(({ value }) => !value).map(({ key }) => key));
  return rows
    .map(({ key, value }, order) => ({ key, value, order }))
    .filter(({ key, value }) => value.trim() || wasEmpty.has(key) || !known.has(key.trim()));
}
