import type { Applicant } from '@hiring/domain/schemas/application';
import { useMemo, useState } from 'react';

export interface Selection {
  /** Null when the list is not selecting. */
  ids: ReadonlySet<string> | null;
  start: () => void;
  stop: () => void;
  set: (applicants: Applicant[]) => void;
  toggle: (applicant: Applicant) => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<Selection['ids']>(null);
  const actions = useMemo<Omit<Selection, 'ids'>>(
    () => ({
      start: () => setIds(new Set()),
      stop: () => setIds(null),
      set: (applicants) => setIds(new Set(applicants.map(({ id }) => id))),
      toggle: ({ id }) =>
        setIds((old) => {
          const next = new Set(old);
          return next.delete(id) ? next : next.add(id);
        }),
    }),
    [],
  );
  return { ids, ...actions };
}
