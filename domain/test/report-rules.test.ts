import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { REPORT_STATUSES } from '../src/records/reports';
import { getNextStatuses, checkStatusChange, isOpenStatus } from '../src/rules/report-status';
import { omitMergedOriginals, redactHistory, redactReport } from '../src/rules/report-views';

const statusArbitrary = fc.constantFrom(...REPORT_STATUSES);

function isAccepted(from, to) {
  return checkStatusChange({ id: 'id', reference: 'R-1001', status: from }, to) === null;
}

/** Returns a new report's status after each of `requestedStatuses`, starting with its first. */
function applyRequests(requestedStatuses) {
  const statuses = ['submitted'];
  for (const status of requestedStatuses)
    statuses.push(isAccepted(statuses.at(-1), status) ? status : statuses.at(-1));
  return statuses;
}

const statusSequenceArbitrary = fc.array(statusArbitrary).map(applyRequests);

describe('status transitions', () => {
  test.each([
    ['submitted', ['acknowledged', 'in_progress', 'resolved', 'rejected']],
    ['acknowledged', ['in_progress', 'resolved', 'rejected']],
    ['in_progress', ['resolved', 'rejected']],
    ['resolved', []],
    ['rejected', []],
  ])('%s can move to %j', (status, expectedStatuses) => {
    expect(getNextStatuses(status)).toEqual(expectedStatuses);
  });

  test('no sequence of requests moves a status back', () => {
    fc.assert(
      fc.property(statusSequenceArbitrary, (statuses) => {
        const indexes = statuses.map((status) => REPORT_STATUSES.indexOf(status));
        expect(indexes).toEqual(indexes.toSorted());
      }),
    );
  });

  test('no sequence of requests changes a closed report', () => {
    fc.assert(
      fc.property(statusSequenceArbitrary, (statuses) => {
        const closedStatus = statuses.find((status) => !isOpenStatus(status));
        fc.pre(closedStatus !== undefined);
        expect(statuses.at(-1)).toBe(closedStatus);
      }),
    );
  });

  test('repeating the latest accepted request is accepted', () => {
    fc.assert(
      fc.property(statusSequenceArbitrary, (statuses) => {
        expect(isAccepted(statuses.at(-1), statuses.at(-1))).toBe(true);
      }),
    );
  });
});

describe('the redacted view', () => {
  test('keeps only its listed fields, whatever else a row holds', () => {
    fc.assert(
      fc.property(fc.dictionary(fc.string(), fc.string()), (row) => {
        expect(Object.keys(redactReport({ ...row, description: 'Private', landmark: 'Private' }))).toEqual([
          'id',
          'reference',
          'category',
          'status',
          'lat',
          'lng',
          'created_at',
        ]);
      }),
    );
  });

  test('has each status once in its history, with no reply', () => {
    fc.assert(
      fc.property(statusSequenceArbitrary, (statuses) => {
        const history = redactHistory(statuses.map((status) => ({ status, note: 'Private' })));
        expect(history).toEqual([...new Set(statuses)].map((status) => ({ status, note: null })));
      }),
    );
  });
});

test('a resident’s duplicate takes the place of its followed original', () => {
  const duplicate = { id: 'duplicate', description: 'Own report', duplicate_of_id: 'original' };
  const followed = { id: 'followed' };

  expect(omitMergedOriginals([duplicate, { id: 'original' }, followed])).toEqual([duplicate, followed]);
});
