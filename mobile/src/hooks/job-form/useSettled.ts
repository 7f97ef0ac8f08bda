import { useEffect, useState } from 'react';

const PAUSE_MS = 350;

/** The text as it stood at the last pause in typing, so that "8" and "80" on the way to "800" go unjudged. */
export function useSettled(typed: string): string {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
}
