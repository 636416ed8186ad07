import { declareParams } from './params';

export const accountScreens = {
  SignIn: { path: 'sign-in', parent: 'More' },
  SignInLink: {
    path: 'sign-in/link',
    parent: 'More',
    params: declareParams<{ token?: string; next?: string } | undefined>(),
  },
  Account: { path: 'account', parent: 'More', access: 'signedIn' },
  About: { path: 'about', parent: 'More' },
  StaffMembers: { path: 'staff/members', parent: 'Staff', access: 'staff' },
  StaffRetention: { path: 'staff/retention', parent: 'Staff', access: 'staff' },
} as const;
