import { countOf, oneLine } from '../../../utils/text';
import { choicesOf, countFrom, optionsOf } from '../fields';
import { currencyProblem, priceLabel, readPrice } from '../prices';
import { paymentWarning } from '../siteSetup';
import { archiveAction, ARCHIVED, archivedLast, BY_STATUS } from './archiving';
import { tiersOnSale } from './tiers';

const TYPES = { percent: 'Percent off', fixed: 'Amount off', trial: 'Free trial' };
const CADENCES = { month: 'Monthly', year: 'Yearly' };
const DURATIONS = { once: 'First payment', forever: 'Forever', repeating: 'Several months' };

const isArchived = (offer) => offer.status === 'archived';
const tierFor = (lists, values) => lists.tiers.find((tier) => tier.id === values.tier);

function termsOf({ type, amount, currency, cadence, duration, duration_in_months: months, tier }) {
  const plan = `${tier?.name ?? 'any tier'}, ${CADENCES[cadence].toLowerCase()}`;
  if (type === 'trial') return `${countOf(amount, 'day')} free on ${plan}`;
  const length = { once: 'first payment', forever: 'forever' }[duration] ?? countOf(months ?? 0, 'month');
  return `${type === 'fixed' ? priceLabel(amount, currency) : `${amount}%`} off ${plan}, ${length}`;
}

function discountProblem(typed, tier, cadence) {
  if (!tier) return undefined;
  const price = tier[`${cadence}ly_price`];
  const tooMuch = `That is more than the tier's price of ${priceLabel(price, tier.currency)}.`;
  return currencyProblem(tier.currency) ?? (readPrice(typed).amount > price ? tooMuch : undefined);
}

function termFields({ lists }, values) {
  const { type, cadence, duration } = values;
  const tier = tierFor(lists, values);
  const durations = choicesOf(DURATIONS).filter(({ value }) => value !== 'repeating' || cadence === 'month');
  const amounts = {
    percent: { name: 'percent', label: 'Percentage', type: 'count', range: [1, 100] },
    trial: { name: 'days', label: 'Trial days', type: 'count', range: [1, 730] },
    fixed: {
      name: 'discount',
      label: 'Discount',
      type: 'price',
      hint: tier && `In ${tier.currency}, like the tier.`,
      check: (typed) => discountProblem(typed, tier, cadence),
    },
  };
  const options = optionsOf(tiersOnSale(lists.tiers));
  return [
    { name: 'tier', label: 'Tier', type: 'choice', options, hint: options.length ? '' : 'An offer needs a paid tier.' },
    { name: 'cadence', label: 'Plan', type: 'choice', options: choicesOf(CADENCES) },
    { name: 'type', label: 'Kind', type: 'choice', options: choicesOf(TYPES) },
    { ...amounts[type], required: true, blamedBy: /InvalidOfferAmount/ },
    type !== 'trial' && { name: 'duration', label: 'Lasts', type: 'choice', options: durations },
    type !== 'trial' &&
      duration === 'repeating' && { name: 'months', label: 'Months', type: 'count', range: [1, 99], required: true },
  ];
}

function termsForSite({ lists }, values) {
  const { type, cadence } = values;
  const duration = type === 'trial' ? 'trial' : values.duration;
  const amounts = {
    percent: { amount: countFrom(values.percent) },
    trial: { amount: countFrom(values.days) },
    fixed: { amount: readPrice(values.discount).amount, currency: tierFor(lists, values)?.currency },
  };
  const months = duration === 'repeating' && { duration_in_months: countFrom(values.months) };
  return { tier: { id: values.tier }, type, cadence, duration, ...amounts[type], ...months };
}

export default {
  kind: 'offers',
  title: 'Offers',
  noun: 'offer',
  icon: 'gift-outline',
  about: 'Discounts and free trials',
  pro: 'Managing offers',
  whoMay: "Offers take the Admin API key, or an Administrator's staff token.",
  warningFor: paymentWarning,
  sortKeyOf: (offer) => archivedLast(isArchived(offer), offer.name),
  rowOf: (offer) => ({ title: offer.name, subtitle: termsOf(offer), chip: isArchived(offer) && ARCHIVED }),

  related: ['tiers'],
  noteOf: ({ item }) =>
    item ? `${termsOf(item)}. To change these terms, archive this offer and make another.` : undefined,
  fieldsOf: (form, values) => [
    { name: 'name', label: 'Name', required: true, max: 40, blamedBy: /InvalidOfferName/ },
    {
      name: 'code',
      label: 'Code',
      type: 'verbatim',
      required: true,
      max: 191,
      hint: `The offer's link is ${form.account.siteUrl}/ and then this code.`,
      blamedBy: /InvalidOfferCode/,
    },
    ...(form.item ? [] : termFields(form, values)),
    { name: 'display_title', label: 'Title for readers', max: 191 },
    { name: 'display_description', label: 'Description for readers', type: 'lines', max: 191 },
  ],
  valuesOf: ({ item, lists }) => ({
    name: item?.name ?? '',
    code: item?.code ?? '',
    display_title: item?.display_title ?? '',
    display_description: item?.display_description ?? '',
    tier: tiersOnSale(lists.tiers)[0]?.id ?? '',
    ...{ cadence: 'month', type: 'percent', duration: 'once', percent: '', discount: '', days: '', months: '' },
  }),
  toSite: (values, form) => ({
    name: oneLine(values.name),
    code: values.code.trim(),
    display_title: oneLine(values.display_title),
    display_description: values.display_description.trim(),
    ...(!form.item && termsForSite(form, values)),
  }),

  identity: 'name',
  actionsOf: ({ item }) => [archiveAction(isArchived(item), 'Its link stops working.', BY_STATUS)],
};
