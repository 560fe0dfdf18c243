import { isEnemy } from './fight';
import { holds, joinRow, mobKindOf, rowOf, rowsOf } from './mobs';
import { placed, seated } from './order/seating';

const TIEBREAK_SIDES = 1_000_000;
const HIGHEST = 99;

export const rollTiebreak = (die) => die(TIEBREAK_SIDES);

const numbered = (row, initiative, typed) => row.map((member) => ({ ...member, initiative, typed }));

/** A mob rolls once. */
export const rolled = (row, die) =>
  numbered(row, Math.max(-HIGHEST, Math.min(HIGHEST, die(20) + row[0].initBonus)), false);

/** Gives the rows that `wanted` picks a new number, and the place that goes with it. The others keep their order. */
function reseat(fight, wanted, renumber) {
  const rows = rowsOf(fight.combatants);
  const staying = rows.filter((row) => !wanted(row));
  return { ...fight, combatants: seated(staying, rows.filter(wanted).map(renumber)) };
}

export const rollAll = (fight, { rollEnemiesOnly }, die) =>
  reseat(
    fight,
    ([first]) => !first.typed && (!rollEnemiesOnly || isEnemy(first)),
    (row) => rolled(row, die),
  );

/** Rolls whoever is blank. One that was moved among the numbers stays where it was put. */
export function rollBlanks(fight, die) {
  const isBlank = ([{ initiative }]) => initiative === null;
  const combatants = rowsOf(fight.combatants).flatMap((row) =>
    isBlank(row) && row[0].moved ? rolled(row, die) : row,
  );
  return reseat({ ...fight, combatants }, isBlank, (row) => rolled(row, die));
}

export const rollOne = (fight, { id }, die) => reseat(fight, holds(id), (row) => rolled(row, die));

/** In setup, a monster that is given the number of an identical one shares its row. A chance tie leaves them apart. */
export function setInitiative(fight, { id, initiative }) {
  const set = reseat(fight, holds(id), (row) => numbered(row, initiative, initiative !== null));
  const row = rowOf(set, id);
  const kind = fight.encounter.status === 'setup' && initiative !== null && mobKindOf(row[0]);
  const isTwin = (each) => each.initiative === initiative && mobKindOf(each) === kind;
  const twin = kind && set.combatants.find((each) => isTwin(each) && !row.includes(each));
  return twin ? joinRow(set, id, rowOf(set, twin.id)) : set;
}

/** `to` counts rows. */
export function move(fight, { id, to }) {
  const rows = rowsOf(fight.combatants);
  const from = rows.findIndex(holds(id));
  const place = Math.max(0, Math.min(to, rows.length - 1));
  if (place === from) return fight;
  const others = rows.filter((_, at) => at !== from);
  return { ...fight, combatants: placed(others, rows[from], place) };
}
