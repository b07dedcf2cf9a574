import { cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';

import { AppRoot } from '@/app/app-root';
import { useCalendarRefusal } from '@/hooks/use-calendar';
import { useLock } from '@/hooks/use-lock';
import { openContext } from '@/services/device/open-context';
import { updateSettings } from '@/services/settings/settings.service';
import { useConnection } from '@/store/connection';
import { useCrisis } from '@/store/crisis';
import { useDeviceTrouble } from '@/store/follow-on-device';
import { queryClient } from '@/store/query-cache';
import { useSettings } from '@/store/settings';
import { useShownToast } from '@/store/toasts';

import { createTestContext } from './context';
import { resetPhone } from './phone';

// A module is transformed when it is first used, which can be in the middle of any wait.
configure({ asyncUtilTimeout: 20_000 });

// Answers from SQLite arrive between a test's steps, as they do between a user's.
beforeAll(() => {
  const report = console.error;
  jest.spyOn(console, 'error').mockImplementation((...args) => {
    if (!String(args[0]).includes('not wrapped in act')) report(...args);
  });
});

afterEach(() => {
  cleanup();
  queryClient.clear();
  resetPhone();
  const deviceStores = [useLock, useDeviceTrouble, useCalendarRefusal];
  for (const store of [useConnection, useCrisis, useSettings, useShownToast, ...deviceStores])
    store.setState(store.getInitialState(), true);
});

/** A context past first launch, on the real clock, to fill before rendering. */
export async function createAppContext(settings = {}, options = {}) {
  const context = { ...(await createTestContext(options)), now: () => Date.now() };
  await updateSettings(context, { firstLaunchDone: true, ...settings });
  return context;
}

/** Renders the whole app on a context, or on the promise of one. */
export function renderApp(context) {
  jest.mocked(openContext).mockImplementation(async () => context);
  render(<AppRoot />);
}

/** Waits for the control with this label, as a screen reader names it. */
export const control = (label) => screen.findByLabelText(label);
export const text = (words) => screen.findByText(words);
/** Does not wait for the handler, which may itself be waiting for the answer to a dialog. */
export const press = async (label) => void fireEvent.press(await control(label));
