import { sum } from '../lists';
import { BUDGETS_2024, THRESHOLDS_2014 } from './difficultyTables';

const MULTIPLIERS = [0.5, 1, 1.5, 2, 2.5, 3, 4, 5];
/** The number of creatures at which each multiplier from 1.5 to 4 starts. */
const CROWDS = [2, 3, 7, 11, 15];

function crowdMultiplier(creatures, characters) {
  const place = 1 + CROWDS.filter((start) => creatures >= start).length;
  return MULTIPLIERS[place + (characters < 3 ? 1 : characters >= 6 ? -1 : 0)];
}

const METHODS = {
  2014: {
    table: THRESHOLDS_2014,
    ratings: ['easy', 'medium', 'hard', 'deadly'],
    multiplier: crowdMultiplier,
    rate: (xp, marks) => marks.findLast((mark) => xp >= mark.xp)?.rating ?? 'trivial',
  },
  2024: {
    table: BUDGETS_2024,
    ratings: ['low', 'moderate', 'high'],
    multiplier: () => 1,
    rate: (xp, marks) => marks.find((mark) => xp <= mark.xp)?.rating ?? 'beyond high',
  },
};

/** The difficulties that an edition has, easiest first. */
export const ratingsOf = (edition) => METHODS[edition].ratings;

/**
 * How hard a fight is. `xps` has one XP a creature, and `levels` one level or null a character.
 * `marks` are the party's thresholds (2014) or budgets (2024). Null if a level is missing: none is guessed.
 */
export function rateEncounter({ xps, levels, edition }) {
  if (levels.length === 0 || !levels.every(Boolean)) return null;
  const method = METHODS[edition];
  const marks = method.ratings.map((rating, column) => ({
    rating,
    xp: sum(levels.map((level) => method.table[level - 1][column])),
  }));
  const xp = sum(xps);
  const multiplier = method.multiplier(xps.length, levels.length);
  const adjustedXp = Math.floor(xp * multiplier);
  return { rating: method.rate(adjustedXp, marks), xp, adjustedXp, multiplier, marks };
}
