import type { TimeRange } from '@/types/model';

import type { Scope } from './selection';
import type { Tally } from './tally';
import type { Session } from '../database/database';

// The one place that knows the `front_tallies` table. It is a cache, not the user's data, so it
// stands outside the schema: it is made on first use and made anew whenever it is not as written
// here. Triggers forget the blocks that a change of an entry touches, whoever writes it.

/** Part of each tally's key. Raise it when the same entries would give another tally. */
const COUNTING_RULE = 2;

const endOf = (row: 'OLD' | 'NEW'): string => `coalesce(${row}.end_at, ${Number.MAX_SAFE_INTEGER})`;
// An entry that ends just as a block starts decides whether that instant is a switch.
const meets = (from: string, to: string): string => `(to_at > ${from} AND from_at <= ${to})`;
const meetsEntry = (row: 'OLD' | 'NEW'): string => meets(`${row}.start_at`, endOf(row));
const meetsMove = (before: string, after: string): string =>
  `(${before} != ${after} AND ${meets(`min(${before}, ${after})`, `max(${before}, ${after})`)})`;

const DEFINITIONS = [
  `CREATE TABLE front_tallies
    (to_at INTEGER NOT NULL, from_at INTEGER NOT NULL, rule TEXT NOT NULL, tally TEXT NOT NULL)`,
  'CREATE UNIQUE INDEX front_tallies_by_end ON front_tallies (to_at, from_at, rule)',
  `CREATE TRIGGER front_tallies_on_insert AFTER INSERT ON front_entries
    BEGIN DELETE FROM front_tallies WHERE ${meetsEntry('NEW')}; END`,
  `CREATE TRIGGER front_tallies_on_delete AFTER DELETE ON front_entries
    BEGIN DELETE FROM front_tallies WHERE ${meetsEntry('OLD')}; END`,
  // The first test only lets SQLite start from the right place in the index.
  `CREATE TRIGGER front_tallies_on_update
    AFTER UPDATE OF member_id, start_at, end_at ON front_entries
    BEGIN DELETE FROM front_tallies WHERE to_at > min(OLD.start_at, NEW.start_at)
      AND (${meetsEntry('OLD')} OR ${meetsEntry('NEW')})
      AND (OLD.member_id != NEW.member_id OR ${meetsMove('OLD.start_at', 'NEW.start_at')}
        OR ${meetsMove(endOf('OLD'), endOf('NEW'))}); END`,
];
const OWN_OBJECTS = `FROM sqlite_schema WHERE name GLOB 'front_tallies*'`;

/** A migration that rebuilds `front_entries` drops the triggers, and the cache then goes stale. */
async function isGuarded({ rows }: Session): Promise<boolean> {
  const stored = (await rows<[string]>(`SELECT sql ${OWN_OBJECTS}`)).flat();
  return DEFINITIONS.every((definition) => stored.includes(definition));
}

/** Removes the cache with its triggers, which a write of many entries would fire for each. */
export async function dropTallies({ rows }: Session): Promise<void> {
  for (const [type, name] of await rows<[string, string]>(`SELECT type, name ${OWN_OBJECTS}`)) {
    await rows(`DROP ${type} IF EXISTS "${name}"`);
  }
}

/** How a tally was counted, and without whom. */
const ruleOf = (leftOut: string[]): string => JSON.stringify([COUNTING_RULE, ...leftOut]);

/** Each block's tally, or undefined where there is none. */
export async function readTallies(
  session: Session,
  blocks: TimeRange[],
  scope: Scope,
): Promise<(Tally | undefined)[]> {
  const canBeCached = blocks.length > 0 && (await isGuarded(session));
  const texts = new Map(
    canBeCached
      ? await session.rows<[number, string]>(
          `SELECT block.key, tally FROM json_each(?) block CROSS JOIN front_tallies
           ON to_at = block.value->>'to' AND from_at = block.value->>'from' AND rule = ?`,
          [JSON.stringify(blocks), ruleOf(scope.memberIds)],
        )
      : [],
  );
  return blocks.map((_, index) => {
    const text = texts.get(index);
    return text === undefined ? undefined : (JSON.parse(text) as Tally);
  });
}

/** Call it in each transaction that is going to store tallies. */
export async function openTallyCache(session: Session, scope: Scope): Promise<void> {
  if (!(await isGuarded(session))) {
    await dropTallies(session);
    for (const definition of DEFINITIONS) await session.rows(definition);
  }
  // Tallies by an earlier rule, or without an earlier set of custom fronts, are of no more use.
  const [everyone, asked] = [ruleOf([]), ruleOf(scope.memberIds)];
  await (everyone === asked
    ? session.rows('DELETE FROM front_tallies WHERE rule->>0 != ?', [COUNTING_RULE])
    : session.rows('DELETE FROM front_tallies WHERE rule NOT IN (?, ?)', [everyone, asked]));
}

/** Only in the transaction that counted it, or a write could come between. */
export async function storeTally(
  { rows }: Session,
  block: TimeRange,
  scope: Scope,
  tally: Tally,
): Promise<void> {
  await rows('REPLACE INTO front_tallies VALUES (?, ?, ?, ?)', [
    block.to,
    block.from,
    ruleOf(scope.memberIds),
    JSON.stringify(tally),
  ]);
}

/** Only after `openTallyCache`. */
export async function hasTally(
  { rows }: Session,
  block: TimeRange,
  scope: Scope,
): Promise<boolean> {
  const found = await rows(
    'SELECT 1 FROM front_tallies WHERE to_at = ? AND from_at = ? AND rule = ?',
    [block.to, block.from, ruleOf(scope.memberIds)],
  );
  return found.length > 0;
}
