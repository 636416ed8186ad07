import type { GenericSchema, InferInput, InferOutput } from 'valibot';

export const API_PREFIX = '/api';

export type Access = 'public' | 'signedIn' | 'staff' | 'sensor';

export interface ReplyDescription<Value> {
  format: 'json' | 'empty' | 'file';
  /** Carries the reply's type; never set at run time. */
  value?: Value;
}

export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** Relative to `API_PREFIX`. The only path parameter is `:id`, a UUID. */
  path: string;
  access: Access;
  query?: GenericSchema;
  body?: GenericSchema;
  /** Also accepts multipart with one file. The other parts reach `body` as strings. */
  upload?: { field: string; maxBytes: number };
  /** Defaults to 200, or 204 for an empty reply. */
  status?: number;
  reply: ReplyDescription<unknown>;
}

export function describeJsonReply<Value>(): ReplyDescription<Value> & { format: 'json' } {
  return { format: 'json' };
}

export const EMPTY_REPLY: ReplyDescription<void> & { format: 'empty' } = { format: 'empty' };
export const FILE_REPLY = { format: 'file' } as const;

/** Checks a group of routes while keeping their literal types. */
export function defineRoutes<const Routes extends Record<string, Route>>(routes: Routes): Routes {
  return routes;
}

export type ReplyOf<R extends Route> = R['reply'] extends ReplyDescription<infer Value> ? Value : never;

type PathInput<R extends Route> = R['path'] extends `${string}:id${string}` ? { id: string } : unknown;

/** What a client passes to call the route. */
export type RouteInput<R extends Route> = PathInput<R> &
  (R extends { query: GenericSchema } ? { query: InferInput<R['query']> } : unknown) &
  (R extends { body: GenericSchema } ? { body: InferInput<R['body']> } : unknown);

/** What the route's handler receives after validation. */
export type ValidatedInput<R extends Route> = PathInput<R> &
  (R extends { query: GenericSchema } ? { query: InferOutput<R['query']> } : unknown) &
  (R extends { body: GenericSchema } ? { body: InferOutput<R['body']> } : unknown);

export function buildRoutePath(
  route: Route,
  { id = '', query = {} }: { id?: string; query?: object } = {},
): string {
  const queryString = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return API_PREFIX + route.path.replace(':id', encodeURIComponent(id)) + (queryString && `?${queryString}`);
}
