import { addDays, getToday, MINUTE_MS } from '@fingerpost/domain/time/calendar';
import { insertListRecords } from '@fingerpost/server/db/queries/list-records';
import { getVillageTime } from '@fingerpost/server/services/context';
import { createProductionInstall } from '../support/production-install';
import { createRandom } from '../support/random';
import { createMany } from '../support/route-cases/setup';
import { waitUntil } from '../support/wait';
import { countMissingMessages, countViolations } from './checks';
import { startFaultInjector } from './fault-injector';
import { createRetryingClient } from './retrying-client';
import { createWorkload } from './workload';

const CLIENT_COUNT = 16;
const DATE_COUNT = 10;
const DELIVERY_TIMEOUT_MS = 5 * MINUTE_MS;

/** Sizes the village so that dates fill up and residents reach the booking limit. */
async function seedParticipants(install, operationCount) {
  const today = getToday(getVillageTime(install.context));
  const dates = Array.from({ length: DATE_COUNT }, (_, index) => ({
    date: addDays(today, 10 + index),
    slots: Math.ceil(operationCount / 150),
  }));
  const residents = await createMany(Math.ceil(operationCount / 12), async (index) => {
    const { token, profile } = await install.signInResident(`resident${index}@village.example`);
    return { token, profile, pushToken: profile.id };
  });
  await install.runSql(`UPDATE profiles SET push_token = 'android:' || id`);
  return {
    residents,
    staffMembers: await createMany(4, (index) => install.signInStaff(`staff${index}@village.example`)),
    dates: await install.context.database.runTransaction(null, (transaction) =>
      insertListRecords(transaction, 'collection-dates', dates),
    ),
  };
}

/** Runs at least `operationCount` operations, and keeps going until `faults` has settled. */
async function runRound(workload, operationCount, faults) {
  let startedCount = 0;
  let areFaultsDone = false;
  await Promise.all([
    faults.finally(() => (areFaultsDone = true)),
    createMany(CLIENT_COUNT, async () => {
      while (startedCount < operationCount || !areFaultsDone) {
        startedCount += 1;
        await workload.runOperation();
      }
    }),
  ]);
  return startedCount;
}

/** Runs mixed writes against two production servers under faults. `onDeliveryPoll` runs while messages are outstanding. */
export async function runDrill({ seed, operationCount, killCount, onDeliveryPoll }) {
  const install = await createProductionInstall();
  try {
    const participants = await seedParticipants(install, operationCount);
    const faultInjector = await startFaultInjector(install);
    const { sendRequest, counts: requestCounts } = createRetryingClient(faultInjector.serverUrls);
    const workload = createWorkload({ ...participants, sendRequest, random: createRandom(seed) });
    const { ledger } = workload;

    let operations = 0;
    for (let roundIndex = 0; roundIndex < killCount; roundIndex += 1) {
      operations += await runRound(
        workload,
        operationCount / killCount,
        faultInjector.injectFaults(roundIndex),
      );
    }
    await faultInjector.recover();

    const recoveryTime = Date.now();
    const isAllDelivered = async () => {
      await onDeliveryPoll?.(install);
      return countMissingMessages(install, ledger) === 0;
    };
    await waitUntil(isAllDelivered, { timeoutMs: DELIVERY_TIMEOUT_MS, intervalMs: 1_000 });

    const { crashes, ...faultCounts } = faultInjector.counts;
    return {
      figures: {
        operations,
        ...faultCounts,
        retries: requestCounts.retries,
        reports: ledger.reports.length,
        bookings: ledger.bookings.length,
        deletedAccounts: ledger.deletedResidents.size,
        messagesDelivered: install.mail.length + install.pushes.length,
        secondsToLastMessage: Math.round((Date.now() - recoveryTime) / 1000),
      },
      violations: {
        ...(await countViolations(install, ledger)),
        missingMessages: countMissingMessages(install, ledger),
        internalErrors: requestCounts.internalErrors,
        crashes,
      },
    };
  } finally {
    await install.stop();
  }
}
