import { randomUUID } from 'expo-crypto';
import mitt from 'mitt';

import { createContext } from '../commands/context';
import { createBilling } from '../platform/billing';
import { createCrashLog } from '../platform/crashLog';
import deviceModel from '../platform/deviceModel';
import files from '../platform/files';
import http from '../platform/http';
import keychain from '../platform/keychain';
import photos from '../platform/photos';
import { loadSettings } from '../platform/settings';
import openSqlite from '../platform/sqlite';
import { systemClock as clock } from '../utils/clock';
import { attachDemo } from './demo';

/** 'db' (tables changed), 'sync', 'sent', 'settings', 'entitlement' and 'connection'. */
export const events = mitt();

async function build() {
  const [sqlite, settings, billing] = await Promise.all([
    openSqlite(),
    loadSettings((next) => events.emit('settings', next)),
    createBilling({ clock, onChange: (entitlement) => events.emit('entitlement', entitlement) }),
  ]);
  const ctx = await createContext({
    ...http,
    sqlite,
    events,
    clock,
    keychain,
    settings,
    billing,
    files,
    photos,
    deviceModel,
    newId: randomUUID,
    reportError: createCrashLog(settings).report,
    transportFor: (account) => (account.isDemo ? ctx.demo.transportFor(account) : http.transport),
  });
  attachDemo(ctx);
  return ctx;
}

let runtime = null;

/** The process's one database, write queue and engine, shared by the screens, the background task and the widgets. */
export function getRuntime() {
  runtime ??= build().catch((error) => {
    runtime = null;
    throw error;
  });
  return runtime;
}
