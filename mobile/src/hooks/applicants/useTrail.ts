import { useEffect, useState } from 'react';
import { useOpenList } from '@/state/open-list';

const LOAD_AHEAD = 10;

export interface Trail {
  position: number;
  total: number;
  previous: string | undefined;
  next: string | undefined;
}

/**
 * A worker's place in the list that their profile was opened from, or null when there is none. People who
 * leave that list meanwhile, by being seen or decided on, keep their place here.
 */
export function useTrail(jobId: string, workerId: string): Trail | null {
  const list = useOpenList((open) => (open.list?.jobId === jobId ? open.list : null));
  const [kept, keep] = useState<string[]>([]);
  const met = new Set([...kept, ...(list?.rows.map((row) => row.workerId) ?? [])]);
  const ids = met.size > kept.length ? [...met] : kept;
  if (ids !== kept) keep(ids);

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
