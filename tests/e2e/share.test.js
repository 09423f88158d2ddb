import {
  blockSite,
  button,
  connect,
  eventually,
  expectAccessible,
  openApp,
  postsWith,
  site,
  tap,
  unique,
} from '../support/e2e';
import { card, postBody } from '../support/e2e/editor';

const sharePath = (values) => `/share?${new URLSearchParams(values)}`;

async function connected(options) {
  const page = await openApp(options);
  await connect(page, site);
  return page;
}

test.each(['light', 'dark'])('Acceptance check 11: Share sheet (%s, offline)', async (colorScheme) => {
  const page = await connected({ colorScheme });
  await blockSite(page, site);
  await page.goto(sharePath({ url: 'https://tides.example/today' }));
  await button(page, 'New draft').waitFor();
  await page.reload();
  await button(page, 'New draft').waitFor();
  await expectAccessible(page);
  await tap(page, 'New draft');
  await card(page, 'bookmark').getByText('tides.example').first().waitFor();

  await page.reload();
  await card(page, 'bookmark').waitFor();
  expect([await card(page, 'bookmark').count(), await button(page, 'New draft').count()]).toEqual([1, 0]);
  expect(page.requested.filter((url) => url.startsWith('https://tides.example'))).toEqual([]);
});

test('text shared before setup, and published untouched, arrives whole', async () => {
  const lines = [unique('Shared words'), '<b> & "quotes", 100% 🌊', '今日は良い天気です。'];
  const page = await openApp({ path: sharePath({ text: lines.join('\r\n\r\n') }) });
  await page.getByText('What you shared is saved').waitFor();
  await page.getByLabel('Site URL', { exact: true }).fill(site.url);
  await page.getByLabel('Admin API key', { exact: true }).fill(site.adminKey);
  await tap(page, 'Connect');
  await tap(page, 'New draft');
  await postBody(page).waitFor();
  await tap(page, 'Publish');
  await tap(page, 'Publish now');
  await eventually(async () =>
    expect(await postsWith(lines[0])).toMatchObject([{ status: 'published', plaintext: lines.join('\n\n') }]),
  );
});

test('a javascript: address is refused by name', async () => {
  const page = await connected();
  await page.goto(sharePath({ url: 'javascript:alert(1)' }));
  await page.getByText('Only web pages can become link cards').waitFor();
  expect(await button(page, 'New draft').count()).toBe(0);
});
