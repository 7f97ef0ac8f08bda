import type { Database } from '../db/database';
import { handle, type Handler } from '../queue/queue';
import { enqueue, type Task } from '../queue/task';
import { deleteExpired } from './queries';

const EVERY_SECONDS = 600;

const cleanUp: Task<object> = { name: 'clean-up' };

/** Every server asks at start, and every run asks for the next; the shared key keeps that to one. */
export function scheduleCleanUp(db: Database, delaySeconds = 0): Promise<void> {
  return enqueue(db, cleanUp, {}, { key: 'next', delaySeconds });
}

export function cleanUpWork(db: Database): Handler {
  return handle(cleanUp, async () => {
    await scheduleCleanUp(db, EVERY_SECONDS);
    await deleteExpired(db);
  });
}
