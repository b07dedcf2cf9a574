import { Directory, File, Paths } from 'expo-file-system';

import { appFiles } from './app-files';

// The phone's store, run against the in-memory file system that Expo ships for tests.
jest.mock('expo-image', () => ({ Image: { clearDiskCache: async () => true } }));

const read = async (path) => [...(await appFiles.read(path))];

test('a file is written whole or in pieces, into folders that did not exist', async () => {
  async function* pieces() {
    yield Uint8Array.of(1, 2);
    yield Uint8Array.of(3);
  }
  await appFiles.write('a/b/file', Uint8Array.of(9, 9, 9, 9));
  await appFiles.write('a/b/file', pieces());

  expect(await read('a/b/file')).toEqual([1, 2, 3]);
  expect(await appFiles.list('a/b')).toEqual([{ name: 'file', sizeBytes: 3 }]);
  expect(await appFiles.names('a')).toEqual([]);
  expect(await appFiles.uri('a/b/file')).toBe(`${Paths.document.uri}porch/a/b/file`);
});

test('copying and moving make folders and overwrite', async () => {
  await appFiles.write('from/one', Uint8Array.of(1));
  await appFiles.write('from/two', Uint8Array.of(2));

  await appFiles.copy('from/one', 'to/file');
  expect(await read('to/file')).toEqual([1]);
  await appFiles.move('from/two', 'to/file');

  expect(await read('to/file')).toEqual([2]);
  expect(await appFiles.names('from')).toEqual(['one']);
});

test('a file, a folder or nothing at all can be removed', async () => {
  await appFiles.write('gone/one', Uint8Array.of(1));
  await appFiles.write('gone/two', Uint8Array.of(2));

  await appFiles.remove('gone/one');
  expect(await appFiles.names('gone')).toEqual(['two']);
  await appFiles.remove('gone');
  await appFiles.remove('gone');
  expect(await appFiles.list('gone')).toEqual([]);
});

test('the pickers’ copies are cleared from the cache', async () => {
  new File(Paths.cache, 'DocumentPicker', 'export.json').create({ intermediates: true });
  await appFiles.clearCaches();
  expect(new Directory(Paths.cache, 'DocumentPicker').exists).toBe(false);
});
