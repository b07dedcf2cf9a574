import { valueText } from './fields';
import type { ZipPlace } from '../../format';
import type { SourcePhoto } from '../../source-data';
import {
  asColor,
  asId,
  asInlinePhoto,
  asProxyTags,
  asRow,
  asRows,
  asText,
  asTexts,
  asTime,
  bundledPhoto,
  fieldReader,
  type ForeignFile,
  isLink,
  reportNoPhoto,
  type Row,
  sortedBy,
  splitList,
} from '../toolkit';

function readPhoto(
  member: Row,
  inline: unknown,
  file: ForeignFile,
  place: ZipPlace | null,
): SourcePhoto | null {
  const photo =
    bundledPhoto(place, member.avatar_media_path) ??
    asInlinePhoto(inline) ??
    asInlinePhoto(member.avatar);
  if (photo) return photo;
  if (member.avatar_media_path) {
    return reportNoPhoto(file.findings, member, place ? 'missing' : 'needsZip');
  }
  // What is left is a link, or a path on the old phone.
  const address = asText(inline) ?? asText(member.avatar) ?? asText(member.pkAvatarUrl);
  return address
    ? reportNoPhoto(file.findings, member, isLink(address) ? 'link' : 'missing')
    : null;
}

export async function readProfiles(
  json: Row,
  file: ForeignFile,
  place: ZipPlace | null,
): Promise<void> {
  const definitions = sortedBy(file.rows(json.customFieldDefs), (field) => field.sortOrder);
  const toFields = fieldReader(definitions, file, {
    toText(value, definition) {
      if (definition.type !== 'image') return valueText(value, definition, file);
      file.leave('formatFindings.left.pictureFields', value);
      return null;
    },
  });
  // Only the first author gets a journal entry, but it names the others too.
  const authors = new Set(asRows(json.journal).flatMap((entry) => asTexts(entry.authorIds)));

  file.data.members = await file.pace.map(file.memberRows(json.members), (member) => {
    const id = asId(member.id);
    const facet = member.isFacet === true ? [file.word('importedWords.labels.facet')] : [];
    return {
      id,
      name: asText(member.name),
      pronouns: asText(member.pronouns),
      description: file.text(member.description),
      roles: [...splitList(member.role), ...facet],
      color: asColor(member.color),
      photo: readPhoto(member, asRow(json.avatars)[id ?? ''], file, place),
      emoji: asText(member.emoji),
      archived: member.archived === true || member.deleted === true,
      deleted: member.deleted === true && !authors.has(id ?? ''),
      isCustomFront: member.isCustomFront === true,
      createdAt: asTime(member.createdAt),
      groups: asTexts(member.groupIds),
      fields: toFields(asRows(member.customFields).map((row) => [row.fieldId, row.value])),
      displayName: asText(member.nickname),
      tags: asTexts(member.tags),
      proxyTags: asProxyTags(member.pkProxyTags),
    };
  });

  const system = asRow(json.system);
  file.data.system = {
    name: asText(system.name),
    description: file.text(system.description),
    photo: readPhoto(system, null, file, place),
  };

  const groups = sortedBy(file.rows(json.groups, 'groups'), (group) => group.sortOrder);
  file.data.groups = await file.pace.map(groups, (group) => ({
    id: asId(group.id),
    name: asText(group.name),
    description: file.text(group.description),
    color: asColor(group.color),
    parent: asId(group.parentId),
  }));
}
