import { announce } from '../platform/announce';
import { hapticTick } from '../platform/haptics';
import { findIn } from '../rules/combat/fight';
import { activeRow, rowName } from '../rules/combat/mobs';
import { firstUndone, lastDone } from '../rules/combat/history';
import { workOutDamage } from '../rules/combat/hitPoints';
import { sideEffects } from '../rules/combat/commands';
import { DEADLY_EXHAUSTION } from '../rules/combat/conditions';
import { namesOf } from '../rules/combat/logWords';
import { signed } from '../rules/text';
import { createStore } from '../store/createStore';
import { endFight, undoEnd } from '../store/fightActions';
import { createFightStore } from '../store/fightStore';
import { createToastStore } from '../store/toastStore';
import { useSingleton } from './useApp';
import { createFeedback } from './useFeedback';
import { endedBefore } from './useFight';

/** Each combatant's latest hit or healing, as `{ text, heals, number }`, for the number that floats from its row. */
export const createHitsStore = () => createStore({});

export function createFightActions(app) {
  const store = app.singleton(createFightStore);
  const hits = app.singleton(createHitsStore);
  const toasts = app.singleton(createToastStore);
  const { run, toast, showFailure } = app.singleton(createFeedback);

  function announceTurn({ diff }) {
    const fight = store.fight();
    const active = activeRow(fight);
    if (active.length && ['activeId', 'round'].some((key) => key in (diff.encounter?.after ?? {}))) {
      announce(`Round ${fight.encounter.round}: ${rowName(active)}’s turn`);
    }
  }

  /** Returns undefined, and says why, if the store refuses. */
  function attempt(action) {
    try {
      return action();
    } catch (error) {
      showFailure(error, 'acting in a fight');
      return undefined;
    }
  }

  function offerDeath(cause, victims) {
    if (!victims.length) return;
    const markDead = () => victims.forEach(({ id }) => act({ type: 'setDefeated', id, defeated: true }));
    toast(`${cause} kills ${namesOf(victims)} outright.`, { label: 'Mark dead', run: markDead });
  }

  /** Applies a command and says what else came of it. Returns its step, if it changed anything. */
  function act(command) {
    const before = store.fight();
    const step = attempt(() => store.dispatch(command));
    if (!step) return undefined;
    const after = store.fight();
    const effects = before ? sideEffects(command, before, after) : [];
    if (effects.length) toast(`${effects.join('. ')}.`);
    else if (toasts.get()) toasts.set(null);
    const isSpent = (each) => each?.exhaustion === DEADLY_EXHAUSTION && !each.defeated && !each.noHp;
    const spent = after.combatants.filter(
      (each) => isSpent(each) && before && !isSpent(findIn(before, each.id)),
    );
    offerDeath(`Exhaustion ${DEADLY_EXHAUSTION}`, spent);
    announceTurn(step);
    hapticTick();
    return step;
  }

  let pops = 0;
  function pop(entries) {
    pops += 1;
    hits.update(Object.fromEntries(entries.map(([id, hit]) => [id, { ...hit, number: pops }])));
  }

  function dealDamage(command) {
    const results = command.targets.map(({ id, saved }) => {
      const target = findIn(store.fight(), id);
      return {
        target,
        ...workOutDamage(target, { ...command, saved, edition: store.fight().encounter.edition }),
      };
    });
    if (!act({ type: 'dealDamage', ...command }) && results.some(({ total }) => total)) return [];
    pop(results.map(({ target, total }) => [target.id, { text: total ? `−${total}` : '0' }]));
    offerIfMassive(results);
    return results;
  }

  /** Carries out what resolveUse proposed. */
  function resolve({ command, lines }) {
    const before = store.fight();
    if (!act(command)) return;
    const gains = store
      .fight()
      .combatants.map(({ id, hp, tempHp }) => [
        id,
        hp + tempHp - findIn(before, id).hp - findIn(before, id).tempHp,
      ]);
    pop(gains.filter(([, gain]) => gain).map(([id, gain]) => [id, { text: signed(gain), heals: gain > 0 }]));
    offerIfMassive(lines);
  }

  function offerIfMassive(results) {
    const felled = results.filter(({ massive }) => massive).map(({ target }) => target);
    offerDeath('Massive damage', felled);
  }

  function heal(ids, amount, revive) {
    const before = store.fight();
    act({ type: 'healDamage', ids, amount, revive });
    pop(
      ids.map((id) => [
        id,
        { text: `+${findIn(store.fight(), id).hp - findIn(before, id).hp}`, heals: true },
      ]),
    );
  }

  function end() {
    toasts.set(null);
    return run(endFight);
  }

  function redo() {
    if (firstUndone(store.get().openFight?.steps ?? [])?.type === 'endCombat') return end();
    const step = attempt(store.redo);
    if (step) announceTurn(step);
    return step && toast(`Redid: ${step.label}`);
  }

  const undid = (label) => toast(`Undid: ${label}`, { label: 'Redo', run: redo });

  // The offer to redo is for the fight as Undo left it.
  store.subscribe(() => toasts.get()?.action?.run === redo && toasts.set(null));

  async function reopen(id) {
    const reopened = await run(undoEnd, id);
    if (reopened) undid('Combat ended');
    return reopened;
  }

  function undo() {
    const { openFight } = store.get();
    if (openFight && lastDone(openFight.steps)) {
      const step = attempt(store.undo);
      if (step) announceTurn(step);
      return step && undid(step.label);
    }
    const ended = endedBefore(app.records, openFight?.fight.encounter.id);
    return ended && reopen(ended.id);
  }

  /** For a roll made in the app: acts, and shows the result. */
  function actAloud(command) {
    const step = act(command);
    if (step) toast(step.label);
  }

  const disputes = () => store.get().disputes;

  return { disputes, act, actAloud, dealDamage, resolve, heal, undo, redo, end, reopen, fight: store.fight };
}

/** Everything that can be done to the open fight. Each function keeps its identity. */
export const useFightActions = () => useSingleton(createFightActions);
