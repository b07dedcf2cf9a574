import { MINUTE } from '@/constants/time';

import type { ShareFile } from './share-file.types';

/** A browser has no share sheet for files, so this is a download. */
export const shareFile: ShareFile = async ({ uri, name, mimeType }) => {
  // Of a copy, since a download fails if its file is removed while "Save as" is still open.
  const copy = new Blob([await (await fetch(uri)).arrayBuffer()], { type: mimeType });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(copy);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
  return { mayStillBeRead: false };
};
