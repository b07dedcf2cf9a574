/** What the next import needs to know of this one. */
import { type BulkRow, insertFromJson } from '@/services/database/bulk';
import { importFiles } from '@/services/database/schema';
import { fieldsOf } from '@/services/records/fields';
import { type Collection, COLLECTIONS, LINK_OUTCOME } from '@/types/import-link';

import type { CarriedLinks, IncomingEntry, Keyed } from '../incoming';
import { columnList, rowMaker } from './rows';
import type { Writer } from './writer';
import type { EntryLink } from '../merge/history/entry-links';
import type { Link } from '../merge/links';

const COLUMNS =
  'source, record_type, external_id, record_id, outcome, version, guessed_end, origin';
const PICKS = 'value->>0, value->>1, value->>2, value->>3, value->>4';
/** Takes the source, the type, an origin for rows that give none, and the rows. */
const WRITE_LINKS = `REPLACE INTO import_links (${COLUMNS})
  SELECT ?, ?, ${PICKS}, coalesce(value->>5, ?) FROM json_each(?)`;

const toRow = (link: Partial<Link> & Keyed, recordId: string): BulkRow => [
  link.key,
  recordId,
  link.outcome ?? null,
  link.version ?? null,
  link.guessedEnd ?? null,
  link.origin ?? null,
];

function writeCarried(writer: Writer, { source, collection, links }: CarriedLinks): Promise<void> {
  return writer.send(WRITE_LINKS, [source, collection, null], links, (link) => {
    const id = link.record === null ? link.recordId : writer.ids[collection][link.record];
    return typeof id === 'string' ? toRow(link, id) : null;
  });
}

/** For a record that the history has no word on. */
function plainLink(
  writer: Writer,
  collection: Collection,
  record: Keyed,
  index: number,
): EntryLink | null {
  const list = writer.decisions.lists[collection];
  const recordId = writer.ids[collection][index];
  const earlier = list.links[index];
  if (!recordId) return null;
  if (list.isNew(index)) {
    const runsOn = (record as IncomingEntry).endAt === null;
    return {
      recordId,
      outcome: runsOn ? LINK_OUTCOME.broughtRunning : LINK_OUTCOME.brought,
      guessedEnd: null,
    };
  }
  if (!earlier) return { recordId, outcome: LINK_OUTCOME.found, guessedEnd: null };
  const isBack = earlier.outcome === LINK_OUTCOME.goneFromFile && writer.decisions.standing.isNews;
  return isBack ? { ...earlier, outcome: LINK_OUTCOME.brought } : earlier;
}

async function writeListLinks(writer: Writer, collection: Collection): Promise<void> {
  const { session, incoming, decisions } = writer;
  const { standing, versions, history } = decisions;
  const { links, isLeftOut, rewrittenLinks, forgottenKeys } = decisions.lists[collection];
  const params = [incoming.source, collection, standing.origin];
  if (forgottenKeys.length > 0) {
    await session.rows(
      'DELETE FROM import_links WHERE source = ? AND record_type = ? AND external_id IN (SELECT value FROM json_each(?))',
      [incoming.source, collection, JSON.stringify(forgottenKeys)],
    );
  }
  await writer.send(WRITE_LINKS, params, rewrittenLinks, (link) => toRow(link, link.recordId));

  const ofHistory =
    collection === 'frontEntries' && history.links.size > 0 ? history.links : undefined;
  await writer.send<Keyed>(WRITE_LINKS, params, incoming[collection], (record, index) => {
    const link = ofHistory?.get(index) ?? plainLink(writer, collection, record, index);
    if (!link) return null;
    const { recordId, outcome, guessedEnd } = link;
    const earlier = links[index];
    // An older file, or a type that was left out, leaves what is remembered as it is.
    const keepsVersion = isLeftOut || (!standing.isNews && earlier?.version);
    const version = (keepsVersion ? earlier?.version : versions[collection][index]) ?? null;
    const isSame =
      earlier?.isStored &&
      earlier.recordId === recordId &&
      earlier.outcome === outcome &&
      earlier.guessedEnd === guessedEnd &&
      earlier.version === version &&
      earlier.origin === standing.origin;
    return isSame ? null : [record.key, recordId, outcome, version, guessedEnd];
  });
}

export async function writeLinks(writer: Writer): Promise<void> {
  const { incoming, decisions } = writer;
  for (const carried of decisions.missingLinks) await writeCarried(writer, carried);
  for (const collection of COLLECTIONS) await writeListLinks(writer, collection);

  const { standing, versions, isWholeFile } = decisions;
  const files = [...(incoming.own?.importedFiles ?? [])];
  if (isWholeFile && incoming.members.length > 0) {
    const { source, fileTime } = incoming;
    const { fingerprint, systemProfile: profileVersion } = versions;
    files.push({ source, fingerprint, origin: standing.origin, fileTime, profileVersion });
  }
  const fields = fieldsOf(importFiles);
  const toFileRow = rowMaker(fields, writer.idsFor);
  await writer.runFor(
    insertFromJson('import_files', columnList([], fields), 'INSERT OR IGNORE'),
    files.map((file) => toFileRow([], file)),
  );
}
