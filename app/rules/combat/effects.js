// A combatant's `effects` are the truth. Its `conditions` and `exhaustion` follow from them, through `withEffects`.
import { equal } from '../equal';
import { LIMITS } from '../limits';
import {
  CONCENTRATING,
  DEADLY_EXHAUSTION,
  effectsGiving,
  EXHAUSTION,
  isIncapacitated,
  MARKERS,
} from './conditions';
import { BLANK_EFFECT } from './effects/schema';
import { changeEach, changeOne, findIn } from './fight';
import { isStillToAct } from './order/playOrder';

const levelsOf = (effects) =>
  Math.min(
    DEADLY_EXHAUSTION,
    effects.reduce((sum, { level }) => sum + level, 0),
  );

export const withEffects = (combatant, effects) => ({
  ...combatant,
  effects,
  conditions: [...new Set(effects.flatMap((effect) => effect.conditions))],
  exhaustion: levelsOf(effects),
});

const withoutEffects = (combatant, ends) =>
  combatant.effects.some(ends)
    ? withEffects(
        combatant,
        combatant.effects.filter((effect) => !ends(effect)),
      )
    : combatant;

/** An effect that Previous may yet bring back keeps its id. */
export const freeId = ({ effects, marks }) =>
  1 + Math.max(0, ...effects.map(({ id }) => id), ...marks.map((mark) => mark.effect?.id ?? 0));

export const isConcentration = (effect) => effect.conditions.includes(CONCENTRATING);

export const concentrationOf = (combatant) => combatant?.effects.find(isConcentration);

const isLastingExhaustion = ({ level, timer, save, tiedTo }) => level > 0 && !timer && !save && !tiedTo;

/** The levels that outlast the fight. */
export const lastingExhaustion = (combatant) => levelsOf(combatant.effects.filter(isLastingExhaustion));

export function withLastingExhaustion(combatant, level) {
  if (level === lastingExhaustion(combatant)) return combatant;
  const kept = combatant.effects.find(isLastingExhaustion);
  const effects = kept
    ? combatant.effects
    : [...combatant.effects, { ...BLANK_EFFECT, id: freeId(combatant), conditions: [EXHAUSTION], level }];
  const settled = effects.flatMap((effect) => {
    if (effect === kept) return level ? { ...effect, level } : [];
    return kept && isLastingExhaustion(effect) ? [] : effect;
  });
  return withEffects(combatant, settled);
}

/**
 * `duration` is `{ kind: 'rounds', rounds }` or `{ kind: 'turn', edge, anchorId }`.
 * A turn is the anchor's next one, unless `thisTurn` lets it be the one under way. With no anchor, it is the bearer's.
 */
function timerFor(fight, bearer, { kind, rounds, edge, anchorId = bearer.id, thisTurn }) {
  const { round, activeId } = fight.encounter;
  if (kind === 'rounds')
    return { kind, anchorId: activeId ?? fight.combatants[0].id, edge: 'start', round: round + rounds };
  return { kind, anchorId, edge, round: thisTurn || isStillToAct(fight, anchorId) ? round : round + 1 };
}

const ROUNDS_IN_AN_HOUR = 600;
const ROUNDS_IN_A_LONG_REST = 8 * ROUNDS_IN_AN_HOUR;

const spanOf = (rounds) =>
  rounds >= ROUNDS_IN_AN_HOUR && { span: rounds > ROUNDS_IN_A_LONG_REST ? 'days' : 'hours' };

function withAdded(combatant, effect) {
  const added = { ...effect, id: freeId(combatant) };
  if (isConcentration(effect)) {
    const others = combatant.effects.filter((each) => !isConcentration(each));
    return { ...withEffects(combatant, [...others, added]), concentrationDcs: [] };
  }
  if (isLastingExhaustion(effect) && effect.conditions.length === 1)
    return withLastingExhaustion(combatant, Math.min(DEADLY_EXHAUSTION, lastingExhaustion(combatant) + 1));
  const isRepeat = !effect.level && combatant.effects.some((each) => equal({ ...each, id: added.id }, added));
  return isRepeat ? combatant : withEffects(combatant, [...combatant.effects, added]);
}

/** Whatever hung on the caster's last concentration ends. */
export const startConcentration = (fight, { id, name, duration, endsWithTargets }) =>
  addEffect(fight, { ids: [id], name, conditions: [CONCENTRATING], duration, endsWithTargets });

/**
 * Gives each of `ids` an effect, beside any that give the same conditions. With no `conditions`, its name is its chip.
 * With `concentration` it ends when `byId` stops concentrating. `save` is `{ ability, dc }`, either of which may be unknown,
 * with any further fields of the schema as its `rules`.
 */
