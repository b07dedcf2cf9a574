/** What the next import needs to know of this one. */
import { type BulkRow, insertFromJson, JSON_ROWS } from '@/services/database/bulk';
import type { SqlValue } from '@/services/database/driver';
import { importFiles } from '@/services/database/schema';
import { fieldsOf } from '@/services/records/fields';
import { type Collection, COLLECTIONS, LINK_OUTCOME } from '@/types/import-link';

import type { CarriedLink, CarriedLinks, IncomingEntry, Keyed } from '../incoming';
import { columnList, rowMaker } from './rows';
import type { Writer } from './writer';
import type { Link } from '../merge/links';

/** Takes the source, the type, an origin for rows that give none, and the rows. */
const WRITE_LINKS = `REPLACE INTO import_links
  (source, record_type, external_id, record_id, outcome, version, guessed_end, origin)
  SELECT ?, ?, value->>0, value->>1, value->>2, value->>3, value->>4, coalesce(value->>5, ?)
  FROM ${JSON_ROWS}`;
/** The same for most of a first import, whose rows are short. */
const WRITE_BROUGHT = `REPLACE INTO import_links
  (source, record_type, origin, external_id, record_id, version, outcome)
  SELECT ?, ?, ?, value->>0, value->>1, value->>2, coalesce(value->>3, ${LINK_OUTCOME.brought})
  FROM ${JSON_ROWS}`;

const toRow = (link: Partial<Link> & Keyed, recordId: string): BulkRow => [
  link.key,
  recordId,
  link.outcome ?? null,
  link.version ?? null,
  link.guessedEnd ?? null,
  link.origin ?? null,
];

async function writeCarried(
  writer: Writer,
  { source, collection, batches }: CarriedLinks,
): Promise<void> {
  const carriedRow = (link: CarriedLink): BulkRow | null => {
    const id = link.record === null ? link.recordId : writer.ids[collection][link.record];
    if (typeof id !== 'string') return null;
    // What a source brought to the other phone, it did not bring to another record of this one.
    const isAnother = link.record !== null && id !== writer.incoming[collection][link.record]!.key;
    return toRow(isAnother ? { ...link, outcome: LINK_OUTCOME.found } : link, id);
  };
  for (const batch of batches)
    await writer.send(WRITE_LINKS, [source, collection, null], batch.read(), carriedRow);
}

/** The links of the records that come over just as the file has them. */
function writeBrought(writer: Writer, collection: Collection, params: SqlValue[]): Promise<void> {
  const [ids, versions] = [writer.ids[collection], writer.decisions.versions[collection]];
  return writer.sendNew(WRITE_BROUGHT, params, collection, (record, index) => {
    const row = [record.key, ids[index]!, versions[index] ?? null];
    return (record as IncomingEntry).endAt === null ? [...row, LINK_OUTCOME.broughtRunning] : row;
  });
}

/** The links of the others, where they are to say something else than they do. */
function writeMatched(writer: Writer, collection: Collection, params: SqlValue[]): Promise<void> {
  const { standing, history, lists } = writer.decisions;
  const { origin, isNews } = standing;
  const { ids, fates, links, isLeftOut } = lists[collection];
  const versions = writer.decisions.versions[collection];
  const ofHistory =
    collection === 'frontEntries' && history.links.size > 0 ? history.links : undefined;

  return writer.send<Keyed>(WRITE_LINKS, params, writer.incoming[collection], ({ key }, index) => {
    const earlier = links[index];
    let link = ofHistory?.get(index);
    if (!link) {
      if (fates[index] !== 'alreadyHere' || ids[index] === null) return null;
      link = earlier ?? { recordId: ids[index]!, outcome: LINK_OUTCOME.found, guessedEnd: null };
      if (isNews && link.outcome === LINK_OUTCOME.goneFromFile)
        link = { ...link, outcome: LINK_OUTCOME.brought };
    }
    // An older file, or a type that was left out, leaves what is remembered as it is.
    const keepsVersion = isLeftOut || (!isNews && earlier?.version);
    const version = (keepsVersion ? earlier?.version : versions[index]) ?? null;
    const isSame =
      link === earlier &&
      earlier.isStored &&
      earlier.version === version &&
      earlier.origin === origin;
    return isSame ? null : [key, link.recordId, link.outcome, version, link.guessedEnd];
  });
}

async function writeListLinks(writer: Writer, collection: Collection): Promise<void> {
  const { session, incoming, decisions } = writer;
  const { rewrittenLinks, forgottenKeys } = decisions.lists[collection];
  const params = [incoming.source, collection, decisions.standing.origin];
  if (forgottenKeys.length > 0) {
    await session.rows(
      `DELETE FROM import_links WHERE source = ? AND record_type = ?
       AND external_id IN (SELECT value FROM json_each(?))`,
      [incoming.source, collection, JSON.stringify(forgottenKeys)],
    );
  }
  await writer.send(WRITE_LINKS, params, rewrittenLinks, (link) => toRow(link, link.recordId));
  await writeBrought(writer, collection, params);
  await writeMatched(writer, collection, params);
}

export async function writeLinks(writer: Writer): Promise<void> {
  const { incoming, decisions } = writer;
  for (const carried of decisions.missingLinks) await writeCarried(writer, carried);
  for (const collection of COLLECTIONS) await writeListLinks(writer, collection);

  const { standing, versions, isWholeFile } = decisions;
  const files = [...(incoming.own?.importedFiles ?? [])];
  if (isWholeFile && incoming.members.length > 0) {
    const { source, fileTime } = incoming;
    const { fingerprint, outlines, systemProfile: profileVersion } = versions;
    const file = { source, origin: standing.origin, fileTime, profileVersion };
    files.push({ ...file, fingerprint });
    if (standing.isNews) files.push({ ...file, fingerprint: outlines.inThisLanguage });
  }
  const fields = fieldsOf(importFiles);
  const toFileRow = rowMaker(fields, writer.idsFor);
  await writer.runFor(
    insertFromJson('import_files', columnList([], fields), 'INSERT OR IGNORE'),
    files.map((file) => toFileRow([], file)),
  );
}
