import { addDialectWriting, otherNoteOwner } from './dialects';
import { type SourceJournalEntry, UNKNOWN_MEMBER } from '../../source-data';
import {
  asId,
  asList,
  asRow,
  asText,
  asTexts,
  asTime,
  chosenDate,
  type ForeignFile,
  joinParagraphs,
  type Row,
} from '../toolkit';

function toJournalEntry(note: Row, file: ForeignFile): SourceJournalEntry {
  if (note.visibility === 'private') file.opensPrivateWriting();
  file.leave('formatFindings.left.attachments', note.attachment_asset_ids);
  const authors = asTexts(note.author_member_ids);
  const member = asId(note.member_id) ?? otherNoteOwner(note) ?? authors[0];
  return {
    id: asId(note.id),
    member,
    title: file.text(note.title),
    body: joinParagraphs([
      file.line('importedWords.labels.contentWarning', note.content_warning),
      file.text(note.body),
      file.otherAuthors([file.namesOf(authors.filter((id) => id !== member))]),
    ]),
    createdAt: chosenDate(note.entry_date, asTime(note.created_at)),
    updatedAt: asTime(note.updated_at),
  };
}

function addPost(post: Row, file: ForeignFile): void {
  if (post.deleted_at) {
    file.findings.skipped('notes', 'importing.skipped.deleted');
    return;
  }
  if (post.audience === 'private') file.opensPrivateWriting();
  file.data.notes.push({
    id: asId(post.id),
    author: asId(post.author_member_id),
    to: asId(post.target_member_id),
    body: joinParagraphs([file.text(post.title), file.text(post.body)]),
    pinned: post.pinned === true,
    createdAt: asTime(post.written_at) ?? asTime(post.created_at),
  });
}

async function readChat(chat: Row, file: ForeignFile): Promise<void> {
  file.data.channels = file.rows(chat.conversations, 'chatChannels').map((row, index) => {
    const participants = asTexts(row.participant_member_ids ?? asRow(row.access).member_ids);
    if (row.kind === 'direct_message' || row.direct_message) file.opensPrivateWriting();
    file.leave('formatFindings.left.channelDescriptions', row.description);
    file.leave('formatFindings.left.chatCategories', row.category);
    const name = asText(row.title) ?? asText(row.name) ?? file.namesOf(participants);
    return { id: asId(row.id) ?? `#${index}`, name };
  });

  await file.each(chat.messages, 'chatMessages', (message) => {
    if (message.system_message === true || message.kind === 'system') {
      file.findings.notBroughtOver('formatFindings.left.systemMessages', 1, 'chatMessages');
      return;
    }
    const hasAttachment = asList(message.attachment_asset_ids).length > 0;
    file.data.messages.push({
      id: asId(message.id),
      channel: asId(message.conversation_id),
      member: asId(message.author_member_id) ?? UNKNOWN_MEMBER,
      body:
        file.text(message.body) ?? (hasAttachment ? file.word('importedWords.labels.file') : null),
      createdAt: asTime(message.created_at),
      editedAt: asTime(message.edited_at),
      replyTo: asId(message.reply_to_message_id),
    });
  });
}

export async function readWriting(json: Row, file: ForeignFile): Promise<void> {
  const { data } = file;
  data.journal = await file.map(json.notes, 'journalEntries', (note) => toJournalEntry(note, file));
  await file.each(asRow(json.boards).posts, 'notes', (post) => addPost(post, file));
  await readChat(asRow(json.chat), file);
  await addDialectWriting(json, file);
}
