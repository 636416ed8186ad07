import { formatTime } from '@fingerpost/domain/time/format';
import { createRecord } from '../../server/test/support/records';
import { expect, storeSession, test } from '../support/fixtures';
import { signInWithCode } from '../support/sign-in';

let staff, oval;

test.beforeEach(async ({ server }) => {
  staff = await server.signInStaff();
  oval = await createRecord(staff, 'grounds', { name: 'Top Oval' });
  await createRecord(staff, 'grounds', { name: 'Creek Field', status: 'closed', note: 'Reseeding' });
});

const updateOval = async (values) => (await staff.patch(`/api/staff/grounds/${oval.id}`).send(values)).body;
const getGroundCard = (page, name) => page.getByTestId('ground').filter({ hasText: name });

test('Acceptance 10: ground closed', async ({ page, server }) => {
  await page.goto('/grounds');
  await page.getByRole('switch', { name: 'Ground alerts' }).click();
  await signInWithCode(page, server, 'ann@village.example');
  await expect(page.getByRole('switch', { name: 'Ground alerts', checked: true })).toContainText(
    'Sent to your phone',
  );

  const { updated_at } = await updateOval({ status: 'closed' });

  await expect(page.getByRole('status').getByText('Top Oval is closed')).toBeVisible();
  await expect(getGroundCard(page, 'Top Oval')).toContainText('Closed');
  await expect(getGroundCard(page, 'Top Oval')).toContainText(
    `at ${formatTime(updated_at, 'Australia/Sydney')}`,
  );
  expect(server.pushes).toHaveLength(1);
});

test('three taps from the Staff area close every ground and keep an earlier closure’s note', async ({
  page,
}) => {
  await storeSession(page, staff);
  await page.goto('/staff');

  await page.getByRole('button', { name: 'Ground status' }).click();
  await page.getByRole('button', { name: 'Close all' }).click();
  await page.getByRole('button', { name: 'Mark 2 grounds closed' }).click();

  await expect(getGroundCard(page, 'Top Oval')).toContainText('Closed');
  await expect(getGroundCard(page, 'Creek Field')).toContainText('Reseeding');
});

test('a save after a colleague’s change is refused once and keeps the note', async ({ page }) => {
  await storeSession(page, staff);
  await page.goto('/staff/grounds');
  await page.getByRole('checkbox', { name: 'Top Oval' }).click();
  await page.getByRole('button', { name: 'Close 1 ticked' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Field 1 only');
  await page.getByRole('radio', { name: 'Partially open' }).click();
  await updateOval({ note: 'Inspected' });
  const saveButton = page.getByRole('button', { name: 'Mark 1 ground partially open' });

  await saveButton.click();
  await expect(page.getByRole('alert')).toContainText('Someone else changed this');
  await expect(getGroundCard(page, 'Top Oval')).toContainText('Inspected');
  await saveButton.click();

  await expect(getGroundCard(page, 'Top Oval')).toContainText(/Partially open.*Field 1 only/);
});

test('an emailed alert’s link unsubscribes without signing in', async ({ page, server }) => {
  const resident = await server.signInResident();
  await resident.patch('/api/me').send({ ground_alerts: true });
  await updateOval({ status: 'closed' });
  await expect.poll(() => server.mail).toHaveLength(1);

  await page.goto(/Unsubscribe: (\S+)/.exec(server.mail[0].text)[1]);
  await page.getByRole('button', { name: 'Unsubscribe' }).click();

  await expect(page.getByText('Ground alerts are off')).toBeVisible();
  expect((await resident.get('/api/me')).body.ground_alerts).toBe(false);
});
