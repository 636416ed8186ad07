import { readFileSync } from 'node:fs';
import { latitudeSchema, longitudeSchema } from '@fingerpost/domain/schemas/values';
import * as v from 'valibot';
import { parseBoundary } from './boundary';

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function createUrlSchema(...protocols: string[]) {
  return v.pipe(
    v.string(),
    v.check(
      (text) => URL.canParse(text) && protocols.includes(new URL(text).protocol.slice(0, -1)),
      `must be a URL that starts with ${protocols.map((protocol) => `${protocol}://`).join(' or ')}`,
    ),
  );
}

const httpUrlSchema = createUrlSchema('https', 'http');

function createUrlTemplateSchema(...placeholders: string[]) {
  return v.pipe(
    httpUrlSchema,
    v.check(
      (url) => placeholders.every((name) => url.includes(name)),
      `must contain ${placeholders.join(', ')}`,
    ),
  );
}

/** Reports `message` when `parse` throws. */
function createParsedSchema<Output>(parse: (text: string) => Output, message: string) {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return parse(dataset.value);
      } catch {
        addIssue({ message });
        return NEVER;
      }
    }),
  );
}

function parseCentre(text: string) {
  const [lat, lng] = v.parse(v.strictTuple([latitudeSchema, longitudeSchema]), JSON.parse(`[${text}]`));
  return { lat, lng };
}

function parseTimeZone(timeZone: string): string {
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}

const settingsSchema = v.object({
  DATABASE_URL: createUrlSchema('postgres', 'postgresql'),
  PUBLIC_URL: v.pipe(
    httpUrlSchema,
    v.transform((text) => new URL(text)),
    v.check(
      (url) => url.protocol === 'https:' || LOOPBACK_HOSTNAME.test(url.hostname),
      'must be https, unless on loopback',
    ),
    v.check((url) => url.pathname === '/', 'must not have a path'),
    v.transform((url) => url.origin),
  ),
  PORT: v.optional(
    v.pipe(
      v.string(),
      v.check((text) => /^\d+$/.test(text) && Number(text) <= 65_535, 'must be an integer from 0 to 65535'),
      v.transform(Number),
    ),
    '4000',
  ),
  HOST: v.optional(v.string(), '127.0.0.1'),
  TRUST_PROXY: v.optional(
    v.pipe(
      v.string(),
      v.regex(
        /^(\d+|((loopback|linklocal|uniquelocal|[\da-f]*[.:][\da-f.:]+(\/\d+)?)(, ?|$))+)$/i,
        'must be the number of proxies, or their comma-separated addresses',
      ),
      v.transform((text) => (/^\d+$/.test(text) ? Number(text) : text)),
    ),
    '0',
  ),
  LOG_LEVEL: v.optional(
    v.picklist(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent'),
    'info',
  ),
  SMTP_URL: createUrlSchema('smtp', 'smtps'),
  MAIL_FROM: v.pipe(v.string(), v.regex(/\S@\S/, 'must contain an email address')),
  VILLAGE_NAME: v.string(),
  COUNCIL_NAME: v.string(),
  VILLAGE_TIME_ZONE: createParsedSchema(parseTimeZone, 'must be an IANA time zone, such as Australia/Sydney'),
  VILLAGE_CENTRE: createParsedSchema(parseCentre, 'must be lat,lng in degrees, such as -33.81,151.17'),
  VILLAGE_BOUNDARY_FILE: v.optional(
    createParsedSchema(
      (path) => parseBoundary(readFileSync(path, 'utf8')),
      'must name a readable GeoJSON polygon in degrees',
    ),
  ),
  MAP_TILE_URL: v.optional(createUrlTemplateSchema('{z}', '{x}', '{y}')),
  MAP_ATTRIBUTION: v.optional(v.string()),
  CATALOGUE_SRU_URL: v.optional(httpUrlSchema),
  CATALOGUE_ITEM_URL: v.optional(createUrlTemplateSchema('{id}')),
  CATALOGUE_INDEX: v.optional(
    v.pipe(v.string(), v.regex(/^[\w.]+$/, 'must be a CQL index name')),
    'cql.serverChoice',
  ),
  CATALOGUE_SEARCH_URL: v.optional(createUrlTemplateSchema('{q}')),
  PARKING_SENSOR_KEY: v.optional(v.pipe(v.string(), v.minLength(16, 'must have at least 16 characters'))),
  PARKING_FEED_URL: v.optional(httpUrlSchema),
  PARKING_FEED_FORMAT: v.optional(v.picklist(['datex2', 'parkapi'], 'must be datex2 or parkapi')),
  PUSH_RELAY_URL: v.optional(httpUrlSchema),
  APP_IDENTIFIER: v.optional(v.string(), 'org.fingerpost.app'),
  APPLE_TEAM_ID: v.optional(v.string()),
  ANDROID_CERT_SHA256: v.optional(v.string()),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

const DEPENDENT_SETTINGS: [setting: keyof Settings, requiredSetting: keyof Settings][] = [
  ['CATALOGUE_SRU_URL', 'CATALOGUE_ITEM_URL'],
  ['PARKING_FEED_URL', 'PARKING_FEED_FORMAT'],
  ['APPLE_TEAM_ID', 'APP_IDENTIFIER'],
  ['ANDROID_CERT_SHA256', 'APP_IDENTIFIER'],
];

export class SettingsError extends Error {}

/** Throws one `SettingsError` that names every missing or invalid variable. A blank variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.fromEntries(
    Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const result = v.safeParse(settingsSchema, variables, { abortPipeEarly: true, message: 'is required' });
  const problems = [
    ...(result.issues ?? []).map((issue) => `${v.getDotPath(issue)} ${issue.message}`),
    ...DEPENDENT_SETTINGS.filter(([setting, required]) => variables[setting] && !variables[required]).map(
      ([setting, required]) => `${required} is required when ${setting} is set`,
    ),
  ];
  if (result.success && problems.length === 0) return result.output;
  throw new SettingsError(['Invalid settings (see .env.example):', ...problems].join('\n  - '));
}
