import { SMALL_PHONE_VIEWPORT } from './viewports';

/** Doubles the root font size, as the browser's font setting does, at 320 wide. Returns a function that undoes it. */
export async function switchToLargeText(page, height = SMALL_PHONE_VIEWPORT.height) {
  const styleTag = await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await page.setViewportSize({ ...SMALL_PHONE_VIEWPORT, height });
  return () => styleTag.evaluate((element) => element.remove());
}

/** Runs in the page. Lists text that is clipped, off screen, overlapping or squeezed into a narrow column. */
export function findTextLayoutFaults() {
  const TOLERANCE_PX = 2;
  // Longer words may not fit on a line at all.
  const SHORT_WORD = /(?<!\S)\p{L}{2,12}(?!\S)/gu;

  function getRects(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function measureText(node) {
    const ancestors = listAncestors(node.parentElement).map((element) => ({
      element,
      style: getComputedStyle(element),
      box: element.getBoundingClientRect(),
    }));
    const clippers = ancestors.filter(({ style }) => style.overflow !== 'visible');
    const words = [...node.data.matchAll(/\S+/g)];
    return {
      node,
      clippers,
      scroller: clippers.find(({ style }) => /auto|scroll/.test(style.overflow)),
      rects: words.flatMap(({ 0: word, index }) => getRects(node, index, index + word.length)),
      // An ellipsis is deliberate, as is the one-pixel box of text that is only for screen readers.
      isExempt: clippers.some(({ style, box }) => style.textOverflow === 'ellipsis' || box.width <= 1),
    };
  }

  function isClipped({ rects, clippers, scroller }) {
    const nearestClippers = scroller ? clippers.slice(0, clippers.indexOf(scroller) + 1) : clippers;
    return nearestClippers.some(({ style, box }) =>
      rects.some((rect) => {
        const overflowX = Math.max(box.left - rect.left, rect.right - box.right);
        // A font's box is taller than its letters.
        const overflowY = Math.max(box.top - rect.top, rect.bottom - box.bottom) - rect.height / 5;
        return (
          (style.overflowX === 'hidden' && overflowX > TOLERANCE_PX) ||
          (style.overflowY === 'hidden' && overflowY > TOLERANCE_PX)
        );
      }),
    );
  }

  function isSqueezed({ node }) {
    return [...node.data.matchAll(SHORT_WORD)].some(
      ({ 0: word, index }) => getRects(node, index, index + word.length).length > 1,
    );
  }

  function isOverlapping(first, second) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > TOLERANCE_PX && height > Math.min(first.height, second.height) / 2;
  }

  const root = document.querySelector('[role="dialog"]') ?? document.body;
  const texts = [...root.querySelectorAll('*')]
    .filter((element) => !element.closest('.leaflet-container') && element.checkVisibility())
    .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
    .map(measureText)
    .filter(({ isExempt }) => !isExempt);

  function overlapsOtherText(text) {
    return texts
      .filter((other) => other !== text && other.scroller?.element === text.scroller?.element)
      .some((other) =>
        text.rects.some((first) => other.rects.some((second) => isOverlapping(first, second))),
      );
  }

  return Object.entries({ clipped: isClipped, squeezed: isSqueezed, overlapping: overlapsOtherText }).flatMap(
    ([fault, hasFault]) => texts.filter(hasFault).map(({ node }) => `${fault}: ${node.data}`),
  );
}
