import { lightFormat } from 'date-fns/lightFormat';

import { APP } from '@/constants/app';
import { MINUTE } from '@/constants/time';
import { inFileTurn } from '@/services/backups/file-turns';
import type { Context } from '@/services/context';
import { FOLDERS } from '@/services/device/file-store';
import type { ShareFile } from '@/services/device/share-file.types';
import { updateSettings } from '@/services/settings/settings.service';
import { Pace, type TaskOptions } from '@/utils/pace';

import { exportFull } from './full-export';
import { pluralPortJson, pluralPortZip } from './pluralport';

const exportWithoutPhotos: typeof exportFull = (context, options) =>
  exportFull(context, { ...options, withoutPhotos: true });

/** A file's name is seen by people who never open it, so ours says nothing of what it holds. */
const KINDS = {
  full: { write: exportFull, ending: '.json', mimeType: 'application/json' },
  fullWithoutPhotos: { write: exportWithoutPhotos, ending: '.json', mimeType: 'application/json' },
  pluralPortZip: { write: pluralPortZip, ending: '.pluralport.zip', mimeType: 'application/zip' },
  pluralPortJson: {
    write: pluralPortJson,
    ending: '.pluralport.json',
    mimeType: 'application/json',
  },
};
export type ExportKind = keyof typeof KINDS;

/** How long another app gets to finish reading. If Porch closes first, its next launch tidies up. */
const READING_TIME = 10 * MINUTE;

/** Writes an export to a temporary file, hands it over and removes it. Gives the file's name. */
export async function shareExport(
  context: Context,
  kind: ExportKind,
  shareFile: ShareFile,
  options?: TaskOptions,
): Promise<string> {
  const { files } = context;
  const { write, ending, mimeType } = KINDS[kind];
  const madeAt = context.now();
  const name = `${APP.name.toLowerCase()}-${lightFormat(madeAt, 'yyyy-MM-dd')}${ending}`;
  // A folder of its own, since an earlier file of this name may still be being read.
  const folder = `${FOLDERS.temporary}/${context.newId()}`;
  const path = `${folder}/${name}`;
  const remove = (): Promise<void> => files.remove(folder).catch(() => undefined);

  let mayStillBeRead = false;
  try {
    // In turn, so that no photo is swept away between being listed and being read.
    await inFileTurn(files, () => files.write(path, write(context, options)));
    new Pace(options).checkCancelled();
    ({ mayStillBeRead } = await shareFile({ uri: await files.uri(path), name, mimeType }));
  } finally {
    if (mayStillBeRead) setTimeout(remove, READING_TIME);
    else await remove();
  }
  if (kind === 'full' || kind === 'fullWithoutPhotos')
    await updateSettings(context, { lastExportAt: madeAt });
  return name;
}
