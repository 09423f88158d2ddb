import { deletePost, readPost } from '../api/services/postService';
import { queueSpareDraftCleanup } from '../db/outbox';
import { changeRecord } from '../db/records';

/** Carries out a delete whose undo time is over. A post that the site never had needs no network. */
export async function sendDelete(ctx, site, { localId, accountId, type, base, removal }) {
  const isStillAsked = (record) => record?.removal?.intent.askedAt === removal.intent.askedAt;

  // Reading first leaves the delete open to cancelling for as long as the site is out of reach.
  if (base && (await readPost(site.client, type, base.id))) {
    const committed = await changeRecord(ctx.db, localId, (record) =>
      isStillAsked(record)
        ? { ...record, removal: { ...record.removal, intent: { ...removal.intent, sent: true } } }
        : record,
    );
    if (!isStillAsked(committed)) return;
    await deletePost(site.client, type, base.id);
  }
  await changeRecord(ctx.db, localId, async (record, tx) => {
    if (!isStillAsked(record)) return record;
    if (!record.base && record.journal.length) await queueSpareDraftCleanup(tx, accountId, record.uuid);
    return null;
  });
}
