import { extension, prismModules } from './extensions';
import { type SourceJournalEntry, UNKNOWN_MEMBER } from '../../source-data';
import {
  asId,
  asList,
  asRow,
  asRows,
  asText,
  asTexts,
  asTime,
  joinParagraphs,
  type Row,
} from '../../values';
import { chosenDate } from '../common/dates';
import type { Translation } from '../common/translation';
import { memberFinder } from '../pluralspace/member-names';
import { namedVotePoll } from '../pluralspace/writing';
import { addPrismPolls } from '../prism/writing';
import { addScratchpad, sheafPoll } from '../sheaf/writing';

function toJournalEntry(note: Row, file: Translation): SourceJournalEntry {
  if (note.visibility === 'private') file.opensPrivateWriting();
  file.leave('importing.left.attachments', note.attachment_asset_ids);
  return {
    id: asId(note.id),
    member:
      asId(note.member_id) ??
      asId(extension(note, 'sheaf').member_id) ??
      asTexts(note.author_member_ids)[0],
    title: asText(note.title),
    body: joinParagraphs([
      file.line('formatNotes.labels.contentWarning', note.content_warning),
      asText(note.body),
    ]),
    createdAt: chosenDate(note.entry_date, asTime(note.created_at)),
    updatedAt: asTime(note.updated_at),
  };
}

function addPost(post: Row, file: Translation): void {
  if (post.deleted_at) {
    file.findings.skipped('notes', 'importing.skipped.deleted');
    return;
  }
  if (post.audience === 'private') file.opensPrivateWriting();
  file.data.notes.push({
    id: asId(post.id),
    author: asId(post.author_member_id),
    to: asId(post.target_member_id),
    body: joinParagraphs([asText(post.title), asText(post.body)]),
    pinned: post.pinned === true,
    createdAt: asTime(post.written_at) ?? asTime(post.created_at),
  });
}

async function readChat(chat: Row, file: Translation): Promise<void> {
  file.data.channels = file.rows(chat.conversations, 'chatChannels').map((row, index) => {
    const participants = asTexts(row.participant_member_ids ?? asRow(row.access).member_ids);
    if (row.kind === 'direct_message' || row.direct_message) file.opensPrivateWriting();
    file.leave('importing.left.channelDescriptions', row.description);
    const name = asText(row.title) ?? asText(row.name) ?? file.namesOf(participants);
    return { id: asId(row.id) ?? `#${index}`, name };
  });

  file.data.messages = await file.map(chat.messages, 'chatMessages', (message) => {
    file.leave('importing.left.replyLinks', message.reply_to_message_id);
    const hasAttachment = asList(message.attachment_asset_ids).length > 0;
    return {
      id: asId(message.id),
      channel: asId(message.conversation_id),
      member: asId(message.author_member_id) ?? UNKNOWN_MEMBER,
      body: asText(message.body) ?? (hasAttachment ? file.word('importing.labels.file') : null),
      createdAt: asTime(message.created_at),
      editedAt: asTime(message.edited_at),
    };
  });
}

export async function readWriting(json: Row, file: Translation): Promise<void> {
  const { data } = file;
  const members = asRows(json.members);
  data.journal = await file.map(json.notes, 'journalEntries', (note) => toJournalEntry(note, file));
  for (const owner of [...members, ...asRows(json.systems)]) {
    addScratchpad(file, owner, extension(owner, 'sheaf').note);
  }
  await file.each(asRow(json.boards).posts, 'notes', (post) => addPost(post, file));
  await readChat(asRow(json.chat), file);

  const findMember = memberFinder(members);
  const polls = asRow(json.polls).polls ?? json.polls;
  data.polls = [
    ...(await file.map(polls, 'polls', (poll) => namedVotePoll(poll, file, findMember))),
    ...(await file.map(extension(json, 'sheaf').polls, 'polls', sheafPoll)),
  ];
  await addPrismPolls(prismModules(json), file);
}
