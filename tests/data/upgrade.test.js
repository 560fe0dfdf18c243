import fc from 'fast-check';
import { LISTS } from '../../app/rules/backup/format';
import { pick } from '../../app/rules/equal';
import { COLLECTIONS } from '../../app/rules/kinds';
import { upgradeDraft } from '../../app/rules/records/drafts';
import { parseOrThrow } from '../../app/rules/records/forms';
import { upgradeRecord } from '../../app/rules/records/upgrade';
import { createFightStore } from '../../app/store/fightStore';
import { anyData } from '../support/anyData';
import { add } from '../support/builders';
import { mixedRoster } from '../support/fights';
import { createSqliteApp } from '../support/testApp';

/** Stores a collection as a release that lacked `fields` would have, at any depth. */
async function forget(app, collection, ...fields) {
  const without = (key, value) => (fields.includes(key) ? undefined : value);
  await app.repository.upsert(
    collection,
    JSON.parse(JSON.stringify(await app.repository.list(collection), without)),
  );
}

test('upgrading gives what parsing does, whichever defaults are missing, and leaves a current record alone', () =>
  fc.assert(
    fc.property(anyData, fc.infiniteStream(fc.boolean()), (data, drops) => {
      for (const collection of LISTS) {
        const { schema } = COLLECTIONS[collection];
        for (const given of data[collection]) {
          const current = parseOrThrow(schema, upgradeRecord(collection, given));
          expect(upgradeRecord(collection, current)).toBe(current);
          const kept = Object.keys(current).filter(
            (key) => schema.entries[key].default === undefined || drops.next().value,
          );
          const old = pick(current, kept);
          expect(upgradeRecord(collection, old)).toEqual(
            parseOrThrow(schema, COLLECTIONS[collection].upgrade?.(old) ?? old),
          );
        }
      }
    }),
    { numRuns: 30 },
  ));

test('a field that was added with a default has it, in whole records and index rows', async () => {
  let app = await createSqliteApp();
  const { id } = await add(app, 'bosses', { actions: [{ name: 'Glaive' }] });
  await forget(app, 'bosses', 'dpr', 'reactions', 'text');
  app = await app.restart();
  expect(await app.records.loadIndex('bosses')).toMatchObject([{ dpr: 0, crOverride: null }]);
  expect(await app.records.loadWhole('bosses', [id])).toMatchObject([
    { dpr: 0, reactions: [], actions: [{ name: 'Glaive', text: '' }] },
  ]);
});

test('Undo is exact across a restart for a field that the stored fight and its steps lacked', async () => {
  let app = await createSqliteApp();
  async function restart() {
    await app.singleton(createFightStore).idle();
    app = await app.restart();
    await app.singleton(createFightStore).idle();
    return app.singleton(createFightStore);
  }
  let store = await restart();
  store.dispatch({ type: 'addCombatants', recruits: mixedRoster() });
  const first = store.fight();
  const [leaver, stayer] = first.combatants;
  store.dispatch({ type: 'removeCombatant', id: leaver.id });
  await store.idle();
  for (const collection of ['combatants', 'steps']) await forget(app, collection, 'defeated');

  store = await restart();
  store.dispatch({ type: 'setDefeated', id: stayer.id, defeated: true });
  store = await restart();
  store.undo();
  store.undo();
  expect(store.fight()).toStrictEqual(first);
});

test('a draft gains the fields that its form has gained, in its rows too', () => {
  const fresh = {
    name: 'Old',
    motto: 'Onward',
    scores: { str: '10', luck: '3' },
    rows: [{ id: 'a', hp: '1', dc: '14' }],
  };
  const values = {
    name: '',
    scores: { str: 'x' },
    rows: [
      { id: 'b', hp: '' },
      { id: 'a', hp: '2' },
    ],
  };
  expect(upgradeDraft(values, fresh, { rows: { hp: '', dc: '' } })).toEqual({
    name: '',
    motto: 'Onward',
    scores: { str: 'x', luck: '3' },
    rows: [
      { id: 'b', hp: '', dc: '' },
      { id: 'a', hp: '2', dc: '14' },
    ],
  });
});
