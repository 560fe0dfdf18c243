import { isObject } from '../../equal';
import { proficiencyBonus } from '../../statblock/layout';
import { abilityModifier } from '../../statblock/rollable';
import { capitalised } from '../../text';
import { readRating } from '../records/figures';
import { monsterFinding } from '../records/monster';
import { bonusText, sizeName } from '../records/wording';
import { asInteger, asList, asObject, asText, joined, lookUp, paragraphs } from '../values';
import { entriesMarkdown, entriesText, plainText } from './entries';
import { readSpellcasting } from './spellcasting';

const ALIGNMENTS = {
  L: 'lawful',
  N: 'neutral',
  NX: 'neutral',
  NY: 'neutral',
  C: 'chaotic',
  G: 'good',
  E: 'evil',
  U: 'unaligned',
  A: 'any alignment',
};
const MOVEMENTS = ['walk', 'burrow', 'climb', 'fly', 'swim'];

const plainList = (values, separator = ', ') => joined(asList(values).map(plainText), separator);

function typeText(type) {
  if (!isObject(type)) return plainText(type);
  const kind = plainList(asObject(type.type).choose ?? type.type, ' or ');
  const tags = asList(type.tags).map((tag) => (isObject(tag) ? plainList([tag.prefix, tag.tag], ' ') : tag));
  const note = plainList([type.swarmSize && 'swarm', ...tags]);
  return note ? `${kind} (${note})` : kind;
}

function alignmentText(alignment) {
  const parts = asList(alignment);
  if (parts.some(isObject)) {
    return plainList(
      parts.map((part) => asObject(part).special ?? alignmentText(asObject(part).alignment)),
      ' or ',
    );
  }
  const words = parts.map((code) => lookUp(ALIGNMENTS, asText(code)) ?? asText(code));
  if (words.length <= 2) return [...new Set(words)].join(' ');
  // A longer list names every value that is allowed.
  const [absent] = ['lawful', 'chaotic', 'good', 'evil'].filter((word) => !words.includes(word));
  const opposite = { lawful: 'chaotic', chaotic: 'lawful', good: 'evil', evil: 'good' }[absent];
  return joined(['any', absent && (words.length === 4 ? opposite : `non-${absent}`), 'alignment'], ' ');
}

function armourText(ac) {
  const [first, ...others] = asList(ac).map((each) => (isObject(each) ? each : { ac: each }));
  if (!first || first.special) return plainText(first?.special);
  const describe = (each, figure) =>
    plainList([figure, plainList(each.from), each.condition, each.special], ' ');
  const note = joined([describe(first), ...others.map((each) => describe(each, each.ac))], '; ');
  return joined([plainText(first.ac), note && `(${note})`], ' ');
}

function hitPointsText(hp) {
  if (!isObject(hp)) return plainText(hp);
  const formula = plainText(hp.formula);
  return plainText(hp.special) || joined([asText(hp.average), formula && `(${formula})`], ' ');
}

function speedText(speed) {
  if (!isObject(speed)) return typeof speed === 'number' ? `${speed} ft.` : plainText(speed);
  const parts = MOVEMENTS.map((mode) => {
    const given = speed[mode] === true ? speed.walk : speed[mode];
    const feet = asText(asObject(given).number ?? given);
    return feet && plainList([mode, `${feet} ft.`, asObject(given).condition], ' ');
  });
  return joined(parts, ', ');
}

const bonusesText = (bonuses) =>
  Object.entries(asObject(bonuses))
    .filter(([, value]) => asText(value))
    .map(([name, value]) => bonusText(name.replace(/\b(?!of\b)[a-z]+/g, capitalised), plainText(value)))
    .join(', ');

/** The plain names make one clause, and each group with a note makes its own. */
function defencesText(list, key) {
  const groups = asList(list).filter(isObject);
  const clauses = groups.map((group) =>
    plainList([group.special, defencesText(group[key], key), group.preNote, group.note], ' '),
  );
  return joined([plainList(list), ...clauses], '; ');
}

