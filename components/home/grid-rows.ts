import type { ListedMember } from '@/services/members/member-list.service';
import { NOT_SURE_ID } from '@/utils/not-sure';
import { searchMatcher } from '@/utils/text';

/** Past this many members the grid is longer than a screen or so, and gets ways to narrow it. */
const LARGE_SYSTEM = 12;
const RECENT_TILES = 10;

export type GridRow =
  | { kind: 'tiles'; members: ListedMember[] }
  | { kind: 'recent' | 'customFrontTiles'; members: ListedMember[] }
  | { kind: 'customFronts'; isEmpty: boolean }
  | { kind: 'members' | 'firstMember' };

export type GridView = {
  columns: number;
  search: string;
  /** The members of the chosen group, if one is chosen. */
  inGroup: ReadonlySet<string> | undefined;
  recentIds: string[];
  showsCustomFronts: boolean;
};

/** "Not sure who" has its place on the front card instead. */
export function hasTile({ id, archived }: ListedMember): boolean {
  return !archived && id !== NOT_SURE_ID;
}

export function isLargeSystem(members: ListedMember[]): boolean {
  return (
    members.filter(({ archived, isCustomFront }) => !archived && !isCustomFront).length >
    LARGE_SYSTEM
  );
}

/** `members` come by name already. */
function favoritesFirst(members: ListedMember[]): ListedMember[] {
  return [...members.filter((one) => one.favorite), ...members.filter((one) => !one.favorite)];
}

function tileRows(members: ListedMember[], columns: number): GridRow[] {
  const ordered = favoritesFirst(members);
  return Array.from({ length: Math.ceil(ordered.length / columns) }, (_, row) => ({
    kind: 'tiles',
    members: ordered.slice(row * columns, (row + 1) * columns),
  }));
}

/** What Home's list holds. Nothing in it depends on who is fronting, so a switch moves nothing. */
export function gridRows(members: ListedMember[], view: GridView): GridRow[] {
  const { columns, search, inGroup, recentIds, showsCustomFronts } = view;
  const active = members.filter(hasTile);
  if (search.trim() || inGroup) {
    const matches = searchMatcher(search);
    return tileRows(
      active.filter(({ id, name }) => (inGroup?.has(id) ?? true) && matches(name)),
      columns,
    );
  }

  const people = active.filter((member) => !member.isCustomFront);
  const customFronts = active.filter((member) => member.isCustomFront);
  const peopleRows: GridRow[] =
    people.length > 0
      ? [{ kind: 'members' }, ...tileRows(people, columns)]
      : [{ kind: 'firstMember' }];
  const heading: GridRow = { kind: 'customFronts', isEmpty: customFronts.length === 0 };
  const unfolded = showsCustomFronts ? customFronts : [];
  if (active.length === 0) return peopleRows;
  if (!isLargeSystem(members)) return [...peopleRows, heading, ...tileRows(unfolded, columns)];

  // Under hundreds of tiles, "Asleep" would be out of reach: custom fronts get one row on top.
  const byId = new Map(active.map((member) => [member.id, member]));
  const recent = recentIds.flatMap((id) => byId.get(id) ?? []).slice(0, RECENT_TILES);
  const recentRows: GridRow[] = recent.length > 0 ? [{ kind: 'recent', members: recent }] : [];
  const customRows: GridRow[] =
    unfolded.length > 0 ? [{ kind: 'customFrontTiles', members: favoritesFirst(unfolded) }] : [];
  return [...recentRows, heading, ...customRows, ...peopleRows];
}
