import assert from 'node:assert/strict';
import { describe, it, type TestContext } from 'node:test';

import type { ReceivedMail } from '../../../dev/server/smtpInbox';
import { startDevApi } from '../../../dev/server/startDevApi';
import { TEST_LOGIN } from '../../../dev/testLogin';
import { countConcurrentStatuses, createApiClient } from './helpers/apiClient';
import { EMAIL } from './helpers/testServer';

async function startDevApiClient(context: TestContext) {
  const mails: ReceivedMail[] = [];
  const api = await startDevApi({ port: 0, onMail: (mail) => mails.push(mail) });
  context.after(api.close);
  return { ...createApiClient(api.url), mails };
}

describe('startDevApi', () => {
  it('accepts the test login after more requests than production allows', async (context) => {
    const api = await startDevApiClient(context);
    await countConcurrentStatuses(70, () => api.requestCode(TEST_LOGIN.email));

    const response = await api.verifyCode(TEST_LOGIN.email, TEST_LOGIN.code);

    assert.equal(api.mails.length, 70);
    assert.equal(response.status, 200);
  });

  it('hands the code of any other address to onMail', async (context) => {
    const api = await startDevApiClient(context);

    await api.requestCode(EMAIL);

    const [{ to, code }] = api.mails;
    assert.equal((await api.verifyCode(to, code)).status, 200);
  });

  it('names a busy port', async (context) => {
    const api = await startDevApiClient(context);
    const port = Number(new URL(api.url).port);

    await assert.rejects(startDevApi({ port, onMail() {} }), new RegExp(`Port ${port} is in use`));
  });
});
