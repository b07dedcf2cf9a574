import { Platform } from 'react-native';
import { shareAsync } from 'expo-sharing';

import type { ShareFile } from './share-file.types';

/** iOS answers once the chosen app has its copy; Android, as soon as the user is back. */
export const shareFile: ShareFile = async ({ uri, mimeType }) => {
  await shareAsync(uri, { mimeType });
  return { mayStillBeRead: Platform.OS === 'android' };
};
