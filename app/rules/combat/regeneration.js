// A monster's `wounds` are the types of damage that it took, each with the round of the turn that they bear on.
import { healingStopper } from './effects/rules';
import { changeEach, isCharacter } from './fight';
import { isStillToAct } from './order/playOrder';

const roundOfNextTurn = (fight, { id }) => fight.encounter.round + (isStillToAct(fight, id) ? 0 : 1);

export function withWounds(fight, combatant, parts) {
  const types = parts.filter(({ type, amount }) => type && amount).map(({ type }) => type);
  const { status, round: now } = fight.encounter;
  if (types.length === 0 || isCharacter(combatant) || status !== 'active') return null;
  const round = roundOfNextTurn(fight, combatant);
  const earlier = combatant.wounds.filter(
    (wound) => wound.round >= now && !(wound.round === round && types.includes(wound.type)),
  );
  return { wounds: [...earlier, ...[...new Set(types)].map((type) => ({ type, round }))] };
}

/** The types of damage that stop a regeneration on the turn in `round`. Empty if it works. */
export function stoppingWounds({ wounds }, { stoppedBy, needsAll }, round) {
  const taken = stoppedBy.filter((type) => wounds.some((each) => each.round === round && each.type === type));
  return needsAll && taken.length < stoppedBy.length ? [] : taken;
}

/** A creature's regeneration, if it works at 0 HP too, as a troll's does. */
export const regenerationAtZero = (creature) =>
  creature?.reminders.find(({ regeneration }) => regeneration?.worksAtZero)?.regeneration;

/** Whether nothing that is known will stop this regeneration on the monster's next turn. */
export const mayRegenerate = (fight, monster, regeneration) =>
  fight.encounter.status === 'active' &&
  !healingStopper(monster) &&
  stoppingWounds(monster, regeneration, roundOfNextTurn(fight, monster)).length === 0;

/** Gives monsters that were defeated at 0 HP their turn back, to regenerate on. */
export const awaitRegeneration = (fight, { ids }) =>
  changeEach(fight, ({ hp, defeated }) => hp === 0 && defeated && { defeated: false }, ids);
