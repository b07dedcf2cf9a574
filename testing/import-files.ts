import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { strToU8, zipSync } from 'fflate';

import { fileFromBytes } from '@/services/device/picked-file';
import { readFile, unattended } from '@/services/import/read-file';

const FOLDER = join(__dirname, '../fixtures/imports');
const EXPECTED = '.expected.json';

export const sampleBytes = (name) => new Uint8Array(readFileSync(join(FOLDER, name)));

/** Every sample file, with what it is expected to become. */
export const SAMPLES = readdirSync(FOLDER, { recursive: true })
  .filter((name) => name.endsWith(EXPECTED))
  .sort()
  .map((expectedName) => {
    const expected = JSON.parse(readFileSync(join(FOLDER, expectedName), 'utf8'));
    const name = expectedName.slice(0, -EXPECTED.length);
    const importFirst = expected.importFirst && join(dirname(name), expected.importFirst);
    return { name, expected, importFirst, passphrase: expected.passphrase };
  });

/** Bytes as they are, text as UTF-8, anything else as JSON. */
export function toBytes(content) {
  if (ArrayBuffer.isView(content)) return content;
  return strToU8(typeof content === 'string' ? content : JSON.stringify(content));
}

export function zipOf(files, options) {
  const entries = Object.entries(files).map(([name, content]) => [name, toBytes(content)]);
  return zipSync(Object.fromEntries(entries), options);
}

/** Changes a field in the last header of a zip's central directory. */
export function withHeaderField(zip, offset, value) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(value, bytes.lastIndexOf('PK\x01\x02') + offset);
  return new Uint8Array(bytes);
}
export const withStatedSize = (zip, size) => withHeaderField(zip, 24, size);

/** What a reader makes of this content, before any repair. */
export function readContent(content, passphrase) {
  return readFile(fileFromBytes(toBytes(content)), unattended(passphrase));
}

/** The count of each finding, by the last part of its reason. */
export function findingCounts({ findings }) {
  const counts = {};
  for (const { reason, count } of findings.list()) {
    const name = reason.split('.').at(-1);
    counts[name] = (counts[name] ?? 0) + count;
  }
  return counts;
}
