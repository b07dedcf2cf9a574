/** Records that all have the same keys, as one list of values for each key. */
export type Column<Values = ArrayLike<unknown>> = { key: string; values: Values };
export type OpenColumn = Column<unknown[]>;

/** Whether the columns can hold all of a record. */
export function fits(columns: Column[], record: object): boolean {
  let at = 0;
  for (const key in record) if (key !== columns[at++]?.key) return false;
  return true;
}

/** The first record names the columns. */
export function addToColumns(columns: OpenColumn[], record: object): void {
  if (columns.length === 0) for (const key in record) columns.push({ key, values: [] });
  for (let at = 0; at < columns.length; at++) {
    const { key, values } = columns[at]!;
    values.push(record[key as keyof object]);
  }
}

/** A column whose values are all alike needs only one. */
export function shortened({ key, values }: OpenColumn): OpenColumn {
  const [first] = values;
  return { key, values: values.every((value) => value === first) ? [first] : values.slice() };
}

export function recordAt<T>(columns: Column[], place: number): T {
  const record: Record<string, unknown> = {};
  for (let at = 0; at < columns.length; at++) {
    const { key, values } = columns[at]!;
    record[key] = values[place % values.length];
  }
  return record as T;
}
