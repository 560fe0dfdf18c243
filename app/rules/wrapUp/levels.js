import { LIMITS } from '../limits';

/** The XP at which each level starts, from 1 to 20. It is the same in both editions. */
const LEVEL_STARTS = [
  0, 300, 900, 2700, 6500, 14_000, 23_000, 34_000, 48_000, 64_000, 85_000, 100_000, 120_000, 140_000, 165_000,
  195_000, 225_000, 265_000, 305_000, 355_000,
];

/** A character's running total, which starts from the least that their level needs. */
export const xpOf = ({ xp, level }) => xp ?? LEVEL_STARTS[(level ?? 1) - 1];

/** `{ xp, level }` after an award. No level is ever lost, and none is guessed for a character who has none. */
export function afterXp(character, award) {
  const xp = Math.min(LIMITS.xp, xpOf(character) + award);
  const reached = LEVEL_STARTS.findLastIndex((start) => xp >= start) + 1;
  return { xp, level: character.level && Math.max(character.level, reached) };
}

/** The same after a milestone. A running total keeps up with the level. */
export function afterMilestone({ xp, level: before }) {
  const level = before && Math.min(LEVEL_STARTS.length, before + 1);
  return { xp: xp === null ? null : Math.max(xp, xpOf({ level })), level };
}
