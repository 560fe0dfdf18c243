// Fights of real stat blocks, and uses worked out in them.
import { textOnly } from '../../app/rules/actions/action';
import { findIn } from '../../app/rules/combat/fight';
import { fromBlock } from '../../app/rules/combat/recruits';
import { castsOf, characterCast, withDc } from '../../app/rules/resolve/casting';
import { noDecisions, resolveUse } from '../../app/rules/resolve/resolve';
import { createThrows } from '../../app/rules/resolve/throws';
import { readCreature } from '../../app/rules/statblock/creature';
import { builtMonsters, builtSpells } from './content/builtContent';
import { fightOf, hero, play } from './fights';

export const blocks = new Map(builtMonsters().map((block) => [block.id, block]));
const spells = Object.fromEntries(
  builtSpells()
    .filter(({ edition }) => edition === '2014')
    .map((spell) => [spell.name, spell]),
);
const creatures = new Map();

const creatureOfBlock = (block) => ({ ...readCreature(block), size: block.size, type: block.type, spells });

export function creatureOf({ sourceId }) {
  if (blocks.has(sourceId) && !creatures.has(sourceId))
    creatures.set(sourceId, creatureOfBlock(blocks.get(sourceId)));
  return creatures.get(sourceId);
}

/** A recruit from the 2014 SRD, or from the source that its slug names. Its id is its name. */
export const monster = (name, slug, initiative = 1, fields) => ({
  ...fromBlock(name, blocks.get(slug.includes(':') ? slug : `srd-2014:${slug}`)),
  ...{ name, initiative, ...fields },
});

/** Each d20 shows the next of `d20s`, and then the last again. Every other die shows `other`. */
export function loaded(d20s, other = 1) {
  const faces = [d20s].flat();
  return (sides) => (sides === 20 ? (faces.length > 1 ? faces.shift() : faces[0]) : Math.min(other, sides));
}

/** The use of an entry by its name, with the `spell` that it casts. */
export function entryUse(fight, ids, name, spell) {
  const actorIds = [ids].flat();
  const creature = creatureOf(findIn(fight, actorIds[0]));
  const action = creature.actions.find((each) => each.name === name);
  return { actorIds, action, cast: spell && castsOf(creature, action).find((cast) => cast.name === spell) };
}

/** A level 5 character's spell: a whole one, or the name of one of 2014. */
export const spellUse = (id, spell, dc = 15) => ({
  actorIds: [id],
  action: textOnly('Cast', []),
  cast: withDc(characterCast(spells[spell] ?? spell, 5), dc),
});

/** resolveUse's result, with `of(id)` for a combatant once its command is applied. */
export function propose(fight, use, targets, die, decisions) {
  const dieFor = createThrows(die);
  const result = resolveUse(fight, use, { ...noDecisions(targets), ...decisions }, { creatureOf, dieFor });
  const applied = () => play(fight, result.command);
  return { ...result, applied, of: (id) => findIn(applied(), id) };
}

const tough = (name, initiative = 5) => hero(name, initiative, { ac: 15, hp: 100, maxHp: 100 });

/** A fight of these foes, after Cael and before Aria. */
export const against = (...foes) => fightOf([tough('Cael', 20), ...foes, tough('Aria', 0)]);
