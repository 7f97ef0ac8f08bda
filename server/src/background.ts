import type { Context } from './context';
import { groupPushes } from './notifications/notify';
import { handle, type Handler } from './queue/queue';

/** Every kind of background work. A task that is not listed here cannot be queued. */
export function backgroundWork(context: Context): Handler[] {
  return [handle(groupPushes, async () => context)];
}
