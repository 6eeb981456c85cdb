/** The server refused what the owner typed. */
type InputFailure = { result: 'undeliverableEmail' } | { result: 'invalidCode' };

/** `offline` includes a timeout. */
export type RequestFailure =
  | { result: 'offline' | 'serverError' | 'sessionExpired' | 'passkeyFailed' }
  | { result: 'rateLimited'; retryAfterSeconds: number };

export type ApiFailure = InputFailure | RequestFailure;

export type ApiOutcome<Data = unknown> = { result: 'success'; data: Data } | ApiFailure;
