import { createClient } from '../api/client';
import { SiteError } from '../api/siteError';
import { SECOND } from '../constants/timing';
import { accounts } from '../db/accounts';

const WRITE_SPACING = SECOND + 50;

/** Keeps one connection for each account: its client, and what it has learned since the app started. */
export function createSites(ctx) {
  const connections = new Map();

  const needReconnect = (id) =>
    ctx.db.write((tx) => accounts.update(tx, { id, needsReconnect: false }, { needsReconnect: true }));

  function noteOutcome(id, signal, error) {
    if (signal.aborted) return;
    ctx.engine.report(id, {
      problem: ['unreachable', 'intercepted', 'moved', 'clock'].includes(error?.kind) ? error.kind : null,
    });
    if (error?.kind === 'credential') needReconnect(id).catch(ctx.reportError);
  }

  async function connect(account, { signal }) {
    const secret = (ref) => ref && ctx.keychain.get(ref);
    const [adminKey, staffToken] = await Promise.all([secret(account.keyRef), secret(account.staffTokenRef)]);
    if (!adminKey && !staffToken) {
      await needReconnect(account.id);
      throw new SiteError('credential');
    }
    const transport = await ctx.transportFor(account);
    const onOutcome = (error) => noteOutcome(account.id, signal, error);
    const client = createClient({
      adminUrl: account.adminUrl,
      adminKey,
      staffToken,
      transport,
      clock: ctx.clock,
      onOutcome,
    });
    client.defaults.signal = signal;
    const seen = new Map();
    return {
      client,
      transport,
      deadLinks: new Set(),
      noteSeen({ id, updatedAt }) {
        if (seen.get(id)?.updatedAt !== updatedAt) seen.set(id, { updatedAt, at: ctx.clock.elapsed() });
      },
      timeUntilWritable: ({ id }) => Math.ceil(seen.get(id).at + WRITE_SPACING - ctx.clock.elapsed()),
    };
  }

  return {
    /** `{ account, client, ... }`. The client signs for this account's site only. */
    async of(account) {
      if (!connections.has(account.id)) {
        const controller = new AbortController();
        connections.set(account.id, { controller, ready: connect(account, controller) });
      }
      try {
        return { ...(await connections.get(account.id).ready), account };
      } catch (error) {
        // A locked phone may refuse the keychain now and allow it later.
        connections.delete(account.id);
        throw error;
      }
    },
    /** Ends the account's requests and drops its credentials from memory. */
    forget(accountId) {
      connections.get(accountId)?.controller.abort();
      connections.delete(accountId);
    },
  };
}
