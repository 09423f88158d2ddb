import { describeOnSites, unique } from './harness';

describeOnSites('Members', (getSite) => {
  const add = (fields) => getSite().api.add('members', { email: `${unique()}@example.com`, ...fields });
  const make = async (fields) => (await add(fields)).item;

  test('a new member is free and gets the default newsletter, unless given none', async () => {
    const member = await make({ name: 'Sample', labels: [{ name: 'Gold Card' }] });
    expect(member).toMatchObject({
      status: 'free',
      subscribed: true,
      labels: [{ name: 'Gold Card', slug: 'gold-card' }],
      tiers: [],
      subscriptions: [],
    });
    expect(member.newsletters).toContainEqual(expect.objectContaining({ name: 'Lab Blog' }));
    expect(await make({ newsletters: [] })).toMatchObject({ subscribed: false, newsletters: [] });
  });

  test('an edit is partial, and an array replaces the whole set', async () => {
    const member = await make({ name: 'Kept', labels: [{ name: 'One' }] });
    const { item } = await getSite().api.edit('members', member, {
      note: 'Noted',
      labels: [{ name: 'Two' }],
      newsletters: [],
    });
    expect(item).toMatchObject({ name: 'Kept', note: 'Noted', labels: [{ name: 'Two' }], newsletters: [] });
  });

  test('a repeated or bad address is 422 on the email field', async () => {
    const { email } = await make();
    const exists = {
      status: 422,
      error: { property: 'email', context: expect.stringMatching(/^Member already exists/) },
    };
    expect(await add({ email })).toMatchObject(exists);
    expect(await getSite().api.edit('members', await make(), { email })).toMatchObject(exists);
    expect(await add({ email: 'no address' })).toMatchObject({ status: 422, error: { property: 'email' } });
    expect((await add({ note: 'x'.repeat(2001) })).status).toBe(422);
  });

  test.each(['name', 'note'])('a null %s is 422', async (field) => {
    expect(await add({ [field]: null })).toMatchObject({ status: 422, error: { property: field } });
  });

  test('search looks at names and addresses, not notes; filters and order apply', async () => {
    const word = unique();
    const byName = await make({
      name: `The ${word.toUpperCase()}`,
      email: `b${unique()}@example.com`,
      labels: [{ name: word }],
    });
    const byAddress = await make({ email: `a${word}@example.com` });
    await make({ note: word });
    const ids = async (params) => (await getSite().api.get('members', params)).items.map(({ id }) => id);
    expect(await ids({ search: word, order: 'email asc' })).toEqual([byAddress.id, byName.id]);
    expect(await ids({ filter: `label:${word}+status:free` })).toEqual([byName.id]);
    expect(await ids({ filter: `email:'${byAddress.email}'` })).toEqual([byAddress.id]);
    expect((await getSite().api.get('members', { filter: 'status:[' })).status).toBe(400);
  });

  test('without Stripe a tier can be given only on create', async () => {
    const { api } = getSite();
    const tiers = [{ id: (await api.get('tiers', { filter: 'type:paid+active:true' })).item.id }];
    expect((await add({ comped: true })).status).toBe(422);
    expect(await make({ tiers })).toMatchObject({ status: 'comped', tiers });
    expect((await api.edit('members', await make(), { tiers })).item.status).toBe('free');
  });

  test('deleting twice is 404', async () => {
    const { api } = getSite();
    const member = await make();
    expect([(await api.remove('members', member)).status, (await api.remove('members', member)).status]).toEqual([
      204, 404,
    ]);
  });
});

describeOnSites('Newsletters', (getSite) => {
  const COUNTS = { include: 'count.active_members,count.posts' };

  test('names are unique, and a sender must be an address', async () => {
    const { api } = getSite();
    const { name } = await api.make('newsletters', { name: unique() });
    expect(await api.add('newsletters', { name })).toMatchObject({ status: 422, error: { property: 'name' } });
    expect((await api.add('newsletters', { name: unique(), sender_email: 'nobody' })).status).toBe(422);
    expect((await api.add('newsletters', { name: unique(), sender_reply_to: 'nobody' })).status).toBe(422);
  });

  test('a new one has no subscribers unless existing members are opted in', async () => {
    const { api } = getSite();
    await api.make('members', { email: `${unique()}@example.com` });
    const counted = async (params) =>
      (await api.read('newsletters', await api.make('newsletters', { name: unique() }, params), COUNTS)).count;
    expect(await counted()).toEqual({ active_members: 0, posts: 0 });
    expect((await counted({ opt_in_existing: true })).active_members).toBeGreaterThan(0);
  });

  test('it is edited and archived, never deleted', async () => {
    const { api } = getSite();
    const newsletter = await api.make('newsletters', { name: unique() });
    const changes = {
      name: unique(),
      sender_name: 'Sender',
      sender_reply_to: 'support',
      visibility: 'paid',
      show_badge: false,
      status: 'archived',
    };
    expect((await api.edit('newsletters', newsletter, changes)).item).toMatchObject({
      ...changes,
      slug: newsletter.slug,
    });
    expect((await api.get('newsletters', { filter: `status:active+slug:${newsletter.slug}` })).items).toEqual([]);
    expect((await api.remove('newsletters', newsletter)).status).toBe(404);
  });
});
