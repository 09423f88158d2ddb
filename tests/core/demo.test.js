import { keepMine } from '../../src/commands/conflicts';
import {
  countOnDemoSite,
  editOnDemoSite,
  readDemoSwitches,
  removeDemo,
  resetDemo,
  setDemoLosesReply,
  setDemoOffline,
  startDemo,
} from '../../src/commands/demo';
import { requireAccount } from '../../src/commands/gates';
import { addImages, cleanUpImages, imageUri } from '../../src/commands/images';
import { holdPost } from '../../src/commands/openEditors';
import { readPost } from '../../src/commands/openPost';
import { publishPost, sendPost } from '../../src/commands/publish';
import { createDraft, saveEdits } from '../../src/commands/saveEdits';
import { readTraffic } from '../../src/commands/traffic';
import { DAY } from '../../src/constants/timing';
import { assetIdOf, assetSrc, bodyFrom, imageNode, paragraphsFrom, summarize } from '../../src/content';
import { posts } from '../../src/db/posts';
import { createSite } from '../../src/demo/site';
import { siteAdapter } from '../../src/demo/site/adapter';
import { attachDemo } from '../../src/runtime/demo';
import { sqliteHandle } from '../support/sqliteHandle';
import { connectAndPull, createTestClock, createTestContext, memoryKeychain } from '../support/testContext';

const pictureFile = (name) => require.resolve(`../../assets/demo/${name}.jpg`);

let ctx;
let accountId;
let sqlite;
let keychain;
let realSite;
let network;

/** Starts the app's process again over the same storage, with an empty keychain. */
async function launch({ clock, files } = { clock: createTestClock() }, pictureSource = pictureFile) {
  keychain = memoryKeychain();
  ctx = await createTestContext({
    ...(files && { files }),
    sqlite,
    clock,
    keychain,
    transport: network,
    transportFor: (account) => (account.isDemo ? ctx.demo.transportFor(account) : network),
  });
  attachDemo(ctx, pictureSource);
}

async function restart() {
  await ctx.engine.wake();
  ctx.engine.stop();
  await launch(ctx);
}

const rows = (where) => posts.list(ctx.db, { accountId, ...where });
const titled = async (title) => (await rows({ title }))[0];
const held = () => countOnDemoSite(ctx, { accountId });
const onSite = async (title) =>
  (await ctx.demo.host().open(accountId)).site.state.posts.filter((post) => post.title === title);
const connectRealBlog = () => connectAndPull(ctx, { url: realSite.url, adminKey: realSite.keys.adminKey });

async function settle() {
  await ctx.engine.wake({ retryNow: true });
  await ctx.clock.advance(2000);
  await ctx.engine.wake({ retryNow: true });
}

async function publish(title) {
  const lexical = bodyFrom(paragraphsFrom('A few words.'));
  const localId = await createDraft(ctx, { accountId, fields: { title, lexical } });
  await publishPost(ctx, { localId });
  await settle();
  return localId;
}

beforeEach(async () => {
  sqlite = sqliteHandle();
  realSite = createSite({ now: () => ctx.clock.now(), url: 'https://blog.example', state: createSite().state });
  network = jest.fn(siteAdapter(realSite));
  await launch();
  accountId = await startDemo(ctx);
});

afterEach(() => expect(ctx.reportedErrors).toEqual([]));

test('the sample blog covers the 18 months up to today, and every picture in it is on the phone', async () => {
  const all = await rows();
  expect(await held()).toEqual({ published: 36, scheduled: 1, drafts: 3 });
  expect(all).toHaveLength(40);
  const ages = all
    .filter(({ status }) => status === 'published')
    .map((post) => (ctx.clock.now() - post.publishAt) / DAY);
  expect([Math.floor(Math.min(...ages)), Math.floor(Math.max(...ages))]).toEqual([1, 541]);
  expect(all.filter(({ syncState }) => syncState !== 'clean')).toEqual([]);

  await cleanUpImages(ctx, { startedAt: ctx.clock.now() + 400 * DAY });
  const pictures = new Set(all.map(({ thumbnail }) => thumbnail).filter(Boolean));
  expect(pictures.size).toBe(8);
  for (const src of pictures) expect(await imageUri(ctx, { assetId: assetIdOf(src) })).toMatch(/\.jpg$/);
  expect(network).not.toHaveBeenCalled();
});

