import { graphAsLists } from './graph';
import { photoFinder } from './photos';
import type { Format, Reading, ZipPlace } from '../../format';
import {
  createSourceData,
  type SourceData,
  type SourceInterval,
  type SourceMember,
  type SourcePhoto,
} from '../../source-data';
import {
  asBirthday,
  asColor,
  asId,
  asProxyTags,
  asRow,
  asRows,
  asText,
  asTexts,
  asTime,
  colorText,
  countFilled,
  cutStamp,
  endOrOpen,
  entryId,
  fieldReader,
  fieldText,
  ForeignFile,
  idScope,
  isRow,
  isTrue,
  nameAndDisplayName,
  type Row,
  sortedBy,
} from '../toolkit';

// Known only from other apps' importers, so whatever else a file holds is counted.
const KNOWN_KEYS = {
  file: 'format graph system members tags customFields frontHistory',
  system: 'name username desc color avatarUrl localAvatarPath',
  member:
    'name displayName pronouns desc color birthday proxyTags tagIds customFields avatarUrl localAvatarPath bannerUrl',
  tag: 'label name desc color',
  front: 'memberIds',
};

function matches(json: Row): boolean {
  const nodes = asRows(asRow(json.graph).nodes);
  if (json.format === 'ourcana') return true;
  if (nodes.some(({ type, properties }) => type === 'member' && isRow(properties))) return true;
  // Plural Star has lists of these names too, and Simply Plural's rows have `_id`.
  const isOurs = (row: Row): boolean =>
    'id' in row && ('tagIds' in row || 'showOnlyDisplayName' in row);
  return Array.isArray(json.frontHistory) && asRows(json.members).some(isOurs);
}

function valueText(value: unknown, { type }: Row): string | null {
  const text = fieldText(value);
  if (text && type === 'date') return cutStamp(text, 'date');
  return text && type === 'color' ? colorText(text) : text;
}

function readMembers(
  lists: Row,
  file: ForeignFile,
  photoOf: (owner: Row) => SourcePhoto | null,
): Promise<SourceMember[]> {
  const definitions = sortedBy(file.rows(lists.customFields), (field) => field.order);
  const named = definitions.map((field) => ({ ...field, name: field.label ?? field.name }));
  const toFields = fieldReader(named, file, { toText: valueText });
  return file.map(lists.members, 'members', (member) => ({
    id: asId(member.id),
    ...nameAndDisplayName({ name: member.name, display_name: member.displayName }),
    pronouns: asText(member.pronouns),
    description: asText(member.desc),
    color: asColor(member.color),
    photo: photoOf(member),
    archived: isTrue(member.archived),
    groups: asTexts(member.tagIds),
    fields: toFields(Object.entries(asRow(member.customFields))),
    birthday: asBirthday(member.birthday),
    proxyTags: asProxyTags(member.proxyTags),
  }));
}

function endOf({ isLive, endTime }: Row): SourceInterval['end'] {
  if (isLive === undefined) return endOrOpen(endTime);
  return isTrue(isLive) ? 'open' : asTime(endTime);
}

function addFront(front: Row, { data }: ForeignFile): void {
  const members = asTexts(front.memberIds ?? [front.memberId]);
  const [start, end] = [asTime(front.startTime), endOf(front)];
  for (const member of members.length > 0 ? new Set(members) : [null]) {
    data.intervals.push({ id: entryId(asId(front.id), member), member, start, end });
  }
}

async function read(json: Row, { pace }: Reading, place: ZipPlace | null): Promise<SourceData> {
  const lists = isRow(json.graph) ? { ...json, ...graphAsLists(json.graph) } : json;
  const system = asRow(lists.system);
  const name = asText(system.name) ?? asText(system.username);
  const members = asRows(lists.members);
  const data = createSourceData('ourcana', idScope(members, asId(system.ourcanaId) ?? name));
  const file = new ForeignFile(data, pace);
  const photoOf = await photoFinder(file, place);

  data.system = { name, description: asText(system.desc), photo: photoOf(system) };
  data.members = await readMembers(lists, file, photoOf);
  data.groups = await file.map(lists.tags, 'groups', (tag) => ({
    id: asId(tag.id),
    name: asText(tag.label) ?? asText(tag.name),
    description: asText(tag.desc),
    color: asColor(tag.color),
    parent: asId(tag.parentId),
  }));
  await file.each(lists.frontHistory, 'frontEntries', (front) => addFront(front, file));

  file.findings.notBroughtOver('formatFindings.left.banners', countFilled(members, 'bannerUrl'));
  file.leaveUnknown([lists], KNOWN_KEYS.file);
  file.leaveUnknown([system], KNOWN_KEYS.system);
  file.leaveUnknown(members, KNOWN_KEYS.member);
  file.leaveUnknown(asRows(lists.tags), KNOWN_KEYS.tag);
  file.leaveUnknown(asRows(lists.frontHistory), KNOWN_KEYS.front);
  return data;
}

export const ourcana: Format = { json: { matches, read } };
