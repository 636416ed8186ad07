const clickButton = (page, name) => page.getByRole('button', { name }).first().click();

export const scenes = [
  { name: 'my-bookings', path: '/bookings', role: 'resident' },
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
  {
    name: 'booking-detail',
    path: '/bookings',
    role: 'resident',
    prepare: (page) => clickButton(page, 'Confirmed'),
  },
];
