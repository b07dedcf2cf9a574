import { timeJson } from '../json-sql';
import { type Contents, SYSTEM_ID_KEY } from './contents';

// Left out when empty, which keeps 100,000 entries under the 32 MiB that Prism reads.
const ifFilled = (name: string, column: string): string =>
  `iif(${column} IS NULL, '', ',"${name}":' || json_quote(${column}))`;

const PERIOD = `format(
  '{"id":%s,"system_id":%s,"started_at":%s,"ended_at":%s%s%s,"source_kind":"interval",' ||
    '"assignments":[{"member_id":%s,"front_role":"%s"}]}',
  json_quote(id), (SELECT value FROM local_state WHERE key = '${SYSTEM_ID_KEY}'),
  ${timeJson('start_at')}, ${timeJson('end_at')},
  ${ifFilled('status', 'status')}, ${ifFilled('note', 'notes')},
  json_quote(member_id), iif(is_primary, 'primary', 'co_front'))`;

/** One period for each front entry, oldest first, a page of them at a time. */
export async function* periodRuns(
  { reader }: Contents,
  onPage: () => void,
): AsyncGenerator<string | null> {
  const query = { table: 'front_entries', key: 'start_at', select: `group_concat(${PERIOD}, ',')` };
  for await (const [[run] = [null]] of reader.pages<[string | null]>(query)) {
    yield run;
    onPage();
  }
}
