import type { GestureResponderEvent } from 'react-native';

/** The browser counts clicks and taps itself. A key press has a count of 0. */
export function isSecondTap(event: GestureResponderEvent): boolean {
  return (event as unknown as UIEvent).detail === 2;
}
