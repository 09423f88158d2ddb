// Ghost hands a stored price to Stripe as it is, so an amount here is in the unit that Stripe charges in.
const IN_WHOLE_UNITS = 'BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF VND VUV XAF XOF XPF'.split(' ');
const IN_THOUSANDTHS = 'BHD JOD KWD OMR TND'.split(' ');

const HIGHEST_AMOUNT = 99999999;
const CURRENCY_MARK = /^(?:[A-Z]{3}|\p{Sc})|(?:[A-Z]{3}|\p{Sc}|[円원])$/gu;

export const currencyCode = (typed) => typed.trim().toUpperCase();

function decimalsOf(currency) {
  const code = currencyCode(currency);
  if (IN_WHOLE_UNITS.includes(code)) return 0;
  return IN_THOUSANDTHS.includes(code) ? 3 : 2;
}

/** Wide and Arabic digits and separators, as some keypads type them, become the plain ones. */
export const plainDigits = (text) =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[\s'’٬]/g, '');

const isGrouped = (whole, decimalMark) =>
  /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/.test(whole) && !whole.includes(decimalMark);

/** Stripe takes thousandths only in tens, so their last zero is neither shown nor typed. */
export function priceText(amount, currency) {
  const decimals = decimalsOf(currency);
  return (amount / 10 ** decimals).toFixed(decimals).replace(/(\.\d\d)0$/, '$1');
}

export const priceLabel = (amount, currency) => `${priceText(amount, currency)} ${currencyCode(currency)}`;

/** `{ amount }` in the currency's smallest unit, or `{ problem }`. */
export function readPrice(typed, currency) {
  const decimals = decimalsOf(currency);
  const text = plainDigits(typed).replace(CURRENCY_MARK, '');
  if (decimals && /^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return { problem: `${text} can be read in two ways. Use no thousands separator, and at most two decimals.` };
  }
  const [, whole = text, decimalMark, fraction = ''] = /^(.*)([.,])(\d{0,2})$/.exec(text) ?? [];
  if (!/\d/.test(text) || !(/^\d*$/.test(whole) || isGrouped(whole, decimalMark))) {
    return { problem: `Type a price such as ${decimals ? '4.99 or 4,99' : '500'}.` };
  }
  if (!decimals && Number(fraction)) return { problem: `A price in ${currencyCode(currency)} has no decimals.` };
  const amount = Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0').slice(0, decimals));
  if (amount === 0) return { problem: 'The price must be more than 0.' };
  if (amount > HIGHEST_AMOUNT) return { problem: `The price must be under ${(HIGHEST_AMOUNT + 1) / 10 ** decimals}.` };
  return { amount };
}

export const currencyProblem = (typed) =>
  /^[A-Z]{3}$/.test(currencyCode(typed)) ? undefined : 'Type a three-letter code, such as USD or EUR.';

/** Ghost's own pages divide every amount by 100, whatever its currency. */
export function displayWarning(currency) {
  const decimals = decimalsOf(currency);
  if (decimals === 2) return undefined;
  const shown = `${5 * 10 ** decimals} ${currencyCode(currency)}`;
  return `Members pay what you type, but Ghost shows this currency wrongly: 500 appears on your site as ${shown}.`;
}
