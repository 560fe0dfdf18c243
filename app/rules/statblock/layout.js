import { xpWhere, crValue } from '../boss/crBands';
import { SIGN } from '../dice';
import terms from '../terms.json';
import { capitalised, grouped, noted, signed } from '../text';
import { abilityModifier } from './rollable';

const inLair = (block) =>
  block.strongerInLair ? `, or ${grouped(xpWhere(block, { inLair: true }))} in lair` : '';

// What a stat block says and in what order, for each edition. A line is `[label, text]`.

const NONE = '—';
const SAVE_BONUS = new RegExp(
  `\\b(?:${Object.entries(terms.abilities).flat().join('|')})\\b[.:= ]*(?:${SIGN} ?)?\\d{1,2}\\b`,
  'gi',
);

const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);
const present = (lines) => lines.filter(([, text]) => text?.trim());

export const proficiencyBonus = (cr) => 1 + Math.ceil(Math.max(1, crValue(cr)) / 4);

/** "Small humanoid (goblinoid), neutral evil". */
export const kindLine = ({ size, type, subtype, alignment }) =>
  capitalised(joined(', ', joined(' ', size, type && noted(type, subtype)), alignment));

const LAYOUTS = {
  2014: (block) => ({
    top: [
      ['Armor Class', noted(block.ac, block.acNote)],
      ['Hit Points', block.hp ? noted(block.hp, block.hpDice) : NONE],
      ['Speed', block.speed],
      ['Initiative', block.initBonus === abilityModifier(block.abilities.dex) ? '' : signed(block.initBonus)],
    ],
    details: [
      ['Saving Throws', block.saves],
      ['Skills', block.skills],
      ['Damage Vulnerabilities', block.vulnerabilities],
      ['Damage Resistances', block.resistances],
      ['Damage Immunities', block.immunities],
      ['Condition Immunities', block.conditionImmunities],
      ['Senses', block.senses],
      ['Languages', block.languages || NONE],
      ['Challenge', block.cr ? `${block.cr} (${grouped(block.xp)} XP)` : NONE],
    ],
  }),
  2024: (block) => ({
    top: [
      ['AC', noted(block.ac, block.acNote)],
      ['Initiative', signed(block.initBonus)],
      ['HP', block.hp ? noted(block.hp, block.hpDice) : NONE],
      ['Speed', block.speed],
    ],
    details: [
      // The table of scores has each save's bonus, but no room for other words.
      ['Saving Throws', /\p{L}/u.test(block.saves.replace(SAVE_BONUS, '')) ? block.saves : ''],
      ['Skills', block.skills],
      ['Vulnerabilities', block.vulnerabilities],
      ['Resistances', block.resistances],
      ['Immunities', joined('; ', block.immunities, block.conditionImmunities)],
      ['Gear', block.gear],
      ['Senses', block.senses],
      ['Languages', block.languages || 'None'],
      [
        'CR',
        block.cr
          ? `${block.cr} (XP ${grouped(block.xp)}${inLair(block)}; PB ${signed(proficiencyBonus(block.cr))})`
          : NONE,
      ],
    ],
  }),
};

const SECTIONS = {
  traits: 'Traits',
  actions: 'Actions',
  bonusActions: 'Bonus Actions',
  reactions: 'Reactions',
  legendary: 'Legendary Actions',
  mythic: 'Mythic Actions',
  lair: 'Lair Actions',
};

const legendaryIntro = (block) =>
  block.legendaryIntro ||
  (block.legendaryUses ? `Legendary action uses: ${block.legendaryUses} a round.` : '');

/** `{ top, details, sections }`, with whatever is blank left out. A section is `{ title, intro, entries }`. */
export function layOutBlock(block) {
  const { top, details } = LAYOUTS[block.edition](block);
  const sections = Object.entries(SECTIONS)
    .map(([key, title]) => ({
      title,
      intro: key === 'legendary' ? legendaryIntro(block) : '',
      entries: block.sections[key] ?? [],
    }))
    .filter((section) => section.entries.length);
  return { top: present(top), details: present(details), sections };
}

/** An entry's name as it leads into its text. */
export const leadIn = (name) => name.trim().replace(/([^.:!?])$/, '$1.');
