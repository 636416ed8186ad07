import { TEST_LOGINS } from '@fingerpost/dev/sample/village';
import { createReport, followReport } from '../../../server/test/support/reports';
import { fillReportForm, takePhoto } from '../../support/report-form';

async function showNearbyReport(page, server) {
  await createReport(await server.signInResident('passerby@wattlecove.example'));
  await fillReportForm(page, 'A deep pothole right on the crossing.');
  await takePhoto(page);
  await page.getByRole('heading', { name: 'Already reported?' }).waitFor();
}

async function openCamera(page) {
  await page.context().grantPermissions(['camera']);
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Capture', disabled: false }).waitFor();
}

async function openFollowedReport(page, server) {
  const report = await createReport(await server.signInResident('passerby@wattlecove.example'));
  await followReport(await server.signInResident(TEST_LOGINS.resident), report);
  await page.goto(`/reports/${report.id}`);
}

export const scenes = [
  { name: 'report-new', path: '/reports/new', role: 'resident' },
  { name: 'report-new-nearby', path: '/reports/new', role: 'resident', prepare: showNearbyReport },
  {
    name: 'report-new-errors',
    path: '/reports/new',
    role: 'resident',
    prepare: (page) => page.getByRole('button', { name: 'Send report' }).click(),
  },
  { name: 'report-camera', path: '/reports/new', role: 'resident', prepare: openCamera },
  { name: 'my-reports', path: '/reports', role: 'resident' },
  { name: 'my-reports-empty', path: '/reports', role: 'resident', isEmpty: true },
  {
    name: 'report-detail',
    path: '/reports',
    role: 'resident',
    prepare: (page) => page.getByRole('button', { name: /Pothole.*In progress/ }).click(),
  },
  { name: 'report-followed', path: '/reports', role: 'resident', prepare: openFollowedReport },
];
