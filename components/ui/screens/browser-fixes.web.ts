import type { KeyboardEvent } from 'react';

/** react-native-web gives the space bar only to buttons, not to choices, switches or tabs. */
export const PRESS_ON_SPACE = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const { key, repeat, target, currentTarget: control } = event;
    if (key !== ' ' || target !== control || control.tagName === 'BUTTON') return;
    event.preventDefault();
    if (!repeat) control.click();
  },
};

/** A browser scrolls even an `overflow: hidden` box to show what has the focus. */
export const NEVER_SCROLLED = { overflowX: 'clip', overflowY: 'clip' };

/** A browser gives Enter only to links that have an address, and those inside text have none. */
export const PRESS_ON_ENTER = {
  onKeyDown({ key, currentTarget: link }: KeyboardEvent<HTMLElement>): void {
    if (key === 'Enter') link.click();
  },
};
