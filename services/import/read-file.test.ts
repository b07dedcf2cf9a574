import { writeFileSync } from 'node:fs';

import { gzipSync } from 'fflate';

import { MAX_BYTES, MEGABYTE } from '@/constants/file-limits';
import { fileFromBytes } from '@/services/device/picked-file';
import { fileFromPath } from '@/services/device/picked-file.node';
import { scratchFolder } from '@/testing/context';
import {
  readContent,
  sampleBytes,
  toBytes,
  withHeaderField,
  withStatedSize,
  zipOf,
} from '@/testing/import-files';
import { describeError } from '@/utils/app-error';
import { Cancelled, Pace } from '@/utils/pace';

import { openZip } from './file/zip';
import { readFile, unattended } from './read-file';

const TUPPERS = { tuppers: [{ id: 1, name: 'Émile' }] };
const refusal = (cause) => ({ key: `formats.causes.${cause}` });
const names = async (content) => (await readContent(content)).members.map(({ name }) => name);

/** A file of any size that starts with `head`, and counts how much of it is read. */
function hugeFile(head, sizeBytes) {
  const file = {
    sizeBytes,
    bytesRead: 0,
    async read(start, end) {
      file.bytesRead += end - start;
      return Buffer.concat([toBytes(head)], end).subarray(start);
    },
  };
  return file;
}

describe('a file that cannot be read', () => {
  const json = JSON.stringify(TUPPERS);
  const zip = zipOf({ 'tuppers.json': TUPPERS });

  it.each([
    ['no bytes', '', 'empty'],
    ['only a byte order mark and spaces', '\ufeff \r\n', 'empty'],
    ['a web page', '<!doctype html><p>Please sign in', 'notJson'],
    ['a picture', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16), 'notJson'],
    ['JSON cut inside a text', json.slice(0, -5), 'cutShort'],
    ['JSON cut after an inner brace', json.slice(0, -2), 'cutShort'],
    ['JSON with a stray comma', json.replace(']', ',]'), 'brokenJson'],
    ['JSON of another app', { name: 'left-pad', version: '1.0.0' }, 'unknownApp'],
    ['a JSON list', [1, 2], 'unknownApp'],
    ['a zip that is cut short', zip.subarray(0, zip.length - 30), 'cutShort'],
    ['a zip of other things', zipOf({ 'IMG_1.png': 'x', 'a.json': {} }), 'unknownApp'],
    ['a zip of cut JSON', zipOf({ 'export.json': json.slice(0, -2) }), 'cutShort'],
    ['a zip with a password', withHeaderField(zip, 8, 0x80001), 'lockedZip'],
    ['a zip packed with LZMA', withHeaderField(zip, 8, 14 << 16), 'unknownPacking'],
    ['a zip whose entry lies outside it', withHeaderField(zip, 42, 1e6), 'damaged'],
  ])('names the cause: %s', async (_, content, cause) => {
    await expect(readContent(content)).rejects.toMatchObject(refusal(cause));
  });
});

describe('JSON saved as UTF-16', () => {
  const name = 'Émile 🌙'.repeat(40_000);
  const json = JSON.stringify({ tuppers: [{ name }] });

  it.each([
    ['by Notepad', () => Buffer.from(`\ufeff${json}`, 'utf16le')],
    ['big-endian', () => Buffer.from(`\ufeff${json}`, 'utf16le').swap16()],
    ['with no mark, and zipped', () => zipOf({ 'a.json': Buffer.from(json, 'utf16le') })],
  ])('reads like UTF-8: %s', async (_, content) => {
    expect((await names(content()))[0] === name).toBe(true);
  });
});

it('keeps a character whole that lies across two pieces of a long document', async () => {
  const name = '🌙'.repeat(MEGABYTE / 2);
  const [read] = await names(zipOf({ 'a.json': { tuppers: [{ name }] } }));
  expect(read === name).toBe(true);
});

it('reads a file on disk that begins with a byte order mark', async () => {
  const path = `${scratchFolder()}/tuppers.json`;
  writeFileSync(path, `\ufeff${JSON.stringify(TUPPERS)}`);
  const { members } = await readFile(await fileFromPath(path), unattended());
  expect(members).toMatchObject([{ name: 'Émile' }]);
});

