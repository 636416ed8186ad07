export { StaffListScreen } from './StaffListScreen';
export { StaffNeedsPinScreen } from './StaffNeedsPinScreen';
export { StaffRecordScreen } from './StaffRecordScreen';
