import type { SourceJournalEntry, SourceNote, SourcePoll } from '../../source-data';
import {
  asId,
  asRow,
  asRows,
  asText,
  asTexts,
  asTime,
  countFilled,
  type ForeignFile,
  joinLines,
  joinParagraphs,
  joinText,
  type Row,
  sortedBy,
} from '../toolkit';

function toJournalEntry(entry: Row, file: ForeignFile): SourceJournalEntry {
  const [member, ...others] = asTexts(entry.authorIds);
  const hashtags = asTexts(entry.hashtags).map((tag) => tag.replace(/^#?/, '#'));
  const closing = joinLines([file.otherAuthors([file.namesOf(others)]), joinText(hashtags, ' ')]);
  return {
    id: asId(entry.id),
    member,
    title: file.text(entry.title),
    body: joinParagraphs([file.text(entry.body), closing]),
    createdAt: asTime(entry.timestamp),
  };
}

function toNote(mail: Row, file: ForeignFile): SourceNote {
  const to = asId(mail.memberId);
  return {
    id: asId(mail.id),
    author: asId(mail.authorId),
    to,
    body: file.text(mail.content),
    pinned: mail.pinned === true,
    readBy: mail.read === true && to ? [to] : [],
    createdAt: asTime(mail.timestamp),
  };
}

function toPoll(poll: Row, file: ForeignFile): SourcePoll {
  const options = asRows(poll.options);
  return {
    id: asId(poll.id),
    question: file.text(poll.question),
    options: options.map((option, index) => ({ id: `${index}`, label: file.text(option.label) })),
    votes: options.flatMap((option, index) =>
      asTexts(option.votes).map((member) => ({ member, option: `${index}` })),
    ),
    closed: Boolean(poll.closedAt),
    createdAt: asTime(poll.createdAt),
  };
}

async function readChat(json: Row, file: ForeignFile): Promise<void> {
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
      if (isAttachment) file.findings.notBroughtOver('formatFindings.left.attachments');
      file.leave('formatFindings.left.reactions', message.reactions);
      file.data.messages.push({
        id: asId(message.id),
        channel,
        member: asId(message.authorId),
        body: isAttachment ? file.word(`importedWords.labels.${type}`) : file.text(message.content),
        createdAt: asTime(message.timestamp),
        replyTo: asId(message.replyToId),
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

export async function readWriting(json: Row, file: ForeignFile): Promise<void> {
  const { data } = file;
  data.journal = await file.map(json.journal, 'journalEntries', (entry) =>
    toJournalEntry(entry, file),
  );
  data.notes = await file.map(json.noteboards, 'notes', (mail) => toNote(mail, file));
  data.polls = await file.map(json.polls, 'polls', (poll) => toPoll(poll, file));
  await readChat(json, file);
  if (hasLockedWriting(json)) file.opensPrivateWriting();
}
