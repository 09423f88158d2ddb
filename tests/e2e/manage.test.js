import { signToken } from '../../src/api/token';
import {
  admin,
  blockSite,
  button,
  connect,
  eventually,
  expectAccessible,
  field,
  openApp,
  postRow,
  postsWith,
  site,
  tap,
  unique,
} from '../support/e2e';
import { postBody } from '../support/e2e/editor';
import { addRealStaff } from '../contract/realStaff';

const LIFETIME = JSON.stringify({ product: 'lifetime', active: true, expiresAt: null });

/** Ghost's own client has no tiers, offers, roles or invites. */
async function request(method, route, body) {
  const headers = {
    authorization: `Ghost ${signToken(site.staffToken, Date.now())}`,
    'content-type': 'application/json',
  };
  const response = await fetch(`${site.url}/ghost/api/admin/${route}`, { method, headers, body: JSON.stringify(body) });
  return { items: Object.values(await response.json()).find(Array.isArray) };
}

const staff = {
  request,
  get: (collection) => request('GET', `${collection}/?limit=100${collection === 'posts' ? '&order=id%20desc' : ''}`),
  make: (collection, item) => request('POST', `${collection}/`, { [collection]: [item] }),
};

const onSite = async (collection, name) =>
  (await staff.get(collection)).items.filter((item) => [item.name, item.title, item.email].includes(name));

const address = () => `${unique('reader').replace(' ', '')}@example.com`;
const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const body = (page) => page.frameLocator('iframe[title="Editor"]').getByRole('textbox', { name: 'Post body' });
const answer = (page, name) => button(page.getByRole('dialog').last(), name).click();

async function openAsPro(options) {
  const page = await openApp(options);
  await page.evaluate((entitlement) => localStorage.setItem('entitlement', entitlement), LIFETIME);
  await page.reload();
  await connect(page, site, { staff: true });
  return page;
}

async function openList(title, options) {
  const page = await openAsPro(options);
  await page.getByRole('tab', { name: 'Manage' }).click();
  await row(page, title).click();
  return page;
}

async function fillAndSave(page, values, label = 'Save') {
  for (const [name, text] of Object.entries(values)) await field(page, name).fill(text);
  await tap(page, label);
  await button(page, label).waitFor({ state: 'detached' });
}

async function act(page, name, label) {
  await row(page, name).click();
  await tap(page, label);
  await answer(page, label);
  await button(page, label).first().waitFor({ state: 'detached' });
}

test('without Pro, Manage and a link into it lead to Upgrade', async () => {
  const page = await openApp();
  await connect(page, site);
  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByText('Managing your site needs Pro').waitFor();
  await page.goto('/manage/members');
  await tap(page, 'Upgrade');
  await page.getByText('Managing members needs Pro.').waitFor();
  expect(page.requested.filter((url) => url.includes('/admin/members'))).toEqual([]);
});

const PLAIN_KINDS = [
  { title: 'Tags', noun: 'tag', removal: 'Delete', left: [] },
  { title: 'Members', noun: 'member', typed: { 'E-mail address': address() }, removal: 'Delete', left: [] },
  {
    title: 'Tiers',
    noun: 'tier',
    typed: { 'Monthly price': '4,99', 'Yearly price': '49.90' },
    removal: 'Archive',
    left: [{ active: false, monthly_price: 499, yearly_price: 4990 }],
  },
  {
    title: 'Offers',
    noun: 'offer',
    typed: { Code: unique('code'), Percentage: '15' },
    removal: 'Archive',
    left: [{ status: 'archived', amount: 15 }],
  },
  { title: 'Newsletters', noun: 'newsletter', removal: 'Archive', left: [{ status: 'archived' }] },
];

test.each(PLAIN_KINDS)('$title: one is created, edited and removed', async ({ title, noun, typed, removal, left }) => {
  const [name, renamed] = [unique('A first'), unique('A second')];
  const collection = title.toLowerCase();
  const page = await openList(title, { colorScheme: removal === 'Delete' ? 'light' : 'dark' });
  await tap(page, `New ${noun}`);
  await field(page, 'Name').waitFor();
  if (noun === 'offer') await page.getByRole('radiogroup', { name: 'Tier' }).getByRole('radio').first().waitFor();
  await expectAccessible(page);
  await fillAndSave(page, { Name: name, ...typed });
  expect(await onSite(collection, name)).toHaveLength(1);
  await expectAccessible(page);

  await row(page, name).click();
  await fillAndSave(page, { Name: renamed });
  expect(await onSite(collection, renamed)).toHaveLength(1);

  await act(page, renamed, removal);
  expect(await onSite(collection, renamed)).toMatchObject(left);
});

test('an author is invited and the invitation revoked; another is edited and deleted', async () => {
  await addRealStaff({ url: site.url, staff }, 'Contributor');
  const [email, name] = [address(), unique('Renamed')];
  const page = await openList('Authors');
  await tap(page, 'Invite author');
  await choose(page, 'Editor');
  await fillAndSave(page, { 'E-mail address': email }, 'Send invitation');
  expect(await onSite('invites', email)).toHaveLength(1);
  await field(page, 'Search authors').fill(email);
  await act(page, email, 'Revoke');
  expect(await onSite('invites', email)).toEqual([]);

  await field(page, 'Search authors').fill('');
  await row(page, 'Sample Contributor').first().click();
  await fillAndSave(page, { Name: name });
  expect(await onSite('users', name)).toHaveLength(1);
  await act(page, name, 'Delete');
  expect(await onSite('users', name)).toEqual([]);
});

