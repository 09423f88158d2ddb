import { dequal } from 'dequal';

import { localImagesIn } from '../content/postImages';
import { currentVersion } from '../content/postRecord';
import { isEmpty, keepEntries } from '../utils/collections';
import { isWrite, newOp, outbox } from './outbox';
import { contentColumns, stateColumns } from './postColumns';
import { posts } from './posts';
import { defineTable } from './table';
import { tombstones } from './tombstones';

// Stores a post's record (content/postRecord.js) across its row, body, search text and outbox ops, all in one `tx`.

const bodies = defineTable('post_bodies', { json: ['base', 'incoming', 'edits', 'journal'] });
const search = defineTable('post_search');

const bodyColumns = ({ base, incoming, edits, journal, slugSource }) => ({
  base,
  incoming,
  edits,
  journal,
  slugSource,
});
const opsOf = (record) => [...record.uploads, record.write, record.removal].filter(Boolean);
const changed = (before, after) => keepEntries(after, (value, column) => !dequal(before[column], value));
const shownContent = ({ title, lexical, tags, featureImage }) => ({ title, lexical, tags, featureImage });

export async function loadRecord(sql, localId) {
  const row = await sql.get(
    `SELECT id, localId, accountId, type, uuid, createdAt, localUpdatedAt, notice, queued OR deletedPending AS hasOps,
            base, incoming, edits, journal, slugSource
     FROM posts JOIN post_bodies USING (id) WHERE localId = ?`,
    [localId],
  );
  if (!row) return null;
  const { hasOps, ...record } = bodies.decode(row);
  const ops = hasOps ? await outbox.list(sql, { postLocalId: localId }) : [];
  return {
    ...record,
    write: ops.find(isWrite) ?? null,
    removal: ops.find((op) => op.kind === 'delete') ?? null,
    uploads: ops.filter((op) => op.kind === 'imageUpload'),
  };
}

export const opFor = ({ accountId, localId }, name, values) =>
  newOp({ id: `${name}:${localId}`, accountId, postLocalId: localId, ...values });

/** A queued write is a create until the site has the post, and has one upload for each local photo in it. */
function withDerivedOps(record) {
  const write = record.write && { ...record.write, kind: record.base ? 'update' : 'create' };
  const uploads = (write ? localImagesIn(write.patch) : []).map(
    (subject) =>
      record.uploads.find((op) => op.subject === subject) ?? opFor(record, subject, { kind: 'imageUpload', subject }),
  );
  return { ...record, write, uploads };
}

export async function insertRecords(tx, newRecords) {
  if (!newRecords.length) return;
  const { last } = await tx.get('SELECT coalesce(max(id), 0) AS last FROM posts');
  const parts = newRecords.map(withDerivedOps).map((record, index) => {
    const id = last + 1 + index;
    const { columns, searchText } = contentColumns(currentVersion(record));
    return {
      row: { id, ...stateColumns(record), ...columns },
      body: { id, ...bodyColumns(record) },
      text: { id, text: searchText },
      ops: opsOf(record),
    };
  });
  const all = (part) => parts.flatMap((each) => each[part]);
  await posts.insert(tx, all('row'));
  await bodies.insert(tx, all('body'));
  await search.insert(tx, all('text'));
  await outbox.insert(tx, all('ops'));
}

async function saveOps(tx, before, after) {
  for (const op of before) if (!after.some(({ id }) => id === op.id)) await outbox.remove(tx, { id: op.id });
  for (const op of after) {
    const old = before.find(({ id }) => id === op.id);
    const values = old && changed(old, op);
    if (!old) await outbox.insert(tx, [op]);
    else if (!isEmpty(values)) await outbox.update(tx, { id: op.id }, values);
  }
}

/** Writes only what differs between two states of a record. `next` may be null, which removes the post. */
export async function saveRecord(tx, before, next) {
  const { id, accountId } = before;
  if (before.base && before.base.id !== next?.base?.id) {
    await tombstones.insert(tx, [{ accountId, remoteId: before.base.id }], 'IGNORE');
  }
  if (!next) {
    await posts.remove(tx, { id });
    return null;
  }
  const after = withDerivedOps(next);
  const row = changed(stateColumns(before), stateColumns(after));
  const shown = shownContent(currentVersion(after));
  if (!dequal(shownContent(currentVersion(before)), shown)) {
    const { columns, searchText } = contentColumns(shown);
    Object.assign(row, columns);
    await search.update(tx, { id }, { text: searchText });
  }
  const body = changed(bodyColumns(before), bodyColumns(after));
  if (!isEmpty(row)) await posts.update(tx, { id }, row);
  if (!isEmpty(body)) await bodies.update(tx, { id }, body);
  await saveOps(tx, opsOf(before), opsOf(after));
  return after;
}

/** Applies `change(record, tx)` to the stored record in one transaction. A post that is gone is left alone. */
export const changeRecord = (db, localId, change) =>
  db.write(async (tx) => {
    const record = await loadRecord(tx, localId);
    return record && saveRecord(tx, record, await change(record, tx));
  });
