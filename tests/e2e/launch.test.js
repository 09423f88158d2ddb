import { admin, appUrl, button, connect, expectAccessible, openApp, postRow, site, unique } from '../support/e2e';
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
