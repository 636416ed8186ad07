/** NetInfo's web build listens only to `navigator.connection` where it exists, which misses some changes. */
export function watchNetwork(_healthUrl: string, onChange: (isConnected: boolean) => void): () => void {
  const subscription = new AbortController();
  const reportState = () => onChange(navigator.onLine);
  window.addEventListener('online', reportState, { signal: subscription.signal });
  window.addEventListener('offline', reportState, { signal: subscription.signal });
  reportState();
  return () => subscription.abort();
}
