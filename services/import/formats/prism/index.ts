import { decryptExport, versionOf } from './container';
import { readPrismExtras } from './extras';
import { readFronts } from './fronts';
import { prismMarkup } from './markup';
import { readProfiles } from './profiles';
import { readWriting } from './writing';
import { unreadable } from '../../file/unreadable';
import type { Format, Reading } from '../../format';
import { createSourceData, type SourceData } from '../../source-data';
import { asInlinePhoto, asRow, asRows, asText, asTime, ForeignFile, type Row } from '../toolkit';

async function read(json: Row, { pace }: Reading): Promise<SourceData> {
  // Prism has no custom fronts, so one of its members may be one of ours.
  const data = createSourceData('prism', { exportedAt: asTime(json.exportDate) });
  const file = new ForeignFile(data, pace, prismMarkup);
  await readProfiles(json, file);
  await readFronts(json, file);
  await readWriting(json, file);

  const settings = asRow(asRows(json.systemSettings)[0]);
  data.system = {
    name: asText(settings.systemName),
    description: file.text(settings.systemDescription),
    photo: asInlinePhoto(settings.systemAvatarData),
  };
  file.leave('formatFindings.left.systemDetails', settings.systemTag);
  file.leave('formatFindings.left.attachments', json.mediaAttachments);
  readPrismExtras(json, file);
  return data;
}

export const prism: Format = {
  // Its earliest builds could export without a passphrase.
  json: {
    matches: (json) => json.appName === 'Prism Plurality' && Array.isArray(json.headmates),
    read,
  },
  binary: {
    matches: (head) => versionOf(head) !== undefined,
    async read(file, reading) {
      const json = asRow(await decryptExport(file, reading));
      // Empty lists are left out, so any one of these shows that it is an export.
      if (!json.formatVersion && !json.appName && !json.headmates) throw unreadable('unknownApp');
      return read(json, reading);
    },
  },
};
