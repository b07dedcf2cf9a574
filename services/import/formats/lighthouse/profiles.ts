import { cellId, isYes } from './cells';
import type { Tables } from './tables';
import type { SourceMember } from '../../source-data';
import {
  asColor,
  asText,
  asTexts,
  type ForeignFile,
  isLink,
  reportNoPhoto,
  type Row,
  splitList,
} from '../toolkit';

/** Each column that becomes a custom field, with the field's name. */
const FIELDS = [
  ['type', 'type'],
  ['gender', 'gender'],
  ['sexuality', 'orientation'],
  ['source', 'source'],
  ['first_noted', 'firstNoted'],
  ['triggers_pos', 'positiveTriggers'],
  ['triggers_neg', 'negativeTriggers'],
  ['likes', 'likes'],
  ['dislikes', 'dislikes'],
  ['hobbies', 'hobbies'],
  ['fronttells', 'frontTells'],
  ['safe_place', 'safePlace'],
  ['wants', 'wants'],
  ['relationships', 'relationships'],
  ['appearance', 'appearance'],
] as const;
const STOCK_PICTURE = '/img/avatar-default.';
const STOCK_COLOR = '#000000';

function toMember(alter: Row, file: ForeignFile): SourceMember {
  const color = asColor(alter.colour);
  if (isLink(alter.img_url) && !asText(alter.img_url)?.includes(STOCK_PICTURE)) {
    reportNoPhoto(file.findings, alter, 'link');
  }
  return {
    id: cellId(alter.alt_id),
    name: asText(alter.name),
    pronouns: asText(alter.pronouns),
    roles: splitList(alter.job),
    color: color === STOCK_COLOR ? null : color,
    description: asText(alter.notes),
    // What they would like accommodation for.
    helps: asText(alter.acc),
    archived: isYes(alter.is_archived),
    groups: asTexts([cellId(alter.sys_id)]),
    fields: FIELDS.map(([column, name]) => ({
      key: file.word(`importedWords.fields.${name}`),
      value: asText(alter[column]),
    })),
    birthday: asText(alter.birthday),
    age: asText(alter.agetext),
  };
}

/** An account's only system is the system as a whole. Several become groups. */
export async function readProfiles(tables: Tables, file: ForeignFile): Promise<void> {
  const { data } = file;
  const { systems = [], userInfo = [] } = tables;
  const asGroups = systems.map((system) => ({
    id: cellId(system.sys_id),
    name: asText(system.sys_alias),
    description: asText(system.desc),
    parent: cellId(system.subsys_id),
  }));
  const [only] = asGroups.length === 1 ? asGroups : [];
  data.system = {
    name: only?.name ?? asText(userInfo[0]?.username),
    description: only?.description,
  };
  data.groups = only ? [] : asGroups;
  data.members = await file.map(tables.alters, 'members', (alter) => toMember(alter, file));
}
