import { eventRoutes } from '@fingerpost/domain/routes/events';
import { buildCalendarFeed, buildCalendarFile } from '../services/calendar-files';
import { getVillageTime, type ServiceContext } from '../services/context';
import type { PublicCache } from '../services/public-cache';
import { bindRoute, type RouteBinding } from './http/binding';

const CONTENT_TYPE = 'text/calendar; charset=utf-8';

export function bindEventRoutes(context: ServiceContext, publicCache: PublicCache): RouteBinding[] {
  // Every subscriber's calendar polls the feed, so it is rebuilt only when the event list changes.
  let feed = { listEtag: '', body: '' };

  return [
    bindRoute(eventRoutes.getCalendarFeed, async () => {
      const { etag, value: events } = await publicCache.getList('events');
      if (feed.listEtag !== etag)
        feed = { listEtag: etag, body: buildCalendarFeed(events, context.settings) };
      return { contentType: CONTENT_TYPE, cacheControl: 'no-cache', body: feed.body };
    }),
    bindRoute(eventRoutes.createCalendarFile, ({ body }) => ({
      contentType: CONTENT_TYPE,
      fileName: 'event.ics',
      body: buildCalendarFile(body, getVillageTime(context)),
    })),
  ];
}
