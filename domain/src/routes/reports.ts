import * as v from 'valibot';
import { LIMITS } from '../limits';
import {
  type IssueReport,
  type NearbyReport,
  type RedactedReport,
  REPORT_CATEGORIES,
  type ReportWithHistory,
  type ResidentReport,
} from '../records/reports';
import { allowBlank, createTextSchema } from '../schemas/text';
import { idSchema, latitudeSchema, longitudeSchema } from '../schemas/values';
import { defineRoutes, describeJsonReply, EMPTY_REPLY, FILE_REPLY } from './route';

export const DESCRIPTION_LENGTH = { min: 10, max: 1000 };

/** Multipart fields and query parameters carry numbers as text. */
function allowNumericText(schema: v.GenericSchema<number>) {
  return v.pipe(
    v.custom<number | string | null>(() => true),
    v.transform((value) => (typeof value === 'string' && value.trim() ? Number(value) : value)),
    schema,
  );
}

const categoryAndPinEntries = {
  category: v.picklist(REPORT_CATEGORIES, 'Choose what kind of issue it is.'),
  lat: allowNumericText(latitudeSchema),
  lng: allowNumericText(longitudeSchema),
};

export const newReportSchema = v.object({
  id: v.optional(allowBlank(idSchema), null),
  ...categoryAndPinEntries,
  description: v.pipe(
    createTextSchema(DESCRIPTION_LENGTH.max),
    v.minLength(
      DESCRIPTION_LENGTH.min,
      `Describe the issue in at least ${DESCRIPTION_LENGTH.min} characters.`,
    ),
  ),
  landmark: v.optional(allowBlank(createTextSchema(200)), null),
  previous_report_id: v.optional(allowBlank(idSchema), null),
});

export type NewReportInput = v.InferInput<typeof newReportSchema>;
export type NewReport = v.InferOutput<typeof newReportSchema>;

export const reportRoutes = defineRoutes({
  list: { method: 'GET', path: '/reports', access: 'signedIn', reply: describeJsonReply<ResidentReport[]>() },
  create: {
    method: 'POST',
    path: '/reports',
    access: 'signedIn',
    body: newReportSchema,
    upload: { field: 'photo', maxBytes: LIMITS.reportPhotoBytes },
    status: 201,
    reply: describeJsonReply<IssueReport>(),
  },
  get: {
    method: 'GET',
    path: '/reports/:id',
    access: 'signedIn',
    reply: describeJsonReply<ReportWithHistory>(),
  },
  getPhoto: { method: 'GET', path: '/reports/:id/photo', access: 'signedIn', reply: FILE_REPLY },
  listNearby: {
    method: 'GET',
    path: '/reports/nearby',
    access: 'signedIn',
    query: v.object(categoryAndPinEntries),
    reply: describeJsonReply<NearbyReport[]>(),
  },
  follow: {
    method: 'POST',
    path: '/reports/:id/follow',
    access: 'signedIn',
    reply: describeJsonReply<RedactedReport>(),
  },
  unfollow: { method: 'DELETE', path: '/reports/:id/follow', access: 'signedIn', reply: EMPTY_REPLY },
});
