import { stampAfter } from '../rules/dates';
import { COLLECTIONS } from '../rules/kinds';
import { LAST_CHANGE, PHONE } from '../rules/kinds/deviceValue';
import { SETTINGS_KEY } from '../rules/kinds/settings';
import { upgradeRecord } from '../rules/records/upgrade';
import { createHistory, placeChanges } from './history';
import { createListeners } from './listeners';
import { createQueue } from './queue';
import { createCache, loadsAtStart } from './records/cache';
import { planWrites, storeWrites } from './records/writes';

const isUserData = (collection) => !COLLECTIONS[collection].local && collection !== 'settings';

export const defaultSettings = () => upgradeRecord('settings', {});

/**
 * The stored records, cached in memory so that screens read them without waiting.
 * The cache changes only after the disk has, so a failed write leaves both as they were.
 */
export async function openRecords(repository, now, newId) {
  const enqueue = createQueue();
  const listeners = createListeners();
  const unsaved = new Set();
  const history = createHistory(newId);
  const usualSettings = defaultSettings();
  let cache = createCache();
  let version = { epoch: 0 };

  function publish(next) {
    version = { epoch: version.epoch, ...next };
    listeners.notify();
  }

  let newPhone;
  const phone = () => cache.get('device', PHONE)?.value ?? (newPhone ??= newId().slice(-8));

  const storedIn = (tx) => ({
    now: now(),
    phone: phone(),
    read: (collection, key) =>
      cache.get(collection, key) ?? (loadsAtStart(collection) ? undefined : tx.get(collection, key)),
    list: (collection, parentId) => cache.children(collection, parentId) ?? tx.list(collection, parentId),
  });

  /** Never the same twice running, so that it can be compared without trusting the clock. */
  const changeStamp = () => ({
    id: LAST_CHANGE,
    value: stampAfter(cache.get('device', LAST_CHANGE)?.value, now()),
    updatedAt: now(),
  });

  async function write(tx, plan, source) {
    const changes = typeof plan === 'function' ? await plan(tx) : plan;
    const stored = storedIn(tx);
    const { writes, undo } = await planWrites(changes, stored);
    if ([...writes.keys()].some(isUserData)) {
      writes.set('device', new Map(writes.get('device')).set(LAST_CHANGE, changeStamp()));
      if (!cache.get('device', PHONE)) writes.get('device').set(PHONE, { id: PHONE, value: phone() });
    }
    const commit = { cache, changes, writes, undo, now: stored.now, source };
    const updateHistory = await history.aroundCommit(tx, commit, () => storeWrites(tx, writes));
    return { writes, undo, updateHistory, updateCache: await cache.readAfterWrites(tx, writes) };
  }

  /** Within a rewrite, which leaves the cache out of date. */
  async function givePlacesBack(tx, places) {
    const stored = { ...storedIn(tx), read: tx.get, list: tx.list };
    await storeWrites(tx, (await planWrites(await placeChanges(tx, places), stored)).writes);
  }

  /** Resolves to what `cached()` gives, once every earlier write is done and `read` has filled it in. */
  const loadOnce = (cached, read) =>
    enqueue(async () => {
      if (!cached()) {
        (await repository.read(read))();
        publish({ writes: new Map() });
      }
      return cached();
    });

  const endBursts = () => void enqueue(history.endBursts);

  async function flush() {
    const results = await Promise.all([...unsaved].map((save) => save()));
    endBursts();
    return results;
  }

  (await repository.read(cache.readAtStart))();

  return {
    subscribe: listeners.subscribe,
    /** Keeps its identity until anything changes. */
    version: () => version,
    /** Moves when everything is rewritten. */
    epoch: () => version.epoch,
    /** For a subscriber: what the commit that it is hearing about wrote. Undefined after a rewrite. */
    lastWrites: () => version.writes,

    /** Has subscribers look again, after something that they read beside the records has loaded. */
    refresh: () => publish({ writes: new Map() }),

    /** A whole record. That of a large kind needs `loadWhole` first, and a note needs `load`. */
    get: (collection, key) => cache.get(collection, key),
    /** The same, but a large kind's index row. That is here if anything refers to it, or has loaded it. */
    find: (collection, key) => cache.find(collection, key),
    /** For a large kind these are index rows, and undefined until `loadIndex`. */
    all: (collection) => cache.all(collection),
    /** For a 'byParent' kind, undefined until `load`. */
    children: (collection, parentId) => cache.children(collection, parentId),
    /** For a 'byParent' kind: parent id → { count, latest (in milliseconds) }, known without loading any record. */
    tally: (collection) => cache.tally(collection),
    settings: () => cache.get('settings', SETTINGS_KEY) ?? usualSettings,
    /** This phone's name in a record's `edits`. */
    phone,
    device: (id) => cache.get('device', id)?.value,

    // These three wait for the queue, so never await one inside a commit's plan: use its `tx`.
    load: (collection, parentId) =>
      loadOnce(
        () => cache.children(collection, parentId),
        (tx) => cache.readChildren(tx, collection, parentId),
      ),
    loadIndex: (collection) =>
      loadOnce(
        () => cache.all(collection),
        (tx) => cache.readIndex(tx, collection),
      ),
    /** Resolves to a whole record for each key, or undefined where there is none. */
    async loadWhole(collection, keys) {
      const missing = () => keys.filter((key) => key && !cache.get(collection, key));
      if (COLLECTIONS[collection].index && missing().length > 0) {
        await loadOnce(
          () => missing().length === 0,
          (tx) => cache.readWhole(tx, collection, missing()),
        );
      }
      return keys.map((key) => cache.get(collection, key));
    },

    /** One consistent read of the database, after every write asked for so far. */
    read: (work) => enqueue(() => repository.read(work)),

    /**
     * Validates and stores changes, all or none. Resolves to the changes that undo them (except for `put`).
     * Pass a function when the changes depend on what is stored: it runs when its turn comes.
     * `source` tells History where a change came from, if it is not an edit.
     */
    commit: (plan, { source = 'edit' } = {}) =>
      enqueue(async () => {
        const { writes, undo, updateCache, updateHistory } = await repository.transaction((tx) =>
          write(tx, plan, source),
        );
        updateCache();
        updateHistory();
        publish({ writes });
        return undo;
      }),

    /** An editor registers how to save what it holds. Returns the way to withdraw. */
    holdUnsaved(save) {
      unsaved.add(save);
      return () => {
        unsaved.delete(save);
        endBursts();
      };
    },
    flush,

    /**
     * For an import: saves what editors hold, runs `work(tx, history)` on the tables, then reloads every screen.
     * What it replaces or removes is kept, unless `source` is null. `history.keepUnused(collection, key, fields)`
     * keeps incoming values that it turns down, and `history.keepDeleted(collection, record)` a whole record.
     * A deleted record that comes back gets each of its places back too, if `regains(place)`.
     */
    async rewrite(work, { source = 'import', regains = () => false } = {}) {
      await flush();
      await enqueue(async () => {
        const fresh = createCache();
        const fill = await repository.transaction(async (tx) => {
          const places = await history.aroundRewrite(tx, { cache, now: now(), source }, work);
          await givePlacesBack(tx, places.filter(regains));
          await tx.upsert('device', [changeStamp()]);
          return fresh.readAtStart(tx);
        });
        fill();
        cache = fresh;
        newPhone = undefined;
        publish({ epoch: version.epoch + 1 });
      });
    },
  };
}
