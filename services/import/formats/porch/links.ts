/** What our own export says of earlier imports. An unfit link is left out: no one wrote it. */
import { z } from 'zod';

import { importFiles, importLinks } from '@/services/database/schema';
import { type Field, fieldsOf } from '@/services/records/fields';
import { type Collection, COLLECTIONS } from '@/types/import-link';
import type { Pace } from '@/utils/pace';

import type { RecordReader } from './records';
import { fieldShapes } from './shapes';
import type { JsonDocument } from '../../file/json-document';
import type { CarriedLinks, ImportedFile } from '../../incoming';
import { asList, asRow, type Row } from '../../values';

type Link = CarriedLinks['links'][number];

/** What a link remembers besides its record. */
const MEMORY = fieldsOf(importLinks).filter(({ isNullable }) => isNullable);
const IMPORTED_FILE = z.object(fieldShapes(fieldsOf(importFiles)));

/** Version 1 has an object for each link, which reads as a block of one. */
const columnOf = (value: unknown): readonly unknown[] => (Array.isArray(value) ? value : [value]);

function fits({ kind }: Field, value: unknown): boolean {
  return kind === 'text' ? typeof value === 'string' : Number.isSafeInteger(value);
}

function addBlock(block: Row, { collection, links }: CarriedLinks, reader: RecordReader): void {
  const recordIds = columnOf(block.recordId);
  const memory = MEMORY.filter(({ name }) => Array.isArray(block[name]));
  columnOf(block.externalId).forEach((key, index) => {
    const recordId = recordIds[index];
    if (typeof key !== 'string' || typeof recordId !== 'string') return;
    const record = reader.placeOf(collection, recordId);
    const link: Link = record === undefined ? { key, record: null, recordId } : { key, record };
    for (const field of memory) {
      const value = (block[field.name] as unknown[])[index];
      if (fits(field, value)) (link as Record<string, unknown>)[field.name] = value;
    }
    links.push(link);
  });
}

export async function readLinks(
  document: JsonDocument,
  reader: RecordReader,
  pace: Pace,
): Promise<CarriedLinks[]> {
  const bySourceAndType = new Map<string, CarriedLinks>();
  const add = (item: unknown): void => {
    const { source, recordType } = asRow(item);
    const collection = recordType as Collection;
    if (typeof source !== 'string' || !COLLECTIONS.includes(collection)) return;
    const name = `${collection} ${source}`;
    const carried = bySourceAndType.get(name) ?? { source, collection, links: [] };
    bySourceAndType.set(name, carried);
    addBlock(asRow(item), carried, reader);
  };
  for await (const blocks of document.batches('importLinks')) await pace.each(blocks, add);
  return [...bySourceAndType.values()];
}

export function readImportedFiles(value: unknown): ImportedFile[] {
  return asList(value).flatMap(
    (item) => IMPORTED_FILE.safeParse(item).data ?? [],
  ) as ImportedFile[];
}
