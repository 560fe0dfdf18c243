import { cleanMarkdown } from '../text/markdown.mjs';
import { oneLine, titleCase } from '../text/plain.mjs';
import { RARITIES } from '../vocabulary.mjs';
import { identity } from './monster.mjs';

const SUBTYPES = { Shield: 'Armor', Ammunition: 'Weapon' };

export function finishItem(source, draft) {
  const [, base, note = ''] = draft.type.match(/^(.*?)(?: \((.*)\))?$/);
  const type = titleCase(base.replace('-', ' '));
  const rarity = draft.rarity.toLowerCase().replace('-', ' ');
  return {
    ...identity(source, draft.name),
    type: SUBTYPES[type] ?? type,
    typeNote: (SUBTYPES[type] ? type : note).toLowerCase(),
    rarity: RARITIES.includes(rarity) ? rarity : 'varies',
    attunement: Boolean(draft.attunement),
    attunementNote: oneLine(draft.attunementNote).replace(/^requires attunement ?/i, ''),
    description: cleanMarkdown(draft.description),
  };
}

export const v1Item = (row) => ({
  name: row.name,
  type: row.type,
  rarity: row.rarity,
  attunement: row.requires_attunement,
  attunementNote: row.requires_attunement,
  description: row.desc,
});

export const v2Item = (row) => ({
  ...v1Item(row),
  type: row.category,
  attunementNote: row.attunement_detail,
});
