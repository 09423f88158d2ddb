import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import App from '../../App';
import '../../index';
import { disconnectAccount } from '../../src/commands/accounts';
import { connectSite } from '../../src/commands/connect';
import { readPost } from '../../src/commands/openPost';
import { sendPost } from '../../src/commands/publish';
import { buyPlan } from '../../src/commands/purchases';
import { saveEdits } from '../../src/commands/saveEdits';
import { accounts } from '../../src/db/accounts';
import { posts } from '../../src/db/posts';
import { getRuntime } from '../../src/runtime';
import { openLink } from '../support/app/links';
import { phone } from '../support/app/phone';
import { press } from '../support/app/press';
import { editorPage, sparePage, typeInBody } from '../support/app/webview';
import { body, textOf } from '../support/postText';
import { startStandIn } from '../support/standIn';

// An editor with other screens above it, or with a link arriving: what it shows must be what is stored.

let standIn;
let ctx;
let accountId;
let localId;

const storedText = async () => textOf((await readPost(ctx, { localId })).fields);
const shows = (html) => waitFor(() => expect(editorPage()?.html).toBe(html));

function editOnSite(text) {
  Object.assign(standIn.site.state.posts[0], { lexical: body(text), updated_at: '2026-01-02T00:00:00.000Z' });
}

async function openPost() {
  await fireEvent.press(await screen.findByText('Tides'));
  await shows('<p>First.</p>');
  // Authors arrive when the editor has asked the site for its latest.
  await waitFor(async () => expect((await readPost(ctx, { localId })).fields.authors).toHaveLength(1));
}

async function openHistory() {
  await press('More');
  await press(/History/);
  await screen.findByRole('heading', { name: 'History' });
}

async function openAgainByLink() {
  const lower = editorPage();
  await openLink(`blogeditor://write/${localId}`);
  await waitFor(() => expect(editorPage()).not.toBe(lower));
}

async function queueOffline(text) {
  await act(() => phone.setOnline(false));
  await act(() => saveEdits(ctx, { localId, patch: { lexical: body(text) } }));
  await act(() => sendPost(ctx, { localId }));
}

beforeEach(async () => {
  standIn = await startStandIn();
  const post = { title: 'Tides', status: 'published', lexical: body('First.'), updated_at: '2026-01-01T00:00:00Z' };
  standIn.site.seed('posts', post);
  ctx = await getRuntime();
  accountId = await connectSite(ctx, { siteUrl: standIn.url, adminKey: standIn.adminKey });
  await ctx.engine.pull(accountId);
  [{ localId }] = await posts.list(ctx.db, { accountId });
  await render(<App />);
});

afterEach(async () => {
  phone.setOnline(true);
  for (const { id } of await accounts.list(ctx.db)) await act(() => disconnectAccount(ctx, { accountId: id }));
  await standIn.close();
});

afterAll(() => ctx.engine.stop());

test("the Outbox's Edit opens the post, also while an editor is kept ready", async () => {
  await queueOffline('Queued.');
  await waitFor(() => expect(sparePage()).toBeDefined());
  await press(/Offline/);
  await press('Edit');
  await shows('<p>Queued.</p>');
});

test("the Outbox's Edit goes back to an editor that is below it", async () => {
  await openPost();
  const lower = editorPage();
  await openLink('blogeditor://outbox');
  await act(() => phone.setOnline(false));
  await typeInBody('Second.');
  await waitFor(async () => expect(await storedText()).toBe('First.\nSecond.'));
  await act(() => sendPost(ctx, { localId }));
  await press('Edit');
  await screen.findByRole('button', { name: 'Update' });
  expect(editorPage()).toBe(lower);
});

describe('an editor under another of the same post', () => {
  beforeEach(async () => {
    await openPost();
    await openHistory();
  });

  async function closeUpperEditor() {
    await press('Back');
    await waitFor(() => expect(ctx.openPosts.get(localId)).toHaveLength(1));
  }

  test('shows what was typed in that one', async () => {
    await openAgainByLink();
    await typeInBody('Second.');
    await closeUpperEditor();
    await shows('<p>First.</p><p>Second.</p>');
  });

  test('shows the newer text that that one took from the site', async () => {
    editOnSite('Theirs.');
    await openAgainByLink();
    await shows('<p>Theirs.</p>');
    await closeUpperEditor();
    await shows('<p>Theirs.</p>');
  });

  test('takes no typing once that one has deleted the post, until Undo', async () => {
    await openAgainByLink();
    await press('More');
    await press(/Delete/);
    await screen.findByText('This post is not here', { includeHiddenElements: true });
    await waitFor(() => expect(editorPage()).toBeUndefined());
    await press('Undo');
    await shows('<p>First.</p>');
  });
});

test('a new post under another editor of itself shows what was typed in that one', async () => {
  await press('New post');
  await typeInBody('First.');
  await waitFor(async () => expect(await posts.list(ctx.db, { accountId })).toHaveLength(2));
  ({ localId } = await posts.find(ctx.db, { accountId, remoteId: null }));
  expect(await storedText()).toBe('First.');
  await openHistory();
  await openAgainByLink();
  await typeInBody('Second.');
  await press('Back');
  await waitFor(() => expect(screen.queryAllByLabelText('Post body', { includeHiddenElements: true })).toHaveLength(1));
  await shows('<p>First.</p><p>Second.</p>');
});

test('Resolve compares the text as it is on screen', async () => {
  await queueOffline('Mine.');
  editOnSite('Theirs.');
  await act(() => phone.setOnline(true));
  await screen.findByText(/needs your attention/);
  await openLink(`blogeditor://write/${localId}`);
  await shows('<p>Mine.</p>');
  const timers = jest.spyOn(ctx.clock, 'schedule').mockReturnValue(() => {});
  await typeInBody('Afterthought');
  await press(/Resolve/);
  await screen.findByText('Yours');
  expect(screen.getByText(/Afterthought/)).toBeOnTheScreen();
  timers.mockRestore();
});

test("Discard changes shows the site's text that arrived while the post was open", async () => {
  await openPost();
  await typeInBody('Mine.');
  await screen.findByText('Edits not published');
  editOnSite('Theirs.');
  await act(() => ctx.engine.pull(accountId));
  await press(/Edits not published/);
  await press('Discard changes');
  await shows('<p>Theirs.</p>');
});

test('a link to another post asks before text that cannot be saved is lost', async () => {
  await openPost();
  const [database] = phone.databases.values();
  database.exec(
    `CREATE TEMP TRIGGER full BEFORE UPDATE ON posts BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
  await typeInBody('Precious.');
  await openLink('blogeditor://write');
  await press('Keep editing');
  await screen.findByText(/Your text is still here/);
  expect(editorPage().html).toBe('<p>First.</p><p>Precious.</p>');

  database.exec('DROP TRIGGER full');
  await openLink('blogeditor://write');
  await screen.findByRole('button', { name: 'Save draft' });
  expect(await storedText()).toBe('First.\nPrecious.');
});

test.each(['write', 'history', 'conflict'])("a %s link does not show another blog's post", async (path) => {
  const other = await startStandIn();
  await act(() => buyPlan(ctx, { product: 'lifetime' }));
  await act(() => connectSite(ctx, { siteUrl: other.url, adminKey: other.adminKey }));
  await screen.findByText('No posts yet');
  await other.close();
  await openLink(`blogeditor://${path}/${localId}`);
  expect(await screen.findByText('This post is not here')).toBeOnTheScreen();
});
