import type { SourceJournalEntry, SourcePoll } from '../../source-data';
import {
  asId,
  asList,
  asRow,
  asRows,
  asText,
  asTexts,
  asTime,
  type ForeignFile,
  joinParagraphs,
  pollWording,
  type Row,
  sortedBy,
} from '../toolkit';

export function sheafPoll(poll: Row): SourcePoll {
  return {
    id: asId(poll.id),
    ...pollWording(asText(poll.question), asText(poll.description), '\n'),
    options: sortedBy(asRows(poll.options), (option) => option.position).map((option, index) => ({
      id: asId(option.id) ?? `#${index}`,
      label: asText(option.text),
    })),
    votes: asRows(poll.votes).flatMap((vote) =>
      asTexts(vote.option_ids).map((option) => ({ member: asId(vote.voted_as_member_id), option })),
    ),
    closesAt: asTime(poll.closes_at),
    createdAt: asTime(poll.created_at),
  };
}

/** A member and the system each have one scratchpad, which becomes a journal entry. */
export function addScratchpad(file: ForeignFile, owner: Row, note: unknown): void {
  const body = asText(note);
  if (!body?.trim()) return;
  const id = asId(owner.id);
  file.data.journal.push({
    id: id && `note:${id}`,
    member: file.isMember(id) ? id : null,
    title: file.word('importedWords.labels.scratchpad'),
    body,
    createdAt: asTime(owner.created_at),
  });
}

function toJournalEntry(entry: Row, file: ForeignFile): SourceJournalEntry {
  const authors = asTexts(entry.author_member_ids);
  const member = asId(entry.member_id) ?? authors.find((id) => file.isMember(id));
  // The names are as they were then, and the only trace of an author who has gone since.
  const names = authors.map((id, index) => {
    if (id === member) return null;
    return file.isMember(id) ? file.nameOf(id) : asText(asList(entry.author_member_names)[index]);
  });
  return {
    id: asId(entry.id),
    member,
    title: asText(entry.title),
    body: joinParagraphs([asText(entry.body), file.otherAuthors(names)]),
    createdAt: asTime(entry.created_at),
    updatedAt: asTime(entry.updated_at),
  };
}

export async function readWriting(json: Row, file: ForeignFile): Promise<void> {
  const { data } = file;
  data.journal = await file.map(json.journals, 'journalEntries', (entry) =>
    toJournalEntry(entry, file),
  );
  for (const owner of [...asRows(json.members), asRow(json.system)]) {
    addScratchpad(file, owner, owner.note);
  }

  data.notes = await file.map(json.messages, 'notes', (message) => {
    file.leave('formatFindings.left.replyLinks', message.parent_message_id);
    return {
      id: asId(message.id),
      author: asId(message.author_member_id),
      to: asId(message.board_member_id),
      body: asText(message.body),
      createdAt: asTime(message.created_at),
    };
  });
  data.polls = await file.map(json.polls, 'polls', sheafPoll);
}
