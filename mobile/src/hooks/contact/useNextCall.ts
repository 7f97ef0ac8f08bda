import { applicantsIn } from '@hiring/domain/applicant-view';
import type { Applicant } from '@hiring/domain/schemas/application';
import { useEffect } from 'react';
import { useKnownApplicants } from '@/hooks/applicants/useApplicants';
import type { Call } from '@/state/contact';
import { useOpenList } from '@/state/open-list';

const LOAD_AHEAD = 5;

export interface NextCall {
  /** Missing when nobody on the phone is left to call. */
  next: Applicant | undefined;
  /** How many of the list are done, this call included. */
  done: number;
  total: number;
}

/** Who comes after `call` in the list that it was made from; null when it was made from no list. */
export function useNextCall({ jobId, workerId, view }: Call): NextCall | null {
  const list = useOpenList((open) => (view && open.list?.jobId === jobId ? open.list : null));
  const known = useKnownApplicants(jobId);
  // When the phone ended the app during the call, the list is drawn again from what it had stored.
  const rows = list?.rows ?? (view ? applicantsIn(view, known) : []);
  const inView = new Set(rows);
  const people = list?.everShown ?? rows;
  const here = people.findIndex((one) => one.workerId === workerId);

  // Everyone under "To call back" has been contacted before, so that list is simply gone through once.
  const isDone = (one: Applicant, index: number): boolean =>
    view?.contact === 'call_back' ? index <= here : one.lastContact !== null;
  const isDue = (one: Applicant, index: number): boolean =>
    !isDone(one, index) && inView.has(one) && one.worker.phone !== null && one.status !== 'rejected';
  const due = people.filter(isDue);
  const ahead = people.filter((one, index) => index > here && isDue(one, index));

  const loadMore = ahead.length < LOAD_AHEAD ? list?.loadMore : null;
  useEffect(() => loadMore?.(), [loadMore, people.length]);

  if (!view) return null;
  const done = Math.max(1, people.filter(isDone).length);
  return { next: ahead[0] ?? due[0], done, total: done + due.length + (list?.unloaded ?? 0) };
}
