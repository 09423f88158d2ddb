import { describeOnSites, unique } from './harness';

const ROLES = ['Administrator', 'Super Editor', 'Editor', 'Author', 'Contributor'];

describeOnSites('Staff', (getSite) => {
  const clients = {};
  const users = {};
  const roleIds = {};
  const invite = (client, role, email = `${unique()}@example.com`) =>
    client.add('invites', { email, role_id: roleIds[role] });

  async function join(role) {
    const client = getSite().as(await getSite().addStaff(role));
    return [client, (await client.get('users/me')).item];
  }

  beforeAll(async () => {
    const { api, staff } = getSite();
    Object.assign(clients, { Key: api, Owner: staff });
    for (const role of ROLES) [clients[role], users[role]] = await join(role);
    for (const { id, name } of (await api.get('roles')).items) roleIds[name] = id;
  });

  const ALL = ['Key', 'Owner', ...ROLES];
  const downTo = (role) => ALL.slice(0, ALL.indexOf(role) + 1);
  const staffDownTo = (role) => downTo(role).slice(1);
  const list = (route) => (client) => client.get(route);
  const add = (name, fields) => (client) => client.add(name, { name: unique(), ...fields });

  test.each([
    ['list posts', ALL, list('posts')],
    ['read settings', ALL, list('settings')],
    ['list users', ALL, list('users')],
    ['add a page', downTo('Editor'), (client) => client.add('pages', { title: 'Page' })],
    ['add a tag', downTo('Author'), add('tags')],
    [
      'edit a tag',
      downTo('Editor'),
      async (client) => client.edit('tags', await clients.Key.make('tags', { name: unique() }), { name: 'New' }),
    ],
    ['list members', downTo('Super Editor'), list('members')],
    ['list tiers', downTo('Author'), list('tiers')],
    ['add a tier', downTo('Administrator'), add('tiers', { currency: 'usd' })],
    ['list newsletters', downTo('Author'), list('newsletters')],
    ['add a newsletter', downTo('Administrator'), add('newsletters')],
    ['list offers', downTo('Super Editor'), list('offers')],
    ['list comments', downTo('Super Editor'), list('comments')],
    ['list invites', staffDownTo('Editor'), list('invites')],
    ['invite an Author', downTo('Editor'), (client) => invite(client, 'Author')],
    ['invite an Editor', downTo('Administrator'), (client) => invite(client, 'Editor')],
    ['invite an Administrator', staffDownTo('Administrator'), (client) => invite(client, 'Administrator')],
    ['list e-mails', staffDownTo('Editor'), list('emails')],
    ['read top content', staffDownTo('Contributor'), list('stats/top-content')],
    ['read member growth', staffDownTo('Super Editor'), list('stats/member_count')],
    ['get a Social Web identity', staffDownTo('Administrator'), list('identities')],
  ])('who may %s', async (name, allowed, attempt) => {
    const outcomes = {};
    for (const role of ALL) outcomes[role] = (await attempt(clients[role])).error?.type ?? 'allowed';
    expect(outcomes).toEqual(
      Object.fromEntries(ALL.map((role) => [role, allowed.includes(role) ? 'allowed' : 'NoPermissionError'])),
    );
  });

  test.each(['Author', 'Contributor'])(
    "%s must name themself on a new post, and cannot touch another's",
    async (role) => {
      const client = clients[role];
      const theirs = await clients.Key.make('posts', { title: unique() });
      expect((await client.add('posts', { title: 'Unnamed' })).status).toBe(403);
      expect((await client.edit('posts', theirs, { title: 'Taken' })).status).toBe(403);
      expect((await client.remove('posts', theirs)).status).toBe(403);
      expect((await client.get('posts', { filter: `id:'${theirs.id}'` })).items).toHaveLength(1);
      const own = await client.make('posts', { title: unique(), authors: [{ id: users[role].id }], tags: [unique()] });
      expect(own.tags).toHaveLength(role === 'Author' ? 1 : 0);
      expect((await client.edit('posts', own, { status: 'published' })).status).toBe(role === 'Author' ? 200 : 403);
    },
  );

  test("an Editor's post is theirs by default, and the first of a post's authors is primary", async () => {
    const post = await clients.Editor.make('posts', { title: unique() });
    expect(post.primary_author.id).toBe(users.Editor.id);
    const authors = [{ id: users.Author.id }, { id: users.Editor.id }];
    expect((await clients.Key.edit('posts', post, { authors })).item).toMatchObject({
      authors,
      primary_author: authors[0],
    });
  });

  test('inviting again replaces the invite, and an existing user is refused', async () => {
    const { email } = (await invite(clients.Key, 'Author')).item;
    const { item: second } = await invite(clients.Key, 'Editor', email);
    expect((await clients.Owner.get('invites', { filter: `email:'${email}'` })).items).toMatchObject([
      { id: second.id, status: 'sent' },
    ]);
    expect((await clients.Owner.remove('invites', second)).status).toBe(204);
    expect(await invite(clients.Key, 'Author', users.Editor.email)).toMatchObject({
      status: 422,
      error: { code: 'USER_ALREADY_REGISTERED' },
    });
  });

  test('a user is edited with a token, by themself or by someone above them', async () => {
    const edit = async (by, user, changes = { bio: 'Bio' }) => (await clients[by].edit('users', user, changes)).status;
    const { item: owner } = await clients.Owner.get('users/me');
    expect([await edit('Author', users.Author), await edit('Editor', users.Author)]).toEqual([200, 200]);
    expect([
      await edit('Key', users.Author),
      await edit('Author', users.Editor),
      await edit('Administrator', owner),
    ]).toEqual([403, 403, 403]);
    expect(await edit('Owner', users.Author, { bio: 'x'.repeat(251) })).toBe(422);
    expect((await clients.Administrator.remove('users', owner)).status).toBe(403);
  });

  test("a user's role is changed, they are suspended, and on deletion their posts pass to the owner", async () => {
    const { Key: api, Owner: owner } = clients;
    const [client, user] = await join('Author');
    const post = await api.make('posts', { title: unique(), authors: [{ id: user.id }] });
    await owner.edit('users', user, { roles: [{ id: roleIds.Editor }] });
    expect(await api.read('users', user, { include: 'roles,count.posts' })).toMatchObject({
      roles: [{ name: 'Editor' }],
      count: { posts: 1 },
    });
    await owner.edit('users', user, { status: 'inactive' });
    expect((await client.get('users/me')).status).toBe(404);
    expect((await owner.remove('users', user)).status).toBe(204);
    expect(await api.read('posts', post)).toMatchObject({
      authors: [{ name: 'Lab Owner' }],
      tags: [{ name: `#${user.slug}` }],
    });
  });
});
