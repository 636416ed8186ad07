export const scenes = [
  { name: 'home', path: '/' },
  { name: 'home-empty', path: '/', isEmpty: true },
  { name: 'more', path: '/more', role: 'staff' },
  { name: 'not-found', path: '/no-such-page' },
  { name: 'library', path: '/library?q=garden' },
  { name: 'staff-home', path: '/staff', role: 'staff' },
  { name: 'staff-new-install', path: '/staff', role: 'staff', isEmpty: true },
  { name: 'staff-connections', path: '/staff/connections', role: 'staff' },
];
