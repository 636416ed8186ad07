import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { quoteText, RowError } from '@fingerpost/domain/imports/candidate';
import { LIMITS } from '@fingerpost/domain/limits';
import type { DateRange } from '@fingerpost/domain/records/common';
import { createOccurrenceLimitError } from '../file-errors';
import { buildRuleQuery, countDailyTimes, type RuleQuery } from './recurrence';
import type { ZonedTime } from './times';

const FILE_TIMEOUT_MS = 10_000;
const MAX_DAILY_TIME_COUNT = 96;
// Rules are expanded slightly past the date range, so the exact row limit is checked after filtering.
const MAX_EXPANDED_COUNT = 2 * LIMITS.importRows;
const WORKER_OPTIONS = { execArgv: [], resourceLimits: { maxOldGenerationSizeMb: 96 } };
// The timeout, the worker's heap limit, and node-ical's own iteration limit.
const LIMIT_ERROR = /AbortError|ERR_WORKER_OUT_OF_MEMORY|Maximum iterations/;

export interface RuleExpander {
  /** Calls must not overlap. */
  expandRule(rule: string, start: ZonedTime, range: DateRange): Promise<ZonedTime[]>;
  stop(): Promise<unknown>;
}

/** Expands one file's rules in a worker thread, since a single rule can keep node-ical busy for minutes. */
export function createRuleExpander(timeoutMs = FILE_TIMEOUT_MS): RuleExpander {
  const signal = AbortSignal.timeout(timeoutMs);
  let worker: Worker | undefined;
  let occurrenceCount = 0;

  async function runQuery(query: RuleQuery): Promise<Date[] | null> {
    // `once` stops listening at the timeout, and an unhandled `error` event would end the process.
    worker ??= new Worker(new URL('./rule-worker.js', import.meta.url), WORKER_OPTIONS).on('error', () => {});
    worker.postMessage(query);
    try {
      const [starts] = await once(worker, 'message', { signal });
      return starts;
    } catch (error) {
      throw LIMIT_ERROR.test(String(error)) ? createOccurrenceLimitError() : error;
    }
  }

  return {
    async expandRule(rule, start, range) {
      if (countDailyTimes(rule) > MAX_DAILY_TIME_COUNT) throw createOccurrenceLimitError();
      const query = buildRuleQuery(rule, start, range);
      const starts = query ? await runQuery(query) : [];
      if (!starts) throw new RowError(`The repeat rule ${quoteText(rule)} cannot be read.`);

      occurrenceCount += starts.length;
      if (occurrenceCount > MAX_EXPANDED_COUNT) throw createOccurrenceLimitError();
      return starts
        .map((occurrence) => occurrence.toISOString())
        .map((text) => ({ ...start, date: text.slice(0, 10), time: start.time && text.slice(11, 19) }));
    },
    stop: async () => worker?.terminate(),
  };
}
