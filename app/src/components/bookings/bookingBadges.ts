import { BOOKING_STATUS_LABELS, type BookingStatus } from '@fingerpost/domain/records/bookings';
import type { BadgeProps } from '../base/Badge';

export const BOOKING_BADGES: Record<BookingStatus, BadgeProps> = {
  requested: { label: BOOKING_STATUS_LABELS.requested, icon: 'clock-outline', tone: 'info' },
  confirmed: { label: BOOKING_STATUS_LABELS.confirmed, icon: 'check-circle', tone: 'success' },
  collected: { label: BOOKING_STATUS_LABELS.collected, icon: 'truck-check', tone: 'teal' },
  cancelled: { label: BOOKING_STATUS_LABELS.cancelled, icon: 'close-circle', tone: 'neutral' },
};
