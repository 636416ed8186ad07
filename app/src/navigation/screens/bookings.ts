import { ID_PARAMS } from './params';

export const bookingScreens = {
  NewBooking: { path: 'bookings/new', parent: 'MyBookings', access: 'signedIn' },
  MyBookings: { path: 'bookings', parent: 'More', access: 'signedIn' },
  BookingDetail: { path: 'bookings/:id', parent: 'MyBookings', access: 'signedIn', params: ID_PARAMS },
  StaffBookings: { path: 'staff/bookings', parent: 'Staff', access: 'staff' },
  StaffCollectionDates: { path: 'staff/collection-dates', parent: 'Staff', access: 'staff' },
  StaffCleanupOptions: { path: 'staff/cleanup-options', parent: 'Staff', access: 'staff' },
  StaffLodgeBooking: { path: 'staff/bookings/new', parent: 'StaffBookings', access: 'staff' },
} as const;
