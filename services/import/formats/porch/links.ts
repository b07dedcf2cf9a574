/** What our own export says of earlier imports. An unfit link is left out: no one wrote it. */
import { z } from 'zod';

import { importFiles } from '@/services/database/schema';
import { fieldsOf } from '@/services/records/fields';
import { LINKS_PER_BLOCK } from '@/services/records/link-blocks';
import { type Collection, COLLECTIONS, type LinkOutcome } from '@/types/import-link';
import type { Pace } from '@/utils/pace';

import type { RecordReader } from './records';
import { fieldShapes } from './shapes';
import type { JsonDocument } from '../../file/json-document';
import type { CarriedLink, CarriedLinks, ImportedFile, LinkBatch } from '../../incoming';
import { asList, asRow, type Row } from '../../values';

/** The record is its place in the file, or its id if it was deleted. What it remembers is unchecked. */
type LinkRow = [key: string, record: number | string, ...remembered: unknown[]];

const IMPORTED_FILE = z.object(fieldShapes(fieldsOf(importFiles)));

/** Version 1 has an object for each link, which reads as a block of one. */
const columnOf = (value: unknown): readonly unknown[] => (Array.isArray(value) ? value : [value]);
const asInteger = (value: unknown): number | null =>
  Number.isSafeInteger(value) ? (value as number) : null;

function toRows(block: Row, collection: Collection, reader: RecordReader): LinkRow[] {
  const recordIds = columnOf(block.recordId);
  const memory = [block.origin, block.outcome, block.version, block.guessedEnd].map(asList);
  return columnOf(block.externalId).flatMap((key, index): LinkRow[] => {
    const recordId = recordIds[index];
    if (typeof key !== 'string' || typeof recordId !== 'string') return [];
    const record = reader.placeOf(collection, recordId) ?? recordId;
    return [[key, record, ...memory.map((column) => column[index])]];
  });
}

function toLink([key, record, origin, outcome, version, guessedEnd]: LinkRow): CarriedLink {
  return {
    key,
    record: typeof record === 'number' ? record : null,
    recordId: typeof record === 'string' ? record : null,
    origin: asInteger(origin),
    outcome: asInteger(outcome) as LinkOutcome | null,
    version: typeof version === 'string' ? version : null,
    guessedEnd: asInteger(guessedEnd),
  };
}

/** Links wait as text, which takes a third of the memory that half a million objects would. */
function toBatch(rows: LinkRow[]): LinkBatch {
  const text = JSON.stringify(rows);
  return { length: rows.length, read: () => (JSON.parse(text) as LinkRow[]).map(toLink) };
}

export async function readLinks(
  document: JsonDocument,
  reader: RecordReader,
  pace: Pace,
): Promise<CarriedLinks[]> {
  const kinds = new Map<string, CarriedLinks & { waiting: LinkRow[] }>();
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
    for (const row of toRows(block, collection, reader)) {
      if (kind.waiting.push(row) === LINKS_PER_BLOCK) endBatch();
    }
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
