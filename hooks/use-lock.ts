import { create } from 'zustand';

const useLock = create<{ locked: boolean }>(() => ({ locked: false }));

export function useIsLocked(): boolean {
  return useLock((state) => state.locked);
}
