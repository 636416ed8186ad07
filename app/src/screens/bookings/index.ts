export { BookingDetailScreen } from './BookingDetailScreen';
export { MyBookingsScreen } from './MyBookingsScreen';
export { NewBookingScreen } from './NewBookingScreen';
