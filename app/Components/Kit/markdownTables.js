/** In points: a letter of table text, a cell's padding, and the room in a panel on a small phone. */
const LETTER = 8.5;
const PADDING = 12;
const ROOM = 290;

const layouts = new WeakMap();

const textOf = (node) => (node.children.length > 0 ? node.children.map(textOf).join('') : node.content);
const longest = (texts) => texts.reduce((most, text) => Math.max(most, text.length), 1);

function measure(table) {
  const rows = table.children.flatMap((part) => part.children).map((row) => row.children.map(textOf));
  const columns = rows[0].map((heading, at) => {
    const cells = rows.map((row) => row[at] ?? '');
    const word = longest(cells.flatMap((cell) => cell.split(/\s/)));
    return { heading, flexBasis: word * LETTER + PADDING, flexGrow: longest(cells) - word + 1 };
  });
  return { columns, stacked: columns.reduce((width, column) => width + column.flexBasis, 0) > ROOM };
}

/**
 * How to draw the table among a node's parents. Each column gets room for its longest word, and the
 * wordier ones share the rest. A table too wide for that is `stacked`: a row becomes a list of its cells.
 */
export function tableLayout(parents) {
  const table = parents.find((parent) => parent.type === 'table');
  if (!layouts.has(table)) layouts.set(table, measure(table));
  return layouts.get(table);
}
