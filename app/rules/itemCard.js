import { linesOf } from './notes';

// What goes on an item's card, which players see.

/** "Curse." or "Cursed:" as a label, with any emphasis, at the start of a line or of a sentence. */
const CURSE_LABEL =
  /^[\s>#*_•-]*(?:the )?curse[ds]?(?: of [^.:*_]{1,40})?(?:[*_]{2}|[*_\s]*(?:[.:!(–—]|- |$))|(?<=[.!?)] )[*_]*Cursed?[*_]*[.:]/i;
/** Another property begins. A table's caption or a note still belongs to what came before. */
const NEXT_LABEL = /^(?:#+ |[*_]{2,3}(?![*_]|Table|Note)[^*_]+(?:[.:][*_]+|[*_]+[.:]))/;

/** Words that give away a curse on the item or its bearer, not one that it lays on others. */
const TELLTALE =
  /\b(?:(?:it|this(?: \w+){1,2}) is|it['’]s)(?: also| \w+ly)? [*_]*cursed\b|\byou remain [*_]*cursed\b|\b(?:result of|frees you from) the curse\b/i;
/** An unlabelled curse usually opens with the bearer's saving throw. */
const BEARERS_SAVE = /\byou must (?:succeed|make)\b/i;

export const mentionsCurse = (text) => /curse/i.test(text);

/** Where a curse begins in a line, or -1: at its label, or else at the first sentence that belongs to it. */
function curseStart(line) {
  const starts = [line.search(CURSE_LABEL)];
  if (starts[0] !== 0 && TELLTALE.test(line)) {
    const first = Math.min(
      ...[TELLTALE, BEARERS_SAVE].map((words) => line.search(words)).filter((at) => at >= 0),
    );
    const stop = Math.max(...['. ', '! ', '? '].map((end) => line.lastIndexOf(end, first)));
    starts.push(stop < 0 ? 0 : stop + 2);
  }
  const found = starts.filter((at) => at >= 0);
  return found.length ? Math.min(...found) : -1;
}

/** A description without its curse: from there to the next property that does not speak of it. */
export function withoutCurse(description) {
  let hiding = false;
  let cursed = false;
  const kept = linesOf(description).flatMap((line) => {
    if (hiding && (!NEXT_LABEL.test(line) || mentionsCurse(line))) return [];
    const start = curseStart(line);
    hiding = start >= 0;
    cursed ||= hiding;
    if (!hiding) return [line];
    return start ? [line.slice(0, start).trimEnd(), ''] : [];
  });
  return cursed ? kept.join('\n').trim() : description;
}

/** A page grows to fit its text. This keeps it far below the height at which a phone captures nothing. */
export const CARD_LINES = 60;
const LINE_WIDTH = 32;

const isTableRow = (line) => line.trimStart().startsWith('|');
const isTableRule = (line = '') => /^\s*\|[\s|:-]+$/.test(line);

/** Roughly how many lines this takes on a card. A wide table is drawn a cell to a line. */
function heightOf(line) {
  const width = line.replace(/\s+/g, ' ').replace(/[^ -\u20ff]/gu, '  ').length;
  if (isTableRule(line)) return 0;
  if (isTableRow(line)) return Math.ceil(width / LINE_WIDTH) + line.split('|').length / 3;
  return Math.max(0.5, Math.ceil(width / LINE_WIDTH));
}

/** A line too long for one page, cut after a sentence or else a word. */
function piecesOf(line, lines) {
  if (heightOf(line) <= lines || isTableRow(line)) return [line];
  const most = Math.floor((lines * LINE_WIDTH) / 2) - 2;
  return line.match(new RegExp(`.{1,${most}}(?:[.!?] |$)|.{1,${most}} |.{1,${most}}`, 'gsu'));
}

/** Markdown as pages of about `lines` lines. A table that runs on repeats its head. There is always one page. */
export function cardPages(markdown, lines = CARD_LINES) {
  const source = linesOf(markdown.trim()).flatMap((line) => piecesOf(line, lines));
  const pages = [[]];
  let used = 0;
  let head = [];
  source.forEach((line, at) => {
    const opensTable = isTableRow(line) && isTableRule(source[at + 1]);
    const followsHead = isTableRule(line) || isTableRule(source[at - 1]);
    if (!isTableRow(line) || opensTable) head = [];
    const needs = heightOf(line) + (opensTable ? heightOf(source[at + 2] ?? '') : 0);
    if (used > 0 && used + needs > lines && line.trim() && !followsHead) {
      pages.push([...head]);
      used = head.length ? heightOf(head[0]) : 0;
    }
    if (opensTable) head = [line, source[at + 1]];
    pages.at(-1).push(line);
    used += heightOf(line);
  });
  return pages.map((page) => page.join('\n').trim());
}
