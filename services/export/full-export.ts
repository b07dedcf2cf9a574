import { EXPORT_FORMAT } from '@/constants/export-format';
import { MAX_BYTES } from '@/constants/file-limits';
import type { Context } from '@/services/context';
import type { Session } from '@/services/database/database';
import { type FileStore, FOLDERS } from '@/services/device/file-store';
import { SINGLE_RECORD_NAMES, SINGLE_RECORDS } from '@/services/records/registry';
import { readSettings } from '@/services/settings/settings.service';
import { portableSettingsSchema } from '@/types/settings';
import { AppError } from '@/utils/app-error';
import { toBase64 } from '@/utils/base64';
import { Pace, type TaskOptions } from '@/utils/pace';

import {
  type Exported,
  isoTime,
  LISTS,
  readImportLinks,
  readSingleRecord,
} from './full-export-lists';

export type FullExportOptions = TaskOptions & {
  /** The way out for a system whose photos would make the file too large to be read back. */
  withoutPhotos?: boolean;
};

/** The records, in the form in which they wait to be written. */
type Content = { members: Exported[]; rest: Uint8Array[] };

/** The share of the progress bar that reading the records takes. */
const READING = 0.5;
const encoder = new TextEncoder();

async function readPersonalParts(session: Session, files: FileStore | null): Promise<Exported> {
  const parts: Exported = {};
  for (const name of SINGLE_RECORD_NAMES) {
    const record = await readSingleRecord(session, SINGLE_RECORDS[name]);
    if (record && 'photoUri' in record) {
      const photo = await files?.read(String(record.photoUri)).catch(() => null);
      record.photoBase64 = photo ? toBase64(photo) : null;
      delete record.photoUri;
    }
    parts[name] = record;
  }
  return { ...parts, settings: portableSettingsSchema.parse(await readSettings(session)) };
}

/** Reads every record in one turn with the database, so that the file shows one moment. */
async function readContent(
  session: Session,
  photos: FileStore | null,
  pace: Pace,
): Promise<Content> {
  const content: Content = { members: [], rest: [] };
  let sizeBytes = 0;
  const add = (text: string): void => {
    const bytes = encoder.encode(text);
    checkSize((sizeBytes += bytes.length));
    content.rest.push(bytes);
  };

  const { members, ...others } = LISTS;
  await members(session, (page) => content.members.push(...page), pace);
  const lists = Object.entries({ ...others, importLinks: readImportLinks });
  for (const [index, [name, readList]] of lists.entries()) {
    let pages = 0;
    add(`],\n"${name}":[`);
    const addPage = (page: Exported[]): void =>
      add((pages++ ? ',' : '') + JSON.stringify(page).slice(1, -1));
    await readList(session, addPage, pace);
    pace.progress((READING * (index + 1)) / lists.length);
  }
  add(`],\n${JSON.stringify(await readPersonalParts(session, photos)).slice(1)}\n`);
  return content;
}

function checkSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BYTES.json) throw new AppError('importing.errors.exportTooLarge');
}

/**
 * The full export as UTF-8 JSON in pieces, with only one photo in memory at a time. One that would
 * be too large to be read back is refused before its first piece.
 */
export async function* exportFull(
  { db, files, now }: Context,
  options: FullExportOptions = {},
): AsyncGenerator<Uint8Array> {
  const pace = new Pace(options);
  const { members, rest } = await db.read((session) =>
    readContent(session, options.withoutPhotos ? null : files, pace),
  );
  const stored = options.withoutPhotos ? [] : await files.list(FOLDERS.photos);
  const photoSizes = new Map(
    stored.map((file) => [`${FOLDERS.photos}/${file.name}`, file.sizeBytes]),
  );

  const header = JSON.stringify({ ...EXPORT_FORMAT, exportedAt: isoTime(now()) });
  const opening = encoder.encode(`${header.slice(0, -1)},\n"members":[`);
  let sizeBytes = rest.reduce((sum, piece) => sum + piece.length, opening.length);
  const profiles = await pace.map(members, ({ photoUri, ...member }, index) => {
    const path = String(photoUri);
    // A photo whose file is lost must not keep everything else from being exported.
    const photoBytes = photoSizes.get(path);
    const fields = JSON.stringify(member).slice(0, -1);
    const start = encoder.encode(`${index ? ',\n' : ''}${fields},"photoBase64":`);
    sizeBytes += start.length + 'null}'.length + Math.ceil((photoBytes ?? 0) / 3) * 4;
    return { start, path: photoBytes ? path : null };
  });
  checkSize(sizeBytes);

  yield opening;
  for (const [index, { start, path }] of profiles.entries()) {
    yield start;
    yield encoder.encode(path ? `"${toBase64(await files.read(path))}"}` : 'null}');
    pace.progress(READING + ((1 - READING) * index) / profiles.length);
    await pace.breathe();
  }
  for (const piece of rest) {
    yield piece;
    await pace.breathe();
  }
  pace.progress(1);
}
