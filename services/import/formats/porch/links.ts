/** What our own export says of earlier imports. An unfit link is left out: no one wrote it. */
import { z } from 'zod';

import { importFiles, importLinks } from '@/services/database/schema';
import { type Field, fieldsOf } from '@/services/records/fields';
import { type Collection, COLLECTIONS } from '@/types/import-link';
import type { Pace } from '@/utils/pace';

import type { RecordReader } from './records';
import { fieldShapes } from './shapes';
import type { JsonDocument } from '../../file/json-document';
import type { CarriedLink, CarriedLinks, ImportedFile, LinkBatch } from '../../incoming';
import { asList, asRow, type Row } from '../../values';

/** The record is its place in the file, or its id if it was deleted. Then come the `MEMORY` columns. */
type LinkRow = [key: string, record: number | string, remembered: unknown[]];

const LINKS_PER_BATCH = 1000;
/** What a link remembers besides its record. */
const MEMORY = fieldsOf(importLinks).filter(({ isNullable }) => isNullable);
const IMPORTED_FILE = z.object(fieldShapes(fieldsOf(importFiles)));

/** Version 1 has an object for each link, which reads as a block of one. */
const columnOf = (value: unknown): readonly unknown[] => (Array.isArray(value) ? value : [value]);

function fits({ kind }: Field, value: unknown): boolean {
  return kind === 'text' ? typeof value === 'string' : Number.isSafeInteger(value);
}

function toRows(block: Row, collection: Collection, reader: RecordReader): LinkRow[] {
  const recordIds = columnOf(block.recordId);
  const memory = MEMORY.map(({ name }) => asList(block[name]));
  return columnOf(block.externalId).flatMap((key, index): LinkRow[] => {
    const recordId = recordIds[index];
    if (typeof key !== 'string' || typeof recordId !== 'string') return [];
    const remembered = memory.map((column) => column[index]);
    return [[key, reader.placeOf(collection, recordId) ?? recordId, remembered]];
  });
}

function toLink([key, record, remembered]: LinkRow): CarriedLink {
  const link: CarriedLink & Record<string, unknown> =
    typeof record === 'number' ? { key, record } : { key, record: null, recordId: record };
  MEMORY.forEach((field, index) => {
    if (fits(field, remembered[index])) link[field.name] = remembered[index];
  });
  return link;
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
    const { source, recordType } = asRow(item);
    const collection = recordType as Collection;
    if (typeof source !== 'string' || !COLLECTIONS.includes(collection)) return;
    const name = `${collection} ${source}`;
    const kind = kinds.get(name) ?? { source, collection, batches: [], waiting: [] };
    kinds.set(name, kind);
    for (const row of toRows(asRow(item), collection, reader)) {
      if (kind.waiting.push(row) === LINKS_PER_BATCH)
        kind.batches.push(toBatch(kind.waiting.splice(0)));
    }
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
