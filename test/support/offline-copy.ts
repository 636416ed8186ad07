/** Waits until each of `listNames` is stored. A navigation would abort a write that is still under way. */
export function waitForOfflineCopies(page, listNames) {
  return page.waitForFunction(
    (names) => names.every((name) => Object.keys(localStorage).some((key) => key.includes(`"/api/${name}"`))),
    listNames,
  );
}
