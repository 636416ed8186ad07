import type { Workload } from '@fingerpost/domain/records/overview';
import type { Executor } from '../executor';

export async function countWorkload({ manager }: Executor, now: Date): Promise<Workload> {
  const [workload] = await manager.query<[Workload]>(
    `SELECT
       (SELECT count(*) FROM reports WHERE status = 'submitted') AS new_reports,
       (SELECT count(*) FROM reports JOIN category_policies USING (category)
        WHERE closed_at IS NULL AND created_at < $1::timestamptz - target_days * interval '24 hours') AS overdue_reports,
       (SELECT count(*) FROM bookings WHERE status = 'requested') AS bookings_to_confirm,
       (SELECT count(*) FROM phone_calls) AS phone_calls,
       (SELECT count(*) FROM businesses WHERE lat IS NULL) AS businesses_without_pin`,
    [now],
  );
  return workload;
}
