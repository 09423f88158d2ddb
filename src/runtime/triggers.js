import { AppState } from 'react-native';

import { cleanUpImages } from '../commands/images';
import { releaseAllPosts } from '../commands/openPost';
import { cleanUpInbox, receiveShare } from '../commands/shareInbox';
import { SECOND, UNDO_WINDOW } from '../constants/timing';
import { accounts, showingAccount } from '../db/accounts';
import { registerBackgroundTask } from '../platform/backgroundTask';
import { withBackgroundTime } from '../platform/backgroundTime';
import { watchConnection } from '../platform/network';
import { watchShares } from '../platform/share';
import { getRuntime } from '.';
import { startHomeScreen, updateWidgets } from './homeScreen';

// Lets the timeline draw before the database is asked for anything else.
const AFTER_LAUNCH = SECOND;
// Long enough for the editor's last autosave, and for a delete that could still be undone to fall due.
const AFTER_LEAVING = UNDO_WINDOW + SECOND;

/** What the system's background wake does. */
export async function sendOutbox() {
  const ctx = await getRuntime();
  await ctx.engine.wake({ retryNow: true });
  await updateWidgets(ctx);
}

async function catchUp(ctx) {
  ctx.engine.wake({ retryNow: true });
  const showing = showingAccount(await accounts.list(ctx.db), ctx.settings.get());
  if (showing && !showing.needsReconnect) ctx.engine.pullQuietly(showing.id);
}

/** Writers tap Publish and go straight Home, where iOS would freeze the app and Android would stop its timers. */
const finishOffScreen = (ctx) =>
  withBackgroundTime(async () => {
    await ctx.clock.sleep(AFTER_LEAVING);
    await ctx.engine.wake();
  });

/** Wakes the engine at launch, on the network's return, and on entering or leaving the foreground. Gives a function that stops. */
export function startTriggers(ctx) {
  const startedAt = ctx.clock.now();
  const attempt = (task) => task.catch((error) => void ctx.reportError(error));
  const stopSharing = watchShares((share) => attempt(receiveShare(ctx, share).then(() => true)));
  const stopHomeScreen = startHomeScreen(ctx);
  let wasConnected = true;
  const stopWatching = watchConnection((isConnected) => {
    ctx.events.emit('connection', isConnected);
    if (isConnected && !wasConnected) attempt(catchUp(ctx));
    wasConnected = isConnected;
  });
  const foreground = AppState.addEventListener('change', (state) =>
    attempt(state === 'active' ? catchUp(ctx) : finishOffScreen(ctx)),
  );
  const cancelLaunchWork = ctx.clock.schedule(() => {
    attempt(catchUp(ctx));
    attempt(releaseAllPosts(ctx));
    attempt(cleanUpImages(ctx, { startedAt }));
    attempt(cleanUpInbox(ctx));
    attempt(registerBackgroundTask());
  }, AFTER_LAUNCH);
  return () => {
    stopSharing();
    stopHomeScreen();
    stopWatching();
    foreground.remove();
    cancelLaunchWork();
  };
}
