import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import {
  useController,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { View } from 'react-native';
import { SelectField } from '../../../components/ui';
import { useServices } from '../../../platform/services';
import { getBeirutDate } from '../../../schedule/beirutTime';
import { useScheduleText } from '../../../schedule/useScheduleText';
import { useNow } from '../../../time/nowStore';

const INITIAL_PICKER_TIME = '09:00';

interface DateTimeFieldProps<Values extends FieldValues> extends Pick<
  UseControllerProps<Values>,
  'control' | 'name' | 'rules'
> {
  mode: 'date' | 'time';
  label: string;
  hint?: string;
  isOptional?: boolean;
  /** Where the picker starts while the field is empty. */
  initialValue?: string;
}

/** Edits a `YYYY-MM-DD` or `HH:mm` form value, which is empty until chosen. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  rules,
  mode,
  initialValue,
  ...fieldProps
}: DateTimeFieldProps<Values>): ReactNode {
  const text = useScheduleText();
  const { DateTimePicker } = useServices();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      required:
        !fieldProps.isOptional && text.t(`scheduleEditor.${mode}Required`),
      ...rules,
    },
  });
  const isDate = mode === 'date';
  const value: string = field.value;
  const formatValue = () =>
    isDate ? text.formatDistantDate(value, now) : text.formatTime(value);
  return (
    <View>
      <SelectField
        {...fieldProps}
        focusRef={field.ref}
        icon={isDate ? Calendar : Clock}
        valueText={value ? formatValue() : null}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.isOptional ? () => field.onChange('') : undefined}
      />
      <DateTimePicker
        isVisible={isOpen}
        mode={mode}
        value={
          value ||
          initialValue ||
          (isDate ? getBeirutDate(now) : INITIAL_PICKER_TIME)
        }
        onConfirm={picked => {
          setIsOpen(false);
          field.onChange(picked);
        }}
        onCancel={() => setIsOpen(false)}
      />
    </View>
  );
}
