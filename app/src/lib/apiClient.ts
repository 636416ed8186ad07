import { buildRoutePath, type ReplyOf, type Route, type RouteInput } from '@fingerpost/domain/routes/route';
import { downloadBody } from '@/device/responseBody';
import { ApiError, NetworkError } from './apiErrors';
import { waitForTypingPause } from './typingPause';

const READ_TIMEOUT_MS = 10_000;
const WRITE_TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 120_000;
const NOT_MODIFIED_STATUS = 304;

interface RequestOptions {
  /** Sends multipart. On phones this is an expo-file-system `File`. */
  file?: Blob;
  timeoutMs?: number;
}

export type CallInput<R extends Route> = RouteInput<R> & RequestOptions;

type UntypedInput = RequestOptions & { id?: string; query?: object; body?: object; etag?: string | null };

/** A reply with the `ETag` that identifies its content. */
export interface TaggedReply<Value> {
  etag: string | null;
  value: Value;
}

export interface DownloadedFile {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
  fileName: string;
}

export interface ApiClient {
  call<R extends Route>(route: R, input: CallInput<R>): Promise<ReplyOf<R>>;
  download<R extends Route>(route: R, input: CallInput<R>): Promise<DownloadedFile>;
  /** A conditional GET. It resolves with `cachedReply` itself when the server's copy is the same. */
  revalidate<R extends Route>(
    route: R,
    cachedReply: TaggedReply<ReplyOf<R>> | undefined,
  ): Promise<TaggedReply<ReplyOf<R>>>;
}

interface ApiClientOptions {
  serverUrl: string;
  getToken(): string | null;
  onUnauthorized(): void;
  /** Called for each reply, with its `Date` header. */
  onReply(serverDate: string | null): void;
  onNetworkError(route: Route): void;
}

function encodeBody(
  route: Route,
  { body, file }: UntypedInput,
): { body?: BodyInit; headers?: Record<string, string> } {
  if (route.upload && file) {
    const form = new FormData();
    for (const [name, value] of Object.entries(body ?? {})) {
      if (value !== undefined && value !== null)
        form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
    }
    form.append(route.upload.field, file);
    return { body: form };
  }
  return body ? { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } } : {};
}

async function readJson(response: Response) {
  return response.status === 204 ? undefined : response.json();
}

async function readTaggedReply<Value>(
  response: Response,
  cachedReply: TaggedReply<Value> | undefined,
): Promise<TaggedReply<Value>> {
  const etag = response.headers.get('ETag');
  if (!cachedReply) return { etag, value: await response.json() };
  // The device's HTTP cache may turn a 304 into a 200 with the stored body, which need not be parsed either.
  if (response.status === NOT_MODIFIED_STATUS || (etag !== null && etag === cachedReply.etag))
    return cachedReply;

  const body = await downloadBody(response);
  // Parsing a large list blocks input, and the cached one answers a search meanwhile.
  await waitForTypingPause();
  return { etag, value: JSON.parse(await body.text()) };
}

async function readFile(response: Response): Promise<DownloadedFile> {
  return {
    bytes: new Uint8Array(await response.arrayBuffer()),
    contentType: response.headers.get('Content-Type') ?? '',
    fileName:
      /filename="?([^";]+)/.exec(response.headers.get('Content-Disposition') ?? '')?.[1] ?? 'download',
  };
}

function getDefaultTimeout(route: Route): number {
  if (route.upload || route.reply.format === 'file') return TRANSFER_TIMEOUT_MS;
  return route.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest<Reply>(
    route: Route,
    input: UntypedInput,
    readReply: (response: Response) => Promise<Reply>,
  ) {
    const token = route.access === 'public' ? null : options.getToken();
    const { body, headers } = encodeBody(route, input);
    const abortController = new AbortController();
    const abortRequest = () => abortController.abort();
    let timeout = setTimeout(abortRequest, input.timeoutMs ?? getDefaultTimeout(route));
    try {
      const response = await fetch(options.serverUrl + buildRoutePath(route, input), {
        method: route.method,
        headers: {
          ...headers,
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(input.etag && { 'If-None-Match': input.etag }),
        },
        body,
        signal: abortController.signal,
      });
      // The server has answered, but a large list can take longer than that timeout on a weak signal.
      clearTimeout(timeout);
      timeout = setTimeout(abortRequest, TRANSFER_TIMEOUT_MS);
      // A proxy's or captive portal's page is not JSON, so it is reported as a network error below.
      const result =
        response.ok || response.status === NOT_MODIFIED_STATUS
          ? await readReply(response)
          : new ApiError(response.status, await response.json());
      options.onReply(response.headers.get('Date'));
      if (response.status === 401 && token !== null && token === options.getToken()) options.onUnauthorized();
      if (result instanceof ApiError) throw result;
      return result;
    } catch (error) {
      if (error instanceof ApiError) throw error;
      options.onNetworkError(route);
      throw new NetworkError(abortController.signal.aborted);
    } finally {
      clearTimeout(timeout);
    }
  }

  return {
    call: (route, input) => sendRequest(route, input, readJson),
    download: (route, input) => sendRequest(route, input, readFile),
    revalidate: (route, cachedReply) =>
      sendRequest(route, { etag: cachedReply?.etag }, (response) => readTaggedReply(response, cachedReply)),
  };
}
