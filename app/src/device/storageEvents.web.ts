/** Calls `onChange` when another tab changes one of `keys` or clears the storage. */
export function watchStoredValues(keys: string[], onChange: () => void): () => void {
  function handleStorageEvent({ key }: StorageEvent): void {
    if (key === null || keys.includes(key)) onChange();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
