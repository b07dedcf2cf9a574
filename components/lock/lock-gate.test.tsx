import { BackHandler } from 'react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { HOUR, MINUTE, SECOND } from '@/constants/time';
import { useLock } from '@/hooks/use-lock';
import { saveCrisisMessage } from '@/services/care/crisis-message.service';
import { writeLastSettings } from '@/services/database/last-settings';
import { createAppHome } from '@/services/device/open-context';
import { getSettings } from '@/services/settings/settings.service';
import { useConnection } from '@/store/connection';
import { useSettings } from '@/store/settings';
import { showToast } from '@/store/toasts';
import { passTime, phone, pressBack, setAppState } from '@/testing/phone';
import { control, createAppContext, press, renderApp, text } from '@/testing/render-app';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const { deviceLock } = phone;
const CRISIS_BUTTON = 'I need to talk to someone';
const isLocked = () => screen.queryByText('Locked') !== null;
const reachable = (label) => screen.queryByLabelText(label) !== null;
const settle = () => act(async () => undefined);

async function openUnlocked(settings = {}) {
  const context = await createAppContext({ biometricLock: true, country: 'GB', ...settings });
  await saveCrisisMessage(context, 'We need someone');
  renderApp(context);
  await control('More');
  deviceLock.outcome = 'cancelled';
  return context;
}

async function leaveFor(steady, wall = steady) {
  act(() => setAppState('inactive'));
  act(() => setAppState('background'));
  passTime(steady, wall);
  act(() => setAppState('active'));
  await settle();
}

async function unlock() {
  deviceLock.outcome = 'unlocked';
  await press('Unlock');
  await waitFor(() => expect(isLocked()).toBe(false));
}

/** A prompt that stays open until the test answers it. */
function holdPrompt() {
  let answer;
  deviceLock.outcome = new Promise((resolve) => (answer = resolve));
  return (outcome) => act(async () => answer(outcome));
}

test('acceptance 11: after two minutes in the background the lock shows, and the crisis button works from it', async () => {
  await openUnlocked();

  await leaveFor(2 * MINUTE);

  expect(isLocked()).toBe(true);
  expect(reachable('More')).toBe(false);
  await press(CRISIS_BUTTON);
  await press('Text Shout');
  expect(openURL).toHaveBeenLastCalledWith('sms:85258&body=SHOUT%20We%20need%20someone');
  expect(screen.queryByText(/We need someone/)).toBeNull();
  expect(reachable('Safety plan')).toBe(false);
  expect(reachable('Grounding')).toBe(true);

  await press('Back');
  expect(isLocked()).toBe(true);
  expect(reachable('More')).toBe(false);
});

test('at launch the lock is known before the data is, and the prompt opens by itself only once', async () => {
  deviceLock.outcome = 'cancelled';
  const lockWhenReady = [];
  const stop = useConnection.subscribe(({ phase }) => {
    if (phase === 'ready')
      lockWhenReady.push([useSettings.getState().biometricLock, useLock.getState().isTrusted]);
  });
  renderApp(await createAppContext({ biometricLock: true }));

  await text('Locked');
  await screen.findByLabelText('More', { includeHiddenElements: true });
  stop();
  expect(lockWhenReady).toEqual([[true, false]]);
  expect(reachable('More')).toBe(false);

  await leaveFor(HOUR);
  expect(deviceLock.prompts).toBe(1);
  await unlock();
  expect(reachable('More')).toBe(true);
});

test.each([
  ['under a minute', 55 * SECOND, 55 * SECOND, false],
  ['a minute', MINUTE, MINUTE, true],
  ['an hour of sleep, in which the steady clock stood still', 5 * SECOND, HOUR, true],
  ['two minutes, with the clock set back to hide them', 2 * MINUTE, 10 * SECOND, true],
])('away for %s', async (_name, steady, wall, locks) => {
  await openUnlocked();
  await leaveFor(steady, wall);
  expect(isLocked()).toBe(locks);
});

test('with the lock off, time away changes nothing', async () => {
  await openUnlocked({ biometricLock: false });
  await leaveFor(HOUR);
  expect(reachable('More')).toBe(true);
  expect(deviceLock.prompts).toBe(0);
});

