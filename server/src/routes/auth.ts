import { authRoutes } from '@fingerpost/domain/routes/auth';
import { endSession } from '../services/account/sessions';
import { signInWithCode, signInWithLink } from '../services/account/sign-in';
import { requestSignInCode } from '../services/account/sign-in-request';
import type { ServiceContext } from '../services/context';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindAuthRoutes(context: ServiceContext): RouteBinding[] {
  return [
    bindRoute(authRoutes.requestCode, ({ body, networkAddress }) =>
      requestSignInCode(context, body, networkAddress),
    ),
    bindRoute(authRoutes.createSession, ({ body }) =>
      'link_token' in body
        ? signInWithLink(context, body.link_token)
        : signInWithCode(context, body.email, body.code),
    ),
    bindRoute(authRoutes.deleteSession, ({ actor, sessionToken }) =>
      endSession(context, actor, sessionToken),
    ),
  ];
}
