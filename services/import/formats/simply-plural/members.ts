import { i18n } from '@/locales/i18n';
import type { Pace } from '@/utils/pace';

import type { SourceGroup, SourceMember } from '../../source-data';
import { asId, asText, asTexts, asTime, type Row } from '../../values';
import { countFilled } from '../rows';
import { readColor } from './color';
import { type Dump, timeInId } from './dump';
import { createFieldReader } from './fields';

export async function readMembers(dump: Dump, pace: Pace): Promise<SourceMember[]> {
  const readFields = createFieldReader(dump);
  const archivedReason = i18n.t('formats.simplyPlural.archivedReason');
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

  const links = countFilled([...dump.members, ...dump.customFronts], 'avatarUrl');
  dump.findings.notBroughtOver('importing.left.linkedImages', links, 'photos');
  return [
    ...(await pace.map(dump.members, (row) => toMember(row, false))),
    ...(await pace.map(dump.customFronts, (row) => toMember(row, true))),
  ];
}

export function readGroups(dump: Dump): SourceGroup[] {
  const rows = dump.rows('groups', 'groups');
  dump.findings.notBroughtOver('importing.left.emoji', countFilled(rows, 'emoji'));
  return rows.map((row) => ({
    id: asId(row._id),
    name: asText(row.name),
    description: dump.text(row.desc),
    color: readColor(row.color),
    parent: row.parent === 'root' ? null : asId(row.parent),
    members: asTexts(row.members),
  }));
}
