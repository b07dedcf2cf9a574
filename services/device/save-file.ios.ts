import { Share } from 'react-native';

import type { ShareFile } from './share-file.types';

export const SAVES_TO_FOLDER = false;

/** React Native's share sheet, since Expo's does not say whether it was cancelled. */
export const saveFile: ShareFile = async ({ uri }) => {
  // A copy on the clipboard is no export, and other apps can read it.
  const excludedActivityTypes = ['com.apple.UIKit.activity.CopyToPasteboard'];
  const { action } = await Share.share({ url: uri }, { excludedActivityTypes });
  return { mayStillBeRead: false, outcome: action === Share.sharedAction ? 'saved' : 'cancelled' };
};
