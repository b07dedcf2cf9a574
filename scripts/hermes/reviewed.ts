/** Libraries' uses of what Hermes lacks that do no harm, by a part of the module's path. */
export const REVIEWED: Record<string, string[]> = {
  // Each of these first looks whether the built-in is there.
  '/scheduler/': ['new MessageChannel'],
  '/react-hook-form/': ['crypto.randomUUID'],
  '/react-native-quick-crypto/src/utils/noble': ['Uint8Array.fromHex'],
  '/@exodus/bytes/': ['Uint8Array.fromBase64'],
  '/@scure/base/': ['Uint8Array.fromBase64', 'Uint8Array.fromHex', '.isWellFormed('],
  // The polyfill itself.
  '/intl-pluralrules/': ['Intl.PluralRules'],
  // Plural rules are polyfilled, Locale is in a `try`, and no string uses the other two formats.
  '/i18next/': ['Intl.PluralRules', 'Intl.Locale', 'Intl.RelativeTimeFormat', 'Intl.ListFormat'],
  // Only with a query cache, and there is none.
  '/drizzle-orm/cache/': ['crypto.subtle'],
  // Only in the asynchronous API, which is not used.
  '/fflate/': ['new Worker'],
  // Only for keys, never for a passphrase.
  '/age-encryption/dist/x25519': ['crypto.subtle'],
  // Only for random ids, and Porch asks it for derived ones.
  '/uuid/': ['crypto.getRandomValues', 'crypto.randomUUID'],
  // Hex is guarded, and services/device/random-source supplies the random bytes.
  '/@noble/ciphers/utils': ['Uint8Array.fromHex', 'crypto.getRandomValues'],
  '/@noble/hashes/utils': ['Uint8Array.fromHex', 'crypto.getRandomValues'],
  // Only inside a string.
  '/util/support/types': ['WebAssembly'],
};
