import { createQueue } from '../data/queue';
import { firstUndone, lastDone } from '../rules/combat/history';
import { withCommand, withStepAt } from '../rules/combat/steps';
import { equal } from '../rules/equal';
import { Refusal } from '../rules/refusal';
import { reportError } from '../services/errors';
import { disputesOf, followParty, shareWithParty } from '../services/fights/partyState';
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
const LOADING = { ready: false, openFight: null, disputes: [], failure: null };

/**
 * The open fight: `{ ready, openFight, disputes, failure }`. An action shows at once and is saved behind it, in order.
 * If a save fails, the fight returns to its last saved state, and the actions that were built on it are dropped.
 */
export function createFightStore(app) {
  const { records } = app;
  const store = createStore(LOADING);
  const enqueue = createQueue();
  let saved = NO_FIGHT;
  let epoch = records.epoch();
  /** Moves whenever the shown fight is replaced, which voids the saves still waiting. */
  let generation = 0;
  /** While the records lag behind what is shown, a difference between them means nothing. */
  let writing = 0;
  let switching = 0;

  function following(given) {
    const openFight = followParty(app, followEdition(app, given));
    return { openFight, disputes: disputesOf(app, openFight) };
  }

  function followRecords() {
    if (writing) return;
    const shown = store.get();
    const now = following(shown.openFight);
    if (now.openFight !== shown.openFight || !equal(now.disputes, shown.disputes)) store.update(now);
  }

  function show(loaded, failure = null) {
    generation += 1;
    saved = loaded;
    store.set({ ready: true, ...following(loaded.openFight), failure });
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

  function written() {
    writing -= 1;
    followRecords();
  }

  function change(before, after) {
    const mine = generation;
    const isVoid = () => mine !== generation;
    const { openFight, patches } = shareWithParty(app, before, after);
    writing += 1;
    store.update({ openFight, failure: null });
    enqueue(async () => {
      try {
        await records.commit(() => {
          if (isVoid()) return [];
          const current = makeCurrent(openFight.fight.encounter.id);
          return [...fightChanges(app, saved.stored, openFight), ...patches(), current];
        });
        if (!isVoid()) saved = { openFight, stored: openFight };
      } catch (error) {
        const why = reportError(error, 'saving a fight');
        if (!isVoid()) show(saved, `${why} The fight is back at its last saved state.`);
      }
      written();
    });
  }

  /** The fight on screen is about to be replaced, and an action on it would be lost with it. */
  function shownForAction() {
    if (switching || !store.get().ready) throw new Refusal('Not done: a fight was being ended or opened.');
    return store.get().openFight;
  }

  function travel(find, side) {
    const openFight = shownForAction();
    const step = openFight && find(openFight.steps);
    if (step) change(openFight, withStepAt(openFight, step, side));
    return step;
  }

  const idle = () => enqueue(() => {});

  records.holdUnsaved(idle);
  records.subscribe(() => {
    if (epoch === records.epoch()) return followRecords();
    epoch = records.epoch();
    generation += 1;
    store.set(LOADING);
    return enqueue(load);
  });
  enqueue(load);

  return {
    get: store.get,
    subscribe: store.subscribe,
    /** Resolves once the fight is loaded and everything shown is saved. */
    idle,
    fight: () => store.get().openFight?.fight,

    /** Applies a command. Returns its step, or undefined if it changed nothing. */
    dispatch(command) {
      const before = shownForAction() ?? newFight(app);
      const after = withCommand(before, command, app.die);
      if (after) change(before, after);
      return after?.steps.at(-1);
    },
    undo: () => travel(lastDone, 'before'),
    redo: () => travel(firstUndone, 'after'),

    /**
     * Shows a new fight, and stores it behind with `plan` for `records.commit`. Resolves when it shows.
     * If it cannot be stored, the fight before it comes back.
     */
    startWith: (openFight, plan) =>
      new Promise((shown) => {
        switching += 1;
        enqueue(async () => {
          const before = saved;
          switching -= 1;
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
    switchOver(plan) {
      switching += 1;
      return enqueue(async () => {
        writing += 1;
        try {
          const undo = await records.commit(await plan({ ...saved, openFight: store.get().openFight }));
          await load();
          return undo;
        } finally {
          switching -= 1;
          written();
        }
      });
    },
  };
}
