import type { ReportFilter } from '@fingerpost/domain/schemas/report-filter';
import { declareParams } from './params';

/** The queue's filter, and the id of the report that is open. Without `status` it lists open reports. */
export type StaffReportsParams = ReportFilter & { report?: string };

export const deskScreens = {
  StaffReports: {
    path: 'staff/reports',
    parent: 'Staff',
    access: 'staff',
    params: declareParams<StaffReportsParams | undefined>(),
  },
  StaffCategories: { path: 'staff/categories', parent: 'Staff', access: 'staff' },
  StaffPhoneCalls: { path: 'staff/to-phone', parent: 'Staff', access: 'staff' },
  StaffOverview: { path: 'staff/overview', parent: 'Staff', access: 'staff' },
  StaffActivity: {
    path: 'staff/activity',
    parent: 'Staff',
    access: 'staff',
    params: declareParams<{ actor?: string; subject_type?: string } | undefined>(),
  },
} as const;
