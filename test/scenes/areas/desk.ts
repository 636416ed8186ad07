const QUEUE = { path: '/staff/reports', role: 'staff' };

function openFirstReport(page) {
  return page
    .getByTestId('report-queue')
    .getByRole('button', { name: /Pothole/ })
    .first()
    .click();
}

export const scenes = [
  { ...QUEUE, name: 'desk-queue' },
  { ...QUEUE, name: 'desk-empty', isEmpty: true },
  {
    ...QUEUE,
    name: 'desk-report',
    async prepare(page) {
      await openFirstReport(page);
      await page.getByRole('heading', { name: 'Private notes' }).waitFor();
    },
  },
  {
    ...QUEUE,
    name: 'desk-duplicate',
    async prepare(page) {
      await openFirstReport(page);
      await page.getByRole('button', { name: 'Mark duplicate' }).click();
    },
  },
  {
    ...QUEUE,
    name: 'desk-batch',
    path: '/staff/reports?status=submitted',
    async prepare(page) {
      await page.getByRole('checkbox', { name: 'Select all shown' }).click();
      await page.getByRole('button', { name: /^Update/ }).click();
    },
  },
  { name: 'desk-categories', path: '/staff/categories', role: 'staff' },
  { name: 'desk-to-phone', path: '/staff/to-phone', role: 'staff' },
  { name: 'desk-overview', path: '/staff/overview', role: 'staff' },
  { name: 'desk-activity', path: '/staff/activity', role: 'staff' },
];
