import type { CarPark } from '@fingerpost/domain/records/parking';
import { checkStaffReading, getStateAfterEdit } from '@fingerpost/domain/rules/car-park-edits';
import { applyReading } from '@fingerpost/domain/rules/parking-readings';
import { addParkingSamples } from '../../db/queries/parking-history';
import { findParkingSource } from '../../db/queries/parking-readings';
import { assertAllowed } from '../../errors';
import type { ListHooks } from '../lists/list-hooks';
import { buildParkingSample } from './history';

export const carParkHooks: ListHooks<CarPark> = {
  async beforeSave(_context, transaction, values, previous) {
    assertAllowed(checkStaffReading(values, transaction.now));
    const state = getStateAfterEdit(values, previous, transaction.now);
    const newExternalId = values.external_id === previous?.external_id ? null : values.external_id;
    const source = newExternalId ? await findParkingSource(transaction, newExternalId) : null;
    return { ...values, ...(source ? applyReading(state, source) : state) };
  },

  async afterSave({ settings }, transaction, carPark, previous) {
    if (carPark.reported_at === previous?.reported_at) return;
    const reading = { ...carPark, closed: carPark.feed_closed };
    const sample = buildParkingSample(carPark, reading, settings.VILLAGE_TIME_ZONE);
    if (sample) await addParkingSamples(transaction, [sample]);
  },
};
