import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = Omit<FieldProps, 'focusRef'> &
  Omit<InputProps, 'isInvalid'>;

export function TextField({
  label,
  hint,
  error,
  isOptional,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      isOptional={isOptional}
      style={style}
    >
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}
