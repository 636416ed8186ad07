async function showUnusualStates(page, server) {
  await server.runSql(`
    UPDATE car_parks SET free_spaces = 0 WHERE external_id = 'wharf';
    UPDATE car_parks SET closed = true WHERE external_id = 'church';
    UPDATE car_parks SET free_spaces = NULL, reported_at = NULL WHERE external_id = 'library';
    UPDATE car_parks SET reported_at = now() - interval '15 minutes' WHERE external_id = 'plaza';
  `);
  await page.reload();
}

export const scenes = [
  { name: 'parking', path: '/parking' },
  { name: 'parking-states', path: '/parking', prepare: showUnusualStates },
];
