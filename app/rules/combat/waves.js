// A wave is a line of a group that arrives in a later round. It waits in the encounter until it is brought in or skipped.
import { countedAs } from '../plural';
import { sortBy } from '../text';
import { foesOf, withEncounter } from './fight';
import { addCombatants } from './roster';

export const waveName = ({ qty, name }) => countedAs(qty, name);

const withoutWaves = (fight, ids) =>
  withEncounter(fight, { waves: fight.encounter.waves.filter(({ id }) => !ids.includes(id)) });

/** Those whose round has come or, with no foe left standing, the next to come. */
export function wavesOnOffer(fight) {
  const { waves, round } = fight.encounter;
  if (waves.length === 0) return waves;
  const isQuiet = foesOf(fight).every((foe) => foe.defeated);
  const upTo = isQuiet ? Math.max(round, waves[0].round) : round;
  return waves.filter((wave) => wave.round <= upTo);
}

/** Adds combatants, and with a `groupId`, that group's `waves`, whose rounds count from the one under way. */
export function addWithWaves(fight, { groupId, waves = [], ...command }, die) {
  const joined = addCombatants(fight, command, die);
  if (!groupId) return joined;
  const { round, groupIds, waves: waiting } = fight.encounter;
  const later = waves.map((wave) => ({ ...wave, round: wave.round + round - 1 }));
  return withEncounter(joined, {
    groupIds: [...new Set([...groupIds, groupId])],
    waves: sortBy([...waiting, ...later], (wave) => wave.round),
  });
}

/** `recruits` are those of the waves in `waveIds`. A wave arrives only once. */
export function bringInWaves(fight, { waveIds, ...command }, die) {
  const isWaiting = (id) => fight.encounter.waves.some((wave) => wave.id === id);
  return waveIds.every(isWaiting) ? withoutWaves(addCombatants(fight, command, die), waveIds) : fight;
}

export const skipWaves = (fight, { waveIds }) => withoutWaves(fight, waveIds);

export const namesOfWaves = (waves) => waves.map(waveName).join(', ');

/** "Round 3: 2 Wolves", or empty while nothing is on offer. */
export function describeOffer(fight) {
  const waves = wavesOnOffer(fight);
  return waves.length ? `Round ${waves.at(-1).round}: ${namesOfWaves(waves)}.` : '';
}

/** The waves that a command names, as they were `before` it. */
export const nameOfWaves = ({ waveIds }, { before }) =>
  namesOfWaves(before.encounter.waves.filter(({ id }) => waveIds.includes(id)));
