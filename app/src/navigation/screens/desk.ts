import type { ActivityFilter } from '@fingerpost/domain/records/activity';
import type { OverviewWeekCount } from '@fingerpost/domain/routes/overview';
import type { ReportFilter } from '@fingerpost/domain/schemas/report-filter';
import { declareParams, ID_PARAMS } from './params';

/** The queue's filter, and the id of the report that is open. Without `status` it lists open reports. */
export type StaffReportsParams = ReportFilter & { report?: string };

export const deskScreens = {
  StaffReports: {
    path: 'staff/reports',
    parent: 'Staff',
    access: 'staff',
    params: declareParams<StaffReportsParams | undefined>(),
  },
  StaffReport: { path: 'staff/reports/:id', parent: 'StaffReports', access: 'staff', params: ID_PARAMS },
  StaffCategories: { path: 'staff/categories', parent: 'Staff', access: 'staff' },
  StaffPhoneCalls: { path: 'staff/to-phone', parent: 'Staff', access: 'staff' },
  StaffOverview: {
    path: 'staff/overview',
    parent: 'Staff',
    access: 'staff',
    params: declareParams<{ weeks?: OverviewWeekCount } | undefined>(),
  },
  StaffActivity: {
    path: 'staff/activity',
    parent: 'Staff',
    access: 'staff',
    params: declareParams<ActivityFilter | undefined>(),
  },
} as const;
