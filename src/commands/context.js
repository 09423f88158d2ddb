import mitt from 'mitt';

import { openDatabase } from '../db/database';
import { createEngine } from '../sync/engine';
import { createSites } from '../sync/sites';

/**
 * The object that every command takes first. `parts` is what the platform, or a test, supplies:
 * sqlite, clock, newId, keychain, settings, billing, files, photos, deviceModel, transport, transportFor, reportError.
 */
export async function createContext({ sqlite, events = mitt(), ...parts }) {
  const db = await openDatabase(sqlite, (tables) => events.emit('db', tables));
  const ctx = { ...parts, db, events, openPosts: new Map() };
  ctx.sites = createSites(ctx);
  ctx.engine = createEngine(ctx);
  return ctx;
}
