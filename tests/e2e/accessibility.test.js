import axe from 'axe-core';

import { button, eventually, field, openApp, postRow, tap } from '../support/e2e';
import { card, postBody, selectWords } from '../support/e2e/editor';
import { addImages } from '../support/e2e/images';

const THUMB = 44;

const see = (page, words) => page.getByText(words).filter({ visible: true }).first().waitFor();
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const row = (page, start) => page.getByRole('button', { name: new RegExp(`^\\W*${start}`) }).last();

/** Runs in the page: the controls that have no role, are too small for a thumb, or stick out of the screen. */
function faultyControls(least) {
  const scrollsSideways = (node) =>
    Boolean(node) && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  // Twelve bars share the width, so each has a full-size twin in the calendar below.
  const hasTwin = (node) =>
    document.querySelector(`[aria-label^="Publishing days in ${CSS.escape(node.ariaLabel?.split(':')[0])}:"]`);
  return [...document.querySelectorAll('button, a[href], input, textarea, [tabindex="0"]')]
    .filter((node) => node.checkVisibility() && !node.closest('[inert], [aria-hidden="true"]'))
    .flatMap((node) => {
      const { width, height, left, right } = node.getBoundingClientRect();
      const faults = [
        node.matches('div:not([role])') && 'no role',
        Math.round(Math.min(width, height)) < least && !hasTwin(node) && `${width} by ${height}`,
        (left < -1 || right > window.innerWidth + 1) && !scrollsSideways(node) && 'off the screen',
      ];
      return faults.filter(Boolean).map((fault) => `${fault}: ${node.ariaLabel ?? node.textContent}`);
    });
}

/** Runs in the page: what axe finds against WCAG 2.2 AA. */
async function breaches() {
  const runOnly = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
  const rules = {
    // faultyControls asks for more, and knows which controls have a twin.
    'target-size': { enabled: false },
  };
  const { violations } = await window.axe.run({ runOnly, rules, iframes: false, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

// It retries, because a sheet or a toast may still be sliding in.
const check = (page, place) =>
  eventually(
    async () => {
      const faults = [...(await page.evaluate(faultyControls, THUMB)), ...(await page.evaluate(breaches))];
      expect({ place, faults }).toEqual({ place, faults: [] });
    },
    { timeout: 5000 },
  );

/** Opens a screen or a sheet by its button, checks it once `words` show, and leaves it. */
async function visit(page, name, words, leave = 'Close') {
  await row(page, name).click();
  await see(page, words);
  await check(page, name);
  await tap(page, leave);
}

async function walkTimeline(page) {
  await check(page, 'Timeline');
  await visit(page, 'Filter', 'Status');
  await visit(page, 'Sort', 'Sort posts');
  await visit(page, 'Actions for First boat', 'Copy link');
  await visit(page, 'Comments', 'I had come about the ladder', 'Back');
  await field(page, 'Search').fill('zzzz');
  await see(page, /Nothing matches/i);
  await check(page, 'No results');
  await field(page, 'Search').fill('');
}

async function walkEditor(page) {
  await tap(page, 'New post');
  await tap(page, 'More');
  await visit(page, 'Start from a template', 'No sailings');
  await postBody(page).click();
  await page.keyboard.insertText('The tide was out. #harbour');
  await button(page, 'Tags: harbour').waitFor();
  await check(page, 'Editor');
  await visit(page, 'Tags: harbour', /^Tags$/);
  await visit(page, 'Post settings', 'Excerpt');
  await visit(page, 'Link card', 'Link card');
  await selectWords(page, 'tide');
  await tap(page, 'AI edit');
  await visit(page, 'Shorten', 'Suggestion', 'Discard');
  await selectWords(page, 'harbour', 'end');
  await addImages(page, 'sideways-with-gps.jpg');
  await card(page, 'image').click();
  await see(page, 'Make cover');
  await check(page, 'Image');
  await tap(page, 'Close');

  await tap(page, 'Publish');
  await page.getByRole('switch', { name: 'Send as newsletter', disabled: false }).click();
  await visit(page, 'Schedule', 'Time zone');
  await tap(page, 'Back');
  // The new draft pushes the other rows down as it arrives.
  await postRow(page, 'The tide was out').waitFor();
}

async function walkConflict(page) {
  await postRow(page, 'First boat').click();
  await postBody(page).waitFor();
  await row(page, 'Demo: nothing is sent').click();
  await visit(page, 'Edit a post on the site', 'Back to the post', 'Back to the post');
  await postBody(page).getByText('Added on this phone').waitFor();
  await tap(page, 'Update');
  await visit(page, 'Conflict$', 'Added on the site by a colleague', 'Back');
  await tap(page, 'Actions for First boat');
  await visit(page, 'History', 'On this phone', 'Back');
}

async function walkStaff(page) {
  await openTab(page, 'Stats');
  await see(page, '18 members');
  await check(page, 'Stats');
  await openTab(page, 'Social');
  await see(page, 'A spoonbill on the Skerry side');
  await check(page, 'Social');
  await visit(page, 'People', 'Unfollow', 'Back');
  await visit(page, 'Reply', 'Write a reply', 'Back');
}

async function walkManage(page) {
  await openTab(page, 'Manage');
  await check(page, 'Manage');
  await visit(page, 'Pages', 'Finding the ferry', 'Back');
  for (const [list, entry] of Object.entries({
    Tags: 'Birds',
    Members: 'Arlo Finch',
    Tiers: 'Plank owner',
    Offers: 'Spring tide',
    Authors: 'Tomas Reed',
    Templates: 'No sailings',
    Newsletters: 'Sailing notices',
  })) {
    await row(page, list).click();
    await see(page, entry);
    await check(page, list);
    await visit(page, entry, /^Save$/, 'Back');
    await tap(page, 'Back');
  }
}

async function walkSettings(page) {
  await openTab(page, 'Settings');
  await check(page, 'Settings');
  await visit(page, 'Demo: nothing is sent', 'Lose the next reply');
  await visit(page, 'Outbox', 'First boat', 'Back');
  await visit(page, 'Emoji and accent', 'Type any one');
  await visit(page, 'Gemini', 'Model id');
  await visit(page, 'Upgrade', 'Lifetime', 'Back');
  await row(page, 'Add blog').click();
  await field(page, 'Site URL').fill('example.com');
  await check(page, 'Add blog');
  await visit(page, 'Back', 'Discard what you typed?', 'Discard');
  await visit(page, 'Reset demo', 'Cancel', 'Cancel');
  await page.goto('/share?url=https://example.com/tides&text=High water at six');
  await page.evaluate(axe.source);
  await see(page, 'New draft');
  await check(page, 'Share');
}

const WALKS = [walkTimeline, walkEditor, walkConflict, walkStaff, walkManage, walkSettings];

test.each(['light', 'dark'])(
  'every screen of the demo is accessible on the narrowest phone, in %s',
  async (colorScheme) => {
    const page = await openApp({ colorScheme, width: 320, reducedMotion: 'reduce' });
    await page.evaluate(axe.source);
    await tap(page, 'Connect');
    await see(page, 'Enter the address of your site');
    await check(page, 'Setup');
    await tap(page, 'Explore demo');
    await postRow(page, 'First boat').waitFor();
    for (const walk of WALKS) await walk(page);
  },
  180_000,
);
