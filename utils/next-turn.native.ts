/**
 * Resolves as soon as nothing else is waiting for the thread. On a phone a timer would idle until
 * the next frame, and on Android would not fire at all while another app is in front.
 */
export function nextTurn(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve()));
}
