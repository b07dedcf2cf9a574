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

export function showToast(toast: ToastContent): void {
  shownAt = performance.now();
  useShownToast.setState({ toast });
  announce(toast.message);
}

export function hideToast(): void {
  useShownToast.setState({ toast: null });
}

/** Call it on leaving a screen or sheet. An error that came with the leaving is still unread. */
export function leaveErrorBehind(): void {
  if (useShownToast.getState().toast?.isError && performance.now() - shownAt > SECOND) hideToast();
}
