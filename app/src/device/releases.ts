// A phone app is updated by its store, so there is never a release to load.

export function watchForRelease(_onReleaseReady: () => void): () => void {
  return () => {};
}

export async function loadLatestRelease(): Promise<void> {}
