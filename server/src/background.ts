import { cleanUpWork } from './clean-up/schedule';
import type { Context } from './context';
import { matchWorker, workerChanged } from './matching/worker-queries';
import { pushWork } from './notifications/pushes';
import { handle, type Handler } from './queue/queue';

/** Every kind of background work. A task that is not listed here cannot be queued. */
export function backgroundWork(context: Context): Handler[] {
  return [
    handle(workerChanged, ({ workerId }) => matchWorker(context.db, workerId)),
    ...pushWork(context),
    cleanUpWork(context.db),
  ];
}
