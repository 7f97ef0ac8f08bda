import { useEffect, useState } from 'react';

export function useLoaded(loading: Promise<unknown>): boolean {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => void loading.then(() => setLoaded(true)), [loading]);
  return loaded;
}