test('a page is written, edited and deleted through the editor and the outbox', async () => {
  const [title, retitled] = [unique('About'), unique('About us')];
  const page = await openList('Pages');
  await tap(page, 'New page');
  await field(page, 'Title').fill(title);
  await tap(page, 'Save draft');
  await eventually(async () => expect(await onSite('pages', title)).toHaveLength(1));
  await postRow(page, title).click();
  await field(page, 'Title').fill(retitled);
  await tap(page, 'Save draft');
  await eventually(async () => expect(await onSite('pages', retitled)).toHaveLength(1));
  await tap(page, `Actions for ${retitled}`);
  await tap(page, 'Delete');
  await eventually(async () => expect(await onSite('pages', retitled)).toEqual([]));
});

test('offline, the list is the saved copy and a form keeps what was typed', async () => {
  const { name } = await admin.tags.add({ name: unique('A cached') });
  const typed = unique('Typed offline');
  const page = await openList('Tags');
  await field(page, 'Search tags').fill(name);
  await row(page, name).waitFor();
  const unblock = await blockSite(page, site);
  await page.reload();
  await page.getByText('This is the copy saved on this phone.').waitFor();
  await field(page, 'Search tags').fill(name);
  await row(page, name).click();

  await field(page, 'Name').fill(typed);
  await tap(page, 'Save');
  await page.getByText('This needs a connection').waitFor();
  await button(page, 'Back').last().click();
  await tap(page, 'Keep editing');
  await unblock();
  await fillAndSave(page, {});
  expect(await onSite('tags', typed)).toHaveLength(1);
});

test('a post becomes a template, which is renamed, starts posts with its formatting, and is deleted', async () => {
  const words = unique('Heading');
  const page = await openAsPro();
  await button(page, 'New post').first().click();
  await body(page).click();
  await page.keyboard.type(`## ${words}`);
  await tap(page, 'More');
  await tap(page, 'Save as template');
  await fillAndSave(page, { 'Template name': 'Weekly' }, 'Save template');

  await page.goto('/manage/templates');
  await row(page, 'Weekly').click();
  await fillAndSave(page, { Name: 'Monthly', Tags: 'Roundup' });
  await tap(page, 'Start a post from Monthly');
  await body(page).getByRole('heading', { name: words }).waitFor();

  await page.goto('/write');
  await tap(page, 'More');
  await tap(page, 'Start from a template');
  await row(page.getByRole('dialog'), 'Monthly').click();
  await body(page).getByRole('heading', { name: words }).waitFor();
  await tap(page, 'Save draft');
  await eventually(async () => expect(await postsWith(words)).toMatchObject([{ tags: [{ name: 'Roundup' }] }]));

  await page.goto('/manage/templates');
  await act(page, 'Monthly', 'Delete');
  await page.getByText('No templates yet').waitFor();
});

test('a post gains an author and is sent as a newsletter, after a warning that the site has no mail', async () => {
  await addRealStaff({ url: site.url, staff }, 'Author');
  const newsletter = await admin.newsletters.add({ name: unique('Letter'), subscribe_on_signup: false });
  await admin.members.add({ email: address(), newsletters: [{ id: newsletter.id }] });
  const title = unique('Mailed');
  const page = await openAsPro();
  await button(page, 'New post').first().click();
  // A new post's body takes the focus once its page is up, and would get the title's words.
  await postBody(page).click();
  await field(page, 'Title').fill(title);
  await tap(page, 'Post settings');
  await page.getByRole('checkbox', { name: 'Sample Author' }).first().click();
  await page.getByRole('checkbox', { name: site.owner.name }).click();
  await tap(page, 'Done');

  await tap(page, 'Publish');
  await page.getByRole('switch', { name: 'Send as newsletter' }).click();
  await page.getByText('This site has no mail service set up').waitFor();
  await choose(page, newsletter.name);
  await choose(page, 'Free members');
  await tap(page, 'Publish now');
  await page.getByText('e-mailed to 1 subscriber.').waitFor();
  await tap(page, 'Send');

  await eventually(async () =>
    expect(await onSite('posts', title)).toMatchObject([
      {
        status: 'published',
        authors: [{ name: 'Sample Author' }, { name: site.owner.name }],
        newsletter: { id: newsletter.id },
        email_segment: 'status:free',
      },
    ]),
  );
});

test("one of the site's revisions is previewed and restored", async () => {
  const [first, second] = [unique('First title'), unique('Second title')];
  const post = await admin.posts.add({ title: first, html: '<p>Early words</p>' }, { source: 'html' });
  await admin.posts.edit({ id: post.id, updated_at: post.updated_at, title: second }, { save_revision: true });
  const page = await openAsPro();
  await tap(page, `Actions for ${second}`);
  await tap(page, 'History');
  await row(page, 'First version').click();
  await page.getByRole('dialog').getByText('Early words').waitFor();
  await tap(page, 'Restore');
  await postRow(page, first).waitFor();
  expect(await onSite('posts', second)).toHaveLength(1);
});
