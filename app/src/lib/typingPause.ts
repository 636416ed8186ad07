const PAUSE_DURATION_MS = 1_000;

let latestPause = Promise.resolve();

export function recordTyping(): void {
  latestPause = new Promise((resolve) => setTimeout(resolve, PAUSE_DURATION_MS));
}

/** Resolves once no search field has had input for `PAUSE_DURATION_MS`. Work that blocks input waits for it. */
export async function waitForTypingPause(): Promise<void> {
  const pause = latestPause;
  await pause;
  if (pause !== latestPause) await waitForTypingPause();
}
