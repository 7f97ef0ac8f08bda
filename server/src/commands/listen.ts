import closeWithGrace from 'close-with-grace';
import type { App } from '../app';
import { scheduleCleanUp } from '../clean-up/schedule';
import { StartUpError } from '../settings';

const DRAIN_MS = 20_000;

/** Serves and works the queue until a signal comes, then finishes what is in hand. Gives the address. */
export async function listen({ api, queue, context: { db, settings } }: App): Promise<string> {
  const { port, host } = settings;
  await scheduleCleanUp(db);
  const address = await api.listen({ port, host }).catch(async (error: NodeJS.ErrnoException) => {
    await api.close();
    if (!error.syscall) throw error;
    throw new StartUpError(`Cannot listen on ${host}:${port} (${error.code}). Set another PORT or HOST.`);
  });
  queue.start();

  closeWithGrace({ delay: DRAIN_MS, logger: false }, async ({ err }) => {
    if (err) api.log.fatal({ err }, 'Stopping after an unexpected error');
    // A connection that is busy now would otherwise stay open, idle, long after its answer.
    setInterval(() => api.server.closeIdleConnections(), 100);
    await api.close();
  });
  return address;
}
