/** Browsers and Node have `crypto.getRandomValues` already. */
export function provideRandomSource(): void {}
