import { inJsonChunks } from '@/services/database/bulk';
import { RECORDS } from '@/services/records/registry';
import { type Collection, OWN_SOURCE } from '@/types/import-link';

import type { CarriedLinks, Incoming, Keyed } from '../incoming';
import { type Here, Matches } from './here';

/** Finds the record that each key is linked to, if that record is still here. */
export async function followLinks(
  here: Here,
  source: string,
  collection: Collection,
  records: readonly Keyed[],
): Promise<Matches> {
  const matches = new Matches(records.length);
  const table = RECORDS[collection].table;
  if (records.length === 0 || !(await here.hasAny(table))) return matches;

  const byLink = `(SELECT record.id FROM import_links link JOIN "${table}" record
    ON record.id = link.record_id
    WHERE link.source = ? AND link.record_type = ? AND link.external_id = wanted.value)`;
  const byId = `(SELECT id FROM "${table}" WHERE id = wanted.value)`;
  const found = source === OWN_SOURCE ? `coalesce(${byId}, ${byLink})` : byLink;
  const sql = `SELECT json_group_array(${found}) FROM json_each(?) wanted`;

  let next = 0;
  await inJsonChunks(
    records,
    ({ key }) => key,
    async (keys) => {
      const [row] = await here.rows<[string]>(sql, [source, collection, keys]);
      const ids = JSON.parse(row?.[0] ?? '[]') as (string | null)[];
      for (let index = 0; index < ids.length; index++, next++) {
        if (ids[index] === null) continue;
        matches.ids[next] = ids[index]!;
        matches.linked[next] = 1;
      }
    },
    here.pace,
  );
  return matches;
}

/**
 * Pass 1. Records of our own export also match through the links that they carry, so two installs
 * that imported the same file know each other's records. Adds to `missingLinks` those not here yet.
 */
export async function matchByLink(
  here: Here,
  incoming: Incoming,
  collection: Collection,
  missingLinks: CarriedLinks[],
): Promise<Matches> {
  const matches = await followLinks(here, incoming.source, collection, incoming[collection]);
  for (const carried of incoming.own?.links ?? []) {
    if (carried.collection !== collection) continue;
    const { ids } = await followLinks(here, carried.source, collection, carried.links);
    const missing: CarriedLinks['links'] = [];
    await here.pace.each(carried.links, (link, index) => {
      const id = ids[index] ?? null;
      if (id === null) missing.push(link);
      else if (link.record !== null) matches.ids[link.record] ??= id;
    });
    if (missing.length > 0) missingLinks.push({ ...carried, links: missing });
  }
  return matches;
}
