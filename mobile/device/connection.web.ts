/** In Chromium netinfo listens for a change of link type, and misses going back online on the same link. */
export function onConnection(listener: () => void): () => void {
  window.addEventListener('online', listener);
  return () => window.removeEventListener('online', listener);
}
