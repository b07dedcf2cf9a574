type Item = Record<string, unknown>;

/** Three states of one value: when the draft began, as the person left it, and as stored now. */
export type Versions<Value> = { from: Value; to: Value; now: Value };

export function isSame(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}

/** Items by name. Those of one name, such as blank lines, are told apart by counting. */
function byName<Value>(items: Value[], nameOf: (item: Value) => unknown): Map<string, Value> {
  const counts = new Map<unknown, number>();
  return new Map(
    items.map((item) => {
      const name = nameOf(item);
      const count = counts.get(name) ?? 0;
      counts.set(name, count + 1);
      return [`${count}:${String(name)}`, item];
    }),
  );
}

/** The names of `main` in order, with each further name of `other` after the one it followed. */
function interleave(main: string[], other: string[]): string[] {
  const first: string[] = [];
  const followers = new Map(main.map((name): [string, string[]] => [name, []]));
  let run = first;
  for (const name of other) {
    const next = followers.get(name);
    if (next) run = next;
    else run.push(name);
  }
  return [...first, ...main.flatMap((name) => [name, ...(followers.get(name) ?? [])])];
}

function mergeItems<Value>(
  versions: Versions<Value[]>,
  nameOf: (item: Value) => unknown,
  mergeItem: (from: Value | undefined, to: Value, now: Value) => Value = (_from, to) => to,
): Value[] {
  const from = byName(versions.from, nameOf);
  const to = byName(versions.to, nameOf);
  const now = byName(versions.now, nameOf);
  const wasReordered = !isSame(
    [...from.keys()].filter((name) => to.has(name)),
    [...to.keys()].filter((name) => from.has(name)),
  );
  const names = wasReordered
    ? interleave([...to.keys()], [...now.keys()])
    : interleave([...now.keys()], [...to.keys()]);

  return names.flatMap((name) => {
    const [before, typed, stored] = [from.get(name), to.get(name), now.get(name)];
    if (typed !== undefined && stored !== undefined) return [mergeItem(before, typed, stored)];
    // Removed on one side: it goes only if the other side left it as it was.
    const survivor = (typed ?? stored) as Value;
    return isSame(survivor, before) ? [] : [survivor];
  });
}

/** Merges piece by piece, so that where both sides rewrote a piece, both versions stay. */
export function mergeText({ from, to, now }: Versions<string>, separator: string): string {
  if (from === now) return to;
  const split = (text: string): string[] => (text ? text.split(separator) : []);
  const pieces = { from: split(from), to: split(to), now: split(now) };
  return mergeItems(pieces, (piece) => piece).join(separator);
}

function mergeProperties(from: Item | undefined, to: Item, now: Item): Item {
  const merged = { ...now };
  for (const [name, typed] of Object.entries(to)) {
    const [before, stored] = [from?.[name], now[name]];
    if (isSame(typed, before)) continue;
    merged[name] =
      typeof typed === 'string' && typeof stored === 'string'
        ? mergeText({ from: String(before ?? ''), to: typed, now: stored }, '\n')
        : typed;
  }
  return merged;
}

/** Merges a list of ids, or of objects that are told apart by their property `itemKey`. */
export function mergeList(versions: Versions<unknown[]>, itemKey?: string): unknown[] {
  if (isSame(versions.from, versions.now)) return versions.to;
  if (itemKey === undefined) return mergeItems(versions, (id) => id);
  return mergeItems(versions as Versions<Item[]>, (item) => item[itemKey], mergeProperties);
}
