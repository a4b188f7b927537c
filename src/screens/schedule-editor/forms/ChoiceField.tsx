import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceSheet, SelectField, type Choice } from '../../../components/ui';

interface ChoiceFieldProps<Value> {
  label: string;
  options: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A field that opens a sheet of options and explains the chosen one. */
export function ChoiceField<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <View>
      <SelectField
        label={label}
        valueText={chosen?.label ?? null}
        hint={chosen?.description}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
