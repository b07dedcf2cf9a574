import { addToGroup } from '@/utils/group-by';
import { cutText } from '@/utils/text';

/** The width that a picture with a name beside it needs, and one with a name under it. */
const ROOM_BESIDE = 104;
const ROOM_UNDER = 62;
const ROOM_FOR_DETAILS = 150;
const ROWS = 2;

/** From a chip that has the card to itself, down to a picture over a short name. */
export type ChipSize = 'whole' | 'half' | 'detailed' | 'named' | 'picture';

/** `shown` chips get a cell each. If that is not everyone, one more cell stands for the rest. */
export type ChipLayout = { size: ChipSize; columns: number; rows: number; shown: number };

/** How `count` fronters share a box of fixed height. `width` is counted in ordinary-sized text. */
export function layOutChips(count: number, width: number): ChipLayout {
  if (count === 1) return { size: 'whole', columns: 1, rows: 1, shown: 1 };
  if (count === 2 && width >= 2 * ROOM_FOR_DETAILS) {
    return { size: 'half', columns: 2, rows: 1, shown: 2 };
  }
  // Large text leaves a name no room under a picture.
  const most = width < 2 * ROOM_BESIDE ? 1 : Math.floor(width / ROOM_UNDER);
  const columns = Math.min(Math.ceil(count / ROWS), most);
  const cell = width / columns;
  const size =
    cell >= ROOM_FOR_DETAILS ? 'detailed' : cell >= ROOM_BESIDE || most === 1 ? 'named' : 'picture';
  return { size, columns, rows: ROWS, shown: count > columns * ROWS ? columns * ROWS - 1 : count };
}

/** The start of `rest` that none of the others share, as "Ca" of "Castro" beside "Cole". */
function tellApart(rest: string, others: string[]): string {
  const length = [1, 2].find((n) =>
    others.every((other) => cutText(other, n) !== cutText(rest, n)),
  );
  return cutText(rest, length ?? 3);
}

/** First names, with as much of the rest as tells those apart who share one. */
export function shortenNames(names: string[]): string[] {
  const split = names.map((name) => {
    // A name can begin with a decoration, which alone would say nothing.
    const [first = name, rest = ''] = /^(.*?[\p{L}\p{N}]\S*)\s+(.*)$/u.exec(name)?.slice(1) ?? [];
    return { first, rest };
  });
  const byFirst = new Map<string, typeof split>();
  for (const name of split) addToGroup(byFirst, name.first, name);
  return split.map((name) => {
    const others = byFirst.get(name.first)!.filter((other) => other !== name);
    if (others.length === 0 || !name.rest) return name.first;
    return `${name.first} ${tellApart(
      name.rest,
      others.map(({ rest }) => rest),
    )}`;
  });
}
