import {
  admin,
  blockSite,
  button,
  connect,
  eventually,
  expectAccessible,
  field,
  openApp,
  postsWith,
  site,
  tap,
  unique,
} from '../support/e2e';
import { lexicalOf, openBlank, openPost, paragraph, postBody } from '../support/e2e/editor';
import { startFaultyProxy } from '../support/faultyProxy';

async function write(page, { title, lines }) {
  await postBody(page).click();
  for (const [index, line] of lines.entries()) {
    if (index) await page.keyboard.press('Enter');
    await page.keyboard.insertText(line);
  }
  if (title) await field(page, 'Title').fill(title);
}

async function publish(page) {
  await tap(page, 'Publish');
  await tap(page, 'Publish now');
}

const thePublished = (words) =>
  eventually(async () => {
    const posts = await postsWith(words);
    expect(posts.map(({ status }) => status)).toEqual(['published']);
    return posts[0];
  });

const text = (page, words) => page.getByText(words, { exact: true }).filter({ visible: true }).first();

test('Acceptance check 1: Offline publish', async () => {
  const title = unique('Offline');
  const page = await openBlank();
  const unblock = await blockSite(page, site);
  await write(page, { title, lines: ['Written with no network.'] });
  await publish(page);
  await text(page, 'Waiting to upload').waitFor();
  await page.reload();
  await text(page, 'Waiting to upload').waitFor();
  await text(page, 'Offline — changes saved').waitFor();
  expect(await postsWith(title)).toEqual([]);

  await page.context().setOffline(true);
  await unblock();
  await page.context().setOffline(false);
  expect(await thePublished(title)).toMatchObject({ plaintext: 'Written with no network.', codeinjection_foot: null });
  await button(page, 'View on site').waitFor();
});

test.each([
  ['create', 'POST'],
  ['publishing update', 'PUT'],
])('Acceptance check 2: Lost reply, to the %s', async (_name, method) => {
  const proxy = await startFaultyProxy({ target: site.url });
  try {
    const title = unique('Lost reply');
    const page = await openApp();
    await connect(page, { ...site, url: proxy.url });
    await button(page, 'New post').first().click();
    proxy.dropReply({ method });
    await write(page, { title, lines: ['Sent once.'] });
    await publish(page);
    await eventually(() =>
      expect(proxy.requests.find((request) => request.method === method)?.status).toBeLessThan(300),
    );
    await page.reload();

    const post = await thePublished(title);
    expect([post.slug, post.codeinjection_foot]).toEqual([title.toLowerCase().replace(/ /g, '-'), null]);
    await page.goto('/outbox');
    await text(page, 'Nothing is waiting').waitFor();
    expect(proxy.requests.filter((request) => request.method !== 'GET').map((request) => request.method)).toEqual([
      'POST',
      'PUT',
    ]);
  } finally {
    await proxy.close();
  }
});

test('Acceptance check 3: Hashtags to tags', async () => {
  const title = unique('Hashtags');
  const page = await openBlank();
  await write(page, { title, lines: ['A day out.', '#travel #notes'] });
  await tap(page, 'Publish');
  await page.getByText('#travel #notes leave the end of the text').waitFor();
  await tap(page, 'Publish now');
  const post = await thePublished(title);
  expect([post.tags.map(({ slug }) => slug), post.html]).toEqual([['travel', 'notes'], '<p>A day out.</p>']);
});

test('Acceptance check 4: Untitled note', async () => {
  const words = unique('A note');
  const line = `${words} that runs on for rather more than the sixty characters shown.`;
  const page = await openBlank();
  await write(page, { lines: [line] });
  await publish(page);
  expect(await thePublished(words)).toMatchObject({ title: '(Untitled)', plaintext: line });
  await page.getByText(line.slice(0, 60)).filter({ visible: true }).waitFor();
  expect(await page.getByText('(Untitled)').count()).toBe(0);
});

test('paragraphs, markup-like text, emoji and Japanese arrive as typed', async () => {
  const title = unique('<b> & "quotes" 🌊');
  const page = await openBlank();
  await write(page, { title, lines: ['<b> & "quotes"', 'Family 👩‍👩‍👧 and 🌊', '今日は良い天気です。'] });
  await publish(page);
  const post = await thePublished(title);
  expect([post.title, post.html]).toEqual([
    title,
    '<p>&lt;b&gt; &amp; "quotes"</p><p>Family 👩‍👩‍👧 and 🌊</p><p>今日は良い天気です。</p>',
  ]);
});

