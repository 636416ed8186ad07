import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findNextReport } from '../src/rules/report-order';
import { insertTemplate, listOfferedStatuses } from '../src/rules/report-replies';
import { getDueTime, isOverdue, listOverdueCutoffs } from '../src/rules/report-targets';
import { addDays, DAY_MS, getIsoWeekday } from '../src/time/calendar';
import { getRecentWeeksRange, splitIntoWeeks } from '../src/time/weeks';

test('the Overdue badge and the overdue filter agree', () => {
  const now = new Date('2027-03-10T00:00:00Z');
  const dayCounts = fc.integer({ min: 1, max: 5 });
  fc.assert(
    fc.property(dayCounts, dayCounts, fc.integer({ min: -1, max: 1 }), (targetDays, ageDays, offsetMs) => {
      const policies = [{ category: 'tree', target_days: targetDays }];
      const created_at = new Date(now.getTime() - ageDays * DAY_MS + offsetMs).toISOString();
      const due_at = getDueTime({ category: 'tree', created_at }, policies);
      const [{ receivedBefore }] = listOverdueCutoffs(policies, now);

      expect(isOverdue({ due_at }, now)).toBe(created_at < receivedBefore);
    }),
  );
});

test('recent weeks start on Mondays and run without a gap to today', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.integer({ min: 1, max: 52 }), (dayOffset, weekCount) => {
      const today = addDays('2026-01-01', dayOffset);

      const weeks = splitIntoWeeks(getRecentWeeksRange(today, weekCount));

      expect(weeks.map(({ from }) => getIsoWeekday(from))).toEqual(Array(weekCount).fill(1));
      expect(weeks.map(({ to }) => to)).toEqual([
        ...weeks.slice(1).map(({ from }) => addDays(from, -1)),
        today,
      ]);
    }),
  );
});

test.each([
  [['acknowledged'], ['in_progress', 'resolved', 'rejected']],
  [
    ['submitted', 'in_progress'],
    ['in_progress', 'resolved', 'rejected'],
  ],
  [['submitted', 'resolved'], ['resolved']],
  [['rejected'], []],
])('reports that are %j are offered %j', (statuses, expectedStatuses) => {
  expect(listOfferedStatuses(statuses.map((status) => ({ status })))).toEqual(expectedStatuses);
});

describe('insertTemplate', () => {
  const templates = [{ body: 'Thanks.' }, { body: 'Fixed.' }];

  test.each([
    ['fills an empty reply', '', 'Fixed.'],
    ['replaces another template', 'Thanks.', 'Fixed.'],
    ['keeps typed text', 'Dear Ann,', 'Dear Ann,\n\nFixed.'],
    ['replaces a template that follows typed text', 'Dear Ann,\n\nThanks.', 'Dear Ann,\n\nFixed.'],
    ['keeps an edited template', 'Thanks. Tuesday?', 'Thanks. Tuesday?\n\nFixed.'],
  ])('%s', (_, reply, expectedReply) => {
    expect(insertTemplate(reply, templates[1], templates)).toBe(expectedReply);
  });
});

describe('findNextReport', () => {
  const [first, second, third] = ['R-1001', 'R-1002', 'R-1003'].map((reference) => ({
    reference,
    created_at: '2027-03-10T00:00:00.000Z',
  }));

  test('continues from a report that has left the queue', () => {
    expect(findNextReport([third, first], second, 'newest')).toBe(first);
  });

  test('follows an oldest-first queue', () => {
    expect(findNextReport([first, second, third], second, 'oldest')).toBe(third);
  });
});
