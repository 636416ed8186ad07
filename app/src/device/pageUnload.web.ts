export function confirmPageUnload(): () => void {
  const subscription = new AbortController();
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal: subscription.signal });
  return () => subscription.abort();
}
