import { signToken } from '../../src/api/token';
import {
  admin,
  blockSite,
  button,
  connect,
  expectAccessible,
  field,
  openApp,
  openTab,
  see,
  site,
  tap,
  unique,
} from '../support/e2e';
import { startStandIn } from '../support/standIn';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function openAsStaff(target, options) {
  const page = await openApp(options);
  await connect(page, target, { staff: true });
  return page;
}

describe('on a real Ghost', () => {
  /** Ghost's own client has no comments. */
  async function comments(query, body) {
    const response = await fetch(`${site.url}/ghost/api/admin/comments/${query}`, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Ghost ${signToken(site.adminKey, Date.now())}`, 'content-type': 'application/json' },
      body: body && JSON.stringify({ comments: [body] }),
    });
    return (await response.json()).comments;
  }

  test('a comment is hidden, approved and deleted without Pro', async () => {
    const words = unique('Nice');
    const post = await admin.posts.add({ title: unique('Commented'), status: 'published' });
    const member = await admin.members.add({ email: `${words.replace(' ', '')}@example.com`, name: 'Sample Reader' });
    await comments('', { post_id: post.id, member_id: member.id, html: `<p>${words} &lt;b&gt;</p>` });
    const statuses = async () => (await comments(`?filter=post_id:'${post.id}'`)).map(({ status }) => status);

    const page = await openAsStaff(site);
    await tap(page, 'Comments');
    const card = page.getByTestId('comment').filter({ hasText: `${words} <b>` });
    await tap(card, 'Hide');
    await button(card, 'Approve').waitFor();
    expect(await statuses()).toEqual(['hidden']);
    await expectAccessible(page);

    await choose(page, 'Reported');
    await see(page, 'Nothing is reported');
    await choose(page, 'Hidden');
    await tap(card, 'Approve');
    await card.waitFor({ state: 'hidden' });
    expect(await statuses()).toEqual(['published']);

    await choose(page, 'All');
    await tap(card, 'Delete');
    await tap(page, 'Delete comment');
    await card.waitFor({ state: 'hidden' });
    expect(await statuses()).toEqual([]);
  });

  test('a site with no analytics and no Social Web service says so', async () => {
    const page = await openAsStaff(site, { colorScheme: 'dark' });
    await openTab(page, 'Stats');
    await see(page, 'This site does not count visits');
    await see(page, /^[\d,]+ members?$/);
    await openTab(page, 'Social');
    await see(page, 'Social Web is not available');
    await expectAccessible(page);
    expect(await page.getByText(/Reconnect needed|Offline/).count()).toBe(0);
  });

  test('a link does not get past the need for a staff token', async () => {
    const page = await openApp();
    await connect(page, site);
    for (const path of ['/comments', '/people', '/thread?id=https://social.example/1']) {
      await page.goto(path);
      await see(page, 'This needs a staff token');
    }
  });
});

describe('Social Web on the stand-in', () => {
  const handle = '@ada@social.example';
  let standIn;

  beforeEach(async () => {
    standIn = await startStandIn();
    standIn.site.seed('socialAccounts', { handle, name: 'Ada', avatarUrl: 'https://social.example/ada.png' });
    standIn.site.seed('socialPosts', { handle, content: '<p>Lunch?</p><img src="https://social.example/a.png">' });
  });

  afterEach(() => standIn.close());

  test('follow, read, reply and unfollow, with nothing loaded from strangers', async () => {
    const page = await openAsStaff(standIn);
    await openTab(page, 'Social');
    await tap(page, 'Find people');
    await field(page, 'Search accounts').fill('ada');
    await tap(page, `Follow ${handle}`);
    await button(page, `Unfollow ${handle}`).waitFor();
    await tap(page, 'Back');
    await see(page, 'Lunch?');
    await expectAccessible(page);

    await tap(page, 'Reply');
    await tap(page, 'Write a reply');
    await field(page, 'Your reply').fill('At noon');
    await tap(page, 'Post reply');
    await tap(page, 'Post publicly');
    await page.getByTestId('note').getByText('At noon').waitFor();
    await tap(page, 'Back');
    await button(page, '1 reply').waitFor();

    await tap(page, 'People');
    await tap(page, `Unfollow ${handle}`);
    await button(page, `Follow ${handle}`).waitFor();
    expect(standIn.site.state.socialAccounts[0].followedByMe).toBe(false);
    expect(page.requested.filter((url) => new URL(url).hostname === 'social.example')).toEqual([]);
  });

  test('a failed note keeps its words across a restart, and the feed is there offline', async () => {
    standIn.site.state.socialAccounts[0].followedByMe = true;
    const page = await openAsStaff(standIn);
    await openTab(page, 'Social');
    await see(page, 'Lunch?');
    const unblock = await blockSite(page, standIn);
    await field(page, 'Your note').fill('Low tide at six');
    await tap(page, 'Post note');
    await tap(page, 'Post publicly');
    await see(page, 'Your words are kept');

    await page.reload();
    await see(page, 'This is the copy saved on this phone');
    await see(page, 'Lunch?');
    expect(await field(page, 'Your note').inputValue()).toBe('Low tide at six');
    await unblock();
    await tap(page, 'Post note');
    await page.getByTestId('note').getByText('Low tide at six').waitFor();
    expect(standIn.site.state.socialPosts).toHaveLength(2);
  });
});
