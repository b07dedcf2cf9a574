import { Platform } from 'react-native';
import { Directory, Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { takeFile } from './choose-file';
import type { ChosenFile } from './picked-file';

/** A file that another app sent by "Open with". Nothing of it is read before this is called. */
export type TakeOpenedFile = () => Promise<ChosenFile>;

/** Any app can send an address, so one that could name Porch's own files is ignored. */
function isOpenedFile(address: string): boolean {
  if (Platform.OS === 'android') return address.startsWith('content://');
  return /^file:\/\/.*\/Documents\/Inbox\/[^/]+$/.test(address);
}

/** Android's providers put a whole path, or only a number, into the address's last part. */
function nameIn(address: string): string {
  // Unlike decodeURIComponent, this never throws on a stray percent sign.
  const query = `path=${address.replace(/[+&]/g, encodeURIComponent)}`;
  const path = new URLSearchParams(query).get('path') ?? '';
  return path.replace(/^.*[/:]/s, '').normalize();
}

/** iOS copies each file into the app's inbox, where one that was never taken would stay. */
function emptyInboxBut(address: string | null): void {
  const inbox = new Directory(Paths.document, 'Inbox');
  if (!inbox.exists) return;
  for (const left of inbox.list()) {
    if (!address || nameIn(left.uri) !== nameIn(address)) left.delete();
  }
}

/** Tells of the file that launched the app, and of each one after it. Returns how to stop. */
export function watchOpenedFiles(listener: (take: TakeOpenedFile) => void): () => void {
  function receive(address: string | null): void {
    // Or it would be offered again when Android rebuilds the screens.
    clearInitialURL();
    if (address && isOpenedFile(address)) listener(() => takeFile(address, nameIn(address)));
  }
  const launchedWith = getLinkingURL();
  emptyInboxBut(launchedWith);
  receive(launchedWith);
  const subscription = addEventListener('url', ({ url }) => receive(url));
  return () => subscription.remove();
}
