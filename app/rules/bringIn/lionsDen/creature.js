import { ABILITIES } from '../../abilities';
import { capitalised, noted } from '../../text';
import { rechargeText, withLimit } from '../records/sections';
import { bonusText, plainToMarkdown, SIZES } from '../records/wording';
import { asInteger, lookUp, paragraphs } from '../values';
import { addSpellcasting } from './spellcasting';
import { childrenOf, fieldsOf } from './xml';

const SKILLS = (
  'Acrobatics,Animal Handling,Arcana,Athletics,Deception,History,Insight,Intimidation,Investigation,' +
  'Medicine,Nature,Perception,Performance,Persuasion,Religion,Sleight of Hand,Stealth,Survival'
).split(',');
/** One bit each, lowest first. */
const ENVIRONMENTS = 'arctic coast desert forest grassland hill mountain swamp underdark water urban'.split(
  ' ',
);
const CODED_RATINGS = { 0: '1/2', '-1': '1/4', '-2': '1/8', '-3': '0', '-4': '' };
const SECTION_OF = { trait: 'traits', action: 'actions', bonus: 'bonusActions', reaction: 'reactions' };
const RESTS = { SHORT: 'Recharges after a Short or Long Rest', LONG: 'Recharges after a Long Rest' };

function limitOf({ recharge, charges }) {
  if (!recharge) return '';
  const code = recharge.toUpperCase();
  if (/^D?[4-6]$/.test(code)) return rechargeText(Number(code.at(-1)));
  if (code === '1') return `${asInteger(charges) ?? 1}/Day`;
  const [, uses, period] = /^(\d+)\/([A-Z]+)$/.exec(code) ?? [];
  return uses ? `${uses}/${capitalised(period.toLowerCase())}` : (lookUp(RESTS, code) ?? '');
}

function readSections(element) {
  const sections = {
    traits: [],
    actions: [],
    bonusActions: [],
    reactions: [],
    legendary: [],
    lair: [],
    mythic: [],
  };
  // Lair and mythic actions follow the legendary ones, after an entry that serves as their heading.
  let legendaryPart = 'legendary';
  for (const child of element.children) {
    if (child.children.length === 0) continue;
    let section = lookUp(SECTION_OF, child.name);
    if (!section && child.name !== 'legendary') continue;
    const entry = fieldsOf(child);
    const name = entry.name ?? '';
    if (!section) {
      if (/^mythic actions?\b/i.test(name)) legendaryPart = 'mythic';
      else if (/^(?:lair actions?|regional effects)\b/i.test(name) && !child.category) legendaryPart = 'lair';
      section = child.category === 'lair' ? 'lair' : legendaryPart;
    }
    sections[section].push({ name: withLimit(name, limitOf(entry)), text: entry.text ?? '' });
  }
  return sections;
}

/** A compendium writes a creature as it is printed. */
const printedFigures = (fields) => ({
  size: fields.size,
  ac: fields.ac,
  hp: fields.hp?.replace(/^-?\d+\/(?=\d)/, ''),
  cr: fields.cr,
  abilities: fields,
  saves: fields.save?.replaceAll('\n', ', '),
  skills: fields.skill?.replaceAll('\n', ', '),
  passive: fields.passive,
  habitats: fields.environment,
});

/** A campaign writes numeric codes, and leaves out each value that is the app's default. */
function codedFigures(fields, element) {
  const bonuses = (tag, key, names) =>
    childrenOf(element, tag)
      .map((child) => {
        const bonus = fieldsOf(child);
        return child.text || bonusText(names[asInteger(bonus[key]) ?? 0], bonus.modifier ?? 0);
      })
      .join(', ');
  const scores = (fields.abilities ?? '').split(',');
  const bits = asInteger(fields.environment);
  return {
    size: SIZES[asInteger(fields.size ?? 2)] ?? fields.size,
    ac: noted(fields.ac ?? '10', fields.armor),
    hp: noted(fields.hpmax ?? '1', fields.hd),
    cr: lookUp(CODED_RATINGS, fields.cr) ?? fields.cr ?? '1',
    abilities: Object.fromEntries(ABILITIES.map((key, at) => [key, scores[at] || fields[key]])),
    saves: bonuses('savingthrow', 'ability', ABILITIES),
    skills: bonuses('skill', 'id', SKILLS),
    passive: fields.passive ?? '10',
    habitats: bits === null ? fields.environment : ENVIRONMENTS.filter((_, bit) => bits & (1 << bit)).join(),
  };
}

/** A `monster`, `npc` or `pc` element as the stat block that `monsterFinding` takes. */
export function readCreature(element, spellLevelOf) {
  const fields = fieldsOf(element);
  const sections = readSections(element);
  const { doubts, remark } = addSpellcasting(sections, element, fields, spellLevelOf);
  // Older files put the book after the type: "humanoid (elf, drow), monster manual".
  const [, type = fields.type, book] = /^([^(),]*(?:\([^()]*\))?),\s*([^()]+)$/.exec(fields.type ?? '') ?? [];
  const coded = 'abilities' in fields || 'hpmax' in fields;
  return Object.assign(coded ? codedFigures(fields, element) : printedFigures(fields), {
    name: fields.name,
    type,
    alignment: fields.alignment,
    speed: fields.speed,
    initBonus: fields.init,
    senses: fields.senses,
    languages: fields.languages,
    resistances: fields.resist,
    immunities: fields.immune,
    vulnerabilities: fields.vulnerable,
    conditionImmunities: fields.conditionimmune,
    sections,
    doubts,
    description: plainToMarkdown(
      paragraphs(fields.description, fields.text, remark, book && `Source: ${book}`),
    ),
  });
}
