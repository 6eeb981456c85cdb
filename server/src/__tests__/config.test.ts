import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { parseConfig } from '../config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://hitchlight:password@database.example/hitchlight',
  SMTP_URL: 'smtps://hitchlight:password@mail.example',
  MAIL_FROM: 'sign-in@example.com',
  PUBLIC_URL: 'https://accounts.example/',
  HASH_SECRET: 'a'.repeat(32),
};

describe('parseConfig', () => {
  for (const name of Object.keys(REQUIRED_VARIABLES)) {
    it(`has no default for ${name}`, () => {
      assert.throws(
        () => parseConfig({ ...REQUIRED_VARIABLES, [name]: undefined }),
        new RegExp(name),
      );
    });
  }

  for (const [name, value] of [
    ['DATABASE_URL', 'mysql://user:password@database.example'],
    ['SMTP_URL', 'mail.example'],
    ['PUBLIC_URL', 'accounts.example'],
    ['PUBLIC_URL', 'http://accounts.example'],
    ['HASH_SECRET', 'a'.repeat(31)],
    ['PORT', '70000'],
    ['REDIRECT_URIS', 'passkey'],
    ['TRUSTED_PROXIES', 'true'],
  ]) {
    it(`rejects ${name}=${value} by name, without quoting the value`, () => {
      assert.throws(
        () => parseConfig({ ...REQUIRED_VARIABLES, [name]: value }),
        ({ message }) => message.includes(name) && !message.includes(value),
      );
    });
  }

  it('normalizes a list with spaces and trailing slashes', () => {
    const config = parseConfig({
      ...REQUIRED_VARIABLES,
      CORS_ORIGINS: 'https://a.example/, https://b.example,',
    });

    assert.deepEqual(config.CORS_ORIGINS, ['https://a.example', 'https://b.example']);
  });
});
