import type { Profile } from '@fingerpost/domain/records/account';
import { type Ground, GROUND_STATUS_LABELS } from '@fingerpost/domain/records/grounds';
import type { GroundStatusChange } from '@fingerpost/domain/routes/grounds';
import { isAlertDue } from '@fingerpost/domain/rules/ground-alerts';
import { applyConditionChange } from '@fingerpost/domain/rules/ground-condition';
import { recordActivity } from '../../db/queries/activity';
import { findGrounds, updateGroundConditions } from '../../db/queries/grounds';
import { assertCurrentVersion, createNotFoundError } from '../../errors';
import type { ServiceContext } from '../context';
import { queueGroundAlerts } from './alerts';

/** Changes all of the grounds or none, and sends each subscriber at most one alert. */
export function setGroundStatuses(
  { database }: ServiceContext,
  actor: Profile,
  { grounds, ...change }: GroundStatusChange,
): Promise<Ground[]> {
  const expectedVersions = new Map(grounds.map(({ id, version }) => [id, version]));
  const ids = [...expectedVersions.keys()];
  const statusLabel = GROUND_STATUS_LABELS[change.status].toLowerCase();
  const applyChange = (ground: Ground) => applyConditionChange(ground, change);

  return database.runTransaction(actor, async (transaction) => {
    const previousGrounds = await findGrounds(transaction, ids, { lock: true });
    if (previousGrounds.length < ids.length) throw createNotFoundError('ground');
    for (const ground of previousGrounds) assertCurrentVersion(ground, expectedVersions.get(ground.id));

    await updateGroundConditions(transaction, previousGrounds.map(applyChange));
    const changedIds = previousGrounds
      .filter((ground) => isAlertDue(ground, applyChange(ground)))
      .map(({ id }) => id);
    await queueGroundAlerts(transaction, changedIds);
    await recordActivity(
      transaction,
      previousGrounds.map(({ id, name }) => ({
        subject_type: 'grounds',
        subject_id: id,
        summary: `Marked the ground “${name}” as ${statusLabel}`,
      })),
    );
    return findGrounds(transaction, ids);
  });
}
