import type { CollectionDate } from '@fingerpost/domain/records/bookings';
import { checkDateEdit, DATE_IN_USE_REFUSAL } from '@fingerpost/domain/rules/collection-date-edits';
import { hasBookingsOnDate } from '../../db/queries/bookings';
import { assertAllowed, createRefusalError } from '../../errors';
import type { ListHooks } from '../lists/list-hooks';

export const collectionDateHooks: ListHooks<CollectionDate> = {
  async beforeSave(_context, transaction, values, previous) {
    if (previous)
      assertAllowed(checkDateEdit(previous, values, await hasBookingsOnDate(transaction, previous.id)));
    return values;
  },
  async beforeDelete(_context, transaction, { id }) {
    if (await hasBookingsOnDate(transaction, id)) throw createRefusalError(DATE_IN_USE_REFUSAL);
  },
};
