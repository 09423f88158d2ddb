import {
  appUrl,
  connect,
  eventually,
  expectAccessible,
  exploreDemo,
  field,
  openApp,
  openTab,
  postRow,
  postsWith,
  see,
  site,
  tap,
  unique,
} from '../support/e2e';
import { card, paste, postBody } from '../support/e2e/editor';
import { addImages } from '../support/e2e/images';
import { tourDemo } from '../support/e2e/demoTour';

const banner = (page) => page.getByRole('button', { name: /^Demo: nothing is sent/ });
const rowOf = (page, title) => page.getByTestId('post-row').filter({ hasText: title });

const strayRequests = (page) =>
  page.requested.filter((url) => !/^(data|blob|about):/.test(url) && new URL(url).origin !== new URL(appUrl).origin);

const expectPicture = (row) =>
  eventually(async () => expect(await row.locator('img').evaluate((img) => img.naturalWidth)).toBeGreaterThan(0));

async function openDemo(options) {
  const page = await openApp(options);
  await exploreDemo(page);
  return page;
}

async function flip(page, name) {
  await banner(page).click();
  const control = page.getByRole('switch', { name });
  const was = await control.isChecked();
  await control.click();
  await page.getByRole('switch', { name, checked: !was }).waitFor();
  await tap(page, 'Close');
}

async function publish(page, title, addMore) {
  await tap(page, 'New post');
  await field(page, 'Title').fill(title);
  await postBody(page).click();
  await page.keyboard.insertText('Written in the demo.');
  await addMore?.();
  await tap(page, 'Publish');
  await tap(page, 'Publish now');
}

async function expectOnDemoSite(page, words) {
  await banner(page).click();
  await see(page, words);
  await tap(page, 'Close');
}

test('Acceptance check 12: Demo isolation', async () => {
  const title = unique('Demo only');
  const page = await openDemo();
  await publish(page, title);
  await expectOnDemoSite(page, '37 published');
  expect(strayRequests(page)).toEqual([]);

  const writes = [];
  page.on('request', (request) => ['GET', 'OPTIONS'].includes(request.method()) || writes.push(request.url()));
  await openTab(page, 'Settings');
  await tap(page, 'Connect your own blog');
  await connect(page, site);
  await banner(page).waitFor({ state: 'detached' });
  await page.getByTestId('post-row').first().waitFor();
  await field(page, 'Search').fill(title);
  await see(page, /Nothing matches/i);
  await openTab(page, 'Manage');
  await see(page, /Managing your site/);
  expect([await postsWith(title), await postsWith('Skerry'), writes]).toEqual([[], [], []]);

  await openTab(page, 'Settings');
  await tap(page, 'Explore demo');
  await postRow(page, title).waitFor();
});

test('a tour of the whole demo keeps its banner, and asks for nothing beyond the app’s own files', async () => {
  const page = await openDemo();
  await tourDemo(page, () => page.getByText('Demo: nothing is sent').waitFor());
  expect(strayRequests(page)).toEqual([]);
}, 240_000);

test('the demo’s site gets a post once after a lost reply or a spell offline, with nothing sent out', async () => {
  const page = await openDemo();
  await expectPicture(rowOf(page, 'First boat'));

  await flip(page, 'Lose the next reply');
  await publish(page, 'Sent once', () =>
    addImages(page, 'sideways-with-gps.jpg').then(() => card(page, 'image').waitFor()),
  );
  await see(page, 'the reply was lost');
  await expectOnDemoSite(page, '37 published, 1 scheduled, 3 drafts');
  await expectPicture(rowOf(page, 'Sent once'));

  await flip(page, 'Go offline');
  await see(page, 'Offline — changes saved');
  await publish(page, 'From the mooring', async () => {
    await paste(page, { html: '<p>Pasted.</p><img src="https://pictures.example/boat.jpg">' });
    await card(page, 'image').click();
    await tap(page, 'Close');
  });
  await see(page, 'Waiting to upload');
  await flip(page, 'Go offline');
  await expectOnDemoSite(page, '38 published');
  expect(strayRequests(page)).toEqual([]);
});

test('the demo outlives its tab, and is reset and removed from Settings', async () => {
  const page = await openDemo({ colorScheme: 'dark' });
  await flip(page, 'Go offline');
  await publish(page, 'Kept');
  await see(page, 'Waiting to upload');
  await page.evaluate(() => sessionStorage.clear());
  await page.reload();
  await see(page, 'Offline — changes saved');
  await flip(page, 'Go offline');
  await expectOnDemoSite(page, '37 published');
  await expectPicture(rowOf(page, 'First boat'));

  await openTab(page, 'Settings');
  await expectAccessible(page);
  await tap(page, 'Reset demo');
  await tap(page, 'Reset');
  await see(page, 'The demo is reset');
  await expectOnDemoSite(page, '36 published');
  await openTab(page, 'Settings');
  await tap(page, 'Remove demo');
  await tap(page, 'Remove');
  await field(page, 'Site URL').waitFor();
  expect(await banner(page).count()).toBe(0);
});

test('the whole timeline can be scrolled through after a start on another screen', async () => {
  const page = await openApp();
  await exploreDemo(page);
  await page.getByLabel('First download').waitFor({ state: 'detached' });
  await page.goto('/outbox');
  await page.getByTestId('post-row').first().waitFor({ state: 'attached' });
  await tap(page, 'Back');
  const seen = new Set();
  await page.mouse.move(195, 500);
  await eventually(async () => {
    await page.mouse.wheel(0, 400);
    for (const row of await page.getByTestId('post-row').allTextContents()) seen.add(row);
    expect(seen.size).toBeGreaterThan(20);
  });
});
