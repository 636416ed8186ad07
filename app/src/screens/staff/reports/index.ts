export { StaffLodgeReportScreen } from './StaffLodgeReportScreen';
