import { applicantsAfter, countsAfter } from '@hiring/domain/applicant-change';
import { applicantsIn, countByFilter, orderedBy, type FilterCounts } from '@hiring/domain/applicant-view';
import type { Applicant, ApplicantView } from '@hiring/domain/schemas/application';
import type { Job } from '@hiring/domain/schemas/job';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useOnline } from '@/hooks/device/useOnline';
import { useInFront } from '@/hooks/useInFront';
import { useOpenList, type OpenList } from '@/state/open-list';
import { useApplicantCounts, useApplicantPages } from './applicant-queries';
import { useRoster } from './roster';
import { useSteadyOrder } from './useSteadyOrder';
import { useWaitingChanges } from './useWaitingChanges';

/** Everyone on the phone who applied to the job, as the employer last left them. */
export function useKnownApplicants(jobId: string): Applicant[] {
  const roster = useRoster(jobId);
  const waiting = useWaitingChanges(jobId);
  return useMemo(() => applicantsAfter(roster, waiting), [roster, waiting]);
}

export interface Applicants extends OpenList {
  /** Changes whenever the list starts again. */
  listKey: string;
  /** Null until something is known, so that a failure never reads as "nobody". */
  counts: FilterCounts | null;
  /** How many rows arrived late and wait at the end of the list, out of order. */
  arrivals: number;
  pages: ReturnType<typeof useApplicantPages>;
  refreshing: boolean;
  /** Starts the list again from its first page, in order. */
  refresh: () => void;
}

export function useApplicants(job: Job, view: ApplicantView): Applicants {
  const focused = useInFront();
  const online = useOnline();
  const [visit, setVisit] = useState({ number: 0, view });
  const pages = useApplicantPages(job, view, visit.number, focused);
  const { data, error, hasNextPage, fetchNextPage, isLoading } = pages;

  const served = useApplicantCounts(job.id, view, focused);
  const roster = useRoster(job.id);
  const waiting = useWaitingChanges(job.id);
  const known = useKnownApplicants(job.id);
  const counts = useMemo(() => {
    if (served) return countsAfter(served, view, roster, waiting);
    return known.length > 0 ? countByFilter(known, view) : null;
  }, [served, view, roster, waiting, known]);

  // Past the last page the roster has gaps. They are better than nothing only when no page can be had.
  const loadedTo = online && !error ? data?.pages.at(-1)?.last : undefined;
  const matching = useMemo(() => applicantsIn(view, known), [view, known]);
  const loaded = useMemo(() => {
    const order = orderedBy(view.sort);
    return loadedTo ? matching.filter((one) => order(one, loadedTo) <= 0) : matching;
  }, [matching, loadedTo, view.sort]);
  const listKey = JSON.stringify([view, visit.number, job.updatedAt]);
  const { rows, everShown, arrivals } = useSteadyOrder({
    listKey,
    settled: !isLoading,
    known,
    matching,
    loaded,
  });

  const unloaded = data && !hasNextPage ? 0 : Math.max(0, (counts?.[view.filter] ?? 0) - rows.length);
  const fetchMore = useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  const loadMore = hasNextPage && online ? fetchMore : null;
  const list = useMemo(
    () => ({ jobId: job.id, view, rows, everShown, unloaded, loadMore }),
    [job.id, view, rows, everShown, unloaded, loadMore],
  );
  // The same job can be open twice in the stack; the list that was last in front is the open one.
  useEffect(() => {
    const open = useOpenList.getState().list;
    if (focused || open?.view === list.view) useOpenList.setState({ list });
  }, [list, focused]);
  useEffect(
    () => () => useOpenList.setState(({ list: open }) => ({ list: open?.view === view ? null : open })),
    [view],
  );

  return {
    ...list,
    listKey,
    counts,
    arrivals,
    pages,
    refreshing: isLoading && visit.number > 0 && visit.view === view,
    refresh: () => setVisit({ number: visit.number + 1, view }),
  };
}
