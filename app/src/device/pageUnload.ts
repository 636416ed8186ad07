/** Only a browser can ask before it closes or reloads. Returns the function that stops asking. */
export function confirmPageUnload(): () => void {
  return () => {};
}
