import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';

import { AppError } from '@/utils/app-error';

import { checkSize } from '../../file/unreadable';
import type { Zip, ZipEntry } from '../../file/zip';
import { asText, type ForeignFile, type Row } from '../toolkit';

/** The columns by which each table is known, whatever its file is called. The first fit counts. */
const TELLING_COLUMNS = {
  userInfo: ['username', 'alter_term'],
  systems: ['sys_id', 'sys_alias'],
  alters: ['alt_id', 'sys_id', 'name'],
  journals: ['j_id', 'alt_id'],
  posts: ['j_id', 'body'],
  bdaPlan: ['before', 'during', 'after'],
  innerWorlds: ['u_id', 'key', 'value'],
  rules: ['u_id', 'rule'],
  wishlist: ['user_id', 'wish'],
  communalJournals: ['system_id', 'body'],
  categories: ['u_id', 'f_order'],
  threads: ['topic_id', 'body'],
  threadPosts: ['thread_id', 'body'],
};
type TableName = keyof typeof TELLING_COLUMNS;
export type Tables = Partial<Record<TableName, Row[]>>;

const LIGHTHOUSE_ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const SEPARATOR = /[,;\t|]/;
/** A spreadsheet may put a title or a `sep=` line above the header, but not pages of them. */
const HEADER_WITHIN = 4000;

const columnName = (cell: string): string =>
  cell.replaceAll('"', '').trim().toLowerCase().replaceAll(' ', '_');

function tableOf(line: string): TableName | undefined {
  const columns = line.split(SEPARATOR).map(columnName);
  return (Object.keys(TELLING_COLUMNS) as TableName[]).find((name) =>
    TELLING_COLUMNS[name].every((column) => columns.includes(column)),
  );
}

export function startsWithTable(head: Uint8Array): boolean {
  const [line = ''] = legacyHookDecode(head).split('\n');
  return !/^\s*[[{]/.test(line) && tableOf(line) !== undefined;
}

/** UTF-8 or UTF-16, or else what Excel's plain "CSV" is in western Europe and the Americas. */
function decode(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes);
  const isLegacy = text.includes('\ufffd') && !/[^\0-\x7f\ufffd]/.test(text);
  return (isLegacy ? legacyHookDecode(bytes, 'windows-1252') : text).replace(/\r\n?/g, '\n');
}

/**
 * A spreadsheet's row of totals, or a remark under the table, has its label in the first column.
 * A record has one of Lighthouse's ids, or more than a number in another telling column.
 */
function isRecord(row: Row, name: TableName, firstColumn: string | undefined): boolean {
  return (
    TELLING_COLUMNS[name].some(
      (column) => column !== firstColumn && /[^\d\s.,]/.test(asText(row[column]) ?? ''),
    ) || Object.values(row).some((cell) => LIGHTHOUSE_ID.test(asText(cell) ?? ''))
  );
}

async function readTable(entry: ZipEntry, file: ForeignFile): Promise<Tables | null> {
  checkSize(entry.sizeBytes, 'json');
  const text = decode(await entry.read(file.pace));
  const header = text.slice(0, HEADER_WITHIN).split('\n').find(tableOf);
  const name = header && tableOf(header);
  if (!name) return text.trim() ? null : {};

  const { data, errors, meta } = Papa.parse<Row>(text.slice(text.indexOf(header)), {
    header: true,
    delimiter: SEPARATOR.exec(header)?.[0],
    newline: '\n',
    skipEmptyLines: 'greedy',
    transformHeader: (cell, place) => columnName(cell) || `#${place}`,
  });
  if (errors.some(({ type }) => type === 'Quotes')) {
    throw new AppError('formatFindings.refusals.brokenTable', { name: entry.baseName });
  }
  const firstColumn = meta.fields?.find((column) => !column.startsWith('#'));
  const records = data.filter((row) => isRecord(row, name, firstColumn));
  const strays = data.length - records.length;
  file.findings.skipped(null, 'importing.skipped.unreadable', strays, entry.baseName);
  return { [name]: records };
}

/** The rows of each of Lighthouse's tables that the zip holds. An empty table has no header. */
export async function readTables(zip: Zip, file: ForeignFile): Promise<Tables> {
  let tables: Tables = {};
  for (const entry of zip.entries.filter(({ baseName }) => /\.(csv|tsv|txt)$/i.test(baseName))) {
    const table = await readTable(entry, file);
    const isCopy = Object.keys(table ?? {}).some((name) => name in tables);
    if (table && !isCopy) tables = { ...tables, ...table };
    else file.findings.skipped(null, 'formatFindings.skipped.otherTables', 1, entry.baseName);
    await file.pace.breathe();
  }
  return tables;
}
