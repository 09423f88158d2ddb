import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform, Settings } from 'react-native';

import App from '../../App';
import '../../index';
import { disconnectAccount } from '../../src/commands/accounts';
import { connectSite } from '../../src/commands/connect';
import { createDraft } from '../../src/commands/saveEdits';
import { discardShare, readShares } from '../../src/commands/shareInbox';
import { LINKS } from '../../src/constants/links';
import { accounts } from '../../src/db/accounts';
import { posts } from '../../src/db/posts';
import { getRuntime } from '../../src/runtime';
import { drawnWidgets } from '../support/app/expoModules';
import { openLink } from '../support/app/links';
import { phone } from '../support/app/phone';
import { press } from '../support/app/press';
import { editorPage, typeInBody } from '../support/app/webview';
import { startStandIn } from '../support/standIn';

// Shares, quick actions and widgets, delivered as each library's native half delivers them.

const { ExpoShareIntentModule: shareModule, ExpoQuickActions: quickActions } = phone.nativeModules;
const SHARE_LINK = 'blogeditor://dataUrl=blogeditorShareKey?nonce=1#text';
const isIos = Platform.OS === 'ios';

let standIn;
let ctx;

async function connect() {
  const accountId = await connectSite(ctx, { siteUrl: standIn.url, adminKey: standIn.adminKey });
  await ctx.engine.pull(accountId);
  return accountId;
}

const emitShare = (value) => shareModule.emit('onChange', { value: isIos ? JSON.stringify(value) : value });

// On Android, plugins/withAndroidIntents.js makes a link of each quick action.
const launchWith = (actionId) =>
  isIos ? Settings.set({ launchQuickAction: actionId }) : Linking.getInitialURL.mockResolvedValue(actionId);

function shareAtLaunch(value) {
  Linking.getInitialURL.mockResolvedValue(isIos ? SHARE_LINK : null);
  shareModule.getShareIntent.mockImplementationOnce(() => emitShare(value));
}

async function shareWhileRunning(value) {
  if (!isIos) return act(async () => emitShare(value));
  shareModule.getShareIntent.mockImplementationOnce(() => emitShare(value));
  return openLink(SHARE_LINK);
}

beforeEach(async () => {
  standIn = await startStandIn();
  ctx = await getRuntime();
  Linking.getInitialURL.mockResolvedValue(null);
});

afterEach(async () => {
  for (const { id } of await accounts.list(ctx.db)) await disconnectAccount(ctx, { accountId: id });
  await standIn.close();
});

afterAll(() => ctx.engine.stop());

test('the quick action that starts the app opens its screen', async () => {
  await connect();
  launchWith(LINKS.newNote);
  await render(<App />);
  await screen.findByLabelText('Post body');
  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(quickActions.setItems.mock.lastCall[0]).toMatchObject([
    { id: LINKS.newPost, title: 'New post' },
    { id: LINKS.newNote, title: 'New note' },
    { id: LINKS.search, title: 'Search' },
  ]);
});

test('in a process that outlives its screens, each start follows its own quick action and no earlier one', async () => {
  await connect();
  for (const link of [LINKS.newNote, LINKS.newPost]) {
    launchWith(link);
    await render(<App />);
    await screen.findByLabelText('Post body');
    expect(Boolean(screen.queryByLabelText('Title'))).toBe(link === LINKS.newPost);
    await screen.unmount();
  }
  Linking.getInitialURL.mockResolvedValue(null);
  await render(<App />);
  await screen.findByText('No posts yet');
  expect(screen.queryByLabelText('Post body')).toBeNull();
});

test('a quick action over an open post saves that post and opens a new one', async () => {
  await connect();
  await render(<App />);
  await press('New post');
  await typeInBody('First thought');
  await (isIos ? act(async () => quickActions.emit('onQuickAction', { id: LINKS.newNote })) : openLink(LINKS.newNote));
  await waitFor(async () => expect(await posts.list(ctx.db)).toMatchObject([{ excerpt: 'First thought' }]));
  await waitFor(() => expect(editorPage().html).not.toContain('First thought'));
});

test('a share that starts the app before setup is stored, outlasts the app, and is offered once connected', async () => {
  shareAtLaunch({ text: 'Low at six.\nhttps://tides.example/', type: 'text' });
  await render(<App />);
  await screen.findByText(/What you shared is saved/);
  expect(shareModule.clearShareIntent).toHaveBeenCalled();
  await screen.unmount();

  Linking.getInitialURL.mockResolvedValue(null);
  await connect();
  await render(<App />);
  await press('New draft');
  await waitFor(() =>
    expect(editorPage()?.html).toMatch(/<blockquote>Low at six\.<\/blockquote>.*data-type="bookmark"/),
  );
  expect(await readShares(ctx)).toEqual([]);
});

test('a photo shared while a post is open joins it, and what was typed stays', async () => {
  const accountId = await connect();
  const localId = await createDraft(ctx, { accountId, fields: { title: 'Pier' } });
  Linking.getInitialURL.mockResolvedValue(`blogeditor://write/${localId}`);
  await render(<App />);
  await typeInBody('Typed just now.');

  const uri = isIos ? 'file:///Containers/Shared/AppGroup/1/pier.jpg' : 'content://media/1';
  phone.disk.set(uri, require('node:fs').readFileSync('tests/fixtures/sideways-with-gps.jpg'));
  const place = isIos ? { path: uri } : { contentUri: uri, filePath: '/storage/unreadable.jpg' };
  await shareWhileRunning({ files: [{ ...place, fileName: 'pier.jpg', mimeType: 'image/jpeg' }], type: 'media' });
  await press('Add to an existing draft');
  await press(/^Pier/);
  await waitFor(() => expect(editorPage().html).toMatch(/Typed just now\..*data-type="image"/));
  // On iOS the file is the share extension's copy; on Android it is the other app's own.
  expect(phone.disk.has(uri)).toBe(!isIos);
});

test('a share that the system cannot hand over is reported, and not asked for again', async () => {
  await connect();
  Linking.getInitialURL.mockResolvedValue(isIos ? SHARE_LINK : null);
  shareModule.clearShareIntent.mockClear();
  shareModule.getShareIntent.mockRejectedValueOnce(new Error('NullPointerException'));
  await render(<App />);
  await screen.findByText(/Nothing came with that share/);
  expect(shareModule.clearShareIntent).toHaveBeenCalled();
  const [{ id }] = await readShares(ctx);
  await act(() => discardShare(ctx, { shareId: id }));
});

test('the widget follows the last draft and the count', async () => {
  const accountId = await connect();
  await render(<App />);
  await screen.findByText('No posts yet');
  const localId = await act(() => createDraft(ctx, { accountId, fields: { title: 'Low tide' } }));
  await act(async () => phone.setAppState('background'));
  const expected = ['"Low tide"', '"1 post"', '"New post"', `blogeditor://write/${localId}`];
  await waitFor(() => expected.forEach((words) => expect(JSON.stringify(drawnWidgets.at(-1))).toContain(words)));
});
