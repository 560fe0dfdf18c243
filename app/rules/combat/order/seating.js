// Where a row goes in the list. Rows are in number order, except those that were `moved` by hand.
import { isCharacter } from '../fight';
import { byNumber } from '../mobs';

/** Characters who await their number are at the top, where they are seen; other blanks are at the foot. */
const band = (combatant) => (combatant.initiative !== null ? 1 : isCharacter(combatant) ? 0 : 2);

/** Highest first, then the higher bonus, then the stored tiebreak. */
function byInitiative([a], [b]) {
  if (a.initiative === null || b.initiative === null) return band(a) - band(b);
  return (
    b.initiative - a.initiative ||
    a.losesTies - b.losesTies ||
    b.initBonus - a.initBonus ||
    b.tiebreak - a.tiebreak ||
    byNumber(a, b)
  );
}

const isMoved = ([{ moved }]) => moved !== null;

const hasNumber = ([{ initiative }]) => initiative !== null;

export const withMoved = (row, moved) =>
  row.map((each) => (each.moved === moved ? each : { ...each, moved }));

/** An imported order does not say which rows were moved. They are the fewest without which the rest are in order. */
function withStraysMarked(rows) {
  const sorted = rows.filter((row) => hasNumber(row) && !isMoved(row));
  if (sorted.every((row, at) => at === 0 || byInitiative(sorted[at - 1], row) <= 0)) return rows;
  const longest = (runs) => runs.reduce((best, run) => (run.length > best.length ? run : best), []);
  const runs = [];
  for (const row of sorted.toReversed())
    runs.unshift([row, ...longest(runs.filter(([first]) => byInitiative(row, first) <= 0).reverse())]);
  const inOrder = longest(runs.reverse());
  return rows.map((row) =>
    sorted.includes(row) && !inOrder.includes(row) ? withMoved(row, 'by hand') : row,
  );
}

/** Its number decides among the rows in order, then among any moved rows in that gap. One put first stays first. */
function placeFor(rows, row) {
  const isLower = (other) => byInitiative(row, other) < 0;
  const found = rows.findIndex((other) => !isMoved(other) && isLower(other));
  const above = found < 0 ? rows : rows.slice(0, found);
  const start = above.findLastIndex(([{ moved }]) => moved !== 'by hand') + 1;
  const inGap = above.slice(start).findIndex(isLower);
  return inGap < 0 ? above.length : start + inGap;
}

/** The combatants of `rows`, with each of `arriving` where its number puts it. */
export function seated(rows, arriving) {
  const all = [...withStraysMarked(rows)];
  for (const row of arriving) all.splice(placeFor(all, row), 0, withMoved(row, null));
  return all.flat();
}

/** The combatants of `rows`, with `row` put at place `to` by hand. An order among blanks alone means nothing. */
export function placed(rows, row, to) {
  const others = withStraysMarked(rows);
  const [above, below] = [others.slice(0, to), others.slice(to)];
  const inOrder =
    above.every((other) => isMoved(other) || byInitiative(other, row) <= 0) &&
    below.every((other) => isMoved(other) || byInitiative(row, other) <= 0);
  const settlesTie = below[0]?.[0].initiative === row[0].initiative;
  const how = to === 0 && !settlesTie ? 'first' : 'by hand';
  const moved = inOrder || ![row, ...others].some(hasNumber) ? null : how;
  const demoted = below.map((other) => (to === 0 && isMoved(other) ? withMoved(other, 'by hand') : other));
  return [...above, withMoved(row, moved), ...demoted].flat();
}