export function addEffect(fight, { ids, name = '', conditions = [], byId = null, concentration, ...ending }) {
  const { duration, save, ongoing, rules, endsWithTargets } = ending;
  const tied = concentration && !conditions.includes(CONCENTRATING);
  const needsStart = tied && !concentrationOf(findIn(fight, byId));
  const cast = needsStart ? startConcentration(fight, { id: byId, name }) : fight;
  const effect = {
    ...BLANK_EFFECT,
    name,
    conditions: conditions.length ? conditions : [[...name].slice(0, LIMITS.condition).join('').trim()],
    level: conditions.includes(EXHAUSTION) ? 1 : 0,
    byId,
    tiedTo: tied ? concentrationOf(findIn(cast, byId)).id : null,
    save: save
      ? { ability: save.ability ?? null, dc: save.dc ?? null, dueRound: null, failedRound: 0, ...save.rules }
      : null,
    ...(ongoing && { ongoing }),
    ...(rules && { rules }),
    ...(endsWithTargets && { endsWithTargets }),
    ...spanOf(duration?.rounds),
  };
  const timed = (bearer) => ({ ...effect, timer: duration ? timerFor(fight, bearer, duration) : null });
  return changeEach(cast, (bearer) => withAdded(bearer, timed(bearer)), ids);
}

/** One condition, as the pad gives it. Its duration can also be `{ kind: 'save', ability, dc }`. */
export const addCondition = (fight, { condition, duration, ...rest }) =>
  addEffect(fight, {
    ...rest,
    conditions: [condition],
    ...(duration?.kind === 'save' ? { save: duration } : { duration: duration ?? MARKERS.get(condition) }),
  });

/** The condition without which the rest of an effect is over. Whatever comes with a grapple ends with it. */
const leadingCondition = ({ conditions: [first], rules }) =>
  rules?.hangsOn ?? (first === 'Grappled' ? first : null);

/** Takes a condition out of every effect that gives it. */
function without(combatant, condition) {
  if (!effectsGiving(combatant, condition).length) return combatant;
  const staying = combatant.effects.filter((effect) => leadingCondition(effect) !== condition);
  const effects = staying.map((effect) => ({
    ...effect,
    conditions: effect.conditions.filter((name) => name !== condition),
    level: condition === EXHAUSTION ? 0 : effect.level,
  }));
  return withEffects(
    combatant,
    effects.filter((effect) => effect.conditions.length),
  );
}

export const removeCondition = (fight, { ids, condition }) =>
  changeEach(fight, (combatant) => without(combatant, condition), ids);

export const endEffect = (fight, { id, effectId }) =>
  changeOne(fight, id, (combatant) => withoutEffects(combatant, (effect) => effect.id === effectId));

/** Sets the total. Levels that are about to run out by themselves stay as they are. */
export const setExhaustion = (fight, { ids, level }) =>
  changeEach(
    fight,
    (combatant) => {
      const passing = levelsOf(combatant.effects.filter((effect) => !isLastingExhaustion(effect)));
      return withLastingExhaustion(combatant, Math.max(0, level - passing));
    },
    ids,
  );

export const canConcentrate = (combatant) =>
  !combatant.defeated && (combatant.hp > 0 || combatant.noHp) && !isIncapacitated(combatant);

/** Whether an effect hangs on a concentration that is over. */
export const isOrphaned = (fight, { byId, tiedTo }) =>
  tiedTo !== null && concentrationOf(findIn(fight, byId))?.id !== tiedTo;

/** A grapple by someone who is known, which ends when they can no longer hold on. */
export const isGrapple = ({ conditions, byId, tiedTo }) =>
  conditions[0] === 'Grappled' && byId !== null && !tiedTo;

/** Being inside another creature, which ends with that one's death. */
export const isSwallowing = ({ name, byId }) =>
  byId !== null && /^(?:Swallow|Engulf|Envelop|Ingest|Devour)ed\b/.test(name);

function isLetGo(fight, effect) {
  if (!isGrapple(effect) && !isSwallowing(effect)) return false;
  const holder = findIn(fight, effect.byId);
  return !holder || (isSwallowing(effect) ? holder.defeated : !canConcentrate(holder));
}

/** Ends the concentration of those who cannot keep it, every effect that hung on one that has ended, and their grapples. */
export function settleConcentration(fight) {
  const broken = changeEach(fight, (each) =>
    concentrationOf(each) && !canConcentrate(each) ? withoutEffects(each, isConcentration) : null,
  );
  const ends = (effect) => isOrphaned(broken, effect) || isLetGo(broken, effect);
  return changeEach(broken, (each) => (each.effects.some(ends) ? withoutEffects(each, ends) : null));
}

/**
 * Ends the concentration on a spell whose last target has just got free of it. One who left the fight may still be
 * under it, as the banished are.
 */
export function releaseCasters(before, after) {
  return changeEach(after, (caster) => {
    const spell = concentrationOf(caster);
    if (!spell) return null;
    const isTied = (held) => held?.byId === caster.id && held.tiedTo === spell.id;
    const isHeld = ({ form, effects }) => isTied(form) || (spell.endsWithTargets && effects.some(isTied));
    const isFreed = (target) => isHeld(target) && findIn(after, target.id);
    const isOver = before.combatants.some(isFreed) && !after.combatants.some(isHeld);
    return isOver ? withoutEffects(caster, isConcentration) : null;
  });
}
