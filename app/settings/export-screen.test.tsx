import { Share } from 'react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSettings } from '@/services/settings/settings.service';
import { addMember } from '@/testing/context';
import { control, createAppContext, press, renderApp, text } from '@/testing/render-app';

jest.mock('@/services/device/scrypt', () => require('@/services/device/scrypt.node'));

// Jest runs as iOS.
const share = jest.spyOn(Share, 'share');
const sharedNames = () => share.mock.calls.map(([{ url }]) => url.split('/').at(-1));

async function openExport() {
  const context = await createAppContext();
  await addMember(context, 'Ash');
  renderApp(context);
  for (const label of [/^More/, 'Settings', /^Make an export/]) await press(label);
  return context;
}

beforeEach(() => share.mockReset().mockResolvedValue({ action: 'sharedAction' }));

it('notes an export only once the share sheet says that it went somewhere', async () => {
  const context = await openExport();
  // React Native's sheet never answers when an app is chosen and then left.
  for (const answer of [Promise.resolve({ action: 'dismissedAction' }), new Promise(() => {})]) {
    share.mockClear().mockReturnValueOnce(answer);
    await press('Export everything');
    await waitFor(() => expect(share).toHaveBeenCalled());
    await control('Export everything');
    expect((await getSettings(context)).lastExportAt).toBeNull();
  }
  expect(screen.queryByText(/^Exported as/)).toBeNull();

  await press('Export everything');
  await text(/^Exported as porch-/);
  expect((await getSettings(context)).lastExportAt).not.toBeNull();
});

it('warns of a forgotten passphrase, and takes one only if it is typed twice alike', async () => {
  await openExport();
  await press('Export with a passphrase');
  await text(/^A forgotten passphrase cannot be recovered/);
  for (const [first, second, answer] of [
    ['lantern', 'lantern', 'Use at least 8 characters.'],
    ['a lantern', 'a lantren', 'The two passphrases differ.'],
    ['a lantern', 'a lantern', /^Exported as/],
  ]) {
    fireEvent.changeText(await control('Passphrase'), first);
    fireEvent.changeText(await control('Passphrase again'), second);
    await press('Export');
    await text(answer);
  }
  expect(sharedNames()).toEqual([expect.stringMatching(/\.json\.age$/)]);
});
