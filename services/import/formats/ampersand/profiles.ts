import type { AmpersandFile } from './ampersand-file';
import { mapEntries, storedPhoto } from './stored-values';
import type { SourceGroup, SourcePhoto } from '../../source-data';
import {
  asColor,
  asId,
  asText,
  asTexts,
  asTime,
  fieldReader,
  fieldText,
  reportNoPhoto,
  type Row,
  sortedBy,
  splitList,
} from '../toolkit';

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

function readPhoto(row: Row, file: AmpersandFile): SourcePhoto | null {
  if (!row.image) return null;
  return storedPhoto(row.image) ?? reportNoPhoto(file.findings, row, 'missing');
}

/** The system that holds all the others, if one does, is the system as a whole. */
function readSystem(file: AmpersandFile): void {
  const [top, ...otherTops] = file.systems.filter((system) => !system.parent);
  const whole = otherTops.length === 0 ? top : undefined;
  const pictured = file.systems.filter((system) => system !== whole && system.image);
  file.leave('formatFindings.left.banners', pictured);
  if (!whole) return;
  file.data.system = {
    name: asText(whole.name),
    description: file.text(whole.description),
    photo: readPhoto(whole, file),
  };
}

export async function readProfiles(file: AmpersandFile): Promise<void> {
  readSystem(file);
  file.data.groups = readGroups(file);
  const groupIds = new Set(file.data.groups.map(({ id }) => id));
  const definitions = sortedBy(file.rows(file.tables.customFields), (field) => field.priority);
  const toFields = fieldReader(definitions, file, {
    idKey: 'uuid',
    toText: (value) => file.text(fieldText(value)),
  });

  file.data.members = await file.pace.map(file.members, (member) => {
    const description = file.markdown(member.description, 'customName', 'custom-name');
    return {
      id: asId(member.uuid),
      name: asText(member.name),
      pronouns: asText(member.pronouns),
      description: description.text || null,
      roles: splitList(member.role),
      color: readColor(member),
      photo: readPhoto(member, file),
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
