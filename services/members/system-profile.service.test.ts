import { createTestContext } from '@/testing/context';
import { takeSnapshot } from '@/testing/snapshots';

import { removeUnusedPhotos, storePhoto } from './photo.service';
import { getSystemProfile, saveSystemProfile } from './system-profile.service';
import { restoreSnapshot } from '../backups/restore.service';

test('a change leaves the rest, and an emptied profile is none', async () => {
  const context = await createTestContext();
  await saveSystemProfile(context, { name: ' The Grove ', description: 'Hi' });
  await saveSystemProfile(context, { description: '' });
  expect(await getSystemProfile(context)).toEqual({
    name: 'The Grove',
    description: null,
    photoUri: null,
  });
  await expect(saveSystemProfile(context, { name: 'x'.repeat(81) })).rejects.toThrow('tooLong');

  await saveSystemProfile(context, { name: ' ' });
  expect(await context.db.read(({ rows }) => rows('SELECT * FROM system_profile'))).toEqual([]);
});

test('its picture outlasts the sweep, goes when removed, and comes back with a copy', async () => {
  const context = await createTestContext({ onDisk: true });
  const photoUri = await storePhoto(context, Uint8Array.of(7));
  await saveSystemProfile(context, { photoUri });
  await removeUnusedPhotos(context, [photoUri]);
  const copy = await takeSnapshot(context, 'merge');

  await saveSystemProfile(context, { photoUri: null });
  await expect(context.files.read(photoUri)).rejects.toThrow();

  await restoreSnapshot(context, copy.id);
  expect([...(await context.files.read((await getSystemProfile(context)).photoUri))]).toEqual([7]);
});
