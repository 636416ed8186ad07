import * as v from 'valibot';
import { formatNumber } from '../text';
import { isCalendarDate } from '../time/calendar';

const ID_MESSAGE = 'Choose one from the list.';
export const idSchema = v.pipe(v.string(ID_MESSAGE), v.uuid(ID_MESSAGE), v.toLowerCase());

export const booleanSchema = v.boolean('Choose yes or no.');

export function createIntegerSchema(min: number, max: number) {
  const message = `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}.`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
}

export const versionSchema = createIntegerSchema(0, 2 ** 31 - 1);

function createDegreesSchema(axisName: string, limit: number) {
  const message = `The ${axisName} must be from -${limit} to ${limit}.`;
  return v.pipe(
    v.number('Place the pin on the map.'),
    v.minValue(-limit, message),
    v.maxValue(limit, message),
  );
}

export const latitudeSchema = createDegreesSchema('latitude', 90);
export const longitudeSchema = createDegreesSchema('longitude', 180);

const YEAR_RANGE_MESSAGE = 'Choose a date from 1970 to 2199.';

function hasSupportedYear(text: string): boolean {
  return text >= '1970' && text < '2200';
}

export const calendarDateSchema = v.pipe(
  v.string('Choose a date.'),
  v.nonEmpty('Choose a date.'),
  v.check(isCalendarDate, 'Enter a real date, written like 2027-03-13.'),
  v.check(hasSupportedYear, YEAR_RANGE_MESSAGE),
);

export const clockTimeSchema = v.pipe(
  v.string('Choose a time.'),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.'),
);

const TIMESTAMP_MESSAGE = 'Choose a date and time.';
const ISO_TIMESTAMP = /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

/** Accepts an ISO 8601 timestamp with any UTC offset, and outputs it in UTC. */
export const timestampSchema = v.pipe(
  v.string(TIMESTAMP_MESSAGE),
  v.nonEmpty(TIMESTAMP_MESSAGE),
  v.check(
    (text) => ISO_TIMESTAMP.test(text) && isCalendarDate(text.slice(0, 10)),
    'Enter a real date and time with its UTC offset, written like 2027-03-13T17:30+11:00.',
  ),
  v.check(hasSupportedYear, YEAR_RANGE_MESSAGE),
  v.transform((text) => new Date(text).toISOString()),
);

export const pictureUrlSchema = v.pipe(
  v.string('Upload a picture.'),
  v.regex(
    /^\/api\/pictures\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
    'Upload the picture here; links to other sites are not shown.',
  ),
);
