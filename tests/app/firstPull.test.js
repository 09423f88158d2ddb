import { render, screen, waitFor } from '@testing-library/react-native';

import App from '../../App';
import '../../index';
import { connectSite } from '../../src/commands/connect';
import { countOnSite } from '../../src/db/posts';
import { getRuntime } from '../../src/runtime';
import { press } from '../support/app/press';
import { REPLIES } from '../support/faults';
import { startStandIn } from '../support/standIn';

let ctx;
let standIn;

beforeAll(async () => {
  [ctx, standIn] = await Promise.all([getRuntime(), startStandIn()]);
});

afterAll(() => {
  ctx.engine.stop();
  return standIn.close();
});

test('a first pull that stops part of the way says so above the posts that it has', async () => {
  for (let index = 0; index < 30; index += 1) standIn.site.seed('posts', { title: `Post ${index}` });
  standIn.replyWith(REPLIES.serverError, { path: /order=id/, times: Infinity });
  await render(<App />);
  await screen.findByText('Explore demo');
  const accountId = await connectSite(ctx, { siteUrl: standIn.url, adminKey: standIn.adminKey });
  await screen.findAllByText(/^Post \d/);
  await screen.findByText(/Some posts are not here yet/);

  standIn.clearFaults();
  await press(/Try again/);
  await waitFor(async () => expect(await countOnSite(ctx.db, accountId, 'post')).toBe(30));
  await waitFor(() => expect(screen.queryByText(/not here yet/)).toBeNull());
});
