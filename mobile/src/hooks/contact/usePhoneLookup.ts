import { useQueryClient } from '@tanstack/react-query';
import { candidateQuery, knownCandidate } from '@/hooks/applicants/useCandidate';
import { useText } from '@/hooks/useText';
import type { RequestFailure } from '@/services/request-failure';
import { showToast } from '@/state/toast';

/** Asks the server for a match's number, which no list carries. Without one it says why, and gives null. */
export function usePhoneLookup(): (jobId: string, workerId: string) => Promise<string | null> {
  const t = useText();
  const client = useQueryClient();
  return async (jobId, workerId) => {
    try {
      const query = { ...candidateQuery(jobId, workerId), networkMode: 'always', retry: false } as const;
      const { worker, phoneWithheld } = await client.fetchQuery(query);
      if (phoneWithheld) showToast(t(`contact.withheld.${phoneWithheld}`));
      return worker.phone;
    } catch (error) {
      const { isPassing, message } = error as RequestFailure;
      const saved = isPassing ? knownCandidate(client, jobId, workerId)?.worker.phone : null;
      if (!saved) showToast(message);
      return saved ?? null;
    }
  };
}
