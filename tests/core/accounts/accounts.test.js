import { countUnsentWork, disconnectAccount, styleAccount, switchAccount } from '../../../src/commands/accounts';
import { addStaffToken, connectSite, reconnectSite, removeStaffToken } from '../../../src/commands/connect';
import { deletePost, undoDelete } from '../../../src/commands/deletePost';
import { addImages } from '../../../src/commands/images';
import { cancelQueued } from '../../../src/commands/outbox';
import { publishPost } from '../../../src/commands/publish';
import { createDraft } from '../../../src/commands/saveEdits';
import { accounts } from '../../../src/db/accounts';
import { posts } from '../../../src/db/posts';
import { REPLIES } from '../../support/faults';
import { httpTransport } from '../../support/httpTransport';
import { startStandIn } from '../../support/standIn';
import { connectAndPull, createTestContext, PRO } from '../../support/testContext';

const ALWAYS = { times: Infinity };
let ctx, site, other;

beforeEach(async () => {
  ctx = await createTestContext({ transport: httpTransport, entitlement: PRO });
  [site, other] = await Promise.all([0, 1].map(() => startStandIn({ now: ctx.clock.now, subdir: '/blog' })));
});

afterEach(async () => {
  ctx.engine.stop();
  await Promise.all([site.close(), other.close()]);
  expect(ctx.reportedErrors).toEqual([]);
});

const connect = (form) => connectSite(ctx, { siteUrl: site.url, adminKey: site.adminKey, ...form });
const find = (id) => accounts.find(ctx.db, { id });
const titlesOn = (server) => server.site.state.posts.map(({ title }) => title);

async function wholeDatabase() {
  const tables = await ctx.db.all("SELECT name FROM sqlite_master WHERE type = 'table'");
  return JSON.stringify(await Promise.all(tables.map(({ name }) => ctx.db.all(`SELECT * FROM ${name}`))));
}

async function publish(accountId, title) {
  await publishPost(ctx, { localId: await createDraft(ctx, { accountId, fields: { title } }) });
}

