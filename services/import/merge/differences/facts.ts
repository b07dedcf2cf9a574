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
  /** Set for a plain field: the value of its one fact, which is quicker to get than the fact. */
  readValue?(record: Values, keyOf: KeyOf): Fact['value'] | null;
  /** Makes `to` say about these items what `from` says, which may be nothing. */
  copy(from: Values, to: Values, items: string[], keyOf: KeyOf): void;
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

/** A list's elements under the items that they are, in order. */
export function byItem<Element>(
  aspect: Aspect,
  record: Values,
  keyOf: KeyOf,
): Map<string, Element> {
  const elements = record[aspect.name] as Element[];
  return new Map(aspect.read(record, keyOf).map(({ item }, place) => [item, elements[place]!]));
}

export function listAspect<Element>(
  name: string,
  kind: FieldKind,
  describe: (elements: Element[], record: Values, keyOf: KeyOf) => Fact[],
): Aspect {
  const aspect: Aspect = {
    name,
    kind,
    writes: [name],
    canBeCleared: true,
    read: (record, keyOf) => describe(record[name] as Element[], record, keyOf),
    copy(from, to, items, keyOf) {
      const [theirs, ours] = [byItem(aspect, from, keyOf), byItem(aspect, to, keyOf)];
      for (const item of items) {
        if (theirs.has(item)) ours.set(item, theirs.get(item));
        else ours.delete(item);
      }
      to[name] = [...ours.values()];
    },
  };
  return aspect;
}

/** Puts a list in the order of the file's, with what only it has at the end. */
export function orderLike(aspect: Aspect, from: Values, to: Values, keyOf: KeyOf): void {
  const ours = byItem(aspect, to, keyOf);
  const items = new Set([...byItem(aspect, from, keyOf).keys(), ...ours.keys()]);
  to[aspect.name] = [...items].filter((item) => ours.has(item)).map((item) => ours.get(item));
}
