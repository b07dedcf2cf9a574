import { desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Page } from '@/types/page';

const PAGE_SIZE = 40;

/** The sort values of a page's last row. Unlike an offset, it holds when rows come and go. */
export type Cursor = number[];

type Paging = {
  /** Select this as `position`. */
  position: SQL<string>;
  after(cursor: Cursor | null): SQL | undefined;
  order: SQL[];
  /** One more than a page, to learn whether another follows. */
  limit: number;
};

/** Pages one table by numeric columns, highest first. Of equal rows, the last stored is first. */
export function descendingBy(...columns: SQLWrapper[]): Paging {
  const keys = [...columns, sql`rowid`];
  const row = sql.join(keys, sql`, `);
  return {
    position: sql<string>`json_array(${row})`,
    after: (cursor) => (cursor ? sql`(${row}) < ${cursor}` : undefined),
    order: keys.map((key) => desc(key)),
    limit: PAGE_SIZE + 1,
  };
}

export function toPage<Item>(rows: { item: Item; position: string }[]): Page<Item, Cursor> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ item }) => item),
    next: last ? (JSON.parse(last.position) as Cursor) : null,
  };
}
