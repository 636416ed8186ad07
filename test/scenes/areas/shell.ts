export const scenes = [
  { name: 'home', path: '/' },
  { name: 'home-empty', path: '/', isEmpty: true },
  { name: 'more', path: '/more', role: 'staff' },
  { name: 'not-found', path: '/no-such-page' },
  { name: 'library', path: '/library?q=garden' },
];
