import { BOSS_LINES } from '../boss';
import { pick } from '../equal';
import { proposeOffence } from './offence';
import { abilityModifier } from '../statblock/rollable';

const USES_IN_LAIR = /\((\d+) in lair\)/i;

/** A whole monster as the fields of a new boss card. Its initiative and CR go on following the card's figures. */
export function cardFromMonster(monster) {
  const figures = { ...pick(monster, ['ac', 'hp']), ...proposeOffence(monster) };
  return {
    ...pick(monster, ['name', 'abilities', 'habitats', 'description', ...BOSS_LINES]),
    ...monster.sections,
    ...figures,
    initExtra: monster.initBonus - abilityModifier(monster.abilities.dex) || null,
    legendaryUses: monster.legendaryUses || null,
    legendaryUsesInLair: Number(USES_IN_LAIR.exec(monster.legendaryIntro)?.[1]) || null,
    basedOn: monster.cr ? { ...pick(monster, ['name', 'cr']), ...figures } : null,
  };
}
