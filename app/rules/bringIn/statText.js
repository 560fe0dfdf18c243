import { fold } from '../text';
import { refuseIfTooMany } from './limits';
import { monsterFinding } from './records/monster';
import { startsWithSize } from './records/wording';
import { readBlock } from './statText/block';
import { labelOf } from './statText/fields';
import { proseMarkdown, readLines, withoutHiddenText } from './statText/lines';
import { withLineBreaks } from './statText/runOn';
import { paragraphs } from './values';

const ARMOUR_LINE = /^[ \t>*_•|-]{0,12}(?:armou?r[\s*_]{1,5}class|ac)[\s*_:|.]{0,30}\d/gim;
const HIT_POINTS = /hit[\s*_]{1,5}points|\bhp\b/i;
const THIRD_SIGN = /\b(?:s ?t ?r|strength|speed|challenge|cr)\b/i;
const CREATURE_TYPE =
  /\b(?:aberration|beast|celestial|construct|dragon|elemental|fey|fiend|giant|humanoid|monstrosity|ooze|plant|undead)\b.*,|\b(?:lawful|chaotic|neutral|unaligned)\b/i;
/** How far from its AC a block's name and its HP can be. */
const NEAR = 500;
const LONGEST_BLOCK = 40_000;
/** More text than this between two blocks is not the lore of either. */
const LONGEST_LORE = 10_000;

const couldBeName = (line) =>
  line && line.text.length <= 100 && (line.heading > 0 || !/[.:;,|]$/.test(line.text));

/** Which of the lines above a block's AC gives its size and type. The alignment can wrap onto the next. */
function findKind(titles) {
  const sized = titles.findLastIndex((line) => line.text.length < 120 && startsWithSize(line.text));
  if (sized >= Math.max(0, titles.length - 3)) {
    const { text } = titles[sized];
    return { at: sized, text: text.endsWith(',') ? `${text} ${titles[sized + 1]?.text ?? ''}` : text };
  }
  const last = titles.at(-1)?.text ?? '';
  // Under a heading, an NPC has a line such as "Human, mid-40s, ferry keeper".
  const describes = CREATURE_TYPE.test(last) || (titles.at(-2)?.heading > 0 && last.includes(','));
  const unsized = last.length < 120 && titles.length > 1 && describes && !titles.at(-1).heading;
  return unsized ? { at: titles.length - 1, text: last } : { at: titles.length, text: '' };
}

/** Some books print the CR and XP beside the name. */
const isFigure = ({ text }) => (labelOf(text) && /\d/.test(text)) || /^[\d,]+ XP$/.test(text);

/** `{ start, name, kind }` for the block whose AC is at `at`, looking no further back than `floor`. */
function findTop(text, at, floor) {
  const from = Math.max(floor, at - NEAR);
  const before = text.slice(from, at);
  // The first line is only the end of one, unless the text starts there.
  const titles = readLines(before).filter((line) => (from === 0 || line.at > 0) && !isFigure(line));
  const kind = findKind(titles);
  const name = couldBeName(titles[kind.at - 1]) ? titles[kind.at - 1] : null;
  // A PDF has the name twice: as the heading of the page, and in the block.
  const repeated = name && titles[kind.at - 2]?.text.toLowerCase() === name.text.toLowerCase();
  const own = (name ?? titles[kind.at])?.at ?? before.length;
  const fence = /\{\{monster\S*\s*$/.exec(before.slice(0, own));
  const start = from + (fence?.index ?? (repeated && !name.quoted ? titles[kind.at - 2].at : own));
  return { start, name: name?.text ?? '', kind: kind.text };
}

function* findBlocks(text) {
  let floor = 0;
  let count = 0;
  for (const { index, 0: line } of text.matchAll(ARMOUR_LINE)) {
    refuseIfTooMany((count += 1));
    const around = text.slice(Math.max(floor, index - 60), index + NEAR);
    if (!HIT_POINTS.test(around) || !THIRD_SIGN.test(around)) continue;
    yield findTop(text, index, floor);
    floor = index + line.length;
  }
}

const wordsOf = (name) => fold(name).match(/\w{3,}/g) ?? [];

/** Lore goes with the block above it, up to a heading that names the block below. A bare title is that one's. */
function splitLore(lore, name, nextName) {
  const [own, next] = [wordsOf(name), wordsOf(nextName)];
  const count = (words, text) => words.filter((word) => fold(text).includes(word)).length;
  if (!/[.!?:]/.test(lore) && lore.length < 100) return ['', count(next, lore) > 0 ? '' : lore];
  const heading = [...lore.matchAll(/^#.*/gm)].find(([text]) => count(next, text) > count(own, text));
  const cut = heading?.index ?? lore.length;
  return [lore.slice(0, cut), lore.slice(cut)];
}

/**
 * Yields a finding for each stat block in text from a PDF or a web page, or in Markdown. The lore around a
 * block goes on its card. Returns whether that took in the whole text.
 */
export function* readStatBlocks(document) {
  const text = withLineBreaks(withoutHiddenText(document));
  const tops = findBlocks(text);
  let top = tops.next().value;
  let whole = Boolean(top);
  const asLore = (stretch) => (stretch.length <= LONGEST_LORE ? stretch : ((whole = false), ''));
  let loreAbove = top && asLore(text.slice(0, top.start));

  while (top) {
    const next = tops.next().value;
    const stretch = text.slice(top.start, next?.start);
    const { block, length } = readBlock(stretch.slice(0, LONGEST_BLOCK), top);
    const lore = asLore(stretch.slice(length));
    const [loreBelow, forNext] = next ? splitLore(lore, top.name, next.name) : [lore];
    const description = paragraphs(proseMarkdown(loreAbove), proseMarkdown(loreBelow));
    const habitats = block.habitats ?? /^\W*(?:Habitat|Environment):\W*(.+)/m.exec(description)?.[1];
    // A character sheet also has an AC and HP, but neither a name above them nor scores below.
    if (block.name || Object.keys(block.abilities).length > 0)
      yield monsterFinding({ ...block, habitats, description });
    else whole = false;
    [top, loreAbove] = [next, forNext];
  }
  return whole;
}
