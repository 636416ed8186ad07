const clickFirst = (scope, role, name) => scope.getByRole(role, { name }).first().click();

async function openReport(page) {
  await clickFirst(page.getByTestId('report-queue'), 'button', /Pothole/);
  await page.getByRole('heading', { name: 'Private notes' }).waitFor();
}

async function openDuplicateDialog(page) {
  await openReport(page);
  await clickFirst(page, 'button', 'Mark duplicate');
}

async function openBatchDialog(page) {
  await clickFirst(page, 'checkbox', 'Select all shown');
  await clickFirst(page, 'button', /^Update/);
}

async function openMoveDialog(page) {
  await clickFirst(page, 'button', 'Move all');
  await clickFirst(page.getByRole('dialog'), 'radio');
}

export const scenes = [
  { name: 'staff-home', path: '/staff' },
  { name: 'staff-new-install', path: '/staff', isEmpty: true },
  { name: 'staff-reports', path: '/staff/reports' },
  { name: 'staff-report', path: '/staff/reports', prepare: openReport },
  { name: 'staff-report-duplicate', path: '/staff/reports', prepare: openDuplicateDialog },
  { name: 'staff-report-batch', path: '/staff/reports?status=submitted', prepare: openBatchDialog },
  { name: 'staff-report-lodge', path: '/staff/reports/new', isEmpty: true },
  { name: 'staff-categories', path: '/staff/categories' },
  { name: 'staff-to-phone', path: '/staff/to-phone' },
  { name: 'staff-overview', path: '/staff/overview' },
  { name: 'staff-activity', path: '/staff/activity' },
  { name: 'staff-bookings', path: '/staff/bookings' },
  { name: 'staff-booking-lodge', path: '/staff/bookings/new' },
  { name: 'staff-cleanup-rules', path: '/staff/cleanup-options', isEmpty: true },
  { name: 'staff-collection-dates', path: '/staff/collection-dates' },
  { name: 'staff-collection-move', path: '/staff/collection-dates', prepare: openMoveDialog },
  {
    name: 'staff-run-sheet',
    path: '/staff/collection-dates',
    prepare: (page) => clickFirst(page, 'button', 'Run sheet'),
  },
  { name: 'staff-grounds', path: '/staff/grounds', prepare: (page) => clickFirst(page, 'checkbox') },
  {
    name: 'staff-grounds-close',
    path: '/staff/grounds',
    prepare: (page) => clickFirst(page, 'button', 'Close all'),
  },
  { name: 'staff-parking', path: '/staff/parking' },
  { name: 'staff-members', path: '/staff/members' },
  { name: 'staff-connections', path: '/staff/connections' },
  {
    name: 'staff-retention',
    path: '/staff/retention',
    prepare: (page) => clickFirst(page, 'radio', '3 months'),
  },
].map((scene) => ({ ...scene, role: 'staff' }));
