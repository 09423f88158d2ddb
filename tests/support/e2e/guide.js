import { tap } from './browser';

const UNCOVERED = ':not([inert] *, [aria-hidden="true"] *)';

/** The steps that tours are made of. `atStop(place)` is awaited wherever a screen, sheet or dialog has settled. */
export function guideFor(page, atStop) {
  /** Taps the topmost button whose name starts so. */
  const open = (start) =>
    page
      .getByRole('button', { name: new RegExp(`^\\W*${start}`) })
      .last()
      .click();

  async function stop(place, words) {
    if (words) await page.getByText(words).and(page.locator(UNCOVERED)).filter({ visible: true }).first().waitFor();
    await atStop(place);
  }

  /** Opens something by its button, stops there once `words` show, and leaves it. */
  async function visit(name, words, leave = 'Close') {
    await open(name);
    await stop(name, words);
    await tap(page, leave);
  }

  return { page, open, stop, visit };
}
