import type { ReactNode } from 'react';
import {
  useController,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { Field, SegmentedControl, type Choice } from '../../components/ui';

interface SegmentedFieldProps<Values extends FieldValues> extends Pick<
  UseControllerProps<Values>,
  'control' | 'name'
> {
  label: string;
  hint?: string;
  options: Choice<string>[];
}

/** A labelled `SegmentedControl` bound to a value of a react-hook-form form. */
export function SegmentedField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: SegmentedFieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl<string>
        accessibilityLabel={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
