import type { SourceJournalEntry, SourcePoll } from '../../source-data';
import {
  asId,
  asText,
  asTexts,
  asTime,
  type ForeignFile,
  isTrue,
  joinLines,
  joinList,
  joinParagraphs,
  type Row,
  splitList,
} from '../toolkit';

function toJournalEntry(entry: Row, file: ForeignFile): SourceJournalEntry {
  if (isTrue(entry.hidden)) file.opensPrivateWriting();
  return {
    id: asId(entry.id),
    member: asId(entry.authorId),
    body: joinParagraphs([
      asText(entry.text),
      joinLines([
        file.line('importedWords.labels.mood', entry.emotion),
        file.line('importedWords.fields.tags', joinList(splitList(entry.tags))),
      ]),
    ]),
    createdAt: asTime(entry.timestamp),
  };
}

/** Options are joined by `|||`, and each vote is `<member id>:<place of the option>`. */
function toPoll(poll: Row): SourcePoll {
  const labels = asText(poll.options)?.split('|||') ?? [];
  return {
    id: asId(poll.id),
    question: asText(poll.question),
    options: labels.map((label, place) => ({ id: `${place}`, label })),
    votes: splitList(poll.votes).map((vote) => {
      const [member = null, option = null] = vote.split(':');
      return { member, option };
    }),
    closed: isTrue(poll.closed),
    createdAt: asTime(poll.createdAt),
  };
}

export async function readWriting(json: Row, file: ForeignFile): Promise<void> {
  const { data } = file;
  data.journal = await file.map(json.journal, 'journalEntries', (entry) =>
    toJournalEntry(entry, file),
  );
  data.notes = await file.map(json.frontMessages, 'notes', (mail) => ({
    id: asId(mail.id),
    author: asId(mail.fromMemberId),
    to: asId(mail.toMemberId),
    body: asText(mail.text),
    readBy: isTrue(mail.read) ? asTexts([mail.toMemberId]) : [],
    createdAt: asTime(mail.createdAt),
  }));
  data.channels = await file.map(json.channels, 'chatChannels', (channel, index) => ({
    id: asId(channel.id) ?? `#${index}`,
    name: asText(channel.name),
  }));
  data.messages = await file.map(json.messages, 'chatMessages', (message) => ({
    id: asId(message.id),
    channel: asId(message.channelId),
    member: asId(message.authorId),
    body: asText(message.text),
    createdAt: asTime(message.timestamp),
  }));
  data.polls = await file.map(json.polls, 'polls', toPoll);
}
