import { act, screen, waitFor } from '@testing-library/react-native';

import { chooseFile } from '@/services/device/choose-file';
import { fileFromBytes } from '@/services/device/picked-file';
import { getSettings, updateSettings } from '@/services/settings/settings.service';
import { addMember, createTestContext } from '@/testing/context';
import { toBytes } from '@/testing/import-files';
import { exported } from '@/testing/import-samples';
import { pressBack } from '@/testing/phone';
import { control, createAppContext, press, renderApp, text } from '@/testing/render-app';
import { memberNames } from '@/testing/stored-data';

jest.mock('@/services/device/choose-file');

const TUPPERS = { tuppers: [{ id: 1, name: 'Clover' }] };

async function openFromSettings(context) {
  renderApp(context);
  for (const label of ['More', 'Settings', /^Import, /]) await press(label);
}

/** Picks a file with this content, and gives its `discard`. */
async function pick(content) {
  const file = { ...fileFromBytes(toBytes(content)), name: 'export.json', discard: jest.fn() };
  jest.mocked(chooseFile).mockResolvedValueOnce(file);
  await press('Choose a file');
  return file.discard;
}

async function pressImport() {
  await waitFor(() => expect(screen.getByLabelText('Import')).toBeEnabled());
  await press('Import');
}

it('leaves Back to the crisis screen when the preview arrives under it', async () => {
  await openFromSettings(await createAppContext());
  const file = fileFromBytes(toBytes(TUPPERS));
  let finishReading;
  const reading = new Promise((resolve) => (finishReading = resolve));
  const slow = { ...file, text: () => reading.then(file.text), name: 'a', discard: jest.fn() };
  jest.mocked(chooseFile).mockResolvedValueOnce(slow);
  await press('Choose a file');
  await control('Cancel');
  await press('I need to talk to someone');
  finishReading();
  await screen.findByText('From Tupperbox', { includeHiddenElements: true });

  act(pressBack);
  await text('From Tupperbox');
  expect(slow.discard).not.toHaveBeenCalled();

  act(pressBack);
  await control('Choose a file');
});

it('removes its copy of a file that was refused, left or imported', async () => {
  await openFromSettings(await createAppContext());
  const refused = await pick('not an export');
  await text('This file could not be read');
  expect(refused).toHaveBeenCalledTimes(1);
  await press('Back');

  const left = await pick(TUPPERS);
  await text('From Tupperbox');
  expect(left).not.toHaveBeenCalled();
  await press('Back');
  expect(left).toHaveBeenCalledTimes(1);

  const imported = await pick(TUPPERS);
  await pressImport();
  await text('Import complete');
  expect(imported).toHaveBeenCalledTimes(1);
});

it('shows the new plan when something that matters changed since the preview', async () => {
  const context = await createAppContext();
  await openFromSettings(context);
  await pick(TUPPERS);
  await text('1 new');
  await addMember(context, 'clover');
  await pressImport();

  await text(/^Something changed here since the preview/);
  await control('Undo the match of Clover');
  expect(await memberNames(context)).toEqual(['clover']);
});

it('warns before an undo takes back what was recorded since', async () => {
  const context = await createAppContext();
  await openFromSettings(context);
  await pick(TUPPERS);
  await pressImport();
  await text('Import complete');
  await addMember(context, 'Later');

  await press('Undo this import');
  await text(/^Something was recorded after this import/);
  await press('Undo anyway');
  await control('Choose a file');
  expect(await memberNames(context)).toEqual([]);
});

it('restores the settings too from our own export at first launch', async () => {
  const oldPhone = await createTestContext();
  await addMember(oldPhone, 'Wren');
  await updateSettings(oldPhone, { highContrast: true });
  const context = await createAppContext({ firstLaunchDone: false });
  renderApp(context);
  for (const step of [1, 2, 3]) {
    await text(`Step ${step} of 4`);
    await press('Continue');
  }
  await press(/^Import from another app/);
  await pick(await exported(oldPhone));
  await pressImport();

  await text('Import complete');
  expect(await memberNames(context)).toEqual(['Wren']);
  expect(await getSettings(context)).toMatchObject({ highContrast: true, firstLaunchDone: true });
});
