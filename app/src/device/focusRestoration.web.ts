/** Returns a function that refocuses the element that has the focus now. */
export function saveFocus(): () => void {
  const element = document.activeElement as HTMLElement | null;
  return () => {
    // The focus falls to the body when its element is removed; anywhere else, the user moved it.
    if (document.activeElement === document.body) element?.focus({ preventScroll: true });
  };
}
