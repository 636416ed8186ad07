import { ID_PARAMS } from './params';

export const reportScreens = {
  NewReport: { path: 'reports/new', parent: 'More', access: 'signedIn' },
  MyReports: { path: 'reports', parent: 'More', access: 'signedIn' },
  ReportDetail: { path: 'reports/:id', parent: 'MyReports', access: 'signedIn', params: ID_PARAMS },
  StaffLodgeReport: { path: 'staff/reports/new', parent: 'StaffReports', access: 'staff' },
} as const;
