import type { ApplicantView } from '@hiring/domain/schemas/application';
import { cleanLine } from '@hiring/domain/text';
import { useCallback, useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;
const EVERYONE: ApplicantView = { filter: 'all', sort: 'best' };

export interface ViewState {
  view: ApplicantView;
  change: (change: Partial<ApplicantView>) => void;
  /** The search as typed; it joins the view after a pause. */
  typed: string;
  setTyped: (text: string) => void;
  /** Drops the search, the narrowing and the sort, and keeps the filter. */
  clear: () => void;
  /** Everyone hired, whatever was chosen before. */
  showHired: () => void;
}

export function useApplicantView(): ViewState {
  const [view, setView] = useState(EVERYONE);
  const [typed, setTyped] = useState('');
  const q = cleanLine(typed) || undefined;
  useEffect(() => {
    const timer = setTimeout(() => setView((old) => (old.q === q ? old : { ...old, q })), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [q]);

  return {
    view,
    change: useCallback((change) => setView((old) => ({ ...old, ...change })), []),
    typed,
    setTyped,
    clear() {
      setTyped('');
      setView(({ filter }) => ({ filter, sort: 'best' }));
    },
    showHired: useCallback(() => {
      setTyped('');
      setView({ ...EVERYONE, status: 'hired' });
    }, []),
  };
}
