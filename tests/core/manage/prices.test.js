import fc from 'fast-check';

import { currencyProblem, displayWarning, priceText, readPrice } from '../../../src/commands/manage/prices';

test.each([
  ['4.99', 499],
  ['4,99', 499],
  [' 5 ', 500],
  ['4,5', 450],
  ['5.', 500],
  ['.5', 50],
  ['19.99', 1999],
  ['$4.99', 499],
  ['4,99 €', 499],
  ['4.99 USD', 499],
  ['1,299.00', 129900],
  ['1.299,00', 129900],
  ['1\u00a0299,50', 129950],
  ["1'299", 129900],
  ['1,29,900.00', 12990000],
  ['４．９９', 499],
  ['٤٫٩٩', 499],
])('%j is %d hundredths', (typed, amount) => expect(readPrice(typed, 'USD')).toEqual({ amount }));

test.each([
  ['1,299', /two ways/],
  ['4.999', /two ways/],
  ['0.999', /such as/],
  ['4.9999', /such as/],
  ['1.299.00', /such as/],
  ['4,99.00', /such as/],
  ['-5', /such as/],
  ['1e3', /such as/],
  ['.', /such as/],
  ['0,00', /more than 0/],
  ['1000000', /under 1000000\./],
])('%j is refused', (typed, reason) => expect(readPrice(typed, 'USD').problem).toMatch(reason));

test.each([
  ['500', 'JPY', { amount: 500 }],
  ['￥1,500', ' jpy ', { amount: 1500 }],
  ['1500円', 'JPY', { amount: 1500 }],
  ['500.00', 'JPY', { amount: 500 }],
  ['4.990', 'CLP', { amount: 4990 }],
  ['1.200.000', 'VND', { amount: 1200000 }],
  ['4.99', 'JPY', { problem: 'A price in JPY has no decimals.' }],
  ['1,5', 'KWD', { amount: 1500 }],
  ['1.500', 'KWD', { problem: expect.stringContaining('two ways') }],
  // Stripe still counts it in hundredths.
  ['5000', 'UGX', { amount: 500000 }],
])('%j in %s is read in the unit that Stripe charges', (typed, currency, result) =>
  expect(readPrice(typed, currency)).toEqual(result),
);

test.each([
  ['USD', 1],
  ['JPY', 1],
  ['KWD', 10],
])('a price in %s that is shown reads back the same, with either separator', (currency, step) => {
  const amounts = fc.integer({ min: 1, max: Math.floor(99999999 / step) }).map((steps) => steps * step);
  const readsBack = (amount, mark) =>
    readPrice(priceText(amount, currency).replace('.', mark), currency).amount === amount;
  fc.assert(fc.property(amounts, fc.constantFrom('.', ','), readsBack), { seed: 6 });
});

test('any three-letter currency is taken, with a warning where Ghost shows it wrongly', () => {
  expect([' eur ', 'jpy'].map(currencyProblem)).toEqual([undefined, undefined]);
  expect(currencyProblem('€')).toMatch(/three-letter/);
  expect(displayWarning('EUR')).toBeUndefined();
  expect(displayWarning('jpy')).toMatch(/500 appears on your site as 5 JPY/);
  expect(displayWarning('KWD')).toMatch(/as 5000 KWD/);
});
