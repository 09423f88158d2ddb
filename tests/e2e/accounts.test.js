import GhostAdminApi from '@tryghost/admin-api';

import { startGhost, stopGhost } from '../../scripts/ghost-lab/lab.cjs';
import {
  button,
  connect,
  eventually,
  expectAccessible,
  field,
  openApp,
  openTab,
  postsWith,
  site,
  tap,
  unique,
} from '../support/e2e';
import { postBody } from '../support/e2e/editor';
import { startFaultyProxy } from '../support/faultyProxy';

const SECOND_PORT = 2373;

let second;
let secondAdmin;

beforeAll(async () => {
  second = await startGhost({ port: SECOND_PORT, subdir: '/blog' });
  secondAdmin = new GhostAdminApi({ url: second.url, key: second.adminKey, version: 'v6.0' });
});
afterAll(() => stopGhost({ port: SECOND_PORT }));

const visible = (page, words) => page.getByText(words).filter({ visible: true });

test('each mistake at setup has its own message, and a pasted admin page of a subdirectory connects', async () => {
  const page = await openApp();
  async function refused(siteUrl, key, message) {
    await field(page, 'Site URL').fill(siteUrl);
    await field(page, 'Admin API key').fill(key);
    await tap(page, 'Connect');
    await page.getByText(message).waitFor();
  }
  await refused(second.url, site.adminKey, /does not accept this/);
  await refused(second.url, second.contentKey, /Content API key/);
  await refused(new URL(page.url()).origin, second.adminKey, /not a Ghost site/);
  await expectAccessible(page);

  await connect(page, { url: ` LOCALHOST:${SECOND_PORT}/blog/ghost/#/posts `, adminKey: ` ${second.adminKey}\t` });
  await page.getByText('Coming soon').waitFor();
});

test('with two sites, nothing of one shows in or is sent to the other, even when switching during an upload', async () => {
  const proxy = await startFaultyProxy({ target: site.url });
  try {
    const [mine, theirs] = [unique('For the first'), unique('On the second')];
    await secondAdmin.posts.add({ title: theirs, status: 'published' });
    const page = await openApp();
    await page.evaluate(() =>
      localStorage.setItem('entitlement', '{"product":"lifetime","active":true,"expiresAt":null}'),
    );
    await page.reload();
    await connect(page, { ...site, url: proxy.url });

    const create = proxy.hold({ method: 'POST' });
    await button(page, 'New post').first().click();
    await postBody(page).click();
    await page.keyboard.insertText(mine);
    await tap(page, 'Publish');
    await tap(page, 'Publish now');
    await create.arrived;

    await openTab(page, 'Settings');
    await page.getByRole('button', { name: 'Add blog' }).click();
    await connect(page, second);
    await visible(page, theirs).waitFor();
    await create.release();
    await eventually(async () => expect(await postsWith(mine)).toMatchObject([{ status: 'published' }]));
    expect(await page.getByText(mine).count()).toBe(0);
    expect((await secondAdmin.posts.browse()).map(({ title }) => title).sort()).toEqual(['Coming soon', theirs]);
    expect(
      JSON.stringify(
        proxy.requests.map(
          ({ headers }) => headers.authorization && atob(headers.authorization.slice(6).split('.')[0]),
        ),
      ),
    ).not.toContain(second.adminKey.split(':')[0]);

    await openTab(page, 'Settings');
    await expectAccessible(page);
    await page.getByRole('radio', { name: new RegExp(`localhost:${new URL(site.url).port}`) }).click();
    await openTab(page, 'Timeline');
    await visible(page, mine).waitFor();
    expect(await page.getByText(theirs).count()).toBe(0);
  } finally {
    await proxy.close();
  }
});
