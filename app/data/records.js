import { COLLECTIONS, LAST_CHANGE, parentOf, SETTINGS_KEY } from '../rules/records/collections';
import { check } from '../rules/records/fields';
import { createQueue } from './repository/queue';
import { createStore } from '../store/createStore';
import { createMirror } from './records/mirror';
import { planWrites, storeWrites } from './records/writes';

const NAMES = Object.keys(COLLECTIONS);
const AT_START = NAMES.filter((name) => !COLLECTIONS[name].memory);

const isUserData = (collection) => !COLLECTIONS[collection].local && collection !== 'settings';

/**
 * The stored records, mirrored in memory so that screens read them without waiting.
 * The mirror changes only after the disk has, so a failed write leaves both as they were.
 */
export async function openRecordStore(repository, now) {
  const enqueue = createQueue();
  /** `epoch` moves when everything is rewritten. */
  const signal = createStore({ epoch: 0 });
  const unsaved = new Set();
  const defaultSettings = check(COLLECTIONS.settings.schema, {}).value;
  let mirrors, loadedParents, noteTally;

  const tallyNotes = async (tx) => new Map((await tx.tally('notes')).map((row) => [row.parentId, row]));
  const readAll = (tx) => Promise.all([tallyNotes(tx), tx.listEach(AT_START)]);

  function adopt([tally, lists]) {
    mirrors = Object.fromEntries(NAMES.map((name) => [name, createMirror(name)]));
    AT_START.forEach((name, at) => lists[at].forEach(mirrors[name].set));
    loadedParents = Object.fromEntries(NAMES.map((name) => [name, new Set()]));
    noteTally = tally;
  }

  const inMemory = (collection, parentId) =>
    !COLLECTIONS[collection].memory || loadedParents[collection].has(parentId);

  const stored = (tx) => ({
    now: now(),
    read: (collection, key) =>
      mirrors[collection].get(key) ?? (COLLECTIONS[collection].memory && tx.get(collection, key)),
    children: (collection, parentId) =>
      inMemory(collection, parentId) ? mirrors[collection].list(parentId) : tx.list(collection, parentId),
  });

  const changeStamp = () => ({ id: LAST_CHANGE, value: now(), updatedAt: now() });

  async function write(tx, plan) {
    const changes = typeof plan === 'function' ? await plan(tx) : plan;
    const { writes, undo } = await planWrites(changes, stored(tx));
    if ([...writes.keys()].some(isUserData)) {
      writes.set('device', new Map(writes.get('device')).set(LAST_CHANGE, changeStamp()));
    }
    await storeWrites(tx, writes);
    return { writes, undo, tally: writes.has('notes') ? await tallyNotes(tx) : noteTally };
  }

  const flush = () => Promise.all([...unsaved].map((save) => save()));

  adopt(await repository.transaction(readAll));

  return {
    subscribe: signal.subscribe,
    /** Keeps its identity until anything changes. */
    version: signal.get,
    epoch: () => signal.get().epoch,
    /** For a subscriber: what the commit that it is hearing about wrote. Undefined after a rewrite. */
    lastWrites: () => signal.get().writes,

    get: (collection, key) => mirrors[collection].get(key),
    all: (collection) => mirrors[collection].list(),
    /** Undefined until `load` has brought in an on-demand collection's rows for this parent. */
    children: (collection, parentId) =>
      inMemory(collection, parentId) ? mirrors[collection].list(parentId) : undefined,
    settings: () => mirrors.settings.get(SETTINGS_KEY) ?? defaultSettings,
    device: (id) => mirrors.device.get(id)?.value,
    /** campaignId → { count, latest (in milliseconds) }, known without loading any note. */
    noteTally: () => noteTally,

    load: (collection, parentId) =>
      enqueue(async () => {
        if (!inMemory(collection, parentId)) {
          (await repository.list(collection, parentId)).forEach(mirrors[collection].set);
          loadedParents[collection].add(parentId);
          signal.update({ writes: new Map() });
        }
        return mirrors[collection].list(parentId);
      }),

    /** One consistent read of the database, after every write asked for so far. */
    read: (work) => enqueue(() => repository.transaction(work)),

    /**
     * Validates and stores changes, all or none. Resolves to the changes that undo them (except for `put`).
     * Pass a function when the changes depend on what is stored: it runs when its turn comes.
     */
    commit: (plan) =>
      enqueue(async () => {
        const { writes, undo, tally } = await repository.transaction((tx) => write(tx, plan));
        for (const [collection, rows] of writes) {
          for (const [key, record] of rows) {
            if (!record) mirrors[collection].drop(key);
            else if (inMemory(collection, parentOf(collection, record))) mirrors[collection].set(record);
          }
        }
        noteTally = tally;
        signal.update({ writes });
        return undo;
      }),

    /** An editor registers how to save what it holds. Returns the way to withdraw. */
    holdUnsaved(save) {
      unsaved.add(save);
      return () => unsaved.delete(save);
    },
    flush,

    /** For an import: saves what editors hold, runs `work` on the raw tables, then reloads every screen. */
    async rewrite(work) {
      await flush();
      await enqueue(async () => {
        const everything = await repository.transaction(async (tx) => {
          await work(tx);
          await tx.upsert('device', [changeStamp()]);
          return readAll(tx);
        });
        adopt(everything);
        signal.set({ epoch: signal.get().epoch + 1 });
      });
    },
  };
}
