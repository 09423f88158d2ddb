import { launchChromium } from '../../../scripts/lib/chromium.cjs';

export const appUrl = process.env.E2E_APP_URL;

const LOOPBACK_ONLY = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';

// A busy machine can move a row under a click. A second try is allowed, and the first failure is still printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

let browser;
const crashes = [];

/** The app as freshly installed on a phone of this width. `page.requested` lists every address it has asked for. */
export async function openApp({ colorScheme = 'light', width = 390, path = '/', ...options } = {}) {
  browser ??= await launchChromium({ args: [LOOPBACK_ONLY] });
  const context = await browser.newContext({
    viewport: { width, height: 844 },
    colorScheme,
    // Otherwise a sheet that is sliding away still holds its text, and a quick test finds that.
    reducedMotion: 'reduce',
    baseURL: appUrl,
    ...options,
  });
  context.setDefaultTimeout(30_000);
  const page = await context.newPage();
  page.requested = [];
  context.on('request', (request) => page.requested.push(request.url()));
  page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
  await page.goto(path);
  return page;
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const tap = (page, name) => button(page, name).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const see = (page, words) => page.getByText(words).filter({ visible: true }).first().waitFor();

/** The button of the timeline row whose text has these words. */
export const postRow = (page, words) =>
  page.getByTestId('post-row').filter({ hasText: words, visible: true }).getByRole('button').first();

/** A field that the writer can reach: not one on a covered screen or a closing sheet. */
export const field = (page, name) => page.getByLabel(name, { exact: true }).and(page.locator(':not([inert] *)'));

/** Goes from Setup to the timeline. With `staff`, the staff token is entered too. */
export async function connect(page, site, { staff = false } = {}) {
  await field(page, 'Site URL').fill(site.url);
  await field(page, 'Admin API key').fill(site.adminKey);
  if (staff) await field(page, 'Staff token').fill(site.staffToken);
  await tap(page, 'Connect');
  await button(page, 'New post').first().waitFor();
  await page.getByTestId('post-row').or(page.getByText('No posts yet')).first().waitFor();
}

export async function exploreDemo(page) {
  await tap(page, 'Explore demo');
  await postRow(page, 'First boat').waitFor();
}

/** Makes the site unreachable while the app itself still loads. Resolves to a function that undoes it. */
export async function blockSite(page, site) {
  const everything = `${site.url}/**`;
  const refuse = (route) => route.abort('connectionrefused');
  await page.context().route(everything, refuse);
  return () => page.context().unroute(everything, refuse);
}

// An uncaught error in the page fails the test that caused it.
afterEach(async () => {
  const uncaught = crashes.slice();
  await Promise.all(browser?.contexts().map((context) => context.close()) ?? []);
  crashes.length = 0;
  expect(uncaught).toEqual([]);
});

afterAll(() => browser?.close());
