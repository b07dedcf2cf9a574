import { memberExtras, otherBundlePath, ourExtension } from './dialects';
import { profileFieldReader } from './fields';
import type { Terms } from './terms';
import type { ZipPlace } from '../../format';
import type { SourceGroup, SourcePhoto } from '../../source-data';
import {
  asBirthday,
  asColor,
  asId,
  asInlinePhoto,
  asProxyTags,
  asRow,
  asRows,
  asText,
  asTime,
  bundledPhoto,
  type ForeignFile,
  idsAt,
  indexBy,
  isLink,
  isRow,
  nameAndDisplayName,
  referrersBy,
  reportNoPhoto,
  type Row,
  sortedBy,
} from '../toolkit';

function photoOf(asset: Row, place: ZipPlace | null): SourcePhoto | null | undefined {
  const isInlineUri = /^data:/i.test(asText(asset.uri) ?? '');
  return (
    bundledPhoto(place, asset.bundle_path) ??
    bundledPhoto(place, otherBundlePath(asset)) ??
    asInlinePhoto(asset.data_base64) ??
    asInlinePhoto(asset.data_uri) ??
    (isInlineUri ? asInlinePhoto(asset.uri) : bundledPhoto(place, asset.uri))
  );
}

function whyNoPhoto(asset: Row, place: ZipPlace | null): 'link' | 'needsZip' | 'missing' {
  if (isLink(asset.uri)) return 'link';
  return !place && (asset.uri || asset.bundle_path) ? 'needsZip' : 'missing';
}

/** The members, and the first system as the system's own profile. */
export async function readProfiles(
  json: Row,
  file: ForeignFile,
  terms: Terms,
  place: ZipPlace | null,
): Promise<void> {
  const assets = indexBy(file.rows(json.assets));
  const readPhoto = (owner: Row): SourcePhoto | null => {
    const id = asId(owner.avatar_asset_id);
    if (id === null) return null;
    const asset = asRow(assets.get(id));
    return photoOf(asset, place) ?? reportNoPhoto(file.findings, owner, whyNoPhoto(asset, place));
  };
  const members = file.memberRows(json.members);
  // A mention in converted text still holds the id that the member had in the first app.
  for (const member of members) {
    for (const earlier of asRows(member.source_refs)) file.learnName(earlier.id, member);
  }
  const fieldsOf = profileFieldReader(json, file);

  const system = asRow(asRows(json.systems)[0]);
  file.data.system = {
    // The format demands a name, so our own export may hold one that nobody chose.
    name:
      file.data.ids === 'ours'
        ? asText(ourExtension(system).name)
        : nameAndDisplayName(system).name,
    description: file.text(system.description),
    photo: readPhoto(system),
  };
  file.data.members = await file.pace.map(members, (member) => {
    const id = asId(member.id);
    const { birthday } = member;
    const extras = memberExtras(member);
    return {
      id,
      ...nameAndDisplayName(member),
      ...fieldsOf(member),
      ...extras,
      pronouns: asText(member.pronouns),
      description: file.text(member.description),
      roles: [...(terms.roles.get(id) ?? []), ...extras.roles],
      color: asColor(member.color),
      photo: readPhoto(member),
      archived: member.archived === true,
      isCustomFront: member.is_custom_front === true || extras.isCustomFront,
      createdAt: asTime(member.created_at),
      birthday: asBirthday(isRow(birthday) ? birthday.value : birthday),
      age: asText(member.age),
      tags: terms.tags.get(id),
      proxyTags: asProxyTags(member.proxy_tags),
    };
  });
}

/** Every system after the first becomes a group of its members. */
function subsystemGroups(json: Row, file: ForeignFile): SourceGroup[] {
  const subsystems = file.rows(json.systems).slice(1);
  const known = indexBy(subsystems);
  const groupId = (system: unknown): string | null =>
    known.has(asId(system)) ? `system:${asId(system)}` : null;
  const membersOf = referrersBy(asRows(json.members), 'system_id');
  return subsystems.map((system) => ({
    id: groupId(system.id),
    name: nameAndDisplayName(system).name,
    description: file.text(system.description),
    color: asColor(system.color),
    parent: groupId(system.parent_system_id),
    members: idsAt(membersOf(system.id), 'id'),
  }));
}

export async function readGroups(json: Row, file: ForeignFile): Promise<void> {
  const membershipsOf = referrersBy(file.rows(json.group_memberships), 'group_id');
  const rows = sortedBy(file.rows(json.groups, 'groups'), (group) => group.sort_order);
  const groups = await file.pace.map(rows, (group) => ({
    id: asId(group.id),
    name: asText(group.name),
    description: file.text(group.description),
    emoji: asText(group.emoji),
    color: asColor(group.color),
    parent: asId(group.parent_group_id),
    members: idsAt(membershipsOf(group.id), 'member_id'),
  }));
  file.data.groups = [...groups, ...subsystemGroups(json, file)];
}
