import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { changeEach, changeOne, findIn, foesOf, isCharacter, isEnemy, withEncounter } from './fight';
import { withHp } from './hitPoints';
import { rolled, rollTiebreak } from './initiative';
import {
  activeRow,
  asMob,
  freeMobNumber,
  holds,
  joinRow,
  kindsIn,
  leaveMob,
  mobKindOf,
  rowOf,
  rowsOf,
  splitName,
} from './mobs';
import { turnOf, turnsOf } from './order/playOrder';
import { seated, withMoved } from './order/seating';
import { canGoOn, nextTurn, stepForward } from './turns';

/** A lone "Ogre" is the first of its name. "Ogre 3" is the third Ogre, as well as the first "Ogre 3". */
function numbersIn({ name }) {
  const { stem, number } = splitName(name);
  return [{ name, last: 1 }, ...(number ? [{ name: stem, last: number }] : [])];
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

/** Newcomers as rows. Identical ones are a mob if they `share` a roll or arrive with one number. */
function inRows(fight, joining, share) {
  const mobs = kindsIn(joining).filter(
    (kind) =>
      kind.length > 1 &&
      kind.every(({ initiative }) => initiative === kind[0].initiative && (share || initiative !== null)),
  );
  const members = mobs.flatMap((kind, at) => asMob(kind, freeMobNumber(fight) + at));
  return rowsOf(joining.map((each) => members.find(({ id }) => id === each.id) ?? each));
}

function seatedAfterActive(fight, rows) {
  const active = activeRow(fight);
  const { initiative } = active[0];
  const allies = withMoved(rows.flat(), 'by hand').map((each) => ({ ...each, initiative, typed: true }));
  return fight.combatants.flatMap((each) => (each === active.at(-1) ? [each, ...allies] : each));
}

/** In setup, more of a kind that shares its roll join those who are there. */
function joinTheirKind(before, after, rows) {
  return rows.reduce((soFar, [{ id, typed, ...first }]) => {
    const kind = !typed && mobKindOf(first);
    const host = kind && before.combatants.findLast((each) => mobKindOf(each) === kind);
    return host ? joinRow(soFar, host.id, rowOf(soFar, id)) : soFar;
  }, after);
}

/**
 * Newcomers to a fight under way roll at once, or with `actNext`, follow the turn under way.
 * In setup only enemies roll, and only with `rollEnemies`.
 */
export function addCombatants(fight, { recruits, rollEnemies, shareRolls, actNext, partyId }, die) {
  const isHere = ({ sourceId }) => sourceId && fight.combatants.some((each) => each.sourceId === sourceId);
  const fresh = recruits.filter((recruit) => !(isCharacter(recruit) && isHere(recruit)));
  if (!fresh.length) return fight;
  const crowded = whyNoRoom(fight.combatants.length, fresh.length);
  if (crowded) throw new Refusal(crowded);
  const { id: encounterId, status, activeId } = fight.encounter;
  const { named, numbers } = numberCopies(fight, fresh);
  const joining = named.map((recruit) => ({ ...recruit, encounterId, tiebreak: rollTiebreak(die) }));
  const following = Boolean(actNext && activeId);
  const rolls = (each) => each.initiative === null && (status === 'active' || (rollEnemies && isEnemy(each)));
  const rows = inRows(fight, joining, shareRolls || following).map((row) =>
    rolls(row[0]) ? rolled(row, die) : row,
  );
  const combatants = following ? seatedAfterActive(fight, rows) : seated(rowsOf(fight.combatants), rows);
  const joined = withEncounter(
    { ...fight, combatants },
    {
      numbers,
      leftOut: fight.encounter.leftOut.filter((id) => !fresh.some(({ sourceId }) => sourceId === id)),
      partyId: partyId ?? fight.encounter.partyId,
      activeId: status === 'active' ? (activeId ?? combatants[0].id) : null,
    },
  );
  return shareRolls && status === 'setup' ? joinTheirKind(fight, joined, rows) : joined;
}

/** What hangs on a leaver's turn passes to the rest of its mob, or else to the start of the turn after it. */
function rehangTimers(fight, id, fellow) {
  const after = turnsOf(fight)[turnOf(fight, id) + 1];
  const anchor = fellow ?? (after ?? rowsOf(fight.combatants).find((row) => !holds(id)(row)))?.[0];
  if (!anchor) return fight;
  const rehung = fellow ? { anchorId: anchor.id } : { anchorId: anchor.id, edge: 'start' };
  const later = fellow || after ? 0 : 1;
  const rehang = ({ timer, ...effect }) => ({
    ...effect,
    timer: timer?.anchorId === id ? { ...timer, ...rehung, round: timer.round + later } : timer,
  });
  const rehangMark = (mark) => ({
    ...mark,
    ...(mark.anchorId === id && rehung),
    effect: rehang(mark.effect),
  });
  return changeEach(fight, ({ effects, marks }) => ({
    effects: effects.map(rehang),
    marks: marks.map((mark) => (mark.effect ? rehangMark(mark) : mark)),
  }));
}

export function removeCombatant(fight, { id }) {
  const leaver = findIn(fight, id);
  const fellow = rowOf(fight, id).find((member) => member !== leaver);
  let left = changeOne(rehangTimers(retireNumber(fight, leaver), id, fellow), id, () => ({ defeated: true }));
  if (foesOf(fight).includes(leaver) && (leaver.defeated || fight.encounter.status === 'active')) {
    const { name, xp } = leaver;
    const list = leaver.defeated || leaver.hp === 0 ? 'cleared' : 'fled';
    left = withEncounter(left, { [list]: [...fight.encounter[list], { name, xp }] });
  }
  if (fight.encounter.status === 'setup' && isCharacter(leaver) && leaver.sourceId)
    left = withEncounter(left, { leftOut: [...fight.encounter.leftOut, leaver.sourceId] });
  if (fight.encounter.activeId === id) {
    if (fellow || fight.combatants.length === 1) left = withEncounter(left, { activeId: fellow?.id ?? null });
    else left = canGoOn(left) ? nextTurn(left) : stepForward(left);
    // One who was last in this round can be first in the next.
    if (left.encounter.activeId === id) left = stepForward(left);
  }
  return { ...left, combatants: left.combatants.filter((combatant) => combatant.id !== id) };
}

/** The first member goes last, so that the turn passes only once. */
export const removeMob = (fight, { id }) =>
  rowOf(fight, id).reduceRight((left, member) => removeCombatant(left, member), fight);

/** A `maxHp` gives hit points to an entry that had none. */
export function editCombatant(fight, { id, fields: { hp, maxHp, ...rest } }) {
  const old = findIn(fight, id);
  const base = { ...old, ...rest, ...(old.noHp && maxHp && { noHp: false, hp: maxHp, maxHp }) };
  const edited = withHp(base, hp ?? base.hp, maxHp ?? base.maxHp);
  if (base.sourceType !== old.sourceType) edited.defeated = edited.hp === 0 && !isCharacter(edited);
  const changed = changeOne(edited.name === old.name ? fight : retireNumber(fight, old), id, () => edited);
  // A mob's row shows one side and one AC.
  return isEnemy(edited) === isEnemy(old) && edited.ac === old.ac ? changed : leaveMob(changed, { id });
}

/** Sets several combatants to full HP. `changes` are `{ id, maxHp }`. */
export const refill = (fight, { changes }) =>
  changeEach(fight, (combatant) => {
    const change = changes.find(({ id }) => id === combatant.id);
    return change && withHp(combatant, change.maxHp, change.maxHp);
  });
