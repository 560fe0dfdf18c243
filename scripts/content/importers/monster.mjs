import CR_BANDS from '../crBands.cjs';
import { oneLine, plainText, slug, titleCase } from '../text/plain.mjs';
import { ABILITIES, SECTIONS } from '../vocabulary.mjs';

const FRACTIONS = { 0.125: '1/8', 0.25: '1/4', 0.5: '1/2' };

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

export const identity = (source, name) => ({
  id: `${source}:${slug(name)}`,
  name: oneLine(name),
  edition: source === 'srd-2024' ? '2024' : '2014',
  source,
  counterpartId: null,
});

const entry = ({ name, text }) => ({ name: plainText(name), text: plainText(text) });

/** Every importer's draft passes through here, so that all sources share one shape and one spelling. */
export function finishMonster(source, draft) {
  const cr = FRACTIONS[Number(draft.cr)] ?? String(draft.cr).replace(/\.0+$/, '');
  const sections = Object.fromEntries(SECTIONS.map((key) => [key, (draft.sections[key] ?? []).map(entry)]));
  return {
    ...identity(source, draft.name),
    cr,
    xp: CR_BANDS.find((band) => band.cr === cr)?.xp,
    size: titleCase(draft.size),
    type: draft.type.toLowerCase(),
    subtype: oneLine(draft.subtype).toLowerCase(),
    alignment: oneLine(draft.alignment).toLowerCase(),
    habitats: [],
    ac: draft.ac,
    acNote: oneLine(draft.acNote),
    hp: draft.hp,
    hpDice: oneLine(draft.hpDice).replace(/ ?([+-]) ?/, ' $1 '),
    initBonus: draft.initBonus ?? modifier(draft.abilities.dex),
    speed: draft.speed,
    abilities: draft.abilities,
    saves: draft.saves,
    skills: draft.skills,
    senses: oneLine(draft.senses),
    languages: oneLine(draft.languages),
    resistances: oneLine(draft.resistances).toLowerCase(),
    immunities: oneLine(draft.immunities).toLowerCase(),
    vulnerabilities: oneLine(draft.vulnerabilities).toLowerCase(),
    conditionImmunities: oneLine(draft.conditionImmunities).toLowerCase(),
    gear: oneLine(draft.gear),
    legendaryUses: sections.legendary.length ? 3 : 0,
    legendaryIntro: plainText(draft.legendaryIntro),
    sections,
  };
}
