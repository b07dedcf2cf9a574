/** Turns incoming records into rows, by the registry's fields. */
import type { BulkRow } from '@/services/database/bulk';
import type { Field } from '@/services/records/fields';
import type { Part } from '@/services/records/registry';

/** The ids, by place, of the list that a reference points into. */
export type IdsFor = (reference: Field) => (string | null)[];
type Values = Record<string, unknown>;

export function columnList(first: string[], fields: Field[]): string {
  return [...first, ...fields.map(({ column }) => column)].join(', ');
}

/** The result gives a row of these first values and a record's fields. A photo is read from `photoUri`. */
export function rowMaker(
  fields: Field[],
  idsFor: IdsFor,
): (start: BulkRow, record: object) => BulkRow {
  const names = fields.map(({ kind, name, incomingName }) =>
    kind === 'photo' ? name : incomingName,
  );
  const conversions = fields.map((field): ((value: unknown) => unknown) | undefined => {
    if (field.kind === 'json') return JSON.stringify;
    if (field.kind !== 'reference') return undefined;
    // A place in a list, or in a record from here an id or an item that has one.
    return (value) =>
      typeof value === 'number' ? idsFor(field)[value] : ((value as Values | null)?.id ?? value);
  });
  return (start, record) => {
    // A copy, or V8 may take the caller's lists for long-lived and keep half a million of them.
    const row = start.slice();
    for (let at = 0; at < names.length; at++) {
      const value = (record as Values)[names[at]!];
      const convert = conversions[at];
      row[row.length] = ((convert ? convert(value) : value) ?? null) as BulkRow[number];
    }
    return row;
  };
}

/** Collects the rows for the parts of one kind of record. */
export class PartRows {
  readonly byTable: { table: string; columns: string; list: BulkRow[] }[];
  /** The ids of the present record's own items, which its later parts may refer to. */
  private readonly itemIds = new Map<string | null, string[]>();
  private readonly makers: ReturnType<typeof rowMaker>[];

  constructor(
    private readonly parts: Part[],
    idsFor: IdsFor,
    private readonly newId: () => string,
  ) {
    this.byTable = parts.map(({ table, owner, position, fields }) => ({
      table,
      columns: columnList([], [owner, ...(position ? [position] : []), ...fields]),
      list: [],
    }));
    this.makers = parts.map(({ fields }) =>
      rowMaker(fields, (field) => this.itemIds.get(field.target) ?? idsFor(field)),
    );
  }

  add(ownerId: string, record: object): void {
    this.parts.forEach(({ table, incomingName, position, fields, isBare }, index) => {
      const ids: string[] = [];
      this.itemIds.set(table, ids);
      ((record as Values)[incomingName] as unknown[]).forEach((item, place) => {
        const values = isBare ? { [fields[0]!.incomingName]: item } : { ...(item as Values) };
        if ('id' in values) ids[place] = (values.id ??= this.newId()) as string;
        const start = position ? [ownerId, place] : [ownerId];
        this.byTable[index]!.list.push(this.makers[index]!(start, values));
      });
    });
  }
}
