import { changedKeys, pick } from '../equal';

function fieldChange(before, after) {
  const keys = before === after ? [] : changedKeys(before, after);
  return keys.length ? { before: pick(before, keys), after: pick(after, keys) } : null;
}

/** Only what an action changed, or null if nothing. A combatant who came or went has null on the other side. */
export function diffFights(before, after) {
  const was = new Map(before.combatants.map((combatant) => [combatant.id, combatant]));
  const combatants = [];
  for (const now of after.combatants) {
    const change = was.has(now.id) ? fieldChange(was.get(now.id), now) : { before: null, after: now };
    if (change) combatants.push({ id: now.id, ...change });
    was.delete(now.id);
  }
  for (const gone of was.values()) combatants.push({ id: gone.id, before: gone, after: null });
  const encounter = fieldChange(before.encounter, after.encounter);
  return encounter || combatants.length ? { encounter, combatants } : null;
}

/** Takes a fight to the 'before' or 'after' side of a diff. */
export function applyDiff(fight, diff, side) {
  const rows = new Map(fight.combatants.map((combatant) => [combatant.id, combatant]));
  for (const change of diff.combatants) {
    // A character who was deleted from the party has left the setup without a step.
    if (change.before && change.after && !rows.has(change.id)) continue;
    if (change[side]) rows.set(change.id, { ...rows.get(change.id), ...change[side] });
    else rows.delete(change.id);
  }
  return {
    encounter: diff.encounter ? { ...fight.encounter, ...diff.encounter[side] } : fight.encounter,
    combatants: [...rows.values()].sort((a, b) => a.order - b.order),
  };
}

export const lastDone = (steps) => steps.findLast((step) => !step.undone);

export const firstUndone = (steps) => steps.find((step) => step.undone);
