import { AREAS_FROM_SELF, PALADIN_SPELLS, PARAGRAPH_ENDS, SUBCLASS_ONLY } from '../facts/spells2014.mjs';
import { cleanMarkdown, splitAtHeadings } from '../text/markdown.mjs';
import { oneLine, titleCase } from '../text/plain.mjs';
import { ABILITIES } from '../vocabulary.mjs';
import { identity } from './identity.mjs';

const ABILITY_ROLL = new RegExp(`\\b(${Object.values(ABILITIES).join('|')})(?= (?:saving|check))`, 'g');
const SENTENCE_GAP = /(?<=[.:]|\.["”)])\s+/g;
const RUN_ON_FROM_LIST = /^(- [^.\n]*[a-z]) (?=(?:An?|The|For) )/gm;
const CANTRIP_SCALING = /\n\n(?=.*\b5th level.*\b17th level.*$)/;

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

const spellText = (text) =>
  cleanMarkdown(text?.replace(/(?<= an?|takes \d+d\d+) *\n+/g, ' '))
    .replace(ABILITY_ROLL, capitalised)
    .replace(/\bDM\b/g, 'GM')
    .replace(/(?<=\dd) (?=\d)|(?<=\d-)-+(?=foot)/g, '');

/** Every importer's draft passes through here, so that all sources share one shape and one spelling. */
export function finishSpell(source, draft) {
  const time = oneLine(draft.duration).replace(/^(concentration,? )?(up to )?/i, '');
  const [description, scaling = ''] = spellText(draft.description).split(CANTRIP_SCALING);
  return {
    ...identity(source, draft.name),
    level: Number(draft.level),
    school: titleCase(draft.school),
    castingTime: oneLine(draft.castingTime),
    range: oneLine(draft.range),
    components: oneLine(draft.components),
    duration: draft.concentration ? `Concentration, up to ${time}` : capitalised(time),
    concentration: Boolean(draft.concentration),
    ritual: Boolean(draft.ritual),
    classes: [...draft.classes].sort(),
    description,
    higherLevel: spellText(draft.higherLevel) || scaling,
  };
}

/** "V, S, M (a feather)" */
function componentLine({ verbal, somatic, material, materials }) {
  const note = oneLine(materials)
    .replace(/\.$/, '')
    .replace(/^./, (letter) => letter.toLowerCase());
  return [verbal && 'V', somatic && 'S', material && (note ? `M (${note})` : 'M')].filter(Boolean).join(', ');
}

function withParagraphs({ name, desc }) {
  const ends = PARAGRAPH_ENDS.get(name) ?? [];
  let sentence = 0;
  return desc
    .trim()
    .replace(SENTENCE_GAP, (gap) => (ends.includes((sentence += 1)) ? '\n\n' : gap))
    .replace(/(?<=[a-z)])\n\n (?=\*\*)/g, '.\n\n')
    .replace(RUN_ON_FROM_LIST, '$1\n\n');
}

const withArea = (name, range) => (name in AREAS_FROM_SELF ? `${range} (${AREAS_FROM_SELF[name]})` : range);

/** A draft from a row of Open5e's SRD 5.1. Its dice, save and attack fields are often wrong, and are not read. */
export function srd2014Spell(row) {
  const listed = row.classes.map((key) => titleCase(key.replace(/.*_/, '')));
  const time = row.casting_time.replace('-', ' ').replace(/^\d*/, (count) => `${count || 1} `);
  return {
    ...row,
    castingTime: [time, row.reaction_condition].filter(Boolean).join(', '),
    range: withArea(row.name, row.range_text),
    components: componentLine({ ...row, materials: row.material_specified }),
    classes: [
      ...listed.filter((name) => !SUBCLASS_ONLY[name]?.includes(row.name)),
      ...(PALADIN_SPELLS.includes(row.name) ? ['Paladin'] : []),
    ],
    description: withParagraphs(row),
    higherLevel: row.higher_level,
  };
}

export function starterSpell(row) {
  return {
    ...row,
    castingTime: row.casting_time,
    range: withArea(row.name, row.range),
    components: componentLine({
      verbal: row.components_v,
      somatic: row.components_s,
      material: row.components_m,
      materials: row.material_description,
    }),
    classes: JSON.parse(row.classes),
    higherLevel: row.higher_level,
  };
}

const field = (label, name, value = '.*?') => String.raw`\*\*${label}:\*\* (?<${name}>${value})\s*`;
/** A few spells run their fields, or their text, on from the line before. */
const PRINTED_SPELL = new RegExp(
  String.raw`^\*(?:Level (?<level>\d) )?(?<school>\w+)(?: Cantrip)? \((?<classes>.*?)\)\*\s*` +
    field('Casting Time', 'castingTime') +
    field('Range', 'range') +
    field('Components?', 'components') +
    String.raw`(?:\n\w+)?` +
    field('Duration', 'duration', String.raw`.*?(?= [A-Z]|\s*\n)`) +
    String.raw`(?<text>[^]*)`,
);
const HIGHER_LEVEL = /^[*_]+(?:Using a Higher-Level Spell Slot|Cantrip Upgrade)\.[*_]+ (.*(?:\n+[a-z].*)*)/m;

/** The stat blocks of summoned creatures open some entries with unmatched marks. */
const mendLeadIns = (text) => text.replace(/^(> )?\*\*_?\.?([^*_\n]+)_\*\*/gm, '$1**_$2_**');

/** Drafts from SRD 5.2's markdown, which has the paragraphs, tables and casting times that its JSON lost. */
export function srd2024Spells(markdown) {
  return [...splitAtHeadings(markdown.replace(/^### .*/gm, ''), 4)].map(([name, body]) => {
    const { level = 0, classes, text, ...fields } = body.match(PRINTED_SPELL).groups;
    return {
      ...fields,
      name,
      level,
      concentration: /^Concentration/.test(fields.duration),
      ritual: /Ritual/.test(fields.castingTime),
      classes: classes.split(', '),
      description: mendLeadIns(text.replace(HIGHER_LEVEL, '')),
      higherLevel: text.match(HIGHER_LEVEL)?.[1],
    };
  });
}
