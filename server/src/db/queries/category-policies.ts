import type { CategoryPolicy } from '@fingerpost/domain/records/report-desk';
import { REPORT_CATEGORIES } from '@fingerpost/domain/records/reports';
import type { CategoryPolicyUpdate } from '@fingerpost/domain/routes/report-desk';
import type { Executor, Transaction } from '../executor';

export function findCategoryPolicies(
  { manager }: Executor,
  { lock = false } = {},
): Promise<CategoryPolicy[]> {
  return manager.query(
    `SELECT * FROM category_policies ORDER BY array_position($1, category) ${lock ? 'FOR UPDATE' : ''}`,
    [REPORT_CATEGORIES],
  );
}

export async function updateCategoryPolicies(
  { manager }: Transaction,
  updates: CategoryPolicyUpdate[],
): Promise<void> {
  await manager.query(
    `UPDATE category_policies policies
     SET target_days = updates.target_days, team_email = updates.team_email, version = policies.version + 1
     FROM json_populate_recordset(NULL::category_policies, $1) updates
     WHERE updates.category = policies.category`,
    [JSON.stringify(updates)],
  );
}
