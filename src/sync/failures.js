import { dequal } from 'dequal';

import { LONGEST_RETRY_AFTER, RETRY_DELAYS } from '../constants/timing';
import { holdAccount, outbox } from '../db/outbox';
import { loadRecord, saveRecord } from '../db/records';
import { UserError } from '../utils/errors';
import { withWriteTakenBack } from './receive';

export const retryDelay = (attempts) => RETRY_DELAYS[Math.min(attempts, RETRY_DELAYS.length) - 1];

/** Only a refusal stops a post. The network, the phone's storage and faults of our own are tried again. */
const isFinal = (error) => error instanceof UserError && !error.isTemporary && error.code !== 'storage';

async function stop(tx, op, reason) {
  if (!op.postLocalId) return outbox.remove(tx, { id: op.id });
  const record = await loadRecord(tx, op.postLocalId);
  if (op.kind === 'delete') {
    return saveRecord(tx, record, {
      // The writer meant it to go, so a publish queued before must not go out now.
      ...(record.write ? withWriteTakenBack(record) : record),
      removal: null,
      notice: `This post was not deleted. ${reason.lastError}`,
    });
  }
  const failed = (each) => (each?.id === op.id ? { ...each, ...reason, state: 'failed' } : each);
  return saveRecord(tx, record, { ...record, write: failed(record.write), uploads: record.uploads.map(failed) });
}

/** Puts an op off by the backoff, or stops it with the site's reason. `tried` is the op as the attempt found it. */
export const recordFailure = ({ db, clock }, tried, error) =>
  db.write(async (tx) => {
    const op = await outbox.find(tx, { id: tried.id });
    if (op?.state !== 'waiting') return;
    const reason = {
      errorKind: error.code ?? 'unexpected',
      lastError: error instanceof UserError ? error.message : 'Something went wrong in the app.',
    };
    if (isFinal(error)) {
      const isSameRequest = op.kind === 'delete' || (dequal(op.patch, tried.patch) && dequal(op.intent, tried.intent));
      if (isSameRequest) await stop(tx, op, reason);
      return;
    }
    const attempts = op.attempts + 1;
    const waitMs = Math.max(retryDelay(attempts), Math.min(error.retryAfterMs ?? 0, LONGEST_RETRY_AFTER));
    const wait = { ...reason, waitMs, nextAttemptAt: clock.now() + waitMs };
    if (error.retryAfterMs) wait.errorKind = 'throttled';
    await outbox.update(tx, { id: op.id }, { ...wait, attempts });
    if (wait.errorKind === 'throttled') await holdAccount(tx, op.accountId, wait);
  });
