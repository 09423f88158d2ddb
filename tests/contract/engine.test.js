import { addImages } from '../../src/commands/images';
import { readPost } from '../../src/commands/openPost';
import { publishPost, schedulePost, sendPost } from '../../src/commands/publish';
import { createDraft, saveEdits } from '../../src/commands/saveEdits';
import { appendBlocks, assetSrc, imageNode, paragraphsFrom, summarize } from '../../src/content';
import { posts } from '../../src/db/posts';
import { systemClock } from '../../src/utils/clock';
import { OLD_MOBILEDOC as mobiledoc } from '../fixtures/oldPost';
import { httpTransport } from '../support/httpTransport';
import { body } from '../support/postText';
import { connectAndPull, createTestContext, PRO } from '../support/testContext';
import { readFileSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { describeOnSites } from './harness';

describeOnSites('the sync engine', (getSite) => {
  let ctx;
  let name;

  beforeEach(async () => {
    ctx = await createTestContext({ transport: httpTransport, clock: systemClock });
    name = `engine${randomUUID().slice(0, 8)}`;
  });
  afterEach(() => ctx.engine.stop());

  /** Taps, waits for the outbox, and gives the post as the phone has it from the site's last reply. */
  async function send(command, localId, args) {
    await command(ctx, { localId, ...args });
    await ctx.engine.wake();
    const post = await readPost(ctx, { localId });
    expect([post.syncState, post.failure, ctx.reportedErrors]).toEqual(['clean', null, []]);
    return { ...post.fields, status: post.siteStatus, text: summarize(post.fields.lexical).plaintext };
  }

  test('saves a draft, renames it, and publishes it with an image and a hashtag', async () => {
    const accountId = await connectAndPull(ctx, getSite());
    const localId = await createDraft(ctx, { accountId, fields: { title: `${name} first`, lexical: body('Words.') } });
    await send(sendPost, localId);
    await saveEdits(ctx, { localId, patch: { title: `${name} second` } });
    expect(await send(sendPost, localId)).toMatchObject({ slug: `${name}-second`, status: 'draft' });

    const sources = [ctx.photos.offer({ bytes: readFileSync('tests/fixtures/sideways-with-gps.jpg') })];
    const [{ id }] = (await addImages(ctx, { accountId, localId, sources })).images;
    const lexical = appendBlocks(body('Words.'), [imageNode({ src: assetSrc(id) }), ...paragraphsFrom(`#${name}`)]);
    await saveEdits(ctx, { localId, patch: { lexical } });
    expect(await send(publishPost, localId)).toMatchObject({
      slug: `${name}-second`,
      status: 'published',
      text: 'Words.',
      tags: [{ name }],
    });
    expect((await posts.find(ctx.db, { localId })).thumbnail).toMatch(/^http.*\/content\/images\//);
  });

  test.each([
    ['follows a new title', {}, true, true],
    ['stays if someone chose it', { slug: 'chosen' }, true, false],
    ['stays without a staff token', {}, false, false],
  ])('the address of a draft with a non-Latin title %s', async (_outcome, fields, isStaff, follows) => {
    const { api, url, adminKey, staffToken } = getSite();
    const title = `Привет, мир / 日本語? ${name}`;
    const draft = await api.make('posts', { title, lexical: body('Words.'), ...fields });
    await connectAndPull(ctx, { url, adminKey, staffToken: isStaff ? staffToken : undefined });
    const { localId } = await posts.find(ctx.db, { title });
    await saveEdits(ctx, { localId, patch: { title: `${name} renamed` } });
    expect(await send(sendPost, localId)).toMatchObject({
      title: `${name} renamed`,
      slug: follows ? `${name}-renamed` : draft.slug,
    });
  });

  test('publishes a page and updates it', async () => {
    ctx.billing.entitlement = PRO;
    const accountId = await connectAndPull(ctx, getSite());
    const localId = await createDraft(ctx, {
      accountId,
      type: 'page',
      fields: { title: name, lexical: body('About.') },
    });
    expect(await send(publishPost, localId)).toMatchObject({ slug: name, status: 'published' });
    await saveEdits(ctx, { localId, patch: { lexical: body('About us.') } });
    expect(await send(sendPost, localId)).toMatchObject({ text: 'About us.' });
  });

  test('keeps the newsletter of a post scheduled on the site, until the writer switches it off', async () => {
    const { api } = getSite();
    const inHours = (hours) => Math.ceil(Date.now() / 1000) * 1000 + hours * 3_600_000;
    const draft = await api.make('posts', { title: name, lexical: body('Words.') });
    const { item: newsletter } = await api.get('newsletters', { filter: 'status:active' });
    const schedule = { status: 'scheduled', email_only: true, published_at: new Date(inHours(24)).toISOString() };
    expect((await api.edit('posts', draft, schedule, { newsletter: newsletter.slug })).status).toBe(200);
    ctx.billing.entitlement = PRO;
    await connectAndPull(ctx, getSite());
    const { localId } = await posts.find(ctx.db, { title: name });

    const { keepsMailing } = await readPost(ctx, { localId });
    await send(schedulePost, localId, { publishAt: inHours(48), keepsMailing });
    expect(await api.read('posts', draft)).toMatchObject({
      status: 'scheduled',
      email_only: true,
      newsletter: { id: newsletter.id },
    });
    await send(publishPost, localId);
    expect(await api.read('posts', draft)).toMatchObject({ status: 'published', email_only: false, email: null });
  });

  test('changes the tags, and then the body, of an old mobiledoc post', async () => {
    await getSite().api.make('posts', { title: name, status: 'published', mobiledoc });
    await connectAndPull(ctx, getSite());
    const { localId } = await posts.find(ctx.db, { title: name });
    await saveEdits(ctx, { localId, patch: { tags: [{ name, on: true }] } });
    expect(await send(sendPost, localId)).toMatchObject({ text: 'Old words.', tags: [{ name }] });
    await saveEdits(ctx, { localId, patch: { lexical: body('New words.') } });
    expect(await send(sendPost, localId)).toMatchObject({ text: 'New words.', status: 'published' });
  });
});
