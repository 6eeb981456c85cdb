import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseOpener } from '../createDatabaseOpener';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const connection = { execAsync: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  openDatabaseAsync.mockResolvedValue(connection);
});

it('opens one native connection for repeated calls', async () => {
  const openDatabase = createDatabaseOpener();

  await openDatabase();
  await openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

it('keeps the native connection when its pragmas fail', async () => {
  const openDatabase = createDatabaseOpener();
  connection.execAsync.mockRejectedValueOnce(new Error('disk is full'));
  await expect(openDatabase()).rejects.toThrow('disk is full');

  await openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

it('retries a failed open', async () => {
  const openDatabase = createDatabaseOpener();
  openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
  await expect(openDatabase()).rejects.toThrow('unable to open');

  await openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledTimes(2);
});
