import { logAs } from '../services/errors';
import { creatureKey, loadCreature, loadSpells } from '../services/fights/creatures';
import { createStore } from './createStore';
import { createFightStore } from './fightStore';

/** What the stat blocks of the open fight say, by `creatureKey`. Each is read once, as its first copy joins. */
export function createCreatureStore(app) {
  const fights = app.singleton(createFightStore);
  const store = createStore({});
  let loading = new Map();
  let fightId;

  async function load(key, combatant, edition) {
    const creature = await loadCreature(app, combatant, edition);
    store.update({ [key]: creature });
    const spells = await loadSpells(app, creature);
    if (spells) store.update({ [key]: { ...creature, spells } });
  }

  function follow() {
    const { encounter, combatants = [] } = fights.fight() ?? {};
    // A new fight reads them afresh, since a spell or a book may have changed.
    if (encounter?.id !== fightId) [fightId, loading] = [encounter?.id, new Map()];
    for (const combatant of combatants) {
      const key = creatureKey(combatant);
      if (key && !loading.has(key))
        loading.set(key, load(key, combatant, encounter.edition).catch(logAs('reading a stat block')));
    }
  }

  fights.subscribe(follow);
  follow();

  return { get: store.get, subscribe: store.subscribe, whenRead: () => Promise.all(loading.values()) };
}

/** `creatureOf(combatant)` for one state of the store. */
export const creaturesIn = (state) => (combatant) => state[creatureKey(combatant)];
