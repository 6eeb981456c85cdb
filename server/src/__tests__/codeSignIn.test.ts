import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { generateRandomCode } from '../secrets';
import { assertError, countConcurrentStatuses } from './helpers/apiClient';
import { EMAIL, OTHER_EMAIL, startTestServer } from './helpers/testServer';

function createWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

describe('generateRandomCode', () => {
  it('returns six digits that start with any digit, including zero', () => {
    const codes = Array.from({ length: 1000 }, generateRandomCode);

    assert.ok(codes.every((code) => /^\d{6}$/.test(code)));
    assert.equal(new Set(codes.map((code) => code[0])).size, 10);
  });

  it('rarely repeats a code', () => {
    const distinctCodes = new Set(Array.from({ length: 1000 }, generateRandomCode));

    assert.ok(distinctCodes.size > 980);
  });
});

describe('POST /auth/code', () => {
  it('mails the code in a text part and an HTML part', async (context) => {
    const server = await startTestServer(context);

    const code = await server.receiveCode(EMAIL);

    const unfoldedSource = server.mails[0].source.replaceAll('=\r\n', '');
    assert.match(unfoldedSource, new RegExp(`text/plain.*${code}.*text/html.*>${code}<`, 's'));
  });

  it('answers alike for an address with and without an account', async (context) => {
    const server = await startTestServer(context);
    await server.signIn(EMAIL);

    const known = await server.requestCode(EMAIL);
    const unknown = await server.requestCode(OTHER_EMAIL);

    assert.deepEqual([known.status, known.body], [unknown.status, unknown.body]);
  });

  it('replaces the previous code', async (context) => {
    const codes = ['111111', '222222'];
    const server = await startTestServer(context, { generateCode: () => codes.shift() });
    await server.requestCode(EMAIL);

    await server.requestCode(EMAIL);

    assertError(await server.verifyCode(EMAIL, '111111'), 401, 'invalid_code');
    assert.equal((await server.verifyCode(EMAIL, '222222')).status, 200);
  });
});

describe('POST /auth/verify', () => {
  it('returns an opaque token and the user', async (context) => {
    const server = await startTestServer(context);
    const code = await server.receiveCode(EMAIL);

    const { token, user } = (await server.verifyCode(EMAIL, code)).body;

    assert.match(token, /^[\w-]{43}$/);
    assert.deepEqual(user, {
      id: user.id,
      email: EMAIL,
      createdAt: new Date(user.createdAt).toISOString(),
    });
  });

  it('returns the same user whatever the case and padding of the address', async (context) => {
    const server = await startTestServer(context, { generateCode: () => '012345' });
    const { user } = await server.signIn(EMAIL);
    await server.requestCode(' Owner@Example.com');

    const response = await server.verifyCode('OWNER@example.com ', '012345');

    assert.deepEqual(response.body.user, user);
  });

  it('accepts a pasted code with spaces', async (context) => {
    const server = await startTestServer(context, { generateCode: () => '012345' });
    await server.requestCode(EMAIL);

    const response = await server.verifyCode(EMAIL, ' 012 345\n');

    assert.equal(response.status, 200);
  });

  for (const [age, expectedStatus] of [
    ['9 minutes 50 seconds', 200],
    ['10 minutes', 401],
  ] as const) {
    it(`answers ${expectedStatus} for a code that is ${age} old`, async (context) => {
      const server = await startTestServer(context);
      const code = await server.receiveCode(EMAIL);

      await server.advanceDatabaseClock(age);

      assert.equal((await server.verifyCode(EMAIL, code)).status, expectedStatus);
    });
  }

  for (const [attemptCount, expectedStatus] of [
    [4, 200],
    [5, 401],
  ]) {
    it(`answers ${expectedStatus} after ${attemptCount} wrong attempts`, async (context) => {
      const server = await startTestServer(context);
      const code = await server.receiveCode(EMAIL);

      await countConcurrentStatuses(attemptCount, () =>
        server.verifyCode(EMAIL, createWrongCode(code)),
      );

      assert.equal((await server.verifyCode(EMAIL, code)).status, expectedStatus);
    });
  }

  it('accepts a new code after the previous one became void', async (context) => {
    const server = await startTestServer(context);
    const wrongCode = createWrongCode(await server.receiveCode(EMAIL));
    await countConcurrentStatuses(5, () => server.verifyCode(EMAIL, wrongCode));

    const response = await server.verifyCode(EMAIL, await server.receiveCode(EMAIL));

    assert.equal(response.status, 200);
  });

  it('accepts a code once among concurrent requests', async (context) => {
    const server = await startTestServer(context);
    const code = await server.receiveCode(EMAIL);

    const statusCounts = await countConcurrentStatuses(20, () => server.verifyCode(EMAIL, code));

    assert.deepEqual(statusCounts, { 200: 1, 401: 19 });
  });

  it('rejects the code of another address', async (context) => {
    const server = await startTestServer(context);
    const code = await server.receiveCode(OTHER_EMAIL);

    assertError(await server.verifyCode(EMAIL, code), 401, 'invalid_code');
  });

  it('rejects a wrong code alike with and without an account', async (context) => {
    const server = await startTestServer(context, { generateCode: () => '111111' });
    await server.signIn(EMAIL);
    await server.requestCode(EMAIL);

    const known = await server.verifyCode(EMAIL, '222222');
    const unknown = await server.verifyCode(OTHER_EMAIL, '222222');

    assert.deepEqual([known.status, known.body], [unknown.status, unknown.body]);
  });

  it('completes 200 concurrent sign-ins', async (context) => {
    const environment = { REQUESTS_PER_IP_PER_MINUTE: '400' };
    const server = await startTestServer(context, { environment });

    const statusCounts = await countConcurrentStatuses(200, async (index) => {
      const email = `owner${index}@example.com`;
      return server.verifyCode(email, await server.receiveCode(email));
    });

    assert.deepEqual(statusCounts, { 200: 200 });
  });
});
