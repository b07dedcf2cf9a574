import type { View } from 'react-native';

import { SECOND } from '@/constants/time';

// A live region must be on the page before its text changes, or it is not read.
const liveRegion = document.body.appendChild(document.createElement('div'));
liveRegion.setAttribute('aria-live', 'polite');
liveRegion.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
let clearing: ReturnType<typeof setTimeout> | undefined;

export function announce(text: string): void {
  liveRegion.textContent = text;
  // The text can hold a name, so it does not stay on the page.
  clearTimeout(clearing);
  clearing = setTimeout(() => liveRegion.replaceChildren(), 3 * SECOND);
}

/** The browser reads out `role="alert"` by itself. */
export function announceAlert(_text: string): void {}

export function moveFocusTo(view: View): void {
  const element = view as unknown as HTMLElement;
  if (element.contains(document.activeElement)) return;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}

// The browser forgets its active element as soon as that is hidden.
let lastFocused: HTMLElement | undefined;
document.addEventListener('focusin', ({ target }) => (lastFocused = target as HTMLElement));

function isFocusLost(): boolean {
  return document.activeElement?.matches('body, [inert] *') ?? true;
}

export function rememberFocus(): () => void {
  const element = lastFocused;
  // After the next paint, when what lay beneath takes input again.
  return () =>
    requestAnimationFrame(() => isFocusLost() && element?.focus({ preventScroll: true }));
}

export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
