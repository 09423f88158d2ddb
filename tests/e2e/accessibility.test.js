import { expectAccessible, expectUsableControls, exploreDemo, openApp } from '../support/e2e';
import { tourDemo } from '../support/e2e/demoTour';
import { tourStates } from '../support/e2e/statesTour';
import { startStandIn } from '../support/standIn';

const SMALLEST = { width: 320, height: 568 };
const TOUR_TIMEOUT = 360_000;

const checkerFor = (page) => async (place) => {
  try {
    await expectUsableControls(page);
    await expectAccessible(page);
  } catch (error) {
    throw new Error(`At "${place}": ${error.message}`, { cause: error });
  }
};

describe.each(['light', 'dark'])('on the smallest phone, in %s', (colorScheme) => {
  test(
    'every screen and sheet of the demo is accessible',
    async () => {
      const page = await openApp({ colorScheme, viewport: SMALLEST });
      await exploreDemo(page);
      await tourDemo(page, checkerFor(page));
    },
    TOUR_TIMEOUT,
  );

  test(
    'empty, loading and failed screens are accessible',
    async () => {
      const standIn = await startStandIn();
      try {
        const page = await openApp({ colorScheme, viewport: SMALLEST });
        await tourStates(page, standIn, checkerFor(page));
      } finally {
        await standIn.close();
      }
    },
    TOUR_TIMEOUT,
  );
});
