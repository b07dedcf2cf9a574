import { textWithNames } from './text';
import {
  asId,
  asRows,
  asText,
  asTexts,
  asTime,
  joinLines,
  joinList,
  joinParagraphs,
  labelled,
  pollQuestion,
  type Row,
  sortedBy,
} from '../../values';
import { referrersBy } from '../common/lookups';
import type { Translation } from '../common/translation';

function optionLabel(option: Row, file: Translation): string | null {
  const label = textWithNames(option.text, file);
  const answers = joinList(asRows(option.votes).map((vote) => asText(vote.responseText)));
  return (label && labelled(label, answers)) ?? label ?? answers;
}

/** Prism writes these lists under the same names in its own export and in PluralPort. */
export async function addPrismPolls(modules: Row, file: Translation): Promise<void> {
  const optionsOf = referrersBy(file.rows(modules.pollOptions), 'pollId');
  await file.each(modules.polls, 'polls', (poll) => {
    const options = sortedBy(optionsOf(poll.id), (option) => option.sortOrder);
    const votes = options.flatMap((option, index) =>
      asRows(option.votes).map((vote) => ({
        member: asId(vote.memberId),
        option: `${index}`,
        time: asTime(vote.votedAt),
      })),
    );
    if (poll.isAnonymous === true && votes.length > 0) file.opensPrivateWriting();
    const expiresAt = asTime(poll.expiresAt) ?? Infinity;
    file.data.polls.push({
      id: asId(poll.id),
      question: textWithNames(pollQuestion(poll.question, poll.description), file),
      options: options.map((option, index) => ({
        id: `${index}`,
        label: optionLabel(option, file),
      })),
      votes: sortedBy(votes, ({ time }) => time).map(({ member, option }) => ({ member, option })),
      closed: poll.isClosed === true || expiresAt <= (file.data.exportedAt ?? 0),
      createdAt: asTime(poll.createdAt),
    });
  });
}

async function readChat(json: Row, file: Translation): Promise<void> {
  const { data, findings } = file;
  data.channels = file.rows(json.conversations, 'chatChannels').map((row, index) => {
    if (row.isDirectMessage === true) file.opensPrivateWriting();
    file.leave('importing.left.channelDescriptions', row.description);
    const name = asText(row.title)?.trim() || file.namesOf(asTexts(row.participantIds));
    return { id: asId(row.id) ?? `#${index}`, name };
  });

  const attachmentsOf = referrersBy(asRows(json.mediaAttachments), 'messageId');
  await file.each(json.messages, 'chatMessages', (message) => {
    if (message.isSystemMessage === true) {
      findings.notBroughtOver('formatNotes.left.systemMessages', 1, 'chatMessages');
      return;
    }
    file.leave('importing.left.reactions', message.reactions);
    file.leave('importing.left.replyLinks', message.replyToId);
    const attachments = attachmentsOf(message.id).map(({ mediaType }) =>
      file.word(
        /^(image|gif)/.test(asText(mediaType) ?? '')
          ? 'importing.labels.image'
          : 'importing.labels.file',
      ),
    );
    data.messages.push({
      id: asId(message.id),
      channel: asId(message.conversationId),
      member: asId(message.authorId),
      body: joinLines([textWithNames(message.content, file), ...attachments]),
      createdAt: asTime(message.timestamp),
      editedAt: asTime(message.editedAt),
    });
  });
}

function addBoardPost(post: Row, file: Translation): void {
  if (post.isDeleted === true) {
    file.findings.skipped('notes', 'importing.skipped.deleted');
    return;
  }
  if (post.audience === 'private') file.opensPrivateWriting();
  file.data.notes.push({
    id: asId(post.id),
    author: asId(post.authorId),
    to: asId(post.targetMemberId),
    body: textWithNames(joinParagraphs([asText(post.title), asText(post.body)]), file),
    createdAt: asTime(post.writtenAt) ?? asTime(post.createdAt),
  });
}

export async function readWriting(json: Row, file: Translation): Promise<void> {
  file.data.journal = await file.map(json.notes, 'journalEntries', (note) => ({
    id: asId(note.id),
    member: asId(note.memberId),
    title: textWithNames(note.title, file),
    body: textWithNames(note.body, file),
    createdAt: asTime(note.date) ?? asTime(note.createdAt),
    updatedAt: asTime(note.modifiedAt),
  }));
  await file.each(json.memberBoardPosts, 'notes', (post) => addBoardPost(post, file));
  await readChat(json, file);
  await addPrismPolls(json, file);
}
