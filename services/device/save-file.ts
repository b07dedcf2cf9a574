import { shareFile } from './share-file';
import type { ShareFile } from './share-file.types';

/** Whether `saveFile` only saves, so that sending the file to an app has to be offered beside it. */
export const SAVES_TO_FOLDER: boolean = false;

/** Hands a file over and says whether it was saved. In a browser, a download counts as saved. */
export const saveFile: ShareFile = async (file) => ({
  ...(await shareFile(file)),
  outcome: 'saved',
});
