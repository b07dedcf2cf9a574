import { prismFieldReader } from './fields';
import type { SourcePhoto } from '../../source-data';
import {
  asBirthday,
  asColor,
  asId,
  asInlinePhoto,
  asProxyTags,
  asText,
  asTime,
  countFilled,
  embeddedJson,
  type ForeignFile,
  idsAt,
  referrersBy,
  reportNoPhoto,
  type Row,
  sortedBy,
} from '../toolkit';

const BUILT_IN_UNKNOWN = 'e86427fd-9052-5d6a-8ae8-90f218344728';
/** The mark that Prism gives to custom fronts that it imported from Simply Plural. */
const CUSTOM_FRONT_EMOJI = '\u{1f3f7}\ufe0f';
const DEFAULT_EMOJI = '❔';

const readColor = (value: unknown): string | null => asColor(value, { alpha: 'first' });

function isCustomFront(member: Row): boolean {
  const isMarked = member.emoji === CUSTOM_FRONT_EMOJI && !asText(member.pronouns)?.trim();
  return isMarked || member.id === BUILT_IN_UNKNOWN;
}

/** The emoji that someone chose, as against those that Prism gave. */
export function chosenEmoji(row: Row): string | null {
  return row.emoji === DEFAULT_EMOJI || isCustomFront(row) ? null : asText(row.emoji);
}

function readPhoto(member: Row, file: ForeignFile): SourcePhoto | null {
  if (member.profilePhotoData) {
    return (
      asInlinePhoto(member.profilePhotoData) ?? reportNoPhoto(file.findings, member, 'missing')
    );
  }
  return member.pkAvatarCachedUrl ? reportNoPhoto(file.findings, member, 'link') : null;
}

export async function readProfiles(json: Row, file: ForeignFile): Promise<void> {
  const members = file.memberRows(json.headmates);
  const fieldsOf = prismFieldReader(json, file);
  file.data.members = await file.pace.map(members, (member) => ({
    id: asId(member.id),
    name: asText(member.name),
    pronouns: asText(member.pronouns),
    description: file.text(member.notes),
    color: member.customColorEnabled === true ? readColor(member.customColorHex) : null,
    photo: readPhoto(member, file),
    emoji: chosenEmoji(member),
    archived: member.isActive === false,
    isCustomFront: isCustomFront(member),
    createdAt: asTime(member.createdAt),
    fields: fieldsOf(member),
    displayName: asText(member.displayName) ?? asText(member.pluralkitDisplayName),
    birthday: asBirthday(member.birthday),
    age: asText(member.age),
    proxyTags: asProxyTags(embeddedJson(member.proxyTagsJson)),
  }));

  const groups = sortedBy(file.rows(json.memberGroups, 'groups'), (group) => group.displayOrder);
  const entriesOf = referrersBy(file.rows(json.memberGroupEntries), 'groupId');
  file.data.groups = await file.pace.map(groups, (group) => ({
    id: asId(group.id),
    name: asText(group.name),
    description: file.text(group.description),
    color: readColor(group.colorHex),
    emoji: asText(group.emoji),
    parent: asId(group.parentGroupId),
    members: idsAt(entriesOf(group.id), 'memberId'),
  }));

  const profiles = [...members, ...groups];
  const pictureKeys = ['profileHeaderImageData', 'pkBannerImageData', 'avatarImageData'];
  file.findings.notBroughtOver(
    'formatFindings.left.banners',
    countFilled(profiles, ...pictureKeys),
  );
}
