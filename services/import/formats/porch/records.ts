import { PALETTE } from '@/constants/palette';
import type { Collection } from '@/types/import-link';
import type { Pace } from '@/utils/pace';

import { ensure, flag, integer, listOf, optional, RecordList, row, text, time } from './fields';
import type { Findings } from '../../findings';
import type {
  IncomingEntry,
  IncomingGroup,
  IncomingMember,
  IncomingPoll,
  IncomingRecords,
} from '../../incoming';
import { linkParents } from '../../normalise/groups';
import { base64Photo, type Row } from '../../values';

type Job = { json: Row; findings: Findings; pace: Pace };
type Members = RecordList<IncomingMember>;
export type RecordLists = { [C in Collection]: RecordList<IncomingRecords[C][number]> };

const color = (value: unknown): string | null =>
  typeof value === 'string' && /^#[0-9a-f]{6}$/i.test(value) ? value : null;

function readMember(member: Row, key: string): IncomingMember {
  const photo = optional(member.photoBase64, text);
  return {
    key,
    name: text(member.name),
    pronouns: optional(member.pronouns, text),
    roles: listOf(member.roles, text),
    color: color(member.color) ?? PALETTE.slate,
    photo: photo ? base64Photo(photo) : null,
    description: optional(member.description, text),
    helps: optional(member.helps, text),
    customFields: listOf(member.customFields, row).map((field) => ({
      key: text(field.key),
      value: text(field.value),
      order: integer(field.order),
    })),
    archived: flag(member.archived),
    favorite: flag(member.favorite),
    isCustomFront: flag(member.isCustomFront),
    createdAt: time(member.createdAt),
    importSource: optional(member.importSource, text),
    externalId: optional(member.externalId, text),
  };
}

async function readGroups(job: Job, members: Members): Promise<RecordList<IncomingGroup>> {
  const parentIds = new Map<string, string | null>();
  const groups = await RecordList.read(job, 'groups', job.json.groups, (group, key) => {
    parentIds.set(key, optional(group.parentId, text));
    return {
      key,
      name: text(group.name),
      description: optional(group.description, text),
      color: color(group.color),
      order: optional(group.order, integer) ?? 0,
      parent: null,
      members: members.findAll(group.memberIds),
    };
  });
  const parents = groups.records.map(({ key }) => {
    const id = parentIds.get(key);
    return id ? (groups.find(id) ?? undefined) : null;
  });
  linkParents(groups.records, parents, job.findings);
  return groups;
}

function readEntries(job: Job, members: Members): Promise<RecordList<IncomingEntry>> {
  const fronting = new Set<number>();
  return RecordList.read(job, 'frontEntries', job.json.frontEntries, (entry, key) => {
    const read: IncomingEntry = {
      key,
      member: members.require(entry.memberId),
      startAt: time(entry.startAt),
      endAt: optional(entry.endAt, time),
      isPrimary: flag(entry.isPrimary),
      status: optional(entry.status, text),
      notes: optional(entry.notes, text),
    };
    ensure(read.endAt === null ? !fronting.has(read.member) : read.endAt > read.startAt);
    if (read.endAt === null) fronting.add(read.member);
    return read;
  });
}

function readPolls(job: Job, members: Members): Promise<RecordList<IncomingPoll>> {
  const optionIds = new Set<string>();
  return RecordList.read(job, 'polls', job.json.polls, (poll, key) => {
    const places = new Map<unknown, number>();
    const options = listOf(poll.options, row).map((option, place) => {
      const id = text(option.id);
      ensure(!optionIds.has(id));
      optionIds.add(id);
      places.set(id, place);
      return { id, label: text(option.label) };
    });
    const votes = listOf(poll.votes, row).flatMap((vote) => {
      const member = members.find(vote.memberId);
      const option = places.get(vote.optionId);
      if (member !== null && option !== undefined) return [{ member, option }];
      job.findings.skipped(null, 'importing.skipped.unreadable');
      return [];
    });
    const [question, closed] = [text(poll.question), flag(poll.closed)];
    return { key, question, options, votes, closed, createdAt: time(poll.createdAt) };
  });
}

function readReminder(reminder: Row, key: string): IncomingRecords['reminders'][number] {
  const weekdays = listOf(reminder.weekdays, integer);
  const at = text(reminder.time);
  ensure(/^([01]\d|2[0-3]):[0-5]\d$/.test(at) && weekdays.every((day) => day >= 1 && day <= 7));
  return { key, time: at, weekdays, enabled: flag(reminder.enabled) };
}

export async function readRecordLists(job: Job): Promise<RecordLists> {
  const { json } = job;
  const members = await RecordList.read(job, 'members', json.members, readMember);
  const channels = await RecordList.read(
    job,
    'chatChannels',
    json.chatChannels,
    (channel, key) => ({
      key,
      name: text(channel.name),
    }),
  );
  return {
    members,
    groups: await readGroups(job, members),
    frontEntries: await readEntries(job, members),
    notes: await RecordList.read(job, 'notes', json.notes, (note, key) => ({
      key,
      author: members.find(note.authorId),
      to: members.find(note.toMemberId),
      body: text(note.body),
      pinned: flag(note.pinned),
      readBy: members.findAll(note.readBy),
      createdAt: time(note.createdAt),
    })),
    chatChannels: channels,
    chatMessages: await RecordList.read(job, 'chatMessages', json.chatMessages, (message, key) => ({
      key,
      channel: channels.require(message.channelId),
      author: members.find(message.memberId),
      body: text(message.body),
      createdAt: time(message.createdAt),
      editedAt: optional(message.editedAt, time),
    })),
    journalEntries: await RecordList.read(
      job,
      'journalEntries',
      json.journalEntries,
      (entry, key) => ({
        key,
        author: members.find(entry.memberId),
        title: text(entry.title),
        body: text(entry.body),
        createdAt: time(entry.createdAt),
        updatedAt: time(entry.updatedAt),
      }),
    ),
    polls: await readPolls(job, members),
    reminders: await RecordList.read(job, 'reminders', json.reminders, readReminder),
  };
}
