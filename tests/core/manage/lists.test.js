import { disconnectAccount } from '../../../src/commands/accounts';
import { countRecipients } from '../../../src/commands/newsletters';
import { managedSite } from './setup';

const emailsOf = (members) => members.map((member) => member.email);
const newestFirst = (site) => emailsOf(site.state.members).reverse();

async function withMembers(count) {
  const managed = await managedSite();
  for (let index = 0; index < count; index += 1) {
    managed.site.seed('members', { email: `m${index}@example.com`, created_at: 1e12 + Math.floor(index / 7) * 1000 });
  }
  return managed;
}

test('a long list is fetched a page at a time, and a delete between pages skips nobody', async () => {
  const { manage, site } = await withMembers(250);
  let page = await manage.fetch('members');
  expect([page.total, (await manage.cached('members')).length]).toEqual([250, 100]);
  await manage.apply('members', site.state.members.at(-1).id, 'Delete');
  while (page.next) page = await manage.fetch('members', { after: page.next });
  expect(emailsOf(await manage.cached('members'))).toEqual(newestFirst(site));
});

test('a page drops what the site no longer has, and leaves later pages alone', async () => {
  const { manage, site } = await withMembers(150);
  await manage.fetch('members', { after: (await manage.fetch('members')).next });
  site.state.members.splice(140, 1);
  await manage.fetch('members');
  expect(emailsOf(await manage.cached('members'))).toEqual(newestFirst(site));
});

test('a search reaches past the cache, and offline it looks in the cache without accents', async () => {
  const { manage, site, line } = await withMembers(150);
  site.state.members[0].name = 'José 100%';
  await manage.fetch('members');
  expect(emailsOf(await manage.list('members', { search: ' José  100% ' }))).toEqual(['m0@example.com']);
  expect(emailsOf(await manage.list('members', { search: 'jose' }))).toEqual(['m0@example.com']);
  line.isDown = true;
  await expect(manage.fetch('members')).rejects.toMatchObject({ kind: 'unreachable' });
  expect(emailsOf(await manage.cached('members', { search: '%' }))).toEqual(['m0@example.com']);
  expect(await manage.cached('members')).toHaveLength(101);
});

test('a short list is replaced whole, in the order of its names', async () => {
  const { manage, site } = await managedSite();
  for (const name of ['zebra', 'Émile', 'gone', 'apple pie', 'Apple']) site.seed('tags', { name });
  await manage.fetch('tags');
  site.state.tags = site.state.tags.filter((tag) => tag.name !== 'gone');
  expect((await manage.list('tags')).map((tag) => tag.name)).toEqual(['Apple', 'apple pie', 'Émile', 'zebra']);
});

test('a slow list does not undo what was saved while it was on its way', async () => {
  const { ctx, manage, site, line } = await managedSite();
  const { id } = site.seed('tags', { name: 'Old' });
  line.afterReply = async () => {
    await ctx.clock.sleep(5);
    await manage.edit('tags', id, { name: 'New' });
    await manage.create('tags', { name: 'Second' });
  };
  expect((await manage.list('tags')).map((tag) => tag.name)).toEqual(['New', 'Second']);
});

test('a reply for a blog that has been disconnected is dropped', async () => {
  const { ctx, accountId, manage, line } = await withMembers(1);
  line.afterReply = () => disconnectAccount(ctx, { accountId });
  await expect(manage.fetch('members')).rejects.toBeDefined();
  expect(await ctx.db.all('SELECT * FROM resources')).toEqual([]);
});

test('without Pro neither the site nor the cache is read', async () => {
  const { ctx, manage } = await withMembers(1);
  const form = await manage.open('tags');
  ctx.billing.entitlement = null;
  for (const use of [() => manage.fetch('members'), () => manage.cached('templates'), () => form.save({ name: 'x' })]) {
    await expect(use()).rejects.toMatchObject({ code: 'upgrade' });
  }
});

test('the number of recipients is unknown offline', async () => {
  const { ctx, accountId, site, line } = await withMembers(3);
  const count = () =>
    countRecipients(ctx, { accountId, newsletter: { id: site.state.newsletters[0].id, segment: 'all' } });
  expect(await count()).toBe(3);
  line.isDown = true;
  expect(await count()).toBeNull();
});

test('a further page keeps the items already read, and an edit replaces only its own', async () => {
  const { manage } = await withMembers(150);
  const memory = {};
  const { next } = await manage.fetch('members');
  const first = await manage.cached('members', { memory });
  await manage.fetch('members', { after: next });
  await manage.edit('members', first[3].id, { name: 'Ada' });
  const all = await manage.cached('members', { memory });
  expect(all).toEqual(await manage.cached('members'));
  expect(first.filter((member, index) => member !== all[index])).toEqual([first[3]]);
});
