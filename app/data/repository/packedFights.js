// The combatants of an ended fight are kept as one deflated row, about a tenth of their size, because Android
// stops backing an app up at 25 MB. Callers never see this: a write unpacks them, and the end of its transaction
// packs them again.
import { strFromU8 } from 'fflate';
import { inBatches, parseBodies, placeholders } from './batches';
import { deflateCombatants, inflateCombatants } from './deflating';

export const PACKED_FIGHTS = 'packedFights';

/** A pack lists only the ends of its ids, to save room. A false match costs one needless unpacking. */
const ID_TAIL = 6;
/** Few enough that taps and drawing get their turn between two statements. */
const FIGHTS_A_STEP = 25;

const combatantsIn = (packs) => packs.flatMap(({ body }) => parseBodies(strFromU8(inflateCombatants(body))));

/**
 * Each matching pack as `{ fight, count, body }`. The bodies come as one value: in a browser, expo-sqlite lets each
 * row's blob overwrite that of the row before.
 */
async function readPacks(db, where, params) {
  const [{ heads, bodies }] = await db.getAllAsync(
    `SELECT json_group_array(json_array(fight, json_array_length(tails), length(body)) ORDER BY rowid) AS heads,
       unhex(group_concat(hex(body), '' ORDER BY rowid)) AS bodies
     FROM packedFights ${where}`,
    params,
  );
  let end = 0;
  return JSON.parse(heads).map(([fight, count, size]) => {
    end += size;
    return { fight, count, body: bodies.subarray(end - size, end) };
  });
}

export const packFights = (db, fightIds) =>
  inBatches(
    fightIds,
    async (batch) => {
      const where = `WHERE parent IN (${placeholders(batch)})`;
      const fights = await db.getAllAsync(
        `SELECT parent, json_group_array(substr(key, -${ID_TAIL})) AS tails, group_concat(body ORDER BY rowid) AS bodies
         FROM combatants ${where} GROUP BY parent ORDER BY min(rowid)`,
        batch,
      );
      if (fights.length === 0) return;
      await db.runAsync(`DELETE FROM combatants ${where}`, batch);
      await db.runAsync(
        `INSERT INTO packedFights (fight, tails, body) VALUES ${fights.map(() => '(?,?,?)')}`,
        fights.flatMap(({ parent, tails, bodies }) => [parent, tails, deflateCombatants(bodies)]),
      );
    },
    FIGHTS_A_STEP,
  );

/** Gives `tables`, which read and write through the packs, and `packAfter(work)`, to wrap each transaction's work. */
export function withPackedFights(db, loose) {
  /** The fights that this transaction wrote to, each with its status if that is known. */
  const written = new Map();

  const packsWhere = (where, params) => readPacks(db, where, params);
  const packsOf = (fightIds) =>
    inBatches(fightIds, (batch) => packsWhere(`WHERE fight IN (${placeholders(batch)})`, batch));
  const packsHolding = async (ids) =>
    ids.length === 0
      ? []
      : packsWhere(
          'WHERE EXISTS (SELECT 1 FROM json_each(tails) WHERE value IN (SELECT value FROM json_each(?)))',
          [JSON.stringify(ids.map((id) => id.slice(-ID_TAIL)))],
        );

  const touch = (fightId) => written.set(fightId, written.get(fightId));

  async function unpack(packs) {
    const fightIds = packs.map((pack) => pack.fight);
    fightIds.forEach(touch);
    await loose.upsert('combatants', combatantsIn(packs));
    await inBatches(fightIds, (batch) =>
      db.runAsync(`DELETE FROM packedFights WHERE fight IN (${placeholders(batch)})`, batch),
    );
  }

  const combatants = {
    async list(collection, fightId) {
      const packs = await (fightId === undefined ? packsWhere('', []) : packsOf([fightId]));
      return [...combatantsIn(packs), ...(await loose.list(collection, fightId))];
    },
    async dump(collection) {
      const packs = await packsWhere('', []);
      const { count, pieces } = await loose.dump(collection);
      return {
        count: packs.reduce((sum, pack) => sum + pack.count, count),
        pieces: [...packs.map(({ body }) => ({ bytes: body, deflated: true })), ...pieces],
      };
    },
    async getMany(collection, ids) {
      const wanted = new Set(ids);
      const found = await loose.getMany(collection, ids);
      if (found.length === wanted.size) return found;
      return [...combatantsIn(await packsHolding(ids)).filter(({ id }) => wanted.has(id)), ...found];
    },
    async upsert(collection, records) {
      const fightIds = [...new Set(records.map((record) => record.encounterId))];
      fightIds.forEach(touch);
      await unpack(await packsOf(fightIds));
      await loose.upsert(collection, records);
    },
    async delete(collection, ids) {
      await unpack(await packsHolding(ids));
      await loose.delete(collection, ids);
    },
    async clear(collection) {
      await db.runAsync('DELETE FROM packedFights', []);
      await loose.clear(collection);
    },
  };

  const encounters = {
    upsert(collection, records) {
      for (const { id, status } of records) written.set(id, status);
      return loose.upsert(collection, records);
    },
  };

  const special = { combatants, encounters };
  const routed =
    (method) =>
    (collection, ...args) =>
      (special[collection]?.[method] ?? loose[method])(collection, ...args);

  return {
    tables: { ...loose, ...Object.fromEntries(Object.keys(combatants).map((name) => [name, routed(name)])) },

    async packAfter(work) {
      written.clear();
      const result = await work();
      const unknown = [...written.keys()].filter((id) => !written.get(id));
      for (const { id, status } of await loose.getMany('encounters', unknown)) written.set(id, status);
      await packFights(
        db,
        [...written.keys()].filter((id) => written.get(id) === 'ended'),
      );
      return result;
    },
  };
}
