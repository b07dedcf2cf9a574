import { unreadable } from '../../file/unreadable';
import type { Format, Reading } from '../../format';
import { createSourceData, type SourceData } from '../../source-data';
import { asRow, asRows, asTime, type Row } from '../../values';
import { Translation } from '../common/translation';
import { countFilled } from '../rows';
import { decryptExport, versionOf } from './container';
import { readFronts } from './fronts';
import { readProfiles } from './profiles';
import { readWriting } from './writing';

/** Prism writes these lists under the same names in its own export and in PluralPort. */
export function reportPrismModules(modules: Row, file: Translation): void {
  file.leave('importing.left.habits', modules.habits, modules.habitCompletions);
  file.leave('importing.left.reminders', modules.reminders);
  file.leave('importing.left.friends', modules.friends);
  file.leave('importing.left.chatCategories', modules.conversationCategories);
}

async function read(json: Row, { pace }: Reading): Promise<SourceData> {
  // Prism has no custom fronts, so one of its members may be one of ours.
  const data = createSourceData('prism', { exportedAt: asTime(json.exportDate) });
  const file = new Translation(data, pace);
  await readProfiles(json, file);
  await readFronts(json, file);
  await readWriting(json, file);

  const hasProfile = countFilled(asRows(json.systemSettings), 'systemName', 'systemDescription');
  data.findings.notBroughtOver('importing.left.systemProfile', hasProfile);
  file.leave('importing.left.attachments', json.mediaAttachments);
  reportPrismModules(json, file);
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
