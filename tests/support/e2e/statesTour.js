import { REPLIES } from '../faults';
import { blockSite, button, field, openTab, tap } from './browser';
import { postBody, selectWords } from './editor';
import { guideFor } from './guide';

const ALWAYS = { times: Infinity };
const BODIES = /posts\/.*lexical/;

/** Stops at what `show` opens while its request hangs, once that has failed, and once a retry has found nothing. */
async function eachState({ page, stop }, standIn, { place, path, show, empty }) {
  standIn.clearFaults();
  const request = standIn.hold({ method: 'GET', path });
  await show();
  await request.arrived;
  await stop(`${place}, loading`);
  await request.release();
  await stop(`${place}, empty`, empty);
  standIn.replyWith(REPLIES.serverError, { path, ...ALWAYS });
  await tap(page, /^Refresh/);
  await stop(`${place}, failed`, 'Try again');
  standIn.clearFaults();
}

async function setup({ page, stop }, standIn) {
  await stop('Setup', 'Explore demo');
  await tap(page, 'Connect');
  await stop('Setup, refused', 'Enter the address of your site');
  standIn.replyWith(REPLIES.serverError, { path: BODIES, ...ALWAYS });
  await field(page, 'Site URL').fill(standIn.url);
  await field(page, 'Admin API key').fill(standIn.adminKey);
  await field(page, 'Staff token').fill(standIn.staffToken);
  await tap(page, 'Connect');
  await stop('Timeline, failed', 'posts are not here yet');
  standIn.clearFaults();
  const pull = standIn.hold({ path: BODIES });
  await tap(page, 'Refresh');
  await stop('Timeline, loading');
  await pull.release();
  await stop('Timeline, empty', 'No posts yet');
}

async function free({ page, open, stop, visit }) {
  await openTab(page, 'Settings');
  await stop('Settings, free', 'AI provider');
  await visit('Replace staff token', 'Save token');
  await visit('Reconnect', 'Your posts are kept', 'Back');
  await visit('Disconnect', 'Nothing changes on the site', 'Cancel');
  await openTab(page, 'Manage');
  await stop('Manage, free', 'needs Pro');
  await open('Upgrade');
  await tap(page, 'Start free trial');
  await openTab(page, 'Settings');
  await visit('Your plan', 'You have Pro', 'Back');
}

async function lists(guide, standIn) {
  const { page, open } = guide;
  const look = (place, path, show, empty) => eachState(guide, standIn, { place, path, show, empty });
  await look('Stats', '/stats/', () => openTab(page, 'Stats'), 'Member growth');
  await look('Social', 'feed', () => openTab(page, 'Social'), 'No notes yet');
  await look('People', 'follows', () => open('People'), 'Not following anyone');
  await tap(page, 'Back');
  await openTab(page, 'Timeline');
  await look('Comments', '/comments/', () => open('Comments'), 'No comments yet');
  await tap(page, 'Back');
  await openTab(page, 'Manage');
  await look('Members', '/members/', () => open('Members'), 'No members yet');
  await open('New member');
  await tap(page, 'Save');
  await guide.stop('New member, refused', 'Not saved');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await guide.visit('Pages', 'No pages yet', 'Back');
}

async function failedSend({ page, open, stop, visit }, standIn) {
  await openTab(page, 'Timeline');
  const unblock = await blockSite(page, standIn);
  await button(page, 'New post').first().click();
  await postBody(page).click();
  await stop('Editor, empty');
  await tap(page, 'More');
  await visit('Start from a template', 'No templates');
  await postBody(page).click();
  await page.keyboard.insertText('A note written with no signal, somewhere between two stations');
  await selectWords(page, 'signal');
  await open('AI edit');
  await visit('Shorten', 'Not supported on this phone', 'Cancel');
  await tap(page, 'Publish');
  await tap(page, 'Publish now');
  await stop('Timeline, offline', 'Offline — changes saved');
  await open('Actions for A note');
  await visit('History', 'On the site', 'Back');
  await open('Offline');
  await stop('Outbox, waiting', 'Next try');

  standIn.replyWith(REPLIES.htmlPage(413, 'Too large'), { method: 'POST' });
  await unblock();
  await stop('Outbox, refused', /^Failed$/);
  standIn.unauthorized(ALWAYS);
  await tap(page, 'Retry now');
  await stop('Outbox, key refused', 'Reconnect needed');
  await tap(page, 'Back');
  await stop('Timeline, key refused', 'Reconnect needed');
  await open('Actions for A note');
  await tap(page, 'Delete');
  await stop('Timeline, post deleted', 'No posts yet');
}

/** Goes from Setup through the empty, loading and failed screens of a blank stand-in, awaiting `atStop(place)` at each. */
export async function tourStates(page, standIn, atStop) {
  const guide = guideFor(page, atStop);
  for (const leg of [setup, free, lists, failedSend]) await leg(guide, standIn);
}
