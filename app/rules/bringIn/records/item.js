import { found, skipped } from '../findings';
import { markedEdition, withoutEditionMark } from './wording';

const RARITY = /\b(?:very rare|uncommon|common|rare|legendary|artifact|varies)\b/g;
const ATTUNEMENT = /requires? attunement ?([^)\n]{0,200})/i;

/** Lion's Den and 5etools share these codes. Any other is a wondrous item. */
const TYPE_CODES = {
  Armor: ['LA', 'MA', 'HA', 'S'],
  Potion: ['P'],
  Ring: ['RG'],
  Rod: ['RD'],
  Scroll: ['SC'],
  Staff: ['ST'],
  Wand: ['WD'],
  Weapon: ['M', 'R', 'A', 'AF'],
};

/**
 * The finding for a custom item. `detail` is the line under an item's name in a book, with its rarity and
 * attunement. An item is magic if its file says so, or if it has either of those.
 */
export function itemFinding({ name, typeCode, detail, magic, description, doubts = [] }) {
  const rarities = [...new Set(detail.toLowerCase().match(RARITY))];
  const attunement = ATTUNEMENT.exec(detail);
  if (!magic && !attunement && rarities.length === 0) {
    return skipped(name, 'It is ordinary gear, and the app keeps only magic items.');
  }
  const code = typeCode.toUpperCase();
  const fields = {
    name: withoutEditionMark(name),
    edition: markedEdition(name),
    type: Object.keys(TYPE_CODES).find((type) => TYPE_CODES[type].includes(code)) ?? 'Wondrous Item',
    rarity: rarities.length === 1 ? rarities[0] : 'varies',
    attunement: Boolean(attunement),
    attunementNote: attunement?.[1].trim() || null,
    description,
  };
  const noRarity = rarities.length === 0 ? ['No rarity is given, so it is set to “varies”.'] : [];
  return found('customItems', fields, [...doubts, ...noRarity]);
}
