import { createTestContext } from '@/testing/context';

import { keepRememberingSettings } from './remember-settings';
import { updateSettings } from './settings.service';
import { readLastSettings } from '../database/last-settings';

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
