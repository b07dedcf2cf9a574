import { openURL } from 'expo-linking';

/** Hands an address to the browser. False if nothing could open it. */
export function openWebLink(address: string): Promise<boolean> {
  return openURL(address).then(
    () => true,
    () => false,
  );
}
