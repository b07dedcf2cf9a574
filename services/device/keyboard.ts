import { Keyboard, Platform } from 'react-native';

// Android tells only afterwards.
const [SHOWN, HIDDEN] =
  Platform.OS === 'ios'
    ? (['keyboardWillShow', 'keyboardWillHide'] as const)
    : (['keyboardDidShow', 'keyboardDidHide'] as const);

/** Tells how much of the window's bottom the keyboard covers. Returns how to stop listening. */
export function onKeyboardChange(
  bottomInset: number,
  listener: (coveredHeight: number) => void,
): () => void {
  // Android's height leaves out the navigation bar, on which the keyboard stands.
  const uncounted = Platform.OS === 'android' ? bottomInset : 0;
  const subscriptions = [
    Keyboard.addListener(SHOWN, ({ endCoordinates }) =>
      listener(endCoordinates.height + uncounted),
    ),
    Keyboard.addListener(HIDDEN, () => listener(0)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
