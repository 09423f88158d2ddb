import { UserError } from '../utils/errors';

export const listPlans = (ctx) => ctx.billing.getProducts();

export const buyPlan = (ctx, { product }) => ctx.billing.purchase(product);

export async function restorePurchases(ctx) {
  const entitlement = await ctx.billing.restore();
  if (entitlement?.active) return entitlement;
  throw new UserError(entitlement ? 'Your subscription has ended.' : 'There is no purchase to restore.');
}

/** Only the local billing version can do this. Restore purchases undoes it. */
export const switchProOff = (ctx) => ctx.billing.setEntitlement(null);
