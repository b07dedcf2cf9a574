import {
  asId,
  asRows,
  asText,
  asTexts,
  asTime,
  type ForeignFile,
  joinLines,
  joinList,
  joinParagraphs,
  labelled,
  pollWording,
  referrersBy,
  type Row,
  sortedBy,
} from '../toolkit';

function optionLabel(option: Row, file: ForeignFile): string | null {
  const label = file.text(option.text);
  const answers = joinList(asRows(option.votes).map((vote) => asText(vote.responseText)));
  return (label && labelled(label, answers)) ?? label ?? answers;
}

/** Prism writes these lists under the same names in its own export and in PluralPort. */
export async function addPrismPolls(modules: Row, file: ForeignFile): Promise<void> {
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
      ...pollWording(file.text(poll.question), file.text(poll.description)),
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

async function readChat(json: Row, file: ForeignFile): Promise<void> {
  const { data, findings } = file;
  data.channels = file.rows(json.conversations, 'chatChannels').map((row, index) => {
    if (row.isDirectMessage === true) file.opensPrivateWriting();
    file.leave('formatFindings.left.channelDescriptions', row.description);
    const name = asText(row.title)?.trim() || file.namesOf(asTexts(row.participantIds));
    return { id: asId(row.id) ?? `#${index}`, name };
  });

  const attachmentsOf = referrersBy(asRows(json.mediaAttachments), 'messageId');
  await file.each(json.messages, 'chatMessages', (message) => {
    if (message.isSystemMessage === true) {
      findings.notBroughtOver('formatFindings.left.systemMessages', 1, 'chatMessages');
      return;
    }
    file.leave('formatFindings.left.reactions', message.reactions);
    const attachments = attachmentsOf(message.id).map(({ mediaType }) =>
      file.word(
        /^(image|gif)/.test(asText(mediaType) ?? '')
          ? 'importedWords.labels.image'
          : 'importedWords.labels.file',
      ),
    );
    data.messages.push({
      id: asId(message.id),
      channel: asId(message.conversationId),
      member: asId(message.authorId),
      body: joinLines([file.text(message.content), ...attachments]),
      createdAt: asTime(message.timestamp),
      editedAt: asTime(message.editedAt),
      replyTo: asId(message.replyToId),
    });
  });
}

function addBoardPost(post: Row, file: ForeignFile): void {
  if (post.isDeleted === true) {
    file.findings.skipped('notes', 'importing.skipped.deleted');
    return;
  }
  if (post.audience === 'private') file.opensPrivateWriting();
  file.data.notes.push({
    id: asId(post.id),
    author: asId(post.authorId),
    to: asId(post.targetMemberId),
    body: file.text(joinParagraphs([asText(post.title), asText(post.body)])),
    createdAt: asTime(post.writtenAt) ?? asTime(post.createdAt),
  });
}

export async function readWriting(json: Row, file: ForeignFile): Promise<void> {
  file.data.journal = await file.map(json.notes, 'journalEntries', (note) => ({
    id: asId(note.id),
    member: asId(note.memberId),
    title: file.text(note.title),
    body: file.text(note.body),
    createdAt: asTime(note.date) ?? asTime(note.createdAt),
    updatedAt: asTime(note.modifiedAt),
  }));
  await file.each(json.memberBoardPosts, 'notes', (post) => addBoardPost(post, file));
  await readChat(json, file);
  await addPrismPolls(json, file);
}
