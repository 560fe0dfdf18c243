import terms from '../../terms.json';
import { capitalised } from '../../text';
import { asInteger, asText, joined, lookUp } from '../values';

// The wording of the SRDs, which is what a fight reads.

const SIZE = '(?:tiny|small|medium|large|huge|gargantuan)';
const KIND_LINE = new RegExp(
  `^(${SIZE}(?: (?:or|to) (?:${SIZE}|smaller|larger))?)(?:[- ]sized?)?\\b[ ,]*`,
  'i',
);
const SIZE_LETTERS = { T: 'Tiny', S: 'Small', M: 'Medium', L: 'Large', H: 'Huge', G: 'Gargantuan' };
const ALIGNMENT = /\b(?:lawful|chaotic|neutral|unaligned|alignment|good|evil|any)\b/i;

export const SIZES = Object.values(SIZE_LETTERS);

export const sizeName = (size) =>
  lookUp(SIZE_LETTERS, size.toUpperCase()) ??
  size.toLowerCase().replace(new RegExp(`\\b${SIZE}\\b`, 'g'), capitalised);

export const startsWithSize = (line) => KIND_LINE.test(line);

/** "Small humanoid (goblinoid, shaman), neutral evil" as `{ size, type, alignment }`. Any part may be absent. */
export function readKindLine(line) {
  const [opening = '', size = ''] = KIND_LINE.exec(line) ?? [];
  const rest = line.slice(opening.length);
  const comma = rest.replace(/\([^()]*\)/g, (tags) => ' '.repeat(tags.length)).indexOf(',');
  if (comma < 0 || !(size || ALIGNMENT.test(rest))) return { size, type: rest, alignment: '' };
  return { size, type: rest.slice(0, comma).trim(), alignment: rest.slice(comma + 1).trim() };
}

const EDITION_MARK = / ?[[(](?:5\.5e|2024)[\])]/g;

/** Lion's Den files mark the names of the 2024 revision with "[5.5e]". */
export const withoutEditionMark = (text) => text.replace(EDITION_MARK, '');

export const markedEdition = (name) => (withoutEditionMark(name) === name ? null : '2024');

const withSign = (number) => (number < 0 ? String(number) : `+${number}`);

/** "Stealth +4", or the value as it is where that is no plain number. */
export function bonusText(name, value) {
  const plain = /^[+−-]?\d+$/.test(asText(value));
  return joined([name, plain ? withSign(asInteger(value)) : asText(value)], ' ');
}

/** Gives each bonus its sign: "Stealth 4" is "Stealth +4". */
export const signedBonuses = (text) => text.replace(/([a-z]) (?=\d+ ?(?:,|$))/gi, '$1 +');

const ABILITY_NAME = new RegExp(`\\b(?:${Object.entries(terms.abilities).flat().join('|')})\\b`, 'gi');

export const shortAbilityNames = (text) =>
  text.replace(ABILITY_NAME, (name) => capitalised(name.slice(0, 3).toLowerCase()));

const ORDINALS = ['', '1st', '2nd', '3rd'];

export const ordinal = (level) => ORDINALS[level] ?? `${level}th`;

/** "• 1st level (4 slots): shield, sleep" */
export function spellLevelLine(level, slots, names) {
  const count = slots ? ` (${slots} ${slots === 1 ? 'slot' : 'slots'})` : '';
  return `• ${level === 0 ? 'Cantrips (at will)' : `${ordinal(level)} level${count}`}: ${names}`.trim();
}

/** What a line of a spell list starts with, as the source of a pattern. */
export const SPELL_LIST_LABEL =
  '(?:at[ -]will|[a-z]{5,7} level \\(\\w{1,5} slots?\\)|' +
  'cantrips?(?: \\([^()]{1,20}\\))?|\\d ?/ ?(?:day|(?:short |long )?rest)(?: each)?|' +
  '(?:\\d(?:st|nd|rd|th) ?[-–] ?)?\\d(?:st|nd|rd|th)[ -]level(?: \\([^()]{1,30}\\))?) ?:';

/** Plain text, with a paragraph a line and tables as "a | b", as Markdown. */
export function plainToMarkdown(text) {
  let markdown = '';
  let previous = '';
  const lines = text.split('\n');
  lines.forEach((typed, at) => {
    // An indented line would be read as code.
    let line = typed.trim();
    let kind = line && 'paragraph';
    if (line.includes(' | ') && (previous === 'row' || lines[at + 1]?.includes(' | '))) {
      kind = 'row';
      const rule = previous === 'row' ? '' : `\n|${' --- |'.repeat(line.split(' | ').length)}`;
      if (line[0] !== '|') line = `| ${line} |${rule}`;
    } else if (line[0] === '|') {
      kind = 'row';
    } else if (line[0] === '•' || line.startsWith('- ')) {
      kind = 'bullet';
      line = `- ${line.slice(1).trimStart()}`;
    }
    if (line) markdown += (markdown && (kind === previous && kind !== 'paragraph' ? '\n' : '\n\n')) + line;
    previous = kind;
  });
  return markdown;
}
