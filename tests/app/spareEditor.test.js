import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import App from '../../App';
import '../../index';
import { disconnectAccount } from '../../src/commands/accounts';
import { connectSite } from '../../src/commands/connect';
import { readPost } from '../../src/commands/openPost';
import { bodyFrom, paragraphsFrom, summarize } from '../../src/content';
import { posts } from '../../src/db/posts';
import { getRuntime } from '../../src/runtime';
import { editorPage, sparePage, typeInBody } from '../support/app/webview';
import { press } from '../support/app/press';
import { startStandIn } from '../support/standIn';

let standIn;
let ctx;
let accountId;

async function awaitSpare() {
  await waitFor(() => expect(sparePage()).toBeDefined());
  return sparePage();
}

async function storedTexts() {
  const read = async (row) => summarize((await readPost(ctx, row)).fields.lexical).plaintext;
  return (await Promise.all((await posts.list(ctx.db, { accountId })).map(read))).sort();
}

beforeEach(async () => {
  standIn = await startStandIn();
  for (const title of ['Ebb', 'Flood']) {
    standIn.site.seed('posts', { title, status: 'draft', lexical: bodyFrom(paragraphsFrom(`${title} tide`)) });
  }
  ctx = await getRuntime();
  accountId = await connectSite(ctx, { siteUrl: standIn.url, adminKey: standIn.adminKey });
  await ctx.engine.pull(accountId);
  await render(<App />);
});

afterEach(async () => {
  await act(() => disconnectAccount(ctx, { accountId }));
  await standIn.close();
});

afterAll(() => ctx.engine.stop());

test('the editor that is kept ready holds no post, and screen readers cannot reach it', async () => {
  await awaitSpare();
  expect(ctx.openPosts.size).toBe(0);
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  expect(await storedTexts()).toEqual(['Ebb tide', 'Flood tide']);
});

test('each post opens in a page of its own that was ready, and its edits reach no other post', async () => {
  const first = await awaitSpare();
  await fireEvent.press(await screen.findByText('Ebb'));
  await typeInBody('at dawn');
  expect(editorPage()).toBe(first);
  await press('Back');

  const second = await awaitSpare();
  expect(second).not.toBe(first);
  await press('New post');
  await waitFor(() => expect(editorPage()).toBe(second));
  await typeInBody('Slack water');
  await press('Back');
  await waitFor(async () => expect(await storedTexts()).toEqual(['Ebb tide\nat dawn', 'Flood tide', 'Slack water']));
});

test('it does not push the screen aside when the phone is turned', async () => {
  const ancestorsOf = (view) => (view ? [view, ...ancestorsOf(view.parent)] : []);
  const aroundTabs = async () => ancestorsOf(await screen.findByRole('tab', { name: 'Timeline' }));
  async function turnTo(width, height) {
    const event = { nativeEvent: { layout: { x: 0, y: 0, width, height } }, persist() {} };
    for (const view of await aroundTabs()) await act(async () => view.props.onLayout?.(event));
  }

  await turnTo(390, 844);
  await awaitSpare();
  await turnTo(844, 390);
  await press('Settings', 'tab');
  const moves = (await aroundTabs()).flatMap((view) => StyleSheet.flatten(view.props.style)?.transform ?? []);
  expect(moves.filter((move) => move.translateX)).toEqual([]);
});