test.each([
  ['Keep mine', 'light', 'Original. Mine.', "The site's version, from a conflict", 'Theirs.'],
  ["Take site's", 'dark', 'Theirs.', 'Your version, from a conflict', 'Original. Mine.'],
])('Acceptance check 10: Conflict, then %s', async (choice, colorScheme, winner, entry, loser) => {
  const { page, post } = await openPost([paragraph('Original.')], { fields: { status: 'draft' }, colorScheme });
  await postBody(page).click();
  await page.keyboard.press('Control+End');
  await page.keyboard.type(' Mine.');
  await eventually(() => expect(Date.now() - Date.parse(post.updated_at)).toBeGreaterThan(1100));
  await admin.posts.edit({ id: post.id, updated_at: post.updated_at, lexical: lexicalOf([paragraph('Theirs.')]) });
  await publish(page);

  await text(page, 'Conflict').click();
  await button(page, "Take site's").waitFor();
  expect(await page.getByTestId('changed-theirs').allTextContents()).toEqual(['Theirs.']);
  await expectAccessible(page);
  await tap(page, choice);
  await eventually(async () =>
    expect((await postsWith(post.title)).map(({ plaintext }) => plaintext)).toEqual([winner]),
  );

  await text(page, post.title).click();
  await tap(page, 'More');
  await text(page, 'History').click();
  await text(page, entry).click();
  await text(page, loser).waitFor();
  await expectAccessible(page);
  await tap(page, 'Restore');
  await postBody(page).getByText(loser).waitFor();
});

test('a post opens as stored and then shows what the site has since', async () => {
  const { page, post } = await openPost([paragraph('Original.')]);
  await tap(page, 'Back');
  await eventually(() => expect(Date.now() - Date.parse(post.updated_at)).toBeGreaterThan(1100));
  await admin.posts.edit({ id: post.id, updated_at: post.updated_at, lexical: lexicalOf([paragraph('Newer.')]) });
  await text(page, post.title).click();
  await postBody(page).getByText('Newer.').waitFor();
  expect(await page.getByText('Edits not published').count()).toBe(0);
});

test('an autosaved draft is there after a reload, and was not sent', async () => {
  const title = unique('Autosaved');
  const page = await openBlank();
  await write(page, { title, lines: ['Not sent.'] });
  await page.waitForURL(/write\/.+/);
  await page.reload();
  await postBody(page).getByText('Not sent.').waitFor();
  expect([await field(page, 'Title').inputValue(), await postsWith(title)]).toEqual([title, []]);
});

test('leaving a queued post with new edits asks which version to send', async () => {
  const title = unique('Queued');
  const page = await openBlank();
  const unblock = await blockSite(page, site);
  await write(page, { title, lines: ['First.'] });
  await publish(page);
  await text(page, title).click();
  await postBody(page).getByText('First.').click();
  await page.keyboard.press('End');
  await page.keyboard.type(' Second.');
  await tap(page, 'Back');
  await tap(page, 'Send this version');

  await text(page, 'Waiting to upload').click();
  await button(page, 'Retry now').waitFor();
  await expectAccessible(page);
  await unblock();
  await page.reload();
  expect((await thePublished(title)).plaintext).toBe('First. Second.');
});

test('post settings and tags reach the site', async () => {
  const title = unique('Settings');
  const slug = unique('chosen').replace(' ', '-');
  const page = await openBlank({ width: 320 });
  await write(page, { title, lines: ['Words about #boats here.'] });
  await tap(page, 'Post settings');
  await field(page, 'Excerpt').fill('In short.');
  await field(page, 'Address').fill(slug);
  await page.getByRole('radio', { name: 'Members', exact: true }).click();
  await page.getByRole('switch', { name: 'Featured' }).click();
  await expectAccessible(page);
  await tap(page, 'Done');
  await tap(page, 'Tags: boats');
  await tap(page, 'Remove boats');
  await postBody(page).getByText('Words about boats here.').waitFor();
  await field(page, 'Tag name').waitFor({ state: 'detached' });
  await tap(page, 'Add tag');
  await field(page, 'Tag name').fill('#Harbour life, tides');
  await tap(page, 'Done');
  await publish(page);
  const post = await thePublished(title);
  expect(post).toMatchObject({ slug, custom_excerpt: 'In short.', visibility: 'members', featured: true });
  expect(post.tags.map(({ name }) => name)).toEqual(['Harbour life', 'tides']);
});

test('a delete can be undone, and otherwise reaches the site', async () => {
  const { page, post } = await openPost([paragraph('Short-lived.')]);
  const remove = async () => {
    await tap(page, 'More');
    await text(page, 'Delete').click();
  };
  await remove();
  await tap(page, 'Undo');
  await text(page, post.title).click();
  expect(await postsWith(post.title)).toHaveLength(1);
  await remove();
  await eventually(async () => expect(await postsWith(post.title)).toEqual([]));
});
