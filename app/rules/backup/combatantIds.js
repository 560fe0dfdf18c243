/** The fields that name combatants, at any depth of a fight or of its combatants. */
const REFERENCES = ['activeId', 'anchorId', 'byId', 'ids'];

/** Fights and their combatants, with each combatant's id that is in `renamed` changed wherever it appears. */
function withIds({ encounters, combatants }, renamed) {
  const renew = (id) => (Array.isArray(id) ? id.map(renew) : (renamed.get(id) ?? id));
  const follow = (key, value) => (REFERENCES.includes(key) ? renew(value) : value);
  const copy = (records) => JSON.parse(JSON.stringify(records), follow);
  return {
    encounters: copy(encounters),
    combatants: copy(combatants).map((combatant) => ({ ...combatant, id: renew(combatant.id) })),
  };
}

/** A fight under new ids, which can stand beside the original. */
export function copyOfFight({ record, members }, newId) {
  const id = newId();
  const renamed = new Map(members.map((member) => [member.id, newId()]));
  const { encounters, combatants } = withIds({ encounters: [record], combatants: members }, renamed);
  return {
    encounter: { ...encounters[0], id, followedBy: null },
    combatants: combatants.map((combatant) => ({ ...combatant, encounterId: id })),
  };
}

/**
 * A file's data, with a new id for each combatant whose id belongs to another fight on this phone.
 * Merging it as it is would take that fight's combatant away. The same file gets the same ids each time.
 */
export function withOwnCombatantIds(file, local) {
  const fightOf = new Map(local.combatants.map(({ id, encounterId }) => [id, encounterId]));
  const clashes = (id, encounterId) => (fightOf.get(id) ?? encounterId) !== encounterId;
  const used = new Set(file.combatants.map(({ id }) => id));
  const renamed = new Map();
  for (const { id, encounterId } of file.combatants) {
    if (!clashes(id, encounterId)) continue;
    let [free, number] = [id, 1];
    while (used.has(free) || clashes(free, encounterId)) free = `${id.slice(0, 190)}~${(number += 1)}`;
    used.add(free);
    renamed.set(id, free);
  }
  return renamed.size === 0 ? file : { ...file, ...withIds(file, renamed) };
}
