import { getLocales } from 'expo-localization';

import { DAY } from '../../src/constants/timing';
import { createBilling } from '../../src/platform/billing';
import { phone } from '../support/app/phone';
import { createTestClock } from '../support/testContext';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

beforeEach(async () => {
  getLocales.mockReturnValue([{ languageTag: 'en-US', currencyCode: 'USD' }]);
  await phone.wipe();
});

test('a subscription has one trial, lapses by the clock and says so unasked', async () => {
  const [clock, onChange] = [createTestClock(), jest.fn()];
  const billing = await createBilling({ clock, onChange });
  const trials = async () => (await billing.getProducts()).map(({ trialDays }) => trialDays);
  expect(await trials()).toEqual([7, 7, 0]);
  await billing.purchase('monthly');
  expect(await trials()).toEqual([0, 0, 0]);

  await clock.advance(37 * DAY);
  expect(onChange.mock.calls).toMatchObject([[{ active: true }]]);
  await clock.advance(2 * DAY);
  expect(onChange.mock.calls).toMatchObject([[{ active: true }], [{ active: false }]]);
  expect(await billing.restore()).toMatchObject({ active: false });
  expect(clock.timers.size).toBe(0);
});

test('a purchase outlasts a relaunch, and can be switched off and restored', async () => {
  const launch = () => createBilling({ clock: createTestClock(), onChange() {} });
  await (await launch()).purchase('lifetime');
  const billing = await launch();
  const lifetime = { product: 'lifetime', active: true, expiresAt: null };
  expect(await billing.getEntitlement()).toEqual(lifetime);
  expect(await billing.setEntitlement(null)).toBeNull();
  expect(await billing.restore()).toEqual(lifetime);
});

test.each([
  ['en-GB', 'GBP', '£3.49'],
  ['de-DE', 'EUR', '3,99\u00a0€'],
  ['en-US@posix', null, '$3.99'],
])('the monthly price in %s', async (languageTag, currencyCode, price) => {
  getLocales.mockReturnValue([{ languageTag, currencyCode }]);
  const [monthly] = await (await createBilling({ clock: createTestClock() })).getProducts();
  expect(monthly.price).toBe(price);
});
