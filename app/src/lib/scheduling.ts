/** Resolves in a later task, which lets a pending frame be drawn first. */
export function yieldToFrame(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
