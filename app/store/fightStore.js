import { createQueue } from '../data/queue';
import { firstUndone, lastDone } from '../rules/combat/history';
import { withCommand, withStepAt } from '../rules/combat/steps';
import { reportError } from '../services/errors';
import { characterPatches } from '../services/fights/partyState';
import {
  currentFightId,
  fightChanges,
  followEdition,
  makeCurrent,
  newFight,
  NOTHING_STORED,
  readFight,
} from '../services/fights/storage';
import { createStore } from './createStore';

const NO_FIGHT = { openFight: null, stored: NOTHING_STORED };

/**
 * The open fight: `{ ready, openFight, failure }`. An action shows at once and is saved behind it, in order.
 * If a save fails, the fight returns to its last saved state, and the actions that were built on it are dropped.
 */
export function createFightStore(app) {
  const { records } = app;
  const store = createStore({ ready: false, openFight: null, failure: null });
  const enqueue = createQueue();
  let saved = NO_FIGHT;
  let epoch = records.epoch();
  /** Moves whenever the shown fight is replaced, which voids the saves still waiting. */
  let generation = 0;

  function show(loaded, failure = null) {
    generation += 1;
    saved = loaded;
    store.set({ ready: true, openFight: followEdition(app, loaded.openFight), failure });
  }

  async function load() {
    const id = currentFightId(app);
    try {
      show(id ? await readFight(app, id) : NO_FIGHT);
    } catch (error) {
      reportError(error, 'reading a fight');
      show(NO_FIGHT, 'The fight could not be read. Nothing was changed.');
    }
  }

  function change(openFight, partyChanges, side) {
    const mine = generation;
    const isVoid = () => mine !== generation;
    store.update({ openFight, failure: null });
    enqueue(async () => {
      try {
        await records.commit(() => {
          if (isVoid()) return [];
          const changes = [
            ...fightChanges(app, saved.stored, openFight),
            ...characterPatches(app, partyChanges, side),
          ];
          return [...changes, makeCurrent(openFight.fight.encounter.id)];
        });
        if (!isVoid()) saved = { openFight, stored: openFight };
      } catch (error) {
        const why = reportError(error, 'saving a fight');
        if (!isVoid()) show(saved, `${why} The fight is back at its last saved state.`);
      }
    });
  }

  function travel(find, side) {
    const { openFight } = store.get();
    const step = openFight && find(openFight.steps);
    if (step) change(withStepAt(openFight, step, side), step.partyChanges, side);
    return step;
  }

  const idle = () => enqueue(() => {});

  records.holdUnsaved(idle);
  records.subscribe(() => {
    if (epoch === records.epoch()) {
      const openFight = followEdition(app, store.get().openFight);
      if (openFight !== store.get().openFight) store.update({ openFight });
      return;
    }
    epoch = records.epoch();
    generation += 1;
    store.set({ ready: false, openFight: null, failure: null });
    enqueue(load);
  });
  enqueue(load);

  return {
    get: store.get,
    subscribe: store.subscribe,
    /** Resolves once the fight is loaded and everything shown is saved. */
    idle,
    fight: () => store.get().openFight?.fight,

    /** Applies a command. Returns its step, or undefined if it changed nothing. */
    dispatch(command, partyChanges) {
      if (!store.get().ready) return undefined;
      const openFight = withCommand(store.get().openFight ?? newFight(app), command, app.die, partyChanges);
      if (openFight) change(openFight, partyChanges, 'after');
      return openFight?.steps.at(-1);
    },
    undo: () => travel(lastDone, 'before'),
    redo: () => travel(firstUndone, 'after'),

    /**
     * Shows a new fight, and stores it behind with `plan` for `records.commit`. Resolves when it shows.
     * If it cannot be stored, the fight before it comes back.
     */
    startWith: (openFight, plan) =>
      new Promise((shown) => {
        enqueue(async () => {
          const before = saved;
          shown(show({ openFight, stored: openFight }));
          await records
            .commit(plan)
            .catch((error) =>
              show(before, `${reportError(error, 'starting a fight')} No fight was started.`),
            );
        });
      }),

    /**
     * For moving between fights. Once all is saved, `plan({ openFight, stored })` resolves to changes
     * or a function for `records.commit`; after those are stored, the fight that is then current is shown.
     * Resolves to the changes that undo them.
     */
    switchOver: (plan) =>
      enqueue(async () => {
        const undo = await records.commit(await plan(saved));
        await load();
        return undo;
      }),
  };
}
