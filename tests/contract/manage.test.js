import { connectSite } from '../../src/commands/connect';
import { fetchList, readList } from '../../src/commands/manage/lists';
import { SITE_SETUP } from '../../src/commands/manage/siteSetup';
import { countRecipients } from '../../src/commands/newsletters';
import { readRevisions } from '../../src/commands/revisions';
import { summarize } from '../../src/content';
import { systemClock } from '../../src/utils/clock';
import { startFaultyProxy } from '../support/faultyProxy';
import { httpTransport } from '../support/httpTransport';
import { manageOf, refusalOf } from '../support/manageForms';
import { createTestContext, PRO } from '../support/testContext';
import { describeOnSites, lexicalOf, unique } from './harness';

describeOnSites("Manage's commands", (getSite) => {
  const contexts = [];
  let proxy, ctx, accountId, manage;

  async function connect(credentials) {
    const context = await createTestContext({ transport: httpTransport, clock: systemClock, entitlement: PRO });
    contexts.push(context);
    const id = await connectSite(context, { siteUrl: proxy.url, ...credentials });
    return { ctx: context, accountId: id, manage: manageOf(context, id) };
  }

  const named = async (kind, name) => (await manage.list(kind)).filter((item) => (item.email ?? item.name) === name);
  const address = () => `${unique()}@example.com`;

  beforeAll(async () => {
    const { url, adminKey, staffToken } = getSite();
    proxy = await startFaultyProxy({ target: url });
    ({ ctx, accountId, manage } = await connect({ adminKey, staffToken }));
  });

  afterAll(async () => {
    contexts.forEach((each) => each.engine.stop());
    await proxy.close();
  });

  const NEW_ITEMS = {
    tags: () => ({ name: unique(`O'Brien "100%" a\\b_`) }),
    members: () => ({ email: `${unique()}+o'x@example.com` }),
    tiers: () => ({ name: unique(), monthly_price: '4,99', yearly_price: '49' }),
    offers: () => ({ name: unique(), code: unique('Code '), percent: '10' }),
    newsletters: () => ({ name: unique() }),
    authors: () => ({ email: address() }),
  };

  test.each(Object.keys(NEW_ITEMS))('%s: a create whose reply is lost makes one item', async (kind) => {
    const typed = NEW_ITEMS[kind]();
    const form = await manage.open(kind);
    const creates = () => proxy.requests.filter((request) => request.method === 'POST').length;
    const before = creates();
    proxy.dropReply({ method: 'POST' });
    expect((await refusalOf(form.save(typed))).root).toMatch(/may have been made/);
    await form.save(typed);
    expect(await named(kind, typed.email ?? typed.name)).toHaveLength(1);
    expect(creates()).toBe(before + 1);
  });

  test('a tier keeps its prices, benefits and trial, and is archived and restored', async () => {
    const name = unique();
    await manage.create('tiers', { name, currency: 'eur', monthly_price: '4,99', yearly_price: '1.299,00' });
    const [{ id }] = await named('tiers', name);
    await manage.edit('tiers', id, { benefits: 'One\r\n\r\nTwo ', trial_days: '7', isOffered: false });
    await manage.apply('tiers', id, 'Archive');
    expect(await named('tiers', name)).toMatchObject([
      {
        currency: 'EUR',
        monthly_price: 499,
        yearly_price: 129900,
        benefits: ['One', 'Two'],
        trial_days: 7,
        active: false,
      },
    ]);
    await manage.edit('tiers', id, { trial_days: '', benefits: '', description: 'Words' });
    await manage.edit('tiers', id, { description: '' });
    await manage.apply('tiers', id, 'Restore');
    expect(await named('tiers', name)).toMatchObject([
      { active: true, visibility: 'none', trial_days: 0, benefits: [], description: null },
    ]);
  });

  test('the free tier can be edited', async () => {
    const description = unique();
    const { id } = (await manage.list('tiers')).find((tier) => tier.type === 'free');
    await manage.edit('tiers', id, { description });
    expect((await getSite().api.read('tiers', { id })).description).toBe(description);
  });

  test.each([
    [
      { type: 'fixed', discount: '0,50', duration: 'repeating', months: '3' },
      { amount: 50, duration_in_months: 3 },
    ],
    [
      { type: 'trial', days: '14', cadence: 'year' },
      { amount: 14, duration: 'trial', cadence: 'year' },
    ],
  ])('an offer is made from %j, reworded and archived', async (terms, expected) => {
    const name = unique();
    await manage.create('offers', { name, code: name, display_title: 'Old', ...terms });
    const [{ id }] = await named('offers', name);
    await manage.edit('offers', id, { display_title: '', display_description: 'New' });
    await manage.apply('offers', id, 'Archive');
    expect(await named('offers', name)).toMatchObject([
      { ...expected, display_title: '', display_description: 'New', status: 'archived' },
    ]);
  });

  test("the site's refusals land on their fields", async () => {
    const { api, staff } = getSite();
    const [taken, other] = [
      await api.make('members', { email: address() }),
      await api.make('members', { email: address() }),
    ];
    expect((await refusalOf(manage.edit('members', other.id, { email: taken.email }))).email).toMatch(/already exists/);

    const code = unique();
    await manage.create('offers', { name: unique(), code, percent: '5' });
    expect((await refusalOf(manage.create('offers', { name: unique(), code, percent: '5' }))).code).toMatch(/unique/);

    const [first, second] = [
      await api.make('newsletters', { name: unique() }),
      await api.make('newsletters', { name: unique() }),
    ];
    expect((await refusalOf(manage.edit('newsletters', second.id, { name: first.name }))).name).toMatch(/same name/);

    const { email } = (await staff.get('users/me')).item;
    expect((await refusalOf(manage.create('authors', { email }))).email).toMatch(/already registered/);
  });

  test('a member is labelled, unsubscribed, found and deleted', async () => {
    const email = address();
    await manage.create('members', { email: ` Ada <${email}> `, name: 'Ada', labels: 'vip, early,' });
    const [made] = await manage.list('members', { search: email.slice(0, 9).toUpperCase() });
    expect(made.labels.map(({ name }) => name).sort()).toEqual(['early', 'vip']);
    expect(made.newsletters).not.toEqual([]);
    await manage.edit('members', made.id, { newsletters: [], name: '', labels: '' });
    expect(await named('members', email)).toMatchObject([{ newsletters: [], labels: [], name: null }]);
    await manage.apply('members', made.id, 'Delete');
    expect(await named('members', email)).toEqual([]);
  });

  test('paging by cursor gives each item once, in the order of the site, even within one second', async () => {
    const label = unique();
    const made = [];
    for (const day of ['01', '03', '03', '03', '02']) {
      const member = { email: address(), labels: [{ name: label }], created_at: `2020-01-${day}T10:00:00.000Z` };
      made.push(await getSite().api.make('members', member));
    }
    const source = { kind: 'labelled', collection: 'members', params: { limit: 2, filter: `label:${label}` } };
    let page = { next: undefined };
    while (page.next !== null) page = await fetchList(ctx, { accountId, source, after: page.next });
    const inOrder = (await getSite().api.get('members', { filter: `label:${label}`, order: 'created_at desc,id desc' }))
      .items;
    expect(inOrder).toHaveLength(made.length);
    expect((await readList(ctx, { accountId, source })).map(({ id }) => id)).toEqual(inOrder.map(({ id }) => id));
  });

  test('an author is edited, promoted, suspended and deleted, and their role is told what it may not do', async () => {
    const staffToken = await getSite().addStaff('Author');
    const { id } = (await getSite().as(staffToken).get('users/me')).item;
    const author = (await connect({ adminKey: staffToken })).manage;
    await author.edit('authors', id, { bio: 'By myself' });
    expect((await refusalOf(author.create('members', { email: address() }))).root).toMatch(/not allowed.*Super Editor/);

    const form = await manage.open('authors', id);
    await form.save({ name: 'Renamed', role: form.form.lists.roles.find((role) => role.name === 'Editor').id });
    await manage.apply('authors', id, 'Suspend');
    const find = async () => (await manage.list('authors')).find((item) => item.id === id);
    expect(await find()).toMatchObject({
      name: 'Renamed',
      bio: 'By myself',
      status: 'inactive',
      roles: [{ name: 'Editor' }],
    });
    await manage.apply('authors', id, 'Reactivate');
    await manage.apply('authors', id, 'Delete');
    expect(await find()).toBeUndefined();
  });

  test('the key alone invites but edits nobody, and the token revokes', async () => {
    const keyOnly = (await connect({ adminKey: getSite().adminKey })).manage;
    const email = address();
    await keyOnly.create('authors', { email });
    const [user] = await keyOnly.list('authors');
    await expect(keyOnly.edit('authors', user.id, { name: 'No' })).rejects.toThrow(/staff token/);
    const [invite] = await named('authors', email);
    await manage.apply('authors', invite.id, 'Revoke');
    expect(await named('authors', email)).toEqual([]);
  });

  test("a newsletter's settings are saved, and its recipients counted", async () => {
    const name = unique();
    await manage.create('newsletters', { name, subscribe_on_signup: false, sender_reply_to: 'replies@example.com' });
    const [{ id }] = await named('newsletters', name);
    await getSite().api.make('members', { email: address(), newsletters: [{ id }] });
    const count = (segment) => countRecipients(ctx, { accountId, newsletter: { id, segment } });
    expect([await count('all'), await count('status:free'), await count('status:-free')]).toEqual([1, 1, 0]);
    await manage.edit('newsletters', id, { visibility: 'paid', sender_reply_to: '', sender_name: 'Desk' });
    expect(await count('all')).toBe(0);
    await manage.apply('newsletters', id, 'Archive');
    expect(await named('newsletters', name)).toMatchObject([
      { status: 'archived', sender_name: 'Desk', sender_reply_to: 'newsletter', subscribe_on_signup: false },
    ]);
  });

  test('a site without mail says so', async () => {
    await fetchList(ctx, { accountId, source: SITE_SETUP });
    expect(await readList(ctx, { accountId, source: SITE_SETUP })).toMatchObject([{ canMail: false }]);
  });

  test("revisions come newest first, with the site's own addresses spelled out", async () => {
    const { api, url, wait } = getSite();
    const cover = `${url}/content/images/cover.jpg`;
    const lexical = JSON.stringify({
      root: { type: 'root', version: 1, children: [{ type: 'image', version: 1, src: cover }] },
    });
    const post = await api.make('posts', { title: '', lexical, feature_image: cover });
    await wait(10);
    await api.edit('posts', post, { title: 'Second', lexical: lexicalOf('Later') }, { save_revision: true });
    await ctx.engine.pull(accountId, 'post');
    const { localId } = await ctx.db.get('SELECT localId FROM posts WHERE remoteId = ?', [post.id]);
    const revisions = await readRevisions(ctx, { localId });
    expect(revisions[0].fields.title).toBe('Second');
    expect(revisions.at(-1).fields).toMatchObject({ title: '', featureImage: cover });
    expect(summarize(revisions.at(-1).fields.lexical).firstImage).toBe(cover);
  });
});
