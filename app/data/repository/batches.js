const ROWS_A_STATEMENT = 500;

/** Runs `work` on a statement's worth of rows at a time, and joins the lists that it resolves to. */
export async function inBatches(rows, work, size = ROWS_A_STATEMENT) {
  const results = [];
  for (let at = 0; at < rows.length; at += size) results.push(await work(rows.slice(at, at + size)));
  return results.flat();
}

export const placeholders = (values) => values.map(() => '?').join();

/** Bodies cross from SQLite joined by commas and are parsed once, which is far quicker than a row at a time. */
export const parseBodies = (bodies) => JSON.parse(`[${bodies ?? ''}]`);
