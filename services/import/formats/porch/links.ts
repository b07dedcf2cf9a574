/** What our own export says of earlier imports. An unfit link is left out: no one wrote it. */
import { z } from 'zod';

import { importFiles } from '@/services/database/schema';
import { fieldsOf } from '@/services/records/fields';
import { LINKS_PER_BLOCK } from '@/services/records/link-blocks';
import { type Collection, COLLECTIONS, type LinkOutcome } from '@/types/import-link';
import { addToColumns, type Column, type OpenColumn, recordAt, shortened } from '@/utils/columns';
import type { Pace } from '@/utils/pace';

import type { RecordReader } from './records';
import { fieldShapes } from './shapes';
import type { JsonDocument } from '../../file/json-document';
import type { CarriedLink, CarriedLinks, ImportedFile, LinkBatch } from '../../incoming';
import { asList, asRow, type Row } from '../../values';

const IMPORTED_FILE = z.object(fieldShapes(fieldsOf(importFiles)));

/** Version 1 has an object for each link, which reads as a block of one. */
const columnOf = (value: unknown): readonly unknown[] => (Array.isArray(value) ? value : [value]);
const asInteger = (value: unknown): number | null =>
  Number.isSafeInteger(value) ? (value as number) : null;

function eachLink(
  block: Row,
  collection: Collection,
  reader: RecordReader,
  visit: (link: CarriedLink) => void,
): void {
  const recordIds = columnOf(block.recordId);
  const [origins, outcomes] = [asList(block.origin), asList(block.outcome)];
  const [versions, guessedEnds] = [asList(block.version), asList(block.guessedEnd)];
  columnOf(block.externalId).forEach((key, index) => {
    const [recordId, version] = [recordIds[index], versions[index]];
    if (typeof key !== 'string' || typeof recordId !== 'string') return;
    const record = reader.placeOf(collection, recordId) ?? null;
    visit({
      key,
      record,
      recordId: record === null ? recordId : null,
      origin: asInteger(origins[index]),
      outcome: asInteger(outcomes[index]) as LinkOutcome | null,
      version: typeof version === 'string' ? version : null,
      guessedEnd: asInteger(guessedEnds[index]),
    });
  });
}

/** Links wait as text, which takes a quarter of the memory that half a million objects would. */
function toBatch(links: OpenColumn[]): LinkBatch {
  const length = links[0]?.values.length ?? 0;
  // Joining gives one flat string. One long JSON text is kept in pieces, and copied when it is read.
  const text = links.map((column) => JSON.stringify(shortened(column))).join();
  const read = (): CarriedLink[] => {
    const columns = JSON.parse(`[${text}]`) as Column[];
    return Array.from({ length }, (_, place) => recordAt(columns, place));
  };
  return { length, read };
}

export async function readLinks(
  document: JsonDocument,
  reader: RecordReader,
  pace: Pace,
): Promise<CarriedLinks[]> {
  const kinds = new Map<string, CarriedLinks & { waiting: OpenColumn[] }>();
  const add = (item: unknown): void => {
    const block = asRow(item);
    const { source } = block;
    const collection = block.recordType as Collection;
    if (typeof source !== 'string' || !COLLECTIONS.includes(collection)) return;
    const name = `${collection} ${source}`;
    const kind = kinds.get(name) ?? { source, collection, batches: [], waiting: [] };
    kinds.set(name, kind);
    const endBatch = (): void => {
      if (kind.waiting.length > 0) kind.batches.push(toBatch(kind.waiting.splice(0)));
    };
    eachLink(block, collection, reader, (link) => {
      addToColumns(kind.waiting, link);
      if (kind.waiting[0]!.values.length === LINKS_PER_BLOCK) endBatch();
    });
    // A block is stored as it came, so that the next export is the same as this one.
    if (Array.isArray(block.externalId)) endBatch();
  };
  for await (const blocks of document.batches('importLinks')) await pace.each(blocks, add);
  return [...kinds.values()].map(({ waiting, batches, ...kind }) => ({
    ...kind,
    batches: [...batches, toBatch(waiting)],
  }));
}

export function readImportedFiles(value: unknown): ImportedFile[] {
  return asList(value).flatMap(
    (item) => IMPORTED_FILE.safeParse(item).data ?? [],
  ) as ImportedFile[];
}
