import type { AmpersandFile } from './ampersand-file';
import { mapEntries, storedPhoto } from './stored-values';
import type { SourceGroup } from '../../source-data';
import {
  asColor,
  asId,
  asText,
  asTexts,
  asTime,
  fieldText,
  type Row,
  sortedBy,
  splitList,
} from '../../values';
import { reportNoPhoto } from '../common/bundle';
import { fieldReader } from '../common/fields';

const readColor = (row: Row): string | null => asColor(row.color, { alpha: 'last' });

/** Ampersand has no groups. Its subsystems and its member tags do that job. */
function readGroups(file: AmpersandFile): SourceGroup[] {
  const systems = file.systems.length > 1 ? file.systems : [];
  return [...systems, ...file.tags.filter((tag) => tag.type === 'member')].map((row) => ({
    id: asId(row.uuid),
    name: asText(row.name),
    description: file.text(row.description),
    color: readColor(row),
    parent: asId(row.parent),
  }));
}

export async function readProfiles(file: AmpersandFile): Promise<void> {
  file.data.groups = readGroups(file);
  const groupIds = new Set(file.data.groups.map(({ id }) => id));
  const definitions = sortedBy(file.rows(file.tables.customFields), (field) => field.priority);
  const toFields = fieldReader(definitions, file.findings, {
    idKey: 'uuid',
    toText: (value) => file.text(fieldText(value)),
  });

  file.data.members = await file.pace.map(file.members, (member) => {
    const description = file.markdown(member.description, 'customName', 'custom-name');
    const { image } = member;
    return {
      id: asId(member.uuid),
      name: asText(member.name),
      pronouns: asText(member.pronouns),
      description: description.text || null,
      roles: splitList(member.role),
      color: readColor(member),
      photo: image ? (storedPhoto(image) ?? reportNoPhoto(file.findings, member, 'missing')) : null,
      archived: member.isArchived === true,
      favorite: member.isPinned === true,
      isCustomFront: member.isCustomFront === true || member.isDissociativeState === true,
      createdAt: asTime(member.dateCreated),
      groups: asTexts([member.system, member.tags].flat()).filter((id) => groupIds.has(id)),
      fields: toFields(mapEntries(member.customFields)),
      displayName: description.value,
      age: asText(member.age),
    };
  });
}
