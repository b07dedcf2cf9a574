import type { Findings } from '../findings';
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
  fieldText,
  isRow,
  pollQuestion,
  type Row,
} from '../values';
import { endOrOpen } from './common/dates';
import { fieldReader } from './common/fields';
import { isPluralKitShaped, readPluralKitShape } from './pluralkit';
import { countFilled, readRows } from './rows';
import { yesNoBallot } from './yes-no-poll';

/** Gives the function that reads an alter's custom fields, which the account defines. */
function createFieldReader(user: Row, findings: Findings): (alter: Row) => SourceField[] {
  const readFields = fieldReader(asRows(user.fields), findings, {
    toText(value, definition) {
      const text = fieldText(value);
      if (text && definition.locked === true) findings.notice('importing.notices.privateWriting');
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

function toPoll(poll: Row, findings: Findings): SourcePoll {
  const stored = asRow(poll.data);
  const responses = asRows(stored.responses);
  const choices = asRows(stored.choices ?? stored.choice);
  const isChoice = poll.type === 'choice' || (poll.type !== 'vote' && choices.length > 0);
  const votes = responses.map((response) => ({
    member: asId(response.alter_id),
    option: asId(isChoice ? response.choice_id : response.vote),
  }));
  const options = choices.map((choice, index) => ({
    id: asId(choice.id) ?? `#${index}`,
    label: asText(choice.name),
  }));
  findings.notBroughtOver('importing.left.voteComments', countFilled(responses, 'comment'));
  return {
    id: asId(poll.id),
    question: pollQuestion(poll.title, poll.description),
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
  const { findings } = data;
  const alters = readRows(json.alters, findings, 'members');
  const readFields = createFieldReader(user, findings);

  data.members = await pace.map(alters, (alter) => toMember(alter, readFields(alter)));
  data.groups = readRows(json.tags, findings, 'groups').map((tag) => ({
    id: asId(tag.id),
    name: asText(tag.name),
    description: asText(tag.description),
    color: asColor(tag.color),
    parent: asId(tag.parent_tag_id),
    members: asTexts(tag.alters),
  }));
  data.intervals = await pace.map(readRows(json.fronts, findings, 'frontEntries'), toInterval);
  data.polls = readRows(json.polls, findings, 'polls').map((poll) => toPoll(poll, findings));

  const hasProfile = countFilled([user], 'username', 'description', 'avatar_url');
  const links = countFilled(alters, 'avatar_url');
  findings.notBroughtOver('importing.left.systemProfile', hasProfile);
  findings.notBroughtOver('importing.left.linkedImages', links, 'photos');
  findings.notice('formats.octocon.notInFile');
  return data;
}

function isFull(json: Row): boolean {
  // Multiplicity has `alters` too.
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
  data.findings.notice('formats.octocon.fullFileBringsMore');
  return data;
}

export const octocon: Format = {
  json: { matches: (json) => isFull(json) || isForPluralKit(json), read },
};
