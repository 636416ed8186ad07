import { LIMITS } from '@fingerpost/domain/limits';
import type { Profile } from '@fingerpost/domain/records/account';
import { accountRoutes } from '@fingerpost/domain/routes/account';
import { authRoutes } from '@fingerpost/domain/routes/auth';
import { isBookingOpen } from '@fingerpost/domain/rules/booking-status';
import { MINUTE_MS } from '@fingerpost/domain/time/calendar';
import { bindRoute, type RouteBinding } from '@fingerpost/server/routes/http/binding';
import { createExpiredLinkError, createWrongCodeError } from '@fingerpost/server/services/account/sign-in';
import {
  buildSignInMessage,
  generateSignInSecrets,
} from '@fingerpost/server/services/account/sign-in-request';
import { createLastStaffError } from '@fingerpost/server/services/account/staff-members';
import { generateToken } from '@fingerpost/server/services/secrets';
import { recountSlots } from './booking-routes';
import { sendEmail } from './messages';
import { type MemoryContext, type Store, upsertProfile } from './store';

function deleteAccount(store: Store, { id, role }: Profile): void {
  const staffCount = [...store.profiles.values()].filter((profile) => profile.role === 'staff').length;
  if (role === 'staff' && staffCount === 1) throw createLastStaffError();
  store.profiles.delete(id);
  for (const report of [...store.reports.values()].filter(({ user_id }) => user_id === id)) {
    store.photos.delete(report.id);
    Object.assign(report, { user_id: null, photo_path: null });
  }
  for (const booking of [...store.bookings.values()].filter(({ user_id }) => user_id === id)) {
    if (isBookingOpen(booking)) store.bookings.delete(booking.id);
    else Object.assign(booking, { user_id: null, address: '' });
  }
  recountSlots(store);
}

export function bindAccountRoutes(context: MemoryContext): RouteBinding[] {
  const { store, clock, settings } = context;
  const signInCodes = new Set<{ email: string; code: string; linkToken: string; expiresAtMs: number }>();

  return [
    bindRoute(authRoutes.requestCode, ({ body: { email, return_path } }) => {
      const { code, linkToken } = generateSignInSecrets();
      signInCodes.add({
        email,
        code,
        linkToken,
        expiresAtMs: clock.getTime().getTime() + LIMITS.signInLifetimeMinutes * MINUTE_MS,
      });
      return sendEmail(
        context,
        email,
        buildSignInMessage(settings.VILLAGE_NAME, code, linkToken, return_path),
      );
    }),
    bindRoute(authRoutes.createSession, ({ body }) => {
      const match = [...signInCodes]
        .filter(({ expiresAtMs }) => expiresAtMs > clock.getTime().getTime())
        .find(({ email, code, linkToken }) =>
          'link_token' in body ? linkToken === body.link_token : email === body.email && code === body.code,
        );
      if (!match) throw 'link_token' in body ? createExpiredLinkError() : createWrongCodeError();
      signInCodes.delete(match);
      const credentials = { token: generateToken(), profile: upsertProfile(context, match.email) };
      store.profileIdsByToken.set(credentials.token, credentials.profile.id);
      return credentials;
    }),
    bindRoute(authRoutes.deleteSession, ({ actor, sessionToken }) => {
      store.profileIdsByToken.delete(sessionToken);
      actor.push_token = null;
    }),
    bindRoute(accountRoutes.get, ({ actor }) => actor),
    bindRoute(accountRoutes.update, ({ actor, body }) => Object.assign(actor, body)),
    bindRoute(accountRoutes.delete, ({ actor }) => deleteAccount(store, actor)),
  ];
}
