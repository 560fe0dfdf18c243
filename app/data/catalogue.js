/** A column is a list of values or, where few values recur, `{ words, picks }`. */
const columnValues = (column) => (column.picks ? column.picks.map((pick) => column.words[pick]) : column);

function unpackRows(columns) {
  const rows = columns.id.map(() => ({}));
  for (const [field, column] of Object.entries(columns)) {
    columnValues(column).forEach((value, at) => {
      rows[at][field] = value;
    });
  }
  return rows;
}

const EMPTY_TABLE = { index: () => ({ id: [] }) };

/** Nothing is read until it is asked for. Row `n` has its details in shard `n / shardSize`. */
function openTable({ index, shardSize, shards }) {
  let rows;
  let positions;
  const loaded = new Map();

  const list = () => (rows ??= unpackRows(index()));

  function positionOf(id) {
    positions ??= new Map(list().map((row, at) => [row.id, at]));
    return positions.get(id);
  }

  async function load(id) {
    const at = positionOf(id);
    if (at === undefined) return undefined;
    const details = (await shards[Math.floor(at / shardSize)]()).default;
    if (!loaded.has(id)) loaded.set(id, { ...rows[at], ...details[at % shardSize] });
    return loaded.get(id);
  }

  return { list, find: (id) => list()[positionOf(id)], load };
}

/**
 * The bundled entries, as a read-only provider of the library. `content` is the default export of
 * `assets/content`, with a table for each type under its plural. Its rows are sorted by name.
 */
export function createCatalogue(content) {
  const tables = {};
  const tableOf = (type) => (tables[type] ??= openTable(content[`${type}s`] ?? EMPTY_TABLE));
  return {
    list: (type) => tableOf(type).list(),
    find: (type, id) => tableOf(type).find(id),
    load: (type, id) => tableOf(type).load(id),
  };
}
