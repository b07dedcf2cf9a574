import { openURL } from 'expo-linking';

/**
 * Hands an address to whichever app takes it. False if it could not be opened. `canOpenURL` is not
 * asked first: it can say no on a phone that would have opened the address.
 */
export function openAddress(url: string): Promise<boolean> {
  return openURL(url).then(
    () => true,
    () => false,
  );
}
