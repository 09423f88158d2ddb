import { createMemoryFiles } from '../support/memoryFiles';
import { sqliteHandle } from '../support/sqliteHandle';
import { createTestContext, memoryKeychain, PRO } from '../support/testContext';

export const KILLED = Symbol('killed');

const never = () => new Promise(() => {});

/** A phone whose storage outlasts the app. A killed app's every call hangs for ever, and its transaction is undone. */
export function createPhone(world, name) {
  const sqlite = sqliteHandle();
  const lasting = { keychain: memoryKeychain(), files: createMemoryFiles(), reportedErrors: [] };
  const phone = { clockOffset: 0, reportedErrors: lasting.reportedErrors };
  let ids = 0;
  const newId = () => `${name}-0000-4000-8000-${String((ids += 1)).padStart(12, '0')}`;

  phone.launch = async function launch() {
    const life = { callsLeft: Infinity, isDead: false };
    const death = new Promise((resolve) => {
      life.end = () => {
        life.isDead = true;
        if (sqlite.connection.inTransaction) sqlite.connection.exec('ROLLBACK');
        resolve(KILLED);
      };
    });
    const survives = () => {
      if (!life.isDead && (life.callsLeft -= 1) < 0) life.end();
      return !life.isDead;
    };
    const mortal =
      (call) =>
      async (...args) => {
        if (!survives()) return never();
        const outcome = await Promise.allSettled([call(...args)]);
        if (!survives()) return never();
        return outcome[0].status === 'fulfilled' ? outcome[0].value : Promise.reject(outcome[0].reason);
      };
    const exec = mortal(sqlite.execAsync);

    const ctx = await createTestContext({
      ...lasting,
      newId,
      entitlement: PRO,
      transport: mortal(world.transport),
      sqlite: {
        // A transaction takes a moment, so that taps can fall between any two of them.
        execAsync: (sql) => (sql === 'BEGIN IMMEDIATE' ? world.clock.sleep(1).then(() => exec(sql)) : exec(sql)),
        runAsync: mortal(sqlite.runAsync),
        getAllAsync: mortal(sqlite.getAllAsync),
        getFirstAsync: mortal(sqlite.getFirstAsync),
      },
      clock: {
        ...world.clock,
        now: () => world.clock.now() + phone.clockOffset,
        schedule: (task, ms) => world.clock.schedule(() => life.isDead || task(), ms),
      },
    });
    Object.assign(phone, { ctx, life, run: (command, args) => world.until(Promise.race([command(ctx, args), death])) });
  };

  /** What is committed, read from outside the app. Between transactions only. */
  phone.peek = { all: sqlite.getAllAsync, get: sqlite.getFirstAsync };
  phone.isMidTransaction = () => sqlite.connection.inTransaction;

  phone.shutDown = () => {
    phone.ctx.engine.stop();
    phone.life.end();
    sqlite.connection.close();
  };

  return phone;
}
