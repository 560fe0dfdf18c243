import { compare } from '../text';
import { changeEach, changeOne, findIn, isCharacter, isEnemy, withEncounter } from './fight';

const TIEBREAK_SIDES = 1_000_000;
const HIGHEST = 99;

export const rollTiebreak = (die) => die(TIEBREAK_SIDES);

const rollFor = (combatant, die) => Math.max(-HIGHEST, Math.min(HIGHEST, die(20) + combatant.initBonus));

/** Copies that share a roll also share a tiebreak, and act as Goblin 9, Goblin 10. */
const byNumber = (a, b) => a.name.length - b.name.length || compare(a.name, b.name);

/** Highest first, then the higher bonus, then the stored tiebreak. Those still blank wait at the end. */
function byInitiative(a, b) {
  if (a.initiative === null || b.initiative === null)
    return (a.initiative === null) - (b.initiative === null);
  return (
    b.initiative - a.initiative ||
    a.losesTies - b.losesTies ||
    b.initBonus - a.initBonus ||
    b.tiebreak - a.tiebreak ||
    byNumber(a, b)
  );
}

const sorted = (fight) => ({ ...fight, combatants: [...fight.combatants].sort(byInitiative) });

/** Whether someone stands above a higher initiative, as only a drag can bring about. */
export function isOutOfOrder({ combatants }) {
  const numbers = combatants.map((each) => each.initiative).filter((number) => number !== null);
  return numbers.some((number, at) => number > numbers[at - 1]);
}

/** The place after the last combatant who has an initiative; 0 if nobody has. */
const endOfNumbers = (combatants) => combatants.findLastIndex((each) => each.initiative !== null) + 1;

/** Moves one combatant to where its initiative puts it. Everyone else keeps their order. */
function seat(fight, id) {
  const mover = findIn(fight, id);
  const others = fight.combatants.filter((combatant) => combatant !== mover);
  const isLower = fight.encounter.manualOrder
    ? (other) => other.initiative !== null && byInitiative({ ...mover, initBonus: -Infinity }, other) < 0
    : (other) => byInitiative(mover, other) < 0;
  const at = mover.initiative === null ? -1 : others.findIndex(isLower);
  const last = (mover.initiative !== null && endOfNumbers(others)) || others.length;
  others.splice(at < 0 ? last : at, 0, mover);
  return { ...fight, combatants: others };
}

export const seatAll = (fight, newcomers) =>
  newcomers.reduce(
    (soFar, newcomer) => seat({ ...soFar, combatants: [...soFar.combatants, newcomer] }, newcomer.id),
    fight,
  );

/** Rolls for those that `wanted` picks, without moving them. With `shareRolls`, copies act together. */
export function rollThose(fight, wanted, die, shareRolls) {
  const shared = new Map();
  return changeEach(fight, (combatant) => {
    if (!wanted(combatant)) return null;
    const kind =
      shareRolls && !isCharacter(combatant) && combatant.sourceId ? combatant.sourceId : combatant.id;
    if (!shared.has(kind))
      shared.set(kind, { initiative: rollFor(combatant, die), tiebreak: combatant.tiebreak });
    return { ...shared.get(kind), typed: false };
  });
}

export function rollAll(fight, { rollEnemiesOnly, shareRolls }, die) {
  const wanted = (combatant) => !combatant.typed && (!rollEnemiesOnly || isEnemy(combatant));
  return withEncounter(sorted(rollThose(fight, wanted, die, shareRolls)), { manualOrder: false });
}

/**
 * Rolls whoever is blank. An order that was dragged stays as it is, except that blanks who were
 * still waiting below all the numbers take their places as newcomers do.
 */
export function rollBlanks(fight, shareRolls, die) {
  const rolled = rollThose(fight, (combatant) => combatant.initiative === null, die, shareRolls);
  if (!fight.encounter.manualOrder) return sorted(rolled);
  const end = endOfNumbers(fight.combatants) || fight.combatants.length;
  return seatAll({ ...rolled, combatants: rolled.combatants.slice(0, end) }, rolled.combatants.slice(end));
}

export const rollOne = (fight, { id }, die) =>
  seat(
    rollThose(fight, (each) => each.id === id, die),
    id,
  );

export const setInitiative = (fight, { id, initiative }) =>
  seat(
    changeOne(fight, id, () => ({ initiative, typed: initiative !== null })),
    id,
  );

export function move(fight, { id, to }) {
  const mover = findIn(fight, id);
  const combatants = fight.combatants.filter((combatant) => combatant !== mover);
  combatants.splice(Math.max(0, to), 0, mover);
  if (combatants.every((combatant, at) => combatant === fight.combatants[at])) return fight;
  return withEncounter({ ...fight, combatants }, { manualOrder: true });
}
