import { openWebsite } from '@/device/handoff';

/** Catalogues forbid framing, so on the web a page opens in a new tab. */
export function useCatalogueBrowser() {
  return { openPage: openWebsite, browser: null };
}
