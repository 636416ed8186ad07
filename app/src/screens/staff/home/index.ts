export { StaffConnectionsScreen } from './StaffConnectionsScreen';
export { StaffScreen } from './StaffScreen';
