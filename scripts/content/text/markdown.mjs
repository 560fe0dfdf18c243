// Item text ends up in a small subset of markdown: paragraphs, flat lists, tables, and emphasis with stars.
import { isTableRule, tableCells, tidy } from './plain.mjs';

const FOOTNOTE = '†';

/** The markdown's chunks under headings of one depth, by title. */
export function splitAtHeadings(markdown, depth) {
  const chunks = markdown.split(new RegExp(`^#{${depth}} `, 'm')).slice(1);
  return new Map(
    chunks.map((chunk) => {
      const [title, ...body] = chunk.split('\n');
      return [tidy(title.replaceAll('*', '')), body.join('\n').trim()];
    }),
  );
}

/** Spaces move outside the marks, where a parser needs them. */
function emphasise(marks, text) {
  const [, before, core, after] = text.replace(/ (?=[.,;]$)/, '').match(/^( ?)(.*?)( ?)$/);
  return /[\p{L}\d]/u.test(core) ? `${before}${marks}${core}${marks}${after}` : text;
}

function mendEmphasis(text) {
  const starred = text
    .replace(/\b([A-Za-z]+)_(?=[a-z])/g, '_$1')
    .replace(/(?<=\w)\* (?=(foot|level|use)\b)/g, '-')
    .replace(/(?:\*\*_|_\*\*)([^*_]+)(?:_\*\*|\*\*_)/g, '***$1***')
    .replace(/\*\*[^*]+\*\*/g, (bold) => bold.replaceAll('_', ''))
    .replace(/_+([^_*]*)_+/g, (_, inner) => emphasise('*', inner))
    .replaceAll('_', '');
  const paired = /(?<![\w*])(\*{1,3})([^*]+)(\*{1,3})|(?<=\w)(\*)(?!\*)|\*+/g;
  return starred
    .replace(paired, (_, open, inner, close, footnote) => {
      if (!open) return footnote ? FOOTNOTE : '';
      return emphasise(open.length < close.length ? open : close, inner);
    })
    .replace(/^\*{2,3}(Cursed?)\.?\*{2,3}\.? /, '***Curse.*** ')
    .replace(/^(\*{2,3})([^*]+)\1\./, '$1$2.$1')
    .replace(/(\*+)([^*\s][^*]*[.:,)])\1(?=\w)/g, '$& ');
}

function formatTable(lines) {
  const rows = lines.filter((line) => !isTableRule(line)).map((line) => tableCells(line).map(mendEmphasis));
  const width = Math.max(...rows.map((cells) => cells.length));
  const used = Array.from({ length: width }, (_, at) => at).filter((at) => rows.some((cells) => cells[at]));
  const [head, ...body] = rows
    .filter((cells) => cells.some(Boolean))
    .map((cells) => used.map((at) => cells[at] ?? ''));
  return [head.map((cell) => cell.replace(/\*|^dice: /g, '')), used.map(() => '---'), ...body]
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n');
}

function endAtLastCell(table) {
  const rows = table.split('\n').map(tableCells);
  return rows.at(-1).length > rows[0].length ? table.replace(/\| ([^|\n]+)$/, '|\n$1') : table;
}

/** Some sources run a table, a list or a curse on from what is before, and the next sentence on from it. */
const separateRunOns = (text) =>
  text
    .replace(/^(\|.*?\w \|)(?: \|)* (\| d\d+ \|.*\n\|[-:| ]+\n)/gm, '$1\n$2')
    .replace(/^([^|\n]+?) (\|.*\n\|[-:| ]+\n)/gm, '$1\n$2')
    .replace(/^\|.*(?:\n\|.*)+/gm, endAtLastCell)
    .replace(/(?<=[.:]) [-•] (?=[A-Z*])/g, '\n- ')
    .replace(/(^|(?<=\.) )(?:[*_]*Curse\.[*_]*|\*\*_Curse_\*\*\.) /gm, '\n***Curse.*** ');

const simplifyLine = (line) =>
  line
    .replace(/^[•◆*] /, '- ')
    .replace(/^(?:#+ ?)?\**Table: (.*)/, '# $1')
    .replace(/^\*\*(.*) \(table\)\*\*$/, '# $1')
    .replace(/^#+ ?(.*)/, (_, title) => title && `**${title.replace(/[*_]/g, '')}**`);

function kindOf(line) {
  if (line.startsWith('|')) return 'table';
  return /^(-|\d+\.) /.test(line) ? 'list' : 'paragraph';
}

function toBlocks(lines) {
  const blocks = [];
  lines.forEach((line, at) => {
    const kind = kindOf(line);
    const continues = kind !== 'paragraph' && kind === blocks.at(-1)?.kind && !isTableRule(lines[at + 1]);
    if (continues) blocks.at(-1).lines.push(line);
    else blocks.push({ kind, lines: [line] });
  });
  return blocks;
}

export function cleanMarkdown(source) {
  const unescaped = tidy(source)
    .replaceAll('\\*', FOOTNOTE)
    .replaceAll('an asterisk (*)', `a dagger (${FOOTNOTE})`)
    .replaceAll('\\|', '/')
    .replace(/\\(?=[-.[\]])/g, '')
    .replace(/^> ?|^[-*_ ]{3,}$/gm, '')
    .replace(/(?<=[a-z,])\n+(?=[a-z])/g, ' ');
  const lines = separateRunOns(unescaped)
    .split('\n')
    .map((line) => simplifyLine(line.trim()))
    .filter(Boolean);
  const blocks = toBlocks(lines).map(({ kind, lines: own }) =>
    kind === 'table' ? formatTable(own) : own.map(mendEmphasis).join('\n'),
  );
  return tidy(blocks.join('\n\n'));
}
