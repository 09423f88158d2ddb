import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { MINUTE } from '../constants/timing';
import { summarize } from '../content';
import { CONTENT_FIELDS, fieldsOf } from '../content/postFields';
import { defineTable } from './table';

export const versions = defineTable('versions', { json: ['fields'] });

const AUTOSAVE = 'autosave';
const AUTOSAVE_SPACING = 2 * MINUTE;
const MOST_AUTOSAVES = 12;

export const listVersions = (sql, postLocalId) =>
  sql.all(
    'SELECT id, reason, createdAt, digest, title, wordCount FROM versions WHERE postLocalId = ? ORDER BY id DESC',
    [postLocalId],
  );

/** Puts a version in the post's history. Only autosaves are ever thinned out; the same text is stored once. */
export async function addVersion(tx, { accountId, localId }, version, reason, createdAt) {
  const fields = fieldsOf(version);
  const digest = bytesToHex(sha256(utf8ToBytes(JSON.stringify(CONTENT_FIELDS.map((name) => fields[name])))));
  const twin = (await listVersions(tx, localId)).find((each) => each.digest === digest);
  if (twin && reason === AUTOSAVE) return;
  if (twin) await versions.remove(tx, { id: twin.id });
  const { wordCount } = summarize(fields.lexical);
  await versions.insert(tx, [
    { accountId, postLocalId: localId, reason, createdAt, digest, title: fields.title, wordCount, fields },
  ]);
}

/** The autosave closest to its neighbours for its age goes first, so recent ones stay dense and old ones sparse. */
function leastMissed(autosaves, now) {
  const inner = autosaves.slice(1, -1).map((version, index) => ({
    id: version.id,
    worth: (autosaves[index].createdAt - autosaves[index + 2].createdAt) / Math.max(1, now - version.createdAt),
  }));
  return inner.reduce((least, each) => (each.worth < least.worth ? each : least)).id;
}

export async function addAutosave(tx, post, version, now, { force }) {
  const all = await listVersions(tx, post.localId);
  if (!force && all.length && Math.abs(now - all[0].createdAt) < AUTOSAVE_SPACING) return;
  const autosaves = all.filter((each) => each.reason === AUTOSAVE);
  if (autosaves.length >= MOST_AUTOSAVES) await versions.remove(tx, { id: leastMissed(autosaves, now) });
  await addVersion(tx, post, version, AUTOSAVE, now);
}
