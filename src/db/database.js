import pLimit from 'p-limit';

import { UserError } from '../utils/errors';
import { migrate } from './migrations';

const WRITTEN_TABLE = /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE|DELETE FROM) (\w+)/;

function storageError(cause) {
  const reason = /full|space|quota/i.test(cause.message) ? 'its storage is full' : 'its storage refused the write';
  return Object.assign(new UserError(`Could not save on this phone: ${reason}.`, { code: 'storage' }), { cause });
}

/**
 * Wraps one SQLite connection. Reads and transactions share a queue, so nothing ever sees half a transaction;
 * inside `write`, use the `tx` handed in. `onChange` gets the tables that a transaction changed.
 */
export async function openDatabase(handle, onChange) {
  await migrate(handle);
  const inTurn = pLimit(1);
  const reader = {
    all: (sql, params = []) => handle.getAllAsync(sql, params),
    get: (sql, params = []) => handle.getFirstAsync(sql, params),
  };
  const storing = (promise) => promise.catch((cause) => Promise.reject(storageError(cause)));

  async function transact(work) {
    const changed = new Set();
    const run = async (sql, params = []) => {
      const { changes } = await storing(handle.runAsync(sql, params));
      if (changes) changed.add(WRITTEN_TABLE.exec(sql)[1]);
      return changes;
    };
    await storing(handle.execAsync('BEGIN IMMEDIATE'));
    let result;
    try {
      result = await work({ ...reader, run });
      await storing(handle.execAsync('COMMIT'));
    } catch (error) {
      // A full disk has already rolled back, and then ROLLBACK itself fails.
      await handle.execAsync('ROLLBACK').catch(() => {});
      throw error;
    }
    if (changed.size) onChange([...changed]);
    return result;
  }

  return {
    all: (sql, params) => inTurn(reader.all, sql, params),
    get: (sql, params) => inTurn(reader.get, sql, params),
    /** Several reads that must agree with each other. */
    read: (work) => inTurn(work, reader),
    write: (work) => inTurn(transact, work),
  };
}
