import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { changeEach, changeOne, findIn, foesOf, isCharacter, isEnemy, placeOf, withEncounter } from './fight';
import { withHp } from './hitPoints';
import { rollThose, rollTiebreak, seatAll } from './initiative';
import { canGoOn, nextTurn, stepForward } from './turns';

/** A lone "Ogre" is the first of its name. "Ogre 3" is the third Ogre, as well as the first "Ogre 3". */
function numbersIn({ name }) {
  const [, stem, number] = /^(.+) (\d{1,6})$/.exec(name) ?? [];
  return [{ name, last: 1 }, ...(stem ? [{ name: stem, last: Number(number) }] : [])];
}

/** The highest number that a name has had in this fight. */
function lastNumber(fight, name) {
  const known = [...fight.encounter.numbers, ...fight.combatants.flatMap(numbersIn)];
  return Math.max(0, ...known.filter((entry) => entry.name === name).map((entry) => entry.last));
}

/** Keeps the number of a name that is about to go, such as one that was typed or imported. */
function retireNumber(fight, combatant) {
  const entry = numbersIn(combatant).at(-1);
  const { numbers } = fight.encounter;
  const isKept = numbers.some(({ name, last }) => name === entry.name && last >= entry.last);
  if (isKept || isCharacter(combatant)) return fight;
  return withEncounter(fight, { numbers: [...numbers.filter(({ name }) => name !== entry.name), entry] });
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
  const seated = seatAll(fight, combatants);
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
  const leaver = findIn(fight, id);
  let left = changeOne(rehangTimers(retireNumber(fight, leaver), id), id, () => ({ defeated: true }));
  if (leaver.defeated && foesOf(fight).includes(leaver)) {
    const { name, xp } = leaver;
    left = withEncounter(left, { cleared: [...fight.encounter.cleared, { name, xp }] });
  }
  if (fight.encounter.activeId === id) {
    if (fight.combatants.length === 1) left = withEncounter(left, { activeId: null });
    else left = canGoOn(left) ? nextTurn(left) : stepForward(left);
  }
  return { ...left, combatants: left.combatants.filter((combatant) => combatant.id !== id) };
}

/** A `maxHp` gives hit points to an entry that had none. */
export function editCombatant(fight, { id, fields: { hp, maxHp, ...rest } }) {
  const old = findIn(fight, id);
  const base = old.noHp && maxHp ? { ...old, noHp: false, hp: maxHp } : old;
  const edited = { ...withHp(base, hp ?? base.hp, maxHp ?? base.maxHp), ...rest };
  return changeOne(edited.name === old.name ? fight : retireNumber(fight, old), id, () => edited);
}

/** Sets several combatants to full HP. `changes` are `{ id, maxHp?, hpChangedAt? }`. */
export const refill = (fight, { changes }) =>
  changeEach(fight, (combatant) => {
    const change = changes.find(({ id }) => id === combatant.id);
    const maxHp = change?.maxHp ?? combatant.maxHp;
    return change && { ...withHp(combatant, maxHp, maxHp), ...change };
  });
