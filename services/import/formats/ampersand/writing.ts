import type { AmpersandFile } from './ampersand-file';
import type { SourceJournalEntry, SourcePoll } from '../../source-data';
import {
  asId,
  asRow,
  asRows,
  asText,
  asTexts,
  asTime,
  isRow,
  joinLines,
  joinList,
  joinParagraphs,
  labelled,
  type Row,
  sortedBy,
} from '../toolkit';

/** Before 0.3.0 a post had one `member`. */
function authorsOf(post: Row, file: AmpersandFile): { first?: string; closingLine: string | null } {
  const [first, ...others] = asTexts([post.members ?? post.member].flat());
  return { first, closingLine: file.otherAuthors([file.namesOf(others)]) };
}

const dateOf = (post: Row): number | null => asTime(post.date) ?? asTime(post.dateCreated);

function toJournalEntry(post: Row, file: AmpersandFile): SourceJournalEntry {
  if (post.isPrivate === true) file.opensPrivateWriting();
  const authors = authorsOf(post, file);
  const tags = joinList(asTexts(post.tags).map((tag) => file.titleOf(tag)));
  return {
    id: asId(post.uuid),
    member: authors.first,
    title: asText(post.title),
    body: joinParagraphs([
      file.line('importedWords.labels.contentWarning', post.contentWarning),
      file.text(post.subtitle),
      file.text(post.body),
      joinLines(file.comments(post)),
      joinLines([authors.closingLine, file.line('importedWords.fields.tags', tags)]),
    ]),
    createdAt: dateOf(post),
  };
}

/** Our polls hold one vote for each member, so other votes are written out for the note. */
function readPoll(post: Row, file: AmpersandFile): { poll: SourcePoll; voteLines: string | null } {
  const choices = asRows(asRow(post.poll).entries);
  const votes: SourcePoll['votes'] = [];
  const lines: (string | null)[] = [];
  const voted = new Set<string | null>();
  choices.forEach((choice, index) => {
    for (const vote of asRows(choice.votes)) {
      const member = asId(vote.member);
      const isFurther = file.isMember(member) && voted.has(member);
      const reason = file.text(vote.reason);
      voted.add(member);
      if (!isFurther) votes.push({ member, option: `${index}`, comment: reason });
      if (isFurther || (reason && !file.isMember(member))) {
        const text = `${asText(choice.choice) ?? ''}${reason ? ` (${reason})` : ''}`;
        lines.push(labelled(file.nameOf(member), text));
      }
    }
  });
  const poll = {
    id: asId(post.uuid),
    question: asText(post.title),
    options: choices.map(({ choice }, index) => ({ id: `${index}`, label: asText(choice) })),
    votes,
    closed: post.isArchived === true,
    createdAt: dateOf(post),
  };
  return { poll, voteLines: joinLines(lines) };
}

function addBoardMessage(post: Row, file: AmpersandFile): void {
  const authors = authorsOf(post, file);
  const voting = isRow(post.poll) ? readPoll(post, file) : null;
  if (voting) file.data.polls.push(voting.poll);
  file.data.notes.push({
    id: asId(post.uuid),
    author: authors.first,
    body: joinParagraphs([
      asText(post.title),
      file.text(post.body),
      voting?.voteLines,
      joinLines(file.comments(post)),
      authors.closingLine,
    ]),
    pinned: post.isPinned === true,
    createdAt: dateOf(post),
  });
}

export async function readWriting(file: AmpersandFile): Promise<void> {
  const { tables, data } = file;
  data.journal = await file.map(tables.journalPosts, 'journalEntries', (post) =>
    toJournalEntry(post, file),
  );
  await file.each(tables.boardMessages, 'notes', (post) => addBoardMessage(post, file));
  const notes = sortedBy(file.rows(tables.notes, 'notes'), (note) => note.priority);
  await file.pace.each(notes, (note) => {
    const body = joinParagraphs([asText(note.title), file.text(note.content)]);
    data.notes.push({ id: asId(note.uuid), body, createdAt: dateOf(note) });
  });
}
