import type { Format, Reading } from '../format';
import { createSourceData, type SourceData, type SourceMember } from '../source-data';
import {
  asBirthday,
  asId,
  asList,
  asText,
  asTexts,
  asTime,
  countFilled,
  ForeignFile,
  proxyTag,
  type Row,
} from './toolkit';

/** What old files give to everyone who had no picture. */
const STOCK_PICTURE = 'https://i.imgur.com/ZpijZpg.png';

/** `brackets` is flat: prefix, suffix, prefix, suffix and so on. */
function proxyTags(brackets: readonly unknown[]): string[] {
  return brackets
    .map((prefix, index) => (index % 2 === 0 ? proxyTag(prefix, brackets[index + 1]) : null))
    .filter((tag) => tag !== null);
}

function toMember(tupper: Row): SourceMember {
  return {
    id: asId(tupper.id),
    name: asText(tupper.name),
    pronouns: asText(tupper.pronouns),
    description: asText(tupper.description),
    createdAt: asTime(tupper.created_at),
    groups: asTexts([tupper.group_id]),
    displayName: asText(tupper.nick),
    birthday: asBirthday(tupper.birthday),
    tags: asTexts([tupper.tag]),
    proxyTags: proxyTags(asList(tupper.brackets)),
  };
}

async function read(json: Row, { pace }: Reading): Promise<SourceData> {
  const data = createSourceData('tupperbox');
  const file = new ForeignFile(data, pace);
  const { findings } = data;
  const tuppers = file.rows(json.tuppers, 'members');
  const groups = file.rows(json.groups, 'groups');

  data.members = await pace.map(tuppers, toMember);
  data.groups = groups.map((group) => ({
    id: asId(group.id),
    name: asText(group.name),
    description: asText(group.description),
  }));

  const withOwnPicture = tuppers.filter((tupper) => tupper.avatar_url !== STOCK_PICTURE);
  const links = countFilled(withOwnPicture, 'avatar_url', 'avatar');
  findings.notBroughtOver('formatFindings.left.linkedImages', links, 'photos');
  findings.notBroughtOver('formatFindings.left.banners', countFilled(tuppers, 'banner'));
  findings.notBroughtOver('formatFindings.left.banners', countFilled(groups, 'avatar'));
  findings.notBroughtOver('formatFindings.left.groupTags', countFilled(groups, 'tag'));
  findings.notice('formatFindings.notices.tupperboxHoldsLittle');
  return data;
}

export const tupperbox: Format = {
  json: { matches: (json) => Array.isArray(json.tuppers), read },
};
