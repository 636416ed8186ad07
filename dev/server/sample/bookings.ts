import type { BookingStatus, CollectionDate } from '@fingerpost/domain/records/bookings';
import { newBookingSchema } from '@fingerpost/domain/routes/bookings';
import { getAddressKey } from '@fingerpost/domain/rules/street-address';
import { bookingEntity } from '@fingerpost/server/db/entities/bookings';
import type { Transaction } from '@fingerpost/server/db/executor';
import { upsertProfile } from '@fingerpost/server/db/queries/profiles';
import { parse } from 'valibot';
import { COLLECTION_DAY_OFFSETS } from './lists';
import { TEST_LOGINS } from './village';

type BookingSample = [
  email: string,
  dayOffset: (typeof COLLECTION_DAY_OFFSETS)[number],
  status: BookingStatus,
  address: string,
  items: string[],
];

const BOOKING_SAMPLES: BookingSample[] = [
  [TEST_LOGINS.resident, -24, 'collected', '37 Banksia Avenue', ['Garden waste']],
  [TEST_LOGINS.neighbor, -24, 'collected', '8 Ridge Road', ['Furniture', 'Electronics']],
  [TEST_LOGINS.neighbor, 0, 'collected', '8 Ridge Road', ['Whitegoods']],
  ['tom.becker@mail.example', 0, 'confirmed', '112 Banksia Avenue', ['Mattresses', 'Furniture']],
  ['mei.lin@mail.example', 0, 'confirmed', '3/19 Banksia Avenue', ['Electronics']],
  ['a.haddad@mail.example', 0, 'confirmed', '54 Cove Parade', ['Garden waste', 'Scrap metal', 'Furniture']],
  [TEST_LOGINS.resident, 4, 'confirmed', '37 Banksia Avenue', ['Furniture', 'Mattresses']],
  ['grace.okafor@mail.example', 4, 'requested', '21 School Street', ['Whitegoods']],
  ['d.russo@mail.example', 4, 'requested', '6 Grevillea Street', ['Furniture', 'Scrap metal']],
  ['sam.taylor@mail.example', 4, 'requested', '88 Church Street', ['Garden waste']],
  [TEST_LOGINS.neighbor, 4, 'requested', '8 Ridge Road', ['Mattresses']],
  ['j.novak@mail.example', 11, 'requested', '15 Quarry Road', ['Electronics', 'Whitegoods']],
  [TEST_LOGINS.resident, 11, 'cancelled', '37 Banksia Avenue', ['Scrap metal']],
];

export function buildSampleBookings(collectionDates: CollectionDate[]) {
  return collectionDates.flatMap((collectionDate, dateIndex) =>
    BOOKING_SAMPLES.filter(([, dayOffset]) => dayOffset === COLLECTION_DAY_OFFSETS[dateIndex]).map(
      ([email, , status, address, items]) => ({
        ...parse(newBookingSchema, {
          collection_date_id: collectionDate.id,
          address,
          items,
          volume_m3: items.length,
        }),
        email,
        status,
      }),
    ),
  );
}

export async function seedBookings(
  transaction: Transaction,
  collectionDates: CollectionDate[],
): Promise<void> {
  const { manager, now } = transaction;
  for (const { email, ...booking } of buildSampleBookings(collectionDates)) {
    const owner = await upsertProfile(transaction, email);
    await manager.insert(bookingEntity, {
      ...booking,
      user_id: owner.id,
      address_key: getAddressKey(booking.address),
      created_at: now,
    });
  }
  await manager.query(
    `UPDATE collection_dates SET booked = (
       SELECT count(*) FROM bookings WHERE collection_date_id = collection_dates.id AND status <> 'cancelled')`,
  );
}
