import type { SourcePoll } from '../../source-data';
import {
  asId,
  asRow,
  asRows,
  asText,
  asTexts,
  asTime,
  pollQuestion,
  type Row,
  sortedBy,
} from '../../values';
import type { Translation } from '../common/translation';

export function sheafPoll(poll: Row): SourcePoll {
  return {
    id: asId(poll.id),
    question: pollQuestion(poll.question, poll.description, '\n'),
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
export function addScratchpad(file: Translation, owner: Row, note: unknown): void {
  const body = asText(note);
  if (!body?.trim()) return;
  const id = asId(owner.id);
  file.data.journal.push({
    id: id && `note:${id}`,
    member: file.isMember(id) ? id : null,
    title: file.word('formatNotes.labels.scratchpad'),
    body,
    createdAt: asTime(owner.created_at),
  });
}

export async function readWriting(json: Row, file: Translation): Promise<void> {
  const { data } = file;
  data.journal = await file.map(json.journals, 'journalEntries', (entry) => ({
    id: asId(entry.id),
    member:
      asId(entry.member_id) ?? asTexts(entry.author_member_ids).find((id) => file.isMember(id)),
    title: asText(entry.title),
    body: asText(entry.body),
    createdAt: asTime(entry.created_at),
    updatedAt: asTime(entry.updated_at),
  }));
  for (const owner of [...asRows(json.members), asRow(json.system)]) {
    addScratchpad(file, owner, owner.note);
  }

  data.notes = await file.map(json.messages, 'notes', (message) => {
    file.leave('importing.left.replyLinks', message.parent_message_id);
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
