import type { Ground } from '@fingerpost/domain/records/grounds';
import { isAlertDue } from '@fingerpost/domain/rules/ground-alerts';
import type { ListHooks } from '../lists/list-hooks';
import { queueGroundAlerts } from './alerts';

export const groundHooks: ListHooks<Ground> = {
  beforeSave: async (_context, { actor }, values) => ({ ...values, updated_by: actor?.id ?? null }),

  async afterSave(_context, transaction, ground, previous) {
    if (previous && isAlertDue(previous, ground)) await queueGroundAlerts(transaction, [ground.id]);
  },
};
