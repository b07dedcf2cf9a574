/** A record that is here is never filled in, so what the file's says beyond it has to be told. */
import { inJsonChunks } from '@/services/database/bulk';

import type { Findings } from '../findings';
import type { Incoming } from '../incoming';
import type { Here, Matches } from './here';

// Each reads `[id, ...texts]` for a record of the file, and counts those with a text not here.
const ENTRIES_SAYING_MORE = `SELECT count(*) FROM json_each(?) theirs
  CROSS JOIN front_entries ours ON ours.id = theirs.value->>0
  WHERE EXISTS (SELECT 1 FROM json_each(theirs.value) said WHERE said.key > 0
    AND instr(coalesce(status, '') || coalesce(notes, ''), said.value) = 0)`;
const PROFILES_SAYING_MORE = `SELECT count(*) FROM json_each(?) theirs
  CROSS JOIN members ours ON ours.id = theirs.value->>0
  WHERE EXISTS (SELECT 1 FROM json_each(theirs.value) said WHERE said.key > 0
    AND instr(coalesce(pronouns, '') || coalesce(description, '') || coalesce(helps, ''), said.value) = 0
    AND said.value NOT IN (SELECT role.value FROM json_each(roles) role)
    AND said.value NOT IN (SELECT field.value->>'value' FROM json_each(custom_fields) field))`;

/** Not those that an earlier import linked: where they differ, that was told or is an edit. */
async function countSayingMore<T>(
  here: Here,
  sql: string,
  records: T[],
  { ids, linked }: Matches,
  textsOf: (record: T) => (string | null)[],
): Promise<number> {
  let count = 0;
  await inJsonChunks(
    records,
    (record, index) => {
      if (ids[index] === null || linked[index]) return null;
      const texts = textsOf(record).filter(Boolean);
      return texts.length > 0 ? [ids[index], ...texts] : null;
    },
    async (json) => (count += (await here.rows<[number]>(sql, [json]))[0]?.[0] ?? 0),
    here.pace,
  );
  return count;
}

export async function reportTextLeftBehind(
  here: Here,
  incoming: Incoming,
  { members, frontEntries }: Record<'members' | 'frontEntries', Matches>,
  findings: Findings,
): Promise<void> {
  const profiles = await countSayingMore(
    here,
    PROFILES_SAYING_MORE,
    incoming.members,
    members,
    ({ pronouns, description, helps, roles, customFields }) => [
      ...[pronouns, description, helps, ...roles],
      ...customFields.map(({ value }) => value),
    ],
  );
  const entries = await countSayingMore(
    here,
    ENTRIES_SAYING_MORE,
    incoming.frontEntries,
    frontEntries,
    ({ status, notes }) => [status, notes],
  );
  findings.notBroughtOver('importing.left.textOfMatchedProfile', profiles);
  findings.notBroughtOver('importing.left.textOfMatchedEntry', entries);
}
