import { declareParams } from './params';

export const groundScreens = {
  Grounds: { path: 'grounds', parent: 'More' },
  GroundsSubscribe: { path: 'grounds/subscribe', parent: 'Grounds', access: 'signedIn' },
  GroundsUnsubscribe: {
    path: 'grounds/unsubscribe',
    parent: 'Grounds',
    params: declareParams<{ token?: string } | undefined>(),
  },
  StaffGrounds: { path: 'staff/grounds', parent: 'Staff', access: 'staff' },
} as const;
