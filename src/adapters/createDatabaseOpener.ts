import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database } from '../platform/Database';

const DATABASE_NAME = 'hitchlight.db';

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
`;

function wrapConnection(connection: SQLiteDatabase): Database {
  return {
    execute: (sql) => connection.execAsync(sql),
    async run(sql, parameters) {
      await connection.runAsync(sql, parameters);
    },
    query: (sql, parameters) => connection.getAllAsync(sql, parameters),
  };
}

/**
 * Returns an `openDatabase` that reuses its connection. On Android, all connections to one file
 * share a native handle, which is destroyed when any of them is garbage-collected.
 */
export function createDatabaseOpener(): () => Promise<Database> {
  let connection: SQLiteDatabase | undefined;

  return async function openDatabase() {
    connection ??= await openDatabaseAsync(DATABASE_NAME);
    await connection.execAsync(CONNECTION_PRAGMAS);
    return wrapConnection(connection);
  };
}
