import { sum } from '../../lists';
import { abilityModifier } from '../../statblock/rollable';
import { characterFinding } from '../records/character';
import { asInteger, joined } from '../values';
import { readCreature } from './creature';
import { childrenOf, fieldsOf } from './xml';

const dexterityBonus = (score) => (asInteger(score) === null ? '' : abilityModifier(asInteger(score)));

/** A `pc` of a campaign or of a player's export. Its `name` is race and class, as in "Elf Rogue 3/Bard 2". */
export function readPlayer(element) {
  const fields = fieldsOf(element);
  const block = readCreature(element);
  return characterFinding({
    name: fields.label ?? fields.name ?? '',
    ac: block.ac,
    // A campaign's placeholder characters have no `hpMax`, which is worth a word in the preview.
    maxHp: fields.hp ? block.hp : fields.hpmax,
    currentHp: fields.hpcurrent ?? fields.hp,
    initBonus: fields.init ?? dexterityBonus(block.abilities.dex),
    level:
      fields.level ?? sum(((fields.label && fields.name?.match(/\b\d{1,2}(?=\/|$)/g)) ?? []).map(Number)),
    perception: fields.passive,
    notes: joined([fields.label && fields.name, fields.description, fields.text], '\n'),
  });
}

/** A full character sheet, from which the app works out AC and racial bonuses as it shows them. */
export function readCharacterSheet(element) {
  const fields = fieldsOf(element);
  return characterFinding({
    name: fields.name ?? '',
    ac: fields.ac,
    maxHp: fields.hpmax,
    currentHp: fields.hpcurrent,
    initBonus: dexterityBonus(fields.abilities?.split(',')[1]),
    level: sum(childrenOf(element, 'class').map((each) => asInteger(fieldsOf(each).level) ?? 1)),
    notes: childrenOf(element, 'note')
      .map(fieldsOf)
      .map(({ name, text }) => joined([name, text], ': '))
      .join('\n'),
    doubts: ['Initiative comes from Dexterity before any racial bonus.'],
  });
}
