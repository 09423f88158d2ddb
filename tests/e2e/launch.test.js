import {
  admin,
  appUrl,
  button,
  connect,
  eventually,
  expectAccessible,
  openApp,
  postRow,
  site,
  tap,
  unique,
} from '../support/e2e';
import { expectBody, lexicalOf, paragraph, postBody } from '../support/e2e/editor';

test.each(['light', 'dark'])('a first launch in %s mode shows Setup and contacts nobody', async (colorScheme) => {
  const page = await openApp({ colorScheme, width: 320 });
  await button(page, 'Explore demo').waitFor();
  await expectAccessible(page);
  expect(page.requested.filter((url) => url.startsWith('http') && !url.startsWith(appUrl))).toEqual([]);
});

test('connecting a site brings its posts to the timeline, where they outlast a reload', async () => {
  const { title } = await admin.posts.add({ title: unique('Written on the site'), status: 'published' });
  const page = await openApp();
  await connect(page, site);
  await page.getByText(title).waitFor();
  await page.reload();
  await page.getByText(title).waitFor();
  expect(await page.getByText(title).count()).toBe(1);
});

test('the server gives the app for any route, and lets only hashed files be cached', async () => {
  const route = await fetch(`${appUrl}/share?url=https://example.com/a.html`);
  expect([route.status, route.headers.get('cache-control')]).toEqual([200, 'no-cache']);
  const [bundle] = (await route.text()).match(/\/_expo\/[^"]+\.js/);
  expect((await fetch(appUrl + bundle, { method: 'HEAD' })).headers.get('cache-control')).toContain('immutable');
  expect((await fetch(`${appUrl}/_expo/gone.js`)).status).toBe(404);
});

test('a post opens in the editor that was kept ready, with the theme of the moment', async () => {
  const lexical = lexicalOf([paragraph('Slack water')]);
  const { title } = await admin.posts.add({ title: unique('Kept ready'), lexical });
  const page = await openApp();
  await connect(page, site);
  const spare = await page.locator('iframe[title="Editor"]').elementHandle();
  await page.emulateMedia({ colorScheme: 'dark' });
  await postRow(page, title).click();
  await postBody(page).click();
  await page.keyboard.type(' at noon');
  await expectBody(page, '<p>Slack water at noon</p>');
  expect(await spare.isVisible()).toBe(true);
  expect(await postBody(page).evaluate((body) => getComputedStyle(body).colorScheme)).toBe('dark');
});

test("the browser's Back saves and closes the post, and leaves an empty editor ready", async () => {
  const page = await openApp();
  await connect(page, site);
  const frame = page.locator('iframe[title="Editor"]');
  const words = [unique('Ebb'), unique('Flood')];
  for (const typed of words) {
    await frame.waitFor({ state: 'attached' });
    await tap(page, 'New post');
    await postBody(page).click();
    await page.keyboard.insertText(typed);
    await expectBody(page, `<p>${typed}</p>`);
    await page.goBack();
    await postRow(page, typed).waitFor();
    await eventually(async () => expect(await frame.contentFrame().locator('#content').innerHTML()).toBe(''), {
      timeout: 10_000,
    });
  }
  await postRow(page, words[0]).click();
  await expectBody(page, `<p>${words[0]}</p>`);
});
