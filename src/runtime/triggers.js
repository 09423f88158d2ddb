import { AppState } from 'react-native';

import { cleanUpImages } from '../commands/images';
import { releaseAllPosts } from '../commands/openPost';
import { SECOND } from '../constants/timing';
import { accounts } from '../db/accounts';
import { registerBackgroundTask } from '../platform/backgroundTask';
import { watchConnection } from '../platform/network';
import { getRuntime } from '.';

// Lets the timeline draw before the database is asked for anything else.
const AFTER_LAUNCH = SECOND;

/** What the system's background wake does. */
export async function sendOutbox() {
  const { engine } = await getRuntime();
  await engine.wake({ retryNow: true });
}

async function catchUp(ctx) {
  ctx.engine.wake({ retryNow: true });
  const all = await accounts.list(ctx.db);
  const showing = all.find(({ id }) => id === ctx.settings.get().activeAccountId) ?? all[0];
  if (showing && !showing.needsReconnect) ctx.engine.pullQuietly(showing.id);
}

/** Wakes the engine at launch, on the network's return and on coming to the foreground. Gives a function that stops. */
export function startTriggers(ctx) {
  const startedAt = ctx.clock.now();
  const attempt = (task) => task.catch(ctx.reportError);
  let wasConnected = true;
  const stopWatching = watchConnection((isConnected) => {
    ctx.events.emit('connection', isConnected);
    if (isConnected && !wasConnected) attempt(catchUp(ctx));
    wasConnected = isConnected;
  });
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && attempt(catchUp(ctx)));
  const cancelLaunchWork = ctx.clock.schedule(() => {
    attempt(catchUp(ctx));
    attempt(releaseAllPosts(ctx));
    attempt(cleanUpImages(ctx, { startedAt }));
    attempt(registerBackgroundTask());
  }, AFTER_LAUNCH);
  return () => {
    stopWatching();
    foreground.remove();
    cancelLaunchWork();
  };
}
