import type { PushGateway } from './pushGateway';

/** A browser has no device token; the server emails its user instead. */
export const devicePushGateway: PushGateway = {
  register: async () => null,
  getToken: async () => null,
  onReceive: () => () => {},
};
