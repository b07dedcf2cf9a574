import { create } from 'zustand';

import { announce } from '@/services/device/screen-reader';

export type ToastContent = {
  message: string;
  /** An error stays until it is closed. */
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export const useShownToast = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

export function showToast(toast: ToastContent): void {
  useShownToast.setState({ toast });
  announce(toast.message);
}

export function hideToast(): void {
  useShownToast.setState({ toast: null });
}
