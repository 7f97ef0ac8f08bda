import { LIMITS } from '@hiring/domain/limits';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '@/hooks/device/useOnline';
import { keys } from '@/hooks/query-keys';
import { changeApplication, sendDecisions } from '@/services/applicants.service';
import { recordContact } from '@/services/contacts.service';
import { RequestFailure } from '@/services/request-failure';
import { sendInTurn } from '@/services/turns';
import {
  changes,
  retrySending,
  settleChanges,
  useSending,
  type QueuedChange,
  type RefusedChange,
} from '@/state/changes';
import { currentSession, useSession } from '@/state/session';
import { hideToast } from '@/state/toast';
import { keepAccepted } from './roster';
import { candidateQuery } from './useCandidate';

const TYPING_PAUSE_MS = 800;
const LONGEST_WAIT_MS = 30_000;
const PROFILES_REREAD = 10;

type QueuedDecision = Extract<QueuedChange, { kind: 'decision' }>;

/** The decisions at the front of the queue. Each person is in it once, so that repeating it is harmless. */
function leadingDecisions(waiting: QueuedChange[], jobId: string): QueuedDecision[] {
  const batch: QueuedDecision[] = [];
  for (const change of waiting.slice(0, LIMITS.page)) {
    if (change.kind !== 'decision' || change.jobId !== jobId) break;
    if (batch.some(({ workerId }) => workerId === change.workerId)) break;
    batch.push(change);
  }
  return batch;
}

/** Sends `first`, or the decisions that start with it, in one request, and answers with those refused. */
async function deliver(first: QueuedChange, decisions: QueuedDecision[]): Promise<RefusedChange[]> {
  if (first.kind === 'seen') await changeApplication(first.applicationId, { seenByEmployer: true });
  if (first.kind === 'note') await changeApplication(first.applicationId, { note: first.note });
  if (first.kind === 'contact')
    await recordContact(first.jobId, { ...first.contact, workerId: first.workerId });
  if (first.kind !== 'decision') return [];
  const { refused } = await sendDecisions(first.jobId, {
    changes: decisions.map(({ applicationId, to }) => ({ id: applicationId, status: to })),
  });
  return decisions.flatMap((decision) =>
    refused
      .filter(({ id }) => id === decision.applicationId)
      .map(({ message }) => ({ ...decision, reason: message })),
  );
}

async function sendNext(client: QueryClient, employerId: string): Promise<void> {
  const isSignedIn = (): boolean => currentSession()?.employerId === employerId;
  const { waiting } = changes.get();
  const [first] = waiting;
  if (!first || !isSignedIn()) return;
  const { jobId } = first;
  const decisions = leadingDecisions(waiting, jobId);
  const sent = decisions.length > 0 ? decisions : [first];

  const refused = await deliver(first, decisions).catch((error: unknown) => {
    if (!(error instanceof RequestFailure) || error.isPassing) throw error;
    return sent.map((change) => ({ ...change, reason: error.message }));
  });
  if (!isSignedIn()) return;
  keepAccepted(
    client,
    jobId,
    sent.filter(({ key }) => !refused.some((one) => one.key === key)),
  );
  settleChanges(sent, refused);
  // Its Undo would otherwise take back a decision that was never made.
  if (refused.some(({ kind }) => kind === 'decision')) hideToast();

  // A refusal means that the phone's picture is old. After a lost reply, a count may hold the change twice.
  for (const { workerId } of refused.slice(0, PROFILES_REREAD))
    void client.prefetchQuery({ ...candidateQuery(jobId, workerId), staleTime: 0 });
  if (refused.length > 0 || useSending.getState().failures > 0)
    for (const queryKey of [keys.job(jobId), keys.jobLists, keys.applicantCounts(jobId)])
      void client.invalidateQueries({ queryKey });
  retrySending();
}

/** Sends the account's queue in order. A change leaves it only when the server has accepted or refused it. */
export function useSendChanges(): void {
  const employerId = useSession(({ session }) => session?.employerId);
  const client = useQueryClient();
  const online = useOnline();
  const first = changes.useValue(({ waiting }) => waiting[0]);
  const failures = useSending((sending) => sending.failures);

  useEffect(() => retrySending, [online]);
  useEffect(() => {
    if (!first || !online || !employerId) return;
    const pause = first.kind === 'note' ? TYPING_PAUSE_MS : 0;
    const timer = setTimeout(
      () =>
        sendInTurn(() => sendNext(client, employerId)).catch(() =>
          useSending.setState((sending) => ({ failures: sending.failures + 1 })),
        ),
      failures > 0 ? Math.min(1000 * 2 ** failures, LONGEST_WAIT_MS) : pause,
    );
    return () => clearTimeout(timer);
  }, [client, employerId, first, online, failures]);
}
