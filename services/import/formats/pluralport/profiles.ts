import { APP } from '@/constants/app';

import { extension } from './extensions';
import { profileFieldReader } from './fields';
import type { Terms } from './terms';
import type { ZipPlace } from '../../format';
import type { SourceGroup, SourcePhoto } from '../../source-data';
import {
  asColor,
  asId,
  asInlinePhoto,
  asNumber,
  asProxyTags,
  asRow,
  asRows,
  asText,
  asTime,
  isRow,
  type Row,
  sortedBy,
  splitList,
} from '../../values';
import { bundledPhoto, isLink, reportNoPhoto } from '../common/bundle';
import { idsAt, indexBy, referrersBy } from '../common/lookups';
import type { Translation } from '../common/translation';
import { nameAndDisplayName } from '../pluralspace/profiles';

function photoOf(asset: Row, place: ZipPlace | null): SourcePhoto | null | undefined {
  const isInlineUri = /^data:/i.test(asText(asset.uri) ?? '');
  return (
    bundledPhoto(place, asset.bundle_path) ??
    bundledPhoto(place, extension(asset, 'sheaf').bundle_path) ??
    asInlinePhoto(asset.data_base64) ??
    asInlinePhoto(asset.data_uri) ??
    (isInlineUri ? asInlinePhoto(asset.uri) : bundledPhoto(place, asset.uri))
  );
}

function whyNoPhoto(asset: Row, place: ZipPlace | null): 'link' | 'needsZip' | 'missing' {
  if (isLink(asset.uri)) return 'link';
  return !place && (asset.uri || asset.bundle_path) ? 'needsZip' : 'missing';
}

function isFavorite(member: Row): boolean {
  return (
    extension(member, APP.id).favorite === true ||
    asRow(member.extensions).is_pinned === true ||
    extension(member, 'ampersand').isPinned === true ||
    asNumber(extension(member, 'sheaf').quick_switch_pin) !== null
  );
}

export async function readMembers(
  json: Row,
  file: Translation,
  terms: Terms,
  place: ZipPlace | null,
): Promise<void> {
  const assets = indexBy(file.rows(json.assets));
  const readPhoto = (member: Row): SourcePhoto | null => {
    const asset = asRow(assets.get(asId(member.avatar_asset_id)));
    return photoOf(asset, place) ?? reportNoPhoto(file.findings, member, whyNoPhoto(asset, place));
  };
  const fieldsOf = profileFieldReader(json, file);

  file.data.members = await file.pace.map(file.memberRows(json.members), (member) => {
    const id = asId(member.id);
    const { birthday } = member;
    return {
      id,
      ...nameAndDisplayName(member),
      ...fieldsOf(member),
      pronouns: asText(member.pronouns),
      description: asText(member.description),
      roles: [...(terms.roles.get(id) ?? []), ...splitList(extension(member, 'ampersand').role)],
      color: asColor(member.color),
      photo: asId(member.avatar_asset_id) ? readPhoto(member) : null,
      archived: member.archived === true,
      favorite: isFavorite(member),
      isCustomFront:
        member.is_custom_front === true ||
        extension(member, 'pluris_haven').is_custom_front === true,
      createdAt: asTime(member.created_at),
      birthday: asText(isRow(birthday) ? birthday.value : birthday),
      age: asText(member.age),
      tags: terms.tags.get(id),
      proxyTags: asProxyTags(member.proxy_tags),
    };
  });
}

/** Every system after the first becomes a group of its members. */
function subsystemGroups(json: Row, file: Translation): SourceGroup[] {
  const subsystems = file.rows(json.systems).slice(1);
  const known = indexBy(subsystems);
  const groupId = (system: unknown): string | null =>
    known.has(asId(system)) ? `system:${asId(system)}` : null;
  const membersOf = referrersBy(asRows(json.members), 'system_id');
  return subsystems.map((system) => ({
    id: groupId(system.id),
    name: nameAndDisplayName(system).name,
    description: asText(system.description),
    color: asColor(system.color),
    parent: groupId(system.parent_system_id),
    members: idsAt(membersOf(system.id), 'id'),
  }));
}

export async function readGroups(json: Row, file: Translation): Promise<void> {
  const membershipsOf = referrersBy(file.rows(json.group_memberships), 'group_id');
  const rows = sortedBy(file.rows(json.groups, 'groups'), (group) => group.sort_order);
  const groups = await file.pace.map(rows, (group) => ({
    id: asId(group.id),
    name: asText(group.name),
    description: asText(group.description),
    color: asColor(group.color),
    parent: asId(group.parent_group_id),
    members: idsAt(membershipsOf(group.id), 'member_id'),
  }));
  file.data.groups = [...groups, ...subsystemGroups(json, file)];
}
