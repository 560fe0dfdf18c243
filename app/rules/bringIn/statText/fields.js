import { CONDITIONS } from '../../reference/conditionText';
import { joined } from '../values';
import { takeAbilities } from './abilities';
import { unwrap } from './lines';

/** Each line's label in either layout, as the source of a pattern. */
const LABELS = {
  ac: 'armou?r class|ac',
  hp: 'hit points|hp',
  initBonus: 'initiative(?: bonus)?',
  speed: 'speed',
  saves: 'saving throws?|saves',
  skills: 'skills?',
  vulnerabilities: '(?:damage )?vulnerabilit(?:y|ies)',
  resistances: '(?:damage )?resistances?',
  conditionImmunities: 'condition immunit(?:y|ies)',
  immunities: '(?:damage )?immunit(?:y|ies)',
  gear: 'gear',
  senses: 'senses',
  languages: 'languages?',
  cr: 'challenge(?: rating)?|cr',
  proficiency: 'proficiency(?: bonus)?',
  habitats: 'habitat|environment',
};
const KEYS = Object.keys(LABELS);
const ANY_LABEL = `\\b(?:${KEYS.map((key) => `(${LABELS[key]})`).join('|')})(?![a-z])[.:]?`;
const LABEL_ANYWHERE = new RegExp(`\\([^()]*\\)|${ANY_LABEL}`, 'gi');
const LABEL_AT_START = new RegExp(`^${ANY_LABEL}`, 'i');
/** These hold one figure, so a further line is not part of them unless a bracket is still open. */
const FIGURES = ['hp', 'initBonus', 'cr', 'proficiency'];
const CONDITION = new RegExp(`^\\s*(?:${CONDITIONS.join('|')})\\b`, 'i');

/** Some PDFs put a space after each 1: "Armor Class 1 6", "1 0d8", "1 9 (+4)". */
const SPLIT_NUMBER = /(?<![\d/])(1) (?=\d(?:d\d| ?[()]|$))/gm;

const keyOf = (match) => KEYS.find((_, at) => match[at + 1]);

/** The key of the field that a line opens, if any. */
export function labelOf(text) {
  const match = LABEL_AT_START.exec(text);
  return match ? keyOf(match) : undefined;
}

/** The keys of the fields that a line opens or holds. */
export const labelsIn = (text) => [...text.matchAll(LABEL_ANYWHERE)].map(keyOf);

/** The 2024 layout lists damage types and conditions on one line, and either may be missing. */
function splitImmunities({ immunities = '', conditionImmunities }) {
  const clauses = immunities.split(';').map((clause) => clause.trim());
  return {
    immunities: clauses.filter((clause) => !CONDITION.test(clause)).join('; '),
    conditionImmunities: joined(
      [conditionImmunities, ...clauses.filter((clause) => CONDITION.test(clause))],
      ', ',
    ),
  };
}

function continues(key, value, text) {
  if (!value || value.lastIndexOf('(') > value.lastIndexOf(')') || text[0] === '(') return true;
  return !FIGURES.includes(key) && !/^[A-Z][\w ]{0,24}:/.test(text);
}

/**
 * The top of a stat block, from its AC to its first trait, as the fields that `monsterFinding` takes.
 * Several fields can share a line, in any order, and one can wrap over several.
 */
export function readFields(lines) {
  // A line with a bold label of its own never continues the one above.
  const text = lines.map((line) => (line.lead ? `\n${line.text}` : line.text)).join('\n');
  const { abilities, saves, doubts, rest } = takeAbilities(text.replace(SPLIT_NUMBER, '$1'));
  const fields = {};
  const unread = [];
  let current = null;

  function addText(typed, startsLine) {
    const piece = typed.replaceAll('|', ' ').trim();
    if (!piece) return;
    if (startsLine && current && !continues(current, fields[current], piece)) current = null;
    if (current) fields[current] = unwrap(fields[current], piece);
    else unread.push(piece);
  }

  for (const line of rest.split('\n')) {
    if (!line) current = null;
    let from = 0;
    for (const match of line.matchAll(LABEL_ANYWHERE)) {
      const key = keyOf(match);
      // In the middle of a line, or of a list that wraps, a word in lower case is no label: "all languages".
      const isLabel =
        /^[A-Z]/.test(match[0]) || (match.index === 0 && !/[a-z,]$/.test(fields[current] ?? ''));
      const repeatsList = match.index === 0 && key !== 'ac' && !FIGURES.includes(key);
      if (!key || !isLabel || (key in fields && !repeatsList)) continue;
      addText(line.slice(from, match.index), from === 0);
      [current, fields[key], from] = [
        key,
        fields[key] ? `${fields[key]},` : '',
        match.index + match[0].length,
      ];
    }
    addText(line.slice(from), from === 0);
  }
  return { ...fields, ...splitImmunities(fields), abilities, saves: fields.saves ?? saves, unread, doubts };
}
