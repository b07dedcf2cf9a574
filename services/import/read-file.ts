import { MAX_BYTES, MAX_NESTING, MEGABYTE } from '@/constants/file-limits';
import type { PickedFile } from '@/services/device/picked-file';
import { Pace } from '@/utils/pace';

import { type Content, contentOf, toFile } from './file/content';
import { formatOfJson, identify, readDocument } from './file/identify';
import { openGzip } from './file/inflate';
import { readStreamed } from './file/json-document';
import { openProtected } from './file/passphrase';
import { isUnreadable, unreadable } from './file/unreadable';
import { openZip, type ZipEntry, zipOfEntries } from './file/zip';
import { surveyZip } from './file/zip-survey';
import type { Format, Reading, ZipPlace } from './format';
import { FORMATS } from './formats';
import type { ReadFile } from './incoming';
import { asRow } from './values';

/** What lies around a content. */
type Surroundings = {
  /** The nearest zip that it is in. */
  place: ZipPlace | null;
  /** Those of picture zips beside it, or beside an archive that it is in. */
  pictures: ZipEntry[];
  /** How many archives it is in. */
  archives: number;
};

function oneArchiveDeeper(around: Surroundings): Surroundings {
  const levels = MAX_NESTING.archives;
  if (around.archives === levels) throw unreadable('tooManyArchives', { levels });
  return { ...around, archives: around.archives + 1 };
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

async function readZip(
  file: PickedFile,
  reading: Reading,
  around: Surroundings,
): Promise<ReadFile> {
  const whole = await openZip(file);
  const { exports, pictureZips, failure } = await surveyZip(whole, reading.pace);
  const names = exports.map(({ entries: [first] }) => first.path);
  const chosen = exports[names.length > 1 ? await reading.askExport(names) : 0];

  const leftOut = new Set([
    ...pictureZips.keys(),
    ...exports.flatMap((one) => (one === chosen ? [] : one.entries)),
  ]);
  const pictures = [...around.pictures, ...[...pictureZips.values()].flat()];
  const zip = zipOfEntries([...pictures, ...whole.entries.filter((entry) => !leftOut.has(entry))]);
  const claimed = await firstRead((format) => format.readZip?.(zip, reading));
  if (claimed) return claimed;

  if (chosen && !chosen.isLoose) {
    const [document] = chosen.entries;
    const place = { zip, folder: document.folder };
    try {
      return await readContent(document, reading, { ...around, pictures, place });
    } catch (error) {
      if (!isUnreadable(error, 'unknownApp')) throw error;
    }
  }
  if (failure && !chosen?.isLoose) throw failure;
  const withoutData = await firstRead((format) => format.readZipWithoutData?.(zip, reading));
  if (!withoutData) throw unreadable('unknownApp');
  return withoutData;
}

async function readGzip(
  file: PickedFile,
  reading: Reading,
  around: Surroundings,
): Promise<ReadFile> {
  try {
    return await readContent(await openGzip(file), reading, around);
  } catch (error) {
    // A gzip states its size in its last bytes, so one that is cut short states any size at all.
    if (!isUnreadable(error, 'jsonTooLarge', 'archiveTooLarge', 'unpackedTooLarge')) throw error;
    throw unreadable('gzipTooLarge', { megabytes: MAX_BYTES.json / MEGABYTE });
  }
}

async function readContent(
  content: Content,
  reading: Reading,
  around: Surroundings,
): Promise<ReadFile> {
  const { pace } = reading;
  const { kind, format } = await identify(content, pace);
  switch (kind) {
    case 'zip':
      return readZip(await toFile(content, pace), reading, oneArchiveDeeper(around));
    case 'gzip':
      return readGzip(await toFile(content, pace), reading, oneArchiveDeeper(around));
    case 'age': {
      const inside = oneArchiveDeeper(around);
      return readContent(await openProtected(content, reading), reading, inside);
    }
    case 'binary':
      return format.binary!.read(await toFile(content, pace), reading);
    case 'streamed':
      return readStreamed(content, format.streamed!, reading, around.place);
    case 'json': {
      const json = await readDocument(content, pace);
      const reader = formatOfJson(json)?.json;
      if (!reader) throw unreadable('unknownApp');
      return reader.read(asRow(json), reading, around.place);
    }
    default:
      throw unreadable(kind);
  }
}

/** For where no one can be asked: one try of a passphrase, and the first of several choices. */
export function unattended(passphrase?: string, pace = new Pace()): Reading {
  return {
    pace,
    async askPassphrase(afterWrongOne) {
      if (afterWrongOne) throw unreadable('wrongPassphrase');
      if (passphrase === undefined) throw unreadable('needsPassphrase');
      return passphrase;
    },
    askSystem: async () => 0,
    askExport: async () => 0,
  };
}

/** Finds a file's format from its content and reads it. Every refusal is an `AppError`. */
export function readFile(file: PickedFile, reading: Reading): Promise<ReadFile> {
  return readContent(contentOf(file), reading, { place: null, pictures: [], archives: 0 });
}
