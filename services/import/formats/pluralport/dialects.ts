/**
 * What each app adds to PluralPort, or writes in its own way. The reader's other files know only
 * the specification, and ask here for the rest.
 */
import { APP } from '@/constants/app';

import type { SourceMember } from '../../source-data';
import { withAmpersandMentions, withBlurAsSpoilers } from '../ampersand/markup';
import { pluralStarMarkup } from '../plural-star/markup';
import { memberFinder } from '../pluralspace/member-names';
import { namedVotePoll } from '../pluralspace/writing';
import { readPrismExtras } from '../prism/extras';
import { prismValueText } from '../prism/fields';
import { addSleep } from '../prism/fronts';
import { prismMarkup } from '../prism/markup';
import { chosenEmoji } from '../prism/profiles';
import { addPrismPolls } from '../prism/writing';
import { readSheafReminders } from '../sheaf/reminders';
import { addScratchpad, sheafPoll } from '../sheaf/writing';
import { simplyPluralMarkup } from '../simply-plural/dump';
import {
  asId,
  asNumber,
  asRow,
  asRows,
  asText,
  embeddedJson,
  type ForeignFile,
  type Markup,
  type Row,
  splitList,
} from '../toolkit';

/** Sheaf may wrap a field's value. */
export { unwrapValue } from '../sheaf/profiles';

/** What one app added to a record. PluralSpace writes no extensions as `[]`. */
function extension(record: Row, namespace: string): Row {
  return asRow(asRow(record.extensions)[namespace]);
}

/** What Porch's own export added. */
export const ourExtension = (record: Row): Row => extension(record, APP.id);

/** Prism repeats its own row on each record, and its lists that have no module on the file. */
const prismRow = (record: Row): Row => asRow(extension(record, 'prism').native);
const prismModules = (json: Row): Row => asRow(extension(json, 'prism').native_modules);

/** Text passes from app to app unchanged, so it can hold the mentions of any of them. */
export const dialectMarkup: Markup = (written, file) => {
  const text = file.data.source === 'ampersand' ? withBlurAsSpoilers(written) : written;
  if (!text.includes('@')) return text;
  return [pluralStarMarkup, prismMarkup, simplyPluralMarkup, withAmpersandMentions].reduce(
    (rewritten, markup) => markup(rewritten, file),
    text,
  );
};

type MemberExtras = Pick<SourceMember, 'emoji' | 'favorite' | 'isCustomFront'> & {
  roles: string[];
};

export function memberExtras(member: Row): MemberExtras {
  const ours = ourExtension(member);
  const sheaf = extension(member, 'sheaf');
  const ampersand = extension(member, 'ampersand');
  return {
    emoji: asText(ours.emoji ?? sheaf.emoji ?? member.emoji) ?? chosenEmoji(prismRow(member)),
    favorite:
      ours.favorite === true ||
      asRow(member.extensions).is_pinned === true ||
      ampersand.isPinned === true ||
      asNumber(sheaf.quick_switch_pin) !== null,
    isCustomFront: extension(member, 'pluris_haven').is_custom_front === true,
    roles: splitList(ampersand.role),
  };
}

export const otherBundlePath = (asset: Row): unknown => extension(asset, 'sheaf').bundle_path;

export const otherNoteOwner = (note: Row): string | null =>
  asId(extension(note, 'sheaf').member_id);

/** Undefined where the app has no such flag. */
export function isMainFronter(period: Row): boolean | undefined {
  const flag = extension(period, 'ampersand').isMainFronter;
  return typeof flag === 'boolean' ? flag : undefined;
}

/** PluralSpace gives every ordinary period the term "Front", which says nothing. */
export const isEmptyFrontTerm = (name: string): boolean => name === 'Front';

/** How a field's values read where only its app's own definition tells, as for a scale or a choice. */
export function nativeValueReader(
  definition: Row,
  file: ForeignFile,
): ((value: unknown) => string | null) | null {
  const native = prismRow(definition);
  if (!('fieldType' in native || 'fieldTypeId' in native)) return null;
  const field = { ...native, config: embeddedJson(native.typeConfigJson) };
  return (value) => prismValueText(value, field, file);
}

export function addDialectFronts(json: Row, file: ForeignFile): Promise<void> {
  return addSleep(file.rows(prismModules(json).sleepSessions, 'frontEntries'), file);
}

/** No specification covers polls, so every app's are a dialect. */
export async function addDialectWriting(json: Row, file: ForeignFile): Promise<void> {
  const members = asRows(json.members);
  for (const owner of [...members, ...asRows(json.systems)]) {
    addScratchpad(file, owner, extension(owner, 'sheaf').note);
  }
  const findMember = memberFinder(members);
  const polls = asRow(json.polls).polls ?? json.polls;
  file.data.polls = [
    ...(await file.map(polls, 'polls', (poll) => namedVotePoll(poll, file, findMember))),
    ...(await file.map(extension(json, 'sheaf').polls, 'polls', sheafPoll)),
  ];
  await addPrismPolls(prismModules(json), file);
}

/** Those that are read, or that hold only settings and copies. The last two are PluralSpace's. */
const KNOWN = [
  APP.id,
  'sheaf',
  'prism',
  'ampersand',
  'pluris_haven',
  'is_pinned',
  'profile_visibility',
];
const MOODS = 'pluralspace:moods';

/** Takes the reminders, and counts the rest. Sheaf's notification channels hold secrets. */
export function readOtherExtensions(json: Row, file: ForeignFile): void {
  const sheaf = extension(json, 'sheaf');
  readSheafReminders(sheaf.reminders, file);
  readPrismExtras(prismModules(json), file);
  file.leave('formatFindings.left.notificationChannels', sheaf.watch_tokens);
  file.leave('formatFindings.left.revisions', sheaf.revisions);
  file.leave('formatFindings.left.other', extension(json, 'pluris_haven').archive_only);

  for (const record of [json, ...asRows(json.members)]) {
    for (const [namespace, value] of Object.entries(asRow(record.extensions))) {
      if (namespace === MOODS) file.leave('formatFindings.left.moods', value);
      else if (!KNOWN.includes(namespace)) file.leave('formatFindings.left.other', value);
    }
  }
}
