import { LIMITS } from '@hiring/domain/limits';
import type { VideoRequest } from '@hiring/domain/schemas/video-request';
import { and, eq, gt, sql } from 'drizzle-orm';
import { lockEmployer } from '../account/queries';
import { findCandidate, type JobAndWorker } from '../candidates/queries';
import { secondsFromNow } from '../db/columns';
import { inTransaction, onlyRow, preparedOnce, type Database } from '../db/database';
import { videoRequests } from '../db/schema/video-requests';
import { workers } from '../db/schema/workers';
import { Refused } from '../refused';

const recentRequest = preparedOnce((db) =>
  db
    .select({ createdAt: videoRequests.createdAt })
    .from(videoRequests)
    .where(
      and(
        eq(videoRequests.employerId, sql.placeholder('employerId')),
        eq(videoRequests.workerId, sql.placeholder('workerId')),
        gt(videoRequests.createdAt, secondsFromNow(-LIMITS.videoRequestHours * 3600)),
      ),
    )
    .prepare('recent_video_request'),
);

/** When this employer asked this worker for a video, for any job, if that was within the last 7 days. */
export async function recentVideoRequest(db: Database, pair: JobAndWorker): Promise<string | null> {
  const [request] = await recentRequest(db).execute({ ...pair });
  return request?.createdAt ?? null;
}

export function requestVideo(db: Database, pair: JobAndWorker): Promise<VideoRequest> {
  return inTransaction(db, async (tx) => {
    await lockEmployer(tx, pair.employerId);
    // A video that is being saved right now must either be seen here or find this request.
    await tx.select({ id: workers.id }).from(workers).where(eq(workers.id, pair.workerId)).for('share');
    const { job, worker, application, hasApplied } = await findCandidate(tx, pair);

    if (await recentVideoRequest(tx, pair)) throw new Refused('already_requested');
    if (worker.erased || !worker.active) throw new Refused('worker_unavailable');
    if (application?.status === 'withdrawn') throw new Refused('worker_withdrew');
    if (!hasApplied && job.status !== 'active') throw new Refused('job_not_active');
    if (worker.videoUrl !== null) throw new Refused('has_video');
    return onlyRow(await tx.insert(videoRequests).values(pair).returning());
  });
}
