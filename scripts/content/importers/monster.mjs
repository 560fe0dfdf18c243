import { foldHabitats } from '../habitats.mjs';
import { oneLine, plainText, titleCase } from '../text/plain.mjs';
import { ABILITIES, CONDITIONS, CR_BANDS, DAMAGE_TYPES, SECTIONS } from '../vocabulary.mjs';
import { identity } from './identity.mjs';

const FRACTIONS = { 0.125: '1/8', 0.25: '1/4', 0.5: '1/2' };

export const xpForCr = (cr) => CR_BANDS.find((band) => band.cr === cr)?.xp;
export const modifier = (score) => Math.floor((score - 10) / 2);
const signed = (number) => (number < 0 ? `${number}` : `+${number}`);

/** `{ str: pick('strength', 'str'), … }` */
export const byAbility = (pick) =>
  Object.fromEntries(Object.entries(ABILITIES).map(([key, name]) => [key, pick(name, key)]));

/** `{ dex: 6, sleight_of_hand: 3, con: null }` as "Dex +6, Sleight of Hand +3". */
export const bonusList = (bonuses) =>
  Object.entries(bonuses)
    .filter(([, bonus]) => Number.isInteger(bonus))
    .map(([name, bonus]) => `${titleCase(name.replaceAll('_', ' '))} ${signed(bonus)}`)
    .join(', ');

export function speedLine({ walk, hover, notes, ...modes }) {
  const others = ['burrow', 'climb', 'fly', 'swim']
    .filter((mode) => modes[mode])
    .map((mode) => `${mode} ${modes[mode]} ft.${mode === 'fly' && hover ? ' (hover)' : ''}`);
  return [`${walk ?? 0} ft.`, ...others].join(', ') + (notes ? ` (${notes})` : '');
}

const PHYSICAL = '(?:bludgeoning|piercing|slashing)';
const CONDITIONAL_CLAUSE = new RegExp(
  `(?<=\\w)(?<!${PHYSICAL}), (?=${PHYSICAL}(?:,? (?:and )?${PHYSICAL})* (?:damage )?from )`,
);
const DEFENCE_WORD = new RegExp(`\\b(${[...DAMAGE_TYPES, ...CONDITIONS].join('|')})\\b`, 'gi');
const MISSPELLED = {
  exhausted: 'exhaustion',
  fatigued: 'fatigue',
  lighting: 'lightning',
  nomagical: 'nonmagical',
  piericing: 'piercing',
};

/** "cold, fire; bludgeoning from nonmagical attacks": a clause with a condition follows a semicolon. */
const defenceList = (text) =>
  oneLine(text)
    .replace(/\w+/g, (word) => MISSPELLED[word] ?? word)
    .replace(DEFENCE_WORD, (word) => word.toLowerCase())
    .replace(new RegExp(`(${CONDITIONS.join('|')}) (?=${CONDITIONS.join('|')})`), '$1, ')
    .replace(CONDITIONAL_CLAUSE, '; ')
    .replace(/[;,]$/, '');

/** Passive Perception comes last, after a comma. */
function senseList(text) {
  const line = oneLine(text).replace(/(\d) ?ft\b\.?/g, '$1 ft.');
  const [passive = '', score] = line.match(/[,;]? ?passive Perception (\d+(?: \(.*?\))?)[,;]? ?/i) ?? [];
  return [line.replace(passive, ''), score && `passive Perception ${score}`].filter(Boolean).join(', ');
}

const entryName = (name) =>
  oneLine(name)
    .replace(/\.$/, '')
    .replace(/Recharges? (\d) ?[-–] ?6/, 'Recharge $1–6')
    .replace(/(\d)\/ ?day/i, '$1/Day');

/** An entry that announces a list is followed by it. If it ends its section, the export lost the list. */
const entry = ({ name, text }, at, section) => ({
  name: entryName(name),
  text: plainText(text).replace(/:$/, at === section.length - 1 ? ': (missing in the source)' : ':'),
});

/** A book that states no number, as SRD 5.2's files do not, means three. */
function legendaryUses(intro) {
  const [, count = 3] = intro.match(/(\d|one) legendary action/i) ?? [];
  return count === 'one' ? 1 : Number(count);
}

/** In SRD 5.2, a creature with more Legendary Resistance in its lair has one more legendary action there too. */
function standardIntro(uses, { traits }) {
  const inLair = traits.some(({ name }) => /^Legendary Resistance.* in Lair/.test(name));
  return (
    `Legendary action uses: ${uses}${inLair ? ` (${uses + 1} in Lair)` : ''}. It can take one of these right ` +
    "after another creature's turn, and gets all its uses back when its own turn starts."
  );
}

/** Every importer's draft passes through here, so that all sources share one shape and one spelling. */
export function finishMonster(source, draft) {
  const cr = FRACTIONS[Number(draft.cr)] ?? String(draft.cr).replace(/\.0+$/, '');
  const sections = Object.fromEntries(SECTIONS.map((key) => [key, (draft.sections[key] ?? []).map(entry)]));
  const intro = plainText(draft.legendaryIntro);
  const uses = sections.legendary.length && legendaryUses(intro);
  const legendaryIntro = uses ? intro || standardIntro(uses, sections) : '';
  const swarm = /^Swarm of | Swarm$/.test(draft.name) ? 'swarm' : '';
  return {
    ...identity(source, draft.name),
    cr,
    xp: xpForCr(cr),
    size: titleCase(draft.size),
    type: draft.type.toLowerCase(),
    subtype: oneLine(draft.subtype).toLowerCase() || swarm,
    alignment: oneLine(draft.alignment)
      .toLowerCase()
      .replace(/^any (good|evil)$/, '$& alignment'),
    habitats: foldHabitats(draft.environments),
    ac: draft.ac,
    acNote: oneLine(draft.acNote).replace(/^in \w+ form/, `${draft.ac} $&`),
    hp: draft.hp,
    hpDice: oneLine(draft.hpDice).replace(/ ?([+-]) ?/, ' $1 '),
    initBonus: draft.initBonus ?? modifier(draft.abilities.dex),
    speed: draft.speed,
    abilities: draft.abilities,
    saves: draft.saves,
    skills: draft.skills,
    senses: senseList(draft.senses),
    languages: oneLine(draft.languages),
    resistances: defenceList(draft.resistances),
    immunities: defenceList(draft.immunities),
    vulnerabilities: defenceList(draft.vulnerabilities),
    conditionImmunities: defenceList(draft.conditionImmunities),
    gear: oneLine(draft.gear),
    legendaryUses: uses,
    legendaryIntro,
    strongerInLair: legendaryIntro.includes(' in Lair)'),
    sections,
  };
}
