import { APP } from '@/constants/app';
import { i18n } from '@/locales/i18n';
import type { Member } from '@/types/model';
import type { Pace } from '@/utils/pace';

import { isoTime } from '../full-export-lists';
import type { Contents } from './contents';
import { assetId, periodRecord, profileRecords } from './records';

const VERSION = '0.1';
const RECORDS_PER_PIECE = 500;

export type MemberWithPhoto = Member & { photoUri: string };
export const hasPhoto = (member: Member): member is MemberWithPhoto => member.photoUri !== null;

function envelope(contents: Contents, records: Record<string, object[]>): object {
  const modules = {
    systems: true,
    members: records.members?.length,
    groups: records.groups?.length,
    taxonomy: records.taxonomy_terms?.length,
    custom_fields: records.custom_fields?.length,
    front_periods: contents.entryPages.length,
    assets: contents.members.some(hasPhoto),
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

/** A further key of an open object, whose list is made and written one page at a time. */
async function* listText<Page>(
  key: string,
  pages: Page[],
  toRecords: (page: Page, index: number) => object[] | Promise<object[]>,
): AsyncGenerator<string> {
  yield `,"${key}":[`;
  for (const [index, page] of pages.entries()) {
    yield (index > 0 ? ',' : '') + JSON.stringify(await toRecords(page, index)).slice(1, -1);
  }
  yield ']';
}

function inPages<T>(list: T[]): T[][] {
  return Array.from({ length: Math.ceil(list.length / RECORDS_PER_PIECE) }, (_, page) =>
    list.slice(page * RECORDS_PER_PIECE, (page + 1) * RECORDS_PER_PIECE),
  );
}

/** The JSON in pieces. `locatePhoto` gives the fields that hold an asset's bytes or point to them. */
export async function* documentText(
  contents: Contents,
  locatePhoto: (member: MemberWithPhoto) => object | Promise<object>,
  pace: Pace,
  onPage: () => void,
): AsyncGenerator<string> {
  const records = await profileRecords(contents, pace);
  yield JSON.stringify(envelope(contents, records)).slice(0, -1);
  for (const [key, list] of Object.entries(records)) {
    yield* listText(key, inPages(list), (page) => page);
  }
  yield* listText('front_periods', contents.entryPages, (page) => {
    onPage();
    return page.map((entry) => periodRecord(entry, contents.systemId));
  });
  yield* listText('assets', contents.members.filter(hasPhoto), async (member) => [
    {
      id: assetId(member),
      kind: 'avatar',
      mime_type: 'image/jpeg',
      ...(await locatePhoto(member)),
    },
  ]);
  yield '}';
}
