import { html, type Markup } from '@fingerpost/domain/html';
import { getPublicListRoute, HOME_SUMMARY_LIST_NAMES, publicRoutes } from '@fingerpost/domain/routes/public';
import { buildRoutePath } from '@fingerpost/domain/routes/route';
import type { LinkPreview } from '../../services/link-previews';
import type { Settings } from '../../settings';

const MAX_DESCRIPTION_LENGTH = 200;

// The top of Home then downloads beside the script. Its longer lists would delay the script, so they follow it.
const HOME_PRELOADS = [publicRoutes.getVillage, ...HOME_SUMMARY_LIST_NAMES.map(getPublicListRoute)].map(
  (route) => html`<link rel="preload" as="fetch" href="${buildRoutePath(route)}" crossorigin />`,
);

export function buildPageHead(
  { PUBLIC_URL, VILLAGE_NAME }: Settings,
  path: string,
  preview: LinkPreview,
): Markup {
  const description = [...preview.description.trim()].slice(0, MAX_DESCRIPTION_LENGTH).join('');
  return html`<title>${preview.title}</title>
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="${VILLAGE_NAME}" />
    <meta property="og:title" content="${preview.title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${PUBLIC_URL + path}" />
    <meta property="og:image" content="${PUBLIC_URL + (preview.imagePath ?? '/icons/icon-512.png')}" />
    ${path === '/' && HOME_PRELOADS}`;
}