test('two taps make one demo', async () => {
  await removeDemo(ctx);
  const [first, second] = await Promise.all([startDemo(ctx), startDemo(ctx)]);
  expect(second).toBe(first);
});

test('the site and the switches survive a restart, with no key in the keychain or the database', async () => {
  await publish('Before');
  await setDemoOffline(ctx, { accountId, isOffline: true });
  await publish('Waiting');
  expect(keychain.secrets.size).toBe(0);
  await restart();

  expect(await readDemoSwitches(ctx, { accountId })).toEqual({ isOffline: true, losesReply: false });
  await settle();
  expect(await onSite('Waiting')).toEqual([]);
  await setDemoOffline(ctx, { accountId, isOffline: false });
  await settle();
  await ctx.engine.pull(accountId);
  expect(await held()).toMatchObject({ published: 38 });
  expect(await rows({ syncState: 'clean' })).toHaveLength(42);
  expect(await requireAccount(ctx, accountId)).toMatchObject({ needsReconnect: false });

  const stored = JSON.stringify(await ctx.db.all('SELECT * FROM demo_site JOIN accounts ON id = accountId'));
  for (const { secret } of (await ctx.demo.host().open(accountId)).site.state.apiKeys)
    expect(stored).not.toContain(secret);
});

test('a lost reply is lost once, and leaves one post even across a restart', async () => {
  await setDemoLosesReply(ctx, { accountId, losesReply: true });
  await ctx.engine.pull(accountId);
  const localId = await createDraft(ctx, { accountId, fields: { title: 'Once' } });
  await publishPost(ctx, { localId });
  await restart();
  expect([await onSite('Once'), await titled('Once')]).toMatchObject([[{ status: 'draft' }], { remoteId: null }]);
  expect(await readDemoSwitches(ctx, { accountId })).toMatchObject({ losesReply: false });

  await settle();
  expect(await onSite('Once')).toMatchObject([{ status: 'published' }]);
});

test('an edit on the site leads to a conflict, and Keep mine settles it', async () => {
  const { localId, ...edit } = await editOnDemoSite(ctx, { accountId });
  expect(edit).toMatchObject({ label: 'First boat', addedLine: true, isOpen: false });
  await restart();
  await ctx.engine.pull(accountId);
  await sendPost(ctx, { localId });
  await settle();
  expect(await titled('First boat')).toMatchObject({ syncState: 'conflict' });

  await keepMine(ctx, { localId });
  await settle();
  expect(summarize((await onSite('First boat'))[0].lexical).plaintext).toMatch(/bat\.\nAdded on this phone[^\n]*$/);
});

test('the edit falls on the open post, even one just published, and leaves the writer’s own changes alone', async () => {
  const localId = await createDraft(ctx, { accountId, fields: { title: 'Mine' } });
  await publishPost(ctx, { localId });
  await settle();
  const lexical = bodyFrom(paragraphsFrom('Typed here.'));
  holdPost(ctx, localId, { flush: () => saveEdits(ctx, { localId, patch: { lexical } }).then(() => true) });
  expect(await editOnDemoSite(ctx, { accountId })).toMatchObject({ localId, isOpen: true, addedLine: false });
  await sendPost(ctx, { localId });
  await settle();
  expect(await readPost(ctx, { localId })).toMatchObject({ syncState: 'conflict', fields: { lexical } });
});

test('a sample post with a picture updates without uploading it', async () => {
  const { localId } = await titled('In defence of mud');
  const { lexical } = (await readPost(ctx, { localId })).fields;
  await saveEdits(ctx, { localId, patch: { lexical: lexical.replace('Visitors', 'Guests') } });
  await sendPost(ctx, { localId });
  await settle();
  expect((await onSite('In defence of mud'))[0].lexical).toBe(lexical.replace('Visitors', 'Guests'));
  expect(await ctx.files.list()).toHaveLength(8);
});

