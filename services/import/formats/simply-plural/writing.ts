import { type SimplyPluralDump, timeInId } from './dump';
import type { SourceJournalEntry, SourceNote } from '../../source-data';
import { asId, asTexts, asTime, joinParagraphs } from '../toolkit';

/** What Simply Plural calls notes are one member's own writing. */
export function readJournal(dump: SimplyPluralDump): Promise<SourceJournalEntry[]> {
  return dump.pace.map(dump.collection('notes', 'journalEntries'), (row) => ({
    id: asId(row._id),
    member: asId(row.member),
    title: dump.text(row.title),
    body: dump.text(row.note),
    createdAt: asTime(row.date) ?? timeInId(row._id),
  }));
}

export function readBoard(dump: SimplyPluralDump): Promise<SourceNote[]> {
  return dump.pace.map(dump.collection('boardMessages', 'notes'), (row) => ({
    id: asId(row._id),
    author: asId(row.writtenBy),
    to: asId(row.writtenFor),
    body: joinParagraphs([dump.text(row.title), dump.text(row.message)]),
    readBy: row.read === true ? asTexts([row.writtenFor]) : [],
    createdAt: asTime(row.writtenAt) ?? timeInId(row._id),
  }));
}
