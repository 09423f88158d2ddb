import { act, render, screen, waitFor } from '@testing-library/react-native';

import App from '../../App';
import '../../index';
import { disconnectAccount } from '../../src/commands/accounts';
import { connectSite } from '../../src/commands/connect';
import { accounts } from '../../src/db/accounts';
import { posts } from '../../src/db/posts';
import { getRuntime } from '../../src/runtime';
import { press } from '../support/app/press';
import { typeInBody } from '../support/app/webview';
import { startStandIn } from '../support/standIn';
import { PRO } from '../support/testContext';

// A part of the app that is always mounted stands in for any that fails to draw.
let mockCrash;
jest.mock('../../src/components/sync/SentAnnouncer', () => () => {
  const [isBroken, setIsBroken] = require('react').useState(false);
  mockCrash = () => setIsBroken(true);
  if (isBroken) throw new TypeError('Cannot draw');
  return null;
});

let ctx, sites;

const connect = ({ url, adminKey }) => connectSite(ctx, { siteUrl: url, adminKey });

beforeEach(async () => {
  ctx = await getRuntime();
  sites = await Promise.all(Array.from({ length: 6 }, () => startStandIn()));
  await ctx.engine.pull(await connect(sites[0]));
});

afterEach(async () => {
  jest.restoreAllMocks();
  for (const { id } of await accounts.list(ctx.db)) await disconnectAccount(ctx, { accountId: id });
  await ctx.billing.setEntitlement(null);
  await Promise.all(sites.map((site) => site.close()));
});

afterAll(() => ctx.engine.stop());

async function tapAddBlog() {
  await render(<App />);
  await press('Settings', 'tab');
  await press(/Add blog/);
}

test('Acceptance check 5: Free limit', async () => {
  await tapAddBlog();
  await screen.findByRole('heading', { name: 'Upgrade' });
  await screen.findByText('Connecting a second blog needs Pro.');
  await expect(connect(sites[1])).rejects.toMatchObject({ code: 'upgrade' });
  expect(await accounts.list(ctx.db)).toHaveLength(1);
});

test('Acceptance check 6: Pro limit', async () => {
  await ctx.billing.setEntitlement(PRO);
  for (const site of sites.slice(1, 5)) await ctx.engine.pull(await connect(site));
  await tapAddBlog();
  await screen.findByText(/Pro allows up to 5 blogs/);
  await expect(connect(sites[5])).rejects.toThrow('up to 5 blogs');
  expect(await accounts.list(ctx.db)).toHaveLength(5);
});

test('text typed just before a render crash is there after carrying on', async () => {
  await render(<App />);
  await press('New post');
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  // With no timers, only the crash itself can save.
  jest.spyOn(ctx.clock, 'schedule').mockReturnValue(() => {});
  await typeInBody('Last words');
  await act(() => mockCrash());
  await waitFor(async () => expect(await posts.list(ctx.db)).toMatchObject([{ excerpt: 'Last words' }]));
  expect(logged).toHaveBeenCalledWith(expect.stringMatching(/^Crash report.*TypeError/s));

  await press('Carry on');
  await screen.findByRole('tab', { name: 'Timeline' });
});
