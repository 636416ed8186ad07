import type { Profile } from '@fingerpost/domain/records/account';
import type { ReplyOf, Route, ValidatedInput } from '@fingerpost/domain/routes/route';
import type { EncodedJson } from '../../services/encoded-json';

export interface UploadedFile {
  name: string;
  data: Buffer;
}

export interface FileReply {
  contentType: string;
  /** An async iterable is streamed with backpressure. */
  body: Buffer | string | AsyncIterable<string>;
  /** Makes the reply a download. */
  fileName?: string;
  /** Defaults to `no-store`. */
  cacheControl?: string;
}

export interface Authentication {
  actor: Profile;
  sessionToken: string;
}

export type HandlerInput<R extends Route> = ValidatedInput<R> & {
  networkAddress: string;
} & (R['access'] extends 'signedIn' | 'staff' ? Authentication : unknown) &
  (R extends { upload: object } ? { file: UploadedFile | null } : unknown);

type HandlerResult<R extends Route> = R['reply']['format'] extends 'file'
  ? FileReply
  : ReplyOf<R> | EncodedJson<ReplyOf<R>>;

export interface RouteBinding {
  route: Route;
  handle(input: object): unknown;
}

/** Pairs a route with its handler. The router checks access and validates the input before calling it. */
export function bindRoute<R extends Route>(
  route: R,
  handle: (input: HandlerInput<R>) => HandlerResult<R> | Promise<HandlerResult<R>>,
): RouteBinding {
  return { route, handle };
}
