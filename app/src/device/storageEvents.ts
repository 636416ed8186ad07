/** No other process writes a phone's storage. */
export function watchStoredValues(_keys: string[], _onChange: () => void): () => void {
  return () => {};
}
