import { LIMITS } from '@hiring/domain/limits';
import type { QueuedChange, RefusedChange } from '@/state/changes';
import { changeApplication, changeApplications } from './applicants.service';
import { recordContact } from './contacts.service';
import { RequestFailure } from './request-failure';

/** Small enough for a hundred to fit one request. */
type Mark = Extract<QueuedChange, { kind: 'seen' | 'decision' }>;

/** The marks at the front of the queue. Each person has one decision at most, so that repeating is harmless. */
function leadingMarks(waiting: QueuedChange[], jobId: string): Mark[] {
  const marks: Mark[] = [];
  for (const change of waiting.slice(0, LIMITS.page)) {
    if ((change.kind !== 'seen' && change.kind !== 'decision') || change.jobId !== jobId) break;
    if (marks.some(({ kind, workerId }) => kind === change.kind && workerId === change.workerId)) break;
    marks.push(change);
  }
  return marks;
}

async function deliverMarks(jobId: string, marks: Mark[]): Promise<RefusedChange[]> {
  const { refused } = await changeApplications(jobId, {
    changes: marks.map((mark) => ({
      id: mark.applicationId,
      ...(mark.kind === 'seen' ? { seenByEmployer: true } : { status: mark.to }),
    })),
  });
  return marks.flatMap((mark) => {
    // Only an application that is gone cannot be seen.
    const refusal = refused.find(
      ({ id, code }) => id === mark.applicationId && (mark.kind === 'decision' || code === 'not_found'),
    );
    return refusal ? [{ ...mark, reason: refusal.message }] : [];
  });
}

async function deliver(first: QueuedChange, marks: Mark[]): Promise<RefusedChange[]> {
  if (first.kind === 'note') await changeApplication(first.applicationId, { note: first.note });
  else if (first.kind === 'contact')
    await recordContact(first.jobId, { ...first.contact, workerId: first.workerId });
  else return deliverMarks(first.jobId, marks);
  return [];
}

/** Sends `first`, and what can go with it, in one request. Throws when the same request is worth another try. */
export async function sendFront(
  first: QueuedChange,
  waiting: QueuedChange[],
): Promise<{ sent: QueuedChange[]; refused: RefusedChange[] }> {
  const marks = leadingMarks(waiting, first.jobId);
  const sent = marks.length > 0 ? marks : [first];
  const refused = await deliver(first, marks).catch((error: unknown) => {
    if (!(error instanceof RequestFailure) || error.isPassing) throw error;
    return sent.map((change) => ({ ...change, reason: error.message }));
  });
  return { sent, refused };
}
