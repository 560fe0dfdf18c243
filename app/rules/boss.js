import { estimateCr } from './challenge';
import { xpForCr } from './crBands';
import { resolveEdition } from './edition';
import { pick } from './equal';
import { USUAL_LEGENDARY_USES } from './statblock/counters';
import { abilityModifier } from './statblock/rollable';
import { counted, dotted } from './text';

/** The text and the lists that a boss card and a monster hold under the same keys. */
export const BOSS_LINES = [
  'size',
  'type',
  'alignment',
  'speed',
  'saves',
  'skills',
  'senses',
  'languages',
  'resistances',
  'immunities',
  'vulnerabilities',
  'conditionImmunities',
];
export const BOSS_SECTIONS = ['traits', 'actions', 'bonusActions', 'reactions', 'legendary'];

/** The override, else the estimate. Empty while there is neither. */
export const bossCr = (boss) => boss.crOverride ?? estimateCr(boss)?.cr ?? boss.estimatedCr;

export const bossXp = (boss) => xpForCr(bossCr(boss));

/** A boss card's index fields in the shape of a monster's row, where `edition` is in force. Its own override wins. */
export function bossRow(boss, edition) {
  const cr = bossCr(boss);
  return {
    ...pick(boss, ['id', 'name', 'size', 'type', 'alignment', 'ac', 'hp']),
    edition: resolveEdition({ entry: boss.editionOverride, fallback: edition }),
    source: null,
    counterpartId: null,
    cr,
    xp: xpForCr(cr),
    habitats: [],
  };
}

/** A whole boss card in the shape of a whole monster. */
export function bossBlock(boss, edition) {
  const legendaryUses = boss.legendary.length ? (boss.legendaryUses ?? USUAL_LEGENDARY_USES) : 0;
  return {
    ...bossRow(boss, edition),
    ...pick(boss, ['abilities', ...BOSS_LINES]),
    subtype: '',
    acNote: '',
    hpDice: '',
    gear: '',
    initBonus: boss.initBonus ?? abilityModifier(boss.abilities.dex),
    legendaryUses,
    legendaryIntro: legendaryUses
      ? `${counted(legendaryUses, 'legendary action')} a round, taken after other creatures’ turns.`
      : '',
    sections: pick(boss, BOSS_SECTIONS),
  };
}

/** "CR 6 · AC 15 · 150 HP" */
export function describeBoss(boss) {
  const cr = bossCr(boss);
  return dotted(cr ? `CR ${cr}` : 'No CR yet', `AC ${boss.ac}`, boss.hp > 0 && `${boss.hp} HP`);
}
