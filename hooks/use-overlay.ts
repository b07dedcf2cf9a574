import { createContext, type ReactNode, useContext } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

export type Overlay = { id: number; content: ReactNode; close: () => void };
export type OverlayStack = StoreApi<{ overlays: Overlay[] }>;

export function createOverlayStack(): OverlayStack {
  return createStore(() => ({ overlays: [] as Overlay[] }));
}

export const OverlayStackContext = createContext<OverlayStack | null>(null);
/** How the sheet or dialog around a component closes; null on a screen. */
export const CloseOverlayContext = createContext<(() => void) | null>(null);

let lastId = 0;

function push(stack: OverlayStack | null, content: ReactNode, onClosed?: () => void): void {
  const id = ++lastId;
  const close = (): void => {
    stack?.setState(({ overlays }) => ({
      overlays: overlays.filter((overlay) => overlay.id !== id),
    }));
    onClosed?.();
  };
  Keyboard.dismiss();
  stack?.setState(({ overlays }) => ({ overlays: [...overlays, { id, content, close }] }));
}

/**
 * Shows a sheet or dialog over the screen and under the crisis button. Its props stay as they
 * were when it opened, so it holds its own state and reads its own data.
 */
export function useOpenOverlay(): (content: ReactNode, onClosed?: () => void) => void {
  const stack = useContext(OverlayStackContext);
  return (content, onClosed) => push(stack, content, onClosed);
}

export function useCloseOverlay(): () => void {
  const close = useContext(CloseOverlayContext);
  if (!close) throw new Error('useCloseOverlay needs a sheet or dialog around it');
  return close;
}
