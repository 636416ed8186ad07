import { AxeBuilder } from '@axe-core/playwright';
import { openScene, SCENES, waitUntilLoaded } from '../scenes';
import { expect, test } from '../support/fixtures';
import { DESK_VIEWPORT } from '../support/viewports';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findViolations(page, configureAxe = (axe) => axe.withTags(WCAG_TAGS)) {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))),
  );
  await waitUntilLoaded(page);
  // The default mode opens a second page for each run, which only pages with frames need.
  const { violations } = await configureAxe(
    new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] }),
  ).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
}

for (const scene of SCENES) {
  test(`${scene.name} has no axe violation in either theme or at desk width`, async ({ page, server }) => {
    await openScene(page, server, scene);
    const light = await findViolations(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.setViewportSize(DESK_VIEWPORT);
    const darkDesk = await findViolations(page);

    expect({ light, darkDesk }).toEqual({ light: [], darkDesk: [] });
  });
}
