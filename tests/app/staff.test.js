import { fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import '../../index';
import { disconnectAccount } from '../../src/commands/accounts';
import { connectSite } from '../../src/commands/connect';
import { getRuntime } from '../../src/runtime';
import { phone } from '../support/app/phone';
import { press } from '../support/app/press';
import { startStandIn } from '../support/standIn';

let standIn, ctx, accountId;

beforeEach(async () => {
  standIn = await startStandIn();
  ctx = await getRuntime();
  const { url: siteUrl, adminKey, staffToken } = standIn;
  accountId = await connectSite(ctx, { siteUrl, adminKey, staffToken });
  await ctx.engine.pull(accountId);
  await render(<App />);
});

afterEach(async () => {
  await disconnectAccount(ctx, { accountId });
  await standIn.close();
});

afterAll(() => ctx.engine.stop());

test('a note is confirmed as public and posted once though its answer is lost', async () => {
  await press('Social', 'tab');
  await screen.findByText('No notes yet');
  await fireEvent.changeText(screen.getByLabelText('Your note'), 'Low tide at six');
  standIn.dropReply({ path: 'actions/note' });
  await press('Post note');
  await press('Post publicly');
  await screen.findByText('Low tide at six');
  expect(standIn.site.state.socialPosts).toHaveLength(1);
  expect(screen.getByLabelText('Your note').props.value).toBe('');
  expect(phone.requests.filter(({ url }) => !url.startsWith(standIn.url))).toEqual([]);
});

test('a comment is hidden', async () => {
  const post = standIn.site.seed('posts', { title: 'Low tide' });
  const comment = standIn.site.seed('comments', { post_id: post.id, html: '<p>Buy <b>pills</b></p>' });
  await press('Comments');
  await screen.findByText('Buy pills');
  await press('Hide');
  await screen.findByRole('button', { name: 'Approve' });
  expect(comment.status).toBe('hidden');
});
