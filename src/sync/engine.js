import pLimit from 'p-limit';

import { accounts } from '../db/accounts';
import { hastenRetries } from '../db/outbox';
import { UserError } from '../utils/errors';
import { drainAccount } from './drain';
import { retryDelay } from './failures';
import { pull } from './pull';

const IDLE = { activeOpId: null, activePostId: null, progress: null };

/** Decides when the outbox and the pulls run. What it is doing goes out as 'sync' events: `{ accountId, ...changes }`. */
export function createEngine(ctx) {
  const statuses = new Map();
  const pullers = new Map();
  let activeRun = null;
  let isRunWanted = false;
  let isRetryWanted = false;
  let cancelTimer = () => {};
  let isStopped = false;

  function report(accountId, changes) {
    const status = statuses.get(accountId) ?? {};
    if (Object.entries(changes).every(([key, value]) => (status[key] ?? null) === value)) return;
    statuses.set(accountId, { ...status, ...changes });
    ctx.events.emit('sync', { accountId, ...changes });
  }

  const later = (task, ms) => (isStopped ? () => {} : ctx.clock.schedule(task, ms));

  function afterFault(error) {
    ctx.reportError(error);
    return retryDelay(2);
  }

  const drain = ({ id }) =>
    drainAccount(ctx, id, (changes) => report(id, changes))
      .catch(afterFault)
      .finally(() => report(id, IDLE));

  async function drainAll() {
    if (isRetryWanted) {
      isRetryWanted = false;
      await ctx.db.write(hastenRetries);
    }
    return Math.min(...(await Promise.all((await accounts.list(ctx.db)).map(drain))));
  }

  async function run() {
    cancelTimer();
    let wait;
    while (isRunWanted) {
      isRunWanted = false;
      wait = await drainAll().catch(afterFault);
    }
    activeRun = null;
    if (wait < Infinity) cancelTimer = later(wake, wait);
  }

  /** Sends what is due; `retryNow` also ends the backoff. Only one run is ever active, and every caller awaits it. */
  function wake({ retryNow = false } = {}) {
    if (isStopped) return Promise.resolve();
    isRunWanted = true;
    isRetryWanted ||= retryNow;
    activeRun ??= run();
    return activeRun;
  }

  async function pullNow(accountId, type, puller) {
    const account = await accounts.find(ctx.db, { id: accountId });
    if (!account || isStopped) return;
    puller.cancelRetry[type]?.();
    report(accountId, { pulling: type, [`${type}PullFailure`]: null });
    try {
      await pull(ctx, await ctx.sites.of(account), type, {
        report: (archive) => report(accountId, { archive }),
        failures: puller.failures,
      });
      puller.failures = 0;
      // It may have found a spare draft to clear up.
      wake();
    } catch (error) {
      if (!(error instanceof UserError)) ctx.reportError(error);
      report(accountId, {
        [`${type}PullFailure`]: error instanceof UserError ? error.message : 'Something went wrong in the app.',
      });
      if (error.isTemporary && error.kind !== 'credential') {
        puller.failures += 1;
        const wait = Math.max(retryDelay(puller.failures), error.retryAfterMs ?? 0);
        puller.cancelRetry[type] = later(() => pullQuietly(accountId, type), wait);
      }
      throw error;
    } finally {
      report(accountId, { pulling: null, archive: null });
    }
  }

  /** Fetches what changed on the site. Callers during a pull share it; one that is cut tries again by itself. */
  function pullAccount(accountId, type = 'post') {
    if (!pullers.has(accountId))
      pullers.set(accountId, { inTurn: pLimit(1), pending: {}, cancelRetry: {}, failures: 0 });
    const puller = pullers.get(accountId);
    puller.pending[type] ??= puller.inTurn(pullNow, accountId, type, puller).finally(() => {
      puller.pending[type] = null;
    });
    return puller.pending[type];
  }

  /** For pulls that nobody asked for: the banner already tells of a site that is out of reach. */
  const pullQuietly = (accountId, type) => pullAccount(accountId, type).catch(() => {});

  return {
    wake,
    report,
    pull: pullAccount,
    pullQuietly,
    stop() {
      isStopped = true;
      cancelTimer();
      for (const { cancelRetry } of pullers.values()) Object.values(cancelRetry).forEach((cancel) => cancel());
    },
  };
}
