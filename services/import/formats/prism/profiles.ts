import type { SourcePhoto } from '../../source-data';
import {
  asBirthday,
  asColor,
  asId,
  asInlinePhoto,
  asProxyTags,
  asText,
  asTime,
  type Row,
  sortedBy,
} from '../../values';
import { reportNoPhoto } from '../common/bundle';
import { embeddedJson } from '../common/embedded-json';
import { idsAt, referrersBy } from '../common/lookups';
import type { Translation } from '../common/translation';
import { countFilled } from '../rows';
import { prismFieldReader } from './fields';
import { textWithNames } from './text';

const BUILT_IN_UNKNOWN = 'e86427fd-9052-5d6a-8ae8-90f218344728';
/** The mark that Prism gives to custom fronts that it imported from Simply Plural. */
const CUSTOM_FRONT_EMOJI = '\u{1f3f7}\ufe0f';
const DEFAULT_EMOJI = '❔';

const readColor = (value: unknown): string | null => asColor(value, { alpha: 'first' });

function isCustomFront(member: Row): boolean {
  const isMarked = member.emoji === CUSTOM_FRONT_EMOJI && !asText(member.pronouns)?.trim();
  return isMarked || member.id === BUILT_IN_UNKNOWN;
}

function readPhoto(member: Row, file: Translation): SourcePhoto | null {
  if (member.profilePhotoData) {
    return (
      asInlinePhoto(member.profilePhotoData) ?? reportNoPhoto(file.findings, member, 'missing')
    );
  }
  return member.pkAvatarCachedUrl ? reportNoPhoto(file.findings, member, 'link') : null;
}

export async function readProfiles(json: Row, file: Translation): Promise<void> {
  const members = file.memberRows(json.headmates);
  const fieldsOf = prismFieldReader(json, file);
  file.data.members = await file.pace.map(members, (member) => ({
    id: asId(member.id),
    name: asText(member.name),
    pronouns: asText(member.pronouns),
    description: textWithNames(member.notes, file),
    color: member.customColorEnabled === true ? readColor(member.customColorHex) : null,
    photo: readPhoto(member, file),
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
    description: textWithNames(group.description, file),
    color: readColor(group.colorHex),
    parent: asId(group.parentGroupId),
    members: idsAt(entriesOf(group.id), 'memberId'),
  }));

  const profiles = [...members, ...groups];
  const chosen = profiles.filter(({ emoji }) => emoji !== DEFAULT_EMOJI);
  const pictureKeys = ['profileHeaderImageData', 'pkBannerImageData', 'avatarImageData'];
  file.findings.notBroughtOver('importing.left.emoji', countFilled(chosen, 'emoji'));
  file.findings.notBroughtOver('importing.left.banners', countFilled(profiles, ...pictureKeys));
}
