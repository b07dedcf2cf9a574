import type { SourceJournalEntry, SourceNote, SourcePoll } from '../../source-data';
import {
  asId,
  asRow,
  asRows,
  asText,
  asTexts,
  asTime,
  joinLines,
  joinParagraphs,
  joinText,
  type Row,
  sortedBy,
} from '../../values';
import type { Translation } from '../common/translation';
import { countFilled } from '../rows';
import { plainText } from './text';

function toJournalEntry(entry: Row, file: Translation): SourceJournalEntry {
  const [member, ...others] = asTexts(entry.authorIds);
  const hashtags = asTexts(entry.hashtags).map((tag) => tag.replace(/^#?/, '#'));
  const closing = joinLines([
    file.line('formatNotes.labels.alsoBy', file.namesOf(others)),
    joinText(hashtags, ' '),
  ]);
  return {
    id: asId(entry.id),
    member,
    title: plainText(entry.title),
    body: joinParagraphs([plainText(entry.body), closing]),
    createdAt: asTime(entry.timestamp),
  };
}

function toNote(mail: Row): SourceNote {
  const to = asId(mail.memberId);
  return {
    id: asId(mail.id),
    author: asId(mail.authorId),
    to,
    body: plainText(mail.content),
    pinned: mail.pinned === true,
    readBy: mail.read === true && to ? [to] : [],
    createdAt: asTime(mail.timestamp),
  };
}

function toPoll(poll: Row): SourcePoll {
  const options = asRows(poll.options);
  return {
    id: asId(poll.id),
    question: plainText(poll.question),
    options: options.map((option, index) => ({ id: `${index}`, label: plainText(option.label) })),
    votes: options.flatMap((option, index) =>
      asTexts(option.votes).map((member) => ({ member, option: `${index}` })),
    ),
    closed: Boolean(poll.closedAt),
    createdAt: asTime(poll.createdAt),
  };
}

async function readChat(json: Row, file: Translation): Promise<void> {
  const channels = sortedBy(file.rows(json.chatChannels, 'chatChannels'), (row) => row.sortOrder);
  file.data.channels = channels.map((channel, index) => ({
    id: asId(channel.id) ?? `#${index}`,
    name: asText(channel.name),
  }));

  for (const [channel, messages] of Object.entries(asRow(json.chatMessages))) {
    await file.each(messages, 'chatMessages', (message) => {
      const { type } = message;
      // The content of these is a path on the old phone.
      const isAttachment = type === 'image' || type === 'file';
      if (isAttachment) file.findings.notBroughtOver('importing.left.attachments');
      file.leave('importing.left.reactions', message.reactions);
      file.leave('importing.left.replyLinks', message.replyToId);
      file.data.messages.push({
        id: asId(message.id),
        channel,
        member: asId(message.authorId),
        body: isAttachment ? file.word(`importing.labels.${type}`) : plainText(message.content),
        createdAt: asTime(message.timestamp),
      });
    });
  }
}

/** The passwords lie in the file as plain text. They are only ever tested for being there. */
function hasLockedWriting(json: Row): boolean {
  const journal = asRows(json.journal);
  return (
    countFilled(journal, 'password') > 0 ||
    (journal.length > 0 && Boolean(asRow(json.system).journalPassword)) ||
    countFilled(asRows(json.members), 'mailboxPassword') > 0 ||
    asRows(json.polls).some((poll) => poll.hideVoterNames === true)
  );
}

export async function readWriting(json: Row, file: Translation): Promise<void> {
  const { data } = file;
  data.journal = await file.map(json.journal, 'journalEntries', (entry) =>
    toJournalEntry(entry, file),
  );
  data.notes = await file.map(json.noteboards, 'notes', toNote);
  data.polls = await file.map(json.polls, 'polls', toPoll);
  await readChat(json, file);
  if (hasLockedWriting(json)) file.opensPrivateWriting();
}
