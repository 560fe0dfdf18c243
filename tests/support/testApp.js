import { randomUUID } from 'node:crypto';
import { createDie } from '../../app/rules/dice/die';
import { createMemoryRepository, openSqliteRepository } from '../../app/data/repository';
import { createApp } from '../../app/createApp';
import { fixtureContent } from './content/fixtureContent';
import { createMemoryFiles } from './phone/memoryFiles';
import { openSqlDatabase } from './sqlDatabase';

/** A repeatable die. */
export function seededDie(seed = 1) {
  let state = seed >>> 0;
  return createDie(() => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (state ^ (state >>> 15)) >>> 0;
  });
}

/**
 * The app on the fixture catalogue, with seeded dice and a clock that moves a second each time it is read.
 * Set `app.disk.full` to make every write fail. `app.restart()` opens the same data again.
 */
export async function createTestApp({ repository = createMemoryRepository(), ...given } = {}) {
  const disk = { full: false };
  const unlessFull = (write) => (collection, rows) =>
    disk.full && rows.length
      ? Promise.reject(new Error('database or disk is full'))
      : write(collection, rows);
  const transaction = (work) =>
    repository.transaction((tx) =>
      work({ ...tx, upsert: unlessFull(tx.upsert), delete: unlessFull(tx.delete) }),
    );
  let time = Date.parse('2027-01-05T12:00:00Z');
  const parts = {
    content: fixtureContent,
    now: () => new Date((time += 1000)).toISOString(),
    newId: randomUUID,
    die: seededDie(),
    files: createMemoryFiles(),
    yieldToUi: async () => {},
    ...given,
  };
  const app = await createApp({ ...parts, repository: { ...repository, transaction } });
  return Object.assign(app, { disk, repository, restart: () => createTestApp({ ...parts, repository }) });
}

/** The same on real SQLite, which is `app.db`. `bytes` are a database file to start from. */
export async function createSqliteApp(bytes, parts) {
  const db = await openSqlDatabase(bytes);
  return Object.assign(await createTestApp({ ...parts, repository: await openSqliteRepository(db) }), { db });
}
