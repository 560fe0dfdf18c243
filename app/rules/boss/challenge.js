import { CR_BANDS, crValue, RATINGS } from './crBands';

const LAST = CR_BANDS.length - 1;

/** The row whose band holds the figure. Past the table, that is the last row. */
function rowFor(column, figure) {
  const at = CR_BANDS.findIndex((band) => figure <= band[column]);
  return at < 0 ? LAST : at;
}

/** Moves from a row by one step for each whole pair of points that `given` differs from that row's `column`. */
function adjust(row, column, given) {
  const expected = CR_BANDS[row][column];
  const steps = Math.trunc((given - expected) / 2) + 0;
  return { by: column, given, expected, steps, cr: RATINGS[Math.min(LAST, Math.max(0, row + steps))] };
}

/** Rates a figure by its band, then by whichever of the adjusting figures that are given rates highest. */
function rateSide(column, figure, adjusters) {
  const row = rowFor(column, figure);
  const [best] = Object.entries(adjusters)
    .filter(([, given]) => Number.isInteger(given))
    .map(([by, given]) => adjust(row, by, given))
    .sort((a, b) => b.steps - a.steps);
  const band = { from: (CR_BANDS[row - 1]?.[column] ?? 0) + 1, to: CR_BANDS[row][column] };
  return { figure, band, baseCr: RATINGS[row], adjustment: best ?? null, cr: best?.cr ?? RATINGS[row] };
}

/** A tie goes up. */
const nearestRating = (value) =>
  RATINGS.reduce((best, cr) =>
    Math.abs(crValue(cr) - value) <= Math.abs(crValue(best) - value) ? cr : best,
  );

/** `{ defensive, offensive, average, cr }` with every step of the working, or null without HP and damage. */
export function estimateCr({ hp, ac, dpr, attackBonus, saveDc }) {
  if (!(hp > 0 && dpr > 0)) return null;
  const defensive = rateSide('hp', hp, { ac });
  const offensive = rateSide('dpr', dpr, { attack: attackBonus, dc: saveDc });
  const average = (crValue(defensive.cr) + crValue(offensive.cr)) / 2;
  return { defensive, offensive, average, cr: nearestRating(average) };
}
