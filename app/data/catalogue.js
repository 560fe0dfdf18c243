import { weakMemo } from '../rules/weakMemo';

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

const unpaired = weakMemo((row) => ({ ...row, counterpartId: null }));

const EMPTY_TABLE = { index: () => ({ id: [] }) };

/** Nothing is read until it is asked for. Row `n` has its details in shard `n / shardSize`. */
function openTable({ index, shardSize, shards }) {
  let rows;
  let positions;
  let shown;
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

  const stored = (id) => list()[positionOf(id)];

  /** While its counterpart's book is hidden, an entry stands alone, so no edition in force swaps it for that one. */
  function find(id, hidden) {
    const row = stored(id);
    const isAlone =
      hidden.length > 0 && row?.counterpartId && hidden.includes(stored(row.counterpartId).source);
    return isAlone ? unpaired(row) : row;
  }

  function listShown(hidden) {
    if (hidden.length === 0) return list();
    if (shown?.key !== hidden.join()) {
      const visible = list().filter((row) => !hidden.includes(row.source));
      shown = { key: hidden.join(), rows: visible.map((row) => find(row.id, hidden)) };
    }
    return shown.rows;
  }

  return { list: listShown, find, load };
}

/**
 * The bundled entries, as a read-only provider of the library. `content` is the default export of
 * `assets/content`, with a table for each type under its plural. Its rows are sorted by name.
 * `hidden` are the keys of the books that the user has hidden.
 */
export function createCatalogue(content) {
  const tables = {};
  const tableOf = (type) => (tables[type] ??= openTable(content[`${type}s`] ?? EMPTY_TABLE));
  return {
    list: (type, hidden = []) => tableOf(type).list(hidden),
    find: (type, id, hidden = []) => tableOf(type).find(id, hidden),
    load: (type, id) => tableOf(type).load(id),
  };
}
