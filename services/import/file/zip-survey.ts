/** Finds the exports in a zip by their content, whatever they are called and wherever they lie. */
import { AppError } from '@/utils/app-error';
import { addToGroup } from '@/utils/group-by';
import { Cancelled, type Pace } from '@/utils/pace';

import { toFile } from './content';
import { formatOfJson, identify, type Identity } from './identify';
import { readJsonEntry } from './json';
import { unreadable } from './unreadable';
import { depthOf, openZip, type Zip, type ZipEntry } from './zip';
import { FORMATS } from '../formats';

const PICTURE = /\.(png|jpe?g|gif|webp|avif|heic)$/i;
/** Where a whole PluralSpace account keeps each system. Its reader asks which of them is meant. */
const SYSTEM_FOLDER = /systems\/[^/]+\/$/;

export type FoundExport = {
  /** Its main document, then copies of it and its further documents. */
  entries: [ZipEntry, ...ZipEntry[]];
  /** It has no main document, only files that are read together, as Lighthouse's tables are. */
  isLoose: boolean;
};

export type Survey = {
  /** The likeliest first. */
  exports: FoundExport[];
  /** The zips inside that hold only pictures, as Simply Plural's avatars come. */
  pictureZips: Map<ZipEntry, ZipEntry[]>;
  /** Why the first entry that looked like an export could not be read. */
  failure: AppError | undefined;
};

type Candidate = { entry: ZipEntry; kind: Identity['kind']; format?: Identity['format'] };

class Surveyor {
  readonly pictureZips: Survey['pictureZips'] = new Map();
  failure: Survey['failure'];

  constructor(private readonly pace: Pace) {}

  /** A stray broken file is no reason to refuse a good one beside it. */
  async attempt<T>(work: Promise<T>): Promise<T | undefined> {
    try {
      return await work;
    } catch (error) {
      if (!(error instanceof AppError) || error instanceof Cancelled) throw error;
      this.failure ??= error;
      return undefined;
    }
  }

  async asCandidate(entry: ZipEntry): Promise<Candidate | undefined> {
    const identity = await identify(entry, this.pace);
    const { kind } = identity;
    if (kind === 'empty' || kind === 'notJson') {
      if (/\.json$/i.test(entry.baseName)) throw unreadable(kind);
      return undefined;
    }
    if (kind === 'zip') {
      const { entries } = await openZip(await toFile(entry, this.pace));
      if (entries.every(({ baseName }) => PICTURE.test(baseName))) {
        this.pictureZips.set(entry, entries);
        return undefined;
      }
    }
    return { ...identity, entry };
  }

  /** Of JSON, only the whole document says whether it is an export. */
  async asExport(candidate: Candidate): Promise<Candidate | undefined> {
    if (candidate.kind !== 'json') return candidate;
    const format = formatOfJson(await readJsonEntry(candidate.entry, this.pace));
    return format && { ...candidate, format };
  }
}

function isLoose({ kind, format }: Candidate): boolean {
  return kind === 'binary' && format?.readZipWithoutData !== undefined;
}

/** The same for copies, and for the files of a format that keeps one export in several. */
function exportKey(candidate: Candidate): string {
  const { entry, format } = candidate;
  if (!format || !(format.readZip || isLoose(candidate)))
    return `${entry.checksum} ${entry.sizeBytes}`;
  return `${FORMATS.indexOf(format)}/${entry.folder.replace(SYSTEM_FOLDER, '')}`;
}

export async function surveyZip({ entries }: Zip, pace: Pace): Promise<Survey> {
  const surveyor = new Surveyor(pace.withoutProgress());
  const candidates: Candidate[] = [];
  for (const entry of entries.filter(({ baseName }) => !PICTURE.test(baseName))) {
    const candidate = await surveyor.attempt(surveyor.asCandidate(entry));
    if (candidate) candidates.push(candidate);
    await pace.breathe();
  }

  // The largest comes last, and is not parsed here if nothing else could be the export.
  candidates.sort((a, b) => a.entry.sizeBytes - b.entry.sizeBytes);
  const found: Candidate[] = [];
  for (const candidate of candidates) {
    const isOnly = found.length === 0 && candidate === candidates.at(-1);
    const one = isOnly ? candidate : await surveyor.attempt(surveyor.asExport(candidate));
    if (one) found.push(one);
  }

  // Where two exports share a folder, as Octocon's do, the larger holds more.
  found.sort(
    (a, b) => depthOf(a.entry) - depthOf(b.entry) || b.entry.sizeBytes - a.entry.sizeBytes,
  );
  const byKey = new Map<string, Candidate[]>();
  for (const candidate of found) addToGroup(byKey, exportKey(candidate), candidate);
  const exports = [...byKey.values()].map((parts) => ({
    entries: parts.map(({ entry }) => entry) as FoundExport['entries'],
    isLoose: parts.some(isLoose),
  }));
  return { exports, pictureZips: surveyor.pictureZips, failure: surveyor.failure };
}
