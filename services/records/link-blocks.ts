/** The one place that reads and writes the blocks of `import_links`. */
import { type Collection, type ImportLink, LINK_OUTCOME } from '@/types/import-link';

import { RECORDS } from './registry';
import type { Session } from '../database/database';
import type { importLinks } from '../database/schema';

/** One source's links for one type of record. */
export type LinkList = { source: string; collection: Collection };
export type FoundLink = ImportLink & {
  /** Whether its record is still here. */
  isAlive: boolean;
  /** False for one that stands for a match, and is still to be written. */
  isStored: boolean;
};

export const LINKS_PER_BLOCK = 1000;

/** A row for each link, as `link`. Its `value` is the record's id and its `key` the link's place. */
export const EACH_LINK = 'import_links, json_each(record_id) link';

const LISTS = 'external_id, record_id, origin, outcome, version, guessed_end';

/** A block's lists, as JSON. Null stands for a list of nulls. */
export type BlockJson = Record<
  Exclude<keyof typeof importLinks.$inferSelect, 'id' | 'source' | 'recordType'>,
  string | null
>;

export function toBlockJson(links: ImportLink[]): BlockJson {
  const listOf = (value: (link: ImportLink) => unknown): string | null => {
    const values = links.map(value);
    return values.some((one) => one !== null) ? JSON.stringify(values) : null;
  };
  return {
    externalId: listOf((link) => link.key),
    recordId: listOf((link) => link.recordId),
    origin: listOf((link) => link.origin),
    outcome: listOf((link) => link.outcome),
    version: listOf((link) => link.version),
    guessedEnd: listOf((link) => link.guessedEnd),
  };
}

export async function listBlocks({ rows }: Session, list: LinkList): Promise<number[]> {
  const ids = await rows<[number]>(
    'SELECT id FROM import_links WHERE source = ? AND record_type = ? ORDER BY id',
    [list.source, list.collection],
  );
  return ids.flat();
}

export async function readBlockJson({ rows }: Session, id: number): Promise<BlockJson> {
  const [row] = await rows<(string | null)[]>(`SELECT ${LISTS} FROM import_links WHERE id = ?`, [
    id,
  ]);
  const [externalId, recordId, origin, outcome, version, guessedEnd] = row!;
  return { externalId, recordId, origin, outcome, version, guessedEnd } as BlockJson;
}

export async function readBlock(
  session: Session,
  collection: Collection,
  id: number,
): Promise<FoundLink[]> {
  const json = await readBlockJson(session, id);
  const parse = <Name extends keyof ImportLink>(list: string | null): ImportLink[Name][] | null =>
    JSON.parse(list ?? 'null') as ImportLink[Name][] | null;
  const [recordIds, origins] = [parse<'recordId'>(json.recordId)!, parse<'origin'>(json.origin)];
  const [outcomes, versions] = [parse<'outcome'>(json.outcome), parse<'version'>(json.version)];
  const guessedEnds = parse<'guessedEnd'>(json.guessedEnd);
  const links = parse<'key'>(json.externalId)!.map((key, at) => ({
    key,
    recordId: recordIds[at]!,
    origin: origins && origins[at]!,
    outcome: outcomes && outcomes[at]!,
    version: versions && versions[at]!,
    guessedEnd: guessedEnds && guessedEnds[at]!,
    isAlive: true,
    isStored: true,
  }));
  const dead = await session.rows<[number]>(
    `SELECT link.key FROM ${EACH_LINK} WHERE import_links.id = ? AND NOT EXISTS
     (SELECT 1 FROM "${RECORDS[collection].table}" record WHERE record.id = link.value)`,
    [id],
  );
  for (const [at] of dead) links[at]!.isAlive = false;
  return links;
}

/** What one import would write for so many records that it brought, but for their ids. */
export type ExpectedLinks = (length: number) => {
  keys: string[];
  versions: string[];
  origin: number;
};

/**
 * The ids of a block's records, if it says just this and they are all still here. It compares whole
 * lists, far faster than reading them. Null does not prove a change: the ids must also count up.
 */
export async function readIfUnchanged(
  { rows }: Session,
  collection: Collection,
  id: number,
  expected: ExpectedLinks,
): Promise<string[] | null> {
  // Trimming leaves nothing of a list in which every outcome is `brought`.
  const [[length = 0] = []] = await rows<[number]>(
    `SELECT json_array_length(outcome) FROM import_links
     WHERE id = ? AND guessed_end IS NULL AND trim(outcome, '[,${LINK_OUTCOME.brought}]') = ''`,
    [id],
  );
  if (length === 0) return null;
  const { keys, versions, origin } = expected(length);
  const [row] = await rows<[string]>(
    `SELECT record_id FROM import_links
     WHERE id = ? AND external_id = ? AND version = ? AND origin = ? AND record_id =
     (SELECT json_group_array(id) FROM
       (SELECT id FROM "${RECORDS[collection].table}" WHERE id >= record_id->>0 ORDER BY id LIMIT ?))`,
    [
      id,
      ...[keys, versions, Array(length).fill(origin)].map((list) => JSON.stringify(list)),
      length,
    ],
  );
  return row ? (JSON.parse(row[0]) as string[]) : null;
}

/** Adds a block, whose keys must be in no other. With `id`, it takes that block's place. */
export async function writeBlock(
  { rows }: Session,
  { source, collection }: LinkList,
  links: ImportLink[],
  id: number | null = null,
): Promise<void> {
  if (links.length === 0) return void (await rows('DELETE FROM import_links WHERE id = ?', [id]));
  const { externalId, recordId, origin, outcome, version, guessedEnd } = toBlockJson(links);
  await rows(
    `REPLACE INTO import_links (id, source, record_type, ${LISTS}) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, source, collection, externalId, recordId, origin, outcome, version, guessedEnd],
  );
}
