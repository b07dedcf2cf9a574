/** The full export, written from the registry. docs/maintainers/export-format.md describes it. */
import { EXPORT_FORMAT } from '@/constants/export-format';
import type { Context } from '@/services/context';
import { type RecordKind, RECORDS, SINGLE_RECORDS } from '@/services/records/registry';
import { readSettings } from '@/services/settings/settings.service';
import { COLLECTIONS } from '@/types/import-link';
import { portableSettingsSchema } from '@/types/settings';
import { toBase64 } from '@/utils/base64';
import { Pace, type TaskOptions } from '@/utils/pace';

import { importedFiles, linkBlocks } from './full-export-links';
import { fieldsJson, objectJson, partJson } from './json-sql';
import { encoded, isoTime, listText } from './json-text';
import { SteadyReader } from './steady-reader';
import { listStoredPhotos } from './stored-photos';

type Job = {
  reader: SteadyReader;
  /** The JSON for the photo at a path. */
  photoJson(path: string | null): Promise<string>;
  /** Call it after each page. */
  onStep(): void;
};

/** The records of one kind, a page of them at a time, or one at a time where they have photos. */
async function* recordRuns(
  { table, fields, parts }: RecordKind,
  first: Record<string, string>,
  { reader, photoJson, onStep }: Job,
): AsyncGenerator<string | null> {
  const photo = fields.find(({ kind }) => kind === 'photo');
  const json = objectJson({
    ...first,
    ...fieldsJson(fields.filter((field) => field !== photo)),
    ...Object.fromEntries(Object.entries(parts).map(([name, part]) => [name, partJson(part)])),
  });
  const select = photo ? `${json}, ${photo.column}` : `group_concat(${json}, ',')`;
  for await (const rows of reader.pages<[string, string | null]>({ table, key: 'rowid', select })) {
    for (const [text, path] of rows) {
      yield photo ? `${text.slice(0, -1)},"photoBase64":${await photoJson(path)}}` : text;
    }
    onStep();
  }
}

async function startJob(context: Context, pace: Pace): Promise<Job> {
  const reader = new SteadyReader(context.db, pace);
  const pages = await reader.countPages(Object.values(RECORDS).map(({ table }) => table));
  const blocks = await reader.rows('SELECT id FROM import_links');
  const photos = await listStoredPhotos(context);
  const onStep = pace.inSteps(pages + blocks.length + photos.size);
  async function photoJson(path: string | null): Promise<string> {
    if (!path || !photos.has(path)) return 'null';
    onStep();
    await pace.breathe();
    return `"${toBase64(await context.files.read(path))}"`;
  }
  return { reader, photoJson, onStep };
}

async function* exportText(context: Context, pace: Pace): AsyncGenerator<string> {
  const job = await startJob(context, pace);
  // The reader knows by these first keys that it can take the file in pieces.
  yield JSON.stringify({ ...EXPORT_FORMAT, exportedAt: isoTime(context.now()) }).slice(0, -1);
  for (const name of COLLECTIONS) {
    yield* listText(name, recordRuns(RECORDS[name], { id: 'json_quote(id)' }, job));
  }
  yield* listText('importLinks', linkBlocks(job.reader, job.onStep));
  yield* listText('importedFiles', await importedFiles(job.reader));
  for (const [name, kind] of Object.entries(SINGLE_RECORDS)) {
    const record = await recordRuns(kind, {}, job).next();
    yield `,\n"${name}":${record.value ?? 'null'}`;
  }
  const settings = portableSettingsSchema.parse(await job.reader.read(readSettings));
  yield `,\n"settings":${JSON.stringify(settings)}}\n`;
  pace.progress(1);
}

/** UTF-8 JSON in pieces, with one page of records or one photo in memory at a time. */
export function exportFull(context: Context, options?: TaskOptions): AsyncGenerator<Uint8Array> {
  return encoded(exportText(context, new Pace(options)));
}
