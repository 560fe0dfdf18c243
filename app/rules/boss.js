import { estimateCr } from './boss/challenge';
import { RATINGS, xpForCr } from './boss/crBands';
import { resolveEdition } from './edition';
import { pick } from './equal';
import { USUAL_LEGENDARY_USES } from './statblock/counters';
import { abilityModifier } from './statblock/rollable';
import { counted, dotted } from './text';

/** The text and the lists that a boss card and a monster hold under the same keys. */
export const BOSS_LINES = [
  'size',
  'type',
  'subtype',
  'alignment',
  'acNote',
  'hpDice',
  'speed',
  'saves',
  'skills',
  'senses',
  'languages',
  'gear',
  'resistances',
  'immunities',
  'vulnerabilities',
  'conditionImmunities',
];
export const BOSS_SECTIONS = [
  'traits',
  'actions',
  'bonusActions',
  'reactions',
  'legendary',
  'mythic',
  'lair',
];

/** What the estimate is worked out from. */
export const RATED_FIGURES = ['hp', 'ac', 'dpr', 'attackBonus', 'saveDc'];

/**
 * The printed CR of the monster that a card was copied from, moved by as many steps as the card's changes move the
 * estimate. The estimate alone misses what a printed CR allows for, such as spells.
 */
export function copiedCr(boss) {
  if (!boss.basedOn) return null;
  const [before, now] = [estimateCr(boss.basedOn), estimateCr(boss)];
  if (!before || !now) return now ? null : boss.basedOn.cr;
  const [printed, from, to] = [boss.basedOn, before, now].map(({ cr }) => RATINGS.indexOf(cr));
  return RATINGS[Math.min(RATINGS.length - 1, Math.max(0, printed + to - from))];
}

/** The override, else a copy's CR, else the estimate. Empty while there is none of these. */
export const bossCr = (boss) => boss.crOverride ?? copiedCr(boss) ?? estimateCr(boss)?.cr ?? boss.estimatedCr;

/** The initiative bonus of a card that has none typed. */
const usualInitiative = ({ abilities, initExtra }) => abilityModifier(abilities.dex) + (initExtra ?? 0);

/** A boss card's index fields in the shape of a monster's row, where `edition` is in force. Its own override wins. */
export function bossRow(boss, edition) {
  const cr = bossCr(boss);
  const { id, name, size, type, alignment, ac, hp, habitats } = boss;
  return {
    id,
    name,
    size,
    type,
    alignment,
    ac,
    hp,
    habitats,
    edition: resolveEdition({ entry: boss.editionOverride, fallback: edition }),
    source: null,
    counterpartId: null,
    cr,
    xp: xpForCr(cr),
    strongerInLair: boss.legendaryUsesInLair > 0,
  };
}

function legendaryIntro(uses, usesInLair) {
  if (!uses) return '';
  const count = usesInLair
    ? `Legendary action uses: ${uses} (${usesInLair} in Lair)`
    : counted(uses, 'legendary action');
  return `${count} a round, taken after other creatures’ turns.`;
}

/** A whole boss card in the shape of a whole monster. */
export function bossBlock(boss, edition) {
  const legendaryUses = boss.legendary.length ? (boss.legendaryUses ?? USUAL_LEGENDARY_USES) : 0;
  return {
    ...bossRow(boss, edition),
    ...pick(boss, ['abilities', 'description', ...BOSS_LINES]),
    initBonus: boss.initBonus ?? usualInitiative(boss),
    legendaryUses,
    legendaryIntro: legendaryIntro(legendaryUses, boss.legendaryUsesInLair),
    sections: pick(boss, BOSS_SECTIONS),
  };
}

/** "CR 6 · AC 15 · 150 HP" */
export function describeBoss(boss) {
  const cr = bossCr(boss);
  return dotted(cr ? `CR ${cr}` : 'No CR yet', `AC ${boss.ac}`, boss.hp > 0 && `${boss.hp} HP`);
}
