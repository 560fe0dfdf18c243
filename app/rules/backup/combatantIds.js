/** The fields that name a combatant, at any depth of a fight or of its combatants. */
const REFERENCES = ['activeId', 'anchorId', 'byId'];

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
  if (renamed.size === 0) return file;

  const renew = (id) => renamed.get(id) ?? id;
  const follow = (key, value) => (REFERENCES.includes(key) ? renew(value) : value);
  const copy = (records) => JSON.parse(JSON.stringify(records), follow);
  return {
    ...file,
    encounters: copy(file.encounters),
    combatants: copy(file.combatants).map((combatant) => ({ ...combatant, id: renew(combatant.id) })),
  };
}
