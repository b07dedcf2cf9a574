import { i18n } from '@/locales/i18n';
import type { Instant } from '@/types/model';

import type { RecordType } from '../findings';
import type {
  IncomingJournalEntry,
  IncomingMessage,
  IncomingNote,
  IncomingRecords,
} from '../incoming';
import { comparable } from '../names';
import type { SourceChannel, SourceJournalEntry, SourceMessage, SourceNote } from '../source-data';
import type { Job } from './job';
import { contentKey, KeyMaker } from './keys';
import type { Roster } from './roster';
import { longText, shortText } from './text';

/** The record's own date, or the file's where it has none. */
function dated(job: Job, type: RecordType, time: Instant | null | undefined): Instant {
  if (typeof time === 'number') return time;
  job.findings.repaired(type, 'importing.repaired.noDate');
  return job.fileTime;
}

export async function normaliseNotes(job: Job, roster: Roster): Promise<IncomingNote[]> {
  const { data, findings, pace } = job;
  const keys = new KeyMaker<SourceNote>(job, 'notes', data.notes, (note) =>
    contentKey(roster.keyAt(roster.find(note.author)), note.createdAt, note.body),
  );
  const notes: IncomingNote[] = [];
  await pace.each(data.notes, (note, index) => {
    const body = longText(note.body);
    if (body === null) return findings.skipped('notes', 'importing.skipped.noText');
    const key = keys.keyFor(note, index);
    if (key === null) return;
    const author = roster.find(note.author);
    const to = roster.find(note.to);
    if (note.to && to === null) findings.repaired('notes', 'importing.repaired.lostRecipient');
    const readers = (note.readBy ?? []).map((id) => roster.findPresent(id));
    notes.push({
      key,
      author,
      toMember: to,
      body,
      pinned: Boolean(note.pinned),
      settled: false,
      readBy: readers.filter((reader) => reader !== null),
      createdAt: dated(job, 'notes', note.createdAt),
    });
  });
  return notes;
}

export async function normaliseJournal(
  job: Job,
  roster: Roster,
  entries: SourceJournalEntry[],
): Promise<IncomingJournalEntry[]> {
  const keys = new KeyMaker<SourceJournalEntry>(job, 'journalEntries', entries, (entry) =>
    contentKey(roster.keyAt(roster.find(entry.member)), entry.createdAt, entry.title, entry.body),
  );
  const journal: IncomingJournalEntry[] = [];
  await job.pace.each(entries, (entry, index) => {
    const key = keys.keyFor(entry, index);
    if (key === null) return;
    const createdAt = dated(job, 'journalEntries', entry.createdAt ?? entry.updatedAt);
    journal.push({
      key,
      member: roster.find(entry.member),
      title: shortText(entry.title) ?? '',
      body: longText(entry.body) ?? '',
      createdAt,
      updatedAt: entry.updatedAt ?? createdAt,
    });
  });
  return journal;
}

type Chat = Pick<IncomingRecords, 'chatChannels' | 'chatMessages'>;

/** A reply can only answer another message of its own channel. */
async function linkReplies(
  { findings, pace }: Job,
  messages: IncomingMessage[],
  sourceIds: (string | null)[],
  replies: [place: number, answered: string][],
): Promise<void> {
  if (replies.length === 0) return;
  const places = new Map<string, number>();
  await pace.each(messages, ({ channel }, place) => {
    const key = `${channel} ${sourceIds[place]}`;
    if (!places.has(key)) places.set(key, place);
  });
  await pace.each(replies, ([place, answered]) => {
    const reply = messages[place]!;
    const target = places.get(`${reply.channel} ${answered}`);
    if (target !== undefined && target !== place) reply.replyTo = target;
    else findings.repaired(null, 'importing.repaired.replyToNothing');
  });
}

export async function normaliseChat(job: Job, roster: Roster): Promise<Chat> {
  const { data, findings, pace } = job;
  const { chatChannels, chatMessages }: Chat = { chatChannels: [], chatMessages: [] };
  const places = new Map<string | null, number>();

  const channelKeys = new KeyMaker<SourceChannel>(job, 'chatChannels', data.channels, ({ name }) =>
    contentKey(comparable(name ?? '')),
  );
  await pace.each(data.channels, (channel, index) => {
    const key = channelKeys.keyFor(channel, index);
    if (key === null) return;
    const name = shortText(channel.name);
    if (name === null) findings.repaired('chatChannels', 'importing.repaired.unnamed');
    if (!places.has(channel.id)) places.set(channel.id, chatChannels.length);
    chatChannels.push({ key, name: name ?? i18n.t('importedWords.names.unnamed') });
  });

  const keys = new KeyMaker<SourceMessage>(job, 'chatMessages', data.messages, (message) =>
    contentKey(roster.keyAt(roster.findNamed(message.member)), message.createdAt, message.body),
  );
  const replies: [place: number, answered: string][] = [];
  const sourceIds: (string | null)[] = [];
  await pace.each(data.messages, (message, index) => {
    const channel = places.get(message.channel);
    if (channel === undefined)
      return findings.skipped('chatMessages', 'importing.skipped.noChannel');
    const body = longText(message.body);
    if (body === null) return findings.skipped('chatMessages', 'importing.skipped.noText');
    const member = roster.findNamed(message.member);
    const key = keys.keyFor(message, index);
    if (key === null) return;
    const createdAt = dated(job, 'chatMessages', message.createdAt);
    if (message.replyTo) replies.push([chatMessages.length, message.replyTo]);
    sourceIds.push(message.id);
    chatMessages.push({
      key,
      channel,
      member,
      body,
      createdAt,
      editedAt: message.editedAt ?? null,
      replyTo: null,
    });
  });
  await linkReplies(job, chatMessages, sourceIds, replies);
  return { chatChannels, chatMessages };
}
