import { create } from 'zustand';

import { announce } from '@/services/device/screen-reader';

export type Toast = {
  message: string;
  /** An error stays until it is closed. */
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToast.setState({ toast });
  announce(toast.message);
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
