import type { Profile } from '@fingerpost/domain/records/account';
import type { CategoryPolicy } from '@fingerpost/domain/records/report-desk';
import { REPORT_CATEGORY_LABELS } from '@fingerpost/domain/records/reports';
import type { CategoryPolicyUpdate } from '@fingerpost/domain/routes/report-desk';
import { formatCount } from '@fingerpost/domain/text';
import { type NewActivityEntry, recordActivity } from '../../db/queries/activity';
import { findCategoryPolicies, updateCategoryPolicies } from '../../db/queries/category-policies';
import { assertCurrentVersion } from '../../errors';
import type { ServiceContext } from '../context';

function buildActivityEntry({ category, target_days, team_email }: CategoryPolicyUpdate): NewActivityEntry {
  const target = target_days ? `a target of ${formatCount(target_days, 'day')}` : 'no target';
  const mailbox = team_email ? 'a team mailbox' : 'no team mailbox';
  return {
    subject_type: 'options',
    subject_id: null,
    summary: `Set the ${REPORT_CATEGORY_LABELS[category]} category to ${target} and ${mailbox}`,
  };
}

export function listCategoryPolicies({ database }: ServiceContext): Promise<CategoryPolicy[]> {
  return findCategoryPolicies(database);
}

export function saveCategoryPolicies(
  { database }: ServiceContext,
  actor: Profile,
  updates: CategoryPolicyUpdate[],
): Promise<CategoryPolicy[]> {
  return database.runTransaction(actor, async (transaction) => {
    const changes: CategoryPolicyUpdate[] = [];
    for (const policy of await findCategoryPolicies(transaction, { lock: true })) {
      const update = updates.find(({ category }) => category === policy.category) ?? policy;
      assertCurrentVersion(policy, update.version);
      if (update.target_days !== policy.target_days || update.team_email !== policy.team_email)
        changes.push(update);
    }
    await updateCategoryPolicies(transaction, changes);
    await recordActivity(transaction, changes.map(buildActivityEntry));
    return findCategoryPolicies(transaction);
  });
}
