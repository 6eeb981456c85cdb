const STATUS_BY_CODE = {
  invalid_request: 400,
  undeliverable_email: 400,
  invalid_code: 401,
  invalid_token: 401,
  invalid_ticket: 401,
  invalid_passkey: 401,
  unknown_passkey: 401,
  invalid_grant: 401,
  not_found: 404,
  body_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly code: keyof typeof STATUS_BY_CODE,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message, options);
    this.statusCode = STATUS_BY_CODE[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
