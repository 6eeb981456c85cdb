import { flushPromises, type TestPhone } from './testPhone';

/** Returns the row count of `table` once the pending writes have finished. */
export async function countRows(
  phone: TestPhone,
  table: 'vehicles' | 'sensors' | 'readings' | 'alerts',
): Promise<number> {
  await flushPromises();
  const rows = await phone.dependencies.database.query(`SELECT 1 FROM ${table}`, []);
  return rows.length;
}

/** While `isReadOnly` is true every write fails, as on a full disk. */
export async function setDatabaseReadOnly(phone: TestPhone, isReadOnly: boolean): Promise<void> {
  await flushPromises();
  await phone.dependencies.database.execute(`PRAGMA query_only = ${isReadOnly}`);
}
