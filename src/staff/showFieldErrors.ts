import type { TFunction } from 'i18next';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { describeFieldErrors } from '../api/describeError';

/** Puts each reason in a server's refusal under its field, and focuses the first. */
export function showFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  t: TFunction,
): void {
  Object.entries(describeFieldErrors(error, t))
    .filter(([path]) => path in form.getValues())
    .forEach(([path, message], index) =>
      form.setError(
        path as Path<Values>,
        { message },
        { shouldFocus: index === 0 },
      ),
    );
}
