export function buildBooking(collectionDate, values = {}) {
  return {
    address: '12 Wattle Street',
    collection_date_id: collectionDate.id,
    items: ['Furniture'],
    volume_m3: 1,
    ...values,
  };
}

export async function createBooking(resident, collectionDate, values) {
  const response = await resident.post('/api/bookings').send(buildBooking(collectionDate, values));
  if (response.status !== 201) throw new Error(`Booking returned ${response.status}: ${response.text}`);
  return response.body;
}

export async function getBookedCount(staff, collectionDate) {
  return (await staff.get(`/api/staff/collection-dates/${collectionDate.id}`)).body.booked;
}
