import { defineTable } from './table';

/** `subject` is the asset of an image upload, or the marker of a delete that has no post (a spare draft). */
export const outbox = defineTable('outbox', { json: ['patch', 'intent'] });

export const READY = { state: 'waiting', attempts: 0, nextAttemptAt: 0, waitMs: 0, errorKind: null, lastError: null };

export const newOp = (values) => ({ postLocalId: null, subject: null, intent: null, patch: null, ...READY, ...values });

export const isWrite = (op) => op.kind === 'create' || op.kind === 'update';

/** Every op in the order queued, without its content, and with what the Outbox shows of its post. */
export async function listOps(sql, accountId) {
  const rows = await sql.all(
    `SELECT o.id, o.accountId, o.postLocalId, o.kind, o.subject, o.state, o.attempts, o.nextAttemptAt, o.waitMs,
            o.errorKind, o.lastError, o.intent, octet_length(o.patch) > 2 AS hasChanges, p.uuid, p.remoteId, p.title, p.excerpt, p.deletedPending,
            a.name AS imageName
     FROM outbox o LEFT JOIN posts p ON p.localId = o.postLocalId LEFT JOIN assets a ON a.id = o.subject
     WHERE o.accountId = ? ORDER BY o.rowid`,
    [accountId],
  );
  return rows.map(outbox.decode);
}

export const queueSpareDraftCleanup = (tx, accountId, uuid) =>
  outbox.insert(tx, [newOp({ id: `spare:${uuid}`, accountId, kind: 'delete', subject: uuid })], 'IGNORE');

/** Ends the backoff of everything that waits, except where the site itself said how long to wait. */
export const hastenRetries = (tx) =>
  tx.run(
    `UPDATE outbox SET nextAttemptAt = 0
     WHERE state = 'waiting' AND attempts > 0 AND nextAttemptAt > 0 AND errorKind IS NOT 'throttled'`,
  );

export const holdAccount = (tx, accountId, { nextAttemptAt, waitMs, errorKind, lastError }) =>
  tx.run(
    `UPDATE outbox SET nextAttemptAt = ?, waitMs = ?, errorKind = ?, lastError = ?
     WHERE accountId = ? AND state = 'waiting' AND nextAttemptAt < ?`,
    [nextAttemptAt, waitMs, errorKind, lastError, accountId, nextAttemptAt],
  );
