export { StaffImportScreen } from './StaffImportScreen';
