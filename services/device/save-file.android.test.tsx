import { Directory, File, Paths } from 'expo-file-system';

import { MEGABYTE } from '@/constants/file-limits';

import { saveFile } from './save-file.android';

// Against the in-memory file system that Expo ships for tests.
const CONTENT = Buffer.alloc(MEGABYTE + 3, 'abcdefg');
let folder;
let file;

beforeEach(() => {
  folder = new Directory(Paths.document, expect.getState().currentTestName.replace(/\W/g, ''));
  folder.create();
  const source = new File(Paths.cache, 'export.json');
  source.create({ overwrite: true });
  source.write(new Uint8Array(CONTENT));
  file = { uri: source.uri, name: 'porch.json', mimeType: 'application/json' };
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
});
afterEach(() => jest.restoreAllMocks());

test('saves every byte to the chosen folder', async () => {
  expect(await saveFile(file)).toMatchObject({ outcome: 'saved' });
  expect(CONTENT.equals(await new File(folder, 'porch.json').bytes())).toBe(true);
});

test('says so when no folder is chosen', async () => {
  const cancelled = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(cancelled);
  expect(await saveFile(file)).toMatchObject({ outcome: 'cancelled' });
});

test('leaves no half file when the disk is full', async () => {
  const { open } = File.prototype;
  jest.spyOn(File.prototype, 'open').mockImplementation(function (mode) {
    return Object.assign(open.call(this, mode), {
      writeBytes() {
        throw new Error('ENOSPC');
      },
    });
  });
  await expect(saveFile(file)).rejects.toThrow('ENOSPC');
  expect(folder.list()).toEqual([]);
});
