import type { TimeRange } from '@/types/model';

import type { Session } from '../database/database';
import type { SqlValue } from '../database/driver';

// The one place that knows the `front_tallies` table. It is a cache, not the user's data, so it
// stands outside the schema: it is made on first use and made anew whenever it is not as written
// here. Triggers forget every block that ends after a changed entry starts, whoever writes it.
// When the shape of a tally or a page changes, change a definition too, so that none is misread.

const forgetAfter = (instant: string): string =>
  `BEGIN DELETE FROM front_tallies WHERE to_at > ${instant}; END`;

const DEFINITIONS = [
  `CREATE TABLE front_tallies
    (to_at INTEGER NOT NULL, from_at INTEGER NOT NULL, kind TEXT NOT NULL, body TEXT NOT NULL)`,
  'CREATE UNIQUE INDEX front_tallies_by_end ON front_tallies (to_at, from_at, kind)',
  `CREATE TRIGGER front_tallies_on_insert AFTER INSERT ON front_entries
    ${forgetAfter('NEW.start_at')}`,
  `CREATE TRIGGER front_tallies_on_update
    AFTER UPDATE OF member_id, start_at, end_at ON front_entries
    ${forgetAfter('min(OLD.start_at, NEW.start_at)')}`,
  `CREATE TRIGGER front_tallies_on_delete AFTER DELETE ON front_entries
    ${forgetAfter('OLD.start_at')}`,
];
const OWN_OBJECTS = `FROM sqlite_schema WHERE name GLOB 'front_tallies*'`;

/** A migration that rebuilds `front_entries` drops the triggers, and what is kept then goes stale. */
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

/** A page of entries, or a tally without the members listed. */
export type Kind = 'page' | string[];

async function readColumn<Value extends SqlValue>(
  session: Session,
  column: 'body' | 'to_at',
  blocks: TimeRange[],
  kind: Kind,
): Promise<Map<number, Value>> {
  if (blocks.length === 0 || !(await isGuarded(session))) return new Map();
  const rows = await session.rows<[number, Value]>(
    `SELECT block.key, kept.${column} FROM json_each(?) block CROSS JOIN front_tallies kept
     ON to_at = block.value->>'to' AND from_at = block.value->>'from' AND kind = ?`,
    [JSON.stringify(blocks), JSON.stringify(kind)],
  );
  return new Map(rows);
}

/** What is kept for each block, or undefined where nothing is. */
export async function readKept<Value>(
  session: Session,
  blocks: TimeRange[],
  kind: Kind,
): Promise<(Value | undefined)[]> {
  const texts = await readColumn<string>(session, 'body', blocks, kind);
  return blocks.map((_, index) => {
    const text = texts.get(index);
    return text === undefined ? undefined : (JSON.parse(text) as Value);
  });
}

export async function findUnkept(
  session: Session,
  blocks: TimeRange[],
  kind: Kind,
): Promise<TimeRange[]> {
  const kept = await readColumn(session, 'to_at', blocks, kind);
  return blocks.filter((_, index) => !kept.has(index));
}

/** Only in the transaction that counted them, or a write could come between. */
export async function keep(
  session: Session,
  counted: { block: TimeRange; value: object }[],
  kind: Kind,
): Promise<void> {
  if (!(await isGuarded(session))) await makeAnew(session);
  const key = JSON.stringify(kind);
  // Tallies without an earlier set of custom fronts will not be asked for again.
  if (kind !== 'page' && kind.length > 0) {
    await session.rows(`DELETE FROM front_tallies WHERE kind NOT IN ('"page"', '[]', ?)`, [key]);
  }
  for (const { block, value } of counted) {
    await session.rows('INSERT OR REPLACE INTO front_tallies VALUES (?, ?, ?, ?)', [
      block.to,
      block.from,
      key,
      JSON.stringify(value),
    ]);
  }
}
