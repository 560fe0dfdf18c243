import { upgradeRecord } from '../records/upgrade';
import { weakMemo } from '../weakMemo';
import { fightFromRecords } from './fight';
import { applyDiff, diffFights } from './history';

const upgradeEncounter = weakMemo((encounter) => upgradeRecord('encounters', encounter));
const upgradeCombatant = weakMemo((combatant) => upgradeRecord('combatants', combatant));

const upgradeState = ({ encounter, combatants }) => ({
  encounter: upgradeEncounter(encounter),
  combatants: combatants.map(upgradeCombatant),
});

/** The combatants that a step added or removed, which it holds whole. */
const wholeCombatants = ({ diff }) =>
  diff.combatants.flatMap(({ before, after }) => (before && after ? [] : (before ?? after)));

/** The fight before its first step, and after each. */
function everyState(fight, steps) {
  const done = steps.filter((step) => !step.undone);
  const states = [fight];
  for (const { diff } of done.toReversed()) states.unshift(applyDiff(states[0], diff, 'before'));
  for (const { diff } of steps.slice(done.length)) states.push(applyDiff(states.at(-1), diff, 'after'));
  return states;
}

/**
 * A fight's records as any release stored them, as `{ fight, steps }` in today's shape, and whether they were `outdated`.
 * A step holds only parts of records, which a kind cannot upgrade. So the old steps are replayed on the old
 * records, each state is upgraded, and the steps are worked out again from those.
 */
export function upgradeFight({ encounter, combatants, steps: stored }) {
  const steps = stored.map((step) => upgradeRecord('steps', step)).sort((a, b) => a.number - b.number);
  const fight = fightFromRecords(upgradeEncounter(encounter), combatants.map(upgradeCombatant));
  const outdated =
    upgradeEncounter(encounter) !== encounter ||
    [...combatants, ...steps.flatMap(wholeCombatants)].some((each) => upgradeCombatant(each) !== each);
  if (!outdated) return { fight, steps, outdated };

  const states = everyState(fightFromRecords(encounter, combatants), steps).map(upgradeState);
  const diffAt = (at) => diffFights(states[at], states[at + 1]) ?? { encounter: null, combatants: [] };
  return { fight, steps: steps.map((step, at) => ({ ...step, diff: diffAt(at) })), outdated };
}
