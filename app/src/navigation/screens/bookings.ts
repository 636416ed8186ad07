import type { BookingFilter } from '@fingerpost/domain/routes/staff-bookings';
import { declareParams, ID_PARAMS } from './params';

export const bookingScreens = {
  NewBooking: { path: 'bookings/new', parent: 'MyBookings', access: 'signedIn' },
  MyBookings: { path: 'bookings', parent: 'More', access: 'signedIn' },
  BookingDetail: { path: 'bookings/:id', parent: 'MyBookings', access: 'signedIn', params: ID_PARAMS },
  StaffBookings: {
    path: 'staff/bookings',
    parent: 'Staff',
    access: 'staff',
    params: declareParams<BookingFilter | undefined>(),
  },
  StaffCollectionDates: { path: 'staff/collection-dates', parent: 'Staff', access: 'staff' },
  StaffRunSheet: {
    path: 'staff/collection-dates/:id/run-sheet',
    parent: 'StaffBookings',
    access: 'staff',
    params: ID_PARAMS,
  },
  StaffCleanupOptions: { path: 'staff/cleanup-options', parent: 'Staff', access: 'staff' },
  StaffLodgeBooking: { path: 'staff/bookings/new', parent: 'StaffBookings', access: 'staff' },
} as const;
