import { randomUUID } from 'node:crypto';
import { PUBLIC_LIST_NAMES, type PublicListName, type PublicRecords } from '@fingerpost/domain/lists/names';
import { eventRoutes } from '@fingerpost/domain/routes/events';
import { libraryRoutes } from '@fingerpost/domain/routes/library';
import { parkingRoutes } from '@fingerpost/domain/routes/parking';
import { pictureRoutes } from '@fingerpost/domain/routes/pictures';
import { getPublicListRoute, publicRoutes } from '@fingerpost/domain/routes/public';
import { buildRoutePath } from '@fingerpost/domain/routes/route';
import { applyReading } from '@fingerpost/domain/rules/parking-readings';
import { MAX_PICTURE_WIDTH } from '@fingerpost/domain/rules/picture-size';
import { parseSensorReadings } from '@fingerpost/domain/rules/sensor-readings';
import { isBusinessVisible, selectVisibleRecords } from '@fingerpost/domain/rules/visibility';
import { bindRoute, type RouteBinding } from '@fingerpost/server/routes/http/binding';
import { requireFile } from '@fingerpost/server/routes/http/request-body';
import { buildCalendarFile } from '@fingerpost/server/services/calendar-files';
import { getVillageTime } from '@fingerpost/server/services/context';
import { createCatalogueUnavailableError } from '@fingerpost/server/services/library';
import { toPublicOffers } from '@fingerpost/server/services/lists/public-lists';
import { resizePicture } from '@fingerpost/server/services/pictures';
import { buildVillage } from '@fingerpost/server/services/village';
import { listRecords } from './list-order';
import { COUNCIL_OPTIONS, type MemoryContext, requireEntry, type Store } from './store';

function listPublicRecords(store: Store, listName: PublicListName): PublicRecords[PublicListName][] {
  if (listName === 'businesses') return listRecords(store, listName).filter(isBusinessVisible);
  if (listName !== 'offers') return listRecords(store, listName);
  return listRecords(store, listName).flatMap((offer) => {
    const business = store.getList('businesses').get(offer.business_id);
    return business ? toPublicOffers([{ ...offer, business }]) : [];
  });
}

export function bindGuideRoutes(context: MemoryContext): RouteBinding[] {
  const { store, clock, gateways } = context;
  return [
    bindRoute(publicRoutes.getHealth, () => ({ status: 'ok' as const })),
    bindRoute(publicRoutes.getVillage, () => buildVillage(context, COUNCIL_OPTIONS)),
    ...PUBLIC_LIST_NAMES.map((listName) =>
      bindRoute(getPublicListRoute(listName), () =>
        selectVisibleRecords(listName, listPublicRecords(store, listName), getVillageTime(context)),
      ),
    ),
    bindRoute(eventRoutes.createCalendarFile, ({ body }) => ({
      contentType: 'text/calendar',
      fileName: 'event.ics',
      body: buildCalendarFile(body, getVillageTime(context)),
    })),
    bindRoute(pictureRoutes.get, ({ id }) => ({
      contentType: 'image/webp',
      body: requireEntry(store.pictures, id, 'picture'),
    })),
    bindRoute(pictureRoutes.upload, async ({ file }) => {
      const id = randomUUID();
      store.pictures.set(id, await resizePicture(requireFile(file).data, MAX_PICTURE_WIDTH));
      return { url: buildRoutePath(pictureRoutes.get, { id }) };
    }),
    bindRoute(libraryRoutes.search, async ({ query }) => {
      const items = await gateways.catalogue?.search(query.q).catch(() => undefined);
      if (!items) throw createCatalogueUnavailableError();
      return items;
    }),
    bindRoute(parkingRoutes.postReadings, ({ body }) => {
      const { readings, rejected } = parseSensorReadings(body, clock.getTime().toISOString());
      const unmatched = [];
      for (const reading of readings) {
        const carPark = listRecords(store, 'car-parks').find(
          ({ external_id }) => external_id === reading.external_id,
        );
        if (carPark) Object.assign(carPark, applyReading(carPark, reading));
        else unmatched.push(reading.external_id);
      }
      return { accepted: readings.length, unmatched, rejected };
    }),
  ];
}
