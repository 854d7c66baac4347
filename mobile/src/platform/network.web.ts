// In Chromium, NetInfo listens for changes of connection type and misses plain `online` events.
export function watchNetwork(report: (online: boolean) => void): () => void {
  const watching = new AbortController();
  const update = () => report(navigator.onLine);
  window.addEventListener('online', update, { signal: watching.signal });
  window.addEventListener('offline', update, { signal: watching.signal });
  update();
  return () => watching.abort();
}
