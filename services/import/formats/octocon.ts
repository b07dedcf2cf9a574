import { isPluralKitShaped, readPluralKitShape } from './pluralkit';
import type { Format, Reading } from '../format';
import {
  createSourceData,
  type SourceData,
  type SourceField,
  type SourceInterval,
  type SourceMember,
  type SourcePoll,
} from '../source-data';
import {
  asColor,
  asId,
  asList,
  asRow,
  asRows,
  asText,
  asTexts,
  asTime,
  countFilled,
  endOrOpen,
  fieldReader,
  fieldText,
  ForeignFile,
  isRow,
  pollWording,
  type Row,
  yesNoBallot,
} from './toolkit';

/** Gives the function that reads an alter's custom fields, which the account defines. */
function createFieldReader(user: Row, file: ForeignFile): (alter: Row) => SourceField[] {
  const readFields = fieldReader(asRows(user.fields), file, {
    toText(value, definition) {
      const text = fieldText(value);
      if (text && definition.locked === true) file.opensPrivateWriting();
      return text;
    },
  });
  return (alter) => readFields(asRows(alter.fields).map(({ id, value }) => [id, value]));
}

function toMember(alter: Row, fields: SourceField[]): SourceMember {
  return {
    id: asId(alter.id),
    name: asText(alter.name),
    pronouns: asText(alter.pronouns),
    description: asText(alter.description),
    color: asColor(alter.color),
    fields,
    displayName: asText(alter.proxy_name),
    proxyTags: asTexts(alter.discord_proxies)
      .map((tag) => tag.trim())
      .filter(Boolean),
  };
}

function toInterval(front: Row): SourceInterval {
  return {
    id: asId(front.id),
    member: asId(front.alter_id),
    start: asTime(front.time_start),
    end: endOrOpen(front.time_end),
    status: asText(front.comment),
  };
}

function toPoll(poll: Row): SourcePoll {
  const stored = asRow(poll.data);
  const responses = asRows(stored.responses);
  const choices = asRows(stored.choices ?? stored.choice);
  const isChoice = poll.type === 'choice' || (poll.type !== 'vote' && choices.length > 0);
  const votes = responses.map((response) => ({
    member: asId(response.alter_id),
    option: asId(isChoice ? response.choice_id : response.vote),
    comment: asText(response.comment),
  }));
  const options = choices.map((choice, index) => ({
    id: asId(choice.id) ?? `#${index}`,
    label: asText(choice.name),
  }));
  return {
    id: asId(poll.id),
    ...pollWording(asText(poll.title), asText(poll.description)),
    ...(isChoice
      ? { options, votes }
      : yesNoBallot(votes, { abstain: true, veto: stored.allow_veto === true })),
    closesAt: asTime(poll.time_end),
    createdAt: asTime(poll.inserted_at),
  };
}

async function readFull(json: Row, { pace }: Reading): Promise<SourceData> {
  const user = asRow(json.user);
  // Every account numbers its alters from 1.
  const systemId = asId(user.id);
  const data = createSourceData('octocon', { systemId, ids: systemId ? 'lasting' : 'file-only' });
  const file = new ForeignFile(data, pace);
  const { findings } = data;
  const alters = file.rows(json.alters, 'members');
  const readFields = createFieldReader(user, file);

  data.system = { name: asText(user.username), description: asText(user.description) };
  data.members = await pace.map(alters, (alter) => toMember(alter, readFields(alter)));
  data.groups = await file.map(json.tags, 'groups', (tag) => ({
    id: asId(tag.id),
    name: asText(tag.name),
    description: asText(tag.description),
    color: asColor(tag.color),
    parent: asId(tag.parent_tag_id),
    members: asTexts(tag.alters),
  }));
  data.intervals = await file.map(json.fronts, 'frontEntries', toInterval);
  data.polls = await file.map(json.polls, 'polls', toPoll);

  const links = countFilled([user, ...alters], 'avatar_url');
  findings.notBroughtOver('formatFindings.left.linkedImages', links, 'photos');
  findings.notice('formatFindings.notices.notInOctoconFile');
  return data;
}

function isFull(json: Row): boolean {
  // HiveMind has `alters` too.
  return isRow(json.user) && Array.isArray(json.alters) && !('front_entries' in json);
}

/** The file that Octocon wrote for PluralKit does not name its app; only its gaps give it away. */
function isForPluralKit(json: Row): boolean {
  const members = asRows(json.members);
  return (
    isPluralKitShaped(json) &&
    json.version === 2 &&
    !json.id &&
    asList(json.switches).length === 0 &&
    members.length > 0 &&
    members.every(({ id, uuid, created }) => /^\d+$/.test(asId(id) ?? '') && !uuid && !created)
  );
}

async function read(json: Row, reading: Reading): Promise<SourceData> {
  if (isFull(json)) return readFull(json, reading);
  const data = await readPluralKitShape(json, reading, 'octocon');
  data.findings.notice('formatFindings.notices.fullFileBringsMore');
  return data;
}

export const octocon: Format = {
  json: { matches: (json) => isFull(json) || isForPluralKit(json), read },
};
