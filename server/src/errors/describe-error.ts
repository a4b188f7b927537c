import pg from 'pg';
import { unwrapQueryError } from '../database/database-errors.js';

/** SQLSTATE class 22 (data exception) quotes the offending value. */
const DATA_EXCEPTION_CLASS = '22';

/** Returns one line about `error` that holds no SQL parameter or row value. */
export function describeError(error: unknown): string {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    const summary = `PostgreSQL error ${cause.code}`;
    return cause.code?.startsWith(DATA_EXCEPTION_CLASS)
      ? summary
      : `${summary}: ${cause.message}`;
  }
  if (cause instanceof AggregateError) {
    return cause.errors.map(describeError).join('; ');
  }
  return cause instanceof Error ? cause.message : 'Unknown error';
}

/** Returns the stack without its first lines, which repeat the raw message. */
export function getStackFrames(error: unknown): string {
  if (!(error instanceof Error) || !error.stack) {
    return '';
  }
  return error.stack
    .replace(error.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line))
    .join('\n');
}
