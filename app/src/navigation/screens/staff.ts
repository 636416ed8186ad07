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
  /** The id `new` opens an empty form. */
  StaffRecord: {
    path: 'staff/lists/:list/:id',
    parent: 'Staff',
    access: 'staff',
    params: declareParams<{ list: ListName; id: string }>(),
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
