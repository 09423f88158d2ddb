// What the contract suite cannot ask of a real Ghost: stored state, sample content, the adapter and Social Web.
import axios from 'axios';

import { signToken } from '../../../src/api/token';
import { createSite } from '../../../src/demo/site';
import { siteAdapter } from '../../../src/demo/site/adapter';

const START = Date.parse('2027-03-10T12:00:00Z');
const MINUTE = 60_000;

let now;
let site;
const open = (options) => createSite({ url: 'https://blog.example', now: () => now, ...options });
const clientOf = (target, config) =>
  axios.create({
    adapter: siteAdapter(target),
    baseURL: `${target.url}/ghost/api/admin/`,
    headers: { Authorization: `Ghost ${signToken(target.keys.adminKey, now)}` },
    ...config,
  });

beforeEach(() => {
  now = START;
  site = open();
});

describe('The in-memory site', () => {
  test('carries on from stored state, with the same keys and growing ids', () => {
    const first = site.seed('posts', {
      title: 'Old',
      status: 'published',
      published_at: START - MINUTE,
      tags: ['Travel'],
    });
    const reopened = open({ state: JSON.parse(JSON.stringify(site.state)) });
    expect(reopened.state).toEqual(site.state);
    expect(reopened.keys).toEqual(site.keys);
    expect(reopened.call('GET', 'posts/').body.posts).toMatchObject([
      { slug: 'old', published_at: '2027-03-10T11:59:00.000Z', tags: [{ name: 'Travel' }] },
    ]);
    expect(reopened.call('POST', 'posts/', { posts: [{ title: 'New' }] }).body.posts[0].id > first.id).toBe(true);
  });

  test("refuses another site's token, and its own once it has expired", async () => {
    const client = clientOf(site, { validateStatus: null });
    const other = open({ url: 'https://other.example' });
    expect((await client.get('posts/')).status).toBe(200);
    expect((await client.get(`${other.url}/ghost/api/admin/posts/`, { adapter: siteAdapter(other) })).status).toBe(401);
    now += 5 * MINUTE;
    expect((await client.get('posts/')).data.errors[0].message).toBe('Invalid token: jwt expired');
  });

  test('sends a scheduled newsletter when its time comes', () => {
    site.seed('members', { email: 'reader@example.com' });
    const { id, updated_at } = site.seed('posts', { title: 'Letter' });
    const schedule = { status: 'scheduled', published_at: '2027-03-10T13:00:00.000Z', updated_at };
    site.call('PUT', `posts/${id}/?newsletter=default-newsletter`, { posts: [schedule] });
    const read = () => site.call('GET', `posts/${id}/`).body.posts[0];
    now += 59 * MINUTE;
    expect(read()).toMatchObject({ status: 'scheduled', email: null });
    now += 2 * MINUTE;
    expect(read()).toMatchObject({ status: 'published', updated_at: schedule.published_at, email: { email_count: 1 } });
    expect(read().email).toMatchObject({ status: 'submitted', delivered_count: 1 });
  });

  test('adds up seeded visits within the dates asked for', () => {
    const [quiet, busy] = ['Quiet', 'Busy'].map((title) => site.seed('posts', { title, status: 'published' }));
    site.seed('visits', { post_id: quiet.id, date: '2027-03-09', count: 2 });
    site.seed('visits', { post_id: quiet.id, date: '2027-01-01', count: 90 });
    for (const date of ['2027-03-01', '2027-03-10']) site.seed('visits', { post_id: busy.id, date, count: 4 });
    const stats = (route) =>
      site.call('GET', `stats/${route}/?date_from=2027-03-01&date_to=2027-03-10`, null, site.keys.staffToken).body
        .stats;
    expect(stats('top-content')).toMatchObject([
      { title: 'Busy', visits: 8 },
      { title: 'Quiet', visits: 2 },
    ]);
    expect(stats('top-posts-views').map(({ views }) => views)).toEqual([8, 2]);
  });
});

