/** What the next import needs to know of this one. */
import { insertFromJson } from '@/services/database/bulk';
import { importFiles } from '@/services/database/schema';
import { fieldsOf } from '@/services/records/fields';
import { writeBlock } from '@/services/records/link-blocks';
import { dropRepeatedKeys, LinkWriter } from '@/services/records/link-writer';
import { type Collection, COLLECTIONS, type ImportLink, LINK_OUTCOME } from '@/types/import-link';

import type { CarriedLink, CarriedLinks, IncomingEntry, Keyed } from '../incoming';
import { columnList, rowMaker } from './rows';
import type { Writer } from './writer';

/** The plan has left out those whose keys are here already. */
async function writeCarried(writer: Writer, carried: CarriedLinks): Promise<void> {
  const [ids, records] = [writer.ids[carried.collection], writer.incoming[carried.collection]];
  const toLink = (link: CarriedLink): ImportLink | null => {
    const { record } = link;
    const recordId = record === null ? link.recordId : ids[record];
    if (typeof recordId !== 'string') return null;
    // What a source brought to the other phone, it did not bring to another record of this one.
    const isAnother = record !== null && recordId !== records.at(record)!.key;
    const outcome = isAnother ? LINK_OUTCOME.found : link.outcome;
    return { ...link, recordId, outcome };
  };
  for (const batch of carried.batches)
    await writer.send(batch.read(), toLink, (links) => writeBlock(writer.session, carried, links));
  if (carried.batches.some(({ length }) => length > 0))
    await dropRepeatedKeys(writer.session, carried);
}

/** Gives each record's link, or null where it has none or is to say what it says already. */
function linkMaker(
  writer: Writer,
  collection: Collection,
): (record: Keyed, index: number) => ImportLink | null {
  const { standing, history, lists } = writer.decisions;
  const { origin, isNews } = standing;
  const list = lists[collection];
  const { ids, fates, unchangedIds, isLeftOut } = list;
  const [newIds, versions] = [writer.ids[collection], writer.decisions.versions[collection]];
  const ofHistory = collection === 'frontEntries' ? history.links : undefined;

  function matched(key: string, index: number): ImportLink | null {
    let link = ofHistory?.get(index);
    if (!link && unchangedIds[index]) return null;
    const earlier = list.linkAt(index);
    if (!link) {
      if (fates[index] !== 'alreadyHere' || ids[index] === null) return null;
      link = earlier ?? { recordId: ids[index]!, outcome: LINK_OUTCOME.found, guessedEnd: null };
      if (isNews && link.outcome === LINK_OUTCOME.goneFromFile)
        link = { ...link, outcome: LINK_OUTCOME.brought };
    }
    // An older file, or a type that was left out, leaves what is remembered as it is.
    const keepsVersion = isLeftOut || (!isNews && earlier?.version);
    const version = (keepsVersion ? earlier?.version : versions[index]) ?? null;
    const { recordId, outcome, guessedEnd } = link;
    const isSame =
      earlier?.isStored &&
      earlier.recordId === recordId &&
      earlier.origin === origin &&
      earlier.outcome === outcome &&
      earlier.version === version &&
      earlier.guessedEnd === guessedEnd;
    return isSame ? null : { key, recordId, origin, outcome, version, guessedEnd };
  }

  const { brought, broughtRunning } = LINK_OUTCOME;
  return (record, index) => {
    const { key } = record;
    if (fates[index] !== 'new') return matched(key, index);
    const outcome = (record as IncomingEntry).endAt === null ? broughtRunning : brought;
    const version = versions[index] ?? null;
    return { key, recordId: newIds[index]!, origin, outcome, version, guessedEnd: null };
  };
}

async function writeListLinks(writer: Writer, collection: Collection): Promise<void> {
  const { session, incoming, decisions } = writer;
  const { rewrittenLinks, forgottenKeys, firstChanged } = decisions.lists[collection];
  const stored = new LinkWriter(session, { source: incoming.source, collection });
  const others = new Map(rewrittenLinks);
  const add = (links: ImportLink[]): Promise<void> => {
    // A record's own link counts before another with its key.
    if (others.size > 0) for (const { key } of links) others.delete(key);
    return stored.add(links);
  };
  await stored.forget(forgottenKeys);
  await writer.send<Keyed, ImportLink>(
    incoming[collection],
    linkMaker(writer, collection),
    add,
    firstChanged,
  );
  await writer.send(
    [...others.values()],
    (link) => ({ ...link, origin: link.origin ?? decisions.standing.origin }),
    add,
  );
  await stored.finish();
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
