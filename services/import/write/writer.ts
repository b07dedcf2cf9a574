import { type BulkRow, inJsonChunks, insertFromJson } from '@/services/database/bulk';
import type { Session } from '@/services/database/database';
import type { Field } from '@/services/records/fields';
import { collectionOf, RECORDS } from '@/services/records/registry';
import { type Collection, COLLECTIONS, OWN_SOURCE } from '@/types/import-link';
import type { Pace } from '@/utils/pace';

import type { Incoming, Keyed } from '../incoming';
import { columnList, PartRows, rowMaker } from './rows';
import type { Decisions } from '../merge/decisions';

// A link that is in the way is one whose record was deleted, or one that the user has re-pointed.
const WRITE_LINKS = `REPLACE INTO import_links (source, record_type, external_id, record_id)
  SELECT ?, ?, value->>0, value->>1 FROM json_each(?)`;

/** Gives new records their ids, and writes lists of them and their links in bulk. */
export class Writer {
  /** The id that each record has here once the import is done. Null for one that is left out. */
  private readonly ids = {} as Record<Collection, (string | null)[]>;
  private readonly idsFor = (field: Field): (string | null)[] => this.ids[collectionOf(field)!];
  private itemsDone = 0;
  private readonly itemsInAll: number;

  constructor(
    readonly session: Session,
    readonly incoming: Incoming,
    readonly decisions: Decisions,
    readonly newId: () => string,
    private readonly pace: Pace,
  ) {
    const records = COLLECTIONS.reduce((sum, name) => sum + incoming[name].length, 0);
    const links = decisions.missingLinks.reduce((sum, carried) => sum + carried.links.length, 0);
    // Each record is visited once for its row and once for its link.
    this.itemsInAll = 2 * records + links;
  }

  /** Records of our own exports keep their ids, unless the user wants a second of someone here. */
  async assignIds(): Promise<void> {
    const keepsIds = this.incoming.source === OWN_SOURCE;
    const existing = keepsIds ? await this.session.rows<[string]>('SELECT id FROM members') : [];
    const membersHere = new Set(existing.map(([id]) => id));
    for (const collection of COLLECTIONS) {
      const { ids } = this.decisions.matches[collection];
      this.ids[collection] = await this.pace.map<Keyed, string>(
        this.incoming[collection],
        ({ key }, index) => {
          const isFree = keepsIds && !(collection === 'members' && membersHere.has(key));
          return ids[index] ?? (isFree ? key : this.newId());
        },
      );
    }
    for (const index of this.decisions.front.dropped) this.ids.frontEntries[index] = null;
  }

  idOf(collection: Collection, index: number | null): string | null {
    return index === null ? null : (this.ids[collection][index] ?? null);
  }

  isNew(collection: Collection, index: number): boolean {
    return this.decisions.matches[collection].ids[index] === null;
  }

  /** Inserts the new records of a list, each as `adjust` gives it. */
  insertNew<C extends Collection>(
    collection: C,
    adjust?: (record: Incoming[C][number], index: number) => object,
  ): Promise<void> {
    const { table, fields } = RECORDS[collection];
    const ids = this.ids[collection];
    const matched = this.decisions.matches[collection].ids;
    const toRow = rowMaker(fields, this.idsFor);
    const sql = insertFromJson(table, columnList(['id'], fields));
    return this.send<Incoming[C][number]>(sql, [], this.incoming[collection], (record, index) => {
      const id = ids[index];
      return id && matched[index] === null ? toRow([id], adjust?.(record, index) ?? record) : null;
    });
  }

  /**
   * Inserts the lists inside records, such as votes: those of new records, or the items that
   * `isWanted` picks. Of two rows for one place the first stands.
   */
  async insertParts(
    collection: Collection,
    isWanted = (index: number, _item: unknown): boolean => this.isNew(collection, index),
  ): Promise<void> {
    const parts = Object.values(RECORDS[collection].parts);
    if (parts.length === 0) return;
    const rows = new PartRows(parts, this.idsFor, this.newId);
    await this.pace.each<object>(this.incoming[collection], (record, index) => {
      const id = this.idOf(collection, index);
      if (id) rows.add(id, record, (item) => isWanted(index, item));
    });
    for (const { table, columns, list } of rows.byTable) {
      const sql = insertFromJson(table, columns, 'INSERT OR IGNORE');
      const send = (json: string): Promise<unknown> => this.session.rows(sql, [json]);
      await inJsonChunks(list, (row) => row, send, this.pace);
    }
  }

  async writeLinks(): Promise<void> {
    const { source } = this.incoming;
    for (const { source: theirs, collection, links } of this.decisions.missingLinks) {
      await this.send(WRITE_LINKS, [theirs, collection], links, ({ key, record }) => {
        const id = this.idOf(collection, record);
        return id === null ? null : [key, id];
      });
    }
    for (const collection of COLLECTIONS) {
      const ids = this.ids[collection];
      const { linked } = this.decisions.matches[collection];
      const records: Keyed[] = this.incoming[collection];
      await this.send(WRITE_LINKS, [source, collection], records, ({ key }, index) => {
        const id = ids[index];
        return !id || linked[index] || (id === key && source === OWN_SOURCE) ? null : [key, id];
      });
    }
  }

  private async send<T>(
    sql: string,
    params: string[],
    items: readonly T[],
    toRow: (item: T, index: number) => BulkRow | null,
  ): Promise<void> {
    await inJsonChunks(
      items,
      toRow,
      async (json, done) => {
        await this.session.rows(sql, [...params, json]);
        this.pace.progress((this.itemsDone + done) / this.itemsInAll);
      },
      this.pace,
    );
    this.itemsDone += items.length;
  }
}
