import axe from 'axe-core';
import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats a check until it stops throwing, and resolves to its result. */
export async function eventually(check, { timeout = 60_000 } = {}) {
  const deadline = Date.now() + timeout;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(200);
    }
  }
}

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Fails on any breach of WCAG 2.2 AA that axe can see. It retries, because text that is fading in has low contrast. */
export async function expectAccessible(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  await eventually(
    async () => {
      const { violations } = await page.evaluate(
        (tags) => window.axe.run({ runOnly: tags, iframes: false, resultTypes: ['violations'] }),
        WCAG_AA,
      );
      expect(violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))).toEqual([]);
    },
    { timeout: 5000 },
  );
}

const THUMB = 44;

/** Runs in the page: the controls that have no role, are too small for a thumb, or stick out of the screen. */
function faultyControls(least) {
  const scrollsSideways = (node) =>
    Boolean(node) && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll('button, a[href], input, textarea, [tabindex="0"]')]
    .filter((node) => node.checkVisibility() && !node.closest('[inert], [aria-hidden="true"]'))
    .flatMap((node) => {
      const { width, height, left, right } = node.getBoundingClientRect();
      const faults = [
        node.matches('div:not([role])') && 'no role',
        Math.round(Math.min(width, height)) < least && `${width} by ${height}`,
        (left < -1 || right > window.innerWidth + 1) && !scrollsSideways(node) && 'off the screen',
      ];
      return faults.filter(Boolean).map((fault) => `${fault}: ${node.ariaLabel ?? node.textContent}`);
    });
}

/** Fails on a control that has no role, is under 44 px or is off the screen. It retries while things settle. */
export const expectUsableControls = (page) =>
  eventually(async () => expect(await page.evaluate(faultyControls, THUMB)).toEqual([]), { timeout: 5000 });
