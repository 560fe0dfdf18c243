import { cleanMarkdown } from '../text/markdown.mjs';
import { oneLine, titleCase } from '../text/plain.mjs';
import { identity } from './identity.mjs';

/** Other names for a base type, with the note that each implies. */
const TYPE_ALIASES = {
  Ammunition: ['Weapon', 'ammunition'],
  Other: ['Wondrous Item', ''],
  Shield: ['Armor', 'shield'],
  'Wondrous Items': ['Wondrous Item', ''],
};

/** Words that show an item to need attunement where its own line does not, each with the note that it implies. */
const ATTUNEMENT_IN_TEXT = [
  [/([A-Z][\w']+(?: [A-Z]\w+)*) \(Requires Attunement\)/, 'for $1'],
  [/You must be (an? \w+) to attune to this/, 'by $1'],
  [/\b(?:when|while|once) you(?: are)? attuned? to (?:this|the|it)\b/i, ''],
];

function attunementOf({ attunement, attunementNote, description }) {
  if (attunement) {
    return {
      attunement: true,
      attunementNote: oneLine(attunementNote).replace(/^requires attunement ?/i, ''),
    };
  }
  const [words, note] = ATTUNEMENT_IN_TEXT.find(([pattern]) => pattern.test(description)) ?? [];
  return {
    attunement: Boolean(words),
    attunementNote: words ? description.match(words)[0].replace(words, note) : '',
  };
}

/** Every importer's draft passes through here, so that all sources share one shape and one spelling. */
export function finishItem(source, draft) {
  const [, base, note] = draft.type.match(/^(.*?)(?: \((.*)\))?$/);
  const named = titleCase(base.replace('-', ' '));
  const [type, impliedNote] = TYPE_ALIASES[named] ?? [named, ''];
  const rarity = draft.rarity.toLowerCase().replace('-', ' ').replace('rarity ', '');
  const severalRarities = /,| or /.test(rarity);
  return {
    ...identity(source, draft.name),
    type,
    typeNote: (note ?? impliedNote).toLowerCase(),
    rarity: severalRarities ? 'varies' : rarity,
    ...attunementOf(draft),
    description: cleanMarkdown(`${severalRarities ? `*Rarity: ${rarity}.*\n` : ''}${draft.description}`),
  };
}

/** Reads a printed line such as "Weapon (any sword), rare (requires attunement by a bard)". */
export function readItemLine(line) {
  const [, type, rarity, attunement] = line
    .trim()
    .match(/^([^,(]+(?:\(.*?\))?),? ?(.*?)(?: \((requires attunement.*)\))?$/i);
  return { type, rarity, attunement, attunementNote: attunement };
}

export const v1Item = (row) => ({
  name: row.name,
  type: row.type,
  rarity: row.rarity,
  attunement: row.requires_attunement,
  attunementNote: row.requires_attunement,
  description: row.desc,
});

export function v2Item(row) {
  // The mundane item's key, such as "srd_half-plate", has often leaked into the name.
  const key = (row.weapon ?? row.armor)?.replace(/.*_/, '');
  const spaced = (text) => text.replace(/(?<=crossbow)-/i, ', ').replaceAll('-', ' ');
  return {
    ...v1Item(row),
    name: key ? row.name.replace(new RegExp(key, 'i'), spaced) : row.name,
    type: key ? `${row.category} (${spaced(key)})` : row.category,
    attunementNote: row.attunement_detail,
  };
}
