/** The width that a picture with a name beside it needs, and one with a name under it. */
const ROOM_BESIDE = 104;
const ROOM_UNDER = 62;
const ROOM_FOR_DETAILS = 150;
const ROWS = 2;

/** From a chip that has the card to itself, down to a picture over a short name. */
export type ChipSize = 'whole' | 'half' | 'detailed' | 'named' | 'picture';

/** `shown` chips get a cell each. If that is not everyone, one more cell stands for the rest. */
export type ChipLayout = { size: ChipSize; columns: number; shown: number };

/** How `count` fronters share a box of fixed height. `width` is counted in ordinary-sized text. */
export function layOutChips(count: number, width: number): ChipLayout {
  if (count === 1) return { size: 'whole', columns: 1, shown: 1 };
  if (count === 2 && width >= 2 * ROOM_FOR_DETAILS) {
    return { size: 'half', columns: 2, shown: 2 };
  }
  // Large text leaves a name no room under a picture.
  const most = width < 2 * ROOM_BESIDE ? 1 : Math.floor(width / ROOM_UNDER);
  const columns = Math.min(Math.ceil(count / ROWS), most);
  const cell = width / columns;
  const size =
    cell >= ROOM_FOR_DETAILS || most === 1 ? 'detailed' : cell >= ROOM_BESIDE ? 'named' : 'picture';
  return { size, columns, shown: count > columns * ROWS ? columns * ROWS - 1 : count };
}
