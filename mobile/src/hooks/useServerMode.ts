import type { About } from '@hiring/domain/schemas/about';
import { useEffect } from 'react';
import { fetchAbout } from '@/services/auth.service';
import { useServer } from '@/state/server';

/** What kind of server the app talks to; null until it has answered. */
export function useServerMode(): About['mode'] | null {
  const mode = useServer((server) => server.mode);
  useEffect(() => {
    // Without an answer the next screen asks again.
    if (mode === null) fetchAbout().then(useServer.setState, () => undefined);
  }, [mode]);
  return mode;
}
