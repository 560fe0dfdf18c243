import { openApp } from '../../app/openApp';
import { importFile } from './backupApp';
import { sample } from './backups';
import { createMemoryFiles } from './phone/memoryFiles';
import { openSqlDatabase } from './sqlDatabase';
import { createTestApp } from './testApp';

/**
 * A phone with real SQLite and the sample data or, given a `database` file, with that not yet opened.
 * After `failAt(n)` its nth write fails, to a database or a file.
 * With `crash`, so does everything after it.
 */
export async function createPhone(database) {
  const { now, newId, die, yieldToUi } = await createTestApp();
  const databases = new Map();
  const files = createMemoryFiles();
  const fault = { left: Infinity, crash: false, struck: false };
  const failing =
    (write, partly) =>
    async (...args) => {
      fault.left -= 1;
      if (fault.left > 0 || (fault.left < 0 && !fault.crash)) return write(...args);
      if (!fault.struck) await partly?.(...args);
      fault.struck = true;
      throw new Error('database or disk is full');
    };
  const halfWrite = (place, name, bytes) =>
    bytes.length && files.write(place, name, bytes.slice(0, bytes.length / 2));
  const parts = {
    ...{ now, newId, die, yieldToUi, content: { monsters: {}, items: {} } },
    files: {
      ...files,
      write: failing(files.write, halfWrite),
      move: failing(files.move),
      remove: failing(files.remove),
    },
    async openDatabase(name) {
      if (!databases.has(name)) databases.set(name, await openSqlDatabase());
      const db = databases.get(name);
      return { ...db, runAsync: failing(db.runAsync), execAsync: failing(db.execAsync) };
    },
  };
  const phone = {
    files,
    databases,
    fault,
    open: (options, migrations) => openApp({ ...parts, migrations }, options),
    failAt: (left, crash) => Object.assign(fault, { left, crash }),
  };
  if (database) {
    databases.set('toolkit.db', await openSqlDatabase(database));
    return phone;
  }
  phone.app = await phone.open();
  await importFile(phone.app, sample().data, 'replace');
  return phone;
}

/** Runs `step` once for each of its writes, failing that write. `check(phone, finished)` follows each run. */
export async function atEachWrite(crash, prepare, check, database) {
  for (let at = 1; ; at += 1) {
    const phone = await createPhone(database);
    const step = await prepare(phone);
    phone.failAt(at, crash);
    const finished = await step().then(
      () => true,
      () => false,
    );
    const { struck } = phone.fault;
    phone.failAt(Infinity);
    // After a crash, SQLite's journal takes back the transaction that was left open.
    for (const db of crash ? phone.databases.values() : []) await db.execAsync('ROLLBACK').catch(() => {});
    await check(phone, finished);
    for (const db of phone.databases.values()) await db.closeAsync();
    if (struck) continue;
    expect([finished, at > 3]).toEqual([true, true]);
    return;
  }
}
