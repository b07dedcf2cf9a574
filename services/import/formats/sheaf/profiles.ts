import { addToGroup } from '@/utils/group-by';

import type { ZipPlace } from '../../format';
import type { SourcePhoto } from '../../source-data';
import {
  asColor,
  asId,
  asNumber,
  asRow,
  asText,
  asTexts,
  asTime,
  bundledPhoto,
  fieldReader,
  type ForeignFile,
  isLink,
  isRow,
  reportNoPhoto,
  type Row,
  sortedBy,
  type StoredValue,
} from '../toolkit';

/** Sheaf's web app stores a field's value as `{ v: value }`; its phone apps store it bare. */
export function unwrapValue(value: unknown): unknown {
  return isRow(value) && 'v' in value ? value.v : value;
}

function strictColor(value: unknown): string | null {
  return asText(value)?.startsWith('#') ? asColor(value) : null;
}

function readPhoto(member: Row, file: ForeignFile, place: ZipPlace | null): SourcePhoto | null {
  const address = asText(member.avatar_url);
  if (!address) return null;
  const key = address.split('?')[0]?.split('/v1/files/').at(-1);
  if (isLink(key)) return reportNoPhoto(file.findings, member, 'link');
  return (
    bundledPhoto(place, `images/${key}`) ??
    reportNoPhoto(file.findings, member, place ? 'missing' : 'needsZip')
  );
}

export async function readProfiles(
  json: Row,
  file: ForeignFile,
  place: ZipPlace | null,
): Promise<void> {
  const definitions = sortedBy(file.rows(json.custom_fields), (field) => field.order);
  const values = new Map<string | null, StoredValue[]>();
  await file.pace.each(definitions, (field) => {
    for (const row of file.rows(field.values)) {
      addToGroup(values, asId(row.member_id), [field.id, unwrapValue(row.value)]);
    }
  });
  const tags = new Map<string | null, string[]>();
  await file.each(json.tags, null, (tag) => {
    for (const member of asTexts(tag.member_ids)) addToGroup(tags, member, asText(tag.name) ?? '');
  });
  const toFields = fieldReader(definitions, file);

  file.data.members = await file.pace.map(file.memberRows(json.members), (member) => {
    const id = asId(member.id);
    return {
      id,
      name: asText(member.name),
      pronouns: asText(member.pronouns),
      description: asText(member.description),
      color: strictColor(member.color),
      photo: readPhoto(member, file, place),
      emoji: asText(member.emoji),
      archived: Boolean(member.archived_at),
      favorite: asNumber(member.quick_switch_pin) !== null,
      isCustomFront: member.is_custom_front === true,
      createdAt: asTime(member.created_at),
      fields: toFields(values.get(id) ?? []),
      displayName: asText(member.display_name),
      birthday: asText(member.birthday),
      tags: tags.get(id),
    };
  });

  const system = asRow(json.system);
  file.data.system = {
    name: asText(system.name),
    description: asText(system.description),
    photo: readPhoto(system, file, place),
  };

  const groups = sortedBy(file.rows(json.groups, 'groups'), (group) => group.order);
  file.data.groups = await file.pace.map(groups, (group) => ({
    id: asId(group.id),
    name: asText(group.name),
    description: asText(group.description),
    color: strictColor(group.color),
    parent: asId(group.parent_id),
    members: asTexts(group.member_ids),
  }));
}