function initiativeOf({ initiative, dex }, cr) {
  if (!isObject(initiative)) return initiative;
  if (initiative.initiative !== undefined) return initiative.initiative;
  const proficiency = (asInteger(initiative.proficiency) ?? 0) * proficiencyBonus(readRating(cr) ?? '0');
  return abilityModifier(asInteger(dex) ?? 10) + proficiency;
}

const entriesOf = (list) =>
  asList(list).map((entry) => ({
    name: plainText(asObject(entry).name),
    text: entriesText(isObject(entry) ? { ...entry, name: '' } : entry),
  }));

const titled = (name, entries) => (entriesText(entries) ? [{ name, text: entriesText(entries) }] : []);

function legendaryIntro({ legendaryActions, legendaryActionsLair, legendaryHeader }) {
  const [uses, inLair] = [legendaryActions, legendaryActionsLair].map(asInteger);
  const count = (uses || inLair) && `Uses: ${uses ?? 3}${inLair ? ` (${inLair} in Lair)` : ''}.`;
  return titled('', [count || '', legendaryHeader]);
}

function sectionsOf(monster, lair) {
  const gear = asList(monster.gear).map((each) => asText(asObject(each).item ?? each).split('|')[0]);
  const sections = {
    traits: [...titled('Gear', plainList(gear)), ...entriesOf(monster.trait)],
    actions: [...titled('', monster.actionHeader), ...entriesOf(monster.action)],
    bonusActions: entriesOf(monster.bonus),
    reactions: [...titled('', monster.reactionHeader), ...entriesOf(monster.reaction)],
    legendary: [...legendaryIntro(monster), ...entriesOf(monster.legendary)],
    lair: [...titled('Lair Actions', lair.lairActions), ...titled('Regional Effects', lair.regionalEffects)],
    mythic: [...titled('Mythic Actions', monster.mythicHeader), ...entriesOf(monster.mythic)],
  };
  for (const casting of asList(monster.spellcasting)) {
    const entry = readSpellcasting(asObject(casting));
    sections[entry.section].push(entry);
  }
  return sections;
}

/** `lair` and `fluff` are the records that the file keeps for this monster in lists of their own. */
export function readMonster(monster, { lair, fluff, doubts }) {
  const cr = asObject(monster.cr).cr ?? monster.cr;
  const otherRatings = ['lair', 'coven'].map((key) => {
    const rating = asText(asObject(monster.cr)[key]);
    return rating && `CR ${rating} in its ${key}.`;
  });
  return monsterFinding({
    name: plainText(monster.name),
    size: plainList(
      asList(monster.size)
        .map((size) => sizeName(asText(size)))
        .reverse(),
      ' or ',
    ),
    type: typeText(monster.type),
    alignment: plainList([monster.alignmentPrefix, alignmentText(monster.alignment)], ' '),
    ac: armourText(monster.ac),
    hp: hitPointsText(monster.hp),
    speed: speedText(monster.speed),
    abilities: monster,
    initBonus: initiativeOf(monster, cr),
    saves: bonusesText(monster.save),
    skills: bonusesText(monster.skill),
    senses: plainList(monster.senses),
    passive: monster.passive,
    languages: plainList(monster.languages),
    resistances: defencesText(monster.resist, 'resist'),
    immunities: defencesText(monster.immune, 'immune'),
    vulnerabilities: defencesText(monster.vulnerable, 'vulnerable'),
    conditionImmunities: defencesText(monster.conditionImmune, 'conditionImmune'),
    cr,
    habitats: plainList(monster.environment),
    sections: sectionsOf(monster, asObject(lair)),
    description: paragraphs(
      entriesMarkdown(asObject(monster.fluff).entries ?? asObject(fluff).entries),
      entriesMarkdown(monster.variant),
      ...otherRatings,
    ),
    doubts,
  });
}
