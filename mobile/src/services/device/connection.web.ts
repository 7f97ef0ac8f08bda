export function watchConnection(listener: (online: boolean) => void): () => void {
  const watching = new AbortController();
  const report = (): void => listener(navigator.onLine);
  addEventListener('online', report, { signal: watching.signal });
  addEventListener('offline', report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
