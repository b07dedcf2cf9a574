import { type BulkRow, inChunks, inJsonChunks, insertFromJson } from '@/services/database/bulk';
import type { Session } from '@/services/database/database';
import type { Field } from '@/services/records/fields';
import { RECORDS } from '@/services/records/registry';
import { type Collection, COLLECTIONS, OWN_SOURCE } from '@/types/import-link';
import type { Pace } from '@/utils/pace';
import type { LongList } from '@/utils/packed-list';

import type { Incoming, Keyed } from '../incoming';
import { columnList, PartRows, rowMaker } from './rows';
import type { Decisions } from '../merge/plan';
import { StoredRecords } from '../merge/stored-records';

/** Gives new records their ids, and writes lists of them in bulk. */
export class Writer {
  /** The id that each record has here once the import is done. Null for one that stays out. */
  readonly ids = {} as Record<Collection, (string | null)[]>;
  private readonly idsByTable: Record<string, (string | null)[]> = {};
  readonly idsFor = ({ target }: Field): (string | null)[] => this.idsByTable[target!]!;
  private itemsDone = 0;
  private readonly itemsInAll: number;

  constructor(
    readonly session: Session,
    readonly incoming: Incoming,
    readonly decisions: Decisions,
    readonly newId: () => string,
    readonly pace: Pace,
  ) {
    const records = COLLECTIONS.reduce((sum, name) => sum + incoming[name].length, 0);
    const batches = decisions.missingLinks.flatMap((carried) => carried.batches);
    const links = batches.reduce((sum, { length }) => sum + length, 0);
    // Each record is visited once for its row and once for its link.
    this.itemsInAll = 2 * records + links + decisions.history.written.length;
  }

  /** The ids that new records of our own export have, and that records here will keep. */
  private async idsInUse(collection: Collection): Promise<Set<string>> {
    const { lists, history } = this.decisions;
    const { table } = RECORDS[collection];
    const stored = new StoredRecords(this.session, this.pace);
    const inUse = new Set<string>();
    if (!(await stored.hasAny(table))) return inUse;
    const wanted: string[] = [];
    await this.pace.each<Keyed>(
      this.incoming[collection],
      ({ key }, index) => lists[collection].isNew(index) && wanted.push(key),
    );
    await stored.eachWith<[string]>({ table, columns: 'id' }, wanted, ([id]) => inUse.add(id));
    if (collection !== 'frontEntries') return inUse;
    for (const id of history.removedIds) inUse.delete(id);
    for (const { id } of history.written) inUse.add(id);
    return inUse;
  }

  /** Records of our own exports keep their ids, unless a changed match makes a second of one. */
  async assignIds(): Promise<void> {
    const keepsIds = this.incoming.source === OWN_SOURCE;
    for (const collection of COLLECTIONS) {
      const { fates, ids: matched, formerIds } = this.decisions.lists[collection];
      const records: LongList<Keyed> = this.incoming[collection];
      const inUse = keepsIds ? await this.idsInUse(collection) : null;
      const ids = matched.slice();
      const newId = (index: number): string => {
        const key = keepsIds && records.at(index)!.key;
        return key && !inUse?.has(key) ? key : this.newId();
      };
      await this.pace.each(fates, (fate, index) => {
        if (fate !== 'alreadyHere') ids[index] = fate === 'new' ? newId(index) : null;
      });
      // An entry's former id may have been that of another app's entry, with other times.
      for (const [id, index] of keepsIds || collection === 'frontEntries' ? [] : formerIds) {
        if (fates[index] === 'new') ids[index] = id;
      }
      this.ids[collection] = this.idsByTable[RECORDS[collection].table] = ids;
    }
  }

  /** Inserts the new records of a list, each as `adjust` gives it, and the lists inside them. */
  async insertNew(
    collection: Collection,
    adjust?: (record: Keyed, index: number) => object,
  ): Promise<void> {
    const { table, fields, parts } = RECORDS[collection];
    const { fates } = this.decisions.lists[collection];
    const records: LongList<Keyed> = this.incoming[collection];
    if (!fates.includes('new')) return void (this.itemsDone += records.length);
    const ids = this.ids[collection];
    const toRow = rowMaker(fields, this.idsFor);
    const partRows = new PartRows(Object.values(parts), this.idsFor, this.newId);
    const hasParts = partRows.byTable.length > 0;
    const sql = insertFromJson(table, columnList(['id'], fields));
    await this.insert(sql, records, (record, index) => {
      if (fates[index] !== 'new') return null;
      if (hasParts) partRows.add(ids[index]!, record);
      return toRow([ids[index]!], adjust?.(record, index) ?? record);
    });
    await this.insertParts(partRows);
  }

  /** Of two rows for one place the first stands, and one that names a member who stays out is dropped. */
  async insertParts({ byTable }: PartRows): Promise<void> {
    for (const { table, columns, list } of byTable) {
      await this.runFor(insertFromJson(table, columns, 'INSERT OR IGNORE'), list);
    }
  }

  /** Runs a statement whose one parameter is a JSON array, for each chunk of the values. */
  runFor(sql: string, values: readonly unknown[]): Promise<void> {
    return inJsonChunks(
      values,
      (value) => value,
      (json) => this.session.rows(sql, [json]),
      this.pace,
    );
  }

  /** The same for the lists that the progress bar follows. */
  insert<T>(
    sql: string,
    items: LongList<T>,
    toRow: (item: T, index: number) => BulkRow | null,
  ): Promise<void> {
    return this.send(items, toRow, (rows) => this.session.rows(sql, [JSON.stringify(rows)]));
  }

  /** Stores what the items give a chunk at a time, and moves the progress bar. */
  async send<T, Value>(
    items: LongList<T>,
    toValue: (item: T, index: number) => Value | null,
    store: (values: Value[]) => Promise<unknown>,
    from = 0,
  ): Promise<void> {
    await inChunks(
      items,
      toValue,
      async (values, done) => {
        await store(values);
        this.pace.progress((this.itemsDone + done) / this.itemsInAll);
      },
      this.pace,
      from,
    );
    this.itemsDone += items.length;
  }
}
