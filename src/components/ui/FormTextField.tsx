import type { ReactNode } from 'react';
import {
  useController,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values>,
  'control' | 'name' | 'rules'
> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

/** A `TextField` bound to a string value of a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
