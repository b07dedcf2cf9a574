import { lightFormat } from 'date-fns/lightFormat';

import { APP } from '@/constants/app';
import { MINUTE } from '@/constants/time';
import { inFileTurn } from '@/services/backups/file-turns';
import type { Context } from '@/services/context';
import { FOLDERS } from '@/services/device/file-store';
import type { ShareFile } from '@/services/device/share-file.types';
import { updateSettings } from '@/services/settings/settings.service';
import { Pace, type TaskOptions } from '@/utils/pace';

import { protect } from './age-passphrase';
import { exportFull } from './full-export';
import { pluralKitJson, type PluralKitOptions } from './pluralkit';
import { pluralPortJson, pluralPortZip } from './pluralport';

export type ExportRequest =
  | { kind: 'full' | 'pluralPortZip' | 'pluralPortJson' }
  | { kind: 'protected'; passphrase: string }
  | ({ kind: 'pluralKit' } & PluralKitOptions);
export type ExportKind = ExportRequest['kind'];

type FileToMake = {
  ending: string;
  mimeType: string;
  content: Uint8Array | AsyncIterable<Uint8Array>;
};
export type SharedFile = { name: string; outcome: Awaited<ReturnType<ShareFile>>['outcome'] };

/** How long another app gets to finish reading. If Porch closes first, its next launch tidies up. */
const READING_TIME = 10 * MINUTE;

function fileFor(context: Context, request: ExportRequest, task?: TaskOptions): FileToMake {
  const mimeType = 'application/json';
  switch (request.kind) {
    case 'full':
      return { ending: '.json', mimeType, content: exportFull(context, task) };
    case 'protected': {
      const content = protect(exportFull(context, task), request.passphrase, new Pace(task));
      return { ending: '.json.age', mimeType: 'application/octet-stream', content };
    }
    case 'pluralPortZip': {
      const content = pluralPortZip(context, task);
      return { ending: '.pluralport.zip', mimeType: 'application/zip', content };
    }
    case 'pluralPortJson':
      return { ending: '.pluralport.json', mimeType, content: pluralPortJson(context, task) };
    case 'pluralKit':
      return {
        ending: '.pk.json',
        mimeType,
        content: pluralKitJson(context, { ...request, ...task }),
      };
  }
}

/** Writes the content to a temporary file, hands that over and removes it. */
export async function shareAsFile(
  { files, now, newId }: Context,
  { ending, mimeType, content }: FileToMake,
  shareFile: ShareFile,
): Promise<SharedFile> {
  // A file's name is seen by people who never open it, so ours says little of what it holds.
  const name = `${APP.name.toLowerCase()}-${lightFormat(now(), 'yyyy-MM-dd')}${ending}`;
  // A folder of its own, since an earlier file of this name may still be being read.
  const folder = `${FOLDERS.temporary}/${newId()}`;
  const path = `${folder}/${name}`;
  const remove = (): Promise<void> => files.remove(folder).catch(() => undefined);

  let mayStillBeRead = false;
  try {
    // In turn, so that no photo is swept away between being listed and being read.
    await inFileTurn(files, () => files.write(path, content));
    const shared = await shareFile({ uri: await files.uri(path), name, mimeType });
    mayStillBeRead = shared.mayStillBeRead;
    return { name, outcome: shared.outcome };
  } finally {
    if (mayStillBeRead) setTimeout(remove, READING_TIME);
    else await remove();
  }
}

/** Only a full export that is known to be saved counts as the last export. */
export async function shareExport(
  context: Context,
  request: ExportRequest,
  shareFile: ShareFile,
  task?: TaskOptions,
): Promise<SharedFile> {
  const madeAt = context.now();
  const shared = await shareAsFile(context, fileFor(context, request, task), (file) => {
    new Pace(task).checkCancelled();
    return shareFile(file);
  });
  const isFull = request.kind === 'full' || request.kind === 'protected';
  if (isFull && shared.outcome === 'saved') await updateSettings(context, { lastExportAt: madeAt });
  return shared;
}
