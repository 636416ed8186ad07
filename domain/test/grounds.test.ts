import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildGroundAlert, groupSubscribers } from '../src/rules/ground-alerts';
import { getSharedCondition } from '../src/rules/ground-condition';

const TIME = { now: new Date('2027-03-10T06:00:00+11:00'), timeZone: 'Australia/Sydney' };

const buildGround = (values) => ({
  name: 'Top Oval',
  status: 'closed',
  note: null,
  next_inspection_at: null,
  ...values,
});

test('an alert gives the note and the next inspection in the village’s time', () => {
  const ground = buildGround({ note: 'Flooded!', next_inspection_at: '2027-03-10T22:00:00.000Z' });
  expect(buildGroundAlert([ground], TIME)).toEqual({
    title: 'Top Oval is closed',
    lines: ['Flooded! Next inspection tomorrow at 9 am.'],
  });
});

test('an alert omits an inspection that has passed', () => {
  const ground = buildGround({ next_inspection_at: '2027-03-01T00:00:00.000Z' });
  expect(buildGroundAlert([ground], TIME).lines).toEqual(['Top Oval is closed.']);
});

test('an alert about different statuses has a line for each', () => {
  expect(
    buildGroundAlert([buildGround(), buildGround({ name: 'Creek Field', status: 'open' })], TIME),
  ).toEqual({
    title: 'Update on 2 grounds',
    lines: ['Top Oval is closed.', 'Creek Field is open.'],
  });
});

test('each subscriber gets at most one message, about exactly the changed grounds that they chose', () => {
  const groundIds = fc.subarray(['a', 'b', 'c', 'd']);
  fc.assert(
    fc.property(fc.array(fc.option(groundIds)), groundIds, (choices, changedIds) => {
      const subscribers = choices.map((alert_ground_ids, index) => ({ id: String(index), alert_ground_ids }));
      const groups = groupSubscribers(subscribers, changedIds);
      for (const { id, alert_ground_ids } of subscribers) {
        const expectedIds = (alert_ground_ids ?? changedIds).filter((groundId) =>
          changedIds.includes(groundId),
        );
        const messages = groups
          .filter(({ profileIds }) => profileIds.includes(id))
          .map((group) => group.groundIds);
        expect(messages).toEqual(expectedIds.length > 0 ? [expectedIds] : []);
      }
    }),
  );
});

test.each([
  ['keeps a note that the grounds share', 'Flooded', 'closed', 'Flooded'],
  ['drops notes that differ', 'Reseeding', 'closed', null],
  ['drops the note of another status', 'Flooded', 'open', null],
])('the status form %s', (_description, secondNote, status, expectedNote) => {
  const grounds = [buildGround({ note: 'Flooded' }), buildGround({ note: secondNote })];
  expect(getSharedCondition(grounds, status, TIME.now).note).toBe(expectedNote);
});
