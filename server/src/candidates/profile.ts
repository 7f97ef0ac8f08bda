import type { Candidate } from '@hiring/domain/schemas/candidate';
import { shownReach, shownWorker } from '../applicants/worker-view';
import { contactHistory } from '../contacts/queries';
import type { Context } from '../context';
import { recentVideoRequest } from '../videos/queries';
import { takeMatchNumber } from './match-numbers';
import { findCandidate, type JobAndWorker, type Tie } from './queries';

async function whyWithheld(
  context: Context,
  tie: Tie,
  hasApplied: boolean,
): Promise<Candidate['phoneWithheld']> {
  if (tie.worker.erased) return 'erased';
  if (tie.application?.status === 'withdrawn') return 'withdrawn';
  if (hasApplied) return null;
  if (tie.job.status !== 'active') return 'job_not_active';
  return (await takeMatchNumber(context, tie)) ? null : 'daily_limit';
}

export async function readProfile(context: Context, pair: JobAndWorker): Promise<Candidate> {
  const { score, hasApplied, ...tie } = await findCandidate(context.db, pair);
  const { job, worker, application } = tie;
  const phoneWithheld = await whyWithheld(context, tie, hasApplied);
  return {
    worker: shownWorker(worker, phoneWithheld === null),
    phoneWithheld,
    score,
    ...shownReach(job.cityId, worker),
    invited: application?.source === 'invited',
    application: application && hasApplied ? { ...application, jobId: pair.jobId } : null,
    contacts: await contactHistory(context.db, pair),
    videoRequestedAt: await recentVideoRequest(context.db, pair),
  };
}
