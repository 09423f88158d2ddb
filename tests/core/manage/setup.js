import { siteAdapter } from '../../../src/demo/site/adapter';
import { createSite } from '../../../src/demo/site';
import { manageOf } from '../../support/manageForms';
import { connectAndPull, createTestClock, createTestContext, PRO } from '../../support/testContext';

/** A Pro account on an in-memory site, over a `line` that can be cut. `line.afterReply` runs once. */
export async function managedSite() {
  const clock = createTestClock();
  const site = createSite({ url: 'https://blog.example', now: clock.now });
  const adapter = siteAdapter(site);
  const line = { isDown: false, writes: [], afterReply: null, losesWriteReply: false };
  const cut = (config) => Object.assign(new Error('Network Error'), { config });

  async function transport(config) {
    if (line.isDown) throw cut(config);
    const isWrite = config.method !== 'get';
    if (isWrite)
      line.writes.push({ method: config.method, params: config.params, body: JSON.parse(config.data ?? null) });
    const response = await adapter(config);
    const { afterReply, losesWriteReply } = line;
    line.afterReply = null;
    await afterReply?.();
    if (!isWrite || !losesWriteReply) return response;
    line.losesWriteReply = false;
    throw cut(config);
  }

  const ctx = await createTestContext({ clock, transport, entitlement: PRO });
  const accountId = await connectAndPull(ctx, { url: site.url, ...site.keys });
  return { ctx, site, line, accountId, manage: manageOf(ctx, accountId) };
}
