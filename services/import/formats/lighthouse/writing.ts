import { cellId, cellTime, isYes } from './cells';
import { htmlAsMarkdown } from './html';
import type { Tables } from './tables';
import type { SourceJournalEntry } from '../../source-data';
import { asRow, asText, type ForeignFile, joinParagraphs, type Row } from '../toolkit';

/** How text begins that was encrypted the OpenSSL way. */
const ENCRYPTED = 'Salted__';

function toEntry(post: Row, file: ForeignFile): SourceJournalEntry {
  return {
    id: cellId(post.id),
    title: asText(post.title),
    body: joinParagraphs([
      htmlAsMarkdown(post.body, file),
      file.line('importedWords.labels.mood', post.feeling),
    ]),
    createdAt: cellTime(post.created_on),
  };
}

/** A plan for before, during and after something hard. */
function planAsEntry(plan: Row, file: ForeignFile): SourceJournalEntry {
  const parts = (['before', 'during', 'after'] as const).map((part) =>
    file.line(`importedWords.labels.${part}`, htmlAsMarkdown(plan[part], file)),
  );
  return {
    id: cellId(plan.id),
    title: asText(plan.alias),
    body: joinParagraphs(parts),
    createdAt: cellTime(plan.timestamp),
  };
}

async function readJournal(tables: Tables, file: ForeignFile): Promise<SourceJournalEntry[]> {
  const journals = new Map(tables.journals?.map((journal) => [cellId(journal.j_id), journal]));
  const own = await file.map(tables.posts, 'journalEntries', (post) => {
    const journal = asRow(journals.get(cellId(post.j_id)));
    if (isYes(journal.is_private)) file.opensPrivateWriting();
    const entry = toEntry(post, file);
    // The export leaves `post_id` empty. A post's journal and time outlast an edit just as well.
    const id = entry.createdAt ? `${cellId(post.j_id)}:${entry.createdAt}` : null;
    return { ...entry, id, member: cellId(journal.alt_id) };
  });
  return [
    ...own,
    ...(await file.map(tables.communalJournals, 'journalEntries', (post) => toEntry(post, file))),
    ...(await file.map(tables.bdaPlan, 'journalEntries', (plan) => planAsEntry(plan, file))),
    ...(await file.map(tables.innerWorlds, 'journalEntries', ({ id, key, value }) =>
      toEntry({ id, title: key, body: value }, file),
    )),
  ];
}

async function readNotes(tables: Tables, file: ForeignFile): Promise<void> {
  const { data, findings } = file;
  data.notes = await file.map(tables.rules, 'notes', (rule) => ({
    id: cellId(rule.id),
    body: file.line('importedWords.labels.rule', rule.rule),
    createdAt: cellTime(rule.created),
  }));
  await file.each(tables.wishlist, 'notes', (wish) => {
    if (asText(wish.wish)?.startsWith(ENCRYPTED)) {
      findings.skipped('notes', 'formatFindings.skipped.encryptedWishes');
      return;
    }
    const label = isYes(wish.is_fulfilled) ? 'fulfilledWish' : 'wish';
    data.notes.push({
      id: cellId(wish.id),
      body: file.line(`importedWords.labels.${label}`, wish.wish),
    });
  });
}

/** Each thread of the forum becomes a channel, which its first post opens. */
async function readForum(tables: Tables, file: ForeignFile): Promise<void> {
  const { data } = file;
  const addMessage = (post: Row, thread: unknown): void => {
    data.messages.push({
      id: cellId(post.id),
      channel: cellId(thread),
      member: cellId(post.alt_id),
      body: htmlAsMarkdown(post.body, file),
      createdAt: cellTime(post.created_on),
    });
  };
  data.channels = await file.map(tables.threads, 'chatChannels', (thread, index) => {
    addMessage(thread, thread.id);
    return { id: cellId(thread.id) ?? `#${index}`, name: asText(thread.title) };
  });
  await file.each(tables.threadPosts, 'chatMessages', (post) => addMessage(post, post.thread_id));
  file.leave('formatFindings.left.chatCategories', tables.categories);
}

export async function readWriting(tables: Tables, file: ForeignFile): Promise<void> {
  file.data.journal = await readJournal(tables, file);
  await readNotes(tables, file);
  await readForum(tables, file);
}
