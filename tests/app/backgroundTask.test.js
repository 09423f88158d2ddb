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
  expect(phone.requests.filter(({ url }) => !url.startsWith(standIn.url))).toEqual([]);
  second.engine.stop();
  await standIn.close();
});
