import { widthOf } from '../../../rules/markdown/width';
import { withoutMarks } from './markdownLinks';

/** The width of an "o" in a table's heading, as a share of its size. */
const LETTER = 0.68;
/** A cell's padding, and its share of the table's border. */
const PADDING = 14;

const layouts = new WeakMap();

const textOf = (node) => (node.children.length > 0 ? node.children.map(textOf).join('') : node.content);
const widest = (texts) => texts.reduce((most, text) => Math.max(most, widthOf(text)), 1);

function measure(table, { room, fontSize }) {
  const rows = table.children
    .flatMap((part) => part.children)
    .map((row) => row.children.map((cell) => withoutMarks(textOf(cell))));
  const columns = rows[0].map((heading, at) => {
    const cells = rows.map((row) => row[at] ?? '');
    const word = widest(cells.flatMap((cell) => cell.split(/\s/)));
    return { heading, flexBasis: word * LETTER * fontSize + PADDING, flexGrow: widest(cells) - word + 1 };
  });
  return { columns, stacked: columns.reduce((width, column) => width + column.flexBasis, 0) > room };
}

/**
 * How to draw the table among a node's parents, in `space`, which is `{ room, fontSize }` in points. Each column gets
 * room for its longest word, and the wordier ones share the rest. A table too wide for that is `stacked`: a row
 * becomes a list of its cells.
 */
export function tableLayout(parents, space) {
  const table = parents.find((parent) => parent.type === 'table');
  if (!layouts.has(table)) layouts.set(table, measure(table, space));
  return layouts.get(table);
}
