import { setImmediate } from 'node:timers/promises';

import { createMemoryDatabase } from '../../../dev/fakes/memoryDatabase';
import { createQueuedDatabase } from '../queuedDatabase';

it('runs a query after a slower write that was called first', async () => {
  const connection = await createMemoryDatabase();
  const runSlowly = (sql, parameters) => setImmediate().then(() => connection.run(sql, parameters));
  const database = createQueuedDatabase(async () => ({ ...connection, run: runSlowly }));
  await database.execute('CREATE TABLE samples (value INTEGER)');

  const [, rows] = await Promise.all([
    database.run('INSERT INTO samples VALUES (?)', [7]),
    database.query('SELECT value FROM samples', []),
  ]);

  expect(rows).toEqual([{ value: 7 }]);
});

it('runs the statement after a failed one', async () => {
  const database = createQueuedDatabase(createMemoryDatabase);

  const results = await Promise.allSettled([
    database.execute('INVALID'),
    database.execute('SELECT 1'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

it('opens the database once for concurrent first statements', async () => {
  const openDatabase = jest.fn(createMemoryDatabase);
  const database = createQueuedDatabase(openDatabase);

  await Promise.all([database.execute('SELECT 1'), database.execute('SELECT 2')]);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});
