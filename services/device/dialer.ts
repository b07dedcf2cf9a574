import { Platform } from 'react-native';
import { canOpenURL, openURL } from 'expo-linking';

import { callUrl, textUrl } from '@/utils/crisis-contact';

// `canOpenURL` is not asked first: it can say no on a phone that would have opened the address.
function open(url: string): Promise<boolean> {
  return openURL(url).then(
    () => true,
    () => false,
  );
}

/** Opens the phone app with the number. False if it could not be opened. */
export async function startCall(number: string): Promise<boolean> {
  const url = callUrl(number, Platform.OS);
  if (url === null) return false;
  if (await open(url)) return true;
  // iOS also reports Cancel at its call prompt as a failure. A phone that can call was cancelled.
  return Platform.OS === 'ios' && canOpenURL(url).catch(() => false);
}

/** Opens the message composer, filled in. Only the user can send it. */
export function composeText(number: string, body: string): Promise<boolean> {
  return open(textUrl(number, body, Platform.OS));
}
