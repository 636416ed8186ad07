import * as v from 'valibot';
import type { CleanupBooking } from '../records/bookings';
import { createRequiredTextSchema } from '../schemas/text';
import { idSchema } from '../schemas/values';
import { defineRoutes, describeJsonReply } from './route';

const MAX_ITEM_CATEGORIES = 40;
export const MAX_ITEM_NAME_LENGTH = 60;
const ITEMS_MESSAGE = 'Choose at least one kind of item.';

export const collectionDateIdSchema = v.message(idSchema, 'Choose a collection date.');

export const itemCategoriesSchema = v.pipe(
  v.array(createRequiredTextSchema(MAX_ITEM_NAME_LENGTH), ITEMS_MESSAGE),
  v.nonEmpty(ITEMS_MESSAGE),
  v.maxLength(MAX_ITEM_CATEGORIES, `Use at most ${MAX_ITEM_CATEGORIES} kinds of item.`),
  v.transform((items) => [...new Set(items)]),
);

export const newBookingSchema = v.object({
  id: v.optional(idSchema),
  address: v.pipe(
    createRequiredTextSchema(200, 'Enter the address to collect from.'),
    v.transform((address) => address.replace(/\s+/g, ' ')),
  ),
  collection_date_id: collectionDateIdSchema,
  items: itemCategoriesSchema,
  volume_m3: v.picklist([1, 2, 3], 'Choose a volume from 1 to 3 cubic metres.'),
});

export type NewBooking = v.InferOutput<typeof newBookingSchema>;

export const bookingRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/bookings',
    access: 'signedIn',
    reply: describeJsonReply<CleanupBooking[]>(),
  },
  create: {
    method: 'POST',
    path: '/bookings',
    access: 'signedIn',
    body: newBookingSchema,
    status: 201,
    reply: describeJsonReply<CleanupBooking>(),
  },
  cancel: {
    method: 'POST',
    path: '/bookings/:id/cancel',
    access: 'signedIn',
    reply: describeJsonReply<CleanupBooking>(),
  },
});
