import type { IncomingMessage, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import type { Route } from '@fingerpost/domain/routes/route';
import type { Request, Response } from 'express';
import Negotiator from 'negotiator';
import { EncodedJson } from '../../services/encoded-json';
import type { FileReply } from './binding';

export const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

export function sendEncodedJson(
  request: IncomingMessage,
  response: ServerResponse,
  { etag, bodies }: EncodedJson<unknown>,
): void {
  const headers = { ETag: etag, 'Cache-Control': 'no-cache', Vary: 'Accept-Encoding' };
  if (request.headers['if-none-match']?.includes(etag)) {
    response.writeHead(304, headers).end();
    return;
  }
  const acceptedEncodings = new Negotiator(request).encodings();
  const encoding = (['br', 'gzip'] as const).find((name) => acceptedEncodings.includes(name));
  const body = bodies[encoding ?? 'identity'];
  response
    .writeHead(200, {
      ...headers,
      ...(encoding && { 'Content-Encoding': encoding }),
      'Content-Type': 'application/json; charset=utf-8',
      'Content-Length': body.length,
      'X-Content-Type-Options': 'nosniff',
    })
    .end(body);
}

async function sendFile(
  response: Response,
  { contentType, body, fileName, cacheControl }: FileReply,
): Promise<void> {
  if (fileName) response.attachment(fileName);
  if (cacheControl) response.set('Cache-Control', cacheControl);
  response.type(contentType);
  if (typeof body === 'string' || Buffer.isBuffer(body)) response.send(body);
  else await pipeline(body, response);
}

export async function sendReply(
  request: Request,
  response: Response,
  route: Route,
  result: unknown,
): Promise<void> {
  if (result instanceof EncodedJson) return sendEncodedJson(request, response, result);
  response.set('Cache-Control', 'no-store');
  if (route.reply.format === 'file') return sendFile(response, result as FileReply);
  if (route.reply.format === 'empty') response.status(route.status ?? 204).end();
  else response.status(route.status ?? 200).json(result);
}
