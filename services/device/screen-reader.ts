import { AccessibilityInfo, type View } from 'react-native';

/** Long enough for a new view to be on the screen, and for its sheet to have slid in. */
const FOCUS_DELAY_MS = 300;

export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** For text marked `role="alert"`, which only a browser reads out by itself. */
export function announceAlert(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Returns how to call it off. The request goes straight to the phone, ahead of any drawing. */
export function moveFocusTo(view: View): (() => void) | undefined {
  const timer = setTimeout(
    () => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    FOCUS_DELAY_MS,
  );
  return () => clearTimeout(timer);
}

/** Returns how to put the focus back. A phone's screen reader finds its own way back. */
export function rememberFocus(): () => void {
  return () => undefined;
}

/** Only a web page declares its language. */
export function declareLanguage(_language: string): void {}
