import { sql } from 'drizzle-orm';
import * as z from 'zod/mini';
import { Refused } from '../refused';

/** Parts of a cursor, each limited to what PostgreSQL accepts for its column. */
export const cursorPart = {
  id: z.guid(),
  moment: z.iso.datetime({ precision: 3 }).check(z.regex(/^2/)),
  int: z.int32(),
};

/** The position in a list that is ordered newest first. */
export const newestFirst = z.tuple([cursorPart.moment, cursorPart.id]);

/** A position ahead of every row, so that one prepared statement serves the first page too. */
export const NEWEST = ['infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff'] as const;

/** The sort key of the last row of the page before, or undefined on the first page. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodMiniType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refused('invalid', { fields: { cursor: 'cursor_invalid' } });
  }
}

/** For `.limit()` in a prepared query that is run with a `limit`. */
export const pageSize = sql.placeholder('limit');

/** Takes up to `limit + 1` rows: the extra one shows that another page follows. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown[],
): { items: Row[]; nextCursor: string | null } {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null };
}
