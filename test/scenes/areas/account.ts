const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function turnOnAlerts(page) {
  const alertsSwitch = page.getByRole('switch', { name: 'Ground alerts' });
  if (!(await alertsSwitch.isChecked())) await alertsSwitch.click();
  await page.getByRole('button', { name: 'Choose grounds' }).waitFor();
}

export const scenes = [
  { name: 'sign-in', path: '/reports/new', isEmpty: true },
  { name: 'sign-in-link', path: '/sign-in/link?token=sample', isEmpty: true },
  { name: 'account', path: '/account', role: 'resident', prepare: turnOnAlerts },
  { name: 'about', path: '/about', isEmpty: true },
  { name: 'grounds', path: '/grounds' },
  {
    name: 'grounds-choose',
    path: '/grounds',
    role: 'resident',
    async prepare(page) {
      await turnOnAlerts(page);
      await pressButton(page, 'Choose grounds');
      await page.getByRole('radio', { name: 'Only some' }).click();
      await page.getByRole('checkbox').first().click();
    },
  },
  { name: 'grounds-unsubscribe', path: '/grounds/unsubscribe?token=sample', isEmpty: true },
];
