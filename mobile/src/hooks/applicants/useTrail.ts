import type { Applicant } from '@hiring/domain/schemas/application';
import { useEffect, useState } from 'react';
import { useOpenList, type OpenList } from '@/state/open-list';

const LOAD_AHEAD = 10;

const idsOf = (applicants: Applicant[] = []): string[] => applicants.map(({ workerId }) => workerId);

export interface Trail {
  position: number;
  total: number;
  previous: string | undefined;
  next: string | undefined;
}

/** Who has been in the list while the profile was open, and whose profiles were shown. */
type Met = Record<'met' | 'opened', Set<string>>;

function metIn(list: OpenList | null, workerId: string, before: Met): Met {
  const met = new Set([...before.met, ...idsOf(list?.rows)]);
  return { met, opened: met.has(workerId) ? new Set([...before.opened, workerId]) : before.opened };
}

/**
 * A worker's place in the list that their profile was opened from, or null when there is none. People who
 * leave that list meanwhile, by being seen or decided on, keep their place here.
 */
export function useTrail(jobId: string, workerId: string): Trail | null {
  const list = useOpenList((open) => (open.list?.jobId === jobId ? open.list : null));
  const [kept, keep] = useState(() => metIn(list, workerId, { met: new Set(), opened: new Set() }));
  const { met, opened } = metIn(list, workerId, kept);
  if (met.size > kept.met.size || opened.size > kept.opened.size) keep({ met, opened });

  // Someone who was opened before the first page came may have left the list without ever having a place.
  const placed = idsOf(list?.everShown).filter((id) => met.has(id));
  const ids = [...[...opened].filter((id) => !placed.includes(id)), ...placed];
  const index = ids.indexOf(workerId);
  const loadMore = index >= 0 && ids.length - index <= LOAD_AHEAD ? list?.loadMore : null;
  useEffect(() => loadMore?.(), [loadMore, index, ids.length]);

  if (!list || index < 0) return null;
  return {
    position: index + 1,
    total: ids.length + list.unloaded,
    previous: ids[index - 1],
    next: ids[index + 1],
  };
}
