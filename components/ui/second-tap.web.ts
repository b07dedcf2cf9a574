import type { GestureResponderEvent } from 'react-native';

/** The browser counts clicks and taps itself. A key press has a count of 0. */
export function isSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  return (nativeEvent as unknown as UIEvent).detail === 2;
}
