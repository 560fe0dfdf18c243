import { hasStatBlock } from '../../rules/combat/fight';
import { creatureFromAttacks } from '../../rules/resolve/uses';
import { spellIndexOf } from '../../rules/spells/spellNames';
import { readCreature } from '../../rules/statblock/creature';
import { blockOf } from './recruiting';

/** Combatants with one key have one stat block. Null for those that have none. */
export function creatureKey(combatant) {
  const { sourceId, card } = combatant.form ?? combatant;
  return hasStatBlock(combatant) ? `${sourceId} ${card?.updatedAt ?? ''}` : null;
}

/** What a combatant's stat block says, as readCreature gives it, with its `size`, `type` and `edition` and no `spells` yet. */
export async function loadCreature(app, combatant, edition) {
  const block = await blockOf(app, combatant, edition);
  if (!block) return creatureFromAttacks(combatant.attacks);
  return {
    ...readCreature(block),
    size: block.size,
    type: block.type,
    edition: block.edition ?? edition,
    spells: {},
  };
}

/** The whole text of each spell that a creature casts, by name. Null if it casts none. */
export async function loadSpells({ library }, { actions, edition }) {
  const refs = ({ routines, replacements }) => [
    ...routines.flatMap(({ uses }) => uses.flatMap(({ from }) => from)),
    ...replacements.flatMap((swap) => swap.with),
  ];
  const names = actions.flatMap((action) => [
    ...(action.spellcasting?.spells.map(({ name }) => name) ?? []),
    ...refs(action).flatMap(({ spell }) => spell ?? []),
  ]);
  if (names.length === 0) return null;
  await library.loadList('spell');
  const index = spellIndexOf(library.list('spell'));
  const load = async (name) => {
    const row = index.find(name, edition);
    return [name, row && (await library.load('spell', row.id))];
  };
  return Object.fromEntries(await Promise.all([...new Set(names)].map(load)));
}
