import { connectSite } from '../../src/commands/connect';
import { accounts } from '../../src/db/accounts';
import http from '../../src/platform/http';
import { phone } from '../support/app/phone';
import { REPLIES } from '../support/faults';
import { startStandIn } from '../support/standIn';
import { createTestContext } from '../support/testContext';

let ctx, admin, front;

beforeEach(async () => {
  await phone.wipe();
  ctx = await createTestContext(http);
  [admin, front] = await Promise.all([0, 1].map(() => startStandIn({ now: ctx.clock.now })));
});

afterEach(() => {
  ctx.engine.stop();
  return Promise.all([admin.close(), front.close()]);
});

test('a redirect to a separate admin host is followed once, unsigned', async () => {
  front.replyWith(REPLIES.redirect(`${admin.url}/ghost/api/admin/site/`));
  const id = await connectSite(ctx, { siteUrl: front.url, adminKey: admin.adminKey });
  await ctx.engine.pull(id);
  expect((await accounts.find(ctx.db, { id })).adminUrl).toBe(admin.url);
  expect(front.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
});

test('a silent http address names plain http as a cause', async () => {
  phone.setOnline(false);
  const connecting = connectSite(ctx, { siteUrl: admin.url, adminKey: admin.adminKey });
  await expect(connecting).rejects.toThrow('plain http, which phones refuse');
});

test('a public http address is only ever asked over https', async () => {
  phone.setOnline(false);
  const connecting = connectSite(ctx, { siteUrl: 'http://blog.example', adminKey: admin.adminKey });
  await expect(connecting).rejects.toThrow('unencrypted');
  expect(phone.requests.map(({ url }) => url)).toEqual(['https://blog.example/ghost/api/admin/site/']);
});
