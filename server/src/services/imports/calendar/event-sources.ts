import type { ImportCandidate } from '@fingerpost/domain/imports/candidate';
import { createRangeFilter } from '@fingerpost/domain/imports/date-range';
import type { DateRange } from '@fingerpost/domain/records/common';
import type { ImportRecord, ImportRow } from '@fingerpost/domain/records/imports';
import type { EventSource } from '../../../db/entities/guide';

/**
 * Gives each occurrence the id of the event that it was imported as. Keeps, in order of start, those that
 * are in `range`, whose stored event is, or that could not be read.
 */
export function linkOccurrences(
  candidates: ImportCandidate[],
  sources: EventSource[],
  storedEvents: ImportRecord[],
  range: DateRange,
  timeZone: string,
): ImportCandidate[] {
  const isInRange = createRangeFilter(range, timeZone);
  const sourcesByKey = new Map(sources.map((source) => [source.source_key, source]));
  const storedIdsInRange = new Set(storedEvents.filter(isInRange).map(({ id }) => id));

  const linkedCandidates = candidates
    .map((candidate) => {
      const source = sourcesByKey.get(candidate.sourceKey ?? '');
      if (!source) return candidate;
      const isReinstated = source.withdrawn && !candidate.withdrawalReason;
      return {
        ...candidate,
        values: { ...candidate.values, id: source.event_id, ...(isReinstated && { published: true }) },
      };
    })
    .filter(
      ({ values, problems }) => problems.length > 0 || isInRange(values) || storedIdsInRange.has(values.id),
    );

  const getStart = ({ values }: ImportCandidate) => values.starts_at ?? '';
  return linkedCandidates
    .sort((first, second) => getStart(first).localeCompare(getStart(second)))
    .map((candidate, index) => ({ ...candidate, rowNumber: index + 1 }));
}

/** `rows` are the applied rows of `candidates`, in the same order. */
export function buildEventSources(candidates: ImportCandidate[], rows: ImportRow[]): EventSource[] {
  return rows.flatMap(({ action, record }, index) => {
    const { sourceKey, withdrawalReason } = candidates[index] ?? {};
    if (action === 'skip' || !record.id || !sourceKey) return [];
    return [{ event_id: record.id, source_key: sourceKey, withdrawn: Boolean(withdrawalReason) }];
  });
}
