import type { TFunction } from 'i18next';
import { ApiError } from './ApiError';

/** Words a failure for the user. A code from a newer server gets the general message. */
export function describeError(error: unknown, t: TFunction): string {
  const defaultValue = t('errors.unexpected');
  return error instanceof ApiError
    ? t(`errors.codes.${error.code}`, { defaultValue })
    : defaultValue;
}

/** Words each field that the server refused, by field path. */
export function describeFieldErrors(
  error: unknown,
  t: TFunction,
): Record<string, string> {
  const fields = error instanceof ApiError ? error.body?.fields : undefined;
  return Object.fromEntries(
    Object.entries(fields ?? {}).map(([path, code]) => [
      path,
      t(`errors.fields.${code}`, { defaultValue: t('errors.fields.invalid') }),
    ]),
  );
}
