import { readColor } from './color';
import { type SimplyPluralDump, timeInId } from './dump';
import { createFieldReader } from './fields';
import type { SourceGroup, SourceMember } from '../../source-data';
import { asId, asText, asTexts, asTime, countFilled, type Row } from '../toolkit';

export async function readMembers(dump: SimplyPluralDump): Promise<SourceMember[]> {
  const readFields = createFieldReader(dump);
  const archivedReason = dump.word('importedWords.fields.archivedReason');
  const toMember = (row: Row, isCustomFront: boolean): SourceMember => ({
    id: isCustomFront ? dump.customFrontId(asId(row._id)) : asId(row._id),
    name: asText(row.name),
    pronouns: asText(row.pronouns),
    description: dump.text(row.desc),
    color: readColor(row.color),
    archived: row.archived === true,
    isCustomFront,
    createdAt: asTime(row.created) ?? timeInId(row._id),
    fields: readFields(row.info),
    lastFields: [{ key: archivedReason, value: dump.text(row.archivedReason) }],
  });

  const links = countFilled([dump.user, ...dump.members, ...dump.customFronts], 'avatarUrl');
  dump.findings.notBroughtOver('formatFindings.left.linkedImages', links, 'photos');
  return [
    ...(await dump.pace.map(dump.members, (row) => toMember(row, false))),
    ...(await dump.pace.map(dump.customFronts, (row) => toMember(row, true))),
  ];
}

export function readGroups(dump: SimplyPluralDump): SourceGroup[] {
  return dump.collection('groups', 'groups').map((row) => ({
    id: asId(row._id),
    name: asText(row.name),
    description: dump.text(row.desc),
    color: readColor(row.color),
    emoji: asText(row.emoji),
    parent: row.parent === 'root' ? null : asId(row.parent),
    members: asTexts(row.members),
  }));
}
