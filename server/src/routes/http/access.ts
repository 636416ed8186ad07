import type { Profile } from '@fingerpost/domain/records/account';
import type { Access } from '@fingerpost/domain/routes/route';
import type { Request } from 'express';
import { createStaffOnlyError, createUnauthenticatedError, ServiceError } from '../../errors';
import { computeHash } from '../../services/secrets';
import type { Authentication } from './binding';

export interface AccessControl {
  authenticateSession(token: string): Promise<Profile | null>;
  sensorKey: string | undefined;
}

/** Throws unless the request has `access`. Returns the session on routes that require one. */
export async function authorizeRequest(
  request: Request,
  access: Access,
  { authenticateSession, sensorKey }: AccessControl,
): Promise<Authentication | null> {
  if (access === 'public') return null;
  const bearerToken = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];

  if (access === 'sensor') {
    // Comparing hashes keeps the comparison's timing independent of the key.
    if (bearerToken && sensorKey && computeHash(bearerToken) === computeHash(sensorKey)) return null;
    throw new ServiceError(
      'unauthenticated',
      'invalid_sensor_key',
      'The bearer token is not PARKING_SENSOR_KEY.',
    );
  }

  const actor = bearerToken ? await authenticateSession(bearerToken) : null;
  if (!bearerToken || !actor) throw createUnauthenticatedError();
  if (access === 'staff' && actor.role !== 'staff') {
    throw createStaffOnlyError();
  }
  return { actor, sessionToken: bearerToken };
}
