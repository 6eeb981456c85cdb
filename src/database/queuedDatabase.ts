import type { Database } from '../platform/Database';
import { migrateDatabase } from './migrations';

/**
 * Returns a `Database` that runs statements one at a time in call order, which the native driver
 * does not. It opens and migrates the file on first use, and again on the use after a failed open.
 */
export function createQueuedDatabase(openDatabase: () => Promise<Database>): Database {
  let connection: Database | null = null;
  let previousTask: Promise<unknown> = Promise.resolve();

  async function openConnection(): Promise<Database> {
    const database = await openDatabase();
    await database.execute('PRAGMA foreign_keys = ON');
    await migrateDatabase(database);
    return database;
  }

  function enqueueTask<Result>(task: (database: Database) => Promise<Result>): Promise<Result> {
    async function runTask(): Promise<Result> {
      connection ??= await openConnection();
      return task(connection);
    }
    // The previous task's caller receives its rejection; this task runs either way.
    const result = previousTask.then(runTask, runTask);
    previousTask = result;
    return result;
  }

  return {
    execute: (sql) => enqueueTask((database) => database.execute(sql)),
    run: (sql, parameters) => enqueueTask((database) => database.run(sql, parameters)),
    query: (sql, parameters) => enqueueTask((database) => database.query(sql, parameters)),
  };
}
