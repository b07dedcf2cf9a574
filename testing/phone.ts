import { AppState, BackHandler } from 'react-native';

import {
  createCalendarReader,
  createFrontDisplay,
  createLock,
  createScheduler,
  createWeatherSource,
} from './stand-ins';

const createPhone = () => ({
  deviceLock: createLock(),
  reminderScheduler: createScheduler(),
  frontDisplay: createFrontDisplay(() => AppState.currentState === 'active'),
  weatherSource: createWeatherSource(),
  calendarReader: createCalendarReader(),
});

/** The stand-ins that the app gets in screen tests. */
export const phone = createPhone();

const stateListeners = new Set();
AppState.currentState = 'active';
AppState.addEventListener = (_event, listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
};

export function setAppState(state) {
  AppState.currentState = state;
  for (const listener of [...stateListeners]) listener(state);
}

// The app reads both clocks through these, so a test can let minutes pass at once.
const skipped = { wall: 0, steady: 0 };
const real = { wall: Date.now, steady: performance.now.bind(performance) };
Date.now = () => real.wall() + skipped.wall;
performance.now = () => real.steady() + skipped.steady;

/** Time passes. A `wall` of its own is a clock that was set meanwhile. */
export function passTime(steady, wall = steady) {
  skipped.steady += steady;
  skipped.wall += wall;
}

const backHandlers = new Set();
BackHandler.exitApp = jest.fn();
BackHandler.addEventListener = (_event, handler) => {
  backHandlers.add(handler);
  return { remove: () => backHandlers.delete(handler) };
};

/** Android's back button: the newest handler that takes it wins. */
export function pressBack() {
  if (![...backHandlers].reverse().some((handler) => handler())) BackHandler.exitApp();
}

export function resetPhone() {
  for (const [name, fresh] of Object.entries(createPhone())) Object.assign(phone[name], fresh);
  BackHandler.exitApp.mockClear();
  skipped.wall = 0;
  setAppState('active');
}
