import type { Ground, GroundStatus } from '../records/grounds';
import { formatList } from '../text';

const MAX_LISTED_NAMES = 4;

interface GroundSummary {
  /** The most restrictive status of any ground; null when there are none. */
  status: GroundStatus | null;
  headline: string;
  detail: string;
}

function formatNames(grounds: Ground[]): string {
  const names = grounds.slice(0, MAX_LISTED_NAMES).map((ground) => ground.name);
  const omittedCount = grounds.length - names.length;
  return formatList(omittedCount > 0 ? [...names, `${omittedCount} more`] : names);
}

export function summarizeGrounds(grounds: Ground[]): GroundSummary {
  const closed = grounds.filter((ground) => ground.status === 'closed');
  const partial = grounds.filter((ground) => ground.status === 'partial');
  if (closed.length > 0) {
    const partialDetail = partial.length > 0 ? `. ${formatNames(partial)} partially open.` : '';
    return {
      status: 'closed',
      headline: `${closed.length} of ${grounds.length} closed`,
      detail: formatNames(closed) + partialDetail,
    };
  }
  if (partial.length > 0) {
    return {
      status: 'partial',
      headline: `${partial.length} of ${grounds.length} partially open`,
      detail: formatNames(partial),
    };
  }
  if (grounds.length > 0)
    return { status: 'open', headline: 'All grounds open', detail: 'No wet weather closures.' };
  return {
    status: null,
    headline: 'No grounds listed',
    detail: 'Their status will show here once they are added.',
  };
}
