// JavaScript, type-checked through JSDoc, because a worker thread loads it without a TypeScript loader.
import { parentPort } from 'node:worker_threads';
import ical from 'node-ical';

/**
 * Returns the occurrences' starts, or null when node-ical cannot parse the rule.
 * @param {import('./recurrence').RuleQuery} query
 * @returns {Date[] | null}
 */
function listOccurrences({ eventText, from, to }) {
  try {
    const { rrule } = /** @type {import('node-ical').VEvent} */ (ical.sync.parseICS(eventText).event);
    return rrule?.between(from, to, true) ?? [];
  } catch (error) {
    if (String(error).includes('Maximum iterations')) throw error;
    return null;
  }
}

parentPort?.on('message', (query) => parentPort?.postMessage(listOccurrences(query)));
