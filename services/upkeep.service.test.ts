import { addMember, createTestContext } from '@/testing/context';
import { importContent } from '@/testing/import-samples';
import { filesUnder, givePhoto } from '@/testing/stored-data';

import { readLastSettings } from './database/last-settings';
import { switchFront } from './front.service';
import { updateSettings } from './settings.service';
import { prepareStatistics } from './stats.service';
import { keepRememberingSettings, keepStatisticsReady, tidyAtLaunch } from './upkeep.service';

jest.mock('./stats.service');

test('a launch removes temporary files, picked copies and photos that nobody has', async () => {
  const context = await createTestContext();
  const used = await givePhoto(context, await addMember(context, 'Ash'), 'ash');
  await context.files.write('photos/left-behind.jpg', Buffer.of(1));
  await context.files.write('tmp/export/porch.json', Buffer.of(1));
  const clearCaches = jest.spyOn(context.files, 'clearCaches');

  await tidyAtLaunch(context);

  expect(filesUnder(`${context.path}-files`)).toEqual([used]);
  expect(clearCaches).toHaveBeenCalled();
});

test('the settings file follows each change', async () => {
  const context = await createTestContext();
  const written = new Promise((resolve) => {
    const { move } = context.files;
    context.files.move = (from, to) => move(from, to).then(resolve);
  });
  const stop = keepRememberingSettings(context);

  await updateSettings(context, { firstLaunchDone: true, biometricLock: true, country: 'BR' });
  await written;
  stop();

  expect(await readLastSettings(context.files)).toMatchObject({
    biometricLock: true,
    country: 'BR',
  });
});

test('statistics are prepared after an import, but not after a tap', async () => {
  const context = await createTestContext();
  const stop = keepStatisticsReady(context);

  await switchFront(context, await addMember(context, 'Ash'));
  await context.db.read(async () => undefined);
  expect(prepareStatistics).not.toHaveBeenCalled();

  await importContent(context, {
    user: { id: 'lantern' },
    alters: [{ id: 'bo', name: 'Bo' }],
    fronts: [
      { id: 'f', alter_id: 'bo', time_start: '2025-01-01T08:00Z', time_end: '2025-01-01T09:00Z' },
    ],
  });
  stop();
  expect(prepareStatistics).toHaveBeenCalledTimes(1);
});
