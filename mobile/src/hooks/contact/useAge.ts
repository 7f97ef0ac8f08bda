import { useEffect, useReducer } from 'react';
import { useFormat } from '@/hooks/useFormat';

/** How long ago `at` was, kept true while the screen stays open. */
export function useAge(at: string | undefined): string {
  const format = useFormat();
  const [, redraw] = useReducer((minutes: number) => minutes + 1, 0);
  useEffect(() => {
    if (!at) return;
    const timer = setInterval(redraw, 60_000);
    return () => clearInterval(timer);
  }, [at]);
  return at ? format.age(at) : '';
}
