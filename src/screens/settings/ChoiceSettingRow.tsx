import { useState, type ReactNode } from 'react';
import {
  ChoiceSheet,
  Row,
  type Choice,
  type IconGlyph,
} from '../../components/ui';

interface ChoiceSettingRowProps<Value> {
  icon: IconGlyph;
  title: string;
  options: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows a setting's value and opens a sheet of its options. */
export function ChoiceSettingRow<Value extends string | number>({
  icon,
  ...sheetProps
}: ChoiceSettingRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <Row
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        {...sheetProps}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
