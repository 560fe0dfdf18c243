import { fieldsWithPlace, rowId } from '../rules/history/deletions';
import { DAYS_OF_USE } from '../rules/history/expiry';
import { recordId, standsAlone } from '../rules/history/tracked';
import { patch } from '../rules/records/changes';
import { changedByCommit, watching } from './history/changed';
import { closeDeletions, keepRemoved } from './history/deletions';
import { storedAmong } from './history/deletionStorage';
import { keepReplaced, keepUnused } from './history/versions';

/** What History and Recently deleted stamp an entry with, and how they get its id. */
const entryContext = ({ newId, now, use, source }) => ({
  newId,
  stamp: { at: now, dayOfUse: use?.days ?? 0, source },
});

export const entryContextOf = ({ records, newId, now }, source) =>
  entryContext({ newId, now: now(), use: records.device(DAYS_OF_USE), source });

/** The changes that give restored records their places back. `returning` has the records about to be stored. */
export async function placeChanges(tx, places, returning = new Map()) {
  const holders = new Map([...(await storedAmong(tx, places)), ...returning]);
  return places.flatMap((place) => {
    const id = recordId(place.collection, place.key);
    if (!holders.has(id)) return [];
    const fields = fieldsWithPlace(holders.get(id), place);
    holders.set(id, { ...holders.get(id), ...fields });
    return patch(place.collection, place.key, fields);
  });
}

/**
 * Keeps what each transaction replaces or removes, in that same transaction. Nothing that writes knows of it.
 * `source` is 'edit', 'import', 'restore' or 'undo'.
 */
export function createHistory(newId) {
  const bursts = new Map();

  const contextOf = (cache, now, source) =>
    entryContext({ newId, now, source, use: cache.get('device', DAYS_OF_USE)?.value });

  async function keep(tx, changed, keeps, context) {
    const added = changed.filter(
      ({ collection, before, after }) => after && !before && standsAlone(collection),
    );
    const ids = added.map(({ collection, key }) => recordId(collection, key));
    const nextBursts = await keepReplaced(tx, changed, bursts, context);
    const closed = ids.length > 0 ? await closeDeletions(tx, ids, context) : { copies: [], places: [] };
    await keepUnused(tx, closed.copies, context);
    await keepRemoved(tx, changed, keeps, context);
    return { nextBursts, ...closed };
  }

  return {
    /** The next save of each record starts a version of its own. */
    endBursts: () => bursts.clear(),

    /** Runs `store`, which writes a commit's plan. Resolves to the function to call once the disk has taken it. */
    async aroundCommit(tx, { cache, changes, writes, undo, now, source }, store) {
      const changed = await changedByCommit(tx, cache, { writes, undo });
      await store();
      const keeps = new Map(
        changes
          .filter(({ op }) => op === 'remove')
          .map((one) => [recordId(one.collection, one.key), one.keep]),
      );
      const { nextBursts, copies } = await keep(tx, changed, keeps, contextOf(cache, now, source));
      return () => {
        for (const [id, burst] of nextBursts) bursts.set(id, burst);
        // A record that is back is not new: its next edit replaces something.
        for (const copy of copies) bursts.delete(rowId(copy));
      };
    },

    /** Runs a rewrite's `work(tx, { keepUnused, keepDeleted })`. Resolves to the places that the records now back once had. */
    async aroundRewrite(tx, { cache, now, source }, work) {
      bursts.clear();
      const losers = [];
      const displaced = [];
      const history = {
        keepUnused: (collection, key, record) => losers.push({ collection, key, record }),
        keepDeleted: (collection, before) => displaced.push({ collection, key: before.id, before }),
      };
      if (!source) {
        await work(tx, history);
        return [];
      }
      const watched = watching(tx);
      await work(watched.tx, history);
      const changed = [...watched.changed(), ...displaced];
      const context = contextOf(cache, now, source);
      const cleared = changed.filter(({ collection }) => collection === 'drafts');
      const keeps = new Map(cleared.map(({ collection, key }) => [recordId(collection, key), true]));
      const { places } = await keep(tx, changed, keeps, context);
      const winners = await storedAmong(tx, losers);
      const copies = losers.map((one) => ({
        ...one,
        current: winners.get(recordId(one.collection, one.key)),
      }));
      await keepUnused(
        tx,
        copies.filter(({ current }) => current),
        context,
      );
      return places;
    },
  };
}
