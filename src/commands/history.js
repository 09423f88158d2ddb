import { patchBetween } from '../content/patch';
import { CONTENT_FIELDS, fieldsOf } from '../content/postFields';
import { currentVersion } from '../content/postRecord';
import { loadRecord } from '../db/records';
import { addVersion, listVersions, versions } from '../db/versions';
import { keepEntries } from '../utils/collections';
import { replacePostText } from './changePost';
import { edited } from './saveEdits';

export const readHistory = ({ db }, { localId }) => listVersions(db, localId);

export const readVersion = ({ db }, { versionId }) => versions.find(db, { id: versionId });

/** Puts the post as it is stored into its History for good, before an AI edit replaces its text. */
export const keepVersion = (ctx, { localId }) =>
  ctx.db.write(async (tx) => {
    const record = await loadRecord(tx, localId);
    if (record) await addVersion(tx, record, currentVersion(record), 'ai', ctx.clock.now());
  });

/**
 * Makes a version's words and pictures the local edits. What they replace goes into History, and nothing is sent.
 * Address, tags and audience stay, so that no link breaks and no paywall falls.
 */
export const restoreContent = (ctx, { localId, fields }) =>
  replacePostText(ctx, localId, async (record, tx) => {
    const current = currentVersion(record);
    await addVersion(tx, record, current, 'replaced', ctx.clock.now());
    const restored = fieldsOf({ ...current, ...keepEntries(fields, (_value, name) => CONTENT_FIELDS.includes(name)) });
    return edited(ctx, tx, record, patchBetween(fieldsOf(current), restored));
  });
