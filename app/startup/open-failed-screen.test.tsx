import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { render } from '@testing-library/react-native';

import { AppRoot } from '@/app/app-root';
import { backUpNow } from '@/services/backups/backup.service';
import { openContextIn } from '@/services/device/data-home';
import { createAppHome, openContext } from '@/services/device/open-context';
import { createNodeHome } from '@/services/device/open-context.node';
import { rememberSettings } from '@/services/settings/remember-settings';
import { updateSettings } from '@/services/settings/settings.service';
import { useSettings } from '@/store/settings';
import { addMember, scratchFolder } from '@/testing/context';
import { control, press, text } from '@/testing/render-app';
import { memberNames } from '@/testing/stored-data';

/** Starts the app on a database that has turned to garbage since `prepare` ran. */
async function launchDamaged(prepare) {
  const path = join(scratchFolder(), 'porch.db');
  const home = createNodeHome(path);
  const context = await openContextIn(home);
  await addMember(context, 'Ash');
  await updateSettings(context, { firstLaunchDone: true, country: 'BR' });
  await prepare?.(context);
  await rememberSettings(context);
  await context.db.close();
  writeFileSync(path, 'garbage'.repeat(1000));

  jest.mocked(createAppHome).mockReturnValue(home);
  jest.mocked(openContext).mockImplementation(() => openContextIn(home));
  render(<AppRoot />);
  await text(/The file that holds your data is damaged/);
  return home;
}

test('a database that will not open offers its backups, and keeps the chosen country', async () => {
  await launchDamaged(backUpNow);
  expect(useSettings.getState().country).toBe('BR');
  await press('Try again');
  await text('It still won’t open.');

  await press(/Made by you · /);
  await press('Restore');

  await text('Restored.');
  await control('More');
  expect(await memberNames(await jest.mocked(openContext).mock.results.at(-1).value)).toEqual([
    'Ash',
  ]);
});

test('with no backup, starting again leads to first launch and keeps the damaged file', async () => {
  const home = await launchDamaged();
  await text('There is no backup on this device.');

  await press(/^Start again, With an export/);
  await press('Start again');

  await text('Welcome to Porch');
  expect(await home.files.list('damaged')).toMatchObject([{ sizeBytes: 7000 }]);
});