test('a curtain is already up when the app comes back, and gives way only to the lock', async () => {
  await openUnlocked();
  act(() => setAppState('background'));
  expect(screen.getByTestId('away-curtain')).toBeTruthy();

  passTime(2 * MINUTE);
  act(() => setAppState('active'));
  expect(screen.queryByTestId('away-curtain')).toBeNull();
  expect(isLocked()).toBe(true);
});

test('an open sheet and a toast are hidden, Back leaves the app, and the typing is still there', async () => {
  await openUnlocked();
  await press('More');
  await press('Settings');
  await press(/^Country/);
  fireEvent.changeText(await control('Search'), 'Norw');
  act(() => showToast({ message: 'Ash is fronting', isError: true }));

  await leaveFor(2 * MINUTE);
  expect(reachable('Search')).toBe(false);
  expect(screen.queryByText('Ash is fronting', { includeHiddenElements: true })).toBeNull();
  act(pressBack);
  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  expect(isLocked()).toBe(true);

  await unlock();
  expect((await control('Search')).props.value).toBe('Norw');
  await text('Ash is fronting');
});

test('the safety plan goes when the lock falls, and no prompt gets in the way of the crisis screen', async () => {
  await openUnlocked();
  await press(CRISIS_BUTTON);
  await press('Safety plan');
  await text(/Warning signs/i);

  await leaveFor(2 * MINUTE);
  expect(screen.queryByText(/Warning signs/i, { includeHiddenElements: true })).toBeNull();
  await text('Talk to someone');

  act(pressBack);
  expect(isLocked()).toBe(true);
  expect(deviceLock.prompts).toBe(1);
});

test('a system prompt over the app, however long, is not time away', async () => {
  await openUnlocked();
  act(() => setAppState('inactive'));
  passTime(HOUR);
  act(() => setAppState('active'));
  expect(isLocked()).toBe(false);
});

test.each(['before', 'after'])(
  "Android's passcode screen, answered %s the app is back, does not lock again",
  async (order) => {
    await openUnlocked();
    const answer = holdPrompt();
    await leaveFor(2 * MINUTE);
    act(() => setAppState('background'));
    passTime(5 * MINUTE);

    if (order === 'before') await answer('unlocked');
    act(() => setAppState('active'));
    if (order === 'after') await answer('unlocked');

    expect(isLocked()).toBe(false);
    expect(deviceLock.prompts).toBe(2);
  },
);

test('an unlock that ends in the background starts the minute anew', async () => {
  await openUnlocked();
  const answer = holdPrompt();
  await leaveFor(2 * MINUTE);
  act(() => setAppState('background'));
  await answer('unlocked');

  deviceLock.outcome = 'cancelled';
  passTime(2 * MINUTE);
  act(() => setAppState('active'));
  expect(isLocked()).toBe(true);
});

test('a database that will not open keeps its backups behind the lock', async () => {
  const context = await createAppContext({ biometricLock: true });
  await writeLastSettings(context.files, await getSettings(context));
  jest.mocked(createAppHome).mockReturnValue(context);
  deviceLock.outcome = 'cancelled';
  renderApp({ then: (_resolve, reject) => reject(new Error('file is not a database')) });

  await text('Locked');
  await screen.findByLabelText('Try again', { includeHiddenElements: true });
  expect(reachable('Try again')).toBe(false);
  expect(reachable(CRISIS_BUTTON)).toBe(true);
});

test('a failed unlock says so and stays locked', async () => {
  deviceLock.outcome = 'failed';
  renderApp(await createAppContext({ biometricLock: true }));
  await text('That didn’t unlock it. You can try again.');
  expect(reachable('More')).toBe(false);
});

test('a phone whose passcode was removed lets its owner in, and Settings says why', async () => {
  deviceLock.passcode = false;
  await openUnlocked();
  await press('More');
  await press('Settings');
  await text(/^This phone has no passcode/);
});

test('the lock goes on only after one unlock has worked, and does not fall at once', async () => {
  const context = await openUnlocked({ biometricLock: false });
  await press('More');
  await press('Settings');

  await press(/^Biometric lock/);
  await text('The lock stays off until one unlock has worked.');
  expect((await getSettings(context)).biometricLock).toBe(false);

  deviceLock.outcome = 'unlocked';
  await press(/^Biometric lock/);
  await waitFor(async () => expect((await getSettings(context)).biometricLock).toBe(true));
  expect(isLocked()).toBe(false);
});
