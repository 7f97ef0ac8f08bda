import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '@/hooks/device/useOnline';
import { keys } from '@/hooks/query-keys';
import { sendFront } from '@/services/changes.service';
import { sendInTurn } from '@/services/turns';
import { changes, retrySending, settleChanges, useSending } from '@/state/changes';
import { currentSession, useSession } from '@/state/session';
import { hideToast } from '@/state/toast';
import { keepAccepted } from './roster';
import { candidateQuery } from './useCandidate';

const TYPING_PAUSE_MS = 800;
const LONGEST_WAIT_MS = 30_000;
const PROFILES_REREAD = 10;

async function sendNext(client: QueryClient, employerId: string): Promise<void> {
  const isSignedIn = (): boolean => currentSession()?.employerId === employerId;
  const { waiting } = changes.get();
  const [first] = waiting;
  if (!first || !isSignedIn()) return;
  const { jobId } = first;
  const { sent, refused } = await sendFront(first, waiting);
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