describe('The axios adapter', () => {
  test('honours params and validateStatus, and says where the request ended', async () => {
    site.seed('tags', { name: 'a+b & c' });
    const client = clientOf(site);
    const { data, request } = await client.get('tags/', { params: { filter: "name:'a+b & c'+visibility:public" } });
    expect(data.tags).toHaveLength(1);
    expect(request.responseURL).toMatch('https://blog.example/ghost/api/admin/tags/?filter=');
    await expect(client.post('tags/', { tags: [{ name: '' }] })).rejects.toMatchObject({
      isAxiosError: true,
      response: { status: 422 },
    });
  });

  test("takes React Native's file parts", async () => {
    const part = { uri: 'file:///photos/a.jpg', name: 'a.jpg', type: 'image/jpeg' };
    const form = { [Symbol.toStringTag]: 'FormData', append() {}, getAll: (field) => (field === 'file' ? [part] : []) };
    const { data } = await clientOf(site).post('images/upload/', Object.create(form));
    expect(site.state.uploads).toEqual([{ ...part, size: null, url: data.images[0].url }]);
  });

  test('an upload over the limit gets the HTML 413 of a web server', async () => {
    const form = new FormData();
    form.append('file', new Blob(['12345'], { type: 'image/png' }), 'a.png');
    const reply = await clientOf(open({ uploadLimit: 4 }), { validateStatus: null }).post('images/upload/', form);
    expect(reply).toMatchObject({ status: 413, data: expect.stringContaining('<html>') });
  });
});

describe('Social Web', () => {
  const ADA = '@ada@social.example';
  let social;
  const contents = async (route) => (await social.get(route)).data.posts.map(({ content }) => content);

  beforeEach(() => {
    const [{ token }] = site.call('GET', 'identities/', null, site.keys.staffToken).body.identities;
    social = clientOf(site, {
      baseURL: `${site.url}/.ghost/activitypub/v1/`,
      headers: { Authorization: `Bearer ${token}` },
      validateStatus: null,
    });
    site.seed('socialAccounts', { handle: ADA, name: 'Ada' });
    site.seed('socialPosts', { handle: ADA, content: '<p>Hello</p>' });
  });

  test('following an account that a search found brings its notes into the feed', async () => {
    expect((await social.get('actions/search?query=ada')).data.accounts).toMatchObject([
      { handle: ADA, followedByMe: false },
    ]);
    expect(await contents('feed/notes')).toEqual([]);
    const act = async (verb, handle = ADA) => (await social.post(`actions/${verb}/${handle}`)).status;
    expect([await act('follow'), await act('follow'), await act('follow', '@no@one.example')]).toEqual([200, 409, 404]);
    expect(await contents('feed/notes')).toEqual(['<p>Hello</p>']);
    expect((await social.get('account/me')).data).toMatchObject({ handle: '@index@blog.example', followingCount: 1 });
    expect([await act('unfollow'), await act('unfollow')]).toEqual([202, 409]);
  });

  test('replies show in the thread and notifications, and not among own posts', async () => {
    const { post } = (await social.post('actions/note', { content: 'a < b\nc' })).data;
    site.seed('socialPosts', { handle: ADA, content: '<p>Quite</p>', in_reply_to_id: site.state.socialPosts[1].id });
    const [notice] = (await social.get('notifications')).data.notifications;
    expect(notice).toMatchObject({ type: 'reply', actor: { name: 'Ada' }, inReplyTo: { id: post.id } });
    const { data: created } = await social.post(`actions/reply/${encodeURIComponent(notice.post.id)}`, {
      content: 'Thanks',
    });
    expect((await social.get(`replies/${encodeURIComponent(post.id)}`)).data.children).toMatchObject([
      { post: { id: notice.post.id }, chain: [{ id: created.object.id, authoredByMe: true }] },
    ]);
    expect(await contents('posts/me')).toEqual(['<p>a &lt; b<br>c</p>']);
    const remove = async ({ id }) => (await social.delete(`post/${encodeURIComponent(id)}`)).status;
    expect([await remove(notice.post), await remove(post), await remove(post)]).toEqual([403, 204, 400]);
  });

  test('the feed pages by cursor, newest first', async () => {
    for (const content of ['1', '2', '3']) site.seed('socialPosts', { content });
    const { posts, next } = (await social.get('feed/notes?limit=2')).data;
    expect(posts.map(({ content }) => content)).toEqual(['3', '2']);
    expect((await social.get(`feed/notes?limit=2&next=${next}`)).data).toMatchObject({
      posts: [{ content: '1' }],
      next: null,
    });
  });

  test('an expired identity and a switched-off site are told apart', async () => {
    now += 5 * MINUTE;
    expect(await social.get('account/me')).toMatchObject({ status: 403, data: { code: 'ROLE_MISSING' } });
    site.state.settings.social_web_enabled = false;
    expect(await social.get('account/me')).toMatchObject({ status: 403, data: { code: 'SITE_MISSING' } });
  });
});
