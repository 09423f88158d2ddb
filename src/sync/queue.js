import { isWrite } from '../db/outbox';

/** The ops that only time stands in the way of. */
export function unblockedOps(ops, { needsReconnect }) {
  const waitingOnImages = new Set(ops.filter((op) => op.kind === 'imageUpload').map((op) => op.postLocalId));
  const beingCreated = new Set(ops.filter((op) => op.kind === 'create').map((op) => op.uuid));
  return ops.filter((op) => {
    if (op.state !== 'waiting') return false;
    if (op.kind === 'delete' && op.postLocalId) return !needsReconnect || !op.remoteId;
    if (needsReconnect || op.deletedPending) return false;
    return isWrite(op) ? !waitingOnImages.has(op.postLocalId) : !beingCreated.has(op.subject);
  });
}

/** A wait longer than the one that was set means that the clock was put back, and then the op is due. */
export function timeUntilDue({ nextAttemptAt, waitMs }, now) {
  const remaining = nextAttemptAt - now;
  return remaining > waitMs ? 0 : Math.max(0, remaining);
}
