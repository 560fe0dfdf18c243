import { keyOf } from '../../app/rules/kinds';
import { save } from '../../app/rules/records/changes';

const createdAt = '2026-12-01T20:00:00.000Z';

/** A kind that users edit needs a line here, for the contract in `tests/services/kinds.test.js`. */
export const USUAL = {
  campaigns: { name: 'Frost Crown', createdAt },
  parties: { name: 'The Lantern Company', createdAt },
  characters: { name: 'Aria', ac: 15, maxHp: 38, initBonus: 2 },
  groups: { name: 'Ambush at the ford' },
  bosses: {
    name: 'Frost Warden',
    ac: 15,
    hp: 150,
    abilities: { str: 19, dex: 10, con: 18, int: 11, wis: 13, cha: 15 },
  },
  notes: { title: 'The Broken Bridge', sessionDate: '2026-12-20' },
  pages: { name: 'Old Hob' },
  spells: { name: 'Lantern Ward', level: 2 },
  customItems: { name: 'Ferry Token', type: 'Wondrous Item', rarity: 'common' },
};

/** Stores a record with usual values for whatever `fields` leaves out, and returns it as stored. */
export async function add(app, collection, fields) {
  const record = { ...(collection in USUAL && { id: app.newId() }), ...USUAL[collection], ...fields };
  await app.records.commit([save(collection, record)]);
  return app.repository.get(collection, keyOf(collection, record));
}
