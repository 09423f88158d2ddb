import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import App from '../../App';
import '../../index';
import { connectSite } from '../../src/commands/connect';
import { disconnectAccount } from '../../src/commands/accounts';
import { readPost } from '../../src/commands/openPost';
import { posts } from '../../src/db/posts';
import { summarize } from '../../src/content';
import { getRuntime } from '../../src/runtime';
import { phone } from '../support/app/phone';
import { press } from '../support/app/press';
import { typeInBody } from '../support/app/webview';
import { startStandIn } from '../support/standIn';

let standIn;
let ctx;
let accountId;

async function storedText() {
  const [row] = await posts.list(ctx.db, { accountId });
  return row && summarize((await readPost(ctx, row)).fields.lexical).plaintext;
}

beforeEach(async () => {
  standIn = await startStandIn();
  ctx = await getRuntime();
  accountId = await connectSite(ctx, { siteUrl: standIn.url, adminKey: standIn.adminKey });
  await ctx.engine.pull(accountId);
  await render(<App />);
  await press('New post');
});

afterEach(async () => {
  phone.setOnline(true);
  phone.setAppState('active');
  await disconnectAccount(ctx, { accountId });
  await standIn.close();
});

afterAll(() => ctx.engine.stop());

test('a post published in airplane mode goes out when the network returns, and only the site is contacted', async () => {
  await act(() => phone.setOnline(false));
  await typeInBody('Written offline.');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Low tide');
  await press('Publish');
  await press('Publish now');
  await screen.findByText('Waiting to upload');
  expect(standIn.site.state.posts).toEqual([]);

  await act(() => phone.setOnline(true));
  await screen.findByRole('button', { name: 'View on site' });
  expect(standIn.site.state.posts).toMatchObject([{ title: 'Low tide', status: 'published' }]);
  expect(phone.requests.filter(({ url }) => !url.startsWith(standIn.url))).toEqual([]);
});

test('going to the background saves at once', async () => {
  const timers = jest.spyOn(ctx.clock, 'schedule').mockReturnValue(() => {});
  await typeInBody('Half a thought');
  await act(() => phone.setAppState('background'));
  await waitFor(async () => expect(await storedText()).toBe('Half a thought'));
  timers.mockRestore();
});

test('a failed write is shown, and Back asks before the text is lost', async () => {
  const [database] = phone.databases.values();
  database.exec(
    `CREATE TEMP TRIGGER full BEFORE INSERT ON posts BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
  await typeInBody('Precious words');
  await press('Back');
  await screen.findByText('Your latest changes are not saved');
  await press('Keep editing');
  await screen.findByText(/its storage is full\. Your text is still here\./);

  database.exec('DROP TRIGGER full');
  await press(/Try again/);
  await waitFor(async () => expect(await storedText()).toBe('Precious words'));
});

test('opening and closing a new post stores nothing', async () => {
  await screen.findByLabelText('Post body');
  await press('Back');
  await screen.findByText('No posts yet');
  expect(await posts.list(ctx.db, { accountId })).toEqual([]);
});
