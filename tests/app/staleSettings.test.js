import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import App from '../../App';
import '../../index';
import { disconnectAccount } from '../../src/commands/accounts';
import { connectSite } from '../../src/commands/connect';
import { fetchLatest } from '../../src/commands/openPost';
import { saveEdits } from '../../src/commands/saveEdits';
import { DAY } from '../../src/constants/timing';
import { listOps } from '../../src/db/outbox';
import { posts } from '../../src/db/posts';
import { getRuntime } from '../../src/runtime';
import { phone } from '../support/app/phone';
import { press } from '../support/app/press';
import { body } from '../support/postText';
import { startStandIn } from '../support/standIn';
import { PRO } from '../support/testContext';

// The phone may know a post's settings only as they were, and listings leave out its newsletter and authors.

let standIn;
let ctx;
let accountId;
let localId;

const onSite = () => standIn.site.call('GET', 'posts/').body.posts[0];

function editOnSite(values, query = '') {
  const { id, updated_at } = onSite();
  expect(standIn.site.call('PUT', `posts/${id}/${query}`, { posts: [{ ...values, updated_at }] }).status).toBe(200);
}

const schedule = () => ({ status: 'scheduled', published_at: new Date(Date.now() + DAY).toISOString() });
const asNewsletter = () => `?newsletter=${standIn.site.state.newsletters[0].slug}`;
const learnDetails = async () => (await fetchLatest(ctx, { localId })).accept();

async function openPost({ isOnline }) {
  phone.setOnline(isOnline);
  await render(<App />);
  await fireEvent.press(await screen.findByText('Tides'));
}

async function openReschedule() {
  await openPost({ isOnline: false });
  await press('More');
  await press(/Reschedule/);
}

async function sendOutbox() {
  await waitFor(async () => expect(await listOps(ctx.db, accountId)).toHaveLength(1));
  await act(() => phone.setOnline(true));
  await waitFor(async () => expect(await listOps(ctx.db, accountId)).toEqual([]));
}

beforeEach(async () => {
  standIn = await startStandIn();
  const lexical = body('Words.');
  standIn.site.seed('posts', { title: 'Tides', status: 'draft', lexical, updated_at: '2026-01-01T00:00:00Z' });
  ctx = await getRuntime();
  await ctx.billing.setEntitlement(PRO);
  accountId = await connectSite(ctx, { siteUrl: standIn.url, adminKey: standIn.adminKey });
  await ctx.engine.pull(accountId);
  [{ localId }] = await posts.list(ctx.db, { accountId });
});

afterEach(async () => {
  phone.setOnline(true);
  await act(() => disconnectAccount(ctx, { accountId }));
  await standIn.close();
});

afterAll(() => ctx.engine.stop());

test('an offline reschedule keeps an e-mail that a pull did not tell of', async () => {
  await learnDetails();
  editOnSite({ ...schedule(), email_only: true }, asNewsletter());
  await ctx.engine.pull(accountId);
  await openReschedule();
  await screen.findByText(/that e-mail goes out with it/);
  expect(screen.queryByRole('switch', { name: 'Send as newsletter' })).toBeNull();
  await press('Schedule');
  await sendOutbox();
  expect(onSite()).toMatchObject({ status: 'scheduled', email_only: true, newsletter: { status: 'active' } });
});

test('an offline reschedule keeps an e-mail that was added since the last pull', async () => {
  const time = schedule();
  editOnSite(time);
  await learnDetails();
  await openReschedule();
  editOnSite({ status: 'draft' });
  editOnSite({ ...time, email_only: true }, asNewsletter());
  await press('Schedule');
  await sendOutbox();
  expect(onSite()).toMatchObject({ status: 'scheduled', email_only: true, newsletter: { status: 'active' } });
});

test('Publish now asks first when it may send an e-mail', async () => {
  editOnSite(schedule(), asNewsletter());
  await ctx.engine.pull(accountId);
  await openReschedule();
  await press('Do not schedule');
  await press('Publish now');
  await screen.findByText(/An e-mail cannot be taken back/);
  await press('Cancel');
  expect(await listOps(ctx.db, accountId)).toEqual([]);
});

test('authors that are not known cannot be replaced', async () => {
  await openPost({ isOnline: false });
  await press('Post settings');
  await screen.findByText(/authors are not on this phone yet\. Open it/);
  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});

test('a post with unsent edits shows the authors that the site has now', async () => {
  await learnDetails();
  await saveEdits(ctx, { localId, patch: { customExcerpt: 'Mine' } });
  const { id } = standIn.site.seed('users', { name: 'Second Author', email: 'second@example.com' });
  editOnSite({ authors: [...onSite().authors, { id }] });
  await openPost({ isOnline: true });
  await press('Post settings');
  await waitFor(() => expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2));
});

test('an open post shows settings that changed on the site, and keeps those that the writer changed', async () => {
  await openPost({ isOnline: true });
  await press('Post settings');
  await fireEvent.changeText(await screen.findByLabelText('Address'), 'my-address ');
  editOnSite({ custom_excerpt: 'Theirs', visibility: 'paid' });
  await act(() => ctx.engine.pull(accountId));
  await screen.findByRole('radio', { name: 'Paid members', checked: true });
  expect(screen.getByLabelText('Excerpt')).toHaveDisplayValue('Theirs');
  expect(screen.getByLabelText('Address').props.value).toBe('my-address ');
});

test('a post that the site has deleted says so, and does not claim that the site has it', async () => {
  standIn.site.call('DELETE', `posts/${onSite().id}/`);
  await openPost({ isOnline: true });
  await screen.findByText(/deleted on the site/);
  expect(screen.queryByText('Dismiss')).toBeNull();
  await press('Save draft');
  expect(await screen.findByText(/^Not sent\. This post was deleted/)).toBeOnTheScreen();
});
