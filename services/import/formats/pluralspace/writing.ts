import type { FindMember } from './member-names';
import { type SourceJournalEntry, type SourcePoll, UNKNOWN_MEMBER } from '../../source-data';
import {
  asId,
  asNumber,
  asRows,
  asText,
  asTime,
  chosenDate,
  type ForeignFile,
  idsAt,
  joinList,
  joinParagraphs,
  labelled,
  pollWording,
  type Row,
} from '../toolkit';

/** Also reads PluralPort's polls, which no specification covers and which differ only in names. */
export function namedVotePoll(poll: Row, file: ForeignFile, findMember: FindMember): SourcePoll {
  const options = asRows(poll.options).map((option, index) => {
    const voters = asRows(option.votes);
    const counted = asNumber(option.vote_count) ?? 0;
    file.findings.skipped(null, 'formatFindings.skipped.voteWithoutVoter', counted - voters.length);
    return { id: `${index}`, label: asText(option.text ?? option.name ?? option.label), voters };
  });
  return {
    id: asId(poll.id),
    ...pollWording(file.text(poll.question ?? poll.title), file.text(poll.description), '\n'),
    options: options.map(({ id, label }) => ({ id, label })),
    votes: options.flatMap(({ id, voters }) =>
      voters.map((vote) => ({
        member: asId(vote.member_id) ?? findMember(vote.member_name),
        option: id,
        comment: file.text(vote.comment),
      })),
    ),
    closed: poll.closed === true || (asText(poll.status) ?? 'open') !== 'open',
    closesAt: asTime(poll.closes_at),
    createdAt: asTime(poll.created_at),
  };
}

function toJournalEntry(entry: Row, file: ForeignFile): SourceJournalEntry {
  const members = asRows(entry.members);
  const names = members.map((member) => asText(member.name) ?? file.nameOf(asId(member.id)));
  return {
    id: asId(entry.id),
    member: idsAt(members, 'id').find((id) => file.isMember(id)),
    title: asText(entry.title),
    body: joinParagraphs([
      asText(entry.content),
      names.length > 1 && file.line('importedWords.labels.writtenBy', joinList(names)),
    ]),
    createdAt: chosenDate(entry.date, asTime(entry.created_at)),
    updatedAt: asTime(entry.updated_at),
  };
}

async function readChat(json: Row, file: ForeignFile, findMember: FindMember): Promise<void> {
  for (const [index, row] of file.rows(json.chat_channels, 'chatChannels').entries()) {
    const channel = asId(row.id) ?? `name:${asText(row.name) ?? index}`;
    file.data.channels.push({ id: channel, name: asText(row.name) });
    await file.each(row.messages, 'chatMessages', (message) => {
      const member = findMember(message.member_name);
      const stranger = member ? null : asText(message.member_name)?.trim();
      const body = asText(message.content);
      file.data.messages.push({
        id: asId(message.id),
        channel,
        member: member ?? UNKNOWN_MEMBER,
        body: stranger ? labelled(stranger, body) : body,
        createdAt: asTime(message.created_at),
      });
    });
  }
}

export async function readWriting(
  json: Row,
  file: ForeignFile,
  findMember: FindMember,
): Promise<void> {
  const { data } = file;
  data.journal = await file.map(json.journal_entries, 'journalEntries', (entry) =>
    toJournalEntry(entry, file),
  );
  data.notes = await file.map(json.thoughts, 'notes', (thought) => ({
    id: asId(thought.id),
    body: asText(thought.content) ?? asText(thought.body),
    createdAt: asTime(thought.created_at),
  }));
  data.polls = await file.map(json.polls, 'polls', (poll) => namedVotePoll(poll, file, findMember));
  await readChat(json, file, findMember);
  const withLevel = asRows(json.journal_entries).filter((entry) => entry.visibility_level);
  file.leave('formatFindings.left.privacy', withLevel);
}
