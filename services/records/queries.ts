import { type SQL, sql } from 'drizzle-orm';

import { AppError } from '@/utils/app-error';

/** The row that was asked for by its id, or a refusal if it has been deleted. */
export function found<Row>(rows: Row[]): Row {
  if (rows[0] === undefined) throw new AppError('common.errors.notFound');
  return rows[0];
}

/** A draft can name a member who was deleted since. It is then saved like their other writing. */
export function memberOrNobody(memberId: string | null): SQL {
  return sql`(SELECT id FROM members WHERE id = ${memberId})`;
}

/** Reads a subquery that ends in `json_group_array` as the list that it is. */
export function asList<Item>(query: SQL): SQL<Item[]> {
  return query.mapWith((json: string) => JSON.parse(json) as Item[]);
}
