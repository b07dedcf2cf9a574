/** What the full export says of earlier imports. See docs/maintainers/export-format.md. */
import { importFiles, importLinks } from '@/services/database/schema';
import { type Field, fieldsOf } from '@/services/records/fields';
import { RECORDS } from '@/services/records/registry';
import { type ImportLink, OWN_SOURCE } from '@/types/import-link';

import { columnJson, fieldsJson, objectJson } from './json-sql';
import type { SteadyReader } from './steady-reader';

/** A block's links share their source and type, so those are written once. */
const COLUMNS = fieldsOf(importLinks).filter(
  ({ name }) => !['source', 'recordType'].includes(name),
);

function columnIfUsed(field: Field): string {
  const pair = `',"${field.name}":' || ${columnJson(field)}`;
  return `iif(count(${field.column}), ${pair}, '')`;
}

/** Importing this export makes these links again by itself. */
function isImplied(type: ImportLink['recordType']): string {
  const exists = `EXISTS (SELECT 1 FROM "${RECORDS[type].table}" WHERE id = record.record_id)`;
  return `record_id = '' OR (external_id = record_id AND ${exists})`;
}

/** Blocks of links, each with a list for every column that has a value in it. */
export async function* linkBlocks(
  reader: SteadyReader,
  onPage: () => void,
): AsyncGenerator<string> {
  const kinds = await reader.rows<[string, ImportLink['recordType']]>(
    'SELECT DISTINCT source, record_type FROM import_links ORDER BY source, record_type',
  );
  for (const [source, recordType] of kinds) {
    const pages = reader.pages<[string]>({
      table: 'import_links',
      key: 'external_id',
      select: `concat(${COLUMNS.map(columnIfUsed).join(', ')})`,
      scope: { where: 'source = ? AND record_type = ?', params: [source, recordType] },
      filter: source === OWN_SOURCE ? `NOT (${isImplied(recordType)})` : undefined,
    });
    const opening = JSON.stringify({ source, recordType }).slice(0, -1);
    for await (const [[columns] = []] of pages) {
      if (columns) yield `${opening}${columns}}`;
      onPage();
    }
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
