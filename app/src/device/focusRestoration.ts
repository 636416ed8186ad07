/** React Native cannot read the screen reader's focus, so there is nothing to restore. */
export function saveFocus(): (() => void) | undefined {
  return undefined;
}
