import { format } from 'date-fns/format';

/** From the shortest to the longest. */
export const PLANS = {
  monthly: { name: 'Monthly', period: 'a month' },
  yearly: { name: 'Yearly', period: 'a year' },
  lifetime: { name: 'Lifetime', period: 'once' },
};

export function describeEntitlement(entitlement) {
  if (!entitlement) return 'More blogs, scheduling and newsletters';
  const { product, active, expiresAt } = entitlement;
  const date = expiresAt && format(expiresAt, 'd MMM yyyy');
  if (!active) return date ? `Pro ended on ${date}` : 'Pro has ended';
  return date ? `${PLANS[product].name}, until ${date}` : PLANS[product].name;
}
