import { declareParams, ID_PARAMS } from './params';

export const reportScreens = {
  NewReport: {
    path: 'reports/new',
    parent: 'More',
    access: 'signedIn',
    // `previous` is the id of the resolved report that this one follows up.
    params: declareParams<{ previous?: string } | undefined>(),
  },
  MyReports: {
    path: 'reports',
    parent: 'More',
    access: 'signedIn',
    params: declareParams<{ selected?: string } | undefined>(),
  },
  ReportDetail: { path: 'reports/:id', parent: 'MyReports', access: 'signedIn', params: ID_PARAMS },
  StaffLodgeReport: { path: 'staff/reports/new', parent: 'StaffReports', access: 'staff' },
} as const;
