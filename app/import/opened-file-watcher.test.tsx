import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener, getLinkingURL } from 'expo-linking';

import { phone } from '@/testing/phone';
import { control, createAppContext, press, renderApp, text } from '@/testing/render-app';

// Against the in-memory file system that Expo ships for tests, as iOS.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-file-system', () => {
  const actual = jest.requireActual('expo-file-system');
  const documents = () => new actual.Directory(actual.Paths.cache, '..', 'Documents');
  return { ...actual, Paths: Object.create(actual.Paths, { document: { get: documents } }) };
});

const inbox = () => new Directory(Paths.document, 'Inbox');
const send = (url) => act(() => jest.mocked(addEventListener).mock.lastCall[1]({ url }));

function intoInbox(name) {
  const file = new File(inbox(), name);
  file.create({ intermediates: true });
  file.write(JSON.stringify({ tuppers: [{ id: 1, name: 'Ash' }] }));
  return file;
}

it('reads the file that launched the app only after the unlock, and leaves no copy', async () => {
  const [stale, opened] = [intoInbox('stale.json'), intoInbox('our tuppers.json')];
  jest.mocked(getLinkingURL).mockReturnValueOnce(opened.uri);
  phone.deviceLock.outcome = 'cancelled';
  renderApp(await createAppContext({ biometricLock: true }));
  await control('Unlock');
  await waitFor(() => expect(stale.exists).toBe(false));
  expect(inbox().list()).toHaveLength(1);
  expect(screen.queryByText(/Tupperbox/, { includeHiddenElements: true })).toBeNull();

  phone.deviceLock.outcome = 'unlocked';
  await press('Unlock');
  await text(/our tuppers\.json/);
  expect(inbox().list()).toEqual([]);
});

it('takes a file while it runs, but no address of its own files', async () => {
  renderApp(await createAppContext());
  await control(/^More/);
  await send(`${Paths.document.uri}SQLite/porch.db`);
  await send('porch://import');
  await control(/^More/);

  await send(intoInbox('later.json').uri);
  await text(/later\.json/);
});
