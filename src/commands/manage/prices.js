// Ghost shows every price as hundredths, and hands the same number to Stripe, which counts these currencies in whole
// units or thousandths. The site would show one price and charge another, so Ghost's own admin leaves them out too.
const NOT_IN_HUNDREDTHS = 'BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF UGX VND VUV XAF XOF XPF BHD JOD KWD OMR TND';

const HIGHEST_PRICE = 99999999;
const CURRENCY_MARK = /^(?:[A-Z]{3}|\p{Sc})|(?:[A-Z]{3}|\p{Sc})$/gu;

/** Wide and Arabic digits and separators, as some keypads type them, become the plain ones. */
export const plainDigits = (text) =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[\s'’٬]/g, '');

const isGrouped = (whole, decimalMark) =>
  /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/.test(whole) && !whole.includes(decimalMark);

/** `{ amount }` in hundredths, or `{ problem }`. */
export function readPrice(typed) {
  const text = plainDigits(typed).replace(CURRENCY_MARK, '');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return { problem: `${text} can be read in two ways. Use no thousands separator, and at most two decimals.` };
  }
  const [, whole = text, decimalMark, fraction = ''] = /^(.*)([.,])(\d{0,2})$/.exec(text) ?? [];
  if (!/\d/.test(text) || !(/^\d*$/.test(whole) || isGrouped(whole, decimalMark))) {
    return { problem: 'Type a price such as 4.99 or 4,99.' };
  }
  const amount = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  if (amount === 0) return { problem: 'The price must be more than 0.' };
  return amount > HIGHEST_PRICE ? { problem: 'The price can be at most 999999.99.' } : { amount };
}

export const priceText = (amount) => (amount / 100).toFixed(2);

export const priceLabel = (amount, currency) => `${priceText(amount)} ${currency.toUpperCase()}`;

export function currencyProblem(typed) {
  const code = typed.trim().toUpperCase();
  if (!/^[A-Z]{3}$/.test(code)) return 'Type a three-letter code, such as USD or EUR.';
  return NOT_IN_HUNDREDTHS.includes(code)
    ? `Ghost counts prices in hundredths and payments in ${code} do not, so members would be charged a different amount.`
    : undefined;
}
