import { candidateAfter } from '@hiring/domain/applicant-change';
import { lastOutcomeOf, withContact } from '@hiring/domain/contact';
import type { Applicant } from '@hiring/domain/schemas/application';
import type { Candidate } from '@hiring/domain/schemas/candidate';
import { useQuery, type QueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { keys } from '@/hooks/query-keys';
import { fetchCandidate } from '@/services/applicants.service';
import { readInTurn } from '@/services/turns';
import { changes } from '@/state/changes';
import { rosterOf, updateRoster, useRoster } from './roster';
import { useWaitingChanges } from './useWaitingChanges';

function asApplicant({ application, worker, near, distanceKm, contacts }: Candidate): Applicant[] {
  const lastOutcome = lastOutcomeOf(contacts);
  const lastContact = contacts[0] ?? null;
  return application ? [{ ...application, worker, near, distanceKm, lastContact, lastOutcome }] : [];
}

/** An applicant's row is never older than their profile, and is enough to draw it without one. */
function joined(applicant: Applicant | undefined, profile: Candidate | undefined): Candidate | undefined {
  if (!applicant) return profile;
  const { worker, near, distanceKm, lastContact, matchScore, status } = applicant;
  const contacts = profile?.contacts ?? [];
  const withdrawn = status === 'withdrawn' ? 'withdrawn' : null;
  return {
    worker,
    near,
    distanceKm,
    score: matchScore,
    application: applicant,
    invited: applicant.source === 'invited',
    phoneWithheld: worker.erased ? 'erased' : withdrawn,
    contacts: lastContact ? withContact(contacts, lastContact) : contacts,
    videoRequestedAt: profile?.videoRequestedAt ?? null,
  };
}

export function candidateQuery(
  jobId: string,
  workerId: string,
): { queryKey: QueryKey; queryFn: (context: { client: QueryClient }) => Promise<Candidate> } {
  return {
    queryKey: keys.candidate(jobId, workerId),
    queryFn: ({ client }) =>
      readInTurn(async () => {
        const candidate = await fetchCandidate(jobId, workerId);
        updateRoster(client, jobId, asApplicant(candidate));
        return candidate;
      }),
  };
}

/** What the phone knows of a worker now, the waiting changes included. */
export function knownCandidate(client: QueryClient, jobId: string, workerId: string): Candidate | undefined {
  const applicant = rosterOf(client, jobId).find((one) => one.workerId === workerId);
  const candidate = joined(applicant, client.getQueryData(keys.candidate(jobId, workerId)));
  return (
    candidate &&
    candidateAfter(
      candidate,
      changes.get().waiting.filter((one) => one.jobId === jobId),
    )
  );
}

/** One applicant or match of a job. With `fetch` off it reads only what is on the phone. */
export function useCandidate(
  jobId: string,
  workerId: string,
  fetch = true,
): { candidate: Candidate | undefined; query: UseQueryResult<Candidate> } {
  const query = useQuery({ ...candidateQuery(jobId, workerId), enabled: fetch });
  const applicant = useRoster(jobId).find((one) => one.workerId === workerId);
  const waiting = useWaitingChanges(jobId);
  const candidate = useMemo(() => {
    const known = joined(applicant, query.data);
    return known && candidateAfter(known, waiting);
  }, [applicant, query.data, waiting]);
  return { candidate, query };
}
