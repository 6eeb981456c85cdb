import axios, { isAxiosError, type AxiosResponse } from 'axios';
import { z } from 'zod/v3';

import { SECOND_MS } from '../domain/time';
import type { CrashReporter } from '../platform/CrashReporter';
import type { ApiOutcome } from './ApiOutcome';
import { parseFailure } from './parseFailure';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** The body of a 204 reply. A proxy's own page with status 200 does not match it. */
export const emptyReplySchema = z.literal('');

interface ApiClientOptions {
  baseUrl: string;
  crashReporter: CrashReporter;
  getToken(): string | undefined;
  /** Called when the server rejects the token that `getToken` still returns. */
  onUnauthorized(): void;
}

interface ApiRequest<Data> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: object;
  isAuthenticated?: boolean;
  replySchema: z.ZodType<Data>;
}

export interface ApiClient {
  /** Reads the token synchronously. Network and HTTP failures are outcomes, not rejections. */
  sendRequest<Data>(request: ApiRequest<Data>): Promise<ApiOutcome<Data>>;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, crashReporter, getToken, onUnauthorized } = options;
  const httpClient = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });

  function parseResponse<Data>(
    { method, path, replySchema }: ApiRequest<Data>,
    response: AxiosResponse<unknown>,
  ): ApiOutcome<Data> {
    const reply = replySchema.safeParse(response.data);
    if (response.status < 300 && reply.success) return { result: 'success', data: reply.data };
    const failure = parseFailure(response);
    if (failure) return failure;

    // The report omits both bodies, which can hold an address or a token.
    const message = `Unexpected reply to ${method} ${path} with status ${response.status}`;
    crashReporter.reportError(new Error(message), 'api.reply');
    return { result: 'serverError' };
  }

  return {
    async sendRequest(request) {
      const token = request.isAuthenticated ? getToken() : undefined;
      let response: AxiosResponse<unknown>;
      try {
        response = await httpClient.request({
          method: request.method,
          url: request.path,
          data: request.body,
          headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
        });
      } catch (error) {
        // Android reports a timeout as a network error, so the two are one outcome.
        if (isAxiosError(error)) return { result: 'offline' };
        throw error;
      }

      if (request.isAuthenticated && response.status === 401) {
        if (token === getToken()) onUnauthorized();
        return { result: 'sessionExpired' };
      }
      return parseResponse(request, response);
    },
  };
}
