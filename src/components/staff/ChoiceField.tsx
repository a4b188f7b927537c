import { useState, type ReactNode } from 'react';
import { SelectField, type Choice } from '../ui';
import { SearchableChoiceSheet } from './SearchableChoiceSheet';

interface ChoiceFieldProps {
  label: string;
  options: Choice<string>[];
  value: string | null;
  error?: string;
  onChange(value: string): void;
}

export function ChoiceField({
  label,
  options,
  value,
  error,
  onChange,
}: ChoiceFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  return (
    <>
      <SelectField
        label={label}
        error={error}
        valueText={selected?.label ?? null}
        onPress={() => setIsOpen(true)}
      />
      <SearchableChoiceSheet
        isVisible={isOpen}
        title={label}
        options={options}
        checkedValues={selected ? [selected.value] : []}
        onChoose={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
