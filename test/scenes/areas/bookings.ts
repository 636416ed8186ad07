const clickButton = (page, name) => page.getByRole('button', { name }).first().click();

export const scenes = [
  { name: 'my-bookings', path: '/bookings', role: 'resident' },
  { name: 'my-bookings-empty', path: '/bookings', role: 'resident', isEmpty: true },
  {
    name: 'new-booking',
    path: '/bookings/new',
    role: 'resident',
    async prepare(page) {
      await page.getByRole('radio', { name: '2 cubic metres' }).click();
      await page.getByRole('checkbox', { name: 'Furniture' }).click();
      await page
        .getByRole('radio', { name: /places? left/ })
        .nth(1)
        .click();
      await page.getByLabel('Street address').fill('37 Banksia Avenue');
    },
  },
  { name: 'new-booking-no-dates', path: '/bookings/new', role: 'resident', isEmpty: true },
  {
    name: 'booking-detail',
    path: '/bookings',
    role: 'resident',
    prepare: (page) => clickButton(page, 'Confirmed'),
  },
  { name: 'staff-bookings', path: '/staff/bookings', role: 'staff' },
  {
    name: 'staff-booking-reschedule',
    path: '/staff/bookings',
    role: 'staff',
    prepare: (page) => clickButton(page, 'Reschedule'),
  },
  { name: 'staff-booking-lodge', path: '/staff/bookings/new', role: 'staff' },
  { name: 'staff-booking-options', path: '/staff/cleanup-options', role: 'staff' },
  { name: 'staff-booking-dates', path: '/staff/collection-dates', role: 'staff' },
  {
    name: 'staff-booking-dates-add',
    path: '/staff/collection-dates',
    role: 'staff',
    prepare: (page) => clickButton(page, 'Add dates'),
  },
  {
    name: 'staff-booking-dates-move',
    path: '/staff/collection-dates',
    role: 'staff',
    async prepare(page) {
      await clickButton(page, 'Move all');
      await page.getByRole('dialog').getByRole('radio').first().click();
    },
  },
  {
    name: 'staff-booking-run-sheet',
    path: '/staff/collection-dates',
    role: 'staff',
    prepare: (page) => clickButton(page, 'Run sheet'),
  },
];
