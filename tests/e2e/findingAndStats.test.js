import GhostAdminApi from '@tryghost/admin-api';

import { startGhost, stopGhost } from '../../scripts/ghost-lab/lab.cjs';
import { blockSite, button, connect, eventually, expectAccessible, openApp, tap } from '../support/e2e';
import { lexicalOf, paragraph } from '../support/e2e/editor';

// Totals need a site that no other test adds to.
const PORT = 2374;
const ZONE = 'Pacific/Auckland';
const LAST_YEAR = new Date().getFullYear() - 1;

const words = (count) => Array.from({ length: count }, (_, index) => `w${index}`).join(' ');
const POSTS = [
  // Still March in UTC, and already April on the phone.
  { title: 'Month end', text: words(265), tags: ['Tides'], at: `${LAST_YEAR}-03-31T20:00:00Z` },
  { title: 'Long read', text: words(1200), tags: ['Tides', 'Birds'], at: `${LAST_YEAR}-04-10T01:00:00Z` },
  { title: 'Breakfast', text: 'Un Café à 100% 東京', tags: ['Food'], at: `${LAST_YEAR}-07-01T01:00:00Z` },
  { title: 'Older', text: words(266), tags: ['Tides'], at: `${LAST_YEAR - 1}-06-01T01:00:00Z` },
  { title: 'Unfinished', text: words(500), tags: ['Birds'] },
];

let site;
let admin;

beforeAll(async () => {
  site = await startGhost({ port: PORT });
  admin = new GhostAdminApi({ url: site.url, key: site.adminKey, version: 'v6.0' });
  for (const { id } of await admin.posts.browse()) await admin.posts.delete({ id });
  for (const { title, text, tags, at } of POSTS) {
    await admin.posts.add({
      title,
      tags,
      lexical: lexicalOf([paragraph(text)]),
      status: at ? 'published' : 'draft',
      published_at: at,
    });
  }
  await admin.pages.add({ title: 'A page', status: 'published', lexical: lexicalOf([paragraph(words(900))]) });
});
afterAll(() => stopGhost({ port: PORT }));

/** Everything after the first pull happens with the site out of reach. */
async function pulledThenOffline(options) {
  const page = await openApp({ timezoneId: ZONE, ...options });
  await connect(page, site);
  await expectTitles(page, POSTS.map(({ title }) => title).sort(), { sorted: true });
  await blockSite(page, site);
  return page;
}

function expectTitles(page, titles, { sorted } = {}) {
  const byPlace = (rows) =>
    rows.map((row) => [row.getBoundingClientRect().top, row.textContent]).sort((a, b) => a[0] - b[0]);
  return eventually(async () => {
    const rows = await page.getByTestId('post-row').filter({ visible: true }).evaluateAll(byPlace);
    const shown = rows.map(([, text]) => POSTS.find(({ title }) => text.includes(title)).title);
    expect(sorted ? shown.sort() : shown).toEqual(titles);
  });
}

/** Worked out from the text that Ghost itself renders, with none of the app's code. */
async function figuresFromGhost(isInRange) {
  const posts = await admin.posts.browse({ filter: 'status:published', formats: 'plaintext' });
  const counts = posts.filter(isInRange).map(({ plaintext }) => plaintext.trim().split(/\s+/).length);
  const sum = (values) => values.reduce((total, value) => total + value, 0);
  return [
    `Posts published: ${counts.length},`,
    `Words: ${sum(counts).toLocaleString('en-US')},`,
    `Reading time: ${sum(counts.map((count) => Math.ceil(count / 265)))} min,`,
    `Average post: ${Math.round(sum(counts) / counts.length)},`,
  ];
}

test('the statistics equal figures worked out from the real site, and lead to their posts', async () => {
  const page = await pulledThenOffline();
  const expectFigures = async (figures) => {
    for (const name of figures) await page.getByRole('group', { name }).waitFor();
  };
  await page.getByRole('tab', { name: 'Stats' }).click();
  await expectFigures(await figuresFromGhost(() => true));
  await button(page, 'Tides: 3 posts').waitFor();

  await tap(page, 'Range: All time');
  await page.getByRole('dialog').getByText(String(LAST_YEAR), { exact: true }).click();
  await expectFigures(await figuresFromGhost(({ published_at: at }) => at.startsWith(LAST_YEAR)));
  await button(page, `March ${LAST_YEAR}: 0 posts, 0 words`).waitFor();
  await tap(page, `April ${LAST_YEAR}: 2 posts, 1,465 words`);
  await expectTitles(page, ['Long read', 'Month end'], { sorted: true });

  await page.getByRole('tab', { name: 'Stats' }).click();
  await tap(page, 'Birds: 1 post');
  await expectTitles(page, ['Long read']);
});

test('search, filters and sorts work offline, together, and can be cleared', async () => {
  const page = await pulledThenOffline({ colorScheme: 'dark' });
  const search = page.getByRole('searchbox', { name: 'Search' });
  for (const query of ['CAFE', '100%', '東京', 'food']) {
    await search.fill(query);
    await expectTitles(page, ['Breakfast']);
  }
  await expectAccessible(page);

  await search.fill('w264');
  await tap(page, 'Sort');
  await page.getByText('Most words').click();
  await expectTitles(page, ['Long read', 'Unfinished', 'Older', 'Month end']);
  await tap(page, 'Filter');
  await page.getByRole('radio', { name: 'Published', exact: true }).click();
  await tap(page, 'Done');
  await expectTitles(page, ['Long read', 'Older', 'Month end']);

  await search.fill(`_'"`);
  await page.getByText('Nothing matches').waitFor();
  await tap(page, 'Clear search and filters');
  await expectTitles(page, ['Long read', 'Unfinished', 'Older', 'Month end', 'Breakfast']);
});
