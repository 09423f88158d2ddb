import { versionFromSite } from '../../src/api/postMapping';
import { readPost } from '../../src/commands/openPost';
import { publishPost } from '../../src/commands/publish';
import { createDraft, saveEdits } from '../../src/commands/saveEdits';
import { listOps } from '../../src/db/outbox';
import { posts } from '../../src/db/posts';
import { httpTransport } from './httpTransport';
import { body, textOf } from './postText';
import { startStandIn } from './standIn';
import { connectAndPull, createTestClock, createTestContext, PRO } from './testContext';

export { body, textOf };

const started = [];
afterEach(() => Promise.all(started.splice(0).map((close) => close())));

/** The real commands and engine against the stand-in over HTTP, on one test clock. `seed(site)` runs before connecting. */
export async function startBlog({ seed, standIn: options, ...parts } = {}) {
  const clock = createTestClock();
  const standIn = await startStandIn({ now: clock.now, ...options });
  const { site } = standIn;
  seed?.(site);
  const ctx = await createTestContext({ clock: { ...clock }, transport: httpTransport, entitlement: PRO, ...parts });
  const accountId = await connectAndPull(ctx, { url: standIn.url, adminKey: standIn.adminKey });
  await ctx.engine.wake();
  standIn.requests.length = 0;
  started.push(async () => {
    ctx.engine.stop();
    await standIn.close();
    expect(ctx.reportedErrors).toEqual([]);
  });

  const onSite = () =>
    site.call('GET', 'posts/?formats=lexical,mobiledoc&limit=100&order=id%20asc').body.posts.map(versionFromSite);
  const blog = {
    ctx,
    clock,
    site,
    standIn,
    accountId,
    onSite,
    ops: () => listOps(ctx.db, accountId),
    rows: () => posts.list(ctx.db, { accountId }),
    post: (localId) => readPost(ctx, { localId }),
    pull: () => ctx.engine.pull(accountId),
    retry: () => ctx.engine.wake({ retryNow: true }),
    writes: () => standIn.requests.filter(({ method }) => method !== 'GET'),
    draft: (title, text = 'Some words.', fields = {}) =>
      createDraft(ctx, { accountId, fields: { title, lexical: body(text), ...fields } }),
    edit: (localId, patch) => saveEdits(ctx, { localId, patch }),
    /** Runs a command on a post, then lets the outbox do what it can. */
    async tap(command, localId, args) {
      await command(ctx, { localId, ...args });
      await ctx.engine.wake();
    },
    async published(...content) {
      const localId = await blog.draft(...content);
      await blog.tap(publishPost, localId);
      standIn.requests.length = 0;
      return localId;
    },
    /** Someone at Ghost Admin changes the site's first post, a little later. */
    async editOnSite(values, { id, updatedAt } = onSite()[0]) {
      await clock.sleep(2000);
      expect(site.call('PUT', `posts/${id}/`, { posts: [{ ...values, updated_at: updatedAt }] }).status).toBe(200);
      await clock.sleep(2000);
    },
  };
  return blog;
}
