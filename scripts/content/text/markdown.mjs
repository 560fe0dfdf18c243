import { tidy } from './plain.mjs';

const isRow = (line = '') => line.startsWith('|');
const isRule = (line = '') => /^\|[-:| ]*-[-:| ]*$/.test(line);
const cellsOf = (line) =>
  line
    .replace(/^\||\|$/g, '')
    .split('|')
    .map((cell) => cell.trim());

function formatTable(lines) {
  const [head, ...body] = lines.filter((line) => !isRule(line)).map(cellsOf);
  return [head, head.map(() => '---'), ...body].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

/** Rewrites each table with one rule under its head, no gaps between rows and a blank line around it. */
function mendTables(text) {
  return text.replace(/^\|.*(?:\n+\|.*)*/gm, (block) => {
    const lines = block.split(/\n+/);
    const tables = [];
    lines.forEach((line, at) => {
      if (at === 0 || (isRow(line) && isRule(lines[at + 1]))) tables.push([]);
      tables.at(-1).push(line);
    });
    return `\n${tables.map(formatTable).join('\n\n')}\n`;
  });
}

export function cleanMarkdown(text) {
  return tidy(mendTables(tidy(text)));
}
