import { dequal } from 'dequal';

import { changeRecord } from '../db/records';

/*
 * Every write is recorded before it is sent. An entry is { after, values, slugSource?, askedSlug? }:
 * `after` is the updated_at that it carries (null for a create), and it can land only while the site still has that.
 */

export function withEntry(record, entry) {
  // As it will read back from the database, so that a repeat is recognised.
  const stored = JSON.parse(JSON.stringify(entry));
  const isRepeat = record.journal.some((each) => dequal(each, stored));
  return { isRepeat, stored, record: isRepeat ? record : { ...record, journal: [...record.journal, stored] } };
}

/** Sends a recorded write. Its entry is struck out only if the site certainly rejected its one and only attempt. */
export async function sendRecorded(db, localId, { stored, isRepeat }, send) {
  try {
    return await send();
  } catch (error) {
    if (error.wasRejected && !isRepeat) {
      await changeRecord(db, localId, (record) => ({
        ...record,
        journal: record.journal.filter((entry) => !dequal(entry, stored)),
      }));
    }
    throw error;
  }
}
