import { create } from 'zustand';

import { SECOND } from '@/constants/time';
import { announce } from '@/services/device/screen-reader';

export type ToastContent = {
  message: string;
  /** An error stays until it is closed, or its screen or sheet is left. */
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export const useShownToast = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

let shownAt = 0;
let canBeSeen = false;

/** For as long as toasts are drawn, which they are not behind the lock. Returns how to end that. */
export function markToastsVisible(): () => void {
  canBeSeen = true;
  return () => {
    canBeSeen = false;
  };
}

export function showToast(toast: ToastContent): void {
  shownAt = performance.now();
  useShownToast.setState({ toast });
  announce(toast.message);
}

export function hideToast(): void {
  useShownToast.setState({ toast: null });
}

/** Call it on leaving a screen or sheet. An error that nobody could read yet stays. */
export function leaveErrorBehind(): void {
  const couldBeRead = canBeSeen && performance.now() - shownAt > SECOND;
  if (couldBeRead && useShownToast.getState().toast?.isError) hideToast();
}
