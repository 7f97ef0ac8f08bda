import { LIMITS } from '@hiring/domain/limits';
import type { VideoRequest } from '@hiring/domain/schemas/video-request';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { lockEmployer } from '../account/queries';
import { findCandidate, type JobAndWorker } from '../candidates/queries';
import { secondsFromNow } from '../db/columns';
import { inTransaction, onlyRow, type Database } from '../db/database';
import { prepared, value, valuesNamed } from '../db/prepared';
import { jobs } from '../db/schema/jobs';
import { videoRequests } from '../db/schema/video-requests';
import { heldWorker } from '../matching/locks';
import { notify } from '../notifications/notify';
import { Refused } from '../refused';

const recentRequest = prepared((db) =>
  db
    .select({ createdAt: videoRequests.createdAt })
    .from(videoRequests)
    .where(
      and(
        eq(videoRequests.employerId, value('employerId')),
        eq(videoRequests.workerId, value('workerId')),
        gt(videoRequests.createdAt, secondsFromNow(-LIMITS.videoRequestHours * 3600)),
      ),
    ),
);

/** When this employer asked this worker for a video, for any job, if that was within the last 7 days. */
export async function recentVideoRequest(db: Database, pair: JobAndWorker): Promise<string | null> {
  const [request] = await recentRequest(db, pair);
  return request?.createdAt ?? null;
}

const insertRequest = prepared((tx) =>
  tx
    .insert(videoRequests)
    .values(valuesNamed('employerId', 'jobId', 'workerId'))
    .returning(),
);

export function requestVideo(db: Database, pair: JobAndWorker): Promise<VideoRequest> {
  return inTransaction(db, async (tx) => {
    await lockEmployer(tx, pair.employerId);
    // A video that is being saved right now must either be seen here or find this request.
    await heldWorker(tx, pair);
    const { job, worker, application, hasApplied } = await findCandidate(tx, pair);

    if (await recentVideoRequest(tx, pair)) throw new Refused('already_requested');
    if (worker.erased || !worker.active) throw new Refused('worker_unavailable');
    if (application?.status === 'withdrawn') throw new Refused('worker_withdrew');
    if (!hasApplied && job.status !== 'active') throw new Refused('job_not_active');
    if (worker.videoUrl !== null) throw new Refused('has_video');
    return onlyRow(await insertRequest(tx, pair));
  });
}

const isPending = and(eq(videoRequests.workerId, value('workerId')), eq(videoRequests.status, 'pending'));

// The jobs are locked first, in the order that every transaction keeps.
const lockJobsThatAsked = prepared((tx) =>
  tx
    .select({ id: jobs.id })
    .from(jobs)
    .where(inArray(jobs.id, tx.select({ id: videoRequests.jobId }).from(videoRequests).where(isPending)))
    .orderBy(jobs.id)
    .for('no key update'),
);

const markFulfilled = prepared((tx) =>
  tx
    .update(videoRequests)
    .set({ status: 'fulfilled' })
    .where(isPending)
    .returning({ employerId: videoRequests.employerId, jobId: videoRequests.jobId }),
);

/** Tells everyone who asked that this worker now has a video. */
export async function fulfilVideoRequests(tx: Database, workerId: string): Promise<void> {
  if ((await lockJobsThatAsked(tx, { workerId })).length === 0) return;
  // An employer who asked again after a week, for the same job, hears once.
  const askers = new Map((await markFulfilled(tx, { workerId })).map((request) => [request.jobId, request]));
  await notify(
    tx,
    [...askers.values()].map((request) => ({ ...request, workerId, kind: 'video_ready' })),
  );
}