describe('a zip', () => {
  it('reads the one export in it, at any depth and beside what a computer adds', async () => {
    const zip = zipOf({
      '__MACOSX/Backup/._tuppers.json': '\0\x05\x16\x07',
      'Backup/.DS_Store': '\0',
      'settings.json': '{ not json',
      'Backup/Zoë’s copy/tuppers (1).JSON': TUPPERS,
    });
    expect(await names(zip)).toEqual(['Émile']);
  });

  it('takes the larger of two exports where no one can be asked', async () => {
    const zip = zipOf({
      'a.json': sampleBytes('octocon/octocon_export_pk.json'),
      'b.json': sampleBytes('octocon/octocon_export_full.json'),
    });
    expect((await readContent(zip)).intervals).toHaveLength(6);
  });

  it.each([0, 9])('gives back every byte of an entry packed at level %i', async (level) => {
    const bytes = Uint8Array.from({ length: 700_000 }, (_, index) => (index * index) % 65521);
    const zip = await openZip(fileFromBytes(zipOf({ '.\\a\\b.bin': bytes }, { level })));
    expect(zip.at('a/b.bin')).toMatchObject({ folder: 'a/', baseName: 'b.bin' });
    expect(Buffer.compare(await zip.at('a/b.bin').read(), bytes)).toBe(0);
  });

  it('reads Zip64, which streaming writers use at any size', async () => {
    expect(await names(sampleBytes('containers/zip64.zip'))).toEqual(['Blot']);
  });

  it('stops when cancelled', async () => {
    const pace = new Pace({ signal: AbortSignal.abort() });
    const file = fileFromBytes(zipOf({ 'tuppers.json': TUPPERS }));
    await expect(readFile(file, unattended(undefined, pace))).rejects.toBeInstanceOf(Cancelled);
  });
});

describe('the limits', () => {
  it.each([
    ['{"members":', MAX_BYTES.json + 1, '200 MB of JSON'],
    ['PK\x03\x04', MAX_BYTES.archive + 1, 'up to 512 MB'],
    ['\0\0\0\x18ftypmp42', 4096 * MEGABYTE, 'not JSON'],
  ])('refuse %j from its first bytes', async (head, sizeBytes, words) => {
    const file = hugeFile(head, sizeBytes);
    expect(await readFile(file, unattended()).catch(describeError)).toContain(words);
    expect(file.bytesRead).toBeLessThan(300);
  });

  it.each([
    [MAX_BYTES.json + 1, 'damaged'],
    [MAX_BYTES.unpacked + 1, 'unpackedTooLarge'],
  ])('refuse a tiny zip that says it holds %i bytes', async (size, cause) => {
    const zip = withStatedSize(zipOf({ 'export.json': TUPPERS }), size);
    await expect(readContent(zip)).rejects.toMatchObject(refusal(cause));
  });

  const spaces = new Uint8Array(8 * MEGABYTE).fill(32);

  it('stop unpacking a zip at the size that it stated', async () => {
    const zip = withStatedSize(zipOf({ 'export.json': spaces }), 1000);
    await expect(readContent(zip)).rejects.toMatchObject(refusal('largerThanStated'));
  });

  it.each([
    [1000, 'largerThanStated'],
    [MAX_BYTES.json + 1, 'gzipTooLarge'],
    [MAX_BYTES.unpacked + 1, 'gzipTooLarge'],
  ])('hold for a gzip that states %i bytes', async (size, cause) => {
    const gzip = Buffer.from(gzipSync(spaces, { level: 0 }));
    gzip.writeUInt32LE(size, gzip.length - 4);
    await expect(readContent(gzip)).rejects.toMatchObject(refusal(cause));
  });

  const nested = (levels, open, close) =>
    `{"tuppers":[{"name":"Ash","tag":${open.repeat(levels - 3)}0${close.repeat(levels - 3)}},{"name":"Bo"}]}`;

  it.each([
    ['[', ']'],
    ['{"a":', '}'],
    ['[[],', ']'],
  ])('let JSON nest 100 deep and no deeper, with %s', async (open, close) => {
    expect(await names(nested(open === '[[],' ? 99 : 100, open, close))).toEqual(['Ash', 'Bo']);
    for (const levels of [101, 100_000]) {
      const json = nested(levels, open, close);
      await expect(readContent(json)).rejects.toMatchObject(refusal('tooDeep'));
      const amongMany = json.replace('"Bo"', `"${'o'.repeat(200_000)}"`);
      await expect(readContent(amongMany)).rejects.toMatchObject(refusal('tooDeep'));
    }
  });
});
