import { capitalised } from '../../text';
import { readKindLine } from '../records/wording';
import { entryStart, readEntries } from './entries';
import { labelOf, labelsIn, readFields } from './fields';
import { endsSentence, readLines, unwrap } from './lines';

const HEADINGS = {
  traits: '(?:special )?traits?|special abilities|features',
  actions: 'actions?',
  bonusActions: 'bonus actions?',
  reactions: 'reactions?',
  legendary: '(?:legendary|villain) actions?',
  lair: 'lair actions?|regional effects',
  mythic: 'mythic actions?',
};
const SECTIONS = Object.keys(HEADINGS);
const HEADING = new RegExp(
  `^(?:${SECTIONS.map((key) => `(${HEADINGS[key]})`).join('|')})( \\([^()]*\\))?:?$`,
  'i',
);
/** A scan can leave a heading at the end of the line above it. */
const STUCK_HEADING = /[.)] ?((?:BONUS |LEGENDARY |LAIR |RE)?ACTIONS)$/;
const RULES_WORDS =
  /\b(?:target|saving throw|save|damage|DC|hit points?|turns?|attacks?|feet|ft|actions?|spells?|form|effects?)\b|:|\|/i;
const LORE_HEADING =
  /^(?:description|lore|variant: [^.]{1,60}|(?:monster tags|habitat|environment|treasure|source):.*)$/i;
const ABILITY_ROW = /^(?:str|dex|con|int|wis|cha|ability scores)\b/i;
const SOME_WORDS = /[a-z] [a-z]/i;
const SENTENCE = /(?:[a-z,] [a-z]+){3}|[a-z] [a-z]+ [a-z]+ [a-z]+/;
/** A field that comes after the actions, as the CR can. */
const LATE_FIELD =
  /^(?:(?:CR|Challenge(?: Rating)?):? [\d⅛¼½]|(?:Skills|Senses|Languages|(?:Damage|Condition) Immunities):? (?:ft\.|[^.]){1,200}$)/;
const MOST_ENTRIES = 30;

function sectionOf({ text }) {
  const match = /^[A-Z]/.test(text) && HEADING.exec(text);
  return match ? SECTIONS.find((_, at) => match[at + 1]) : undefined;
}

