/** Matching for the records that are the same when they are alike in every way that counts. */
import type { SqlValue } from '@/services/database/driver';
import type { Field } from '@/services/records/fields';
import { RECORDS } from '@/services/records/registry';
import { type Collection, COLLECTIONS } from '@/types/import-link';
import { addToGroup } from '@/utils/group-by';
import type { LongList } from '@/utils/packed-list';

import type { IncomingPoll, Keyed } from '../incoming';
import { comparable, standInNames } from '../names';
import type { Planning } from './planning';

/** The fields that have to agree. A poll's options have to as well. */
const ALIKE_IN = {
  notes: ['createdAt', 'authorId', 'body'],
  chatChannels: ['name'],
  chatMessages: ['createdAt', 'memberId', 'body'],
  journalEntries: ['createdAt', 'memberId', 'title', 'body'],
  polls: ['question'],
  reminders: ['time', 'weekdays'],
} satisfies Partial<Record<Collection, string[]>>;

type Values = Record<string, unknown>;

/** Records here that are still free, by what they look like. Each is claimed once, oldest first. */
export class Unclaimed {
  private readonly byLikeness = new Map<string, { ids: string[]; taken: number }>();

  constructor(private readonly claimed: Set<string | null>) {}

  offer(id: string, likeness: string): void {
    if (this.claimed.has(id)) return;
    const alike = this.byLikeness.get(likeness) ?? { ids: [], taken: 0 };
    this.byLikeness.set(likeness, alike);
    alike.ids.push(id);
  }

  claim(likeness: string): string | null {
    const alike = this.byLikeness.get(likeness);
    return alike?.ids[alike.taken++] ?? null;
  }
}

/** Whether a list has records left to match, and anything here to match them with. */
export async function isWorthMatching(
  { stored, lists }: Planning,
  collection: Collection,
): Promise<boolean> {
  return lists[collection].fates.includes('new') && stored.hasAny(RECORDS[collection].table);
}

function likenessOf(fields: Field[], values: unknown[], labels: string[] = []): string {
  const looks = fields.map(({ kind }, place) => {
    const value = values[place];
    if (kind === 'text') return comparable(value as string);
    if (kind !== 'json') return value;
    return [...((typeof value === 'string' ? JSON.parse(value) : value) as unknown[])].sort();
  });
  return JSON.stringify([looks, labels.map(comparable).sort()]);
}

async function readOptionLabels({ stored }: Planning): Promise<Map<string, string[]>> {
  const labelsOf = new Map<string, string[]>();
  await stored.each<[string, string]>(
    { table: 'poll_options', columns: 'poll_id, label' },
    ([pollId, label]) => addToGroup(labelsOf, pollId, label),
  );
  return labelsOf;
}

async function matchAlike(
  planning: Planning,
  collection: Collection,
  names: string[],
): Promise<void> {
  const { stored, incoming, lists, pace } = planning;
  const list = lists[collection];
  const records: LongList<Values> = incoming[collection];
  const { table, fields: all } = RECORDS[collection];
  const fields = names.map((wanted) => all.find(({ name }) => name === wanted)!);
  const labelsOf = collection === 'polls' ? await readOptionLabels(planning) : undefined;

  // Only writing from an instant that both sides have is worth comparing, or keeping in memory.
  const isDated = fields[0]!.kind === 'time';
  const times = new Set<unknown>();
  const timesHere = new Set<unknown>();
  await pace.each(records, ({ createdAt }, index) => list.isNew(index) && times.add(createdAt));

  const free = new Unclaimed(await list.claimed(pace));
  const columns = ['id', ...fields.map(({ column }) => column)].join();
  await stored.each<[string, ...SqlValue[]]>({ table, columns }, ([id, ...values]) => {
    if (isDated && !times.has(values[0])) return;
    timesHere.add(values[0]);
    free.offer(id, likenessOf(fields, values, labelsOf?.get(id)));
  });

  const standIns = standInNames();
  const { members } = lists;
  // A new member's place is a number, which is like no id.
  const authorOf = (place: number | null): unknown =>
    place !== null && members.willBeHere(place) ? members.targetOf(place) : null;
  await pace.each(records, (record, index) => {
    if (!list.isNew(index) || (isDated && !timesHere.has(record.createdAt))) return;
    if (typeof record.name === 'string' && standIns.has(comparable(record.name))) return;
    const values = fields.map(({ kind, incomingName }) =>
      kind === 'reference' ? authorOf(record[incomingName] as number | null) : record[incomingName],
    );
    const labels = (record as Partial<IncomingPoll>).options?.map(({ label }) => label);
    list.match(index, free.claim(likenessOf(fields, values, labels)));
  });
}

/** A record whose key has changed in its app is still that app's, and is compared as such. */
export async function inheritLinks({ incoming, lists, standing, pace }: Planning): Promise<void> {
  for (const collection of COLLECTIONS) {
    const list = lists[collection];
    const { ids, absentLinks } = list;
    const absent = new Map(
      absentLinks
        .filter(({ origin }) => origin === standing.origin)
        .map((link) => [link.recordId, link]),
    );
    if (absent.size === 0) continue;
    await pace.each<Keyed>(incoming[collection], ({ key }, index) => {
      const former = list.linkAt(index) ? undefined : absent.get(ids[index]!);
      if (former) list.setLink(index, { ...former, key, isStored: false });
    });
  }
}

export async function matchByLikeness(
  planning: Planning,
  collections = Object.keys(ALIKE_IN) as (keyof typeof ALIKE_IN)[],
): Promise<void> {
  for (const collection of collections) {
    if (await isWorthMatching(planning, collection))
      await matchAlike(planning, collection, ALIKE_IN[collection]);
  }
}
