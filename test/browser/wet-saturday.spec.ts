import { formatDate } from '@fingerpost/domain/time/format';
import { buildBooking, createBooking } from '../../server/test/support/bookings';
import { createRecord } from '../../server/test/support/records';
import { createCollectionDate, getVillageDate } from '../support/collection-dates';
import { expect, storeSession, test } from '../support/fixtures';

const clickButton = (scope, name) => scope.getByRole('button', { name, exact: true }).first().click();

async function waitForDeliveries(server) {
  await expect
    .poll(() =>
      server.runSql(`SELECT id FROM graphile_worker.jobs WHERE starts_with(task_identifier, 'send_')`),
    )
    .toEqual([]);
}

async function createResident(server, name, profileValues) {
  const resident = await server.signInResident(`${name}@village.example`);
  await resident
    .patch('/api/me')
    .send({ push_token: `ios:${name}`, ...profileValues })
    .expect(200);
  return resident;
}

function getMessagesTo(server, name) {
  return {
    pushes: server.pushes.filter(({ token }) => token === `ios:${name}`).map(({ title }) => title),
    mail: server.mail.filter(({ to }) => to === `${name}@village.example`).map(({ subject }) => subject),
  };
}

test('a wet Saturday: all grounds closed, a notice up and a collection moved', async ({ page, server }) => {
  const staff = await server.signInStaff();
  // Both dates are over two days away, so that no reminder is due at any hour.
  const wetDate = await createCollectionDate(server, 4);
  const nextDate = await createCollectionDate(server, 11, 2);

  await test.step('the village before the rain', async () => {
    for (const name of ['Top Oval', 'Creek Field']) await createRecord(staff, 'grounds', { name });
    await createResident(server, 'coach', { ground_alerts: true });
    await createResident(server, 'parent', { ground_alerts: true, push_token: null });
    await createBooking(await createResident(server, 'booked'), wetDate);
    await createBooking(await createResident(server, 'unaffected'), nextDate);
    const cancelledResident = await createResident(server, 'cancelled');
    await cancelledResident.post(
      `/api/bookings/${(await createBooking(cancelledResident, wetDate)).id}/cancel`,
    );
    await staff
      .post('/api/staff/bookings')
      .send(buildBooking(wetDate, { caller: { name: 'Joan Park', phone: '02 5550 1234' } }));
    await waitForDeliveries(server);
    server.mail.length = 0;
    await storeSession(page, staff);
  });

  await test.step('close all grounds', async () => {
    await page.goto('/staff');
    await clickButton(page, 'Ground status');
    await clickButton(page, 'Close all');
    await clickButton(page, 'Mark 2 grounds closed');
    await expect(page.getByRole('dialog')).toBeHidden();
    await clickButton(page, 'Back');
  });

  await test.step('put up a notice', async () => {
    await clickButton(page, 'Notices');
    await clickButton(page, 'Add notice');
    await page.getByRole('textbox', { name: 'Title' }).fill('Creek Road is flooded');
    await page.getByRole('switch', { name: 'Urgent' }).click();
    await clickButton(page, 'Save notice');
    await expect(page.getByText('1 notice', { exact: true })).toBeVisible();
    await clickButton(page, 'Back');
  });

  await test.step('move the collection', async () => {
    await clickButton(page, 'Collection dates');
    await clickButton(page, 'Move all');
    await page.getByRole('radio', { name: formatDate(nextDate.date, 'medium') }).click();
    await clickButton(page, 'Add 1 slot and move');
    await expect(page.getByText('3 of 3 booked')).toBeVisible();
  });

  await test.step('each resident is told only what concerns them', async () => {
    await waitForDeliveries(server);
    const closure = expect.stringContaining('closed');
    const move = expect.stringContaining(`moved to ${formatDate(nextDate.date)}`);
    expect(getMessagesTo(server, 'coach')).toEqual({ pushes: [closure], mail: [] });
    expect(getMessagesTo(server, 'parent')).toEqual({ pushes: [], mail: [closure] });
    expect(getMessagesTo(server, 'booked')).toEqual({ pushes: [move], mail: [move] });
    expect(getMessagesTo(server, 'unaffected')).toEqual({ pushes: [], mail: [] });
    expect(getMessagesTo(server, 'cancelled')).toEqual({ pushes: [], mail: [] });

    await page.goto('/staff/to-phone');
    await expect(page.getByText('Joan Park').first()).toBeVisible();
    await expect(page.getByText(`is now on ${formatDate(nextDate.date)}`)).toBeVisible();
    await page.goto('/');
    await expect(page.getByText('Creek Road is flooded')).toBeVisible();
  });
});

test('a collection moves to a day that had none', async ({ page, server }) => {
  const resident = await server.signInResident();
  await createBooking(resident, await createCollectionDate(server, 4));
  await storeSession(page, await server.signInStaff());
  await page.goto('/staff/collection-dates');
  const newDate = getVillageDate(server, 5);

  await clickButton(page, 'Move all');
  await page.getByLabel('New date').fill(newDate);
  await clickButton(page, 'Move and tell everyone');

  await expect(page.getByText('1 booking moved')).toBeVisible();
  expect((await resident.get('/api/bookings')).body).toMatchObject([{ collection_date: newDate }]);
});
