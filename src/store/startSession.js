import { accounts } from '../db/accounts';
import { events, getRuntime } from '../runtime';
import { startTriggers } from '../runtime/triggers';
import { UserError } from '../utils/errors';
import { sessionChanged } from './sessionSlice';
import { connectionChanged, syncReported } from './syncSlice';

function follow(ctx, dispatch) {
  const loadAccounts = async () => dispatch(sessionChanged({ accounts: await accounts.list(ctx.db) }));
  const handlers = Object.entries({
    db: (tables) => tables.includes('accounts') && loadAccounts().catch(ctx.reportError),
    settings: (settings) => dispatch(sessionChanged({ settings })),
    entitlement: (entitlement) => dispatch(sessionChanged({ entitlement })),
    sync: (status) => dispatch(syncReported(status)),
    connection: (isConnected) => dispatch(connectionChanged(isConnected)),
  });
  for (const [name, handler] of handlers) events.on(name, handler);
  const stopTriggers = startTriggers(ctx);
  return () => {
    for (const [name, handler] of handlers) events.off(name, handler);
    stopTriggers();
  };
}

/** Opens the runtime and keeps the store in step with it. Resolves with the function that stops that. */
export const startSession = () => async (dispatch) => {
  try {
    const ctx = await getRuntime();
    const stop = follow(ctx, dispatch);
    const [all, entitlement] = await Promise.all([accounts.list(ctx.db), ctx.billing.getEntitlement()]);
    dispatch(sessionChanged({ phase: 'ready', accounts: all, settings: ctx.settings.get(), entitlement }));
    return stop;
  } catch (error) {
    const failure = error instanceof UserError ? error.message : `Your posts could not be opened (${error.message}).`;
    dispatch(sessionChanged({ phase: 'failed', failure }));
    return () => {};
  }
};
