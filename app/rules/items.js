import { capitalised, fold, noted } from './text';

export const ITEM_TYPES = [
  'Armor',
  'Potion',
  'Ring',
  'Rod',
  'Scroll',
  'Staff',
  'Wand',
  'Weapon',
  'Wondrous Item',
];

export const RARITIES = ['common', 'uncommon', 'rare', 'very rare', 'legendary', 'artifact', 'varies'];

const listedType = (type) => ITEM_TYPES.find((listed) => fold(listed) === fold(type)) ?? type;

/** A custom item, or its index row, in a bundled one's shape. */
export const customItemEntry = (item) => ({
  ...item,
  edition: item.edition ?? null,
  typeNote: '',
  type: listedType(item.type),
});

export const rarityText = ({ rarity }) => (rarity === 'varies' ? 'Rarity varies' : capitalised(rarity));

export const typeText = ({ type, typeNote }) => noted(type, typeNote);

/** "Requires attunement by a wizard", whether the note is "by a wizard" or the whole sentence. */
export function attunementText({ attunement, attunementNote }) {
  if (!attunement) return '';
  const note = (attunementNote ?? '').trim().replace(/^\(?requires attunement\s*(.*?)\)?$/i, '$1');
  if (!note) return 'Requires attunement';
  return /^(by|at|in|with|while|outdoors)\b/i.test(note)
    ? `Requires attunement ${note[0].toLowerCase()}${note.slice(1)}`
    : `Requires attunement: ${note}`;
}
