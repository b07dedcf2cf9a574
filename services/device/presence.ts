import { AppState, BackHandler } from 'react-native';

/** Two clocks: the user can set `wall`, and `steady` can stand still while the phone sleeps. */
export type ClockReading = { wall: number; steady: number };

export function readClocks(): ClockReading {
  return { wall: Date.now(), steady: performance.now() };
}

export function isInForeground(): boolean {
  return AppState.currentState === 'active';
}

/**
 * Tells when the app goes to the background, and when it is back. iOS's "inactive", as under a
 * system prompt, is neither. Returns how to stop listening.
 */
export function onPresenceChange(listener: (isHere: boolean) => void): () => void {
  let wasHere = isInForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    const isHere = state === 'active';
    if (state === 'inactive' || (isHere && wasHere)) return;
    wasHere = isHere;
    listener(isHere);
  });
  return () => subscription.remove();
}

/** Tells each time the app takes input again: after the background, and after a system prompt. */
export function onBecomingActive(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** What Android's back button does on an app's first screen. */
export function leaveApp(): void {
  BackHandler.exitApp();
}
