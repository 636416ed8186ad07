import { readFile } from 'node:fs/promises';
import { createRecord } from '../../server/test/support/records';
import { expect, test } from '../support/fixtures';

test('This week keeps an event that is under way and hides a later one', async ({ page, server }) => {
  const staff = await server.signInStaff();
  await createRecord(staff, 'events', { title: 'Exhibition', starts_at: '2020-01-01T00:00:00Z' });
  await createRecord(staff, 'events', { title: 'Night market' });
  await page.goto('/events');
  await expect(page.getByTestId('event-card')).toHaveCount(2);

  await page.getByRole('radio', { name: 'This week' }).click();

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Today']);
  await expect(page.getByTestId('event-card')).toHaveText([/Exhibition.*On now/]);
});

test('Add to calendar downloads the event as an iCalendar file', async ({ page, server }) => {
  await createRecord(await server.signInStaff(), 'events', { starts_at: '2098-12-31T22:00:00Z' });
  await page.goto('/events');
  await page.getByRole('button', { name: /Night market.*9 am – 11 am/ }).click();

  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Add to calendar' }).click();

  const download = await pendingDownload;
  expect(download.suggestedFilename()).toBe('event.ics');
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /DTSTART:20981231T220000Z.*SUMMARY:Night market/s,
  );
});

test('Share copies the link in a browser without a share sheet', async ({ page, context, server }) => {
  const { id } = await createRecord(await server.signInStaff(), 'events');
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await page.goto(`/events/${id}`);

  await page.getByRole('button', { name: 'Share Night market' }).click();

  await expect(page.getByText('Link copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${server.context.settings.PUBLIC_URL}/events/${id}`,
  );
});

test('scrolling a long list of events reaches the last one', async ({ page, server }) => {
  const staff = await server.signInStaff();
  for (let index = 10; index < 40; index += 1)
    await createRecord(staff, 'events', { title: `Event ${index}` });
  await page.goto('/events');
  const lastCard = page.getByTestId('event-card').last();

  await expect(async () => {
    await lastCard.scrollIntoViewIfNeeded();
    await expect(lastCard).toContainText('Event 39', { timeout: 100 });
  }).toPass({ intervals: [0] });
});
