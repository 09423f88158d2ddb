import { button, field, openTab, postRow, see, tap } from './browser';
import { card, postBody, selectWords } from './editor';
import { guideFor } from './guide';
import { addImages } from './images';

async function timeline({ page, open, stop, visit }) {
  await stop('Timeline');
  await visit('Filter', 'Status');
  await visit('Sort', 'Sort posts');
  await open('Actions for First boat');
  await stop('Post menu', 'Copy link');
  await visit('View on site', 'The demo has no web pages', 'OK');
  await visit('Comments', 'I had come about the ladder', 'Back');
  await field(page, 'Search').fill('zzzz');
  await stop('No results', /Nothing matches/i);

  await field(page, 'Search').fill('small print');
  await postRow(page, 'Fares, times and the small print').waitFor();
  await stop('Results');
  await postRow(page, 'Fares, times and the small print').click();
  await card(page, 'toggle').click();
  await stop('Card', /^Remove$/);
  await tap(page, 'Close');
  await tap(page, 'Back');
  await field(page, 'Search').fill('');
}

async function editor({ page, open, stop, visit }) {
  await tap(page, 'New post');
  await tap(page, 'More');
  await visit('Start from a template', 'No sailings');
  await postBody(page).click();
  await page.keyboard.insertText('The tide was out. #harbour');
  await button(page, 'Tags: harbour').waitFor();
  await stop('Editor');
  await visit('Tags: harbour', /^Tags$/);
  await visit('Post settings', 'Excerpt');
  await visit('Link card', 'Link card');
  await visit('Link$', 'Add a link');
  await open('More');
  await stop('Editor menu', 'This post');
  await visit('Save as template', 'Template name');

  await selectWords(page, 'tide');
  await open('AI edit');
  await stop('AI edit', 'Shorten');
  await visit('Shorten', 'Sample suggestion', 'Discard');
  await selectWords(page, 'harbour', 'end');
  await addImages(page, 'sideways-with-gps.jpg');
  await card(page, 'image').click();
  await stop('Image', 'Make cover');
  await visit('Suggest alt text', 'Sample suggestion', 'Discard');
  await tap(page, 'Close');

  await tap(page, 'Publish');
  await stop('Publish', 'Publish now');
  await page.getByRole('switch', { name: 'Send as newsletter', disabled: false }).click();
  await visit('Publish now', 'An e-mail cannot be taken back', 'Cancel');
  await visit('Schedule', 'Time zone');
  await tap(page, 'Back');
  // The new draft pushes the other rows down as it arrives.
  await postRow(page, 'The tide was out').waitFor();
}

async function conflict({ page, open, stop, visit }) {
  await postRow(page, 'First boat').click();
  await postBody(page).waitFor();
  await open('Demo: nothing is sent');
  await stop('Demo switches', 'Lose the next reply');
  await visit('Edit a post on the site', 'Back to the post', 'Back to the post');
  await postBody(page).getByText('Added on this phone').waitFor();
  await stop('Live post with edits', 'Edits not published');
  await tap(page, 'Update');
  await button(page, 'Conflict').waitFor();
  await stop('Timeline with a conflict');
  await visit('1 post needs your attention', 'It was changed on the site too', 'Back');
  await visit('Conflict$', 'Added on the site by a colleague', 'Keep mine');
  await see(page, 'Updated on the site');

  await tap(page, 'Actions for First boat');
  await open('History');
  await stop('History', 'On this phone');
  await visit("The site's version", 'Restoring sends nothing');
  await tap(page, 'Back');
}

async function statsAndSocial({ page, stop, visit }) {
  await openTab(page, 'Stats');
  await see(page, 'Writing in the middle of the river');
  await stop('Stats', '18 members');
  await visit('Range', 'Last 12 months');
  await openTab(page, 'Social');
  await stop('Social', 'A spoonbill on the Skerry side');
  await field(page, 'Your note').fill('Flat calm at noon');
  await visit('Post note', 'This is public', 'Cancel');
  await visit('People', 'Unfollow', 'Back');
  // One that is in view, since scrolling recycles the rows under the pointer.
  await page.getByTestId('note').filter({ hasText: 'A spoonbill' }).getByRole('button').click();
  await stop('Thread', 'Write a reply');
  await visit('Write a reply', 'Your reply');
  await tap(page, 'Back');
}

const AN_ENTRY_OF = {
  Tags: 'Birds',
  Members: 'Arlo Finch',
  Tiers: 'Plank owner',
  Offers: 'Spring tide',
  Authors: 'Tomas Reed',
  Templates: 'No sailings',
  Newsletters: 'Sailing notices',
};

async function manage({ page, open, stop, visit }) {
  await openTab(page, 'Manage');
  await stop('Manage', 'Newsletters');
  await visit('Pages', 'Finding the ferry', 'Back');
  for (const [list, entry] of Object.entries(AN_ENTRY_OF)) {
    await open(list);
    await stop(list, entry);
    await visit(entry, /^Save$/, 'Back');
    await tap(page, 'Back');
  }
}

async function settings({ page, open, stop, visit }) {
  await openTab(page, 'Settings');
  await stop('Settings', 'AI provider');
  await visit('Outbox', 'Nothing is waiting', 'Back');
  await visit('Emoji and accent', 'Type any one');
  await visit('Gemini', 'Model id');
  await visit('Upgrade', 'Lifetime', 'Back');
  await open('Add blog');
  await field(page, 'Site URL').fill('example.com');
  await stop('Add blog');
  await visit('Back', 'Discard what you typed?', 'Discard');
  await visit('Reset demo', 'Cancel', 'Cancel');
}

async function share({ page, stop }) {
  await page.goto('/share?url=https://example.com/tides&text=High water at six');
  await tap(page, 'Add to an existing draft');
  await stop('Share', 'Recent drafts');
}

/** Goes from the demo's timeline through every screen and sheet, full of content, awaiting `atStop(place)` at each. */
export async function tourDemo(page, atStop) {
  const guide = guideFor(page, atStop);
  for (const leg of [timeline, editor, conflict, statsAndSocial, manage, settings, share]) await leg(guide);
}
