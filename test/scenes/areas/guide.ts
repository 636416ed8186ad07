export const scenes = [
  { name: 'directory', path: '/directory' },
  {
    name: 'directory-map',
    path: '/directory',
    async prepare(page) {
      // At desk width the map is always beside the list.
      const mapSwitch = page.getByRole('radio', { name: 'Map', exact: true });
      if (await mapSwitch.isVisible()) await mapSwitch.click();
      await page.getByRole('radiogroup', { name: 'Category' }).getByRole('radio').nth(1).click();
    },
  },
  {
    name: 'business',
    path: '/directory',
    prepare: (page) =>
      page
        .getByTestId('business-card')
        .filter({ hasText: /Offer$/ })
        .first()
        .click(),
  },
  { name: 'events', path: '/events' },
  { name: 'event', path: '/events', prepare: (page) => page.getByTestId('event-card').nth(2).click() },
  { name: 'offers', path: '/offers' },
  { name: 'services', path: '/services' },
  { name: 'service', path: '/services', prepare: (page) => page.getByTestId('service-card').nth(1).click() },
  { name: 'contact', path: '/contact' },
  { name: 'search-results', path: '/search?q=gardn' },
];
