/** Pass 2 for the records that match when they are alike in every way that counts. */
import type { Scan } from '@/services/database/bulk';
import type { SqlValue } from '@/services/database/driver';
import { RECORDS } from '@/services/records/registry';
import type { Collection } from '@/types/import-link';
import { addToGroup } from '@/utils/group-by';

import type { Incoming, IncomingRecords } from '../incoming';
import { comparable, standInNames } from '../names';
import type { Here, Matches } from './here';

/** Records here that are still free, by what they look like. Each is claimed once, oldest first. */
export class Unclaimed {
  private readonly byLikeness = new Map<string, { ids: string[]; taken: number }>();

  constructor(private readonly claimed: Set<string | null>) {}

  offer(id: string, likeness: string | null): void {
    if (likeness === null || this.claimed.has(id)) return;
    const alike = this.byLikeness.get(likeness) ?? { ids: [], taken: 0 };
    this.byLikeness.set(likeness, alike);
    alike.ids.push(id);
  }

  claim(likeness: string | null): string | null {
    const alike = likeness === null ? undefined : this.byLikeness.get(likeness);
    return alike?.ids[alike.taken++] ?? null;
  }
}

/** How to tell what a row here, whose id comes first, and a record of the file look like. */
type Likeness<Row, Item> = Omit<Scan, 'table'> & {
  ofRow(row: Row): string | null;
  ofRecord(record: Item): string | null;
};

async function matchAlike<C extends Collection, Row extends [string, ...SqlValue[]]>(
  here: Here,
  incoming: IncomingRecords,
  collection: C,
  matches: Matches,
  likeness: Likeness<Row, IncomingRecords[C][number]>,
): Promise<void> {
  const free = new Unclaimed(await matches.claimed(here.pace));
  await here.each<Row>({ ...likeness, table: RECORDS[collection].table }, (row) =>
    free.offer(row[0], likeness.ofRow(row)),
  );
  await here.pace.each<IncomingRecords[C][number]>(incoming[collection], (record, index) => {
    matches.ids[index] ??= free.claim(likeness.ofRecord(record));
  });
}

/** Whether a list has records left to match, and anything here to match them with. */
export async function isWorthMatching(
  here: Here,
  collection: Collection,
  matches: Matches,
): Promise<boolean> {
  return matches.hasUnmatched() && here.hasAny(RECORDS[collection].table);
}

const WRITING_COLUMNS = {
  notes: "id, author_id, created_at, '', body",
  chatMessages: "id, member_id, created_at, '', body",
  journalEntries: 'id, member_id, created_at, title, body',
};
type WritingRow = [id: string, author: string | null, time: number, title: string, body: string];

async function matchWriting(
  here: Here,
  incoming: Incoming,
  collection: keyof typeof WRITING_COLUMNS,
  all: Record<Collection, Matches>,
): Promise<void> {
  const matches = all[collection];
  // Only writing from an instant that both sides have is worth comparing, or keeping in memory.
  const times = new Set<number>();
  const timesHere = new Set<number>();
  await here.pace.each<{ createdAt: number }>(incoming[collection], ({ createdAt }, index) => {
    if (matches.ids[index] === null) times.add(createdAt);
  });
  const looks = (author: string | null, time: number, title: string, body: string): string =>
    JSON.stringify([author, time, comparable(title), comparable(body)]);

  await matchAlike(here, incoming, collection, matches, {
    columns: WRITING_COLUMNS[collection],
    ofRow([, author, time, title, body]: WritingRow) {
      if (!times.has(time)) return null;
      timesHere.add(time);
      return looks(author, time, title, body);
    },
    ofRecord(record) {
      const author = all.members.idHere('author' in record ? record.author : record.member);
      if (author === undefined || !timesHere.has(record.createdAt)) return null;
      return looks(author, record.createdAt, 'title' in record ? record.title : '', record.body);
    },
  });
}

function matchChannels(here: Here, incoming: Incoming, matches: Matches): Promise<void> {
  const standIns = standInNames();
  return matchAlike(here, incoming, 'chatChannels', matches, {
    columns: 'id, name',
    ofRow: ([, name]: [string, string]) => comparable(name),
    ofRecord: ({ name }) => (standIns.has(comparable(name)) ? null : comparable(name)),
  });
}

async function matchPolls(here: Here, incoming: Incoming, matches: Matches): Promise<void> {
  const labelsOf = new Map<string, string[]>();
  await here.each<[string, string]>(
    { table: 'poll_options', columns: 'poll_id, label' },
    ([pollId, label]) => addToGroup(labelsOf, pollId, label),
  );
  const looks = (question: string, labels: string[] = []): string =>
    JSON.stringify([comparable(question), labels.map(comparable).sort()]);
  await matchAlike(here, incoming, 'polls', matches, {
    columns: 'id, question',
    ofRow: ([id, question]: [string, string]) => looks(question, labelsOf.get(id)),
    ofRecord: ({ question, options }) =>
      looks(
        question,
        options.map(({ label }) => label),
      ),
  });
}

function matchReminders(here: Here, incoming: Incoming, matches: Matches): Promise<void> {
  const looks = (time: string, weekdays: number[]): string => `${time} ${[...weekdays].sort()}`;
  return matchAlike(here, incoming, 'reminders', matches, {
    columns: 'id, time, weekdays',
    ofRow: ([, time, days]: [string, string, string]) => looks(time, JSON.parse(days) as number[]),
    ofRecord: ({ time, weekdays }) => looks(time, weekdays),
  });
}

/** Channels by name, polls by question and options, writing by author, time and text. */
export async function matchByLikeness(
  here: Here,
  incoming: Incoming,
  all: Record<Collection, Matches>,
): Promise<void> {
  const worth = (collection: Collection): Promise<boolean> =>
    isWorthMatching(here, collection, all[collection]);
  if (await worth('chatChannels')) await matchChannels(here, incoming, all.chatChannels);
  if (await worth('polls')) await matchPolls(here, incoming, all.polls);
  if (await worth('reminders')) await matchReminders(here, incoming, all.reminders);
  for (const collection of ['notes', 'chatMessages', 'journalEntries'] as const) {
    if (await worth(collection)) await matchWriting(here, incoming, collection, all);
  }
}
