import { createContext, Script } from 'node:vm';
import { quoteText, RowError } from '@fingerpost/domain/imports/candidate';
import { LIMITS } from '@fingerpost/domain/limits';
import { createOccurrenceLimitError } from '../file-errors';
import { expandRule } from './recurrence';
import type { ZonedTime } from './times';

export type RuleExpander = typeof expandRule;

const RULE_TIMEOUT_MS = 2000;
// CPU time, so that a busy server does not refuse a valid file.
const MAX_FILE_CPU_MICROSECONDS = 4_000_000;
const MAX_DAILY_TIME_COUNT = 96;
// Rules are expanded slightly past the date range, so the exact row limit is checked after filtering.
const MAX_EXPANDED_COUNT = 2 * LIMITS.importRows;

const TASK_SCRIPT = new Script('runTask()');

export function countDailyTimes(rule: string): number {
  const valueLists = rule.match(/BY(HOUR|MINUTE|SECOND)=[^;]*/gi) ?? [];
  return valueLists.reduce((count: number, list) => count * list.split(',').length, 1);
}

/** Returns an expander whose calls share one file's time and occurrence limits. */
export function createRuleExpander(): RuleExpander {
  const sandbox = createContext();
  let cpuMicroseconds = 0;
  let occurrenceCount = 0;

  return (rule, start, range) => {
    if (
      countDailyTimes(rule) > MAX_DAILY_TIME_COUNT ||
      occurrenceCount > MAX_EXPANDED_COUNT ||
      cpuMicroseconds > MAX_FILE_CPU_MICROSECONDS
    )
      throw createOccurrenceLimitError();
    const initialUsage = process.cpuUsage();
    try {
      // Only a script's timeout can interrupt synchronous code.
      sandbox.runTask = () => expandRule(rule, start, range);
      const starts: ZonedTime[] = TASK_SCRIPT.runInContext(sandbox, { timeout: RULE_TIMEOUT_MS });
      occurrenceCount += starts.length;
      return starts;
    } catch (error) {
      if (/timed out|Maximum iterations/.test(String(error))) throw createOccurrenceLimitError();
      throw new RowError(`The repeat rule ${quoteText(rule)} cannot be read.`);
    } finally {
      cpuMicroseconds += process.cpuUsage(initialUsage).user;
    }
  };
}
