// A mob is identical monsters who share one initiative, one row and one turn. Its members stay ordinary
// combatants, side by side, with the same `mob` number. A row is a list of combatants: a mob, or someone alone.
import { pick } from '../equal';
import { compare } from '../text';
import { weakMemo } from '../weakMemo';
import { findIn, isCharacter } from './fight';

/** With this many of a kind, setup offers to make them a mob. */
const WORTH_OFFERING = 4;

export const rowsOf = weakMemo((combatants) => {
  const rows = new Map();
  for (const combatant of combatants) {
    const key = combatant.mob ?? combatant.id;
    if (rows.has(key)) rows.get(key).push(combatant);
    else rows.set(key, [combatant]);
  }
  return [...rows.values()];
});

/** The first of each row. */
export const leadersOf = weakMemo((combatants) => rowsOf(combatants).map(([first]) => first));

export const holds = (id) => (row) => row.some((member) => member.id === id);

export const rowOf = (fight, id) => rowsOf(fight.combatants).find(holds(id)) ?? [];

export const activeRow = (fight) => rowOf(fight, fight.encounter.activeId);

export const standingIn = (row) => row.filter((member) => !member.defeated);

const NUMBERED = /^(.+) (\d{1,6})$/;

/** "Zombie 3" as `{ stem: 'Zombie', number: 3 }`. A name without a number is its own stem. */
export function splitName(name) {
  const [, stem = name, number] = NUMBERED.exec(name) ?? [];
  return { stem, number: number && Number(number) };
}

export function rowName(row) {
  if (row.length === 1) return row[0].name;
  const { name } = row.find((member) => NUMBERED.test(member.name)) ?? row[0];
  return `${splitName(name).stem} ×${row.length}`;
}

/** Goblin 9 comes before Goblin 10. */
export const byNumber = (a, b) => a.name.length - b.name.length || compare(a.name, b.name);

/** What those who can form a mob have in common. Null for anyone who always acts alone. */
export const mobKindOf = (combatant) =>
  combatant.sourceId &&
  !isCharacter(combatant) &&
  !combatant.counters.some(({ kind }) => kind === 'legendary')
    ? `${combatant.side} ${combatant.sourceId} ${splitName(combatant.name).stem}`
    : null;

/** The combatants who could form mobs, a list for each kind. */
export function kindsIn(combatants) {
  const kinds = new Map();
  for (const combatant of combatants) {
    const kind = mobKindOf(combatant);
    if (kind) kinds.set(kind, [...(kinds.get(kind) ?? []), combatant]);
  }
  return [...kinds.values()];
}

export const freeMobNumber = ({ combatants }) => 1 + Math.max(0, ...combatants.map(({ mob }) => mob ?? 0));

const SHARED = ['initiative', 'tiebreak', 'typed', 'moved', 'mob'];

/** `members` as one row, with the initiative of the first. */
export const asMob = (members, mob) =>
  members.map((member) => ({ ...member, ...pick({ ...members[0], mob }, SHARED) })).sort(byNumber);

/** Brings `joiners` into the row of `hostId`, at its place and initiative. */
export function joinRow(fight, hostId, joiners) {
  const host = rowOf(fight, hostId);
  const members = [...new Set([...host, ...joiners])];
  if (members.length === host.length) return fight;
  const mob = asMob(members, host[0].mob ?? freeMobNumber(fight));
  const combatants = fight.combatants.flatMap((each) =>
    each === host[0] ? mob : members.includes(each) ? [] : each,
  );
  return { ...fight, combatants };
}

const isUnplaced = ({ typed, moved }) => !typed && !moved;

/** The most numerous kind that setup should offer one roll for, if any. */
export const mobOnOffer = (fight) =>
  kindsIn(fight.combatants.filter((each) => each.mob === null && isUnplaced(each)))
    .filter((kind) => kind.length >= WORTH_OFFERING)
    .sort((a, b) => b.length - a.length)[0];

/** In setup, makes a mob of each kind, or with `on` false, breaks every mob up. */
export function shareRolls(fight, { on }) {
  if (fight.encounter.status !== 'setup') return fight;
  if (!on)
    return rowsOf(fight.combatants).reduce((soFar, [{ id }]) => splitMob(soFar, { id, size: 1 }), fight);
  return kindsIn(fight.combatants.filter(isUnplaced)).reduce(
    // The first of a kind in the order has the best roll, so the mob takes that of the lowest number.
    (soFar, kind) => joinRow(soFar, [...kind].sort(byNumber)[0].id, kind),
    fight,
  );
}

function regroup(fight, row, parts) {
  if (row.length < 2) return fight;
  const first = freeMobNumber(fight);
  const regrouped = parts.flatMap((part, at) => asMob(part, first + at));
  const combatants = fight.combatants.flatMap((each) =>
    each === row[0] ? regrouped : row.includes(each) ? [] : each,
  );
  return { ...fight, combatants };
}

/** Breaks a mob into rows of `size`, which act one after another. */
export function splitMob(fight, { id, size }) {
  const row = rowOf(fight, id);
  const starts = Array.from({ length: Math.ceil(row.length / size) }, (_, at) => at * size);
  return regroup(
    fight,
    row,
    starts.map((start) => row.slice(start, start + size)),
  );
}

/** Gives one member a row of its own, after the rest. */
export function leaveMob(fight, { id }) {
  const row = rowOf(fight, id);
  return regroup(fight, row, [row.filter((member) => member.id !== id), [findIn(fight, id)]]);
}
