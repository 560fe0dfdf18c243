import initSqlJs from 'sql.js';

/** Real SQLite behind the expo-sqlite calls that the app uses. `raw` is the sql.js database. */
export async function openSqlDatabase(bytes) {
  const raw = new (await initSqlJs()).Database(bytes && Uint8Array.from(bytes));
  function rows(sql, params = []) {
    const statement = raw.prepare(sql, params);
    try {
      const found = [];
      while (statement.step()) found.push(statement.getAsObject());
      return found;
    } finally {
      statement.free();
    }
  }
  return {
    raw,
    execAsync: async (sql) => void raw.exec(sql),
    runAsync: async (sql, params) => void rows(sql, params),
    getAllAsync: async (sql, params) => rows(sql, params),
    getFirstAsync: async (sql, params) => rows(sql, params)[0] ?? null,
    closeAsync: async () => raw.close(),
  };
}
