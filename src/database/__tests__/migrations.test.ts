import { createMemoryDatabase } from '../../../dev/fakes/memoryDatabase';
import { migrateDatabase } from '../migrations';

async function listTables(database) {
  const rows = await database.query(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
    [],
  );
  return rows.map(({ name }) => name);
}

it('creates the schema in an empty database', async () => {
  const database = await createMemoryDatabase();

  await migrateDatabase(database);

  expect(await listTables(database)).toEqual(['alerts', 'readings', 'sensors', 'vehicles']);
});

it('writes nothing to a current database, so that a full disk does not stop a launch', async () => {
  const database = await createMemoryDatabase();
  await migrateDatabase(database);
  await database.execute('PRAGMA query_only = ON');

  await expect(migrateDatabase(database)).resolves.toBeUndefined();
});

it('rolls back a migration that fails midway', async () => {
  const database = await createMemoryDatabase();
  await database.execute('CREATE TABLE alerts (id TEXT)');

  await expect(migrateDatabase(database)).rejects.toThrow('already exists');

  expect(await listTables(database)).toEqual(['alerts']);
  expect(await database.query('PRAGMA user_version', [])).toEqual([{ user_version: 0 }]);
});

it('rejects with the cause when the disk fills up', async () => {
  const database = await createMemoryDatabase();
  await database.execute('PRAGMA max_page_count = 5');

  await expect(migrateDatabase(database)).rejects.toThrow('disk is full');

  expect(await listTables(database)).toEqual([]);
});

it('rejects a database from a newer version of the app', async () => {
  const database = await createMemoryDatabase();
  await database.execute('PRAGMA user_version = 99');

  await expect(migrateDatabase(database)).rejects.toThrow(
    /user_version must be at most \d+, received 99/,
  );
});
