import type { NotificationsPage } from '@hiring/domain/schemas/notification';
import type { PageQuery } from '@hiring/domain/schemas/page';
import { and, count, desc, eq, getTableColumns, inArray, not, sql } from 'drizzle-orm';
import { inTransaction, onlyRow, type Database } from '../db/database';
import { NEWEST, newestFirst, pageSize, readCursor, toPage } from '../db/paging';
import { prepared, value } from '../db/prepared';
import { jobs } from '../db/schema/jobs';
import { notifications } from '../db/schema/notifications';
import { workers } from '../db/schema/workers';

const own = eq(notifications.employerId, value('employerId'));
const ownUnread = and(own, not(notifications.read));

const pageQuery = prepared((db) =>
  db
    .select({ ...getTableColumns(notifications), jobTitle: jobs.title, workerName: workers.name })
    .from(notifications)
    .innerJoin(jobs, eq(jobs.id, notifications.jobId))
    .innerJoin(workers, eq(workers.id, notifications.workerId))
    .where(
      and(
        own,
        sql`(${notifications.createdAt}, ${notifications.id}) < (${value('createdAt')}, ${value('id')})`,
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(pageSize),
);

const unreadQuery = prepared((db) =>
  db.select({ unreadCount: count() }).from(notifications).where(ownUnread),
);

export async function listNotifications(
  db: Database,
  employerId: string,
  { cursor, limit }: PageQuery,
): Promise<NotificationsPage> {
  const [createdAt, id] = readCursor(cursor, newestFirst) ?? NEWEST;
  const rows = await pageQuery(db, { employerId, createdAt, id, limit: limit + 1 });
  return {
    ...toPage(rows, limit, (row) => [row.createdAt, row.id]),
    ...onlyRow(await unreadQuery(db, { employerId })),
  };
}

/** Marks those notifications read, or all of them. */
export async function markRead(db: Database, employerId: string, ids?: string[]): Promise<void> {
  await inTransaction(db, (tx) =>
    tx
      .update(notifications)
      .set({ read: true })
      .where(and(ownUnread, ids && inArray(notifications.id, ids)))
      .execute({ employerId }),
  );
}
