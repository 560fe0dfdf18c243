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
 * The bundled monsters and magic items, read-only. `content` is the default export of
 * `assets/content`. Lists hold slim rows sorted by name, and `load…` gives the whole record.
 */
export function createCatalogue(content) {
  const monsters = openTable(content.monsters);
  const items = openTable(content.items);
  return {
    kind: content.kind,
    sources: content.sources,
    monsters: monsters.list,
    monster: monsters.find,
    loadMonster: monsters.load,
    items: items.list,
    item: items.find,
    loadItem: items.load,
    loadAttribution: async () => (await content.attribution()).default,
  };
}