/** Where a Homebrewery block's `{{monster` closes, or the length of the text if it has none. */
function fenceEnd(source) {
  if (!source.startsWith('{{')) return source.length;
  let depth = 0;
  for (const brace of source.matchAll(/\{\{|\}\}/g)) {
    depth += brace[0] === '{{' ? 1 : -1;
    // A long block goes on in a second frame, which has no name.
    if (depth === 0 && !/^\}\}\s*(?:\\\w+\s*)?\{\{monster\S*\s*(?!##? )\S/.test(source.slice(brace.index))) {
      return brace.index;
    }
  }
  return source.length;
}

/** Parts what a scan ran together, and joins a name whose limit wraps: "Howl (Recharges after a / Long Rest)." */
function mendLines(lines) {
  const mended = [];
  for (const line of lines) {
    const previous = mended.at(-1);
    const stuck = STUCK_HEADING.exec(line.text)?.[1];
    if (previous && /^[A-Z][^.():]{0,60}\([^()]{0,100}$/.test(previous.text) && /^[^()]*\)/.test(line.text)) {
      previous.text = unwrap(previous.text, line.text);
    } else if (stuck) {
      mended.push(
        { ...line, text: line.text.slice(0, -stuck.length).trim() },
        { ...line, text: stuck, lead: '' },
      );
    } else mended.push(line);
  }
  return mended;
}

/** Until the CR, which usually ends the top of a block, a line must read as a sentence to be a trait. */
function startsBody(line, labelsSeen) {
  const label = labelOf(line.text);
  if (label && !labelsSeen.has(label)) return false;
  const start = entryStart(line);
  if (labelsSeen.has('cr') && (line.heading > 0 || start?.text === '') && !ABILITY_ROW.test(line.text))
    return true;
  return Boolean(start) && (labelsSeen.has('cr') ? SOME_WORDS : SENTENCE).test(start.text);
}

/** The first line after a block's figures, and the fields that came before it. */
function findBody(lines) {
  const labelsSeen = new Set();
  for (const [at, line] of lines.entries()) {
    if (labelsSeen.has('ac') && (sectionOf(line) || startsBody(line, labelsSeen)))
      return { bodyStart: at, labelsSeen };
    for (const label of labelsIn(line.text)) labelsSeen.add(label);
  }
  return { bodyStart: lines.length, labelsSeen };
}

/** The first line that is no longer part of the block. */
function endOfBlock(lines, bodyStart) {
  let sectionLevel = 0;
  const marked = lines.findIndex((line, at) => {
    if (at < bodyStart) return false;
    if (sectionOf(line)) sectionLevel = line.heading;
    const leavesQuote = lines[bodyStart - 1].quoted && !line.quoted && line.afterGap && lines[at - 1].quoted;
    const newTopic = line.heading > 0 && !(sectionLevel > 0 && line.heading > sectionLevel);
    return !sectionOf(line) && (leavesQuote || newTopic || LORE_HEADING.test(line.text));
  });
  let end = marked < 0 ? lines.length : marked;
  // Paragraphs after the last entry that speak of no rule are lore, or the title of what comes next.
  for (let at = end - 1; at > bodyStart && !RULES_WORDS.test(lines[at].text); at -= 1) {
    if (labelOf(lines[at].text) || entryStart(lines[at])?.text) break;
    const isTitle = !endsSentence(lines[at].text) && endsSentence(lines[at - 1].text) && at === end - 1;
    if (
      /^[A-Z\d]/.test(lines[at].text) &&
      (lines[at].afterGap || (isTitle && !/ [a-z]{4}/.test(lines[at].text)))
    )
      end = at;
  }
  return end;
}

function readSections(lines) {
  const parts = [{ section: 'traits', title: '', lines: [] }];
  for (const line of lines) {
    const section = sectionOf(line);
    if (section) parts.push({ section, title: line.text, lines: [] });
    else parts.at(-1).lines.push(line);
  }
  const sections = Object.fromEntries(SECTIONS.map((key) => [key, []]));
  for (const { section, title, lines: own } of parts) {
    const entries = readEntries(own);
    if (section === 'legendary' && title.includes('(')) entries.unshift({ name: title, text: '' });
    if ((section === 'lair' || section === 'mythic') && entries[0]?.name === '')
      entries[0].name = titleCase(title);
    sections[section].push(...entries);
  }
  return sections;
}

const titleCase = (text) =>
  text === text.toUpperCase()
    ? capitalised(text.toLowerCase().replace(/[ (-](?!(?:of|the|and) )\S/g, (start) => start.toUpperCase()))
    : text;

/**
 * Reads the stat block at the start of `source`, whose `name` and `kind` lines are known.
 * Gives the `block` for `monsterFinding`, and the `length` of the text that it took.
 */
export function readBlock(source, { name, kind }) {
  const fenced = source.slice(0, fenceEnd(source));
  const lines = mendLines(readLines(fenced));
  const isTitle = ({ text }) =>
    text.toLowerCase() === name.toLowerCase() || (text.length > 3 && kind.includes(text));
  const { bodyStart, labelsSeen } = findBody(lines);
  const end = endOfBlock(lines, bodyStart);
  const [top, body] = [lines.slice(0, bodyStart), lines.slice(bodyStart, end)];

  const isLateField = ({ text }) => LATE_FIELD.test(text) && !labelsSeen.has(labelOf(text));
  const fields = readFields([...top.filter((line) => !isTitle(line)), ...body.filter(isLateField)]);
  const sections = readSections(body.filter((line) => !isLateField(line)));
  if (Object.values(sections).flat().length > MOST_ENTRIES) {
    fields.doubts.push('It has so many traits and actions that other text may have been read as part of it.');
  }
  if (fields.gear) sections.traits.unshift({ name: 'Gear', text: fields.gear });
  return {
    block: { ...fields, ...readKindLine(kind), name: titleCase(name), sections },
    length: lines[end]?.at ?? fenced.length,
  };
}
