import { type FindMember, memberFinder } from './member-names';
import { readGroups, readMembers } from './profiles';
import { readWriting } from './writing';
import type { Format, Reading, ZipPlace } from '../../format';
import {
  createSourceData,
  type SourceData,
  type SourceInterval,
  UNKNOWN_MEMBER,
} from '../../source-data';
import {
  asId,
  asList,
  asRow,
  asText,
  asTime,
  countFilled,
  ForeignFile,
  isRow,
  joinLines,
  readManifest,
  type Row,
} from '../toolkit';

const CO_FRONT_TYPES: unknown[] = ['co_front', 'co_con'];

function matches(json: Row): boolean {
  const hasLists = Array.isArray(json.members) && Array.isArray(json.fronts);
  return hasLists && isRow(json.system) && !('_meta' in json) && !('version' in json);
}

function endOf(front: Row): SourceInterval['end'] {
  if (front.is_live === true) return 'open';
  return front.ended_at ? asTime(front.ended_at) : 'next-start';
}

function toInterval(front: Row, file: ForeignFile, findMember: FindMember): SourceInterval {
  const member = asId(front.member_id) ?? findMember(front.member_name) ?? UNKNOWN_MEMBER;
  return {
    id: asId(front.id),
    member,
    start: asTime(front.started_at),
    end: endOf(front),
    // Co-fronting is also written as several rows of type `front`, so that is no primary flag.
    primary: CO_FRONT_TYPES.includes(front.type) ? false : undefined,
    notes: joinLines([
      // Early exports leave custom fronts out, and this is then the only trace of the name.
      !file.isMember(member) && asText(front.member_name),
      asText(front.comment),
      front.type !== 'front' && asText(front.type_name),
    ]),
  };
}

async function read(json: Row, { pace }: Reading, place: ZipPlace | null): Promise<SourceData> {
  // The manifest also holds the account's e-mail address. Only its date is taken.
  const exportedAt = asTime((await readManifest(place, pace)).export_date);
  const data = createSourceData('pluralspace', { exportedAt, marksCustomFronts: true });
  const file = new ForeignFile(data, pace);
  const members = file.memberRows(json.members);
  const findMember = memberFinder(members);

  await readMembers(json, members, file, findMember, place);
  readGroups(json, members, file);
  data.intervals = await file.map(json.fronts, 'frontEntries', (front) =>
    toInterval(front, file, findMember),
  );
  await readWriting(json, file, findMember);

  const system = asRow(json.system);
  data.system = { name: asText(system.name), description: asText(system.description) };
  const otherMedia = asList(json.media_files).length - countFilled(members, 'avatar_media_path');
  data.findings.notBroughtOver('formatFindings.left.banners', otherMedia);
  return data;
}

export const pluralSpace: Format = { json: { matches, read } };
