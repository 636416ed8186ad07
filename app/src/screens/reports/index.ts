export { MyReportsScreen } from './MyReportsScreen';
export { NewReportScreen } from './NewReportScreen';
export { ReportDetailScreen } from './ReportDetailScreen';
