import type { Context } from './context';
import { matchWorker, workerChanged } from './matching/worker-queries';
import { groupPushes } from './notifications/notify';
import { handle, type Handler } from './queue/queue';

/** Every kind of background work. A task that is not listed here cannot be queued. */
export function backgroundWork(context: Context): Handler[] {
  return [
    handle(workerChanged, ({ workerId }) => matchWorker(context.db, workerId)),
    handle(groupPushes, async () => context),
  ];
}
