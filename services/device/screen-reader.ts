import { AccessibilityInfo, type View } from 'react-native';

export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

export function moveFocusTo(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Returns how to put the focus back. A phone's screen reader finds its own way back. */
export function rememberFocus(): () => void {
  return () => undefined;
}

/** Only a web page declares its language. */
export function declareLanguage(_language: string): void {}