test('a published photo still shows once the phone has cleared its own copy', async () => {
  const localId = await createDraft(ctx, { accountId, fields: { title: 'Photo' } });
  const bytes = Uint8Array.of(1, 2, 3);
  const { images } = await addImages(ctx, { accountId, localId, sources: [ctx.photos.offer({ bytes })] });
  const src = assetSrc(images[0].id);
  await saveEdits(ctx, { localId, patch: { lexical: bodyFrom([imageNode({ src })]), featureImage: src } });
  await publishPost(ctx, { localId });
  await settle();
  await restart();
  await ctx.db.write((tx) => tx.run('DELETE FROM versions'));
  await cleanUpImages(ctx, { startedAt: ctx.clock.now() + 400 * DAY });

  const { thumbnail, ...post } = await titled('Photo');
  expect(post).toMatchObject({ siteStatus: 'published', syncState: 'clean' });
  expect(await imageUri(ctx, { assetId: images[0].id })).toBeNull();
  expect(await ctx.files.readUri(await imageUri(ctx, { assetId: assetIdOf(thumbnail) }))).toEqual(bytes);
});

test('time passes in the demo: its scheduled post goes live, and traffic reaches today', async () => {
  await ctx.clock.advance(200 * DAY);
  await restart();
  await ctx.engine.pull(accountId);
  expect(await titled('The biggest tide of the year')).toMatchObject({ status: 'published' });
  expect((await readTraffic(ctx, { accountId, days: 7 })).visits.topContent).toHaveLength(10);
});

test('the demo leaves room for the free blog, and grants it nothing', async () => {
  const blogId = await connectRealBlog();
  await expect(requireAccount(ctx, accountId, { pro: 'Scheduling', write: true })).resolves.toBeTruthy();
  await expect(requireAccount(ctx, blogId, { pro: 'Scheduling' })).rejects.toMatchObject({ code: 'upgrade' });
  await expect(editOnDemoSite(ctx, { accountId: blogId })).rejects.toThrow('only in the demo');
  await expect(setDemoOffline(ctx, { accountId: blogId, isOffline: true })).rejects.toThrow('only in the demo');
});

test('Reset brings back the sample blog, with work waiting and the switches on', async () => {
  await publish('Mine');
  await setDemoOffline(ctx, { accountId, isOffline: true });
  await publish('Waiting');
  accountId = await resetDemo(ctx);

  expect(ctx.settings.get().activeAccountId).toBe(accountId);
  expect(await readDemoSwitches(ctx, { accountId })).toEqual({ isOffline: false, losesReply: false });
  expect(await posts.list(ctx.db)).toHaveLength(40);
  expect(await ctx.files.list()).toHaveLength(8);
});

test('Remove leaves no row or file of the demo, and shows the real blog', async () => {
  const blogId = await connectRealBlog();
  await startDemo(ctx);
  await publish('Mine');
  await removeDemo(ctx);

  expect(ctx.settings.get().activeAccountId).toBe(blogId);
  expect([await ctx.files.list(), keychain.secrets.size]).toEqual([[], 1]);
  for (const { name } of await ctx.db.all("SELECT name FROM sqlite_master WHERE type = 'table'")) {
    expect(JSON.stringify(await ctx.db.all(`SELECT * FROM ${name}`))).not.toMatch(
      new RegExp(`${accountId}|Skerry`, 'i'),
    );
  }
  expect(realSite.state.posts).toEqual([]);
});

test('the demo opens even when its pictures cannot be read', async () => {
  await removeDemo(ctx);
  await launch(ctx, () => 'missing.jpg');
  accountId = await startDemo(ctx);
  expect(await rows()).toHaveLength(40);
  expect(ctx.reportedErrors.splice(0)).toHaveLength(8);
});
