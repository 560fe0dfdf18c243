// Some PDF readers, and text recognised in a photo, lose the line breaks of a block.

const SIZE = '(?:Tiny|Small|Medium|Large|Huge|Gargantuan)';
const TOP = new RegExp(
  ` (${SIZE} [^\\n.]{3,100}?) (?=(?:Armou?r Class|AC):? \\d[^\\n]{0,80} (?:Hit Points|HP):? \\d)`,
  'g',
);
const AFTER_RATING = /\b(?:Challenge|CR):? [\d/]{1,3} \([^()]{1,60}\)(?: Proficiency Bonus \+\d)?(?= )/;
const HEADINGS = 'Traits|(?:Bonus |Legendary |Lair |Mythic )?Actions|Reactions';
const HEADING = new RegExp(`([.)\\n]) {1,9}(${HEADINGS}|${HEADINGS.toUpperCase()}) (?=[A-Z])`, 'g');
const NAME = "[A-Z][\\w’'-]{1,20}(?: (?:of |the |and )?[A-Z][\\w’'-]{1,20}){0,3}(?: \\([^()]{1,60}\\))?\\.";
/** Three small letters before the stop, since "St. Odo's Mace." is one name. */
const SENTENCE_END = '([a-z]{3}\\.|\\)\\.)';
const ENTRY = new RegExp(`${SENTENCE_END} {1,9}(?=${NAME} [A-Z])`, 'g');
const ATTACK = new RegExp(`${SENTENCE_END} (?=${NAME} [*_]{0,2}(?:Melee|Ranged) [\\w ]{0,20}Attack)`, 'g');

const breakBlock = (line) =>
  line.replace(AFTER_RATING, '$&\n').replace(HEADING, '$1\n$2\n').replace(ENTRY, '$1\n');

/** A block's name comes after the last sentence before it. */
const withNameApart = (text) => text.replace(/\. (?=[^.\n]{1,60}$)/, '.\n');

function breakLine(line) {
  // An object in an item's text has a size, an AC and HP too, but no CR.
  if (!AFTER_RATING.test(line)) return line;
  const [opening, ...parts] = line.split(TOP);
  const pieces = [opening];
  for (let at = 0; at < parts.length; at += 2)
    pieces.push(withNameApart(pieces.pop()), parts[at], breakBlock(parts[at + 1]));
  return pieces.join('\n');
}

/** The text with a line break wherever a block's parts, or two attacks, run together. */
export const withLineBreaks = (text) => text.replace(/^.{200,}$/gm, breakLine).replace(ATTACK, '$1\n');
