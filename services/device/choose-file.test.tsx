import { Platform } from 'react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { MEGABYTE } from '@/constants/file-limits';
import { contentOf } from '@/services/import/file/content';
import { readJsonEntry } from '@/services/import/file/json';
import { Pace } from '@/utils/pace';

import { chooseFile } from './choose-file';

// Against the in-memory file system that Expo ships for tests.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

const jsonOf = (file) => readJsonEntry(contentOf(file), new Pace());

async function choose(platform, bytes, folder = 'app-Inbox') {
  jest.replaceProperty(Platform, 'OS', platform);
  const file = new File(Paths.cache, folder, 'export.json');
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  const assets = [{ uri: file.uri, name: file.name }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets } as never);
  return (await chooseFile())!;
}

test('Android reads a large file in pieces, whose edges split no character', async () => {
  // 1,027 bytes a line, so that the edges fall everywhere, inside a moon too.
  const written = `${'🌙'.repeat(64)}${'x'.repeat(769)}é`.repeat(13_000);
  const bytes = Buffer.from(JSON.stringify([written]));
  const file = await choose('android', bytes);
  const whole = [jest.spyOn(File.prototype, 'text'), jest.spyOn(File.prototype, 'bytes')];

  expect((await jsonOf(file))[0] === written).toBe(true);
  expect(bytes.equals(await file.read(0, Infinity))).toBe(true);
  expect(bytes.subarray(10, MEGABYTE + 17).equals(await file.read(10, MEGABYTE + 17))).toBe(true);
  expect(await file.read(bytes.length + 1, bytes.length + 9)).toHaveLength(0);
  for (const read of whole) expect(read).not.toHaveBeenCalled();
});

test('a file that iOS refuses over one stray byte is still read', async () => {
  const file = await choose('ios', Buffer.from('["a\xffb"]', 'latin1'));
  jest.spyOn(File.prototype, 'text').mockRejectedValue(new Error('unknown encoding'));
  expect(await jsonOf(file)).toEqual(['a\ufffdb']);
});

test.each([
  ['ios', 'app-Inbox', false],
  ['android', 'Download', true],
])('on %s Porch makes the only copy itself, and discards it', async (platform, folder, stays) => {
  const file = await choose(platform, [1, 2], folder);
  const copies = () => new Directory(Paths.cache, 'DocumentPicker').list().length;
  const before = copies();
  file.discard();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
  expect(copies()).toBe(before - 1);
  expect(new File(Paths.cache, folder, 'export.json').exists).toBe(stays);
});
