import type { Route } from '@fingerpost/domain/routes/route';
import { validateInput } from '@fingerpost/domain/schemas/validate';
import { idSchema } from '@fingerpost/domain/schemas/values';
import compression from 'compression';
import { type RequestHandler, Router } from 'express';
import type { GenericSchema } from 'valibot';
import { createNotFoundError, createValidationError } from '../../errors';
import { type AccessControl, authorizeRequest } from './access';
import type { RouteBinding } from './binding';
import { sendReply } from './replies';
import { readRequestBody } from './request-body';

function parseInput(schema: GenericSchema, input: unknown): unknown {
  const result = validateInput(schema, input);
  if (!result.isValid) throw createValidationError(result.errors);
  return result.value;
}

function parsePathId(input: unknown): string {
  const result = validateInput(idSchema, input);
  if (!result.isValid) throw createNotFoundError('item');
  return result.value;
}

function createRequestHandler({ route, handle }: RouteBinding, accessControl: AccessControl): RequestHandler {
  return async (request, response) => {
    // Access is checked first, so that an unauthorized upload is never buffered.
    const authentication = await authorizeRequest(request, route.access, accessControl);
    const file = await readRequestBody(request, response, route);
    const result = await handle({
      ...authentication,
      file,
      id: request.params.id && parsePathId(request.params.id),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body ?? {}),
      networkAddress: request.ip ?? '',
    });
    await sendReply(request, response, route, result);
  };
}

export function buildRouter(bindings: RouteBinding[], accessControl: AccessControl): Router {
  const router = Router().use(compression());
  // Literal paths go first, so that `/reports/nearby` is not matched as `/reports/:id`.
  const countParameters = ({ route }: RouteBinding) => route.path.split(':').length;
  for (const binding of bindings.toSorted(
    (first, second) => countParameters(first) - countParameters(second),
  )) {
    const method = binding.route.method.toLowerCase() as Lowercase<Route['method']>;
    router[method](binding.route.path, createRequestHandler(binding, accessControl));
  }
  return router.use(() => {
    throw createNotFoundError('address');
  });
}
