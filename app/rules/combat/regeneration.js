// A monster's `wounds` are the types of damage that it took, each with the round of the turn that they bear on.
import { isCharacter } from './fight';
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

/** Whether a monster at 0 HP lives until its next turn, as a troll does unless it was burned. */
export const outlastsZeroHp = (fight, monster) =>
  fight.encounter.status === 'active' &&
  Boolean(monster.regeneratesAtZero) &&
  stoppingWounds(monster, monster.regeneratesAtZero, roundOfNextTurn(fight, monster)).length === 0;
