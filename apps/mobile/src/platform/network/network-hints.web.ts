export function watchNetwork(listener: (connected: boolean) => void): () => void {
  const watching = new AbortController();
  window.addEventListener('online', () => listener(true), watching);
  window.addEventListener('offline', () => listener(false), watching);
  return () => watching.abort();
}
