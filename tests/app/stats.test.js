import { render, screen, waitFor } from '@testing-library/react-native';

import App from '../../App';
import '../../index';
import { connectSite } from '../../src/commands/connect';
import { bodyFrom, paragraphsFrom } from '../../src/content';
import { getRuntime } from '../../src/runtime';
import { press } from '../support/app/press';
import { startStandIn } from '../support/standIn';

let standIn;
let ctx;

const figure = (name) => screen.findByLabelText(name);

function publish(title, words, date, tags) {
  const lexical = bodyFrom(paragraphsFrom('word '.repeat(words)));
  standIn.site.seed('posts', { title, lexical, tags, status: 'published', published_at: date.getTime() });
}

beforeAll(async () => {
  standIn = await startStandIn();
  publish('Ferry', 300, new Date(2025, 2, 31, 23, 59), ['Travel']);
  publish('Pier', 100, new Date(2025, 3, 1), ['Travel']);
  publish('Fog', 20, new Date(2024, 5, 1), []);
  standIn.site.seed('posts', { title: 'Unfinished' });
  ctx = await getRuntime();
  await ctx.engine.pull(await connectSite(ctx, { siteUrl: standIn.url, adminKey: standIn.adminKey }));
});

afterAll(async () => {
  ctx.engine.stop();
  await standIn.close();
});

test('Stats counts published posts, narrows to a year, and a bar leads to its posts', async () => {
  await render(<App />);
  await press('Stats', 'tab');
  await figure('Posts published: 3, All time');
  await figure(/^Words: 420,/);
  await figure(/^Reading time: 4 min,/);

  await press('Range: All time');
  await press('2025', 'radio');
  await figure('Posts published: 2, 2025');
  await press('March 2025: 1 post, 300 words');
  await screen.findByRole('button', { name: 'New post' });
  await waitFor(() => expect(screen.queryAllByText(/^(Ferry|Pier|Fog|Unfinished)$/)).toHaveLength(1));
  expect(screen.getByText('Ferry')).toBeTruthy();
});
