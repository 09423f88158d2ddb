import { phone } from '../support/app/phone';
import { startStandIn } from '../support/standIn';

const BACKGROUND_TASK_SUCCESS = 1;

/** Starts the app's process as the system does for background work: the bundle runs, and no screen is mounted. */
function startProcess() {
  phone.killApp();
  require('../../index');
  return require('../../src/runtime').getRuntime();
}

test('with no screen mounted, the background task publishes a queued post and contacts only the site', async () => {
  const standIn = await startStandIn();
  const first = await startProcess();
  await require('../../src/platform/backgroundTask').registerBackgroundTask();
  const accountId = await require('../../src/commands/connect').connectSite(first, {
    siteUrl: standIn.url,
    adminKey: standIn.adminKey,
  });
  await first.engine.pull(accountId);
  phone.setOnline(false);
  const localId = await require('../../src/commands/saveEdits').createDraft(first, {
    accountId,
    fields: { title: 'Low tide' },
  });
  await require('../../src/commands/publish').publishPost(first, { localId });
  await first.engine.wake();
  first.engine.stop();
  expect(standIn.site.state.posts).toEqual([]);

  const second = await startProcess();
  phone.setOnline(true);
  expect(await phone.wakeInBackground()).toEqual([BACKGROUND_TASK_SUCCESS]);
  expect(standIn.site.state.posts).toMatchObject([
    { title: 'Low tide', status: 'published', codeinjection_foot: null },
  ]);
  expect(phone.requests.filter(({ headers }) => headers['cache-control'] !== 'no-store')).toEqual([]);
  expect(phone.requests.filter(({ url }) => !url.startsWith(standIn.url))).toEqual([]);
  second.engine.stop();
  await standIn.close();
});

test('leaving the app just after Publish keeps it going until the post is out', async () => {
  await phone.wipe();
  const standIn = await startStandIn();
  const ctx = await startProcess();
  const accountId = await require('../../src/commands/connect').connectSite(ctx, {
    siteUrl: standIn.url,
    adminKey: standIn.adminKey,
  });
  await ctx.engine.pull(accountId);
  const localId = await require('../../src/commands/saveEdits').createDraft(ctx, {
    accountId,
    fields: { title: 'Last ferry' },
  });
  const stopTriggers = require('../../src/runtime/triggers').startTriggers(ctx);
  const { begin, end } = phone.nativeModules.BackgroundTime;
  const postsAtEnd = new Promise((resolve) =>
    end.mockImplementationOnce(async () => resolve(standIn.site.state.posts.map(({ status }) => status))),
  );

  await require('../../src/commands/publish').publishPost(ctx, { localId });
  phone.setAppState('inactive');
  phone.setAppState('background');
  expect(begin).toHaveBeenCalled();
  expect(await postsAtEnd).toEqual(['published']);
  expect(end).toHaveBeenCalledTimes(1);
  stopTriggers();
  ctx.engine.stop();
  await standIn.close();
});
