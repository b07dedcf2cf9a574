import { APP } from '@/constants/app';
import { i18n } from '@/locales/i18n';
import type { Pace } from '@/utils/pace';

import { inRuns, isoTime, listText } from '../json-text';
import type { Contents, PhotoOwner } from './contents';
import { periodRuns } from './periods';
import { assetId, profileRecords } from './records';

const VERSION = '0.1';

function envelope(contents: Contents, records: Record<string, object[]>): object {
  const modules = {
    systems: true,
    members: records.members?.length,
    groups: records.groups?.length,
    taxonomy: records.taxonomy_terms?.length,
    custom_fields: records.custom_fields?.length,
    front_periods: contents.hasEntries,
    assets: contents.photoOwners.length,
  };
  const message = i18n.t('exporting.inFile.leftOut');
  return {
    // The specification wants the first alone, but several apps only know the second.
    pluralport_version: VERSION,
    openplural_version: VERSION,
    exported_at: isoTime(contents.exportedAt),
    producer: {
      app: APP.name,
      app_id: APP.id,
      app_version: APP.version,
      exporter_version: '0.1.0',
    },
    capabilities: {
      modules: Object.entries(modules).flatMap(([name, used]) => (used ? [name] : [])),
    },
    warnings: [{ level: 'info', code: 'module_not_supported', message }],
    extensions: {},
    // Most apps ignore events, and Sheaf would import them on top of the periods.
    front_events: [],
    front_comments: [],
    notes: [],
  };
}

/** Gives an asset's type, and the fields that hold its bytes or point to them. */
type LocatePhoto = (owner: PhotoOwner) => object | Promise<object>;

async function* assets(owners: PhotoOwner[], locate: LocatePhoto): AsyncGenerator<string> {
  for (const owner of owners) {
    yield JSON.stringify({ id: assetId(owner), kind: 'avatar', ...(await locate(owner)) });
  }
}

/** The JSON in pieces. */
export async function* documentText(
  contents: Contents,
  locatePhoto: LocatePhoto,
  pace: Pace,
  onPage: () => void,
): AsyncGenerator<string> {
  const records = await profileRecords(contents, pace);
  yield JSON.stringify(envelope(contents, records)).slice(0, -1);
  for (const [key, list] of Object.entries(records)) yield* listText(key, inRuns(list));
  yield* listText('front_periods', periodRuns(contents, onPage));
  yield* listText('assets', assets(contents.photoOwners, locatePhoto));
  yield '}';
}
