import type { BookingRefusal } from '@fingerpost/domain/records/bookings';
import { ServiceError } from '../../errors';

export function createRefusalError({ code, message, field }: BookingRefusal): ServiceError {
  return new ServiceError('conflict', code, message, field ? { fields: { [field]: message } } : {});
}

export function assertAllowed(refusal: BookingRefusal | null): void {
  if (refusal) throw createRefusalError(refusal);
}
