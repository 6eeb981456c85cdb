import assert from 'node:assert/strict';

const APP_TIMEOUT_MS = 10_000;

/** Aborts a request after the same timeout as the app. */
export function createApiClient(url: string) {
  async function request(path: string, init: RequestInit = {}) {
    const response = await fetch(url + path, {
      ...init,
      signal: AbortSignal.timeout(APP_TIMEOUT_MS),
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const body = isJson ? await response.json() : await response.text();
    return { status: response.status, headers: response.headers, body };
  }

  function post(path: string, body: unknown = {}, headers: Record<string, string> = {}) {
    return request(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  }

  return {
    url,
    request,
    post,
    requestCode: (email: string) => post('/auth/code', { email }),
    verifyCode: (email: string, code: string) => post('/auth/verify', { email, code }),
    requestTicket: (token: string) => post('/auth/passkey/ticket', {}, createBearerHeader(token)),
    signOut: (token: string) => post('/auth/sign-out', {}, createBearerHeader(token)),
    deleteAccount: (token: string) =>
      request('/me', { method: 'DELETE', headers: createBearerHeader(token) }),
  };
}

type ApiClient = ReturnType<typeof createApiClient>;
type ApiResponse = Awaited<ReturnType<ApiClient['request']>>;

export function createBearerHeader(token: string) {
  return { Authorization: `Bearer ${token}` };
}

export function assertError(response: ApiResponse, status: number, code: string) {
  assert.deepEqual({ status: response.status, code: response.body.code }, { status, code });
}

/** Sends `requestCount` requests at once and counts the responses by status. */
export async function countConcurrentStatuses(
  requestCount: number,
  sendRequest: (index: number) => Promise<ApiResponse>,
) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  const countByStatus: Record<number, number> = {};
  for (const { status } of responses) countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  return countByStatus;
}
