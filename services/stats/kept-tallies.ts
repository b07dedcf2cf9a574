import type { TimeRange } from '@/types/model';

import type { Session } from '../database/database';

import type { Tally } from './tally';

// The one place that knows the `front_tallies` table. It is a cache, not the user's data, so it
// stands outside the schema: it is made on first use and made anew whenever it is not as written
// here. Triggers forget every tally that ends after a changed entry starts, whoever writes it.

const forgetAfter = (instant: string): string =>
  `BEGIN DELETE FROM front_tallies WHERE to_at > ${instant}; END`;

const DEFINITIONS = [
  `CREATE TABLE front_tallies
    (to_at INTEGER NOT NULL, from_at INTEGER NOT NULL, left_out TEXT NOT NULL, tally TEXT NOT NULL)`,
  'CREATE UNIQUE INDEX front_tallies_by_end ON front_tallies (to_at, from_at, left_out)',
  `CREATE TRIGGER front_tallies_on_insert AFTER INSERT ON front_entries
    ${forgetAfter('NEW.start_at')}`,
  `CREATE TRIGGER front_tallies_on_update
    AFTER UPDATE OF member_id, start_at, end_at ON front_entries
    ${forgetAfter('min(OLD.start_at, NEW.start_at)')}`,
  `CREATE TRIGGER front_tallies_on_delete AFTER DELETE ON front_entries
    ${forgetAfter('OLD.start_at')}`,
];
const OWN_OBJECTS = `FROM sqlite_schema WHERE name GLOB 'front_tallies*'`;

/** A migration that rebuilds `front_entries` drops the triggers, and the tallies then go stale. */
async function isGuarded({ rows }: Session): Promise<boolean> {
  const stored = (await rows<[string]>(`SELECT sql ${OWN_OBJECTS}`)).flat();
  return DEFINITIONS.every((definition) => stored.includes(definition));
}

async function makeAnew({ rows }: Session): Promise<void> {
  for (const [type, name] of await rows<[string, string]>(`SELECT type, name ${OWN_OBJECTS}`)) {
    await rows(`DROP ${type} IF EXISTS "${name}"`);
  }
  for (const definition of DEFINITIONS) await rows(definition);
}

/** Each block's tally without the members left out, or undefined where none is kept. */
export async function readKeptTallies(
  session: Session,
  blocks: TimeRange[],
  leftOut: string[],
): Promise<(Tally | undefined)[]> {
  const tallies = blocks.map((): Tally | undefined => undefined);
  if (blocks.length === 0 || !(await isGuarded(session))) return tallies;
  const rows = await session.rows<[number, string]>(
    `SELECT block.key, tally FROM json_each(?) block CROSS JOIN front_tallies
     ON to_at = block.value->>'to' AND from_at = block.value->>'from' AND left_out = ?`,
    [JSON.stringify(blocks), JSON.stringify(leftOut)],
  );
  for (const [index, tally] of rows) tallies[index] = JSON.parse(tally) as Tally;
  return tallies;
}

/** Only in the transaction that counted them, or a write could come between. */
export async function keepTallies(
  session: Session,
  counted: { block: TimeRange; tally: Tally }[],
  leftOut: string[],
): Promise<void> {
  if (!(await isGuarded(session))) await makeAnew(session);
  const key = JSON.stringify(leftOut);
  // Tallies without an earlier set of custom fronts will not be asked for again.
  if (leftOut.length > 0) {
    await session.rows(`DELETE FROM front_tallies WHERE left_out NOT IN ('[]', ?)`, [key]);
  }
  for (const { block, tally } of counted) {
    await session.rows('INSERT INTO front_tallies VALUES (?, ?, ?, ?)', [
      block.to,
      block.from,
      key,
      JSON.stringify(tally),
    ]);
  }
}
