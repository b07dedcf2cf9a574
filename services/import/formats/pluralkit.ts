import { APP } from '@/constants/app';

import type { Format, Reading } from '../format';
import {
  createSourceData,
  type ForeignFormat,
  type SourceData,
  type SourceGroup,
  type SourceMember,
} from '../source-data';
import {
  asBirthday,
  asColor,
  asId,
  asProxyTags,
  asText,
  asTexts,
  asTime,
  countFilled,
  ForeignFile,
  type Row,
} from './toolkit';

function toMember(member: Row): SourceMember {
  return {
    id: asId(member.id) ?? asId(member.uuid),
    name: asText(member.name),
    pronouns: asText(member.pronouns),
    description: asText(member.description),
    color: asColor(member.color),
    createdAt: asTime(member.created),
    displayName: asText(member.display_name),
    birthday: asBirthday(member.birthday),
    // Before `proxy_tags`, the member itself had one prefix and suffix.
    proxyTags: asProxyTags(member.proxy_tags ?? [member]),
  };
}

/** Files from other apps may name members by `uuid`. A member's `id` wins over another's `uuid`. */
function memberLookup(members: Row[]): (references: unknown) => string[] {
  const ids = new Map<string | null, string | null>();
  for (const member of members) ids.set(asId(member.uuid), asId(member.id));
  for (const member of members) ids.delete(asId(member.id));
  return (references) => {
    const listed = asTexts(references);
    return listed.some((id) => ids.has(id)) ? listed.map((id) => ids.get(id) ?? id) : listed;
  };
}

/** In a file that Porch wrote, a record's `uuid` is its id here. */
function underOurId(row: Row): Row {
  return { ...row, id: row.uuid, uuid: row.id };
}

function toGroup(group: Row, members: string[]): SourceGroup {
  return {
    id: asId(group.id) ?? asId(group.uuid),
    name: asText(group.name),
    description: asText(group.description),
    color: asColor(group.color),
    members,
  };
}

function reportLeft({ findings }: ForeignFile, system: Row, members: Row[], groups: Row[]): void {
  const otherPictures =
    countFilled([system, ...members, ...groups], 'banner') + countFilled(groups, 'icon');
  const links = countFilled([system, ...members], 'avatar_url', 'webhook_avatar_url');
  findings.notBroughtOver(
    'formatFindings.left.systemDetails',
    countFilled([system], 'tag', 'pronouns'),
  );
  findings.notBroughtOver('formatFindings.left.linkedImages', links, 'photos');
  findings.notBroughtOver('formatFindings.left.banners', otherPictures);
  findings.notBroughtOver('formatFindings.left.groupNames', countFilled(groups, 'display_name'));
}

export function isPluralKitShaped(json: Row): boolean {
  return Array.isArray(json.members) && Array.isArray(json.switches);
}

/** Every version reads the same way: each only added keys. */
export async function readPluralKitShape(
  json: Row,
  { pace }: Reading,
  format: ForeignFormat,
): Promise<SourceData> {
  const isOurs = json.exported_by === APP.id;
  const systemId = isOurs ? null : asId(json.id);
  // Other apps write no system id, and may number members by their place in the list.
  const theirIds = systemId ? 'lasting' : 'file-only';
  const data = createSourceData(format, { systemId, ids: isOurs ? 'ours' : theirIds });
  const file = new ForeignFile(data, pace);
  const withLastingId = isOurs ? underOurId : (row: Row) => row;
  const members = file.rows(json.members, 'members').map(withLastingId);
  const groups = file.rows(json.groups, 'groups').map(withLastingId);
  const memberIds = memberLookup(members);

  data.system = { name: asText(json.name), description: asText(json.description) };
  data.members = await pace.map(members, toMember);
  data.groups = await pace.map(groups, (group) => toGroup(group, memberIds(group.members)));
  // The file is newest first, so of two switches in one millisecond the first listed is the later.
  const switches = file.rows(json.switches, 'frontEntries').reverse();
  data.switches = await pace.map(switches, (row) => ({
    at: asTime(row.timestamp),
    members: memberIds(row.members),
  }));
  reportLeft(file, json, members, groups);
  return data;
}

export const pluralKit: Format = {
  json: {
    matches: isPluralKitShaped,
    read: (json, reading) => readPluralKitShape(json, reading, 'pluralkit'),
  },
};
