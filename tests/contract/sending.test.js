import { describeOnSites, unique } from './harness';

const FAR_AHEAD = { status: 'scheduled', published_at: '2099-01-01T00:00:00.000Z' };
const PUBLISH = { status: 'published' };

describeOnSites('Sending a newsletter', (getSite) => {
  let newsletter;
  let send;
  const label = unique();
  const draft = () => getSite().api.make('posts', { title: unique() });
  const edit = (...args) => getSite().api.edit('posts', ...args);
  const settled = (post) =>
    getSite().until(async () =>
      [(await getSite().api.read('posts', post)).email].find(({ status }) => /submitted|failed/.test(status)),
    );

  beforeAll(async () => {
    const { api } = getSite();
    newsletter = await api.make('newsletters', { name: unique(), subscribe_on_signup: false });
    send = { newsletter: newsletter.slug };
    for (const labels of [[{ name: label }], []]) {
      await api.make('members', { email: `${unique()}@example.com`, newsletters: [{ id: newsletter.id }], labels });
    }
  });

  test('publishing a draft makes one e-mail, however often the request is repeated', async () => {
    const post = await draft();
    const { item } = await edit(post, PUBLISH, send);
    expect(item).toMatchObject({
      newsletter: { id: newsletter.id },
      email_segment: 'all',
      email: { status: 'pending', email_count: 2 },
    });
    expect((await edit(post, PUBLISH, send)).item.email.id).toBe(item.email.id);
  });

  test('the member count for a segment is the number mailed', async () => {
    const filter = `newsletters.id:'${newsletter.id}'+email_disabled:0+(label:${label})`;
    expect((await getSite().api.get('members', { limit: 1, filter })).body.meta.pagination.total).toBe(1);
    expect(
      (await edit(await draft(), PUBLISH, { ...send, email_segment: `label:${label}` })).item.email.email_count,
    ).toBe(1);
  });

  test('the parameter is ignored on create, on a draft save and on a live post', async () => {
    const created = await getSite().api.make('posts', { title: unique(), ...PUBLISH }, send);
    const saved = [
      await edit(await draft(), { title: 'New' }, send),
      await edit(created, { title: 'New', ...PUBLISH }, send),
    ];
    for (const post of [created, ...saved.map(({ item }) => item)])
      expect(post).toMatchObject({ email: null, newsletter: null });
  });

  test('a schedule keeps its newsletter and sends on publishing; going back to draft clears it', async () => {
    const { item: scheduled } = await edit(await draft(), FAR_AHEAD, send);
    expect(scheduled).toMatchObject({ email: null, newsletter: { id: newsletter.id } });
    expect((await edit(scheduled, { ...PUBLISH, published_at: null })).item.email.email_count).toBe(2);
    const { item: other } = await edit(await draft(), FAR_AHEAD, send);
    expect((await edit(other, { status: 'draft' })).item.newsletter).toBeNull();
  });

  test('a newsletter cannot be added to a post that is already scheduled', async () => {
    const { item: scheduled } = await edit(await draft(), FAR_AHEAD);
    expect((await edit(scheduled, FAR_AHEAD, send)).item.newsletter).toBeNull();
  });

  test('email_only gives the status "sent", even when nothing is sent', async () => {
    const only = { ...PUBLISH, email_only: true };
    const { item } = await edit(await draft(), only, send);
    expect(item).toMatchObject({
      status: 'sent',
      url: `${getSite().url}/email/${item.uuid}/`,
      email: { email_count: 2 },
    });
    expect((await edit(await draft(), only)).item).toMatchObject({ status: 'sent', email: null });
    expect((await edit(await draft(), { ...FAR_AHEAD, email_only: true })).status).toBe(422);
    expect((await edit(await draft(), { status: 'sent' })).item.status).toBe('published');
  });

  test('a bad newsletter or segment leaves the post a draft', async () => {
    const { api } = getSite();
    const post = await draft();
    const archived = await api.make('newsletters', { name: unique(), status: 'archived' });
    expect(await edit(post, PUBLISH, { newsletter: 'unknown' })).toMatchObject({
      status: 500,
      error: { type: 'EmailError' },
    });
    expect((await edit(post, FAR_AHEAD, { newsletter: 'unknown' })).status).toBe(400);
    expect((await edit(post, PUBLISH, { newsletter: archived.slug })).status).toBe(400);
    expect((await edit(post, PUBLISH, { ...send, email_segment: 'none' })).status).toBe(400);
    expect((await api.read('posts', post)).status).toBe('draft');
  });

  test('an e-mail to nobody ends submitted, and republishing does not send it again', async () => {
    const { item: post } = await edit(await draft(), PUBLISH, { ...send, email_segment: 'status:-free' });
    const email = await settled(post);
    expect(email).toMatchObject({ status: 'submitted', email_count: 0 });
    const { item: unpublished } = await edit(post, { status: 'draft' });
    expect((await edit(unpublished, PUBLISH, send)).item.email).toMatchObject({ id: email.id, status: 'submitted' });
    expect((await getSite().staff.request('PUT', `emails/${email.id}/retry/`)).status).toBe(400);
  });

  test('with no mail set up the post is published and its e-mail fails; only staff can retry it', async () => {
    const { api, staff } = getSite();
    const email = await settled((await edit(await draft(), PUBLISH, send)).item);
    expect(email).toMatchObject({ status: 'failed', error: expect.any(String) });
    expect((await api.get(`emails/${email.id}`)).status).toBe(403);
    expect((await staff.request('PUT', `emails/${email.id}/retry/`)).item).toMatchObject({
      id: email.id,
      status: 'pending',
    });
  });
});
