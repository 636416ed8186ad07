import * as v from 'valibot';
import {
  BOOKING_STATUSES,
  type CollectionDate,
  type CollectionLoad,
  type RunSheet,
  type StaffBooking,
} from '../records/bookings';
import type { Page } from '../records/common';
import type { CouncilOptions } from '../records/village';
import { MAX_SLOTS } from '../rules/collection-dates';
import { callerSchema } from '../schemas/caller';
import { createParameterSchema } from '../schemas/query-parameter';
import { createRequiredTextSchema, createTextSchema } from '../schemas/text';
import {
  booleanSchema,
  calendarDateSchema,
  createIntegerSchema,
  idSchema,
  versionSchema,
} from '../schemas/values';
import { collectionDateIdSchema, itemCategoriesSchema, newBookingSchema } from './bookings';
import { defineRoutes, describeJsonReply, FILE_REPLY } from './route';

const bookingFilterSchema = v.object({
  /** `booked` is every status but `cancelled`, as in `CollectionDate.booked`. */
  status: createParameterSchema(v.picklist([...BOOKING_STATUSES, 'booked'])),
  collection_date_id: createParameterSchema(idSchema),
  /** `from` and `to` bound the collection date, inclusively. */
  from: createParameterSchema(calendarDateSchema),
  to: createParameterSchema(calendarDateSchema),
  /** A reference, or part of an address. */
  q: createParameterSchema(createTextSchema(200)),
});

export type BookingFilter = v.InferOutput<typeof bookingFilterSchema>;

const weeklyRunSchema = v.object({
  date: calendarDateSchema,
  slots: createIntegerSchema(1, MAX_SLOTS),
  week_count: createIntegerSchema(1, 104),
});

export type WeeklyRun = v.InferOutput<typeof weeklyRunSchema>;

const collectionMoveSchema = v.object({
  collection_date_id: collectionDateIdSchema,
  raise_slots: v.optional(booleanSchema, false),
});

export type CollectionMove = v.InferOutput<typeof collectionMoveSchema>;

const STAFF_GET = { method: 'GET', access: 'staff' } as const;
const STAFF_POST = { method: 'POST', access: 'staff' } as const;
const bookingReply = describeJsonReply<StaffBooking>();

export const staffBookingRoutes = defineRoutes({
  list: {
    ...STAFF_GET,
    path: '/staff/bookings',
    query: v.object({
      ...bookingFilterSchema.entries,
      cursor: createParameterSchema(createRequiredTextSchema(30)),
    }),
    reply: describeJsonReply<Page<StaffBooking>>(),
  },
  export: { ...STAFF_GET, path: '/staff/bookings.csv', query: bookingFilterSchema, reply: FILE_REPLY },
  lodge: {
    ...STAFF_POST,
    path: '/staff/bookings',
    body: v.object({ caller: callerSchema, ...newBookingSchema.entries }),
    status: 201,
    reply: bookingReply,
  },
  confirm: { ...STAFF_POST, path: '/staff/bookings/:id/confirm', reply: bookingReply },
  collect: { ...STAFF_POST, path: '/staff/bookings/:id/collect', reply: bookingReply },
  cancel: {
    ...STAFF_POST,
    path: '/staff/bookings/:id/cancel',
    // The form always sends `reason`, so it must be filled in. A script may omit it.
    body: v.object({
      reason: v.optional(createRequiredTextSchema(500, 'Say why, so that the resident knows.')),
    }),
    reply: bookingReply,
  },
  reschedule: {
    ...STAFF_POST,
    path: '/staff/bookings/:id/reschedule',
    body: v.object({ collection_date_id: collectionDateIdSchema }),
    reply: bookingReply,
  },
  listLoads: { ...STAFF_GET, path: '/staff/collection-loads', reply: describeJsonReply<CollectionLoad[]>() },
  getRunSheet: {
    ...STAFF_GET,
    path: '/staff/collection-dates/:id/run-sheet',
    reply: describeJsonReply<RunSheet>(),
  },
  confirmAll: {
    ...STAFF_POST,
    path: '/staff/collection-dates/:id/confirm',
    reply: describeJsonReply<{ confirmed_count: number }>(),
  },
  moveAll: {
    ...STAFF_POST,
    path: '/staff/collection-dates/:id/move',
    body: collectionMoveSchema,
    reply: describeJsonReply<{ moved_count: number }>(),
  },
  addWeeklyRun: {
    ...STAFF_POST,
    path: '/staff/collection-dates/weekly',
    body: weeklyRunSchema,
    status: 201,
    reply: describeJsonReply<CollectionDate[]>(),
  },
  saveOptions: {
    method: 'PATCH',
    path: '/staff/cleanup-options',
    access: 'staff',
    body: v.object({
      cleanup_items: itemCategoriesSchema,
      cleanup_exclusions: createTextSchema(1000),
      cleanup_instructions: createRequiredTextSchema(1000),
      version: v.optional(versionSchema),
    }),
    reply: describeJsonReply<CouncilOptions>(),
  },
});
