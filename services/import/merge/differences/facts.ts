import type { FieldKind } from '@/services/records/fields';
import type { Collection } from '@/types/import-link';

import type { Target } from '../list-plan';

/** A record in the shape of an incoming one. In one from here, references are ids. */
export type Values = Record<string, unknown>;
export type Mention = { collection: Collection; target: Target };
/** Gives a record the same name on both sides: its key in the file, if it is there. */
export type KeyOf = (mention: Mention) => string;

/** One thing that a record says. An empty field says nothing. */
export type Fact = {
  /** Which of a list it is about. Empty for a plain field. */
  item: string;
  value: string | number | true;
  /** The record that the item or the value stands for. */
  mentions?: Mention | undefined;
  /** The item as the user knows it. */
  label?: string;
};

/** A field, or a list inside a record. */
export type Aspect = {
  name: string;
  kind: FieldKind;
  /** The record's properties that `copy` may change. */
  writes: string[];
  canBeCleared: boolean;
  /** For a list, one fact for each of its items, in order. */
  read(record: Values, keyOf: KeyOf): Fact[];
  /** Makes `to` say about the item what `from` says, which may be nothing. */
  copy(from: Values, to: Values, item: string, keyOf: KeyOf): void;
  /** Set for a list that follows the file's order once its items do. */
  hasOrder?: boolean;
  /** Mends what copying or ordering has left uneven. */
  tidy?(record: Values, inFile: Values): void;
};

/** Tells equal names apart by their place among themselves. */
export function numbered(names: string[]): string[] {
  const seen = new Map<string, number>();
  return names.map((name) => {
    const count = (seen.get(name) ?? 0) + 1;
    seen.set(name, count);
    return `${name}#${count}`;
  });
}

export function placeOf(aspect: Aspect, record: Values, item: string, keyOf: KeyOf): number {
  return aspect.read(record, keyOf).findIndex((fact) => fact.item === item);
}

/** The list with `item` at `place`, at its end for -1, or with no item without what was there. */
export function withItem<Item>(list: Item[], place: number, item: Item | undefined): Item[] {
  if (item === undefined) return list.filter((_, at) => at !== place);
  return place < 0 ? [...list, item] : list.map((old, at) => (at === place ? item : old));
}

export function listAspect<Item>(
  name: string,
  kind: FieldKind,
  describe: (items: Item[], record: Values, keyOf: KeyOf) => Fact[],
): Aspect {
  const aspect: Aspect = {
    name,
    kind,
    writes: [name],
    canBeCleared: true,
    read: (record, keyOf) => describe(record[name] as Item[], record, keyOf),
    copy(from, to, item, keyOf) {
      const theirs = (from[name] as Item[])[placeOf(aspect, from, item, keyOf)];
      to[name] = withItem(to[name] as Item[], placeOf(aspect, to, item, keyOf), theirs);
    },
  };
  return aspect;
}

/** Puts a list in the order of the file's, with what only it has at the end. */
export function orderLike(aspect: Aspect, from: Values, to: Values, keyOf: KeyOf): void {
  const places = new Map(aspect.read(from, keyOf).map(({ item }, place) => [item, place]));
  const items = to[aspect.name] as unknown[];
  to[aspect.name] = aspect
    .read(to, keyOf)
    .map(({ item }, place) => ({ place, rank: places.get(item) ?? places.size }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ place }) => items[place]);
}
