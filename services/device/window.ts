import { setBackgroundColorAsync } from 'expo-system-ui';

/** The colour behind everything, seen while the keyboard or a screen slides in. */
export function setWindowColor(color: string): void {
  void setBackgroundColorAsync(color);
}
