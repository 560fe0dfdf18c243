// What a combatant's conditions mean. They follow from its effects: see `effects.js`.
import { CONDITIONS } from '../reference/conditionText';
import { fold } from '../text';

export const CONCENTRATING = 'Concentrating';
export const EXHAUSTION = 'Exhaustion';
export const DEADLY_EXHAUSTION = 6;

const UNTIL_OWN_TURN = { kind: 'turn', edge: 'start' };

/** Not conditions in the rules, but tracked like them. Each has the duration that goes with it. */
export const MARKERS = new Map([
  ['Dodging', UNTIL_OWN_TURN],
  ['Readied', UNTIL_OWN_TURN],
  ['Reaction used', UNTIL_OWN_TURN],
  ['Surprised', { kind: 'turn', edge: 'end', thisTurn: true }],
  ['Bless', null],
  ['Bane', null],
]);

export const OFFERED_CONDITIONS = [CONCENTRATING, ...CONDITIONS, ...MARKERS.keys()];

export const INCAPACITATING = ['Incapacitated', 'Paralyzed', 'Petrified', 'Stunned', 'Unconscious'];

/** A typed "poisoned" is the listed condition, not a custom one. */
export const conditionNamed = (typed) =>
  OFFERED_CONDITIONS.find((name) => fold(name) === fold(typed)) ?? typed;

export const has = (combatant, condition) => combatant.conditions.includes(condition);

export const isIncapacitated = (combatant) => INCAPACITATING.some((name) => has(combatant, name));

export const isImmuneTo = (combatant, condition) =>
  combatant.conditionImmunities.includes(condition) ||
  (condition === 'Poisoned' && has(combatant, 'Petrified'));

export const exhaustionOf = (combatant) =>
  has(combatant, EXHAUSTION) ? Math.max(1, combatant.exhaustion) : 0;

export const effectsGiving = (combatant, condition) =>
  combatant.effects.filter((effect) => effect.conditions.includes(condition));
