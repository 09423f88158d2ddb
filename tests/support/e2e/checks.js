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
  await page.evaluate(axe.source);
  await eventually(
    async () => {
      const { violations } = await page.evaluate((tags) => window.axe.run({ runOnly: tags, iframes: false }), WCAG_AA);
      expect(violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))).toEqual([]);
    },
    { timeout: 5000 },
  );
}
