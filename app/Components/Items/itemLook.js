import { rarityText } from '../../rules/items';
import { dotted } from '../../rules/text';

const ICONS = new Map([
  ['Armor', 'shield-half-full'],
  ['Potion', 'bottle-tonic'],
  ['Ring', 'ring'],
  ['Rod', 'magic-staff'],
  ['Scroll', 'script-text'],
  ['Staff', 'magic-staff'],
  ['Wand', 'auto-fix'],
  ['Weapon', 'sword'],
]);

const INKS = {
  common: 'text',
  uncommon: 'heal',
  rare: 'link',
  'very rare': 'arcane',
  legendary: 'gold',
  artifact: 'danger',
  varies: 'muted',
};

export const iconOf = (item) => ICONS.get(item.type) ?? 'diamond-stone';

/** The key of the theme colour for an item's rarity. */
export const inkOf = (item) => INKS[item.rarity];

/** How an item's row looks in any list. See EntryRow. */
export const itemRowLook = (row) => ({
  icon: iconOf(row),
  iconColor: inkOf(row),
  detail: dotted(rarityText(row), row.type, row.attunement && 'Attunement'),
});
