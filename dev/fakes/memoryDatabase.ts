import initSqlJs from 'sql.js';

import type { Database, SqlValue } from '../../src/platform/Database';

/** Returns real SQLite in memory. `PRAGMA query_only = ON` makes its writes fail. */
export async function createMemoryDatabase(): Promise<Database> {
  const sqlite = await initSqlJs();
  const database = new sqlite.Database();
  return {
    execute: async (sql) => void database.exec(sql),
    run: async (sql, parameters) => void database.run(sql, parameters),

    async query<Row>(sql: string, parameters: SqlValue[]) {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  };
}
