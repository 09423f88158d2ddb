import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import App from '../../App';
import '../../index';
import { connectSite } from '../../src/commands/connect';
import { readPost } from '../../src/commands/openPost';
import { summarize } from '../../src/content';
import { posts } from '../../src/db/posts';
import { getRuntime } from '../../src/runtime';
import { phone } from '../support/app/phone';
import { typeInBody } from '../support/app/webview';
import { press } from '../support/app/press';
import { startStandIn } from '../support/standIn';

let standIn;
let ctx;

const pressBack = () => act(async () => phone.pressBack());

beforeAll(async () => {
  standIn = await startStandIn();
  ctx = await getRuntime();
  await ctx.engine.pull(await connectSite(ctx, { siteUrl: standIn.url, adminKey: standIn.adminKey }));
});

afterAll(async () => {
  await ctx.engine.stop();
  await standIn.close();
});

test('Back leaves a sheet and then the editor, and keeps what was just typed in each', async () => {
  await render(<App />);
  await press('New post');
  await typeInBody('Not yet autosaved.');
  await press('Post settings');
  await fireEvent.changeText(await screen.findByLabelText('Excerpt'), 'In short');

  await pressBack();
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Low tide');
  await pressBack();
  await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());

  const [row] = await posts.list(ctx.db);
  const { fields } = await readPost(ctx, row);
  expect(fields).toMatchObject({ title: 'Low tide', customExcerpt: 'In short' });
  expect(summarize(fields.lexical).plaintext).toBe('Not yet autosaved.');
});
