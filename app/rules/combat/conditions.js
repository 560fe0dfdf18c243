import { CONDITIONS } from '../conditionText';
import { fold } from '../text';
import { changeEach, changeOne, findIn, placeOf } from './fight';

export const CONCENTRATING = 'Concentrating';
export const EXHAUSTION = 'Exhaustion';
export const OFFERED_CONDITIONS = [CONCENTRATING, ...CONDITIONS];

export const INCAPACITATING = ['Incapacitated', 'Paralyzed', 'Petrified', 'Stunned', 'Unconscious'];

/** A typed "poisoned" is the listed condition, not a custom one. */
export const conditionNamed = (typed) =>
  OFFERED_CONDITIONS.find((name) => fold(name) === fold(typed)) ?? typed;

export const has = (combatant, condition) => combatant.conditions.includes(condition);

const timerOf = (combatant, condition) => combatant.timers.find((timer) => timer.condition === condition);

export const exhaustionOf = (combatant) =>
  has(combatant, EXHAUSTION) ? Math.max(1, combatant.exhaustion) : 0;

/** The combatant with a condition, its timer and its waiting save all gone. */
export const without = (combatant, condition) => ({
  ...combatant,
  conditions: combatant.conditions.filter((name) => name !== condition),
  timers: combatant.timers.filter((timer) => timer.condition !== condition),
  savesDue: combatant.savesDue.filter((name) => name !== condition),
  ...(condition === EXHAUSTION && { exhaustion: 0 }),
  ...(condition === CONCENTRATING && { concentrationDcs: [] }),
});

/** The combatant, no longer concentrating if it cannot. */
export function settleConcentration(combatant) {
  const down = combatant.defeated || (combatant.hp === 0 && !combatant.noHp);
  const broken = down || INCAPACITATING.some((name) => has(combatant, name));
  return broken && has(combatant, CONCENTRATING) ? without(combatant, CONCENTRATING) : combatant;
}

/**
 * `duration` is `{ kind: 'rounds', rounds }`, `{ kind: 'turn', edge, anchorId }` or `{ kind: 'save' }`.
 * A turn is the anchor's next one, unless `thisTurn` says that it is the one under way.
 */
function timerFor(fight, condition, { kind, rounds, edge, anchorId, thisTurn }) {
  const { round, activeId } = fight.encounter;
  if (kind === 'save') return { condition, kind, anchorId: null, edge: null, round: 0 };
  if (kind === 'rounds') {
    return {
      condition,
      kind,
      anchorId: activeId ?? fight.combatants[0].id,
      edge: 'start',
      round: round + rounds,
    };
  }
  const stillToAct = thisTurn || placeOf(fight, anchorId) > placeOf(fight, activeId);
  return { condition, kind, anchorId, edge, round: stillToAct ? round : round + 1 };
}

/** Adding a condition again replaces its duration, and adds a level of exhaustion. */
export function addCondition(fight, { ids, condition, duration }) {
  const timers = duration ? [timerFor(fight, condition, duration)] : [];
  const add = (combatant) =>
    settleConcentration({
      ...without(combatant, condition),
      conditions: has(combatant, condition) ? combatant.conditions : [...combatant.conditions, condition],
      timers: [...without(combatant, condition).timers, ...timers],
      ...(condition === EXHAUSTION && { exhaustion: Math.min(6, exhaustionOf(combatant) + 1) }),
    });
  return changeEach(fight, add, ids);
}

export const removeCondition = (fight, { ids, condition }) =>
  changeEach(fight, (combatant) => without(combatant, condition), ids);

export const setExhaustion = (fight, { id, level }) =>
  changeOne(fight, id, (combatant) => (has(combatant, EXHAUSTION) ? { exhaustion: level } : null));

export const answerConcentration = (fight, { id, kept }) =>
  changeOne(fight, id, (combatant) =>
    kept ? { concentrationDcs: combatant.concentrationDcs.slice(1) } : without(combatant, CONCENTRATING),
  );

export const answerSave = (fight, { id, condition, saved }) =>
  changeOne(fight, id, (combatant) =>
    saved
      ? without(combatant, condition)
      : { savesDue: combatant.savesDue.filter((name) => name !== condition) },
  );

/** The saves that wait for the game master's answer. None of them holds up the fight. */
export const waitingSaves = (fight) =>
  fight.combatants.flatMap((combatant) => {
    if (combatant.defeated) return [];
    const [dc] = has(combatant, CONCENTRATING) ? combatant.concentrationDcs : [];
    const saves = combatant.savesDue.map((condition) => ({ combatant, condition }));
    return dc ? [{ combatant, dc }, ...saves] : saves;
  });

function roundsLeft(fight, timer) {
  const stillToAct = placeOf(fight, timer.anchorId) > placeOf(fight, fight.encounter.activeId);
  return Math.max(1, timer.round - fight.encounter.round + (stillToAct ? 1 : 0));
}

/** A condition as its chip reads: "Poisoned · 2", "Exhaustion 3". */
export function chipText(fight, combatant, condition) {
  const name = condition === EXHAUSTION ? `${condition} ${exhaustionOf(combatant)}` : condition;
  const timer = timerOf(combatant, condition);
  if (!timer) return name;
  return `${name} · ${timer.kind === 'rounds' ? roundsLeft(fight, timer) : timer.kind}`;
}

export function describeDuration(fight, combatant, condition) {
  const timer = timerOf(combatant, condition);
  if (!timer) return 'Lasts until removed.';
  if (timer.kind === 'save') return 'Lasts until saved against, at the end of each turn.';
  const anchor = findIn(fight, timer.anchorId)?.name ?? 'a combatant';
  return `Ends at the ${timer.edge} of the turn of ${anchor}, in round ${Math.max(timer.round, fight.encounter.round)}.`;
}
