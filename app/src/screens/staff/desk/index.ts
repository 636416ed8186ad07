export { StaffActivityScreen } from './StaffActivityScreen';
export { StaffCategoriesScreen } from './StaffCategoriesScreen';
export { StaffOverviewScreen } from './StaffOverviewScreen';
export { StaffPhoneCallsScreen } from './StaffPhoneCallsScreen';
export { StaffReportScreen } from './StaffReportScreen';
export { StaffReportsScreen } from './StaffReportsScreen';
