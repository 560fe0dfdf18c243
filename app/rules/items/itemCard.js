import { headingLevel, isBlank, linesOf } from '../markdown/lines';
import { paginate } from '../markdown/pages';
import { joinUnits, unitsOf } from '../markdown/units';
import { withoutSecrets } from '../notes/secrets';
import {
  curseStart,
  disguiseIn,
  hasCurseLabel,
  innocentName,
  isTaggedCursed,
  mentionsCurse,
} from './giveaways';

// What goes on an item's card, which players see.

/** A property begins. A table's caption or a note still belongs to what came before. */
const LABEL = /^(?:#+ .*|[*_]{2,3}(?![*_]|Table|Note)[^*_]+(?:[.:][*_]+|[*_]+[.:]))/;
/** A label that names a step in a curse's course, or its end. */
const STEP =
  /\d|\b(?:stage|phase|step|level|degree|tier|day|night|week|first|second|third|fourth|final|last|onset|symptom|effect|progress|trigger|drawback|cure|curing|remov|break|lift|ending|escalat)/i;
const HAS_STEPS = /\b(?:stages|phases|steps|following|follows)\b|:[\s*_]*$/i;

/** How often the item's own power can be used, which may follow an unlabelled curse. */
const USAGE_LIMIT =
  /(?<=^|[.!?] )(?:Once you(?: have|['’]ve)? use|[^.!?]{1,60} regains [^.!?]{1,40} charges)[^.!?]*[.!?]$/;

/** A heading outranks bold italic, and that outranks bold. */
const rankOf = (line) => (headingLevel(line) ? 10 - headingLevel(line) : /^[*_]*/.exec(line)[0].length);

/** A stat block's traits look like properties of the item. */
const STAT_BLOCK = /^[*_]*Armou?r Class[*_]* \d/;

/** A deck's card has its suit before its label. */
const withoutSymbol = (line) => line.replace(/^\p{So}+ /u, '');

/** Whether a line opens a property that is no part of the curse that began with `opening`. */
function endsCurse(line, opening) {
  if (STAT_BLOCK.test(opening)) return headingLevel(line) > 0;
  const [label] = LABEL.exec(line) ?? [];
  if (!label || STEP.test(label) || mentionsCurse(line)) return false;
  return rankOf(line) > rankOf(opening) || (rankOf(line) === rankOf(opening) && !HAS_STEPS.test(opening));
}

/** A line as `[text, cursed]` pieces, given where a curse starts in it. */
function cutAtCurse(line, start) {
  const limit = hasCurseLabel(line) ? null : USAGE_LIMIT.exec(line);
  const end = limit?.index > start && !mentionsCurse(limit[0]) ? limit.index : line.length;
  return [
    [line.slice(0, start), false],
    [line.slice(start, end), true],
    [line.slice(end), false],
  ];
}

/**
 * A description as the parts that can each be switched, `{ text, cursed, glue }`: its paragraphs, cut where a curse
 * begins or ends. `glue` joins a part to the one before. A "Secret:" is not among them.
 */
export function cardParts(description) {
  const parts = [];
  let [opening, glue] = [null, '\n\n'];
  for (const line of linesOf(withoutSecrets(description))) {
    if (isBlank(line)) {
      glue = '\n\n';
      continue;
    }
    if (opening !== null && STAT_BLOCK.test(line)) opening = line;
    if (opening !== null && endsCurse(withoutSymbol(line), withoutSymbol(opening))) opening = null;
    const start = opening === null ? curseStart(line) : -1;
    if (start >= 0) opening = line.slice(start);
    const pieces = start < 0 ? [[line, opening !== null]] : cutAtCurse(line, start);
    for (const [text, cursed] of pieces.filter(([piece]) => !isBlank(piece))) {
      const last = parts.at(-1);
      if (glue === '\n' && last.cursed === cursed && !LABEL.test(text)) last.text += `\n${text.trimEnd()}`;
      else parts.push({ text: text.trimEnd(), cursed, glue });
      glue = ' ';
    }
    glue = '\n';
  }
  return parts;
}

/** The parts for which `isShown(part, at)`, as Markdown. */
export function cardText(parts, isShown) {
  let [text, glue] = ['', ''];
  parts.forEach((part, at) => {
    // A hidden part may have been the start of a paragraph.
    if (part.glue.length > glue.length || glue === ' ') glue = part.glue;
    if (isShown(part, at)) [text, glue] = [text + glue + part.text, ''];
  });
  return text.trim();
}

/** Markdown as the pages of a card, of about `lines` lines. There is always one page. */
export const cardPages = (markdown, lines) =>
  isBlank(markdown) ? [''] : paginate(unitsOf(markdown), lines).map(joinUnits);

/** An item with no secret in the lines at the head of its card. */
export const withOpenHeading = (item) => ({
  ...item,
  name: withoutSecrets(item.name) || 'Magic item',
  type: withoutSecrets(item.type),
  attunementNote: withoutSecrets(item.attunementNote ?? ''),
});

/** See `disguiseIn`. */
export function disguiseOf({ description }) {
  return disguiseIn(cardText(cardParts(description), ({ cursed }) => !cursed));
}

/** Whether its name or its text tells of a curse or a trap. */
export const hasCurse = (item) =>
  isTaggedCursed(item.name) || cardParts(item.description).some(({ cursed }) => cursed);

/** An item under a name that does not give its curse away. */
export const withInnocentName = (item) => ({ ...item, name: innocentName(item.name) || item.type });

/** What a disguised item seems to be, where the library lacks the item that it poses as. */
export const unidentified = (item) => ({
  ...item,
  name: item.type,
  attunement: false,
  description: '',
});
