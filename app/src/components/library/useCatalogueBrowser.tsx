import { type ReactNode, useState } from 'react';
import { CatalogueBrowser } from './CatalogueBrowser';

/** Opens catalogue pages inside the app. The caller renders `browser`. */
export function useCatalogueBrowser(): { openPage(url: string): void; browser: ReactNode } {
  const [url, setUrl] = useState<string | null>(null);
  return {
    openPage: setUrl,
    browser: url !== null && <CatalogueBrowser url={url} onClose={() => setUrl(null)} />,
  };
}
