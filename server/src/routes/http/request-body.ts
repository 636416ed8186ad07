import { promisify } from 'node:util';
import { LIMITS, MEGABYTE } from '@fingerpost/domain/limits';
import type { Route } from '@fingerpost/domain/routes/route';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { createValidationError, ServiceError } from '../../errors';
import type { UploadedFile } from './binding';

const MAX_MULTIPART_FIELDS = 20;

// Any content type is parsed: a PATCH sent without one would otherwise succeed and change nothing.
const parseJson = promisify(express.json({ limit: LIMITS.jsonBodyBytes, type: () => true }));

function createBodyTooLargeError(): ServiceError {
  return new ServiceError(
    'tooLarge',
    'too_large',
    `A request can hold at most ${LIMITS.jsonBodyBytes / 1024} KB of text.`,
  );
}

function createMalformedBodyError(message: string): ServiceError {
  return new ServiceError('malformed', 'malformed_request', message);
}

async function readMultipartBody(
  request: Request,
  response: Response,
  { field, maxBytes }: NonNullable<Route['upload']>,
): Promise<UploadedFile | null> {
  const message = `The file can be at most ${maxBytes / MEGABYTE} MB.`;
  const fileTooLargeError = new ServiceError('tooLarge', 'too_large', message, {
    fields: { [field]: message },
  });
  if (Number(request.headers['content-length']) > maxBytes + LIMITS.jsonBodyBytes) throw fileTooLargeError;

  const limits = {
    fileSize: maxBytes,
    files: 1,
    fields: MAX_MULTIPART_FIELDS,
    fieldSize: LIMITS.jsonBodyBytes,
  };
  const parseMultipart = promisify(multer({ limits, defParamCharset: 'utf8' }).single(field));
  await parseMultipart(request, response).catch(({ code }: { code?: string }) => {
    if (code === 'LIMIT_FILE_SIZE') throw fileTooLargeError;
    if (code === 'LIMIT_FIELD_VALUE') throw createBodyTooLargeError();
    if (code === 'LIMIT_UNEXPECTED_FILE' || code === 'LIMIT_FILE_COUNT') {
      throw createValidationError({ [field]: `Send one file, in the part named ${field}.` });
    }
    throw createMalformedBodyError('The upload was incomplete. Please try again.');
  });
  return request.file ? { name: request.file.originalname, data: request.file.buffer } : null;
}

/** Fills `request.body`, and returns the uploaded file if the route accepts one. */
export async function readRequestBody(
  request: Request,
  response: Response,
  route: Route,
): Promise<UploadedFile | null> {
  if (route.upload && request.is('multipart/form-data'))
    return readMultipartBody(request, response, route.upload);
  if (route.body) {
    await parseJson(request, response).catch(({ status }: { status?: number }) => {
      throw status === 413
        ? createBodyTooLargeError()
        : createMalformedBodyError('The request body is not valid JSON.');
    });
  }
  return null;
}

export function requireFile(file: UploadedFile | null): UploadedFile {
  if (!file) throw createValidationError({ file: 'Choose a file.' });
  return file;
}
