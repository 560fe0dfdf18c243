import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { changeEach, changeOne, isCharacter, isEnemy, placeOf, withEncounter } from './fight';
import { withHp } from './hitPoints';
import { rollThose, rollTiebreak, seat } from './initiative';
import { canGoOn, nextTurn, stepForward } from './turns';

/** The highest number that a name has had in this fight. A lone "Ogre" counts as the first. */
function lastNumber(fight, name) {
  const numberIn = (other) => {
    if (other.name === name) return 1;
    const rest = other.name.startsWith(`${name} `) ? other.name.slice(name.length + 1) : '';
    return /^\d{1,6}$/.test(rest) ? Number(rest) : 0;
  };
  const given = fight.encounter.numbers.find((entry) => entry.name === name)?.last ?? 0;
  return Math.max(given, ...fight.combatants.map(numberIn));
}

function numberCopies(fight, recruits) {
  const last = new Map();
  const named = recruits.map((recruit) => {
    if (isCharacter(recruit)) return recruit;
    const { name } = recruit;
    const number = (last.get(name) ?? lastNumber(fight, name)) + 1;
    last.set(name, number);
    const alone = number === 1 && !recruits.some((other) => other !== recruit && other.name === name);
    return alone ? recruit : { ...recruit, name: `${name} ${number}` };
  });
  const kept = fight.encounter.numbers.filter(({ name }) => !last.has(name));
  return { named, numbers: [...kept, ...[...last].map(([name, number]) => ({ name, last: number }))] };
}

/** Why so many cannot join those present, if they cannot. */
export function whyNoRoom(present, joining) {
  if (present + joining <= LIMITS.combatants) return null;
  return `A fight can hold at most ${LIMITS.combatants} combatants, and this would make ${present + joining}.`;
}

/** Newcomers to a fight under way roll at once; in setup, only enemies do, and only with `rollEnemies`. */
export function addCombatants(fight, { recruits, rollEnemies, shareRolls, partyId }, die) {
  const isHere = (recruit) =>
    isCharacter(recruit) && fight.combatants.some((each) => each.sourceId === recruit.sourceId);
  const fresh = recruits.filter((recruit) => !isHere(recruit));
  if (!fresh.length) return fight;
  const crowded = whyNoRoom(fight.combatants.length, fresh.length);
  if (crowded) throw new Refusal(crowded);
  const { id: encounterId, status, activeId } = fight.encounter;
  const { named, numbers } = numberCopies(fight, fresh);
  const joining = named.map((recruit) => ({ ...recruit, encounterId, tiebreak: rollTiebreak(die) }));
  const rolls = (each) => each.initiative === null && (status === 'active' || (rollEnemies && isEnemy(each)));
  const { combatants } = rollThose({ combatants: joining }, rolls, die, shareRolls);
  const seated = combatants.reduce(
    (soFar, newcomer) => seat({ ...soFar, combatants: [...soFar.combatants, newcomer] }, newcomer.id),
    fight,
  );
  return withEncounter(seated, {
    numbers,
    partyId: partyId ?? fight.encounter.partyId,
    activeId: status === 'active' ? (activeId ?? seated.combatants[0].id) : null,
  });
}

/** Timers that hang on a leaver end when the turn reaches the place where it was. */
function rehangTimers(fight, id) {
  const after = placeOf(fight, id) + 1;
  const wraps = after === fight.combatants.length;
  const anchorId = fight.combatants[wraps ? 0 : after].id;
  const rehang = (timer) =>
    timer.anchorId === id
      ? { ...timer, anchorId, edge: 'start', round: timer.round + (wraps ? 1 : 0) }
      : timer;
  return changeEach(fight, ({ timers, marks }) => ({
    timers: timers.map(rehang),
    marks: marks.map((mark) => (mark.timer ? { ...mark, timer: rehang(mark.timer) } : mark)),
  }));
}

export function removeCombatant(fight, { id }) {
  let left = changeOne(rehangTimers(fight, id), id, () => ({ defeated: true }));
  if (fight.encounter.activeId === id) {
    if (fight.combatants.length === 1) left = withEncounter(left, { activeId: null });
    else left = canGoOn(left) ? nextTurn(left) : stepForward(left);
  }
  return { ...left, combatants: left.combatants.filter((combatant) => combatant.id !== id) };
}

export const editCombatant = (fight, { id, fields: { hp, maxHp, ...rest } }) =>
  changeOne(fight, id, (combatant) => ({ ...withHp(combatant, hp ?? combatant.hp, maxHp), ...rest }));

/** Sets several combatants to full HP. `changes` are `{ id, maxHp?, hpChangedAt? }`. */
export const refill = (fight, { changes }) =>
  changeEach(fight, (combatant) => {
    const change = changes.find(({ id }) => id === combatant.id);
    const maxHp = change?.maxHp ?? combatant.maxHp;
    return change && { ...withHp(combatant, maxHp, maxHp), ...change };
  });
