import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { backUpNow, listKeptCopies } from '@/services/backups/backup.service';
import { addMember } from '@/testing/context';
import { control, createAppContext, press, renderApp, text } from '@/testing/render-app';
import { filesUnder, memberNames, readEverything } from '@/testing/stored-data';

async function withAsh() {
  const context = await createAppContext();
  await addMember(context, 'Ash');
  return context;
}

async function openFromSettings(context, row) {
  renderApp(context);
  await press('More');
  await press('Settings');
  await press(row);
}

test('a backup is restored only after the question is answered, and leaves a way back', async () => {
  const context = await withAsh();
  await backUpNow(context);
  await addMember(context, 'Bo');
  await openFromSettings(context, /^Backups, Last backup/);

  await press(/Made by you · /);
  await press('Cancel');
  expect(await memberNames(context)).toEqual(['Ash', 'Bo']);
  await press(/Made by you · /);
  await press('Restore');

  await text('Restored.');
  await control(/Before a restore/);
  expect(await memberNames(context)).toEqual(['Ash']);
});

test('a launch makes the weekly backup, and the list shows it', async () => {
  const context = await withAsh();
  await openFromSettings(context, /^Backups/);

  await control(/Weekly backup · /);
  expect((await listKeptCopies(context)).backups).toHaveLength(1);
});

test('a weekly backup that fails says why', async () => {
  const context = await withAsh();
  jest.spyOn(context.files, 'write').mockRejectedValue(new Error('ENOSPC'));
  renderApp(context);

  expect(await text(/backup could not be made. This device is out of space/)).toBeOnTheScreen();
});

test('acceptance 12: typing DELETE returns the app to first launch with no records', async () => {
  const context = await withAsh();
  await backUpNow(context);
  await openFromSettings(context, 'Delete all data');

  fireEvent.changeText(await control('Type DELETE to confirm'), 'delet');
  expect(screen.getByLabelText('Delete everything')).toBeDisabled();
  fireEvent.changeText(await control('Type DELETE to confirm'), 'DELETE');
  await press('Delete everything');

  await text('Welcome to Porch');
  await text('All data was deleted.');
  expect(Object.values(await readEverything(context)).flat()).toEqual([]);
  await waitFor(() => expect(filesUnder(`${context.path}-files`)).toEqual([]));
});
