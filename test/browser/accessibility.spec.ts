import { AxeBuilder } from '@axe-core/playwright';
import { openScene, SCENES, waitUntilLoaded } from '../scenes';
import { expect, test } from '../support/fixtures';
import { findTextLayoutFaults, switchToLargeText } from '../support/large-text';
import { DESK_VIEWPORT, PHONE_VIEWPORT } from '../support/viewports';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function waitUntilRendered(page) {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await waitUntilLoaded(page);
}

async function findViolations(page) {
  await waitUntilRendered(page);
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each run, which only pages with frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
}

// axe measures the contrast only of text that is scrolled into view.
test.use({ viewport: { ...PHONE_VIEWPORT, height: 1600 } });

// One page load serves all three checks, since loading takes most of the time.
for (const scene of SCENES) {
  test(`${scene.name} is accessible in both themes and at 200% text`, async ({ page, server }) => {
    await openScene(page, server, scene);
    const lightPhone = await findViolations(page);

    const restoreTextSize = await switchToLargeText(page);
    await waitUntilRendered(page);
    const largeText = await page.evaluate(findTextLayoutFaults);
    await restoreTextSize();

    await page.emulateMedia({ colorScheme: 'dark' });
    await page.setViewportSize(DESK_VIEWPORT);
    const darkDesk = await findViolations(page);

    expect({ lightPhone, largeText, darkDesk }).toEqual({ lightPhone: [], largeText: [], darkDesk: [] });
  });
}
