import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { MAX_BYTES } from '@/constants/file-limits';
import { addMember } from '@/testing/context';
import { createAppContext, press, renderApp, text } from '@/testing/render-app';
import { givePhoto } from '@/testing/stored-data';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function openExport() {
  const context = await createAppContext();
  await givePhoto(context, await addMember(context, 'Ash'), 'x'.repeat(9000));
  renderApp(context);
  for (const label of [/^More/, 'Settings', /^Make an export/]) await press(label);
}

beforeEach(() => jest.mocked(shareAsync).mockClear());

it('says what the files are, and opens the share sheet with a zip by default', async () => {
  await openExport();
  await text(/Neither file is encrypted/);
  await text(/^Leaves out: notes, chat/);
  await press('Export as PluralPort');
  await text(/^If you saved or sent it/);
  expect(jest.mocked(shareAsync).mock.calls).toEqual([
    [expect.stringMatching(/^file:.*\.pluralport\.zip$/), { mimeType: 'application/zip' }],
  ]);
});

it('offers the full export without photos when they make it too large', async () => {
  const limit = jest.replaceProperty(MAX_BYTES, 'json', 8000);
  await openExport();
  expect(screen.queryByLabelText('Export without photos')).toBeNull();
  await press('Export everything');
  await text(/more than Porch can read back/);
  expect(shareAsync).not.toHaveBeenCalled();

  await press('Export without photos');
  await text(/^If you saved or sent it/);
  expect(shareAsync).toHaveBeenCalledTimes(1);
  limit.restore();
});
