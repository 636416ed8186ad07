async function goOffline(page) {
  await page.context().setOffline(true);
  await page.getByText('Offline — last updated').waitFor();
}

export const scenes = [
  { name: 'home', path: '/' },
  { name: 'home-offline', path: '/', prepare: goOffline },
  { name: 'more', path: '/more', role: 'staff' },
  { name: 'not-found', path: '/no-such-page' },
  { name: 'library', path: '/library?q=garden' },
];
