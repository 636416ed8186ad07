export { StaffMembersScreen } from './StaffMembersScreen';
export { StaffRetentionScreen } from './StaffRetentionScreen';
