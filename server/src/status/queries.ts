import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';

export function databaseAnswers(db: Database): Promise<boolean> {
  return db.execute(sql`select 1`).then(
    () => true,
    () => false,
  );
}
