import { ApiError } from './ApiError';
import type { Schemas } from './types';

export const API_TIMEOUT_MS = 8_000;

export interface ApiReply<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/**
 * Sends one request and returns its data. Rejects with an `ApiError` only.
 * `timeoutMs` covers the response body as well as the headers.
 */
export async function callApi<Data>(
  sendRequest: (signal: AbortSignal) => Promise<ApiReply<Data>>,
  timeoutMs: number = API_TIMEOUT_MS,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  let reply: ApiReply<Data>;
  try {
    reply = await sendRequest(controller.signal);
  } catch (error) {
    throw new ApiError(
      controller.signal.aborted
        ? `Request timed out after ${timeoutMs} ms`
        : `Request failed: ${String(error)}`,
    );
  } finally {
    clearTimeout(timer);
  }

  if (reply.response.ok) {
    return reply.data as Data;
  }
  if (isErrorBody(reply.error)) {
    throw new ApiError(reply.error.message, reply.error);
  }
  throw new ApiError(`HTTP ${reply.response.status} has no API error body`);
}

function isErrorBody(body: unknown): body is Schemas['ApiError'] {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    'message' in body
  );
}
