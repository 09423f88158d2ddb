import { oneLine } from '../../../utils/text';
import { countFrom, linesOf, textOrNull } from '../fields';
import { currencyProblem, priceLabel, priceText, readPrice } from '../prices';
import { paymentWarning } from '../siteSetup';
import { archiveAction, ARCHIVED, archivedLast } from './archiving';

const BY_ACTIVE = { archive: { active: false }, restore: { active: true } };

const isFree = (tier) => tier?.type === 'free';

export const tiersOnSale = (tiers) => tiers.filter((tier) => tier.active && !isFree(tier));

function priceFields({ currency }) {
  const price = { type: 'price', required: true, check: () => currencyProblem(currency) };
  return [
    { name: 'currency', label: 'Currency', type: 'verbatim', required: true, check: currencyProblem },
    { ...price, name: 'monthly_price', label: 'Monthly price' },
    { ...price, name: 'yearly_price', label: 'Yearly price' },
    { name: 'trial_days', label: 'Free trial days', type: 'count', range: [0, 730] },
  ];
}

export default {
  kind: 'tiers',
  title: 'Tiers',
  noun: 'tier',
  icon: 'layers-outline',
  about: 'Plans and their prices',
  pro: 'Managing tiers',
  whoMay: "Changing tiers takes the Admin API key, or an Administrator's staff token.",
  warningFor: paymentWarning,
  sortKeyOf: (tier) => archivedLast(!tier.active, String(tier.monthly_price ?? 0).padStart(10, '0')),
  rowOf: (tier) => ({
    title: tier.name,
    subtitle: isFree(tier)
      ? 'No charge'
      : `${priceLabel(tier.monthly_price, tier.currency)} a month, ${priceText(tier.yearly_price)} a year`,
    chip: !tier.active && ARCHIVED,
  }),

  fieldsOf: ({ item }, values) => [
    { name: 'name', label: 'Name', required: true, max: 191 },
    { name: 'description', label: 'Description', max: 191 },
    ...(isFree(item) ? [] : priceFields(values)),
    {
      name: 'benefits',
      label: 'Benefits',
      type: 'lines',
      hint: 'One on each line.',
      check: (text) =>
        linesOf(text).some((line) => line.length > 191) ? 'A benefit can have at most 191 characters.' : undefined,
    },
    { name: 'isOffered', label: 'Show at signup', type: 'switch' },
  ],
  // A new tier starts in the currency of the others.
  related: ['tiers'],
  valuesOf: ({ item, lists }) => ({
    name: item?.name ?? '',
    description: item?.description ?? '',
    currency: ((item ?? tiersOnSale(lists.tiers)[0])?.currency ?? 'USD').toUpperCase(),
    monthly_price: item?.monthly_price ? priceText(item.monthly_price) : '',
    yearly_price: item?.yearly_price ? priceText(item.yearly_price) : '',
    trial_days: String(item?.trial_days ?? 0),
    benefits: item?.benefits?.join('\n') ?? '',
    isOffered: item?.visibility !== 'none',
  }),
  toSite: (values, { item }) => ({
    name: oneLine(values.name),
    description: textOrNull(values.description),
    benefits: linesOf(values.benefits),
    visibility: values.isOffered ? 'public' : 'none',
    ...(!isFree(item) && {
      currency: values.currency.trim().toUpperCase(),
      monthly_price: readPrice(values.monthly_price).amount,
      yearly_price: readPrice(values.yearly_price).amount,
      trial_days: countFrom(values.trial_days),
    }),
  }),
  mergedLists: ['benefits'],

  identity: 'name',
  actionsOf: ({ item }) =>
    isFree(item) ? [] : [archiveAction(!item.active, 'Its members stay, and nobody new can join.', BY_ACTIVE)],
};
