import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Connection, resource, operator-intervention and transaction-timeout states. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|53|57|25P03)/;
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
];
/** pg gives these client-side failures no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Query read timeout|Client .*not queryable)/;

/** Drops Drizzle's wrapper, whose message holds the statement's parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Tells whether the same request may succeed once PostgreSQL is back. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE_PATTERN.test(cause.code ?? '');
  }
  return (
    cause instanceof Error &&
    (DRIVER_MESSAGE_PATTERN.test(cause.message) ||
      ('code' in cause && SOCKET_ERROR_CODES.includes(String(cause.code))))
  );
}
