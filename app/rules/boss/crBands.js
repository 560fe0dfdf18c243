// The rows are JSON so that the content build, which runs in plain Node, reads the same table.
import rows from './crBandRows.json';

/** One row a challenge rating, lowest first. `hp` and `dpr` are where each band ends. */
export const CR_BANDS = rows;

export const RATINGS = CR_BANDS.map((band) => band.cr);

/** "1/4" as 0.25, for sorting and averaging. */
export function crValue(cr) {
  const [top, bottom = 1] = cr.split('/');
  return top / bottom;
}

export const xpForCr = (cr) => CR_BANDS[RATINGS.indexOf(cr)]?.xp ?? 0;

/** A creature that is `strongerInLair` is worth the XP of the next rating there. This is what that adds. */
export function extraXpInLair({ strongerInLair, cr }) {
  const at = strongerInLair ? RATINGS.indexOf(cr) : -1;
  return at >= 0 && CR_BANDS[at + 1] ? CR_BANDS[at + 1].xp - CR_BANDS[at].xp : 0;
}

export const xpWhere = (row, { inLair }) => row.xp + (inLair ? extraXpInLair(row) : 0);
