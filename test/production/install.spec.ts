import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { seedSampleVillage } from '@fingerpost/dev/sample/seed';
import { postReportWithPhoto } from '../../server/test/support/reports';
import { recordFirstLoad } from '../support/first-load';
import { PHOTO } from '../support/route-cases/setup';
import { expect, test } from './fixtures';

const FIRST_LOAD_BUDGET_KILOBYTES = 420;

test('the address given to staff:add signs in and sees what is still to fill in', async ({
  install,
  page,
}) => {
  const options = { cwd: new URL('../..', import.meta.url), env: { ...process.env, ...install.environment } };
  await promisify(execFile)('npm', ['run', 'staff:add', '--', 'Clerk@Village.example'], options);

  await page.goto(`${install.url}/staff`);
  await page.getByLabel('Email address').fill('clerk@village.example');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(install.mail[0].subject.slice(0, 6));
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Still to fill in: 7 of 7' })).toBeVisible();
});

test('a report’s photo survives an orderly restart', async ({ install }) => {
  const resident = await install.signInResident();
  const { body: report } = await postReportWithPhoto(resident, PHOTO).expect(201);

  expect(await install.serverProcess.stop('SIGTERM')).toBe(0);
  await install.startServer();

  expect((await resident.get(report.photo_path)).type).toBe('image/jpeg');
});

test('a visitor’s first load fits the byte budget and has no staff code', async ({ install, browser }) => {
  await seedSampleVillage(install.context);

  const { kilobytes, paths } = await recordFirstLoad(browser, install.url);

  expect(kilobytes).toBeLessThanOrEqual(FIRST_LOAD_BUDGET_KILOBYTES);
  expect(paths.filter((path) => path.includes('signedIn'))).toEqual([]);
});
