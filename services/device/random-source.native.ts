import { getRandomValues } from 'expo-crypto';

/** The `age` library takes its keys from `crypto.getRandomValues`, which Hermes lacks. */
export function provideRandomSource(): void {
  Object.assign(globalThis, { crypto: globalThis.crypto ?? { getRandomValues } });
}