describe('connecting', () => {
  test.each([
    ['a wrong key', () => ({ adminKey: other.adminKey }), 'adminKey', /does not accept/],
    ['a Content API key', () => ({ adminKey: site.contentKey }), 'adminKey', /Content API key/],
    ['a wrong token', () => ({ staffToken: other.staffToken }), 'staffToken', /does not accept/],
    ['the key twice', () => ({ staffToken: site.adminKey }), 'staffToken', /integration's key/],
    ['another kind of site', () => site.replyWith(REPLIES.htmlPage(200), ALWAYS), 'siteUrl', /not a Ghost site/],
    ['a firewall', () => site.replyWith(REPLIES.htmlPage(403), ALWAYS), 'siteUrl', /firewall/],
    ['a site that is down', () => site.replyWith(REPLIES.htmlPage(502)), 'siteUrl', /trouble answering/],
    ['no answer', () => site.dropRequest(ALWAYS), 'siteUrl', /cannot be reached/],
    ['a drop while proving', () => site.dropRequest({ path: 'posts/' }), 'siteUrl', /could not be checked/],
  ])('%s has its own message, and nothing is saved', async (_name, spoil, field, message) => {
    const { fields } = await connect(spoil()).catch((error) => error);
    expect(fields).toEqual({ [field]: expect.stringMatching(message) });
    expect(await accounts.list(ctx.db)).toEqual([]);
    expect(ctx.keychain.secrets.size).toBe(0);
  });

  test('every mistake is told at once', async () => {
    const { fields } = await connect({ siteUrl: '', adminKey: 'x', staffToken: 'y' }).catch((error) => error);
    expect(Object.keys(fields).sort()).toEqual(['adminKey', 'siteUrl', 'staffToken']);
  });

  test('swapped credentials are sorted out, and reach only the keychain', async () => {
    const account = await find(await connect({ adminKey: site.staffToken, staffToken: site.adminKey }));
    expect(await ctx.keychain.get(account.keyRef)).toBe(site.adminKey);
    expect(await ctx.keychain.get(account.staffTokenRef)).toBe(site.staffToken);
    const stored = await wholeDatabase();
    for (const key of [site.adminKey, site.staffToken]) expect(stored).not.toContain(key.split(':')[1]);
    await expect(connect()).rejects.toThrow('already connected');
  });

  test('a keychain that fails halfway keeps nothing', async () => {
    const { set } = ctx.keychain;
    ctx.keychain.set = (ref, secret) => (ref.endsWith('staff') ? Promise.reject(new Error('no')) : set(ref, secret));
    await expect(connect({ staffToken: site.staffToken })).rejects.toThrow('keychain');
    expect(ctx.keychain.secrets.size).toBe(0);
  });

  test('a staff token can be added and removed', async () => {
    const accountId = await connect();
    await expect(addStaffToken(ctx, { accountId, staffToken: site.adminKey })).rejects.toThrow("integration's key");
    await addStaffToken(ctx, { accountId, staffToken: site.staffToken });
    expect((await find(accountId)).staffUser.role).toBe('Owner');
    await removeStaffToken(ctx, { accountId });
    expect([...ctx.keychain.secrets.values()]).toEqual([site.adminKey]);
  });

  test('lost keys ask for a reconnect, to the same site, and queued work resumes', async () => {
    const accountId = await connectAndPull(ctx, site);
    ctx.keychain.secrets.clear();
    ctx.sites.forget(accountId);
    await publish(accountId, 'Waited');
    await ctx.engine.wake();
    expect((await find(accountId)).needsReconnect).toBe(true);

    const to = ({ url, adminKey }) => reconnectSite(ctx, { accountId, siteUrl: url, adminKey });
    await expect(to(other)).rejects.toThrow('not the site');
    await to(site);
    await ctx.engine.wake();
    expect(titlesOn(site)).toEqual(['Waited']);
    expect(await find(accountId)).toMatchObject({ needsReconnect: false, staffTokenRef: null });
  });
});

describe('several blogs', () => {
  test('a lapse locks the second blog, whose queued work still goes out', async () => {
    const [first, second] = [await connectAndPull(ctx, site), await connectAndPull(ctx, other)];
    other.dropRequest(ALWAYS);
    await publish(second, 'Queued');
    await ctx.engine.wake();
    ctx.billing.entitlement = { ...PRO, active: false };
    other.clearFaults();

    await expect(publish(second, 'Too late')).rejects.toMatchObject({ code: 'upgrade' });
    await publish(first, 'Still free');
    await switchAccount(ctx, { accountId: first });
    await ctx.engine.wake({ retryNow: true });
    expect(other.site.state.posts).toMatchObject([{ title: 'Queued', status: 'published' }]);
    expect(titlesOn(site)).toEqual(['Still free']);
  });

  test('after a lapse, queued work can still be called off', async () => {
    await connectAndPull(ctx, site);
    other.site.seed('posts', { title: 'Kept' });
    const accountId = await connectAndPull(ctx, other);
    other.dropRequest(ALWAYS);
    await publish(accountId, 'Withdrawn');
    await deletePost(ctx, await posts.find(ctx.db, { title: 'Kept' }));
    await ctx.engine.wake();
    ctx.billing.entitlement = { ...PRO, active: false };

    await cancelQueued(ctx, await posts.find(ctx.db, { title: 'Withdrawn' }));
    await undoDelete(ctx, await posts.find(ctx.db, { title: 'Kept' }));
    await ctx.engine.wake();
    other.clearFaults();
    await ctx.clock.advance(60_000);
    await ctx.engine.wake({ retryNow: true });
    expect(titlesOn(other)).toEqual(['Kept']);
  });

  test("Disconnect deletes one blog's rows, keys and files, and drops its late reply", async () => {
    const [kept, gone] = [await connectAndPull(ctx, site), await connectAndPull(ctx, other)];
    for (const accountId of [kept, gone]) {
      const sources = [ctx.photos.offer({ name: 'a.jpg', mime: 'image/jpeg', bytes: new Uint8Array(4) })];
      await addImages(ctx, { accountId, localId: ctx.newId(), sources });
    }
    const held = other.hold({ method: 'POST' });
    await publish(gone, 'Late words');
    await held.arrived;
    expect(await countUnsentWork(ctx, { accountId: gone })).toBe(1);

    await disconnectAccount(ctx, { accountId: gone });
    await held.release();
    await ctx.engine.wake({ retryNow: true });
    expect(await wholeDatabase()).not.toMatch(new RegExp(`${gone}|late words`, 'i'));
    expect([...ctx.keychain.secrets.values()]).toEqual([site.adminKey, site.staffToken]);
    expect(await ctx.files.list()).toEqual([expect.stringContaining(kept)]);
    expect(ctx.settings.get().activeAccountId).toBe(kept);
  });

  test('an avatar is one emoji, however many code points that takes', async () => {
    const accountId = await connect();
    for (const emoji of ['✍️', '👩🏽‍💻', '🇯🇵', '1️⃣']) {
      await styleAccount(ctx, { accountId, emoji: `${emoji} ` });
      expect((await find(accountId)).emoji).toBe(emoji);
    }
    await expect(styleAccount(ctx, { accountId, emoji: '🌿🌿' })).rejects.toThrow('one emoji');
  });
});
