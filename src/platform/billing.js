import AsyncStorage from '@react-native-async-storage/async-storage';
import { add } from 'date-fns/add';
import { dequal } from 'dequal';

import { MINUTE } from '../constants/timing';
import { UserError } from '../utils/errors';
import { priceOf } from './billingPrices';

const PERIODS = { monthly: { months: 1 }, yearly: { years: 1 }, lifetime: null };
const TRIAL_DAYS = 7;

// `receipts` stands for what a store remembers of its customer, and `entitlement` for what the phone knows.
const load = async (key) => JSON.parse(await AsyncStorage.getItem(key));
const store = (key, value) =>
  AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => {
    throw new UserError('Could not save the purchase on this phone. Free some storage and try again.');
  });

const endOf = ({ expiresAt }) => expiresAt ?? Infinity;
const longestOf = (receipts) =>
  receipts.reduce((best, each) => (best && endOf(best) > endOf(each) ? best : each), null);

/**
 * The local version of a store's billing: it charges nothing, and its subscriptions do not renew.
 * An entitlement is `{ product, active, expiresAt }` or null. `onChange` also hears of one that runs out.
 */
export async function createBilling({ clock, onChange }) {
  let held = await load('entitlement');
  const current = () => held && { ...held, active: held.active && clock.now() < endOf(held) };
  let announced = current();
  let cancelWatch = null;

  function refresh() {
    const entitlement = current();
    cancelWatch?.();
    // Looked at every minute, since a timer neither follows the wall clock nor can be set a month ahead.
    const canLapse = entitlement?.active && entitlement.expiresAt;
    cancelWatch = canLapse ? clock.schedule(refresh, Math.min(MINUTE, entitlement.expiresAt - clock.now())) : null;
    if (!dequal(entitlement, announced)) {
      announced = entitlement;
      onChange(entitlement);
    }
    return entitlement;
  }

  async function setEntitlement(entitlement) {
    await store('entitlement', entitlement);
    held = entitlement;
    return refresh();
  }

  const loadReceipts = async () => (await load('receipts')) ?? [];
  const trialDaysOf = (product, receipts) => (PERIODS[product] && !receipts.length ? TRIAL_DAYS : 0);

  async function restore() {
    const receipt = longestOf(await loadReceipts());
    return receipt ? setEntitlement({ ...receipt, active: true }) : refresh();
  }

  refresh();
  return {
    async getProducts() {
      const receipts = await loadReceipts();
      return Object.keys(PERIODS).map((id) => ({ id, ...priceOf(id), trialDays: trialDaysOf(id, receipts) }));
    },
    async purchase(product) {
      if (!Object.hasOwn(PERIODS, product)) throw new UserError('That plan is not on sale.');
      const receipts = await loadReceipts();
      const paidFrom = add(clock.now(), { days: trialDaysOf(product, receipts) });
      const expiresAt = PERIODS[product] && add(paidFrom, PERIODS[product]).getTime();
      await store('receipts', [...receipts, { product, expiresAt }]);
      return restore();
    },
    restore,
    getEntitlement: async () => refresh(),
    /** The switch for tests, which a store's version would not have. */
    setEntitlement,
  };
}
