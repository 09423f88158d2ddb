import { readHistory, readVersion, restoreContent } from '../../src/commands/history';
import { publishPost } from '../../src/commands/publish';
import { createWorkingCopy } from '../../src/commands/workingCopy';
import { MINUTE } from '../../src/constants/timing';
import { migrate } from '../../src/db/migrations';
import { body, startBlog, textOf } from '../support/blog';
import { sqliteHandle } from '../support/sqliteHandle';

/** A database whose writes fail, as on a full disk, while `isFull(sql)` says so. */
function fillable() {
  const sqlite = sqliteHandle();
  const disk = { isFull: () => false };
  const runAsync = (sql, params) =>
    disk.isFull(sql) ? Promise.reject(new Error('database or disk is full')) : sqlite.runAsync(sql, params);
  return { disk, sqlite: { ...sqlite, runAsync } };
}

describe('migrations', () => {
  const first = 'CREATE TABLE notes (text TEXT);';

  test('run once each, in order, and keep what is stored', async () => {
    const handle = sqliteHandle();
    await migrate(handle, [first]);
    await handle.runAsync('INSERT INTO notes VALUES (?)', ['kept']);
    await migrate(handle, [first, 'ALTER TABLE notes ADD COLUMN size INTEGER DEFAULT 1;']);
    expect(await handle.getAllAsync('SELECT * FROM notes', [])).toEqual([{ text: 'kept', size: 1 }]);
  });

  test('leave the database as it was when one fails', async () => {
    const handle = sqliteHandle();
    await expect(migrate(handle, [first, 'DROP TABLE notes; NONSENSE;'])).rejects.toThrow('syntax error');
    expect(handle.connection.pragma('user_version', { simple: true })).toBe(1);
    expect(await handle.getAllAsync('SELECT * FROM notes', [])).toEqual([]);
  });

  test("refuse a newer app's database", async () => {
    const handle = sqliteHandle();
    await migrate(handle, [first, '']);
    await expect(migrate(handle, [first])).rejects.toThrow('newer version');
  });
});

test('a post and its op are stored together or not at all', async () => {
  const { disk, sqlite } = fillable();
  const blog = await startBlog({ sqlite });
  const localId = await blog.draft('Low tide');
  disk.isFull = (sql) => sql.includes('INTO outbox');
  await expect(publishPost(blog.ctx, { localId })).rejects.toThrow('its storage is full');
  expect(await blog.post(localId)).toMatchObject({ status: 'draft', isQueued: false, fields: { title: 'Low tide' } });
});

describe('autosave', () => {
  async function opened(parts) {
    const blog = await startBlog(parts);
    const localId = await blog.draft('Start');
    const copy = createWorkingCopy(blog.ctx, await blog.post(localId));
    return { blog, copy, storedTitle: async () => (await blog.post(localId)).fields.title };
  }

  test('comes 2 s after typing stops, and sends nothing', async () => {
    const { blog, copy, storedTitle } = await opened();
    copy.change({ title: 'Typed' });
    await blog.clock.advance(1999);
    expect(await storedTitle()).toBe('Start');
    await blog.clock.advance(1);
    expect([await storedTitle(), await blog.ops()]).toEqual(['Typed', []]);
  });

  test('comes within 5 s during unbroken typing', async () => {
    const { blog, copy, storedTitle } = await opened();
    for (let second = 1; second <= 5; second += 1) {
      copy.change({ title: `Second ${second}` });
      await blog.clock.advance(1000);
    }
    expect(await storedTitle()).toBe('Second 5');
  });

  test('that fails says so, keeps the text, and saves it at the next try', async () => {
    const { disk, sqlite } = fillable();
    const { copy, storedTitle } = await opened({ sqlite });
    disk.isFull = () => true;
    copy.change({ title: 'Typed' });
    expect(await copy.flush()).toBe(false);
    expect(copy.getState()).toMatchObject({
      saveError: 'Could not save on this phone: its storage is full.',
      fields: { title: 'Typed' },
    });
    disk.isFull = () => false;
    expect([await copy.flush(), await storedTitle(), copy.getState().saveError]).toEqual([true, 'Typed', null]);
  });

  test('of an untouched post writes nothing', async () => {
    const { blog, copy } = await opened();
    const written = [];
    blog.ctx.events.on('db', (tables) => written.push(tables));
    await copy.flushNow();
    expect(written).toEqual([]);
  });
});

describe('History', () => {
  test('thins autosaves, and keeps the first of them and every saved version', async () => {
    const blog = await startBlog();
    const localId = await blog.published('Low tide', 'Published.');
    for (let save = 0; save < 60; save += 1) {
      await blog.edit(localId, { lexical: body(`Autosave ${save}`) });
      await blog.clock.advance(3 * MINUTE);
    }
    const reasons = (await readHistory(blog.ctx, { localId })).map(({ reason }) => reason);
    expect(reasons).toEqual([...Array(12).fill('autosave'), 'published']);
  });

  test('keeps the text from before a large cut, and restoring it keeps what it replaces', async () => {
    const blog = await startBlog();
    const long = 'Many words. '.repeat(100).trim();
    const localId = await blog.draft('Low tide');
    await blog.edit(localId, { lexical: body(long) });
    await blog.edit(localId, { lexical: body('Oops') });
    const textsInHistory = async () =>
      Promise.all((await readHistory(blog.ctx, { localId })).map(({ id }) => readVersion(blog.ctx, { versionId: id })));

    const [beforeCut] = await textsInHistory();
    await restoreContent(blog.ctx, { localId, fields: beforeCut.fields });
    expect(textOf((await blog.post(localId)).fields)).toBe(long);
    expect(textOf((await textsInHistory())[0].fields)).toBe('Oops');
  });
});
