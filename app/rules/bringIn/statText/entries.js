import { SPELL_LIST_LABEL } from '../records/wording';
import { endsSentence, unwrap } from './lines';

const SMALL_WORD = /^(?:a|an|and|as|at|by|for|from|in|into|of|on|or|the|to|upon|with|without|&|[–—-])$/;
const NAMED = /^([A-ZÀ-Þ][^.!:;()[\]]{0,60}?)((?: ?[([][^()[\]]{1,120}[)\]]){0,2})([.!:])(?: (.+))?$/;
const ATTACK = /^(?:(?:melee|ranged)\b[a-z ]{0,30} attack|[a-z]+ saving throw:|trigger:)/i;
const STARTS_SENTENCE =
  /^(?:A|After|All|An|Any|As|At|Each|He|Her|His|If|In|It|Its|On|Once|Only|Otherwise|Roll|See|She|That|The|Then|These|They|This|Until|When|While|You)\b/;
/** Labels inside an entry's text, which a wrap can put at the start of a line. */
const NOT_A_NAME =
  /^(?:hit|miss|(?:first |second |subsequent )?failures?|success|trigger|response|dc \d+|(?:temporary )?hit points?)$|^(?:hit|failure) (?:or|by) |saving throw$|^(?:melee|ranged)\b.* attack(?: roll)?$/i;
const SPELL_LINE = new RegExp(`^${SPELL_LIST_LABEL}`, 'i');
const SPELL_LINE_RUN_ON = new RegExp(`([^•\\s]) (?=${SPELL_LIST_LABEL})`, 'gi');
const INTRODUCES_OPTIONS = /(?:\bof the following\b[^.]{0,80}\.|:)$/;

function boldName({ text, lead }) {
  if (!lead || !text.startsWith(lead)) return null;
  // Emphasis can close before a limit or a colon: "**Web** (Recharge 5–6)**.**"
  const [after, limit, stop] = /^( ?\([^()]{1,120}\))?([.:]?) ?/.exec(text.slice(lead.length));
  const rest = text.slice(lead.length + after.length);
  // Lore starts with a bold word that runs on into its sentence.
  if (!stop && !/[.:!]$/.test(lead) && /^[a-z,]/.test(rest)) return null;
  return { name: (lead + (limit ?? '')).replace(/[.:]$/, ''), text: rest, certain: true };
}

function plainName({ text }) {
  const [, name, limit, stop, rest = ''] = NAMED.exec(text) ?? [];
  if (!name) return null;
  const words = name.split(' ');
  const titled = words.length <= 8 && words.every((word) => !/^[a-z]/.test(word) || SMALL_WORD.test(word));
  const attack = ATTACK.test(rest);
  const short = words.length <= 4 && !STARTS_SENTENCE.test(name) && /^[A-Z]/.test(rest);
  if (!titled && !short) return null;
  return {
    name: name + limit + (stop === '!' ? stop : ''),
    text: rest,
    certain: attack && titled && stop !== ':',
  };
}

/** `{ name, text, certain }` if a line looks like the start of a trait or an action. */
export function entryStart(line) {
  if (SPELL_LINE.test(line.text)) return null;
  const start = boldName(line) ?? plainName(line);
  return start && !NOT_A_NAME.test(start.name) && !/^\d/.test(start.name) ? start : null;
}

const wordsOf = (name) => name.replace(/\(.*/, '').match(/\w{4,}/g) ?? [];

/** "Fire Breath" belongs to "Breath Weapons" above it, and each flaw to "…has the following flaws:". */
function isOptionOf(entry, start, line) {
  if (!entry.name || /^(?:lair|regional|mythic)\b/i.test(entry.name)) return false;
  if (line.bullet && !entry.line.bullet) return true;
  if (!entry.options) {
    const word = wordsOf(start.name).find((each) => entry.name.includes(each));
    const introduced = entry.name !== 'Multiattack' && INTRODUCES_OPTIONS.test(entry.text.slice(-100));
    const setLower = word && line.leadMarks.length < entry.line.leadMarks.length;
    if (!introduced && !setLower) return false;
    entry.options = { word, marks: line.leadMarks };
  }
  const { word, marks } = entry.options;
  if (marks !== entry.line.leadMarks) return line.leadMarks === marks;
  return word
    ? start.name.includes(word)
    : !start.name.includes('(') && !/^(?:melee|ranged)/i.test(start.text);
}

function addLine(entry, line, previous, width) {
  // A wrapped line is nearly as long as the longest, so a short one that ends a sentence ends its paragraph.
  const short = previous && previous.text.length + line.text.indexOf(' ') < width * 0.8;
  const apart = line.bullet || SPELL_LINE.test(line.text) || line.text[0] === '|';
  const paragraph = endsSentence(entry.text) && !/^[a-z(]/.test(line.text) && (line.afterGap || short);
  const text = line.bullet ? `• ${line.text}` : line.text;
  entry.text = entry.text && (apart || paragraph) ? `${entry.text}\n${text}` : unwrap(entry.text, text);
}

/** The lines of one section as `{ name, text }` entries. Text before the first name is an entry with none. */
export function readEntries(lines) {
  const entries = [];
  const width = lines.reduce((longest, { text }) => Math.max(longest, text.length), 0);
  const namesAreBold = lines.some(boldName);
  lines.forEach((line, at) => {
    const [entry, previous] = [entries.at(-1), lines[at - 1]];
    const start = line.heading ? { name: line.text, text: '', certain: true } : entryStart(line);
    const lastLine = entry?.text.slice(entry.text.lastIndexOf('\n') + 1).replace('• ', '');
    // The end of a wrapped sentence can look like a name: "The lich uses its / Paralyzing Touch."
    const mayStart =
      !entry ||
      (line.afterGap && Boolean(entry.text)) ||
      endsSentence(entry.text) ||
      (SPELL_LINE.test(lastLine) && !lastLine.endsWith(','));
    const hasText = start?.text || at < lines.length - 1;
    const starts = start && (start.certain || (mayStart && hasText && !namesAreBold));
    if (starts && entry && isOptionOf(entry, start, line)) entry.text += `\n${line.text}`;
    else if (starts) entries.push({ name: start.name, text: start.text, line });
    else if (entry) addLine(entry, line, previous, width);
    else entries.push({ name: '', text: line.text, line });
  });
  return entries.map(({ name, text }) => ({
    name,
    text: /spell/i.test(name) ? text.replace(SPELL_LINE_RUN_ON, '$1\n') : text,
  }));
}
