import { blankRecord } from '../content/postRecord';
import { accounts } from '../db/accounts';
import { markers } from '../db/markers';
import { queueSpareDraftCleanup } from '../db/outbox';
import { postsByRemoteId } from '../db/posts';
import { insertRecords, loadRecord, saveRecord } from '../db/records';
import { deletedAmong } from '../db/tombstones';
import { markedUuid } from './marker';
import { receive, receiveDeletion, surroundingsOf } from './receive';

/** A change of tags does not move updated_at, nor does a schedule that comes due within the second it was set. */
export const isUpToDate = (row, { updatedAt, status, tags }) =>
  row.remoteUpdatedAt === updatedAt &&
  row.siteStatus === status &&
  (!tags || row.tags.join('\n') === tags.map((tag) => tag.name).join('\n'));

function recordOf(ctx, accountId, type, version) {
  const localId = ctx.newId();
  const blank = blankRecord({ localId, accountId, type, uuid: localId, now: Date.parse(version.createdAt) });
  return { ...blank, base: version, localUpdatedAt: Date.parse(version.updatedAt) };
}

async function changeStored(tx, localId, change) {
  const record = await loadRecord(tx, localId);
  await saveRecord(tx, record, change(record));
}

/** A draft with a marker of ours is a post whose create is in flight, or a spare. Either way it is not a new post. */
async function withoutOurDrafts(tx, accountId, versions) {
  const others = [];
  for (const version of versions) {
    const uuid = markedUuid(version);
    if (uuid && (await markers.find(tx, { uuid, accountId }))) await queueSpareDraftCleanup(tx, accountId, uuid);
    else others.push(version);
  }
  return others;
}

/** Stores posts from a listing in one transaction, with `alsoWrite(tx)`. Resolves with how many were news. */
export const storePulled = (ctx, account, type, versions, alsoWrite) =>
  ctx.db.write(async (tx) => {
    if (!(await accounts.find(tx, { id: account.id }))) return 0;
    const byId = new Map(versions.map((version) => [version.id, version]));
    const known = await postsByRemoteId(tx, account.id, [...byId.keys()]);
    const deleted = await deletedAmong(tx, account.id, [...byId.keys()]);
    const unknown = [...byId.values()].filter(({ id }) => !known.has(id) && !deleted.has(id));
    const added = await withoutOurDrafts(tx, account.id, unknown);
    await insertRecords(
      tx,
      added.map((version) => recordOf(ctx, account.id, type, version)),
    );

    const outdated = [...known.values()].filter((row) => !isUpToDate(row, byId.get(row.remoteId)));
    for (const { localId, remoteId } of outdated) {
      await changeStored(tx, localId, (record) =>
        receive(record, byId.get(remoteId), surroundingsOf(ctx, account, localId)),
      );
    }
    await alsoWrite?.(tx);
    return added.length + outdated.length;
  });

export const storeDeleted = (ctx, account, remoteIds) =>
  ctx.db.write(async (tx) => {
    for (const { localId } of (await postsByRemoteId(tx, account.id, remoteIds)).values()) {
      await changeStored(tx, localId, (record) => receiveDeletion(record, surroundingsOf(ctx, account, localId)));
    }
  });
