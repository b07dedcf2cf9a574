import { addToGroup } from '@/utils/group-by';

import type { FindMember } from './member-names';
import type { ZipPlace } from '../../format';
import type { SourceField, SourceGroup, SourcePhoto } from '../../source-data';
import {
  asColor,
  asId,
  asRows,
  asText,
  asTexts,
  asTime,
  bundledPhoto,
  fieldReader,
  type ForeignFile,
  idsAt,
  nameAndDisplayName,
  reportNoPhoto,
  type Row,
  type StoredValue,
} from '../toolkit';

/** Values stand both on the member, which is surer, and by name on the definition. */
function memberFieldReader(
  json: Row,
  members: Row[],
  file: ForeignFile,
  findMember: FindMember,
): (member: Row) => SourceField[] {
  const ownValues = (member: Row): Row[] => asRows(member.custom_field_values);
  const onMembers = new Set(members.flatMap((member) => idsAt(ownValues(member), 'field_name')));
  const definitions = file.rows(json.custom_fields);

  const byName = new Map<string | null, StoredValue[]>();
  for (const field of definitions.filter(({ name }) => !onMembers.has(asText(name) ?? ''))) {
    for (const row of asRows(field.values)) {
      const member = findMember(row.member_name);
      if (member) addToGroup(byName, member, [field.name, row.value]);
      else file.findings.skipped(null, 'formatFindings.skipped.valueOfNobody');
    }
  }

  const all = [...definitions, ...[...onMembers].map((name) => ({ name }))];
  const toFields = fieldReader(all, file, { idKey: 'name' });
  return (member) =>
    toFields([
      ...ownValues(member).map((row): StoredValue => [row.field_name, row.value]),
      ...(byName.get(asId(member.id)) ?? []),
    ]);
}

function readPhoto(member: Row, file: ForeignFile, place: ZipPlace | null): SourcePhoto | null {
  if (!asText(member.avatar_media_path)) {
    return asText(member.avatar_path) ? reportNoPhoto(file.findings, member, 'link') : null;
  }
  return (
    bundledPhoto(place, member.avatar_media_path) ??
    reportNoPhoto(file.findings, member, place ? 'missing' : 'needsZip')
  );
}

export async function readMembers(
  json: Row,
  members: Row[],
  file: ForeignFile,
  findMember: FindMember,
  place: ZipPlace | null,
): Promise<void> {
  const fieldsOf = memberFieldReader(json, members, file, findMember);
  file.data.members = await file.pace.map(members, (member) => ({
    id: asId(member.id),
    ...nameAndDisplayName(member),
    pronouns: asText(member.pronouns),
    description: asText(member.description),
    color: asColor(member.color),
    roles: asTexts([member.role].flat()),
    photo: readPhoto(member, file, place),
    archived: member.is_archived === true,
    isCustomFront: member.is_custom_front === true,
    createdAt: asTime(member.created_at),
    fields: fieldsOf(member),
  }));
}

export function readGroups(json: Row, members: Row[], file: ForeignFile): void {
  const groups = file.rows(json.member_groups, 'groups').map((group): SourceGroup => ({
    id: asId(group.id),
    name: asText(group.name),
    description: asText(group.description),
    color: asColor(group.color),
    members: idsAt(asRows(group.members), 'id'),
  }));

  // Members list their groups too, but by name, which two groups can share.
  const fold = (name: SourceGroup['name']): string => name?.trim().toLowerCase() ?? '';
  const listed = new Set(groups.map(({ name }) => fold(name))).add('');
  const unlisted = new Map<string, SourceGroup & { members: string[] }>();
  for (const member of members) {
    for (const name of asTexts(member.groups).filter((name) => !listed.has(fold(name)))) {
      const group = unlisted.get(fold(name)) ?? { id: `name:${fold(name)}`, name, members: [] };
      group.members.push(...idsAt([member], 'id'));
      unlisted.set(fold(name), group);
    }
  }

  file.data.groups = [...groups, ...unlisted.values()];
  if (file.data.groups.length > 1)
    file.findings.notice('formatFindings.notices.pluralSpaceNesting');
}
