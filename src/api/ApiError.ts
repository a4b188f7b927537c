import type { Schemas } from './types';

type ErrorBody = Schemas['ApiError'];

/** `unreachable` covers a network failure, a timeout and a reply that is not the API's. */
export type ApiErrorCode = ErrorBody['code'] | 'unreachable';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The server's error body; null when `code` is `unreachable`. */
  readonly body: ErrorBody | null;

  constructor(message: string, body: ErrorBody | null = null) {
    super(message);
    this.name = 'ApiError';
    this.code = body?.code ?? 'unreachable';
    this.body = body;
  }
}

export function hasErrorCode(
  error: unknown,
  code: ApiErrorCode,
): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
