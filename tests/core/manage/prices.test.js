import fc from 'fast-check';

import { currencyProblem, priceText, readPrice } from '../../../src/commands/manage/prices';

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
])('%j is %d hundredths', (typed, amount) => expect(readPrice(typed)).toEqual({ amount }));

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
  ['1000000', /at most/],
])('%j is refused', (typed, reason) => expect(readPrice(typed).problem).toMatch(reason));

test('a price that is shown reads back the same, with either separator', () => {
  const readsBack = (amount, mark) => readPrice(priceText(amount).replace('.', mark)).amount === amount;
  fc.assert(fc.property(fc.integer({ min: 1, max: 99999999 }), fc.constantFrom('.', ','), readsBack), { seed: 6 });
});

test('a currency that is not counted in hundredths is refused', () => {
  expect([' eur ', 'USD'].map(currencyProblem)).toEqual([undefined, undefined]);
  for (const code of ['jpy', 'KRW', 'KWD']) expect(currencyProblem(code)).toMatch(/different amount/);
  expect(currencyProblem('€')).toMatch(/three-letter/);
});
