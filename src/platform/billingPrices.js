import { getLocales } from 'expo-localization';

// Fixed price points, as a store keeps one for each country. Elsewhere the price is in dollars.
const PRICES = {
  USD: { monthly: 3.99, yearly: 29.99, lifetime: 79.99 },
  EUR: { monthly: 3.99, yearly: 29.99, lifetime: 79.99 },
  GBP: { monthly: 3.49, yearly: 25.99, lifetime: 69.99 },
  CAD: { monthly: 4.99, yearly: 39.99, lifetime: 99.99 },
  AUD: { monthly: 5.99, yearly: 44.99, lifetime: 119.99 },
  BRL: { monthly: 14.9, yearly: 109.9, lifetime: 299.9 },
  INR: { monthly: 199, yearly: 1499, lifetime: 3999 },
  JPY: { monthly: 600, yearly: 4500, lifetime: 12000 },
};

export function priceOf(product) {
  const [{ languageTag, currencyCode }] = getLocales();
  const currency = currencyCode in PRICES ? currencyCode : 'USD';
  const amount = PRICES[currency][product];
  // A browser on Linux may give its POSIX name, "en-US@posix", which Intl refuses.
  const [locale] = languageTag.split('@');
  return { amount, price: new Intl.NumberFormat(locale, { style: 'currency', currency }).format(amount) };
}
