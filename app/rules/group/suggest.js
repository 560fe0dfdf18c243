import { typeOf } from '../browse/facets';
import { rateEncounter } from './difficulty';
import { sortBy } from '../text';
import { belongTogether, isGood } from './kinship';

export const CREATURE_TYPES =
  'aberration beast celestial construct dragon elemental fey fiend giant humanoid monstrosity ooze plant undead'.split(
    ' ',
  );

/** More than two foes a character makes a slow fight. */
const FOES_A_CHARACTER = 2;
const LEADERS_TRIED = 80;
const FOLLOWERS_TRIED = 5;
/** The top 2014 rating has no ceiling, and a 2024 budget no floor. A suggestion keeps this close to the mark. */
const SPREAD = 1.35;

const shuffled = (rows, die) => sortBy(rows, () => die(1_000_000));

const upTo = (most) => Array.from({ length: Math.max(0, most) }, (_, at) => at + 1);

/** The rows that a `habitat` and a `type`, either of which may be null, leave to choose from. */
export function candidatesIn(rows, { habitat, type }) {
  const found = rows.filter(
    (row) =>
      !row.custom &&
      row.xp > 10 &&
      (!habitat || row.habitats.includes(habitat)) &&
      (!type || typeOf(row) === type),
  );
  const hostile = found.filter((row) => !isGood(row));
  return hostile.length ? hostile : found;
}

/** Every way to field a leader, alone or with more of its kind, or with one kind of follower. */
function lineUps(leader, followers, room) {
  const led = (row) =>
    [1, 2].flatMap((leaders) =>
      upTo(room - leaders)
        .filter((qty) => qty >= leaders)
        .map((qty) => [
          { row: leader, qty: leaders },
          { row, qty },
        ]),
    );
  return [...followers.flatMap(led), ...upTo(room).map((qty) => [{ row: leader, qty }])];
}

/**
 * Creatures from `candidates` that bring a fight to `rating`, as `[{ row, qty }]`, or null if none do.
 * `present` are the foes already in it, in the same shape. Those added belong with them, where any such fit.
 */
export function suggestFoes({ candidates, present, levels, edition, rating }, die) {
  const xpsOf = (lines) => lines.flatMap(({ row, qty }) => Array(qty).fill(row.xp));
  const here = xpsOf(present);
  const mark = rateEncounter({ xps: here, levels, edition }).marks.find((each) => each.rating === rating).xp;
  const room = Math.max(2, levels.length * FOES_A_CHARACTER - here.length);

  function fits(lines) {
    const rated = rateEncounter({ xps: [...here, ...xpsOf(lines)], levels, edition });
    return rated.rating === rating && rated.adjustedXp >= mark / SPREAD && rated.adjustedXp <= mark * SPREAD;
  }

  function firstFit(pool) {
    for (const leader of shuffled(pool, die).slice(0, LEADERS_TRIED)) {
      const kin = pool.filter(
        (row) => row.xp < leader.xp && row.name !== leader.name && belongTogether(leader, row),
      );
      const fitting = lineUps(leader, shuffled(kin, die).slice(0, FOLLOWERS_TRIED), room).filter(fits);
      const mixed = fitting.filter((lines) => lines.length > 1);
      const best = mixed.length ? mixed : fitting;
      if (best.length) return best[die(best.length) - 1];
    }
    return null;
  }

  const affordable = candidates.filter((row) => row.xp <= mark * SPREAD * 2);
  const theirKin = affordable.filter((row) => present.some((line) => belongTogether(line.row, row)));
  return firstFit(theirKin) ?? firstFit(affordable);
}
