import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';
import type { Connection } from '../db/database';
import type { Task } from './task';

const POLL_MS = 250;

// The tries span about an hour. A task whose server died is given to another after half a minute.
const POLICY = {
  policy: 'short',
  retryLimit: 10,
  retryDelay: 2,
  retryBackoff: true,
  expireInSeconds: 30,
} as const;

export interface Handler {
  task: Task<object>;
  run(data: object): Promise<unknown>;
}

export function handle<Data extends object>(
  task: Task<Data>,
  run: (data: Data) => Promise<unknown>,
): Handler {
  return { task, run };
}

/**
 * Runs queued tasks. It polls by itself because pg-boss's own `work` fails a whole batch for one task, and
 * leaves a rejection unhandled when the database goes away.
 */
export class Queue {
  private readonly boss: PgBoss;
  private readonly running = new Set<Promise<number>>();
  private readonly stopping = new AbortController();
  private loops: Promise<void>[] = [];

  constructor(
    connection: Connection,
    private readonly handlers: Handler[],
    private readonly log: FastifyBaseLogger,
  ) {
    this.boss = new PgBoss({ db: connection, schedule: false, maintenanceIntervalSeconds: 10 });
    this.boss.on('error', (err) => log.error({ err }, 'Queue upkeep failed'));
  }

  /** Creates the queue's tables where they are missing. */
  async install(): Promise<void> {
    await this.boss.start();
    for (const { task } of this.handlers) {
      await this.boss.createQueue(task.name, { name: task.name, ...POLICY });
    }
  }

  start(): void {
    const { signal } = this.stopping;
    this.loops = this.handlers.map(async (handler) => {
      while (!signal.aborted) {
        if ((await this.runBatch(handler)) === 0) await sleep(POLL_MS, null, { signal }).catch(() => {});
      }
    });
  }

  /** Runs all that is due, and all that this causes, and resolves when nothing is left. */
  async drain(): Promise<void> {
    for (let handled = 1; handled > 0;) {
      // A task is due only once the clock has moved on from the moment it was queued.
      await sleep(2);
      const batches = [...this.running, ...this.handlers.map((handler) => this.runBatch(handler))];
      handled = Math.max(...(await Promise.all(batches)), ...(await Promise.all(this.running)));
    }
  }

  /** Finishes the tasks in hand and takes no more. */
  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.all([...this.loops, ...this.running]);
    await this.boss.stop({ graceful: false });
  }

  private runBatch(handler: Handler): Promise<number> {
    const { name, batchSize = 10 } = handler.task;
    const batch = this.boss
      .fetch<object>(name, { batchSize, priority: false })
      .then((entries) => Promise.all(entries.map((entry) => this.runOne(handler, entry))))
      .then((done) => done.length)
      .finally(() => this.running.delete(batch));
    this.running.add(batch);
    return batch;
  }

  private async runOne(handler: Handler, { name, id, data }: PgBoss.Job<object>): Promise<void> {
    try {
      await handler.run(data);
      await this.boss.deleteJob(name, id);
    } catch (err) {
      this.log.warn({ err, task: name }, 'A background task failed');
      // If this cannot be recorded either, the task expires and is tried again.
      await this.boss.fail(name, id).catch(() => {});
    }
  }
}
