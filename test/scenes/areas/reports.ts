import { createReport } from '../../../server/test/support/reports';
import { fillReportForm, takePhoto } from '../../support/report-form';

async function showNearbyReport(page, server) {
  await createReport(await server.signInResident('passerby@wattlecove.example'));
  await fillReportForm(page, 'A deep pothole right on the crossing.');
  await takePhoto(page);
  await page.getByRole('heading', { name: 'Already reported?' }).waitFor();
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
  { name: 'my-reports', path: '/reports', role: 'resident' },
  {
    name: 'report-detail',
    path: '/reports',
    role: 'resident',
    prepare: (page) => page.getByRole('button', { name: /Pothole.*In progress/ }).click(),
  },
];
