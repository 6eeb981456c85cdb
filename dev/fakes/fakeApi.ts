import axios, { AxiosError } from 'axios';

import type { Session } from '../../src/domain/session';

interface FakeResponse {
  status: number;
  data?: object;
  headers?: Record<string, string>;
}

/** `offline` fails without a response, and `pending` never answers. */
type FakeReply = FakeResponse | 'offline' | 'pending';

interface RecordedRequest {
  /** The method and path, such as "DELETE /me". */
  route: string;
  body: unknown;
  authorization: unknown;
}

interface FakeApi {
  getRequests(route: string): RecordedRequest[];
  setReply(route: string, reply: FakeReply): void;
  /** Makes every route succeed again. */
  resetReplies(): void;
}

export const ISSUED_SESSION: Session = {
  token: 'issued-token',
  user: { id: 'owner', email: 'owner@example.com', createdAt: '2027-06-15T09:00:00.000Z' },
};

const SUCCESS_REPLIES: Record<string, FakeReply> = {
  'GET /health': { status: 200 },
  'POST /auth/code': { status: 204 },
  'POST /auth/verify': { status: 200, data: ISSUED_SESSION },
  'POST /auth/token': { status: 200, data: ISSUED_SESSION },
  'POST /auth/passkey/ticket': { status: 200, data: { ticket: 'issued-ticket' } },
  'POST /auth/sign-out': { status: 204 },
  'DELETE /me': { status: 204 },
};

export function createErrorReply(status: number, code: string): FakeResponse {
  return { status, data: { code } };
}

export function createRateLimitReply(retryAfterSeconds: number): FakeResponse {
  const headers = { 'retry-after': String(retryAfterSeconds) };
  return { ...createErrorReply(429, 'rate_limited'), headers };
}

/** Answers, without a network, for every axios client that is created after this call. */
export function installFakeApi(): FakeApi {
  const requests: RecordedRequest[] = [];
  const replies = new Map<string, FakeReply>();

  axios.defaults.adapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
    requests.push({ route, body, authorization: config.headers.Authorization });

    const reply = replies.get(route) ?? SUCCESS_REPLIES[route] ?? { status: 404 };
    if (reply === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (reply === 'pending') return new Promise(() => {});
    return { data: '', headers: {}, statusText: '', config, ...reply };
  };

  return {
    getRequests: (route) => requests.filter((request) => request.route === route),
    setReply: (route, reply) => void replies.set(route, reply),
    resetReplies: () => replies.clear(),
  };
}
