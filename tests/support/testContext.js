import { randomUUID } from 'node:crypto';

import { connectSite } from '../../src/commands/connect';
import { createContext } from '../../src/commands/context';
import { siteAdapter } from '../../src/demo/site/adapter';
import { createSite } from '../../src/demo/site';
import { createMemoryFiles, createMemoryPhotos } from './memoryFiles';
import { sqliteHandle } from './sqliteHandle';

export const PRO = { product: 'lifetime', active: true, expiresAt: null };

/** Time moves only when the code sleeps or a test says so. Timers are kept in `timers` and run by `advance`. */
export function createTestClock(start = Date.parse('2027-01-06T09:00:00Z')) {
  let elapsed = 0;
  const timers = new Set();
  return {
    timers,
    now: () => start + elapsed,
    elapsed: () => elapsed,
    sleep: async (ms) => void (elapsed += ms),
    schedule(task, ms) {
      const timer = { task, at: elapsed + ms };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    async advance(ms) {
      elapsed += ms;
      for (const timer of [...timers]) if (timer.at <= elapsed && timers.delete(timer)) await timer.task();
    },
  };
}

export function memoryKeychain(secrets = new Map()) {
  return {
    secrets,
    get: async (ref) => secrets.get(ref) ?? null,
    set: async (ref, secret) => void secrets.set(ref, secret),
    remove: async (ref) => void secrets.delete(ref),
  };
}

/** The real commands, engine and SQLite, on a platform that lives in memory. Any part can be replaced. */
export async function createTestContext({ entitlement = null, settings: chosen, ...parts } = {}) {
  let settings = { activeAccountId: null, aiProvider: 'device', crashReporting: true, ...chosen };
  const files = parts.files ?? createMemoryFiles();
  const billing = { entitlement, getEntitlement: async () => billing.entitlement };
  const ctx = await createContext({
    sqlite: parts.sqlite ?? sqliteHandle(),
    clock: createTestClock(),
    newId: randomUUID,
    keychain: memoryKeychain(),
    settings: { get: () => settings, update: async (changes) => void (settings = { ...settings, ...changes }) },
    billing,
    files,
    photos: createMemoryPhotos(files),
    deviceModel: { supports: () => false },
    transportFor: () => ctx.transport,
    reportedErrors: [],
    reportError: (error) => ctx.reportedErrors.push(error),
    ...parts,
  });
  return ctx;
}

/** Connects `{ url, adminKey, staffToken }` and waits for the first pull. Resolves with the account's id. */
export async function connectAndPull(ctx, { url, adminKey, staffToken }) {
  const accountId = await connectSite(ctx, { siteUrl: url, adminKey, staffToken });
  await ctx.engine.pull(accountId);
  return accountId;
}

/** A context connected to a fresh in-memory site that shares its clock. `staff` adds the owner's staff token. */
export async function connectedContext({ staff, siteOptions, ...parts } = {}) {
  const clock = parts.clock ?? createTestClock();
  const site = createSite({ url: 'https://blog.example', now: clock.now, ...siteOptions });
  const ctx = await createTestContext({ clock, transport: siteAdapter(site), ...parts });
  const staffToken = staff ? site.keys.staffToken : undefined;
  return {
    ctx,
    site,
    accountId: await connectAndPull(ctx, { url: site.url, adminKey: site.keys.adminKey, staffToken }),
  };
}
