/** Real files past each limit, each read by a process whose memory is capped and watched. */
import { execFileSync } from 'node:child_process';
import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { constants, crc32, deflateRawSync } from 'node:zlib';

import { MAX_BYTES, MEGABYTE } from '@/constants/file-limits';
import { fileFromBytes } from '@/services/device/picked-file';
import { BUNDLE_ENV, bundled } from '@/testing/bundled';
import { scratchFolder } from '@/testing/context';
import { withHeaderField, withStatedSize, zipOf } from '@/testing/import-files';

import { openZip } from './file/zip';

const HEAP_MB = 64;
/** Node and the app's code alone take over 60 MB. The smallest limit is 200 MB. */
const PEAK_MB = 170;
const DEFLATED = 8 << 16;

/** Deflate that really unpacks to this many megabytes of spaces: one piece over and over. */
function filler(megabytes) {
  const piece = deflateRawSync(Buffer.alloc(MEGABYTE, ' '), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  return Buffer.concat([...Array(megabytes).fill(piece), deflateRawSync('')]);
}

function deflatedZip(packed, statedBytes) {
  const stored = zipOf({ 'export.json': packed }, { level: 0 });
  return withStatedSize(withHeaderField(stored, 8, DEFLATED), statedBytes);
}

const zipOfFiller = (megabytes, statedBytes = megabytes * MEGABYTE) =>
  deflatedZip(filler(megabytes), statedBytes);

function gzipOfFiller(megabytes, statedBytes = megabytes * MEGABYTE) {
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(statedBytes, 4);
  return Buffer.concat([Buffer.from('1f8b0800000000000003', 'hex'), filler(megabytes), trailer]);
}

function prismHeader(jsonBytes) {
  const header = Buffer.alloc(66);
  header.write('PRISM1');
  [32768, 8, 1].forEach((cost, index) => header.writeUInt32BE(cost, 6 + 4 * index));
  header.writeUInt32BE(jsonBytes, 62);
  return header;
}

const { json, archive } = MAX_BYTES;

/** The file's first bytes, its size if it goes on, and the cause that names its limit. */
const FILES = {
  JSON: ['{"members":', json + 1, 'jsonTooLarge'],
  'a zip': ['PK\x03\x04', archive + 1, 'archiveTooLarge'],
  'an Ampersand archive': ['AMPAR\0\0\x02\0\0', archive + 1, 'archiveTooLarge'],
  'JSON in a Prism file': [prismHeader(json + MEGABYTE), archive, 'jsonTooLarge'],
  'JSON in a zip': [zipOfFiller(201), null, 'jsonTooLarge'],
  'a zip of 2 GB': [zipOfFiller(2048), null, 'unpackedTooLarge'],
  'a zip of 2 GB that says 1 MB': [zipOfFiller(2048, MEGABYTE), null, 'largerThanStated'],
  'a zip of 2 GB that says 200 MB': [zipOfFiller(2048, json), null, 'largerThanStated'],
  'a zip of 900 MB that says 200 MB': [zipOfFiller(900, json), null, 'largerThanStated'],
  'a gzip of 2 GB': [gzipOfFiller(2048), null, 'gzipTooLarge'],
  'a gzip of 2 GB that says 1,000 MB': [gzipOfFiller(2048, 1e9), null, 'gzipTooLarge'],
  'a gzip of 2 GB that says 200 MB': [gzipOfFiller(2048, json), null, 'largerThanStated'],
  'JSON of nothing but opening brackets': [Buffer.alloc(20 * MEGABYTE, '['), null, 'tooDeep'],
};

it('refuses each file past a limit by name, in less memory than any of them holds', () => {
  const script = bundled('testing/read-and-measure.ts');
  for (const [name, [start, sizeBytes, cause]] of Object.entries(FILES)) {
    const path = join(scratchFolder(), 'file');
    writeFileSync(path, start);
    if (sizeBytes) truncateSync(path, sizeBytes);

    const printed = execFileSync(
      process.execPath,
      [`--max-old-space-size=${HEAP_MB}`, script, path],
      { env: BUNDLE_ENV },
    );
    const { peakMb, ...outcome } = JSON.parse(printed);
    expect({ name, ...outcome, isSmall: peakMb < PEAK_MB }).toEqual({
      name,
      cause: `formats.causes.${cause}`,
      isSmall: true,
    });
  }
});

it('lets filler through that is as large as it says', async () => {
  const spaces = Buffer.alloc(40 * MEGABYTE, ' ');
  const zip = await openZip(fileFromBytes(withHeaderField(zipOfFiller(40), 16, crc32(spaces))));
  expect(spaces.equals(await zip.entries[0].read())).toBe(true);
});
