// What goes on an item's card, which players see.

const linesOf = (text) => text.split(/\r\n?|\n/);

/** "Curse." or "Cursed:" as a label, with any emphasis, at the start of a line or of a sentence. */
const CURSE_LABEL =
  /^[\s>#*_•-]*(?:the )?curse[ds]?(?: of [^.:*_]{1,40})?(?:[*_]{2}|[*_\s]*(?:[.:!(–—]|- |$))|(?<=[.!?)] )[*_]*Cursed?[*_]*[.:]/i;
/** Another property begins. A table's caption or a note still belongs to what came before. */
const NEXT_LABEL = /^(?:#+ |[*_]{2,3}(?![*_]|Table|Note)[^*_]+(?:[.:][*_]+|[*_]+[.:]))/;

/** A description without its curse: from that label to the next one. The same text if it has none. */
export function withoutCurse(description) {
  let hiding = false;
  let cursed = false;
  const kept = linesOf(description).flatMap((line) => {
    if (hiding && !NEXT_LABEL.test(line)) return [];
    const label = CURSE_LABEL.exec(line);
    hiding = Boolean(label);
    cursed ||= hiding;
    if (!label) return [line];
    return label.index ? [line.slice(0, label.index).trimEnd(), ''] : [];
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
