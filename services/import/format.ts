import type { PickedFile } from '@/services/device/picked-file';
import type { Pace } from '@/utils/pace';

import type { LongListReading } from './file/json';
import type { JsonDocument } from './file/json-document';
import type { Zip } from './file/zip';
import type { SourceData } from './source-data';
import type { Row } from './values';

/** What a reader may ask of whoever is importing. Each call throws once they have cancelled. */
export interface Reading {
  pace: Pace;
  /** Ask again after a wrong one. Where no one can be asked, this throws the cause. */
  askPassphrase(afterWrongOne: boolean): Promise<string>;
  /** Which of several systems in one file to read, as an index. */
  askSystem(names: string[]): Promise<number>;
  /** Which of several exports in one zip to read, as an index into their paths, likeliest first. */
  askExport(names: string[]): Promise<number>;
}

/** Where in a zip a JSON document was found. Its pictures are at `zip.at(folder + path)`. */
export interface ZipPlace {
  zip: Zip;
  folder: string;
}

/** How one app's files are recognised, always by their content, and turned into the neutral shape. */
export interface Format<Result = SourceData> {
  /** A document on its own, or one found anywhere in a zip. */
  json?: {
    matches(json: Row): boolean;
    /** Condenses the items under one key as they are parsed, so that they are never all held. */
    longList?(): LongListReading;
    read(json: Row, reading: Reading, place: ZipPlace | null): Promise<Result>;
  };
  /** A document that says at its start what it is, and is read without being held whole. */
  streamed?: {
    /** `start` is the first 256 bytes as text. A document that starts otherwise goes to `json`. */
    matches(start: string): boolean;
    hasNoSizeLimit?: true;
    read(document: JsonDocument, reading: Reading, place: ZipPlace | null): Promise<Result>;
  };
  /** A zip that needs more than one of its documents handed to `json`. Null if it is another's. */
  readZip?(zip: Zip, reading: Reading): Promise<Result | null>;
  /** The same, but asked last, of a zip in which no format found a document. */
  readZipWithoutData?(zip: Zip, reading: Reading): Promise<Result | null>;
  binary?: {
    /** `head` is the first 256 bytes, or all of a shorter file. */
    matches(head: Uint8Array): boolean;
    read(file: PickedFile, reading: Reading): Promise<Result>;
  };
}
