import { readdirSync } from 'node:fs';
import { TEST_LOGINS } from '@fingerpost/dev/sample/village';
import { expect, storeSession } from '../support/fixtures';

const areaFileNames = readdirSync(new URL('areas', import.meta.url));
const areaModules = await Promise.all(areaFileNames.map((fileName) => import(`./areas/${fileName}`)));

/**
 * Every screen and notable state, for the screenshots and the accessibility tests. A scene is
 * `{ name, path, role?: 'resident' | 'staff', isEmpty?: boolean, prepare?(page, server) }`.
 */
export const SCENES = areaModules.flatMap((module) => module.scenes);

export async function waitUntilLoaded(page) {
  await expect(page.getByRole('navigation', { includeHidden: true })).toBeAttached();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.waitForFunction(() => document.fonts.status === 'loaded');
}

export async function openScene(page, server, { path, role, isEmpty, prepare }) {
  if (!isEmpty) await server.seedSampleVillage();
  if (role === 'resident') await storeSession(page, await server.signInResident(TEST_LOGINS.resident));
  if (role === 'staff') await storeSession(page, await server.signInStaff(TEST_LOGINS.staff));
  await page.goto(path);
  await waitUntilLoaded(page);
  await prepare?.(page, server);
  await waitUntilLoaded(page);
}
