import { SEPARATORS } from '@hiring/domain/text';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Whether a stored `searchKey` holds a `looseKey`, as plain text. */
export function holdsLoosely(stored: SQLWrapper, sought: SQL): SQL {
  return sql`strpos(translate(${stored}, ${SEPARATORS}, ''), ${sought}) > 0`;
}
