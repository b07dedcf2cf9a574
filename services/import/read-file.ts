import { strFromU8 } from 'fflate';

import type { PickedFile } from '@/services/device/picked-file';
import { AppError } from '@/utils/app-error';
import { Cancelled, Pace } from '@/utils/pace';

import { checkJsonStart, readJsonEntry, readJsonFile } from './file/json';
import { checkSize, unreadable } from './file/unreadable';
import { depthOf, openZip, type Zip, type ZipEntry } from './file/zip';
import type { Format, Reading, ZipPlace } from './format';
import { FORMATS } from './formats';
import type { ReadFile } from './incoming';
import { isRow } from './values';

const HEAD_BYTES = 64;
/** The start of a zip with entries, and of an empty one. */
const ZIP_MAGIC = ['PK\x03\x04', 'PK\x05\x06'];

function readDocument(
  json: unknown,
  reading: Reading,
  place: ZipPlace | null,
): Promise<ReadFile> | undefined {
  if (!isRow(json)) return undefined;
  const format = FORMATS.find((candidate) => candidate.json?.matches(json));
  return format?.json?.read(json, reading, place);
}

/** Where two exports share a folder, as Octocon's do, the larger holds more. */
function documentsIn({ entries }: Zip): ZipEntry[] {
  return entries
    .filter(({ baseName }) => /\.json$/i.test(baseName))
    .sort((a, b) => depthOf(a) - depthOf(b) || b.sizeBytes - a.sizeBytes);
}

async function firstRead(
  read: (format: Format<ReadFile>) => Promise<ReadFile | null> | undefined,
): Promise<ReadFile | null> {
  for (const format of FORMATS) {
    const data = await read(format);
    if (data) return data;
  }
  return null;
}

async function readZip(zip: Zip, reading: Reading): Promise<ReadFile> {
  const claimed = await firstRead((format) => format.readZip?.(zip, reading));
  if (claimed) return claimed;

  // A stray broken document is no reason to refuse a good one beside it.
  let firstFailure: AppError | undefined;
  for (const entry of documentsIn(zip)) {
    const json = await readJsonEntry(entry, reading.pace).catch((error: unknown) => {
      if (!(error instanceof AppError) || error instanceof Cancelled) throw error;
      firstFailure ??= error;
    });
    await reading.pace.breathe();
    const data = await readDocument(json, reading, { zip, folder: entry.folder });
    if (data) return data;
  }
  if (firstFailure) throw firstFailure;

  const pictures = await firstRead((format) => format.readZipWithoutData?.(zip, reading));
  if (!pictures) throw unreadable('unknownApp');
  return pictures;
}

/** For where no one can be asked: one try of a passphrase, and a file's first system. */
export function unattended(passphrase?: string, pace = new Pace()): Reading {
  return {
    pace,
    async askPassphrase(afterWrongOne) {
      if (afterWrongOne) throw unreadable('wrongPassphrase');
      if (passphrase === undefined) throw unreadable('needsPassphrase');
      return passphrase;
    },
    askSystem: async () => 0,
  };
}

/** Finds a file's format from its content and reads it. Every refusal is an `AppError`. */
export async function readFile(file: PickedFile, reading: Reading): Promise<ReadFile> {
  if (file.sizeBytes === 0) throw unreadable('empty');
  const head = await file.read(0, HEAD_BYTES);

  const binary = FORMATS.find((format) => format.binary?.matches(head))?.binary;
  const isZip = ZIP_MAGIC.includes(strFromU8(head.subarray(0, 4), true));
  if (binary || isZip) {
    checkSize(file.sizeBytes, 'archive');
    return binary ? binary.read(file, reading) : readZip(await openZip(file), reading);
  }

  // A video picked by mistake is told apart without reading it all.
  checkJsonStart(new TextDecoder().decode(head));
  const json = await readJsonFile(file, reading.pace);
  await reading.pace.breathe();
  const data = await readDocument(json, reading, null);
  if (!data) throw unreadable('unknownApp');
  return data;
}
