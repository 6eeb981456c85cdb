import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '../platform/Database';

const DATABASE_NAME = 'hitchlight.db';

export async function openSqliteDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  await connection.execAsync(`
    PRAGMA busy_timeout = 5000;
    PRAGMA journal_mode = WAL;
    PRAGMA secure_delete = ON;
    PRAGMA temp_store = MEMORY;
  `);

  return {
    execute: (sql) => connection.execAsync(sql),
    async run(sql, parameters) {
      await connection.runAsync(sql, parameters);
    },
    query: (sql, parameters) => connection.getAllAsync(sql, parameters),
  };
}
