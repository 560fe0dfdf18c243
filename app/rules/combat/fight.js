// A fight is `{ encounter, combatants }`, with the combatants in turn order. It is never mutated,
// and a combatant that a rule leaves alone keeps its identity, so its row is not drawn again.
import { changedKeys } from '../equal';

export const findIn = (fight, id) => fight.combatants.find((combatant) => combatant.id === id);

const placeOf = (fight, id) => fight.combatants.findIndex((combatant) => combatant.id === id);

export const activeOf = (fight) => findIn(fight, fight.encounter.activeId);

export const isCharacter = (combatant) => combatant.sourceType === 'character';

const isFromBlock = ({ sourceType }) => sourceType === 'monster' || sourceType === 'boss';

export const hasStatBlock = (combatant) => isFromBlock(combatant.form ?? combatant);

export const isEnemy = (combatant) => (combatant.side ? combatant.side === 'enemy' : isFromBlock(combatant));

export const foesOf = (fight) =>
  fight.combatants.filter((combatant) => isEnemy(combatant) && !combatant.noHp);

/** Each has a `name` and `xp`. Those whose rows were removed come first. */
export const defeatedFoes = (fight) => [
  ...fight.encounter.cleared,
  ...foesOf(fight).filter((foe) => foe.defeated),
];

export const everyEnemyIsDown = (fight) =>
  foesOf(fight).every((foe) => foe.defeated) && defeatedFoes(fight).length > 0;

const withFields = (record, fields) =>
  fields && changedKeys(record, fields).length ? { ...record, ...fields } : record;

export const withEncounter = (fight, fields) => ({
  ...fight,
  encounter: withFields(fight.encounter, fields),
});

/** Lays what `change` returns over each combatant, or over just those in `ids`. With no change, it is the same fight. */
export function changeEach(fight, change, ids) {
  let combatants = null;
  fight.combatants.forEach((combatant, at) => {
    const changed = !ids || ids.includes(combatant.id) ? withFields(combatant, change(combatant)) : combatant;
    if (changed !== combatant) (combatants ??= [...fight.combatants])[at] = changed;
  });
  return combatants ? { ...fight, combatants } : fight;
}

export const changeOne = (fight, id, change) => changeEach(fight, change, [id]);

/** Brings the fields that follow from the order, `order` and `turnIndex`, up to date. */
export function renumber(fight) {
  const combatants = fight.combatants.map((each, order) =>
    each.order === order ? each : { ...each, order },
  );
  const turnIndex = Math.max(0, placeOf(fight, fight.encounter.activeId));
  return withEncounter({ ...fight, combatants }, { turnIndex });
}

/** A fight from its stored records. The campaign and the timestamps stay with the records. */
export function fightFromRecords({ updatedAt, edits, campaignId, ...encounter }, rows) {
  const combatants = rows.map(({ updatedAt: _, ...row }) => row).sort((a, b) => a.order - b.order);
  const fight = { encounter, combatants };
  if (encounter.status !== 'active' || activeOf(fight)) return fight;
  const byPlace = combatants[Math.min(encounter.turnIndex, combatants.length - 1)];
  return withEncounter(fight, { activeId: byPlace?.id ?? null });
}
