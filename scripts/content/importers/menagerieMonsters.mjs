// The Monstrous Menagerie's export lost commas and apostrophes, and made an entry of every paragraph,
// with its first sentence for a name.
import { ENDS_IN_LORE } from '../facts/corrections.mjs';
import { v1Monster } from './v1Monsters.mjs';

const CONNECTOR = /^(a|and|at|by|for|from|in|into|of|on|or|the|to|with)$/;
const COMMON_OWNERS = ['attacker', 'beast', 'creature', 'enemy', 'original', 'spell', 'target', 'weapon'];
/** After "the targets", one of these shows a plural and not a possessive. */
const AFTER_PLURAL =
  'and|appear|are|aren|as|at|can|do|don|for|from|have|in|is|it|make|must|of|on|or|take|that|the|they|to|with|within';
const SPELL_GROUP = String.raw`(?:At will|Cantrips|\d/day|\d\w\w-level \()`;

function isSentence(name) {
  const words = name.replace(/ \(.*/, '').split(' ');
  const hasProse = words.some((word) => /^[a-z]/.test(word) && !CONNECTOR.test(word));
  return /^\d+$/.test(name) || (hasProse && (words.length > 4 || /^(As|The) /.test(name)));
}

function punctuator(monsterName) {
  const owners = [...COMMON_OWNERS, ...monsterName.toLowerCase().match(/[a-z]+/g)].join('|');
  const possessive = new RegExp(
    String.raw`\b((?:[Tt]he|[Aa]n?|another|[Ee]ach) (?:(?:${owners}) (?!targets))?(?:${owners}))s(?= (?!(?:${AFTER_PLURAL})\b)\w)`,
    'g',
  );
  return (text) =>
    text
      .replace(/(?<=[^\s,:.]) {2}(?=\S)|(?<=\.) {2}(?=[a-z\d])/g, ', ')
      .replace(/\b(does|do|is|has|are)nt\b/g, "$1n't")
      .replace(/\bcant\b/g, "can't")
      .replace(possessive, "$1's");
}

/** In a spell list every comma became a line break, or the line breaks were lost. */
const mendSpellList = (text) =>
  text
    .replace(/(?<![:.])\n /g, ', ')
    .replace(new RegExp(`,? (?=${SPELL_GROUP})`, 'gi'), '\n')
    .replace(/:(?=[a-z])/g, ': ');

function mendEntry({ name, text }) {
  const [, label, attack] = name.match(/^(.+?) ((?:Melee|Ranged) Weapon Attack:.*)/) ?? [];
  if (attack) return { name: label, text: `${attack}.${text}` };
  if (isSentence(name)) return { name: '', text: `${name}. ${text}` };
  return {
    // A name was cut at its first comma, so the rest of a bracket is lost.
    name: /\([^)]*$/.test(name) ? `${name}, …)` : name,
    text: /Spellcasting/.test(name) ? mendSpellList(text) : text,
  };
}

function joinParagraphs(entries) {
  const joined = [];
  for (const entry of entries) {
    if (entry.name || !joined.length) joined.push(entry);
    else joined.at(-1).text += `\n${entry.text}`;
  }
  return joined;
}

export function menagerieMonster(row) {
  const draft = v1Monster(row);
  const punctuate = punctuator(row.name);
  const sections = {};
  for (const [section, entries] of Object.entries(draft.sections)) {
    const kept = ENDS_IN_LORE[row.name] === section ? entries.slice(0, -1) : entries;
    sections[section] = joinParagraphs(
      kept.map(mendEntry).map(({ name, text }) => ({ name, text: punctuate(text) })),
    );
  }
  const intro = sections.legendary[0]?.name === '' ? sections.legendary.shift().text : '';
  return {
    ...draft,
    ...(row.size === 'Titanic' && { size: 'Gargantuan', subtype: 'titanic' }),
    languages: punctuate(row.languages),
    legendaryIntro: intro,
    sections,
  };
}
