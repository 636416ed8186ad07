import type { ListName } from '@fingerpost/domain/lists/names';
import { declareParams } from './params';

export const staffScreens = {
  Staff: { path: 'staff', parent: 'More', access: 'staff' },
  StaffList: {
    path: 'staff/lists/:list',
    parent: 'Staff',
    access: 'staff',
    params: declareParams<{ list: ListName }>(),
  },
  /** The id `new` adds a record: a duplicate of the event `copy`, or an offer of `business`, when given. */
  StaffRecord: {
    path: 'staff/lists/:list/:id',
    parent: 'StaffList',
    access: 'staff',
    params: declareParams<{ list: ListName; id: string; copy?: string; business?: string }>(),
  },
  StaffImport: {
    path: 'staff/imports/:list',
    parent: 'Staff',
    access: 'staff',
    params: declareParams<{ list: ListName }>(),
  },
  StaffNeedsPin: { path: 'staff/needs-a-pin', parent: 'Staff', access: 'staff' },
  StaffConnections: { path: 'staff/connections', parent: 'Staff', access: 'staff' },
} as const;
