import { AppState } from 'react-native';

import { readWidgetContent } from '../commands/widgetContent';
import { SECOND } from '../constants/timing';
import { offerQuickActions } from '../platform/quickActions';
import { defineWidgetHandler, showInWidgets } from '../platform/widgets';
import { getRuntime } from '.';

const SETTLE = 3 * SECOND;

let shown = null;

/** Must run as the bundle loads: Android may start the app only to draw a widget. */
export const defineWidgets = () => defineWidgetHandler(async () => readWidgetContent(await getRuntime()));

/** The system rations redraws, so the same content is not sent twice. */
export async function updateWidgets(ctx) {
  const content = await readWidgetContent(ctx);
  if (JSON.stringify(content) === shown) return;
  await showInWidgets(content);
  shown = JSON.stringify(content);
}

/** Offers the quick actions and keeps the widgets current while the app runs. Gives a function that stops. */
export function startHomeScreen(ctx) {
  const update = () => updateWidgets(ctx).catch(ctx.reportError);
  let cancel = () => {};
  function updateSoon() {
    cancel();
    cancel = ctx.clock.schedule(update, SETTLE);
  }
  const onWrite = (tables) => (tables.includes('posts') || tables.includes('accounts')) && updateSoon();

  offerQuickActions().catch(ctx.reportError);
  updateSoon();
  ctx.events.on('db', onWrite);
  const leaving = AppState.addEventListener('change', (state) => state === 'background' && update());
  return () => {
    cancel();
    ctx.events.off('db', onWrite);
    leaving.remove();
  };
}
