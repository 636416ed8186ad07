import type { Timestamp } from '../records/common';
import type { Ground, GroundCondition, GroundStatus } from '../records/grounds';
import type { VillageTime } from '../time/calendar';
import { formatDateTime } from '../time/format';

function getUpcomingInspection({ next_inspection_at }: Ground, now: Date): Timestamp | null {
  return next_inspection_at !== null && next_inspection_at >= now.toISOString() ? next_inspection_at : null;
}

/** Returns null when no inspection is set or its time has passed. */
export function formatNextInspection(ground: Ground, time: VillageTime): string | null {
  const inspectionTime = getUpcomingInspection(ground, time.now);
  return inspectionTime && `Next inspection ${formatDateTime(inspectionTime, time)}`;
}

export type ConditionChange = Pick<GroundCondition, 'status'> & Partial<GroundCondition>;

/** An omitted note or inspection time is kept while the status stays the same, and cleared when it changes. */
export function applyConditionChange(ground: Ground, change: ConditionChange): Ground {
  const defaults = ground.status === change.status ? ground : { note: null, next_inspection_at: null };
  const { status, note = defaults.note, next_inspection_at = defaults.next_inspection_at } = change;
  return { ...ground, status, note, next_inspection_at };
}

/** Returns `status` with the note and inspection time that all of `grounds` already have under that status. */
export function getSharedCondition(grounds: Ground[], status: GroundStatus, now: Date): GroundCondition {
  function getSharedValue(getValue: (ground: Ground) => string | null): string | null {
    const [value = null, ...otherValues] = new Set(
      grounds.map((ground) => (ground.status === status ? getValue(ground) : null)),
    );
    return otherValues.length === 0 ? value : null;
  }
  return {
    status,
    note: getSharedValue(({ note }) => note),
    next_inspection_at: getSharedValue((ground) => getUpcomingInspection(ground, now)),
  };
}
