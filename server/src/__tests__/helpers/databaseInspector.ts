import type { Client } from 'pg';

export function createDatabaseInspector(client: Client) {
  async function listTablesWithColumn(columnPattern: string): Promise<string[]> {
    const { rows } = await client.query(
      `SELECT DISTINCT table_name FROM information_schema.columns
       WHERE table_schema = 'public' AND table_name <> 'migrations' AND column_name LIKE $1
       ORDER BY table_name`,
      [columnPattern],
    );
    return rows.map((row) => row.table_name);
  }

  async function readNonEmptyTables() {
    const rowsByTable: Record<string, object[]> = {};
    for (const table of await listTablesWithColumn('%')) {
      const { rows } = await client.query(`SELECT * FROM ${table}`);
      if (rows.length > 0) rowsByTable[table] = rows;
    }
    return rowsByTable;
  }

  return {
    listNonEmptyTables: async () => Object.keys(await readNonEmptyTables()),

    /** Returns every stored value as text, with binary columns decoded as UTF-8. */
    async dumpDatabase() {
      const rows = Object.values(await readNonEmptyTables()).flat();
      return rows.flatMap(Object.values).join('\n');
    },

    /** Has the effect of moving PostgreSQL's clock forward by `interval`. */
    async advanceDatabaseClock(interval: string) {
      for (const table of await listTablesWithColumn('expires_at')) {
        await client.query(`UPDATE ${table} SET expires_at = expires_at - $1::interval`, [
          interval,
        ]);
      }
    },
  };
}
