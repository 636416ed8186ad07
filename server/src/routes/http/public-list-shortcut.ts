import type { RequestListener } from 'node:http';
import { PUBLIC_LIST_NAMES } from '@fingerpost/domain/lists/names';
import { getPublicListRoute } from '@fingerpost/domain/routes/public';
import { buildRoutePath } from '@fingerpost/domain/routes/route';
import type { PublicCache } from '../../services/public-cache';
import { sendEncodedJson } from './replies';

const LIST_NAMES_BY_URL = new Map(
  PUBLIC_LIST_NAMES.map((listName) => [buildRoutePath(getPublicListRoute(listName)), listName]),
);

/**
 * Answers a plain GET of a public list before Express, whose middleware costs several times as much
 * as the cached reply. These requests are not logged. Any other request, and any failure, goes to `app`.
 */
export function addPublicListShortcut(app: RequestListener, publicCache: PublicCache): RequestListener {
  return (request, response) => {
    const listName = request.method === 'GET' && LIST_NAMES_BY_URL.get(request.url ?? '');
    if (!listName) return app(request, response);
    publicCache.getList(listName).then(
      (list) => sendEncodedJson(request, response, list),
      () => app(request, response),
    );
  };
}
