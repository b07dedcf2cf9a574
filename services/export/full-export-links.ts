/** What the full export says of earlier imports. See docs/maintainers/export-format.md. */
import { importFiles } from '@/services/database/schema';
import { fieldsOf } from '@/services/records/fields';
import {
  type FoundLink,
  readBlock,
  readBlockJson,
  toBlockJson,
} from '@/services/records/link-blocks';
import { type Collection, OWN_SOURCE } from '@/types/import-link';

import { fieldsJson, objectJson } from './json-sql';
import type { SteadyReader } from './steady-reader';

/** Importing this export makes these links again by itself. */
function isImplied({ key, recordId, isAlive }: FoundLink): boolean {
  return recordId === '' || (key === recordId && isAlive);
}

/** Blocks of links, each with a list for every column that has a value in it. */
export async function* linkBlocks(
  reader: SteadyReader,
  onBlock: () => void,
): AsyncGenerator<string> {
  const blocks = await reader.rows<[number, string, Collection]>(
    'SELECT id, source, record_type FROM import_links ORDER BY source, record_type, id',
  );
  for (const [id, source, recordType] of blocks) {
    const json = await reader.read(async (session) => {
      if (source !== OWN_SOURCE) return readBlockJson(session, id);
      const links = await readBlock(session, recordType, id);
      return toBlockJson(links.filter((link) => !isImplied(link)));
    });
    const lists = Object.entries(json).map(([name, list]) => (list ? `,"${name}":${list}` : ''));
    if (json.externalId)
      yield `${JSON.stringify({ source, recordType }).slice(0, -1)}${lists.join('')}}`;
    onBlock();
  }
}

export async function importedFiles(reader: SteadyReader): Promise<string[]> {
  const rows = await reader.rows<[string]>(
    `SELECT ${objectJson(fieldsJson(fieldsOf(importFiles)))} FROM import_files
     WHERE source <> ? ORDER BY source, fingerprint`,
    [OWN_SOURCE],
  );
  return rows.flat();
}
