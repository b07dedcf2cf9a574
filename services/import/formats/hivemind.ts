import type { Format, Reading } from '../format';
import { createSourceData, type SourceData, type SourcePhoto } from '../source-data';
import {
  asColor,
  asId,
  asInlinePhoto,
  asRow,
  asRows,
  asText,
  asTime,
  endOrOpen,
  ForeignFile,
  idScope,
  isTrue,
  nameAndDisplayName,
  reportNoPhoto,
  type Row,
} from './toolkit';

// Known only from Plural Star's importer, so whatever else a file holds is counted.
const KNOWN_KEYS = {
  file: 'app system alters front_entries',
  system: 'name description',
  alter: 'name display_name pronouns description colour avatar_data avatar_url',
  front: 'notes',
};

/** Its files name the app "multiplicity". */
function matches(json: Row): boolean {
  const hasAlters = Array.isArray(json.alters);
  return hasAlters && (json.app === 'multiplicity' || Array.isArray(json.front_entries));
}

function readPhoto(alter: Row, { findings }: ForeignFile): SourcePhoto | null {
  if (alter.avatar_data) {
    return asInlinePhoto(alter.avatar_data) ?? reportNoPhoto(findings, alter, 'missing');
  }
  return asText(alter.avatar_url) ? reportNoPhoto(findings, alter, 'link') : null;
}

async function read(json: Row, { pace }: Reading): Promise<SourceData> {
  const system = asRow(json.system);
  const systemId = asId(system.system_id ?? system.id) ?? asText(system.name);
  const data = createSourceData('hivemind', idScope(asRows(json.alters), systemId, 'alter_id'));
  const file = new ForeignFile(data, pace);

  data.system = { name: asText(system.name), description: asText(system.description) };
  data.members = await file.map(json.alters, 'members', (alter) => ({
    id: asId(alter.alter_id),
    ...nameAndDisplayName(alter),
    pronouns: asText(alter.pronouns),
    description: asText(alter.description),
    color: asColor(alter.colour),
    photo: readPhoto(alter, file),
    archived: isTrue(alter.is_archived),
  }));
  data.intervals = await file.map(json.front_entries, 'frontEntries', (front) => ({
    id: null,
    member: asId(front.alter_id),
    start: asTime(front.start_time),
    end: endOrOpen(front.end_time),
    notes: asText(front.notes),
  }));

  file.leaveUnknown([json], KNOWN_KEYS.file);
  file.leaveUnknown([system], KNOWN_KEYS.system);
  file.leaveUnknown(asRows(json.alters), KNOWN_KEYS.alter);
  file.leaveUnknown(asRows(json.front_entries), KNOWN_KEYS.front);
  return data;
}

export const hiveMind: Format = { json: { matches, read } };
