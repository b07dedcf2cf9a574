import { Platform } from 'react-native';
import { canOpenURL } from 'expo-linking';

import { callUrl, textUrl } from '@/utils/crisis-contact';

import { openAddress } from './open-address';

/** Opens the phone app with the number. False if it could not be opened. */
export async function startCall(number: string): Promise<boolean> {
  const url = callUrl(number, Platform.OS);
  if (url === null) return false;
  if (await openAddress(url)) return true;
  // iOS also reports Cancel at its call prompt as a failure. A phone that can call was cancelled.
  return Platform.OS === 'ios' && canOpenURL(url).catch(() => false);
}

/** Opens the message composer, filled in. Only the user can send it. */
export function composeText(number: string, body: string): Promise<boolean> {
  return openAddress(textUrl(number, body, Platform.OS));
}
