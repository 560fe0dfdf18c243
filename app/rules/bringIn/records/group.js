import { found } from '../findings';

/**
 * The findings for an encounter: those of its monsters that were skipped, then the group.
 * `creatures` has one `{ monster }` or `{ name }` for each individual, and equal ones are counted together.
 */
export function groupFindings({ name, tactics = '', loot = '', creatures }) {
  const members = new Map();
  const unusable = [];
  for (const creature of creatures) {
    if (creature.monster?.skipped) {
      unusable.push(creature.monster);
      continue;
    }
    const key = creature.name ?? JSON.stringify(creature.monster.record);
    if (!members.has(key)) members.set(key, { ...creature, qty: 0 });
    members.get(key).qty += 1;
  }
  const group = found('groups', { name: name || 'Encounter', tactics, loot });
  return [...unusable, group.skipped ? group : { ...group, members: [...members.values()] }];
}
