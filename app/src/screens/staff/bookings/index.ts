export { StaffBookingsScreen } from './StaffBookingsScreen';
export { StaffCleanupOptionsScreen } from './StaffCleanupOptionsScreen';
export { StaffCollectionDatesScreen } from './StaffCollectionDatesScreen';
export { StaffLodgeBookingScreen } from './StaffLodgeBookingScreen';
export { StaffRunSheetScreen } from './StaffRunSheetScreen';
