import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MINUTE_MS } from '../../../src/domain/time';
import { startPopulatedServer } from './helpers/passkeyFlows';
import { waitUntil } from './helpers/waitUntil';

describe('scheduled pruning', () => {
  for (const [age, expectedTables] of [
    ['10 minutes', ['code_request_counters', 'passkeys', 'sessions', 'users']],
    ['366 days', ['passkeys', 'users']],
  ] as const) {
    it(`leaves only ${expectedTables.join(', ')} after ${age}`, async (context) => {
      context.mock.timers.enable({ apis: ['setInterval'] });
      const { server } = await startPopulatedServer(context);
      await server.advanceDatabaseClock(age);

      context.mock.timers.tick(10 * MINUTE_MS);
      await waitUntil(async () => !(await server.listNonEmptyTables()).includes('sign_in_codes'));

      assert.deepEqual(await server.listNonEmptyTables(), expectedTables);
    });
  }
});
